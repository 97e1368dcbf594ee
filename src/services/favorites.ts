import {
  getLiveRecord,
  listAccountRecords,
  saveRecords,
} from '../database/recordQueries';
import type {Favorite, RecordFields} from '../domain/records';
import {reviseRecord} from '../domain/revisions';
import {favoriteFieldsSchema} from '../domain/schemas/transactionSchema';
import {parseWithSchema} from '../domain/validation';
import {createBaseRecord, getNow, type ServiceContext} from './context';

export interface FavoriteInput extends RecordFields<Favorite> {
  /** Absent for a new favorite. */
  id?: string;
}

/** Returns the account's favorites in payee order. */
export async function listFavorites(
  context: ServiceContext,
  accountId: string,
): Promise<Favorite[]> {
  const favorites = await context.database.read(sql =>
    listAccountRecords(sql, 'favorite', accountId),
  );
  return favorites.sort((left, right) => left.payee.localeCompare(right.payee));
}

export function getFavorite(
  context: ServiceContext,
  favoriteId: string,
): Promise<Favorite> {
  return context.database.read(sql =>
    getLiveRecord(sql, 'favorite', favoriteId),
  );
}

/** Ignores keys that a favorite lacks, so `input` may be the fields of a transaction. */
export async function saveFavorite(
  context: ServiceContext,
  input: FavoriteInput,
): Promise<Favorite> {
  const fields = parseWithSchema(favoriteFieldsSchema, input);
  return context.database.write(async sql => {
    const now = getNow(context);
    await getLiveRecord(sql, 'account', fields.accountId);
    const favorite =
      input.id === undefined
        ? {...createBaseRecord(now), ...fields}
        : reviseRecord(
            await getLiveRecord(sql, 'favorite', input.id),
            fields,
            now,
          );
    await saveRecords(sql, 'favorite', [favorite]);
    return favorite;
  });
}

export function deleteFavorite(
  context: ServiceContext,
  favoriteId: string,
): Promise<void> {
  return context.database.write(async sql => {
    const favorite = await getLiveRecord(sql, 'favorite', favoriteId);
    await saveRecords(sql, 'favorite', [
      reviseRecord(favorite, {deleted: true}, getNow(context)),
    ]);
  });
}
