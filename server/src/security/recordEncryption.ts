import type {SyncRecord} from '../../../src/domain/sync/protocol';
import {formatRecordKey} from '../storage/storage';
import {decryptBytes, encryptBytes} from './encryption';

/** Transforms the fields with which a check could be forged. */
function mapSecretFields(
  record: SyncRecord,
  transform: (value: string) => string,
): SyncRecord {
  switch (record.type) {
    case 'account':
      return {...record, accountNo: transform(record.accountNo)};
    case 'imageAsset':
      return {...record, pngBase64: transform(record.pngBase64)};
    default:
      return record;
  }
}

export function encryptRecord(dataKey: Buffer, record: SyncRecord): SyncRecord {
  return mapSecretFields(record, value =>
    encryptBytes(dataKey, formatRecordKey(record), Buffer.from(value)).toString(
      'base64',
    ),
  );
}

export function decryptRecord(dataKey: Buffer, record: SyncRecord): SyncRecord {
  return mapSecretFields(record, value =>
    decryptBytes(
      dataKey,
      formatRecordKey(record),
      Buffer.from(value, 'base64'),
    ).toString(),
  );
}
