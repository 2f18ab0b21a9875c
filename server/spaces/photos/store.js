// Photos live in the database, so that every server has them and one backup holds everything.
import { DAY_MS } from '@kerbwise/rules/time';
import { holdUser } from '../../accounts/users.js';
import { invalid } from '../../http/refusal.js';

const MAX_UNUSED_PER_HOST = 30;
const UNUSED_KEPT_MS = 14 * DAY_MS;

const UNUSED =
  'SELECT id FROM photos WHERE owner_id = $1 AND space_id IS NULL ORDER BY number DESC';

export const unusedPhotos = (db, ownerId) => db.many(UNUSED, [ownerId]);

/** Stores an upload and gives its id. The host's oldest unused uploads make room for it. */
export async function storePhoto(tx, ownerId, { large, small }, now) {
  await holdUser(tx, ownerId);
  await tx.lock(`photos ${ownerId}`);
  const { id } = await tx.one(
    'INSERT INTO photos (owner_id, large, small, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
    [ownerId, large, small, now],
  );
  await tx.run(
    `DELETE FROM photos WHERE space_id IS NULL AND id IN (${UNUSED} OFFSET ${MAX_UNUSED_PER_HOST})`,
    [ownerId],
  );
  return id;
}

/** Makes `space.photos` the photos of the space, and deletes those that it had before. */
export async function attachPhotos(tx, { id, hostId, photos }) {
  const attached = await tx.run(
    `UPDATE photos SET space_id = $1
     WHERE id = ANY($3::uuid[]) AND owner_id = $2 AND (space_id IS NULL OR space_id = $1)`,
    [id, hostId, photos],
  );
  if (attached < photos.length) {
    throw invalid({ photos: 'One of these is not an unused upload of yours' }, 'unknown_photo');
  }
  await tx.run('DELETE FROM photos WHERE space_id = $1 AND id <> ALL($2::uuid[])', [id, photos]);
}

export const sweepPhotos = (db, now) =>
  db.run('DELETE FROM photos WHERE space_id IS NULL AND created_at < $1', [
    new Date(now - UNUSED_KEPT_MS),
  ]);
