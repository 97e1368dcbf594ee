import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildAccount, buildCheck} from '../support/builders';
import {listMicrLines, listTexts, readPdf} from '../support/readPdf';

const TIMESTAMP = '2027-01-10T12:00:00.000Z';

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'checkwright-render-'));
});
afterEach(() => rmSync(directory, {recursive: true}));

function renderBackup(checks, options = [], accountOverrides = {}) {
  const backupPath = path.join(directory, 'backup.json');
  const pdfPath = path.join(directory, 'checks.pdf');
  const backup = {
    schemaVersion: 1,
    edition: 'Test',
    createdAt: TIMESTAMP,
    accounts: [
      {...buildAccount(accountOverrides), id: 'account', updatedAt: TIMESTAMP},
    ],
    transactions: checks.map((check, index) => ({
      ...buildCheck({accountId: 'account'}),
      id: `check-${index}`,
      state: 'recorded',
      updatedAt: TIMESTAMP,
      ...check,
    })),
  };
  writeFileSync(backupPath, JSON.stringify(backup));
  const {status, stderr} = spawnSync(
    'npm',
    ['run', '-s', 'dev:render', '--', backupPath, pdfPath, ...options],
    {encoding: 'utf8'},
  );
  return {
    status,
    stderr,
    pages: existsSync(pdfPath) ? readPdf(readFileSync(pdfPath)) : null,
  };
}

test('renders the recorded checks in number order from the start slot', () => {
  const {pages} = renderBackup(
    [{checkNo: 12}, {checkNo: 10, state: 'void'}, {checkNo: 11}],
    ['--start-slot', '3'],
  );

  expect(pages.map(listMicrLines)).toMatchObject([
    [{text: '⑈011⑈ ⑆123456780⑆ 9876543210⑈', y: 738}],
    [{text: '⑈012⑈ ⑆123456780⑆ 9876543210⑈', y: 234}],
  ]);
  expect(pages.flatMap(listTexts)).not.toContain('VOID');
});

test('a personal account with no MICR order gets the check number first', () => {
  const {pages} = renderBackup([{checkNo: 11}], [], {size: 'personal'});

  expect(listMicrLines(pages[0])).toMatchObject([
    {text: '⑈011⑈ ⑆123456780⑆ 9876543210⑈'},
  ]);
});

test('--locked marks the checks VOID', () => {
  expect(
    listTexts(renderBackup([{checkNo: 11}], ['--locked']).pages[0]),
  ).toContain('VOID');
});

test('a refusal prints its reason, exits 1 and writes no file', () => {
  expect(renderBackup([{checkNo: 11, payee: '茶'}])).toEqual({
    status: 1,
    stderr: expect.stringContaining('“茶” can’t be printed'),
    pages: null,
  });
});
