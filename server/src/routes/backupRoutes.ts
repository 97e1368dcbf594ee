import type {FastifyInstance} from 'fastify';
import Joi from 'joi';
import {idSchema} from '../../../src/domain/schemas/fieldSchemas';
import {
  BACKUP_FILE_NAME_PATTERN,
  MAX_BACKUP_UPLOAD_BYTES,
} from '../../../src/domain/sync/protocolLimits';
import {parseWithSchema} from '../../../src/domain/validation';
import type {Quotas} from '../limits';
import {listBackups, readBackupFile, saveBackup} from '../services/backups';

const fileNameParametersSchema = Joi.object<{fileName: string}>({
  fileName: Joi.string().pattern(BACKUP_FILE_NAME_PATTERN).required(),
});

const idParametersSchema = Joi.object<{id: string}>({id: idSchema.required()});

export async function registerBackupRoutes(
  app: FastifyInstance,
  {quotas}: {quotas: Quotas},
): Promise<void> {
  // A file is stored and returned byte for byte.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, body, done) =>
    done(null, body),
  );

  app.put<{Body: Buffer | undefined}>(
    '/backups/:fileName',
    {bodyLimit: MAX_BACKUP_UPLOAD_BYTES},
    async ({dataSet, params, body: file = Buffer.alloc(0)}) => {
      const {fileName} = parseWithSchema(fileNameParametersSchema, params);
      return saveBackup(dataSet, {fileName, file}, quotas.backupBytes);
    },
  );

  app.get('/backups', async ({dataSet}) => listBackups(dataSet));

  app.get('/backups/:id', async ({dataSet, params}, reply) => {
    const {id} = parseWithSchema(idParametersSchema, params);
    const file = await readBackupFile(dataSet, id);
    return reply.type('application/json; charset=utf-8').send(file);
  });

  app.delete('/backups/:id', async ({dataSet, params}, reply) => {
    const {id} = parseWithSchema(idParametersSchema, params);
    await dataSet.write(writer => writer.deleteBackups([id]));
    return reply.status(204).send();
  });
}
