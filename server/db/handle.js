// The query interface. Rows come back with camelCase keys; `bigint` and `numeric` as numbers,
// `date` as `YYYY-MM-DD`. Pass JSON parameters as text: `JSON.stringify(value)`.

const columnKeys = new Map();
const statementNames = new Map();

function camelCase(name) {
  if (!columnKeys.has(name))
    columnKeys.set(
      name,
      name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()),
    );
  return columnKeys.get(name);
}

function statementName(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

function toObjects({ fields, rows }) {
  const keys = fields.map((field) => camelCase(field.name));
  return rows.map((values) => {
    const row = {};
    for (let i = 0; i < keys.length; i++) row[keys[i]] = values[i];
    return row;
  });
}

/** Statements with parameters are prepared once per connection, so their text must not vary freely. */
function queries(send) {
  const query = (text, values) =>
    send({ text, values, name: values && statementName(text), rowMode: 'array' });
  const many = async (text, values) => toObjects(await query(text, values));
  return {
    many,
    /** The first row, or undefined. */
    one: async (text, values) => (await many(text, values))[0],
    /** The number of rows changed. */
    run: async (text, values) => (await query(text, values)).rowCount,
  };
}

export function createHandle(pool) {
  async function withClient(work) {
    const client = await pool.connect();
    try {
      return await work(client);
    } finally {
      client.release();
    }
  }

  /** Runs `work(tx)` in a transaction. Inside, use `tx` alone, and wait on no other service. */
  const transaction = (work) =>
    withClient(async (client) => {
      const tx = queries((statement) => client.query(statement));
      /** Waits for, and holds until the end of the transaction, the lock of that name. */
      tx.lock = (name) => tx.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
      await client.query('BEGIN');
      try {
        const result = await work(tx);
        await client.query('COMMIT');
        return result;
      } catch (error) {
        // If the connection is gone the server has rolled back, and the first error is the cause.
        await client.query('ROLLBACK').catch(() => {});
        throw error;
      }
    });

  return {
    ...queries((statement) => withClient((client) => client.query(statement))),
    transaction,
    withClient,
  };
}

/** Whether an error is the breach of a named constraint or unique index. */
export const violates = (error, constraint) => error.constraint === constraint;
