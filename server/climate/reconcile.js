/** `[{check, id, detail}]` for whatever in the climate ledger does not add up. */
export const findClimateFaults = (db) =>
  db.many(`
    SELECT 'climate_figure' AS check, sessions.id::text,
      format('%s g in the ledger, %s g on the session', coalesce(grams, 0), due) AS detail
    FROM sessions LEFT JOIN green_compensations ON session_id = sessions.id,
      LATERAL (SELECT CASE WHEN is_green AND state = 'ended' THEN co2_grams ELSE 0 END AS due) own
    WHERE coalesce(grams, 0) <> due
    UNION ALL
    SELECT 'climate_retired', session_id::text,
      format('%s g retired, %s g allocated', retired_grams, coalesce(sum(part.grams), 0))
    FROM green_compensations own LEFT JOIN climate_allocations part ON compensation_id = own.id
    GROUP BY own.id HAVING retired_grams <> coalesce(sum(part.grams), 0)
    UNION ALL
    SELECT 'climate_batch', id::text, format('the parts of %s do not add up to it', reference)
    FROM climate_batches batch LEFT JOIN climate_allocations part ON batch_id = id GROUP BY id
    HAVING batch.grams <> free_grams + coalesce(sum(part.grams), 0)
      OR batch.cost_minor <> free_cost_minor + coalesce(sum(part.cost_minor), 0)
    UNION ALL
    SELECT 'climate_waiting', id::text, format('%s has room while grams are pending', reference)
    FROM climate_batches
    WHERE free_grams > 0 AND EXISTS (SELECT FROM green_compensations WHERE retired_grams < grams)`);
