// Times are milliseconds since the Unix epoch.
export const INITIAL_SCHEMA = `
CREATE TABLE records (
  -- The rowid of record_search_index. It ascends with event_at; see record-numbers.ts.
  record_number INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL,
  event_at INTEGER NOT NULL,
  end_at INTEGER,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  mood INTEGER,
  release_at INTEGER,
  reminder_offset_min INTEGER,
  -- When the reminder or the capsule's release notifies.
  notify_at INTEGER,
  notification_id TEXT,
  title TEXT NOT NULL,
  first_line TEXT NOT NULL,
  preview TEXT NOT NULL,
  -- tags, people and links are JSON arrays, in order of appearance.
  tags TEXT NOT NULL,
  people TEXT NOT NULL,
  summary TEXT,
  -- The long columns come last, so that reading a card skips their overflow pages.
  links TEXT NOT NULL,
  body TEXT NOT NULL
);
CREATE INDEX records_timeline ON records (event_at, created_at, id);
CREATE INDEX records_type_timeline ON records (type, event_at, created_at, id);
CREATE INDEX records_created_at ON records (created_at);
CREATE INDEX records_end_at ON records (end_at, event_at) WHERE end_at IS NOT NULL;
-- Schedules longer than 7 days; see day-conditions.ts.
CREATE INDEX records_long_schedules ON records (end_at, event_at)
  WHERE end_at - event_at > 604800000;
CREATE INDEX records_mood ON records (event_at, mood) WHERE mood IS NOT NULL;
CREATE INDEX records_release_at ON records (release_at) WHERE release_at IS NOT NULL;
CREATE INDEX records_notify_at ON records (notify_at) WHERE notify_at IS NOT NULL;

-- An edit replaces a record's row, so the summaries below need no UPDATE trigger.
CREATE TABLE type_counts (type TEXT PRIMARY KEY, record_count INTEGER NOT NULL) WITHOUT ROWID;

-- The first and last created_at in each period of 2^26 ms (18.6 hours). A period is shorter than
-- any local day, so these two times give its active days in every time zone.
CREATE TABLE creation_periods (
  period_index INTEGER PRIMARY KEY,
  first_created_at INTEGER NOT NULL,
  last_created_at INTEGER NOT NULL
);

CREATE TRIGGER summarize_inserted_record AFTER INSERT ON records BEGIN
  INSERT INTO type_counts VALUES (new.type, 1)
    ON CONFLICT DO UPDATE SET record_count = record_count + 1;
  INSERT INTO creation_periods VALUES (new.created_at >> 26, new.created_at, new.created_at)
    ON CONFLICT DO UPDATE SET
      first_created_at = min(first_created_at, new.created_at),
      last_created_at = max(last_created_at, new.created_at);
END;
CREATE TRIGGER summarize_deleted_record AFTER DELETE ON records BEGIN
  UPDATE type_counts SET record_count = record_count - 1 WHERE type = old.type;
  DELETE FROM creation_periods WHERE period_index = old.created_at >> 26 AND NOT EXISTS (
    SELECT 1 FROM records WHERE created_at BETWEEN first_created_at AND last_created_at
  );
  UPDATE creation_periods SET
    first_created_at = (SELECT min(created_at) FROM records WHERE created_at >= first_created_at),
    last_created_at = (SELECT max(created_at) FROM records WHERE created_at <= last_created_at)
  WHERE period_index = old.created_at >> 26;
END;

-- A record whose deleted flag is set. Only its id remains, so no query can return its content.
CREATE TABLE deleted_records (id TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE checklist_items (
  record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  item_order INTEGER NOT NULL,
  id TEXT NOT NULL,
  done INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (record_id, item_order)
) WITHOUT ROWID;

CREATE TABLE attachments (
  record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  item_order INTEGER NOT NULL,
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  file_path TEXT NOT NULL UNIQUE,
  thumbnail_path TEXT UNIQUE,
  mime_type TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  duration_sec REAL,
  width INTEGER,
  height INTEGER,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (record_id, item_order)
) WITHOUT ROWID;

-- Tags and people. The key repeats the timeline order, so a filtered page is one index range.
CREATE TABLE record_labels (
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  event_at INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  record_id TEXT NOT NULL REFERENCES records (id) ON DELETE CASCADE,
  PRIMARY KEY (kind, name, event_at, created_at, record_id)
) WITHOUT ROWID;
CREATE INDEX record_labels_record ON record_labels (record_id, kind, name);

-- Sealed capsules are counted here; readers subtract them.
CREATE TABLE label_counts (
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  record_count INTEGER NOT NULL,
  PRIMARY KEY (kind, name)
) WITHOUT ROWID;
CREATE TRIGGER count_inserted_label AFTER INSERT ON record_labels BEGIN
  INSERT INTO label_counts VALUES (new.kind, new.name, 1)
    ON CONFLICT DO UPDATE SET record_count = record_count + 1;
END;
CREATE TRIGGER count_deleted_label AFTER DELETE ON record_labels BEGIN
  UPDATE label_counts SET record_count = record_count - 1 WHERE kind = old.kind AND name = old.name;
  DELETE FROM label_counts WHERE kind = old.kind AND name = old.name AND record_count = 0;
END;

-- search-terms.ts has already split the words, so only spaces may separate them here. The default
-- categories would split at combining marks and drop emoji. facet-terms.ts describes facets.
CREATE VIRTUAL TABLE record_search_index USING fts5 (
  title, content, facets,
  tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M* S* P* C*'",
  prefix = '1 2 3'
);
INSERT INTO record_search_index (record_search_index, rank) VALUES ('secure-delete', 1);
-- Secure-delete looks up each term in every segment, and merging in pairs halves their number.
INSERT INTO record_search_index (record_search_index, rank) VALUES ('automerge', 2);

-- content is a RecordContent as JSON. base_updated_at is null for a record that was never saved.
CREATE TABLE drafts (
  record_id TEXT PRIMARY KEY,
  base_updated_at INTEGER,
  stored_at INTEGER NOT NULL,
  content TEXT NOT NULL
);

-- value is JSON.
CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID
`;
