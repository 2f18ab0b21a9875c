// The shapes of the payment gateway's contract, which docs/gateway.md describes.
import { z } from 'zod';

export const HOLDS_PER_PAGE = 1000;

const minor = z.int().min(0);

export const holdSchema = z.object({
  reference: z.string(),
  id: z.string().max(200),
  state: z.enum(['held', 'declined', 'captured', 'released', 'lapsed']),
  currency: z.string().nullable(),
  amountMinor: minor,
  capturedMinor: minor,
  refundedMinor: minor,
  expiresAt: z.iso.datetime({ offset: true }),
});

export const holdPageSchema = z.object({ holds: z.array(holdSchema) });
