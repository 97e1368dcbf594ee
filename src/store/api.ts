import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import {AppError, type ErrorCode} from '../domain/AppError';
import {describeError} from '../locales/describeError';
import {CHANGE_TOPICS} from '../services/changeEvents';
import type {ServiceContext} from '../services/context';
import {reportUnexpectedError} from '../services/errorReports';

export interface QueryError {
  /** The sentence that the user sees. */
  message: string;
  code: ErrorCode | null;
}

function createServiceApi<Path extends string>(reducerPath: Path) {
  return createApi({
    reducerPath,
    baseQuery: fakeBaseQuery<QueryError>(),
    tagTypes: CHANGE_TOPICS,
    keepUnusedDataFor: 0,
    endpoints: () => ({}),
  });
}

/** Queries that read the device only. A query lists the change topics that make it stale in `providesTags`. */
export const localApi = createServiceApi('local');

/** Queries that wait on the network. They are separate because a pending query delays every refetch of its API. */
export const remoteApi = createServiceApi('remote');

/** Adapts a service function to RTK Query's `queryFn`. */
export function createQueryFn<Argument, Result>(
  callService: (context: ServiceContext, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: Argument,
    {extra}: BaseQueryApi,
  ): Promise<{data: Result} | {error: QueryError}> => {
    const context = extra as ServiceContext;
    try {
      return {data: await callService(context, argument)};
    } catch (error) {
      reportUnexpectedError(context, error);
      return {
        error: {
          message: describeError(error),
          code: error instanceof AppError ? error.code : null,
        },
      };
    }
  };
}
