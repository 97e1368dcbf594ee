import type {Account, Cents, CheckSize, ChecksPerPage} from '../records';

type ProductKind = 'checkPaper' | 'depositSlips' | 'envelopes';

interface ProductSpecification {
  kind: ProductKind;
  size: CheckSize;
  /** `null` for a product that does not depend on the sheet's layout. */
  perPage: ChecksPerPage | null;
  /** The count of checks, slips or envelopes in one pack. */
  packSize: number;
  unitCents: Cents;
}

/** Keyed by SKU. Stored orders refer to the keys, so a SKU is never renamed or removed. */
export const CATALOG = {
  'paper-business-3': {
    kind: 'checkPaper',
    size: 'business',
    perPage: 3,
    packSize: 300,
    unitCents: 1_899,
  },
  'paper-business-1': {
    kind: 'checkPaper',
    size: 'business',
    perPage: 1,
    packSize: 250,
    unitCents: 2_499,
  },
  'paper-personal-3': {
    kind: 'checkPaper',
    size: 'personal',
    perPage: 3,
    packSize: 300,
    unitCents: 1_699,
  },
  'paper-personal-1': {
    kind: 'checkPaper',
    size: 'personal',
    perPage: 1,
    packSize: 100,
    unitCents: 1_499,
  },
  'slips-business': {
    kind: 'depositSlips',
    size: 'business',
    perPage: null,
    packSize: 150,
    unitCents: 1_299,
  },
  'slips-personal': {
    kind: 'depositSlips',
    size: 'personal',
    perPage: null,
    packSize: 150,
    unitCents: 1_099,
  },
  'envelopes-business': {
    kind: 'envelopes',
    size: 'business',
    perPage: null,
    packSize: 250,
    unitCents: 2_199,
  },
  'envelopes-personal': {
    kind: 'envelopes',
    size: 'personal',
    perPage: null,
    packSize: 100,
    unitCents: 1_199,
  },
} as const satisfies Record<string, ProductSpecification>;

export type Sku = keyof typeof CATALOG;

export const SKUS = Object.keys(CATALOG) as Sku[];

export function isProductCompatible(
  sku: Sku,
  account: Pick<Account, 'size' | 'format' | 'perPage'>,
): boolean {
  const {kind, size, perPage} = CATALOG[sku];
  if (kind !== 'checkPaper') {
    return size === account.size;
  }
  // The paper is blank, and an account on pre-printed stock prints no MICR line.
  return (
    account.format === 'standard' &&
    size === account.size &&
    perPage === account.perPage
  );
}
