import {selectUsedCheckNos} from '../../database/checkNumberQueries';
import {findRecords, getLiveRecord} from '../../database/recordQueries';
import {AppError} from '../../domain/AppError';
import type {Account} from '../../domain/records';
import {
  blankJobSchema,
  getLastBlankNo,
  type BlankJobFields,
} from '../../domain/schemas/blankJobSchema';
import {parseWithSchema} from '../../domain/validation';
import {i18n} from '../../locales/i18n';
import {layOutBlankChecks} from '../../printing/check/layOutCheck';
import {layOutBlankSlips} from '../../printing/depositSlip/layOutDepositSlip';
import {getSlipPaper} from '../../printing/depositSlip/slipPaper';
import {NEW_SHEET, type SheetFeed} from '../../printing/pagination';
import {getCheckPaper, type Paper} from '../../printing/paper';
import {reserveCheckNosThrough} from '../checkNumbers';
import {getNow, type ServiceContext} from '../context';
import {syncBeforePrinting} from '../sync/syncBeforePrinting';
import {loadCheckTemplate} from './checkTemplate';
import {getPaperSettings} from './paperSettings';
import {
  composeJobPages,
  submitPrintJob,
  type JobPages,
  type JobResult,
  type PrintInteraction,
  type PrintJob,
} from './printJob';

export interface BlankJobRequest extends BlankJobFields {
  /** Defaults to the next free slot for checks, and to a new sheet for deposit slips. */
  feed?: SheetFeed;
}

/** How a range of blank checks overlaps the numbers that the account has used. */
export interface NumberOverlap {
  /** The numbers in the range that checks in the register have. */
  usedCheckNos: number[];
  /** True if the range starts below the account's next number, where earlier blank checks may be. */
  isBelowNextCheckNo: boolean;
}

export interface BlankJobPreview extends JobPages {
  /** With its `feed` resolved. */
  request: BlankJobRequest;
  overlap: NumberOverlap;
}

function readAccount(
  context: ServiceContext,
  accountId: string,
): Promise<Account> {
  return context.database.read(sql => getLiveRecord(sql, 'account', accountId));
}

/** Blank checks always get a MICR line, so they print on blank stock whatever the account's format. */
function getBlankPaper(
  account: Account,
  {kind, slipSize, hasPreprintedForm}: BlankJobFields,
): Paper {
  const paper =
    kind === 'checks'
      ? getCheckPaper({...account, format: 'standard'})
      : getSlipPaper(slipSize);
  return hasPreprintedForm ? {...paper, accountId: account.id} : paper;
}

async function findNumberOverlap(
  context: ServiceContext,
  account: Account,
  fields: BlankJobFields,
): Promise<NumberOverlap> {
  if (fields.kind !== 'checks') {
    return {usedCheckNos: [], isBelowNextCheckNo: false};
  }
  return {
    usedCheckNos: await context.database.read(sql =>
      selectUsedCheckNos(sql, {
        accountId: account.id,
        firstCheckNo: fields.startNo,
        lastCheckNo: getLastBlankNo(fields),
        excludedIds: [],
      }),
    ),
    isBelowNextCheckNo: fields.startNo < account.nextCheckNo,
  };
}

/** Returns, for example, "Blank checks 500–505". */
export function describeBlankJob(fields: BlankJobFields): string {
  const {kind, count, startNo} = fields;
  const range =
    count === 1 ? String(startNo) : `${startNo}–${getLastBlankNo(fields)}`;
  return i18n.t(`bulkPrint.jobName.${kind}`, {range});
}

async function buildBlankJob(
  context: ServiceContext,
  request: BlankJobRequest,
) {
  const fields = parseWithSchema(blankJobSchema, request);
  const {kind, count, startNo, slipSize, hasPreprintedForm} = fields;
  const account = await readAccount(context, fields.accountId);
  const template = await loadCheckTemplate(context, account);
  const paper = getBlankPaper(account, fields);
  const numbers = Array.from({length: count}, (_, index) => startNo + index);
  const job: PrintJob = {
    name: describeBlankJob(fields),
    paper,
    feed:
      request.feed ??
      (kind === 'checks'
        ? (await getPaperSettings(context, paper)).feed
        : NEW_SHEET),
    items:
      kind === 'checks'
        ? layOutBlankChecks(template, numbers, {hasPreprintedForm})
        : layOutBlankSlips(template, numbers, {
            size: slipSize,
            hasPreprintedForm,
          }),
  };
  return {job, overlap: await findNumberOverlap(context, account, fields)};
}

/** Changes nothing. Throws if the request is invalid or a MICR line cannot be set. */
export async function previewBlanks(
  context: ServiceContext,
  request: BlankJobRequest,
): Promise<BlankJobPreview> {
  const {job, overlap} = await buildBlankJob(context, request);
  return {
    ...(await composeJobPages(context, job)),
    request: {...request, feed: job.feed},
    overlap,
  };
}

function reserveBlankCheckNos(
  context: ServiceContext,
  fields: BlankJobFields,
): Promise<void> {
  return context.database.write(async sql => {
    // The account may have been edited or deleted while the print dialog was open.
    const [account] = await findRecords(sql, 'account', [fields.accountId]);
    if (account && !account.deleted) {
      await reserveCheckNosThrough(
        sql,
        account,
        getLastBlankNo(fields),
        getNow(context),
      );
    }
  });
}

/** Throws if numbers of the range were used after `preview`. A submitted job of checks moves `nextCheckNo` past them. */
export function printBlanks(
  context: ServiceContext,
  {
    request,
    overlap: previewedOverlap,
  }: Pick<BlankJobPreview, 'request' | 'overlap'>,
  interaction: PrintInteraction,
): Promise<JobResult> {
  return submitPrintJob(
    context,
    async () => {
      if (request.kind === 'checks') {
        await syncBeforePrinting(context);
      }
      const {job, overlap} = await buildBlankJob(context, request);
      if (JSON.stringify(overlap) !== JSON.stringify(previewedOverlap)) {
        throw new AppError(
          'bulkPrint.errors.changedSincePreview',
          'The used check numbers differ from the preview',
        );
      }
      return request.kind === 'checks'
        ? {job, recordSubmission: () => reserveBlankCheckNos(context, request)}
        : {job};
    },
    interaction,
  );
}
