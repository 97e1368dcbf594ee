import {AppError} from '../../domain/AppError';
import type {PrintResult} from '../../platform/adapters';
import {assertPrintable} from '../../printing/assertPrintable';
import type {Calibration} from '../../printing/calibration';
import type {Page, PrintItem} from '../../printing/page';
import {
  advanceFeed,
  paginateItems,
  type SheetFeed,
} from '../../printing/pagination';
import type {Paper} from '../../printing/paper';
import {addVoidMark} from '../../printing/watermark';
import {defineContextState, type ServiceContext} from '../context';
import {isUnlocked} from '../entitlement';
import {getPaperSettings, saveSheetFeed} from './paperSettings';
import {getPrintFonts} from './printFonts';

export interface PrintJob {
  /** Shown in the system's print queue. */
  name: string;
  paper: Paper;
  feed: SheetFeed;
  items: PrintItem[];
  /** Printed on plain sheets after `items`. */
  copyItems?: PrintItem[];
  /** Marks an alignment page, which prints with this calibration, has no VOID and uses up no slot. */
  testCalibration?: Calibration;
}

export interface JobPages extends Pick<PrintJob, 'name' | 'paper' | 'feed'> {
  /** The sheets of stock, then the plain sheets. */
  pages: Page[];
  stockSheetCount: number;
  plainSheetCount: number;
  isVoid: boolean;
}

/** What a job needs from the user while it runs. */
export interface PrintInteraction {
  onProgress?(fraction: number): void;
  /** Asked when the system does not report whether the job was submitted. */
  confirmPrinted(): Promise<boolean>;
  /** Asked when a submitted job could not be recorded. Returns true to try again. */
  confirmRetry(error: unknown): Promise<boolean>;
}

export type JobResult = Exclude<PrintResult, 'unknown'>;

export interface PreparedJob {
  job: PrintJob;
  /** Stores the effect of a submitted job. It runs again after a failure, so it must be safe to repeat. */
  recordSubmission?(submission: {isVoid: boolean}): Promise<void>;
  /** Runs last, whatever the result. */
  finishJob?(): Promise<void>;
}

const getJobState = defineContextState(() => ({isRunning: false}));

/** Returns the pages as they print. The preview shows these. Throws if their text cannot be printed. */
export async function composeJobPages(
  context: ServiceContext,
  {name, paper, feed, items, copyItems = [], testCalibration}: PrintJob,
): Promise<JobPages> {
  const fonts = await getPrintFonts(context);
  const isVoid = !testCalibration && !(await isUnlocked(context));
  const markItem = (item: PrintItem) =>
    isVoid ? addVoidMark(fonts, item, paper.geometry.itemSize) : item;
  assertPrintable(fonts, [...items, ...copyItems].flat());
  const stockPages = paginateItems(items.map(markItem), paper.geometry, feed);
  const plainPages = paginateItems(copyItems.map(markItem), paper.geometry);
  return {
    name,
    paper,
    feed,
    pages: [...stockPages, ...plainPages],
    stockSheetCount: stockPages.length,
    plainSheetCount: plainPages.length,
    isVoid,
  };
}

async function retryWhileConfirmed(
  task: () => Promise<void>,
  interaction: PrintInteraction,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    if (!(await interaction.confirmRetry(error))) {
      throw error;
    }
    await retryWhileConfirmed(task, interaction);
  }
}

async function runJob(
  context: ServiceContext,
  {job, recordSubmission}: PreparedJob,
  interaction: PrintInteraction,
): Promise<JobResult> {
  const {pages, isVoid} = await composeJobPages(context, job);
  // Required here rather than imported, so that pdf-lib is not evaluated at launch.
  const {
    writePdf,
  }: typeof import('../../printing/pdf/writePdf') = require('../../printing/pdf/writePdf');
  const pdfBytes = await writePdf(pages, {
    title: job.name,
    fonts: await getPrintFonts(context),
    calibration:
      job.testCalibration ??
      (await getPaperSettings(context, job.paper)).calibration,
    onProgress: interaction.onProgress,
  });
  const result = await context.adapters.printer.printPdf({
    name: job.name,
    pdfBytes,
  });
  if (result === 'cancelled' || result === 'failed') {
    return result;
  }
  if (result === 'unknown' && !(await interaction.confirmPrinted())) {
    return 'cancelled';
  }
  await retryWhileConfirmed(async () => {
    await recordSubmission?.({isVoid});
    if (!job.testCalibration) {
      await saveSheetFeed(
        context,
        job.paper,
        advanceFeed(job.feed, job.paper.geometry, job.items.length),
      );
    }
  }, interaction);
  return 'submitted';
}

/**
 * The only way to the printer. It adds VOID until the app is unlocked and applies the paper's calibration.
 * One job runs at a time, from `prepareJob` until it is recorded. A cancelled or failed job changes nothing.
 */
export async function submitPrintJob(
  context: ServiceContext,
  prepareJob: () => Promise<PreparedJob>,
  interaction: PrintInteraction,
): Promise<JobResult> {
  const state = getJobState(context);
  if (state.isRunning) {
    throw new AppError('printing.errors.busy', 'Another print job is running');
  }
  state.isRunning = true;
  try {
    const preparedJob = await prepareJob();
    return await runJob(context, preparedJob, interaction).finally(() =>
      preparedJob.finishJob?.(),
    );
  } finally {
    state.isRunning = false;
  }
}
