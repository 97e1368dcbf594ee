import {
  selectRegisterRows,
  type RegisterCursor,
  type RegisterFilter,
  type RegisterRow,
} from '../database/registerQueries';
import type {ServiceContext} from './context';

export type {RegisterCursor, RegisterFilter, RegisterRow};

export const REGISTER_PAGE_SIZE = 50;

export interface RegisterPage {
  rows: RegisterRow[];
  /** `null` on the last page. */
  nextCursor: RegisterCursor | null;
}

export async function getRegisterPage(
  context: ServiceContext,
  filter: RegisterFilter,
  cursor: RegisterCursor | null = null,
): Promise<RegisterPage> {
  // The extra row shows whether another page follows.
  const rows = await context.database.read(sql =>
    selectRegisterRows(sql, filter, cursor, REGISTER_PAGE_SIZE + 1),
  );
  const last =
    rows.length > REGISTER_PAGE_SIZE
      ? rows[REGISTER_PAGE_SIZE - 1]?.transaction
      : undefined;
  return {
    rows: rows.slice(0, REGISTER_PAGE_SIZE),
    nextCursor: last
      ? {date: last.date, createdAt: last.createdAt, id: last.id}
      : null,
  };
}
