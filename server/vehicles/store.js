import { found } from '../http/refusal.js';

export const VEHICLE_COLUMNS = 'id, user_id, plate, country, nickname, is_ev';
const ONE = `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE id = $1 AND user_id = $2`;

export const vehiclesOf = (db, userId) =>
  db.many(`SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE user_id = $1 ORDER BY seq`, [userId]);

export const ownVehicle = async (db, userId, id) =>
  found(await db.one(ONE, [id, userId]), 'vehicle');

/** The user's car, which nothing else can park, change or delete until the transaction ends. */
export const lockVehicle = async (tx, userId, id) =>
  found(await tx.one(`${ONE} FOR UPDATE`, [id, userId]), 'vehicle');
