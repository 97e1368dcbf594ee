import type {Account} from '../domain/records';
import {getStockGeometry, type StockGeometry} from './stockGeometry';

/** A kind of sheet that the user loads. */
export interface Paper {
  /** The key of the stored calibration, so it is part of the stored format. */
  id: string;
  /** The account whose numbers are pre-printed on it; `null` for blank paper, whose partly used sheet any account can finish. */
  accountId: string | null;
  geometry: StockGeometry;
}

export function getCheckPaper({
  id,
  size,
  format,
  perPage,
}: Pick<Account, 'id' | 'size' | 'format' | 'perPage'>): Paper {
  const isBlank = format === 'standard';
  return {
    id: `check-${size}-${isBlank ? 'blank' : 'preprinted'}-${perPage}`,
    accountId: isBlank ? null : id,
    geometry: getStockGeometry({size, perPage}),
  };
}
