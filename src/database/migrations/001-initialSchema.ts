import {DEFAULT_CATEGORIES} from '../../domain/categories';
import type {SqlDriver} from '../../platform/adapters';

// `dirty` is 1 while the server lacks this version of the row.
const BASE_COLUMNS = `
  id TEXT PRIMARY KEY, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL, dirty INTEGER NOT NULL`;

// There are no foreign keys, because synced records arrive in any order. Lists are JSON arrays.
const RECORD_TABLES = [
  `CREATE TABLE accounts (${BASE_COLUMNS},
    name TEXT NOT NULL, kind TEXT NOT NULL, ownerLine1 TEXT NOT NULL, ownerLine2 TEXT NOT NULL,
    address TEXT NOT NULL, bankName TEXT NOT NULL, bankAddress TEXT NOT NULL, routing TEXT NOT NULL,
    fractionalRouting TEXT NOT NULL, depositRouting TEXT NOT NULL, accountNo TEXT NOT NULL,
    nextCheckNo INTEGER NOT NULL, size TEXT NOT NULL, format TEXT NOT NULL, perPage INTEGER NOT NULL,
    micrOrder TEXT, logoId TEXT, bankLogoId TEXT, signatureId TEXT, printCopy INTEGER NOT NULL,
    openingBalance INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE transactions (${BASE_COLUMNS},
    accountId TEXT NOT NULL, kind TEXT NOT NULL, date TEXT NOT NULL, payee TEXT NOT NULL,
    payeeAddress TEXT NOT NULL, amount INTEGER NOT NULL CHECK (amount > 0), memo TEXT NOT NULL,
    checkNo INTEGER, state TEXT NOT NULL, splits TEXT NOT NULL, printQueued INTEGER NOT NULL,
    printedAt TEXT, createdAt TEXT NOT NULL, reconciledAt TEXT, bankTransactionId TEXT,
    searchText TEXT NOT NULL,
    signedAmount INTEGER GENERATED ALWAYS AS (
      CASE WHEN deleted OR state = 'void' THEN 0 WHEN kind = 'deposit' THEN amount ELSE -amount END
    ) STORED
  ) STRICT`,
  `CREATE TABLE categories (${BASE_COLUMNS},
    name TEXT NOT NULL, kind TEXT NOT NULL, icon TEXT NOT NULL, color TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE favorites (${BASE_COLUMNS},
    accountId TEXT NOT NULL, kind TEXT NOT NULL, payee TEXT NOT NULL, payeeAddress TEXT NOT NULL,
    amount INTEGER, memo TEXT NOT NULL, splits TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE depositSlips (${BASE_COLUMNS},
    accountId TEXT NOT NULL, date TEXT NOT NULL, cash INTEGER NOT NULL, items TEXT NOT NULL,
    total INTEGER NOT NULL, transactionId TEXT
  ) STRICT`,
  `CREATE TABLE imageAssets (${BASE_COLUMNS},
    role TEXT NOT NULL, width INTEGER NOT NULL, height INTEGER NOT NULL, pngBase64 TEXT NOT NULL
  ) STRICT`,
];

const TRANSACTION_INDEXES = [
  `CREATE INDEX transactionsInRegisterOrder
    ON transactions (accountId, date, createdAt, id, signedAmount, searchText, deleted) WHERE deleted = 0`,
  `CREATE INDEX transactionsByCheckNo ON transactions (accountId, checkNo) WHERE deleted = 0 AND checkNo IS NOT NULL`,
  `CREATE INDEX transactionsWaitingToPrint ON transactions (accountId, checkNo)
    WHERE deleted = 0 AND printQueued = 1 AND state = 'recorded'`,
  'CREATE INDEX transactionsByPrintedAt ON transactions (printedAt) WHERE printedAt IS NOT NULL',
  'CREATE INDEX dirtyTransactions ON transactions (dirty) WHERE dirty = 1',
];

// Only the triggers below write these two tables, so they always agree with `transactions`.
const DERIVED_TABLES = [
  `CREATE TABLE monthlyTotals (
    accountId TEXT NOT NULL, month TEXT NOT NULL, net INTEGER NOT NULL, clearedNet INTEGER NOT NULL,
    PRIMARY KEY (accountId, month)
  ) STRICT, WITHOUT ROWID`,
  // categoryId is '' for the transactions that have no splits.
  `CREATE TABLE categoryTotals (
    accountId TEXT NOT NULL, month TEXT NOT NULL, categoryId TEXT NOT NULL,
    income INTEGER NOT NULL, expense INTEGER NOT NULL,
    PRIMARY KEY (accountId, month, categoryId)
  ) STRICT, WITHOUT ROWID`,
];

