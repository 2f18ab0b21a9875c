import { idSchema } from '@kerbwise/rules/schemas';
import { vehicleChangeSchema, vehicleSchema } from '@kerbwise/rules/vehicle';
import { z } from 'zod';
import { idParams } from '../http/inputs.js';
import { ownVehicle, vehiclesOf } from './store.js';

const vehicle = z.object({
  id: idSchema,
  userId: idSchema,
  plate: z.string(),
  country: z.string(),
  nickname: z.string().nullable(),
  isEv: z.boolean(),
});

export const vehicleRoutes = (db, { add, edit, remove }) => [
  {
    method: 'get',
    path: '/vehicles',
    summary: 'The saved cars, oldest first',
    response: z.array(vehicle),
    handle: ({ user }) => vehiclesOf(db, user.id),
  },
  {
    method: 'post',
    path: '/vehicles',
    status: 201,
    summary: 'Save a car',
    body: vehicleSchema,
    response: vehicle,
    refusals: { 409: ['vehicle_exists', 'too_many_vehicles'] },
    handle: ({ user, body }) => add(user.id, body),
  },
  {
    method: 'get',
    path: '/vehicles/:id',
    summary: 'A saved car',
    params: idParams,
    response: vehicle,
    handle: ({ user, params }) => ownVehicle(db, user.id, params.id),
  },
  {
    method: 'patch',
    path: '/vehicles/:id',
    summary: 'Change a car. Its plate and country stay while it is parked or booked',
    params: idParams,
    body: vehicleChangeSchema,
    response: vehicle,
    refusals: { 409: ['vehicle_exists', 'vehicle_active'] },
    handle: ({ user, params, body }) => edit(user.id, params.id, body),
  },
  {
    method: 'delete',
    path: '/vehicles/:id',
    status: 204,
    summary: 'Delete a car. Its receipts keep the plate',
    params: idParams,
    refusals: { 409: ['vehicle_active'] },
    handle: ({ user, params }) => remove(user.id, params.id),
  },
];
