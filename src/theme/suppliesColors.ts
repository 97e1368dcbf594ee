/** The colors of the product illustrations. They are the same in both themes. */
export const suppliesColors = {
  sheet: '#ffffff',
  sheetBehind: '#e9edf2',
  edge: '#b4bfcc',
  business: {backdrop: '#6fa8dc', fill: '#cfe3f7', line: '#3d85c6'},
  personal: {backdrop: '#78b886', fill: '#d5ecd9', line: '#4a9459'},
  slip: {backdrop: '#e2b45c', fill: '#fbeccb', line: '#c08a1e'},
} as const;

export interface StockColors {
  fill: string;
  line: string;
}
