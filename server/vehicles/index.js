import { MAX_VEHICLES, sameVehicle } from '@kerbwise/rules/vehicle';
import { holdUser } from '../accounts/users.js';
import { conflict } from '../http/refusal.js';
import { vehicleRoutes } from './routes.js';
import { VEHICLE_COLUMNS, lockVehicle, vehiclesOf } from './store.js';

function refuseTwin(vehicle, others) {
  const twin = others.find((other) => other.id !== vehicle.id && sameVehicle(other, vehicle));
  if (twin) {
    throw conflict('vehicle_exists', `You have saved this car already, as ${twin.plate}.`, {
      vehicleId: twin.id,
    });
  }
}

async function refuseIfParked(tx, { id, userId }) {
  const open = await tx.one(
    `SELECT id FROM sessions
     WHERE user_id = $1 AND vehicle_id = $2 AND state IN ('pending', 'active')`,
    [userId, id],
  );
  if (open) {
    throw conflict('vehicle_active', 'This car is parked or booked. End that session first.', {
      sessionId: open.id,
    });
  }
}

export function createVehicles({ db }) {
  /** One change at a time to an account's cars, so that two cannot both add the same one. */
  const changing = (userId, work) =>
    db.transaction(async (tx) => {
      await holdUser(tx, userId);
      await tx.lock(`vehicles:${userId}`);
      return work(tx);
    });

  const add = (userId, vehicle) =>
    changing(userId, async (tx) => {
      const saved = await vehiclesOf(tx, userId);
      refuseTwin(vehicle, saved);
      if (saved.length >= MAX_VEHICLES) {
        throw conflict('too_many_vehicles', `An account keeps at most ${MAX_VEHICLES} cars.`);
      }
      return tx.one(
        `INSERT INTO vehicles (user_id, plate, country, nickname, is_ev)
         VALUES ($1, $2, $3, $4, $5) RETURNING ${VEHICLE_COLUMNS}`,
        [userId, vehicle.plate, vehicle.country, vehicle.nickname ?? null, vehicle.isEv],
      );
    });

  const edit = (userId, id, changes) =>
    changing(userId, async (tx) => {
      const before = await lockVehicle(tx, userId, id);
      const after = { ...before, ...changes };
      if (after.plate !== before.plate || after.country !== before.country) {
        await refuseIfParked(tx, before);
        refuseTwin(after, await vehiclesOf(tx, userId));
      }
      await tx.run(
        'UPDATE vehicles SET plate = $2, country = $3, nickname = $4, is_ev = $5 WHERE id = $1',
        [id, after.plate, after.country, after.nickname, after.isEv],
      );
      return after;
    });

  const remove = (userId, id) =>
    changing(userId, async (tx) => {
      await refuseIfParked(tx, await lockVehicle(tx, userId, id));
      await tx.run('DELETE FROM vehicles WHERE id = $1', [id]);
    });

  return {
    routes: vehicleRoutes(db, { add, edit, remove }),
    eraseUser: (tx, userId) => tx.run('DELETE FROM vehicles WHERE user_id = $1', [userId]),
  };
}
