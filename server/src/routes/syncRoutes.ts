import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import type {PullRequest} from '../../../src/domain/sync/protocol';
import {
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_RECORD_COUNT,
} from '../../../src/domain/sync/protocolLimits';
import {parseWithSchema} from '../../../src/domain/validation';
import type {Quotas} from '../limits';
import {RequestError} from '../RequestError';
import {pullRecords} from '../services/pullRecords';
import {pushRecords} from '../services/pushRecords';
import type {RecordKey} from '../storage/storage';

const pullRequestSchema = Joi.object<PullRequest>({
  since: Joi.number().integer().min(0).allow(null).default(null),
}).required();

const pushRequestSchema = Joi.object<{records: unknown[]}>({
  records: Joi.array().required(),
}).required();

// Only what a result needs to name its record. The other fields are validated record by record.
const recordKeysSchema = Joi.array<RecordKey[]>().items(
  Joi.object({
    type: Joi.string().allow('').required(),
    id: Joi.string().allow('').required(),
  }).unknown(),
);

function parsePushedRecords(body: unknown): RecordKey[] {
  const {records} = parseWithSchema(pushRequestSchema, body);
  if (records.length > MAX_PUSH_RECORD_COUNT) {
    throw new RequestError(
      'bodyTooLarge',
      `records has ${records.length} elements; the limit is ${MAX_PUSH_RECORD_COUNT}`,
    );
  }
  return parseWithSchema(recordKeysSchema, records);
}

export async function registerSyncRoutes(
  app: FastifyInstance,
  {quotas}: {quotas: Quotas},
): Promise<void> {
  app.post('/sync/pull', async ({dataSet, body}) =>
    pullRecords(dataSet, parseWithSchema(pullRequestSchema, body).since ?? 0),
  );

  app.post(
    '/sync/push',
    {bodyLimit: MAX_PUSH_BODY_BYTES},
    async ({dataSet, body}) =>
      pushRecords(dataSet, parsePushedRecords(body), quotas.recordBytes),
  );
}
