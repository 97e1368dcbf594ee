import {RECORD_TYPES} from '../../src/domain/records';
import {TABLE_NAMES} from '../../src/database/recordRows';
import type {FakeAdapters} from '../fakes/fakeAdapters';

const FAILING_ADAPTERS = [
  'sqlDriver',
  'keyValueStorage',
  'secureStorage',
  'files',
  'printer',
  'fonts',
  'network',
] as const;

/** Returns the rows of every record table and derived table, without the `dirty` flag. */
export function dumpTables(adapters: FakeAdapters): Record<string, unknown[]> {
  const dumpQuery = (query: string) => {
    const [result] = adapters.sqlite.exec(query);
    return (
      result?.values.map(row =>
        row.filter((_, index) => result.columns[index] !== 'dirty'),
      ) ?? []
    );
  };
  return {
    ...Object.fromEntries(
      RECORD_TYPES.map(type => [
        type,
        dumpQuery(`SELECT * FROM ${TABLE_NAMES[type]} ORDER BY id`),
      ]),
    ),
    categoryTotals: dumpQuery(
      'SELECT * FROM categoryTotals WHERE income != 0 OR expense != 0 ORDER BY 1, 2, 3',
    ),
    monthlyTotals: dumpQuery(
      'SELECT * FROM monthlyTotals WHERE net != 0 OR clearedNet != 0 ORDER BY 1, 2',
    ),
  };
}

/** Makes call number `failingIndex` among all SQL statements and platform calls reject as a full disk does. */
function injectFault(adapters: FakeAdapters, failingIndex: number) {
  let callCount = 0;
  const fault = {failedCall: null as string | null, isArmed: true};
  for (const adapterName of FAILING_ADAPTERS) {
    const adapter = adapters[adapterName] as unknown as Record<string, unknown>;
    for (const [methodName, method] of Object.entries(adapter)) {
      if (
        typeof method === 'function' &&
        !['subscribe', 'setOnline'].includes(methodName)
      ) {
        adapter[methodName] = async (...parameters: unknown[]) => {
          if (
            fault.isArmed &&
            parameters[0] !== 'ROLLBACK' &&
            callCount++ === failingIndex
          ) {
            fault.failedCall = `${adapterName}.${methodName}(${String(parameters[0]).slice(0, 60)})`;
            throw new Error('database or disk is full');
          }
          return method(...parameters);
        };
      }
    }
  }
  return fault;
}

interface FaultRun<Fixture> {
  fixture: Fixture;
  /** Names the call that failed, for assertion messages. */
  failedCall: string;
  /** What the operation threw; `undefined` if it recovered. */
  error: unknown;
  tablesBefore: Record<string, unknown[]>;
  tablesAfter: Record<string, unknown[]>;
}

/** Runs `runOperation` on a new fixture once for each call that it makes, with that call failing. */
export async function runWithEachFault<
  Fixture extends {adapters: FakeAdapters},
>(
  createFixture: () => Promise<Fixture>,
  runOperation: (fixture: Fixture) => Promise<unknown>,
): Promise<FaultRun<Fixture>[]> {
  const runs: FaultRun<Fixture>[] = [];
  for (let failingIndex = 0; ; failingIndex++) {
    const fixture = await createFixture();
    const tablesBefore = dumpTables(fixture.adapters);
    const fault = injectFault(fixture.adapters, failingIndex);
    const error = await runOperation(fixture).then(
      () => undefined,
      (reason: unknown) => reason,
    );
    fault.isArmed = false;
    if (fault.failedCall === null) {
      if (error !== undefined || runs.length === 0) {
        throw error ?? new Error('The operation made no call that can fail');
      }
      return runs;
    }
    runs.push({
      fixture,
      failedCall: fault.failedCall,
      error,
      tablesBefore,
      tablesAfter: dumpTables(fixture.adapters),
    });
  }
}
