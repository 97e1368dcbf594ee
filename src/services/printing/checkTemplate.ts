import type {Account} from '../../domain/records';
import type {CheckTemplate} from '../../printing/check/checkContent';
import {getAccountImages} from '../accountImages';
import type {ServiceContext} from '../context';
import {getPrintFonts} from './printFonts';

export async function loadCheckTemplate(
  context: ServiceContext,
  account: Account,
): Promise<CheckTemplate> {
  return {
    fonts: await getPrintFonts(context),
    account,
    images: await getAccountImages(context, account),
  };
}
