import {AppError} from '../../domain/AppError';
import {indexById} from '../../domain/collections';
import type {Account} from '../../domain/records';
import {i18n} from '../../locales/i18n';
import {layOutCheck, layOutCheckCopy} from '../../printing/check/layOutCheck';
import type {SheetFeed} from '../../printing/pagination';
import {getCheckPaper} from '../../printing/paper';
import {listCategories} from '../categories';
import type {ServiceContext} from '../context';
import {syncBeforePrinting} from '../sync/syncBeforePrinting';
import {
  applyPaperNumbers,
  readCheckSelection,
  type NumberedCheck,
} from './checkSelection';
import {loadCheckTemplate} from './checkTemplate';
import {findCheckWarnings, type CheckWarning} from './checkWarnings';
import {markJobClosed, markJobOpen} from './interruptedJobs';
import {markChecksPrinted} from './markChecksPrinted';
import {getPaperSettings} from './paperSettings';
import {
  composeJobPages,
  submitPrintJob,
  type JobPages,
  type JobResult,
  type PrintInteraction,
  type PrintJob,
} from './printJob';
import {filterIssuedChecks, saveTrialPrints} from './trialPrints';

export interface CheckJobRequest {
  transactionIds: readonly string[];
  /** Defaults to the next free slot. */
  feed?: SheetFeed;
  /** The number on the first check of pre-printed stock. Defaults to the first check's own. */
  startCheckNo?: number;
}

export interface CheckJobPreview extends JobPages {
  request: CheckJobRequest;
  account: Account;
  /** With the numbers that are on the paper. */
  checks: NumberedCheck[];
  warnings: CheckWarning[];
}

type JobRecords = Pick<CheckJobPreview, 'account' | 'checks'>;

function readJobRecords(
  context: ServiceContext,
  {transactionIds, startCheckNo}: CheckJobRequest,
): Promise<JobRecords> {
  return context.database.read(async sql => {
    const selection = await readCheckSelection(sql, transactionIds);
    return {
      account: selection.account,
      checks: applyPaperNumbers(selection, startCheckNo),
    };
  });
}

async function buildPrintJob(
  context: ServiceContext,
  {account, checks}: JobRecords,
  feed: SheetFeed,
): Promise<PrintJob> {
  const template = await loadCheckTemplate(context, account);
  const categories = indexById(await listCategories(context));
  const contents = checks.map(check => ({
    ...check,
    splits: check.splits.map(({categoryId, amount}) => ({
      categoryName: categories.get(categoryId)?.name ?? null,
      amount,
    })),
  }));
  const checkNos = checks.map(check => check.checkNo);
  const hasCopies = account.size === 'business' && account.printCopy;
  return {
    name: i18n.t('printing.jobName', {
      count: checks.length,
      first: Math.min(...checkNos),
      last: Math.max(...checkNos),
    }),
    paper: getCheckPaper(account),
    feed,
    items: contents.map(check => layOutCheck(template, check)),
    copyItems: hasCopies
      ? contents.map(check => layOutCheckCopy(template, check))
      : [],
  };
}

/** Lays out the checks and finds what to warn about. It changes nothing, and throws if they cannot be printed. */
export async function previewChecks(
  context: ServiceContext,
  request: CheckJobRequest,
): Promise<CheckJobPreview> {
  const records = await readJobRecords(context, request);
  const {account, checks} = records;
  const feed =
    request.feed ??
    (await getPaperSettings(context, getCheckPaper(account))).feed;
  return {
    ...records,
    ...(await composeJobPages(
      context,
      await buildPrintJob(context, records, feed),
    )),
    request,
    warnings: await findCheckWarnings(context, account.id, checks),
  };
}

/** Omits the two fields that change with no effect on the paper. */
function serializeRecords({account, checks}: JobRecords): string {
  return JSON.stringify([account, checks], (key, value) =>
    key === 'updatedAt' || key === 'nextCheckNo' ? undefined : value,
  );
}

/** Prints what `preview` shows, or throws if the records have changed since. It reprints checks that are already printed. */
export function printChecks(
  context: ServiceContext,
  preview: CheckJobPreview,
  interaction: PrintInteraction,
): Promise<JobResult> {
  return submitPrintJob(
    context,
    async () => {
      await syncBeforePrinting(context);
      const records = await readJobRecords(context, preview.request);
      if (serializeRecords(records) !== serializeRecords(preview)) {
        throw new AppError(
          'printing.errors.changedSincePreview',
          'The account or its checks differ from preview',
        );
      }
      const {account, checks} = records;
      const issuedChecks = await filterIssuedChecks(context, checks);
      const job = await buildPrintJob(context, records, preview.feed);
      await markJobOpen(context, checks);
      return {
        job,
        finishJob: () => markJobClosed(context),
        recordSubmission: async ({isVoid}) => {
          const printedAt = await markChecksPrinted(
            context,
            account.id,
            checks,
          );
          if (isVoid) {
            const trialChecks = checks.filter(
              check => !issuedChecks.includes(check),
            );
            await saveTrialPrints(
              context,
              trialChecks.map(check => check.id),
              printedAt,
            );
          }
        },
      };
    },
    interaction,
  );
}
