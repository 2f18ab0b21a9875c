// Which partners there are, and where to reach them.
import { UsageError } from '../usageError.js';

/** Adds a partner or brings it up to date. False if its id belongs to another kind of provider. */
async function enrol(db, { id, name, demo }) {
  const changed = await db.run(
    `INSERT INTO providers (id, name, kind, demo) VALUES ($1, $2, 'partner', $3)
     ON CONFLICT (id) DO UPDATE SET (name, active) = ($2, true)
     WHERE providers.kind = 'partner' AND providers.demo = $3`,
    [id, name, demo],
  );
  return changed > 0;
}

export async function openDirectory({ db, settings }) {
  const configured = new Map(settings.partners.map((partner) => [partner.id, partner]));
  let standInAt = () => undefined;

  for (const partner of configured.values()) {
    if (await enrol(db, { ...partner, demo: false })) continue;
    throw new UsageError(`PARTNERS: the id "${partner.id}" belongs to another provider.`);
  }
  await db.run(
    `UPDATE providers SET active = false
     WHERE kind = 'partner' AND active AND id <> ALL($1) AND NOT (demo AND $2)`,
    [[...configured.keys()], settings.sandbox],
  );

  return {
    /** `{url, key}`, or undefined if this server cannot reach the partner. */
    addressOf: (id) => configured.get(id) ?? standInAt(id),

    /** `[{id, name, demo}]` of the partners whose offers are shown. */
    list: () =>
      db.many(`SELECT id, name, demo FROM providers WHERE kind = 'partner' AND active ORDER BY id`),

    /** For the sandbox: `addressOf(id)` says where its stand-ins answer. */
    useStandIns(addressOf) {
      standInAt = addressOf;
    },
    enrolStandIn: (tx, { id, name }) => enrol(tx, { id, name, demo: true }),
  };
}
