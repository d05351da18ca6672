-- +goose Up

-- processed_row_count is an offset in the importer's row order, which differs from this schema version on. An
-- unfinished commit starts again, and the rows that it has stored count as existing.
UPDATE imports
SET processed_row_count = 0, new_count = 0, out_of_service_count = 0, existing_count = 0, failed_count = 0
WHERE processed_row_count < row_count;
