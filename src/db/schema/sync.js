const SYNCED_TABLES = ['people', 'entries', 'repayments', 'attachments'];

const ORIGINAL_ID_INDEXES = SYNCED_TABLES.map(
  (table) => `
  CREATE INDEX ${table}_by_original_id ON ${table} (original_id) WHERE original_id IS NOT NULL;`,
).join('');

// These tables are local to the device. account_id is NULL until the first transfer to or from a store.
export const SYNC_SCHEMA = `${ORIGINAL_ID_INDEXES}

  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    account_id TEXT,
    last_synced_at INTEGER
  );
  INSERT INTO sync_state (id) VALUES (1);

  CREATE TABLE unreadable_sync_files (
    file_id TEXT PRIMARY KEY NOT NULL,
    content_hash TEXT NOT NULL,
    problem TEXT NOT NULL,
    reader_schema_version INTEGER NOT NULL
  );

  CREATE TABLE repayment_review_candidates (repayment_id TEXT PRIMARY KEY NOT NULL);

  CREATE TABLE distinct_people (
    person_id TEXT NOT NULL,
    other_person_id TEXT NOT NULL,
    PRIMARY KEY (person_id, other_person_id)
  );

  CREATE INDEX entries_deleted ON entries (deleted_at) WHERE deleted_at IS NOT NULL;
  CREATE INDEX repayments_deleted ON repayments (deleted_at) WHERE deleted_at IS NOT NULL;
  CREATE INDEX attachments_deleted ON attachments (deleted_at) WHERE deleted_at IS NOT NULL;
`;
