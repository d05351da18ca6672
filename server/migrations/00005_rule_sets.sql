-- +goose Up

-- A row never changes. key is `<id>@<version>`, and content is the RuleSet of openapi.yaml as JSON.
CREATE TABLE rule_sets (
    key     TEXT PRIMARY KEY,
    id      TEXT NOT NULL,
    version INTEGER NOT NULL,
    content TEXT NOT NULL
) STRICT;

-- rule_set_key is the set that the company has applied, and latest_rule_set_key the newest one for its country.
ALTER TABLE companies ADD COLUMN rule_set_key TEXT NOT NULL DEFAULT 'general@1';
ALTER TABLE companies ADD COLUMN latest_rule_set_key TEXT NOT NULL DEFAULT 'general@1';
