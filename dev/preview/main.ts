import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import {loadScreenFonts} from '../standIns/browserFonts';

// Skia's modules read the CanvasKit global as they load, so the app is imported afterwards.
Promise.all([LoadSkiaWeb({locateFile: () => canvasKitUrl}), loadScreenFonts()])
  .then(() => import('./renderApp'))
  .then(({renderApp}) => renderApp());
