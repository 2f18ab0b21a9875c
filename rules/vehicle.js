import { z } from 'zod';
import { plateSchema, samePlate } from './plate.js';
import { countrySchema, textSchema } from './schemas.js';

export const MAX_VEHICLES = 200;

const fields = {
  plate: plateSchema,
  country: countrySchema,
  nickname: textSchema(40, 0)
    .transform((text) => text || null)
    .nullish(),
  isEv: z.boolean(),
};

export const vehicleSchema = z.object({ ...fields, isEv: fields.isEv.default(false) });

export const vehicleChangeSchema = z.object(fields).partial();

export const sameVehicle = (a, b) => a.country === b.country && samePlate(a.plate, b.plate);
