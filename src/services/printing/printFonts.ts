import {loadPrintFonts, type PrintFonts} from '../../printing/fonts';
import {defineContextState, type ServiceContext} from '../context';

const getFontCache = defineContextState<{fonts?: PrintFonts}>(() => ({}));

/** Loads the fonts on first use. A failed load is tried again on the next call. */
export async function getPrintFonts(
  context: ServiceContext,
): Promise<PrintFonts> {
  const cache = getFontCache(context);
  cache.fonts ??= await loadPrintFonts(context.adapters.fonts);
  return cache.fonts;
}
