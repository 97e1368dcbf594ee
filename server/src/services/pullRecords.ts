import type {Cursor, PullResponse} from '../../../src/domain/sync/protocol';
import {
  MAX_PULL_PAGE_BYTES,
  MAX_PULL_RECORD_COUNT,
} from '../../../src/domain/sync/protocolLimits';
import {RequestError} from '../RequestError';
import {decryptRecord} from '../security/recordEncryption';
import type {Change} from '../storage/storage';
import type {DataSet} from './pairings';

/** Returns the longest prefix within the page's byte limit, which exceeds the size of any one record. */
function limitPageBytes(changes: Change[]): Change[] {
  const page: Change[] = [];
  let pageBytes = 0;
  for (const change of changes) {
    pageBytes += change.sizeBytes;
    if (pageBytes > MAX_PULL_PAGE_BYTES) {
      break;
    }
    page.push(change);
  }
  return page;
}

export function pullRecords(
  dataSet: DataSet,
  since: Cursor,
): Promise<PullResponse> {
  return dataSet.read(async reader => {
    const latestCursor = reader.syncState.cursor;
    if (since === latestCursor) {
      return {records: [], cursor: latestCursor, hasMore: false};
    }
    if (since > 0 && !(await reader.isSequenceIssued(since))) {
      throw new RequestError(
        'cursorAhead',
        `since (${since}) is not a cursor of this data set`,
      );
    }
    const page = limitPageBytes(
      await reader.listChanges(since, MAX_PULL_RECORD_COUNT),
    );
    const records = (await reader.findRecords(page))
      .sort((first, second) => first.sequence - second.sequence)
      .map(({record}) => decryptRecord(dataSet.dataKey, record));
    const cursor = page.at(-1)?.sequence ?? latestCursor;
    return {records, cursor, hasMore: cursor < latestCursor};
  });
}
