-- +goose Up

-- An uploaded spreadsheet, whose bytes are in the data directory. options is JSON in the API's form.
-- A commit updates the counts in the transaction of each chunk, and resumes at processed_row_count.
CREATE TABLE imports (
    id                   TEXT PRIMARY KEY,
    company_id           TEXT NOT NULL REFERENCES companies (id),
    user_id              TEXT NOT NULL REFERENCES users (id),
    kind                 TEXT NOT NULL,
    options              TEXT NOT NULL,
    row_count            INTEGER NOT NULL,
    processed_row_count  INTEGER NOT NULL,
    new_count            INTEGER NOT NULL,
    out_of_service_count INTEGER NOT NULL,
    existing_count       INTEGER NOT NULL,
    failed_count         INTEGER NOT NULL,
    created_at           TEXT NOT NULL
) STRICT;
