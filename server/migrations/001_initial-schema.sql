-- Up Migration

CREATE TABLE data_sets (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  code_hash bytea NOT NULL UNIQUE,
  wrapped_key bytea NOT NULL,
  -- Authenticates only a repeat of the latest code rotation.
  retry_hash bytea UNIQUE,
  retry_wrapped_key bytea,
  cursor bigint NOT NULL DEFAULT 0,
  record_bytes bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- The sequences that each push took. A device's cursor outside them was lost in a database restore.
CREATE TABLE sequence_ranges (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  first_sequence bigint NOT NULL,
  last_sequence bigint NOT NULL,
  PRIMARY KEY (data_set_id, last_sequence)
);

-- Every record table starts with the same six columns. `sequence` is the data set's cursor at the
-- record's latest change. Records arrive in any order, so no foreign key links one to another.

CREATE TABLE image_assets (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  size_bytes integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  role text NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  png_base64 text NOT NULL, -- Encrypted.
  PRIMARY KEY (data_set_id, id)
);
CREATE INDEX ON image_assets (data_set_id, sequence);

CREATE TABLE categories (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  size_bytes integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  name text NOT NULL,
  kind text NOT NULL,
  icon text NOT NULL,
  color text NOT NULL,
  PRIMARY KEY (data_set_id, id)
);
CREATE INDEX ON categories (data_set_id, sequence);

CREATE TABLE accounts (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  size_bytes integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  name text NOT NULL,
  kind text NOT NULL,
  owner_line1 text NOT NULL,
  owner_line2 text NOT NULL,
  address jsonb NOT NULL,
  bank_name text NOT NULL,
  bank_address jsonb NOT NULL,
  routing text NOT NULL,
  fractional_routing text NOT NULL,
  deposit_routing text NOT NULL,
  account_no text NOT NULL, -- Encrypted.
  next_check_no integer NOT NULL,
  size text NOT NULL,
  format text NOT NULL,
  per_page integer NOT NULL,
  micr_order text,
  logo_id text,
  bank_logo_id text,
  signature_id text,
  print_copy boolean NOT NULL,
  opening_balance bigint NOT NULL,
  PRIMARY KEY (data_set_id, id)
);
CREATE INDEX ON accounts (data_set_id, sequence);

CREATE TABLE transactions (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  size_bytes integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  account_id text NOT NULL,
  kind text NOT NULL,
  date date NOT NULL,
  payee text NOT NULL,
  payee_address jsonb NOT NULL,
  amount bigint NOT NULL,
  memo text NOT NULL,
  check_no integer,
  state text NOT NULL,
  print_queued boolean NOT NULL,
  printed_at timestamptz,
  created_at timestamptz NOT NULL,
  reconciled_at timestamptz,
  bank_transaction_id text,
  PRIMARY KEY (data_set_id, id)
);
CREATE INDEX ON transactions (data_set_id, sequence);

-- A transaction's splits are replaced together with it, and copy its `updated_at` and `deleted`.
CREATE TABLE splits (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  transaction_id text COLLATE "C" NOT NULL,
  split_index integer NOT NULL,
  id text NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  category_id text NOT NULL,
  amount bigint NOT NULL,
  PRIMARY KEY (data_set_id, transaction_id, split_index)
);

CREATE TABLE favorites (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  size_bytes integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  account_id text NOT NULL,
  kind text NOT NULL,
  payee text NOT NULL,
  payee_address jsonb NOT NULL,
  amount bigint,
  memo text NOT NULL,
  splits jsonb NOT NULL,
  PRIMARY KEY (data_set_id, id)
);
CREATE INDEX ON favorites (data_set_id, sequence);

CREATE TABLE deposit_slips (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  id text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  size_bytes integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  account_id text NOT NULL,
  date date NOT NULL,
  cash bigint NOT NULL,
  items jsonb NOT NULL,
  total bigint NOT NULL,
  transaction_id text,
  PRIMARY KEY (data_set_id, id)
);
CREATE INDEX ON deposit_slips (data_set_id, sequence);

CREATE TABLE backups (
  data_set_id bigint NOT NULL REFERENCES data_sets ON DELETE CASCADE,
  id text NOT NULL,
  upload_sequence bigint GENERATED ALWAYS AS IDENTITY,
  file_name text NOT NULL,
  created_at timestamptz NOT NULL,
  edition text NOT NULL,
  schema_version integer NOT NULL,
  size_bytes integer NOT NULL,
  content bytea NOT NULL, -- Compressed, then encrypted.
  PRIMARY KEY (data_set_id, id),
  UNIQUE (data_set_id, file_name)
);

-- An order outlives its data set, because the operator must still invoice and ship it.
CREATE TABLE orders (
  id text PRIMARY KEY,
  data_set_id bigint REFERENCES data_sets ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'paid', 'failed')),
  items jsonb NOT NULL,
  total_cents bigint NOT NULL,
  email text NOT NULL,
  shipping_address jsonb NOT NULL
);
CREATE INDEX ON orders (data_set_id);
