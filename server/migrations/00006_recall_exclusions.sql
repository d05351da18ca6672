-- +goose Up

-- A JSON array of the items that a manual check found not affected.
ALTER TABLE recalls ADD COLUMN excluded_item_ids TEXT;
