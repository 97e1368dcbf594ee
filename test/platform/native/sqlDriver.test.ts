import {open} from '@op-engineering/op-sqlite';
import {openSqlDriver} from '../../../src/platform/native/sqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const execute = jest.fn();

beforeEach(() => {
  execute.mockReset().mockResolvedValue({rows: [], rowsAffected: 0});
  open.mockReturnValue({execute});
});

test('makes commits durable before the first statement', async () => {
  await openSqlDriver();

  expect(execute.mock.calls.flat()).toEqual([
    'PRAGMA journal_mode = WAL',
    'PRAGMA synchronous = FULL',
    'PRAGMA fullfsync = ON',
    'PRAGMA foreign_keys = ON',
    'PRAGMA temp_store = MEMORY',
    'PRAGMA busy_timeout = 5000',
  ]);
});

test('binds the parameters and returns the rows', async () => {
  const driver = await openSqlDriver();
  execute.mockImplementation(async (_sql, [amount]) => ({rows: [{amount}]}));

  expect(await driver.execute('SELECT ? AS amount', [2_500])).toEqual([
    {amount: 2_500},
  ]);
});

test('rejects when a statement fails', async () => {
  const driver = await openSqlDriver();
  execute.mockRejectedValue(new Error('database or disk is full'));

  await expect(driver.execute('COMMIT')).rejects.toThrow('disk is full');
});

test('rejects when the database cannot be opened', async () => {
  open.mockImplementation(() => {
    throw new Error('unable to open database file');
  });

  await expect(openSqlDriver()).rejects.toThrow('unable to open');
});
