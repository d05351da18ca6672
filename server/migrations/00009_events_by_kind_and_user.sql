-- +goose Up

-- Without these, an activity filter that matches few events scans the company's whole history.
CREATE INDEX events_by_kind ON events (company_id, kind, at);
CREATE INDEX events_by_user ON events (company_id, user_id, at);
