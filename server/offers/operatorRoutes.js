// What the operator sees and sets of providers.
import { idSchema, textSchema } from '@kerbwise/rules/schemas';
import { z } from 'zod';
import { found, invalid } from '../http/refusal.js';
import { providerKindSchema } from './schemas.js';

const MAX_LOCATIONS_LISTED = 100;
const MAX_MARKS = 1000;

const params = z.object({ id: textSchema(300) });
const time = z.iso.datetime().nullable();

const providerSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: providerKindSchema,
  active: z.boolean(),
  demo: z.boolean(),
  isGreen: z.boolean().nullable(),
  offers: z.int(),
  greenMarks: z.int(),
  answers: z.int(),
  failures: z.int(),
  droppedRows: z.int(),
  lastAnswerAt: time,
  lastAnswerMs: z.int().nullable(),
  lastFailureAt: time,
  lastFailure: z.string().nullable(),
  lastDroppedRow: z.string().nullable(),
  breaker: z.enum(['closed', 'open', 'half_open']).nullable(),
});

const PROVIDERS = `
  SELECT id, name, kind, active, demo, is_green, coalesce(counted.offers, 0) AS offers,
    (SELECT count(*) FROM green_marks WHERE provider_id = id AND is_green) AS green_marks,
    coalesce(answers, 0) AS answers, coalesce(failures, 0) AS failures,
    coalesce(dropped_rows, 0) AS dropped_rows, last_answer_at, last_answer_ms, last_failure_at,
    last_failure, last_dropped_row
  FROM providers
  LEFT JOIN partner_health health ON health.provider_id = id
  LEFT JOIN (SELECT provider_id, count(*) AS offers FROM offers WHERE NOT withdrawn GROUP BY 1) AS counted
    ON counted.provider_id = id
  WHERE active OR NOT demo ORDER BY kind, lower(name), id`;

const LOCATIONS_OF_PROVIDER = `
  SELECT id, name, address, (
    SELECT bool_or(is_green) FROM marked_offers
    WHERE location_id = place.id AND provider_id = $1 AND on_sale
  ) AS is_green
  FROM (
    SELECT id, name, address FROM locations
    WHERE listed AND strpos(lower(name || ' ' || address), lower($2)) > 0
      AND id IN (SELECT location_id FROM marked_offers WHERE provider_id = $1 AND on_sale)
    ORDER BY name, id LIMIT ${MAX_LOCATIONS_LISTED}
  ) AS place`;

async function markGreen(tx, id, { isGreen, locationIds }) {
  const sql = 'SELECT kind FROM providers WHERE id = $1 FOR NO KEY UPDATE';
  if (found(await tx.one(sql, [id]), 'provider').kind !== 'partner') {
    throw invalid({ id: 'Only a partner’s offers are marked here' }, 'not_a_partner');
  }
  await tx.run(
    'DELETE FROM green_marks WHERE provider_id = $1 AND ($2::uuid[] IS NULL OR location_id = ANY($2))',
    [id, locationIds],
  );
  if (!locationIds) {
    await tx.run('UPDATE providers SET is_green = $2 WHERE id = $1', [id, isGreen]);
  } else if (isGreen !== null) {
    const marked = await tx.run(
      `INSERT INTO green_marks (location_id, provider_id, is_green)
       SELECT DISTINCT location_id, provider_id, $3::boolean FROM offers
       WHERE provider_id = $1 AND location_id = ANY($2::uuid[])`,
      [id, locationIds, isGreen],
    );
    if (marked < new Set(locationIds).size) {
      throw invalid({ locationIds: 'This partner has no offer at one of them' });
    }
  }
}

export const operatorRoutes = ({ db, partners }) => [
  {
    method: 'get',
    path: '/operator/providers',
    access: 'operator',
    summary: 'The providers, with how each partner has been answering',
    response: z.array(providerSchema),
    async handle() {
      await partners.health.save();
      return (await db.many(PROVIDERS)).map((provider) => ({
        ...provider,
        breaker: provider.kind === 'partner' ? partners.breakerState(provider.id) : null,
      }));
    },
  },
  {
    method: 'get',
    path: '/operator/providers/:id/locations',
    access: 'operator',
    summary: `The first ${MAX_LOCATIONS_LISTED} of a provider's locations whose name or address holds a text`,
    params,
    query: z.object({ q: textSchema(100, 0).default('') }),
    response: z.array(
      z.object({ id: idSchema, name: z.string(), address: z.string(), isGreen: z.boolean() }),
    ),
    refusals: { 404: ['not_found'] },
    async handle({ params: { id }, query }) {
      found(await db.one('SELECT 1 FROM providers WHERE id = $1', [id]), 'provider');
      return db.many(LOCATIONS_OF_PROVIDER, [id, query.q]);
    },
  },
  {
    method: 'put',
    path: '/operator/providers/:id/green',
    access: 'operator',
    summary: "Mark all of a partner's offers, or those at some locations. Null removes the mark",
    params,
    body: z.object({
      isGreen: z.boolean().nullable(),
      locationIds: z.array(idSchema).min(1).max(MAX_MARKS).optional(),
    }),
    response: z.object({ isGreen: z.boolean().nullable() }),
    refusals: { 404: ['not_found'], 422: ['not_a_partner'] },
    async handle({ params: { id }, body }) {
      await db.transaction((tx) => markGreen(tx, id, body));
      return { isGreen: body.isGreen };
    },
  },
];
