import type {Paper} from '../paper';
import {getStockGeometry} from '../stockGeometry';

/** `personal` and `business` are sizes on blank paper; `preprinted` is deposit-slip stock in the QuickBooks layout. */
export const SLIP_FORMATS = ['personal', 'business', 'preprinted'] as const;

export type SlipFormat = (typeof SLIP_FORMATS)[number];

export function getSlipPaper(format: SlipFormat): Paper {
  return {
    id: `slip-${format}`,
    accountId: null,
    geometry: getStockGeometry(
      format === 'preprinted'
        ? {size: 'business', perPage: 1}
        : {size: format, perPage: 3},
    ),
  };
}
