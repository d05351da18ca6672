-- +goose Up

-- An export reads a company's inspections of a period in order, without sorting them in memory.
CREATE INDEX inspections_by_company ON inspections (company_id, effective_at);
