import {listLiveRecords} from '../../database/recordQueries';
import {indexById} from '../../domain/collections';
import type {Account} from '../../domain/records';
import {parseWithSchema} from '../../domain/validation';
import {i18n} from '../../locales/i18n';
import {calculateCalibration} from '../../printing/alignment/alignmentMarks';
import {
  layOutAlignmentPage,
  type AlignmentPageKind,
} from '../../printing/alignment/layOutAlignmentPage';
import type {LengthUnit} from '../../printing/alignment/lengths';
import {
  createMeasurementSchema,
  type Measurements,
} from '../../printing/alignment/measurementSchema';
import {
  IDENTITY_CALIBRATION,
  type Calibration,
} from '../../printing/calibration';
import {
  getSlipPaper,
  SLIP_FORMATS,
  type SlipFormat,
} from '../../printing/depositSlip/slipPaper';
import {NEW_SHEET} from '../../printing/pagination';
import {getCheckPaper, type Paper} from '../../printing/paper';
import {FULL_SHEET} from '../../printing/stockGeometry';
import type {ServiceContext} from '../context';
import {getPaperSettings, saveCalibration} from './paperSettings';
import {getPrintFonts} from './printFonts';
import {
  submitPrintJob,
  type JobResult,
  type PrintInteraction,
} from './printJob';

export interface AlignablePaper extends Paper {
  /** A kind of check stock, or a deposit slip format. */
  stock: Pick<Account, 'size' | 'format' | 'perPage'> | SlipFormat;
  /** The accounts whose checks print on it. */
  accountIds: string[];
  calibration: Calibration;
  /** False if `calibration` changes nothing. */
  isCorrected: boolean;
}

/** Returns each account's check paper, the blank stock for its bulk checks, and the deposit slip papers. */
export async function listAlignablePapers(
  context: ServiceContext,
): Promise<AlignablePaper[]> {
  const accounts = await context.database.read(sql =>
    listLiveRecords(sql, 'account'),
  );
  const checkStocks = [
    ...accounts,
    ...accounts.map(account => ({...account, format: 'standard' as const})),
  ];
  const papers = indexById<Paper & Pick<AlignablePaper, 'stock'>>([
    ...checkStocks.map(stock => ({...getCheckPaper(stock), stock})),
    ...SLIP_FORMATS.map(stock => ({...getSlipPaper(stock), stock})),
  ]);
  return Promise.all(
    [...papers.values()].map(async paper => {
      const {calibration} = await getPaperSettings(context, paper);
      const {offsetX, offsetY, scaleX, scaleY} = calibration;
      return {
        ...paper,
        accountIds: accounts
          .filter(account => getCheckPaper(account).id === paper.id)
          .map(account => account.id),
        calibration,
        isCorrected:
          offsetX !== 0 || offsetY !== 0 || scaleX !== 1 || scaleY !== 1,
      };
    }),
  );
}

/** The test page never has a correction, so entering its measurements twice gives the same result. */
export function printAlignmentPage(
  context: ServiceContext,
  paper: Paper,
  kind: AlignmentPageKind,
  interaction: PrintInteraction,
): Promise<JobResult> {
  return submitPrintJob(
    context,
    async () => ({
      job: {
        name: i18n.t(`alignment.page.${kind}.title`),
        paper: {...paper, geometry: FULL_SHEET},
        feed: NEW_SHEET,
        items: [layOutAlignmentPage(await getPrintFonts(context), kind)],
        testCalibration:
          kind === 'test'
            ? IDENTITY_CALIBRATION
            : (await getPaperSettings(context, paper)).calibration,
      },
    }),
    interaction,
  );
}

export interface MeasurementInput {
  paperId: string;
  unit: LengthUnit;
  measurements: Measurements;
}

/** Throws, and keeps the stored correction, if the measurements are implausible. */
export async function saveMeasurements(
  context: ServiceContext,
  {paperId, unit, measurements}: MeasurementInput,
): Promise<void> {
  const positions = parseWithSchema(
    createMeasurementSchema(unit),
    measurements,
  );
  await saveCalibration(context, paperId, calculateCalibration(positions));
}

export function resetAlignment(
  context: ServiceContext,
  paperId: string,
): Promise<void> {
  return saveCalibration(context, paperId, IDENTITY_CALIBRATION);
}
