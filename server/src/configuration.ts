import Joi from 'joi';
import type {AppOptions} from './createApp';
import {DEFAULT_QUOTAS, DEFAULT_RATE_LIMITS, MEBIBYTE} from './limits';
import type {RouteOptions} from './routes/registerRoutes';

export interface Configuration
  extends AppOptions, Omit<RouteOptions, 'storage'> {
  databaseUrl: string;
  host: string;
  port: number;
}

const countSchema = Joi.number().integer().min(1).empty('');

const environmentSchema = Joi.object({
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .required()
    // Joi's own message would quote the value, which holds a password.
    .error(
      new Error(
        'DATABASE_URL must be the address of a PostgreSQL database, such as postgres://user:password@localhost:5432/checkwright',
      ),
    ),
  HOST: Joi.string().empty('').default('127.0.0.1'),
  PORT: Joi.number().port().empty('').default(3000),
  TRUSTED_PROXIES: Joi.array().items(Joi.string().ip({cidr: 'optional'})),
  LOG_LEVEL: Joi.string()
    .valid('info', 'warn', 'error', 'silent')
    .empty('')
    .default('info'),
  CREATED_CODE_LIMIT: countSchema.default(DEFAULT_RATE_LIMITS.createdCodes),
  WRONG_CODE_LIMIT: countSchema.default(DEFAULT_RATE_LIMITS.wrongCodes),
  RECORD_QUOTA_MIB: countSchema.default(DEFAULT_QUOTAS.recordBytes / MEBIBYTE),
  BACKUP_QUOTA_MIB: countSchema.default(DEFAULT_QUOTAS.backupBytes / MEBIBYTE),
}).unknown();

/** Throws an error that names the missing or invalid variable. */
export function readConfiguration(
  environment: Record<string, string | undefined>,
): Configuration {
  const {value: variables, error} = environmentSchema.validate({
    ...environment,
    TRUSTED_PROXIES: environment.TRUSTED_PROXIES?.match(/[^\s,]+/g) ?? [],
  });
  if (error) {
    throw new Error(error.message);
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    rateLimits: {
      createdCodes: variables.CREATED_CODE_LIMIT,
      wrongCodes: variables.WRONG_CODE_LIMIT,
    },
    quotas: {
      recordBytes: variables.RECORD_QUOTA_MIB * MEBIBYTE,
      backupBytes: variables.BACKUP_QUOTA_MIB * MEBIBYTE,
    },
  };
}