/** In a trigger, the NEW row is added to the totals and the OLD row is subtracted. */
type TriggerRow = 'NEW' | 'OLD';
const SIGNS = {NEW: 1, OLD: -1};

function buildMonthlyAdjustment(row: TriggerRow): string {
  const amount = `${SIGNS[row]} * ${row}.signedAmount`;
  return `INSERT INTO monthlyTotals
    VALUES (${row}.accountId, substr(${row}.date, 1, 7), ${amount}, ${amount} * (${row}.state = 'cleared'))
    ON CONFLICT DO UPDATE SET net = net + excluded.net, clearedNet = clearedNet + excluded.clearedNet;`;
}

function buildCategoryAdjustment(row: TriggerRow): string {
  const amount = `${SIGNS[row]} * coalesce(split.value ->> 'amount', ${row}.amount)`;
  return `INSERT INTO categoryTotals
    SELECT ${row}.accountId, substr(${row}.date, 1, 7), coalesce(split.value ->> 'categoryId', ''),
      iif(${row}.signedAmount > 0, ${amount}, 0), iif(${row}.signedAmount < 0, ${amount}, 0)
    FROM (SELECT 1) LEFT JOIN json_each(${row}.splits) AS split
    WHERE ${row}.signedAmount != 0
    ON CONFLICT DO UPDATE SET income = income + excluded.income, expense = expense + excluded.expense;`;
}

/** `columns` are those of `transactions` on which the table's totals depend. */
function buildTriggers(
  table: string,
  columns: string[],
  buildAdjustment: (row: TriggerRow) => string,
): string[] {
  const hasChanged = columns
    .map(column => `OLD.${column} != NEW.${column}`)
    .join(' OR ');
  return [
    `CREATE TRIGGER ${table}AfterInsert AFTER INSERT ON transactions BEGIN ${buildAdjustment('NEW')} END`,
    `CREATE TRIGGER ${table}AfterUpdate AFTER UPDATE ON transactions WHEN ${hasChanged}
      BEGIN ${buildAdjustment('OLD')} ${buildAdjustment('NEW')} END`,
    `CREATE TRIGGER ${table}AfterDelete AFTER DELETE ON transactions BEGIN ${buildAdjustment('OLD')} END`,
  ];
}

const TRIGGERS = [
  ...buildTriggers(
    'monthlyTotals',
    ['accountId', 'date', 'signedAmount', 'state'],
    buildMonthlyAdjustment,
  ),
  ...buildTriggers(
    'categoryTotals',
    ['accountId', 'date', 'signedAmount', 'splits'],
    buildCategoryAdjustment,
  ),
];

const SYNC_TABLES = [
  // JSON values that must change in the same SQL transaction as records, such as the sync cursor.
  'CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',
  // Versions that this device has sent and that a pull may still return; they tell an echo from a concurrent edit.
  `CREATE TABLE sentVersions (
    type TEXT NOT NULL, id TEXT NOT NULL, updatedAt TEXT NOT NULL, wasAccepted INTEGER NOT NULL,
    PRIMARY KEY (type, id, updatedAt)
  ) STRICT, WITHOUT ROWID`,
  // `record` is the losing version as JSON.
  `CREATE TABLE syncConflicts (
    id INTEGER PRIMARY KEY AUTOINCREMENT, type TEXT NOT NULL, origin TEXT NOT NULL, record TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE rejectedVersions (
    type TEXT NOT NULL, id TEXT NOT NULL, updatedAt TEXT NOT NULL, reason TEXT NOT NULL,
    PRIMARY KEY (type, id)
  ) STRICT, WITHOUT ROWID`,
];

export async function createInitialSchema(sql: SqlDriver): Promise<void> {
  for (const statement of [
    ...RECORD_TABLES,
    ...TRANSACTION_INDEXES,
    ...DERIVED_TABLES,
    ...TRIGGERS,
    ...SYNC_TABLES,
  ]) {
    await sql.execute(statement);
  }
  for (const {id, updatedAt, name, kind, icon, color} of DEFAULT_CATEGORIES) {
    await sql.execute(
      'INSERT INTO categories VALUES (?, ?, 0, 1, ?, ?, ?, ?)',
      [id, updatedAt, name, kind, icon, color],
    );
  }
}
