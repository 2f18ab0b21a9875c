const MASKED_PLATE = '***';

export async function deletionBlockers(tx, userId) {
  const open = await tx.many(
    `SELECT 'open_session' AS code, id AS session_id FROM sessions
     WHERE user_id = $1 AND state IN ('pending', 'active') ORDER BY start`,
    [userId],
  );
  const owed = await tx.many(
    `SELECT CASE WHEN owed > 0 THEN 'unpaid_balance' ELSE 'refund_due' END AS code, currency,
       abs(sum(owed)) AS amount_minor
     FROM sessions, LATERAL (SELECT amount_minor - captured_minor + refunded_minor AS owed) money
     WHERE user_id = $1 AND state = 'ended' AND owed <> 0
     GROUP BY 1, 2 ORDER BY 1, 2`,
    [userId],
  );
  return [...open, ...owed];
}

/** Receipts keep their amounts and dates, and lose what points to the driver or to a host's home. */
export async function eraseUser(tx, userId) {
  await tx.run(
    `UPDATE sessions SET revision = revision + 1, plate = $2, vehicle_country = NULL,
       idempotency_key = NULL, request_hash = NULL,
       refunds = (SELECT coalesce(jsonb_agg(refund - 'reason'), '[]')
                  FROM jsonb_array_elements(refunds) refund)
     WHERE user_id = $1`,
    [userId, MASKED_PLATE],
  );
  await tx.run(
    `UPDATE sessions SET revision = revision + 1,
       place = place || '{"name": "Private space", "address": "", "lat": null, "lng": null}'
     WHERE host_id = $1`,
    [userId],
  );
}
