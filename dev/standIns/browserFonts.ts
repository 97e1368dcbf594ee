import regularUrl from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import mediumUrl from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import boldUrl from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import iconsUrl from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';
import micrUrl from '../../src/assets/fonts/CheckwrightE13B.ttf';
import type {FontName, Fonts} from '../../src/platform/adapters';

const PRINT_FONT_URLS: Record<FontName, string> = {
  regular: regularUrl,
  bold: boldUrl,
  micr: micrUrl,
};

export const browserFonts: Fonts = {
  loadFontBytes: async name =>
    new Uint8Array(await (await fetch(PRINT_FONT_URLS[name])).arrayBuffer()),
};

/** Loads the fonts that a phone has installed. */
export async function loadScreenFonts(): Promise<void> {
  const faces = [
    new FontFace('MaterialIcons-Regular', `url(${iconsUrl})`),
    new FontFace('Roboto', `url(${regularUrl})`, {weight: '400'}),
    new FontFace('Roboto', `url(${mediumUrl})`, {weight: '500'}),
    new FontFace('Roboto', `url(${boldUrl})`, {weight: '700'}),
  ];
  for (const face of await Promise.all(
    faces.map(candidate => candidate.load()),
  )) {
    document.fonts.add(face);
  }
}
