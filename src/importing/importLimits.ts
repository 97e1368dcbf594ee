import {AppError} from '../domain/AppError';

export const MAX_IMPORT_MEGABYTES = 100;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;
export const MAX_IMPORT_ROW_COUNT = 250_000;

export function createFileTooLargeError(): AppError {
  return new AppError(
    'importing.errors.fileTooLarge',
    `The file exceeds ${MAX_IMPORT_BYTES} bytes`,
    {megabytes: MAX_IMPORT_MEGABYTES},
  );
}

/** Refuses `text` before it is parsed. `rowPattern` is global and matches once in each row. */
export function assertRowCount(text: string, rowPattern: RegExp): void {
  const pattern = new RegExp(rowPattern);
  let rowCount = 0;
  while (pattern.test(text)) {
    rowCount += 1;
    if (rowCount > MAX_IMPORT_ROW_COUNT) {
      throw new AppError(
        'importing.errors.tooManyRows',
        `The file exceeds ${MAX_IMPORT_ROW_COUNT} rows`,
        {limit: MAX_IMPORT_ROW_COUNT},
      );
    }
  }
}
