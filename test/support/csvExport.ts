import Papa from 'papaparse';
import type {CsvRow} from '../../src/domain/csvFormat';
import type {ServiceContext} from '../../src/services/context';
import {exportCsv} from '../../src/services/csvExport';
import type {LedgerScope} from '../../src/services/ledgerScope';
import type {FakeAdapters} from '../fakes/fakeAdapters';

export function parseCsvRows(text: string): CsvRow[] {
  return Papa.parse<CsvRow>(text, {header: true, skipEmptyLines: true}).data;
}

/** Exports `scope`, and returns the file that reached the share sheet with its parsed rows. */
export async function exportCsvFile(
  {context, adapters}: {context: ServiceContext; adapters: FakeAdapters},
  scope: LedgerScope = {},
) {
  await exportCsv(context, scope);
  const file = adapters.files.sharedFiles.pop();
  if (!file) {
    throw new Error('exportCsv shared no file');
  }
  return {...file, rows: parseCsvRows(file.text)};
}
