// Content columns are nullable because a tombstone has no content. There are no foreign keys because a synced child
// can arrive before its parent. content_hash is NULL until sync computes it, and again after each local change.
// original_id is set on a record that a restore brought back under a new id.
const SYNCED_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  created_at INTEGER,
  updated_at INTEGER,
  deleted_at INTEGER,
  field_updated_at TEXT NOT NULL DEFAULT '{}',
  original_id TEXT,
  unknown_fields TEXT,
  content_hash TEXT`;

export const LEDGER_SCHEMA = `
  CREATE TABLE people (${SYNCED_COLUMNS},
    name TEXT,
    note TEXT,
    contact_id TEXT,
    last_used_at INTEGER,
    search_text TEXT NOT NULL DEFAULT ''
  );

  CREATE TABLE entries (${SYNCED_COLUMNS},
    person_id TEXT,
    direction TEXT,
    kind TEXT,
    title TEXT,
    amount_minor INTEGER,
    currency TEXT,
    quantity INTEGER,
    note TEXT,
    lent_on TEXT,
    due_on TEXT,
    manually_completed_at INTEGER,
    reminder_plan TEXT,
    reminder_time TEXT,
    repaid_minor INTEGER NOT NULL DEFAULT 0,
    status TEXT,
    completed_at INTEGER,
    search_text TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX entries_open ON entries (due_on, lent_on, created_at) WHERE status = 'open' AND deleted_at IS NULL;
  CREATE INDEX entries_completed ON entries (completed_at, id, person_id, search_text)
    WHERE status = 'completed' AND deleted_at IS NULL;
  CREATE INDEX entries_by_person ON entries (person_id, status, completed_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX entries_by_currency ON entries (currency) WHERE deleted_at IS NULL;

  CREATE TABLE repayments (${SYNCED_COLUMNS},
    entry_id TEXT,
    kind TEXT,
    amount_minor INTEGER,
    currency TEXT,
    paid_on TEXT,
    note TEXT
  );
  CREATE INDEX repayments_by_entry ON repayments (entry_id, paid_on, created_at) WHERE deleted_at IS NULL;

  CREATE TABLE attachments (${SYNCED_COLUMNS},
    entry_id TEXT,
    kind TEXT,
    width INTEGER,
    height INTEGER,
    local_path TEXT
  );
  CREATE INDEX attachments_by_entry ON attachments (entry_id, created_at) WHERE deleted_at IS NULL;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    default_currency TEXT,
    default_reminder_time TEXT NOT NULL DEFAULT '09:00',
    sync_enabled INTEGER NOT NULL DEFAULT 0,
    widget_privacy TEXT NOT NULL DEFAULT 'counts_only',
    is_pro INTEGER NOT NULL DEFAULT 0,
    pro_transaction_id TEXT
  );
  INSERT INTO settings (id) VALUES (1);
`;
