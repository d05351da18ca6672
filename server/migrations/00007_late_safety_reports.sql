-- +goose Up

-- The units that a user's scope held before their role, their branch or the tree changed.
CREATE TABLE former_scope_units (
    user_id  TEXT NOT NULL REFERENCES users (id),
    unit_id  TEXT NOT NULL REFERENCES units (id),
    ended_at TEXT NOT NULL,
    PRIMARY KEY (user_id, unit_id)
) STRICT, WITHOUT ROWID;

-- A JSON array of the items that a manual check found affected.
ALTER TABLE recalls ADD COLUMN confirmed_item_ids TEXT;

-- An item that is registered again takes the open defects of the deleted items with its serial.
CREATE INDEX deleted_items_by_serial ON items (company_id, serial_key) WHERE deleted_at IS NOT NULL;
