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
  // One row for each split of a transaction that counts in the balance; categoryId is '' when it has no splits.
  `CREATE TABLE postings (
    transactionId TEXT NOT NULL, splitIndex INTEGER NOT NULL, accountId TEXT NOT NULL, month TEXT NOT NULL,
    date TEXT NOT NULL, categoryId TEXT NOT NULL, isIncome INTEGER NOT NULL, amount INTEGER NOT NULL,
    PRIMARY KEY (transactionId, splitIndex)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX postingsInReportOrder ON postings (accountId, month, categoryId, isIncome, date, amount)',
];

const ADD_NEW_ROW = `
  INSERT INTO monthlyTotals
    VALUES (NEW.accountId, substr(NEW.date, 1, 7), NEW.signedAmount, NEW.signedAmount * (NEW.state = 'cleared'))
    ON CONFLICT DO UPDATE SET net = net + excluded.net, clearedNet = clearedNet + excluded.clearedNet;
  INSERT INTO postings
    SELECT NEW.id, coalesce(split.key, 0), NEW.accountId, substr(NEW.date, 1, 7), NEW.date,
      coalesce(split.value ->> 'categoryId', ''), NEW.kind = 'deposit', coalesce(split.value ->> 'amount', NEW.amount)
    FROM (SELECT 1) LEFT JOIN json_each(NEW.splits) AS split
    WHERE NEW.signedAmount != 0;`;

const REMOVE_OLD_ROW = `
  UPDATE monthlyTotals
    SET net = net - OLD.signedAmount, clearedNet = clearedNet - OLD.signedAmount * (OLD.state = 'cleared')
    WHERE accountId = OLD.accountId AND month = substr(OLD.date, 1, 7);
  DELETE FROM postings WHERE transactionId = OLD.id;`;

const TRIGGERS = [
  `CREATE TRIGGER afterTransactionInsert AFTER INSERT ON transactions BEGIN ${ADD_NEW_ROW} END`,
  `CREATE TRIGGER afterTransactionUpdate
    AFTER UPDATE OF accountId, kind, date, amount, state, splits, deleted ON transactions
    BEGIN ${REMOVE_OLD_ROW} ${ADD_NEW_ROW} END`,
  `CREATE TRIGGER afterTransactionDelete AFTER DELETE ON transactions BEGIN ${REMOVE_OLD_ROW} END`,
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
