import {
  IDENTITY_CALIBRATION,
  type Calibration,
} from '../../printing/calibration';
import {NEW_SHEET, type SheetFeed} from '../../printing/pagination';
import type {Paper} from '../../printing/paper';
import type {ServiceContext} from '../context';
import {defineDeviceSetting} from '../deviceSettings';

const calibrationsSetting = defineDeviceSetting<Record<string, Calibration>>(
  'printerCalibrations',
  {},
);
const sheetFeedsSetting = defineDeviceSetting<Record<string, SheetFeed>>(
  'sheetFeeds',
  {},
);

export interface PaperSettings {
  calibration: Calibration;
  isCalibrated: boolean;
  /** The state of the sheet that the last job left partly used. */
  feed: SheetFeed;
  /** True until the paper has been calibrated or printed on. */
  shouldOfferAlignment: boolean;
}

function getFeedKey({id, accountId}: Paper): string {
  return accountId === null ? id : `${id}/${accountId}`;
}

export async function getPaperSettings(
  context: ServiceContext,
  paper: Paper,
): Promise<PaperSettings> {
  const calibration = (await calibrationsSetting.read(context))[paper.id];
  const feed = (await sheetFeedsSetting.read(context))[getFeedKey(paper)];
  return {
    calibration: calibration ?? IDENTITY_CALIBRATION,
    isCalibrated: calibration !== undefined,
    feed: feed ?? NEW_SHEET,
    shouldOfferAlignment: !calibration && !feed,
  };
}

export function saveCalibration(
  context: ServiceContext,
  paperId: string,
  calibration: Calibration,
): Promise<void> {
  return calibrationsSetting.update(context, calibrations => ({
    ...calibrations,
    [paperId]: calibration,
  }));
}

export function saveSheetFeed(
  context: ServiceContext,
  paper: Paper,
  feed: SheetFeed,
): Promise<void> {
  return sheetFeedsSetting.update(context, feeds => ({
    ...feeds,
    [getFeedKey(paper)]: feed,
  }));
}
