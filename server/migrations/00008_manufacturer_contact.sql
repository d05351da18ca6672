-- +goose Up

ALTER TABLE items ADD COLUMN manufacturer_contact TEXT;
