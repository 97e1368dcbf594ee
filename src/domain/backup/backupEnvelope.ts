import Joi from 'joi';
import {AppError} from '../AppError';
import type {Timestamp} from '../records';
import {
  createOptionalTextSchema,
  timestampSchema,
} from '../schemas/fieldSchemas';
import {findValidationIssues, parseWithSchema} from '../validation';
import {
  BACKUP_SCHEMA_VERSION,
  COLLECTION_NAMES,
  type CollectionName,
} from './backupFile';

/** A backup file whose records have not been validated yet. */
export type BackupEnvelope = Record<CollectionName, unknown[]> & {
  schemaVersion: number;
  edition: string;
  createdAt: Timestamp;
};

const versionSchema = Joi.object<Pick<BackupEnvelope, 'schemaVersion'>>({
  schemaVersion: Joi.number().integer().min(1).required(),
}).required();

const optionalCollectionSchema = Joi.array().empty(null).default([]);

const envelopeSchema: Joi.ObjectSchema = versionSchema.append({
  edition: createOptionalTextSchema(),
  createdAt: timestampSchema.required(),
  ...Object.fromEntries(
    Object.values(COLLECTION_NAMES).map(name => [
      name,
      optionalCollectionSchema,
    ]),
  ),
  splits: optionalCollectionSchema,
  accounts: Joi.array().required(),
});

function createNotBackupError(message: string): AppError {
  return new AppError('backup.errors.notBackup', message);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the file, which holds account numbers.
    const message = 'The backup text is not valid JSON';
    if (text === '') {
      throw new AppError('backup.errors.emptyFile', message);
    }
    throw text.startsWith('{')
      ? new AppError('backup.errors.truncated', message)
      : createNotBackupError(message);
  }
}

export function parseBackupEnvelope(text: string): BackupEnvelope {
  // `trim` also removes a byte order mark.
  const json = parseJson(text.trim());
  if (findValidationIssues(versionSchema, json).length > 0) {
    throw createNotBackupError('The JSON value has no valid schemaVersion');
  }
  const {schemaVersion} = parseWithSchema(versionSchema, json);
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new AppError(
      'backup.errors.newerVersion',
      `schemaVersion ${schemaVersion} exceeds the supported version ${BACKUP_SCHEMA_VERSION}`,
      {schemaVersion},
    );
  }
  const [issue] = findValidationIssues(envelopeSchema, json);
  if (issue) {
    throw new AppError(
      'backup.errors.invalidEnvelope',
      `The backup's ${issue.path} is absent or invalid`,
      {field: issue.path},
    );
  }
  return parseWithSchema(envelopeSchema, json);
}
