/** The colors of the product illustrations. Paper is the same in both themes. */
export const suppliesColors = {
  sheet: '#ffffff',
  sheetBehind: '#e9edf2',
  edge: '#b4bfcc',
  business: {fill: '#cfe3f7', line: '#4a8fd4'},
  personal: {fill: '#d5ecd9', line: '#56a064'},
  slip: {fill: '#fbeccb', line: '#c7952f'},
} as const;

export interface StockColors {
  fill: string;
  line: string;
}
