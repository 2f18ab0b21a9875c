// The answers of this feature's routes, for the OpenAPI document.
import { z } from 'zod';

const id = z.uuid();
const instant = z.iso.datetime();
const text = z.string();
const integers = (...names) => Object.fromEntries(names.map((name) => [name, z.int()]));

export const bankAccountShape = z
  .object({
    id,
    userId: id,
    holder: text,
    iban: text,
    country: text,
    bic: text.nullable(),
    town: text.nullable(),
    verified: z.boolean(),
  })
  .meta({ id: 'BankAccount' });

export const payoutShape = z
  .object({
    id,
    runId: id,
    hostId: id,
    periodStart: z.iso.date(),
    periodEnd: z.iso.date(),
    ...integers('amountMinor', 'commissionMinor'),
    currency: text,
    state: z.enum(['pending', 'sent', 'failed']),
    held: z.boolean(),
    holder: text,
    iban: text,
    createdAt: instant,
    sentAt: instant.nullable(),
    failedAt: instant.nullable(),
    returnedAt: instant.nullable(),
    failureCode: text.nullable(),
    failureReason: text.nullable(),
  })
  .meta({ id: 'Payout' });

export const operatorPayoutShape = payoutShape
  .extend({
    fileId: id.nullable(),
    bankStatus: text.nullable(),
    hostName: text,
    hostEmail: text,
    newAccount: z.object({ holder: text, iban: text, savedAt: instant }).nullable(),
  })
  .meta({ id: 'OperatorPayout' });

export const balanceShape = z.object({
  currency: text,
  ...integers('accruedMinor', 'pendingMinor', 'paidMinor'),
});

const totals = integers(
  'sessions',
  'capturedMinor',
  'refundedMinor',
  'commissionMinor',
  'netMinor',
);

export const overviewShape = z.object({
  nextRunAt: instant,
  years: z.array(z.int()),
  currencies: z.array(
    balanceShape.extend({
      uncollectedMinor: z.int(),
      waitReason: z
        .enum(['nothing_due', 'negative_balance', 'no_bank_account', 'below_minimum'])
        .nullable(),
      weeks: z.array(z.object({ monday: z.iso.date(), ...totals })),
      spaces: z.array(
        z.object({
          spaceId: id,
          title: text,
          deleted: z.boolean(),
          parkedMinutes: z.int(),
          occupancy: z.number().min(0).max(1).nullable(),
          ...totals,
        }),
      ),
    }),
  ),
});

export const breakdownShape = z.object({
  ...integers('sessions', 'capturedMinor', 'refundedMinor', 'returnedMinor', 'netMinor'),
  rates: z.array(z.object(integers('basisPoints', 'grossMinor', 'commissionMinor'))),
});

export const lineShape = z.object({
  ...integers('id', 'amountMinor'),
  kind: z.enum(['capture', 'refund', 'return']),
  bookedAt: instant,
  sessionId: id.nullable(),
  spaceId: id.nullable(),
  spaceTitle: text.nullable(),
  timezone: text.nullable(),
  plate: text.nullable(),
  start: instant.nullable(),
  actualEnd: instant.nullable(),
});

const tally = z.object({
  currency: text,
  ...integers('count', 'amountMinor', 'pending', 'held', 'sent', 'failed'),
});
const run = z.object({ id, weekly: z.boolean(), createdAt: instant });

export const listedRunShape = run.extend({ totals: z.array(tally) });

export const runShape = run.extend({
  files: z.array(
    tally.extend({
      id: id.nullable(),
      part: z.int(),
      downloadedAt: instant.nullable(),
      reportedAt: instant.nullable(),
    }),
  ),
});

export const reportOutcomeShape = z.object({
  runId: id,
  currency: text,
  ...integers('sent', 'failed', 'waiting', 'unchanged'),
  conflicts: z.array(z.object({ payoutId: id, holder: text, result: z.enum(['sent', 'failed']) })),
});

export const debtShape = z.object({
  hostId: id,
  hostName: text,
  currency: text,
  amountMinor: z.int(),
  since: instant,
});
