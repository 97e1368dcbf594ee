import type {FontName} from '../../src/platform/adapters';
import {loadFontBytes} from '../../test/fakes/fakeAdapters';

/** Returns the print fonts as JSON input for Hermes, which cannot read files. */
export async function loadFontsBase64(): Promise<Record<FontName, string>> {
  const loadBase64 = async (name: FontName) =>
    Buffer.from(await loadFontBytes(name)).toString('base64');
  return {
    regular: await loadBase64('regular'),
    bold: await loadBase64('bold'),
    micr: await loadBase64('micr'),
  };
}
