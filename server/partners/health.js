// How each partner has been answering. Servers count in memory and add their counts up in a table.

const MAX_REASON_LENGTH = 200;
const brief = (text) => text.slice(0, MAX_REASON_LENGTH).toWellFormed().replaceAll('\0', '');

const SAVE = `
  INSERT INTO partner_health AS saved
  SELECT * FROM json_to_recordset($1) AS tally ("providerId" text, answers int, failures int,
    "droppedRows" int, "lastAnswerAt" timestamptz, "lastAnswerMs" int, "lastFailureAt" timestamptz,
    "lastFailure" text, "lastDroppedRow" text)
  WHERE "providerId" IN (SELECT id FROM providers) ORDER BY "providerId"
  ON CONFLICT (provider_id) DO UPDATE SET
    answers = saved.answers + excluded.answers,
    failures = saved.failures + excluded.failures,
    dropped_rows = saved.dropped_rows + excluded.dropped_rows,
    last_answer_at = coalesce(excluded.last_answer_at, saved.last_answer_at),
    last_answer_ms = coalesce(excluded.last_answer_ms, saved.last_answer_ms),
    last_failure_at = coalesce(excluded.last_failure_at, saved.last_failure_at),
    last_failure = coalesce(excluded.last_failure, saved.last_failure),
    last_dropped_row = coalesce(excluded.last_dropped_row, saved.last_dropped_row)`;

export function createHealth({ db, clock }) {
  const tallies = new Map();
  let saving = Promise.resolve();

  function tallyOf(providerId) {
    if (!tallies.has(providerId)) {
      tallies.set(providerId, { providerId, answers: 0, failures: 0, droppedRows: 0 });
    }
    return tallies.get(providerId);
  }

  async function saveTallies() {
    if (tallies.size === 0) return;
    const rows = JSON.stringify([...tallies.values()]);
    tallies.clear();
    await db.run(SAVE, [rows]);
  }

  return {
    answered(providerId, ms) {
      const tally = tallyOf(providerId);
      tally.answers += 1;
      Object.assign(tally, { lastAnswerAt: clock.now(), lastAnswerMs: Math.round(ms) });
    },
    failed(providerId, reason) {
      const tally = tallyOf(providerId);
      tally.failures += 1;
      Object.assign(tally, { lastFailureAt: clock.now(), lastFailure: brief(reason) });
    },
    dropped(providerId, faults) {
      if (faults.length === 0) return;
      const tally = tallyOf(providerId);
      tally.droppedRows += faults.length;
      tally.lastDroppedRow = brief(faults.at(-1));
    },
    save: () => (saving = saving.then(saveTallies, saveTallies)),
  };
}
