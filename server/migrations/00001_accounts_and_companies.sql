-- Instants (*_at) are fixed-width UTC text and calendar dates (*_on) are YYYY-MM-DD text, so both sort as strings.

-- +goose Up

-- One row. A restore replaces the epoch, which invalidates every sync cursor.
CREATE TABLE database_state (
    id    INTEGER PRIMARY KEY CHECK (id = 1),
    epoch TEXT NOT NULL
) STRICT;
INSERT INTO database_state (id, epoch) VALUES (1, lower(hex(randomblob(16))));

-- A deleted account keeps its row and name, because events and inspections refer to it. Its email is NULL.
-- Mail uses language, or else sign_in_language: the phone's language at the last sign-in.
CREATE TABLE users (
    id                       TEXT PRIMARY KEY,
    email                    TEXT UNIQUE,
    name                     TEXT,
    firm                     TEXT,
    qualification            TEXT,
    qualification_expires_on TEXT,
    language                 TEXT,
    sign_in_language         TEXT NOT NULL,
    reminder_days            INTEGER NOT NULL DEFAULT 30,
    weekly_digest            INTEGER NOT NULL DEFAULT 1,
    created_at               TEXT NOT NULL,
    deleted_at               TEXT
) STRICT;

CREATE TABLE sessions (
    id         TEXT PRIMARY KEY,
    user_id    TEXT NOT NULL REFERENCES users (id),
    created_at TEXT NOT NULL,
    expires_at TEXT NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Rows outlive their codes by a day: the rate limit by address counts them.
CREATE TABLE sign_in_codes (
    id                   INTEGER PRIMARY KEY AUTOINCREMENT,
    email                TEXT NOT NULL,
    code_hash            BLOB NOT NULL,
    language             TEXT NOT NULL,
    failed_attempt_count INTEGER NOT NULL DEFAULT 0,
    created_at           TEXT NOT NULL,
    expires_at           TEXT NOT NULL,
    used_at              TEXT
) STRICT;
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email, id);

-- last_sequence is the company's change counter; sequence is its value when this row last changed.
CREATE TABLE companies (
    id            TEXT PRIMARY KEY,
    name          TEXT NOT NULL,
    country       TEXT NOT NULL,
    time_zone     TEXT NOT NULL,
    address       TEXT,
    created_by    TEXT NOT NULL REFERENCES users (id),
    created_at    TEXT NOT NULL,
    version       INTEGER NOT NULL DEFAULT 1,
    sequence      INTEGER NOT NULL DEFAULT 1,
    last_sequence INTEGER NOT NULL DEFAULT 1
) STRICT;

-- A deleted unit keeps its row and parent, because it still scopes events.
CREATE TABLE units (
    id         TEXT PRIMARY KEY,
    company_id TEXT NOT NULL REFERENCES companies (id),
    parent_id  TEXT REFERENCES units (id),
    name       TEXT NOT NULL,
    kind       TEXT NOT NULL,
    version    INTEGER NOT NULL DEFAULT 1,
    sequence   INTEGER NOT NULL,
    deleted_at TEXT
) STRICT;
CREATE INDEX units_by_parent ON units (parent_id);
CREATE INDEX units_by_sequence ON units (company_id, sequence);

-- scope_counter rises whenever the set of readable records changes, which forces a full resync.
CREATE TABLE memberships (
    id                TEXT PRIMARY KEY,
    company_id        TEXT NOT NULL REFERENCES companies (id),
    user_id           TEXT REFERENCES users (id),
    role              TEXT NOT NULL CHECK (role IN ('admin', 'manager', 'inspector')),
    unit_id           TEXT REFERENCES units (id),
    status            TEXT NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    scope_counter     INTEGER NOT NULL DEFAULT 1,
    invite_code       TEXT UNIQUE,
    invite_email      TEXT,
    invite_expires_at TEXT,
    invited_by        TEXT REFERENCES users (id),
    digest_sent_on    TEXT,
    created_at        TEXT NOT NULL,
    CHECK ((role = 'manager') = (unit_id IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX memberships_active_by_user ON memberships (user_id, company_id) WHERE status = 'active';
CREATE INDEX memberships_by_inviter ON memberships (invited_by, created_at);
CREATE INDEX memberships_by_company ON memberships (company_id, status);

-- position is the order of arrival. unit_id scopes the event once its target is deleted.
CREATE TABLE events (
    position      INTEGER PRIMARY KEY,
    id            TEXT NOT NULL,
    company_id    TEXT NOT NULL REFERENCES companies (id),
    target_type   TEXT NOT NULL,
    target_id     TEXT NOT NULL,
    target_label  TEXT NOT NULL,
    unit_id       TEXT,
    kind          TEXT NOT NULL,
    user_id       TEXT NOT NULL REFERENCES users (id),
    at            TEXT NOT NULL,
    received_at   TEXT NOT NULL,
    detail        TEXT,
    reason        TEXT,
    changes       TEXT NOT NULL,
    worker_id     TEXT,
    worker_name   TEXT,
    quantity      INTEGER,
    photo_ref     TEXT,
    inspection_id TEXT,
    mutation_id   TEXT
) STRICT;
CREATE INDEX events_by_target ON events (target_id, at);
CREATE INDEX events_by_worker ON events (worker_id, at) WHERE worker_id IS NOT NULL;
CREATE INDEX events_by_company ON events (company_id, at);

-- +goose StatementBegin
CREATE TRIGGER events_refuse_update BEFORE UPDATE ON events
BEGIN
    SELECT RAISE(ABORT, 'events are append-only');
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER events_refuse_delete BEFORE DELETE ON events
BEGIN
    SELECT RAISE(ABORT, 'events are append-only');
END;
-- +goose StatementEnd

CREATE TABLE files (
    id           TEXT PRIMARY KEY,
    company_id   TEXT NOT NULL REFERENCES companies (id),
    uploaded_by  TEXT NOT NULL REFERENCES users (id),
    content_type TEXT NOT NULL,
    byte_count   INTEGER NOT NULL,
    sha256       TEXT NOT NULL,
    created_at   TEXT NOT NULL
) STRICT;
CREATE INDEX files_by_company ON files (company_id, byte_count);

-- file_id has no foreign key: a mutation may name a file before its upload.
CREATE TABLE file_references (
    position   INTEGER PRIMARY KEY,
    company_id TEXT NOT NULL REFERENCES companies (id),
    file_id    TEXT NOT NULL,
    target_id  TEXT NOT NULL,
    author_id  TEXT NOT NULL REFERENCES users (id),
    is_report  INTEGER NOT NULL,
    UNIQUE (company_id, file_id, target_id)
) STRICT;
