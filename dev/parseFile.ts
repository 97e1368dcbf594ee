// Usage: npm run -s dev:parse -- FILE
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {AppError} from '../src/domain/AppError';
import {formatDate} from '../src/domain/dates';
import type {ImportFile} from '../src/importing/fileModel';
import {listReadingNotices} from '../src/importing/fileNotices';
import {findReadFailure, readImportFile} from '../src/importing/readImportFile';
import {describeError} from '../src/locales/describeError';
import {i18n} from '../src/locales/i18n';

/** Returns what the review screen would say about `file`. */
function listNotes(file: ImportFile): string[] {
  const describeRow = (position: number, note: string) =>
    `${i18n.t(`importing.position.${file.format}`, {position})}: ${note}`;
  const notes = file.unreadRows.map(row =>
    describeRow(
      row.position,
      i18n.t(`importing.unreadReasons.${row.reason}`, {...row}),
    ),
  );
  for (const account of file.accounts) {
    const {currency, rows} = account;
    for (const notice of listReadingNotices(file, account)) {
      notes.push(i18n.t(`importing.notices.${notice}`, {currency}));
    }
    for (const {position, status, warning} of rows) {
      if (status === 'void' || status === 'pending') {
        notes.push(
          describeRow(position, i18n.t(`importing.skipReasons.${status}`)),
        );
      } else if (warning) {
        notes.push(
          describeRow(position, i18n.t(`importing.warnings.${warning}`)),
        );
      }
    }
  }
  const example = file.dateReading?.example;
  if (file.dateReading?.isAmbiguous && example?.date) {
    notes.push(
      i18n.t('importing.dates.example', {
        text: example.text,
        date: formatDate(example.date),
      }),
    );
  }
  return notes;
}

async function printFile(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) {
    throw new Error('Usage: npm run -s dev:parse -- FILE');
  }
  // npm runs scripts in the project's root, and reports the caller's directory in INIT_CWD.
  const file = await readImportFile(
    await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)),
  );
  listNotes(file).forEach(note => console.error(note));
  const failure = findReadFailure(file);
  if (failure) {
    throw failure;
  }
  const rows = file.accounts
    .flatMap(account => account.rows)
    .filter(row => row.status !== 'void')
    .sort((left, right) => left.position - right.position)
    .map(({date, amount, payee, checkNo}) => ({
      date,
      amountCents: amount,
      payee,
      checkNo,
    }));
  console.log(JSON.stringify(rows, null, 2));
}

printFile(process.argv[2]).catch((error: Error) => {
  console.error(
    error instanceof AppError ? describeError(error) : error.message,
  );
  process.exitCode = 1;
});
