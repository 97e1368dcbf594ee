import Joi from 'joi';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import {gunzip, gzip} from 'node:zlib';
import {
  createOptionalTextSchema,
  timestampSchema,
} from '../../../src/domain/schemas/fieldSchemas';
import type {Backup} from '../../../src/domain/sync/protocol';
import {
  isAutomaticBackupFileName,
  MAX_SERVER_AUTOMATIC_BACKUP_COUNT,
} from '../../../src/domain/sync/protocolLimits';
import {parseWithSchema} from '../../../src/domain/validation';
import {RequestError} from '../RequestError';
import {decryptBytes, encryptBytes} from '../security/encryption';
import type {DataSetReader, StoredBackup} from '../storage/storage';
import type {DataSet} from './pairings';

/** Each backup counts as at least this size, which bounds the length of the list. */
const MIN_CHARGED_BYTES = 64 * 1024;

type BackupHeader = Pick<Backup, 'schemaVersion' | 'edition' | 'createdAt'>;

// The server stores a file of any schema version; the device that restores it validates the records.
const headerSchema = Joi.object<BackupHeader>({
  schemaVersion: Joi.number().integer().min(1).max(1_000_000).required(),
  edition: createOptionalTextSchema(),
  createdAt: timestampSchema.default(() => new Date().toISOString()),
});

function parseHeader(file: Buffer): BackupHeader {
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(file));
  } catch {
    throw new RequestError(
      'invalidRequest',
      'The backup file is not complete JSON',
    );
  }
  return parseWithSchema(headerSchema, json);
}

async function readFile(
  reader: DataSetReader,
  dataKey: Buffer,
  id: string,
): Promise<Buffer> {
  const content = await reader.findBackupContent(id);
  if (!content) {
    throw new RequestError('notFound', `No backup has id ${id}`);
  }
  return promisify(gunzip)(decryptBytes(dataKey, id, content));
}

// Upload order decides, so a device with a wrong clock cannot evict the latest backups.
function selectExpiredIds(latestFirst: StoredBackup[]): string[] {
  return latestFirst
    .filter(({backup}) => isAutomaticBackupFileName(backup.fileName))
    .slice(MAX_SERVER_AUTOMATIC_BACKUP_COUNT)
    .map(({backup}) => backup.id);
}

function assertWithinQuota(backups: StoredBackup[], quotaBytes: number): void {
  const totalBytes = backups.reduce(
    (sum, {storedBytes}) => sum + Math.max(storedBytes, MIN_CHARGED_BYTES),
    0,
  );
  if (totalBytes > quotaBytes) {
    throw new RequestError(
      'quotaExceeded',
      `The backups would take ${totalBytes} bytes; the quota is ${quotaBytes}`,
    );
  }
}

/** Idempotent for the same name and bytes. A stored backup is never overwritten. */
export async function saveBackup(
  dataSet: DataSet,
  {fileName, file}: {fileName: string; file: Buffer},
  quotaBytes: number,
): Promise<Backup> {
  const {dataKey} = dataSet;
  const id = randomUUID();
  const backup = {id, ...parseHeader(file), fileName, sizeBytes: file.length};
  const content = encryptBytes(dataKey, id, await promisify(gzip)(file));

  return dataSet.write(async writer => {
    const existing = (await writer.listBackups()).find(
      stored => stored.backup.fileName === fileName,
    )?.backup;
    if (existing) {
      if (!file.equals(await readFile(writer, dataKey, existing.id))) {
        throw new RequestError(
          'conflict',
          `A backup named ${fileName} exists with other content`,
        );
      }
      return existing;
    }
    await writer.insertBackup(backup, content);
    await writer.deleteBackups(selectExpiredIds(await writer.listBackups()));
    // A refusal rolls back the insertion and the pruning.
    assertWithinQuota(await writer.listBackups(), quotaBytes);
    return backup;
  });
}

export async function listBackups(dataSet: DataSet): Promise<Backup[]> {
  const storedBackups = await dataSet.read(reader => reader.listBackups());
  return storedBackups
    .map(({backup}) => backup)
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

export function readBackupFile(dataSet: DataSet, id: string): Promise<Buffer> {
  return dataSet.read(reader => readFile(reader, dataSet.dataKey, id));
}
