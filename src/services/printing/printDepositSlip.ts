import {getLiveRecord} from '../../database/recordQueries';
import {i18n} from '../../locales/i18n';
import {layOutDepositSlip} from '../../printing/depositSlip/layOutDepositSlip';
import {
  getSlipPaper,
  type SlipFormat,
} from '../../printing/depositSlip/slipPaper';
import {NEW_SHEET, type SheetFeed} from '../../printing/pagination';
import type {ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';
import {loadCheckTemplate} from './checkTemplate';
import {
  composeJobPages,
  submitPrintJob,
  type JobPages,
  type JobResult,
  type PrintInteraction,
  type PrintJob,
} from './printJob';

export interface SlipJobRequest {
  slipId: string;
  /** Defaults to the format on which the account's last slip was printed, and at first to the size of its checks. */
  format?: SlipFormat;
  /** Defaults to a new sheet, because plain paper is not fed again once it is cut. */
  feed?: SheetFeed;
}

export interface SlipJobPreview extends JobPages {
  format: SlipFormat;
  slipCount: number;
}

/** By account id. */
const lastFormatsSetting = defineDeviceSetting<Record<string, SlipFormat>>(
  'depositSlipFormats',
  {},
);

async function buildSlipJob(context: ServiceContext, request: SlipJobRequest) {
  const {slip, account} = await context.database.read(async sql => {
    const stored = await getLiveRecord(sql, 'depositSlip', request.slipId);
    return {
      slip: stored,
      account: await getLiveRecord(sql, 'account', stored.accountId),
    };
  });
  const format =
    request.format ??
    (await lastFormatsSetting.read(context))[account.id] ??
    account.size;
  const job: PrintJob = {
    name: i18n.t('depositSlips.jobName', {date: slip.date}),
    paper: getSlipPaper(format),
    feed: request.feed ?? NEW_SHEET,
    items: layOutDepositSlip(
      await loadCheckTemplate(context, account),
      slip,
      format,
    ),
  };
  return {job, format, accountId: account.id};
}

export async function previewDepositSlip(
  context: ServiceContext,
  request: SlipJobRequest,
): Promise<SlipJobPreview> {
  const {job, format} = await buildSlipJob(context, request);
  return {
    ...(await composeJobPages(context, job)),
    format,
    slipCount: job.items.length,
  };
}

/** Printing changes no record, so a slip can be printed any number of times. */
export function printDepositSlip(
  context: ServiceContext,
  request: SlipJobRequest,
  interaction: PrintInteraction,
): Promise<JobResult> {
  return submitPrintJob(
    context,
    async () => {
      const {job, format, accountId} = await buildSlipJob(context, request);
      return {
        job,
        recordSubmission: () =>
          lastFormatsSetting.update(context, formats => ({
            ...formats,
            [accountId]: format,
          })),
      };
    },
    interaction,
  );
}
