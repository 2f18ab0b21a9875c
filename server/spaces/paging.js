import { z } from 'zod';
import { queryNumber } from '../http/inputs.js';

/** The query of a list that answers a plain array. */
export const pageQuery = (usualLimit) =>
  z.object({
    limit: queryNumber(z.int().min(1).max(500)).default(usualLimit),
    offset: queryNumber(z.int().min(0).max(1_000_000)).default(0),
  });
