-- Hosts and spaces are named without foreign keys. Their rows are never deleted, and a key would
-- make a capture or a whole payout run wait for the lock of any one of them.

CREATE TABLE bank_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  holder text NOT NULL,
  iban text NOT NULL,
  country text NOT NULL,
  bic text,
  town text,
  -- Whether a payout to this IBAN has gone through.
  verified boolean NOT NULL DEFAULT false,
  iban_saved_at timestamptz NOT NULL
);

CREATE TABLE payout_runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY,
  weekly boolean NOT NULL,
  created_at timestamptz NOT NULL
);

-- The Mondays whose run is done.
CREATE TABLE payout_weeks (monday date PRIMARY KEY);

-- A bank file is written from this row and its payouts, and so is the same at every download.
CREATE TABLE payout_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  run_id uuid NOT NULL REFERENCES payout_runs,
  currency text NOT NULL,
  part int NOT NULL,
  -- The paying account: holder, iban, country, bic, town
  debtor jsonb NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  -- Set when a status report shows that the bank has the file.
  reported_at timestamptz,
  withdrawn_at timestamptz,
  UNIQUE (run_id, currency, part)
);

CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY,
  run_id uuid NOT NULL REFERENCES payout_runs,
  host_id uuid NOT NULL,
  period_start date NOT NULL,
  period_end date NOT NULL,
  currency text NOT NULL,
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  commission_minor bigint NOT NULL,
  line_ids bigint[] NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'sent', 'failed')),
  -- Whether the host's IBAN has changed since this destination was recorded.
  held boolean NOT NULL DEFAULT false,
  holder text NOT NULL,
  iban text NOT NULL,
  country text NOT NULL,
  bic text,
  town text,
  file_id uuid REFERENCES payout_files,
  -- The bank's latest word short of a result, such as PDNG or the outcome of a payee check.
  bank_status text,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  failed_at timestamptz,
  -- The bank's reason code, or else the operator's words.
  failure_code text,
  failure_reason text,
  -- A sent payout that the bank handed back stays sent, and the ledger gets a line for it.
  returned_at timestamptz
);
CREATE INDEX ON payouts (host_id, number);
CREATE INDEX ON payouts (run_id, number);
CREATE INDEX ON payouts (file_id) WHERE file_id IS NOT NULL;
CREATE INDEX ON payouts (number) WHERE held;

-- Amounts are before commission. Each line is in exactly one of `unpaid_lines`, a payout that has
-- not failed, and a write-off.
CREATE TABLE ledger_lines (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  host_id uuid NOT NULL,
  currency text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('capture', 'refund', 'return')),
  amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
  commission_basis_points int NOT NULL,
  booked_at timestamptz NOT NULL,
  session_id uuid,
  space_id uuid,
  returned_payout_id uuid REFERENCES payouts
);
CREATE INDEX ON ledger_lines (session_id);
CREATE INDEX ON ledger_lines (id) WHERE amount_minor < 0;
CREATE UNIQUE INDEX ON ledger_lines (returned_payout_id) WHERE returned_payout_id IS NOT NULL;

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only';
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger_lines
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();

CREATE TABLE unpaid_lines (
  line_id bigint PRIMARY KEY,
  host_id uuid NOT NULL
);
CREATE INDEX ON unpaid_lines (host_id);

-- A balance that a leaving host gave up or, when negative, a debt that the operator let go.
CREATE TABLE write_offs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL,
  currency text NOT NULL,
  amount_minor bigint NOT NULL,
  commission_minor bigint NOT NULL,
  line_ids bigint[] NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON write_offs (host_id);
