import { z } from 'zod';
import { UsageError } from './usageError.js';

const number = (schema) => z.coerce.number().pipe(schema);
const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const json = (schema) =>
  z
    .string()
    .transform((text, context) => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue({ code: 'custom', message: 'Not valid JSON' });
        return z.NEVER;
      }
    })
    .pipe(schema);

const partner = z.object({
  id: z.string().regex(/^[a-z0-9][a-z0-9_-]{0,39}$/),
  name: z.string().min(1).max(80),
  url: httpUrl,
  key: z.string().min(1),
});

const environment = z.object({
  NODE_ENV: z.string().default('development'),
  PORT: number(z.int().min(0).max(65535)).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: httpUrl.optional(),
  TRUSTED_PROXIES: number(z.int().min(0).max(5)).default(0),
  DATA_DIR: z.string().default('./.data'),
  DATABASE_URL: z.string().optional(),
  DATABASE_POOL_SIZE: number(z.int().min(1).max(200)).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TOKEN_SECRET: z.string().min(32).optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  GATEWAY_URL: httpUrl.optional(),
  GATEWAY_KEY: z.string().optional(),
  GATEWAY_TIMEOUT_MS: number(z.int().min(50).max(10_000)).default(4000),
  PARTNERS: json(z.array(partner)).default([]),
  PAYOUT_DEBTOR_NAME: z.string().max(70).optional(),
  PAYOUT_DEBTOR_IBAN: z.string().optional(),
  PAYOUT_DEBTOR_BIC: z.string().optional(),
  PAYOUT_DEBTOR_TOWN: z.string().max(35).optional(),
  PAYOUT_DEBTOR_COUNTRY: z.string().length(2).optional(),
  SANDBOX_DATA: z.enum(['europe', 'none']).default('europe'),
  SANDBOX_SIGN_IN: z.enum(['fixed', 'password']).default('fixed'),
  RATE_LIMIT_PER_MINUTE: number(z.int().min(0)).default(6000),
  COMMISSION_PERCENT: number(z.number().min(0).max(100)).default(20),
  CO2_KG_PER_HOUR: number(z.number().min(0).max(100)).default(0.8),
  CLIMATE_WORDING: z.enum(['compensated', 'contribution']).default('compensated'),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[^\s;,]+$/)
    .optional(),
});

const NEEDED_IN_PRODUCTION = [
  'DATABASE_URL',
  'PUBLIC_URL',
  'TOKEN_SECRET',
  'GATEWAY_URL',
  'GATEWAY_KEY',
  'SMTP_URL',
  'MAIL_FROM',
];

const camelCase = (name) => name.toLowerCase().replace(/_(\w)/g, (_, next) => next.toUpperCase());

/** The settings by their camelCase names. An empty variable counts as unset. */
export function readSettings(env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  if (error) {
    const faults = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new UsageError(`These settings are wrong:\n  ${faults.join('\n  ')}`);
  }
  const sandbox = data.NODE_ENV !== 'production';
  const missing = sandbox ? [] : NEEDED_IN_PRODUCTION.filter((name) => !data[name]);
  if (missing.length > 0) {
    throw new UsageError(`Production needs these settings: ${missing.join(', ')}.`);
  }
  return {
    ...Object.fromEntries(Object.entries(data).map(([name, value]) => [camelCase(name), value])),
    sandbox,
    commissionBasisPoints: Math.round(data.COMMISSION_PERCENT * 100),
    co2GramsPerHour: Math.round(data.CO2_KG_PER_HOUR * 1000),
  };
}
