// Lists that are read a page at a time. A cursor counts the rows before its page.
import { z } from 'zod';
import { queryNumber } from './inputs.js';

export const rowsSkipped = queryNumber(z.int().min(0).max(1_000_000)).default(0);
export const rowLimit = (usual) => queryNumber(z.int().min(1).max(500)).default(usual);

export const pageQuery = z.object({ cursor: rowsSkipped, limit: rowLimit(20) });

export const pageSchema = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** One page of the rows that `read(limit, offset)` gives. */
export async function readPage({ cursor, limit }, read) {
  const rows = await read(limit + 1, cursor);
  return { items: rows.slice(0, limit), nextCursor: rows[limit] ? String(cursor + limit) : null };
}
