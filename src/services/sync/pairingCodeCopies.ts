import {formatPairingCode} from '../../domain/sync/pairingCode';
import {i18n} from '../../locales/i18n';
import type {PrintResult} from '../../platform/adapters';
import {IDENTITY_CALIBRATION} from '../../printing/calibration';
import {PAGE_WIDTH, POINTS_PER_INCH} from '../../printing/page';
import {layOutText} from '../../printing/textLayout';
import type {ServiceContext} from '../context';
import {getPrintFonts} from '../printing/printFonts';
import type {PairingCredential} from '../server/credential';

function buildSheetLines({code, serverUrl}: PairingCredential) {
  return [
    {text: i18n.t('sync.sheet.title'), font: 'bold', size: 16, y: 90},
    {text: formatPairingCode(code), font: 'bold', size: 28, y: 140},
    {text: i18n.t('sync.sheet.server', {serverUrl}), size: 12, y: 170},
    {text: i18n.t('sync.sheet.instructions'), size: 12, y: 210},
    {text: i18n.t('sync.sheet.warning'), size: 12, y: 228},
  ] as const;
}

/** Opens the system's save dialog with a text file of the code and its server. */
export function savePairingCode(
  context: ServiceContext,
  credential: PairingCredential,
): Promise<'saved' | 'cancelled'> {
  return context.adapters.files.saveFileAs({
    fileName: 'checkwright-pairing-code.txt',
    mimeType: 'text/plain',
    text: buildSheetLines(credential)
      .map(line => `${line.text}\n`)
      .join('\n'),
  });
}

/** Prints the code and its server on one plain sheet. */
export async function printPairingCode(
  context: ServiceContext,
  credential: PairingCredential,
): Promise<PrintResult> {
  const fonts = await getPrintFonts(context);
  const elements = buildSheetLines(credential).flatMap(({text, ...field}) =>
    layOutText(fonts, text, {
      ...field,
      x: POINTS_PER_INCH,
      width: PAGE_WIDTH - 2 * POINTS_PER_INCH,
    }),
  );
  const name = i18n.t('sync.sheet.title');
  // A static import would evaluate pdf-lib at launch.
  const pdf: typeof import('../../printing/pdf/writePdf') = require('../../printing/pdf/writePdf');
  const pdfBytes = await pdf.writePdf([{elements, itemBounds: []}], {
    title: name,
    fonts,
    calibration: IDENTITY_CALIBRATION,
  });
  return context.adapters.printer.printPdf({name, pdfBytes});
}
