-- A synced record has a sequence, which is the company's change counter when it last changed. A deleted record keeps
-- its row: the row tells phones about the deletion, and its unit_id still scopes the history.

-- +goose Up

-- Clients choose record ids, and events and files find their record by id alone, so an id is unique across tables.
CREATE TABLE record_ids (
    id TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;

-- A manager whose branch held a record earlier receives its removal.
CREATE TABLE former_units (
    record_id TEXT NOT NULL,
    unit_id   TEXT NOT NULL REFERENCES units (id),
    PRIMARY KEY (record_id, unit_id)
) STRICT, WITHOUT ROWID;

-- version is the record's version after a create or update, for a later mutation's baseMutationId.
CREATE TABLE applied_mutations (
    user_id    TEXT NOT NULL REFERENCES users (id),
    id         TEXT NOT NULL,
    company_id TEXT NOT NULL REFERENCES companies (id),
    record_id  TEXT NOT NULL,
    version    INTEGER NOT NULL,
    sequence   INTEGER NOT NULL,
    PRIMARY KEY (user_id, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX applied_mutations_by_sequence ON applied_mutations (company_id, user_id, sequence);

CREATE TABLE workers (
    id            TEXT PRIMARY KEY,
    company_id    TEXT NOT NULL REFERENCES companies (id),
    unit_id       TEXT NOT NULL REFERENCES units (id),
    full_name     TEXT NOT NULL,
    employee_code TEXT,
    active        INTEGER NOT NULL,
    version       INTEGER NOT NULL,
    sequence      INTEGER NOT NULL,
    deleted_at    TEXT
) STRICT;
CREATE INDEX workers_by_sequence ON workers (company_id, sequence);
CREATE INDEX workers_by_unit ON workers (unit_id);

-- documents, open_defects and last_inspection are JSON in the API's form. A NULL list is empty.
CREATE TABLE fall_systems (
    id                 TEXT PRIMARY KEY,
    company_id         TEXT NOT NULL REFERENCES companies (id),
    unit_id            TEXT NOT NULL REFERENCES units (id),
    name               TEXT NOT NULL,
    kind               TEXT NOT NULL,
    installed_on       TEXT NOT NULL,
    prior_inspected_on TEXT,
    interval_months    INTEGER NOT NULL,
    location_note      TEXT,
    photo_ref          TEXT,
    documents          TEXT,
    tag_uid            TEXT,
    last_inspection    TEXT,
    last_inspection_at TEXT,
    inspection_count   INTEGER NOT NULL,
    last_inspected_on  TEXT,
    next_due_on        TEXT NOT NULL,
    retired_on         TEXT,
    open_defects       TEXT,
    version            INTEGER NOT NULL,
    sequence           INTEGER NOT NULL,
    deleted_at         TEXT
) STRICT;
CREATE INDEX fall_systems_by_sequence ON fall_systems (company_id, sequence);
CREATE INDEX fall_systems_by_unit ON fall_systems (unit_id);
CREATE UNIQUE INDEX fall_systems_by_tag ON fall_systems (company_id, tag_uid) WHERE tag_uid IS NOT NULL;

CREATE TABLE kits (
    id                 TEXT PRIMARY KEY,
    company_id         TEXT NOT NULL REFERENCES companies (id),
    unit_id            TEXT NOT NULL REFERENCES units (id),
    name               TEXT NOT NULL,
    code               TEXT,
    photo_ref          TEXT,
    holder_worker_id   TEXT REFERENCES workers (id),
    tag_uid            TEXT,
    last_inspection    TEXT,
    last_inspection_at TEXT,
    inspection_count   INTEGER NOT NULL,
    version            INTEGER NOT NULL,
    sequence           INTEGER NOT NULL,
    deleted_at         TEXT
) STRICT;
CREATE INDEX kits_by_sequence ON kits (company_id, sequence);
CREATE INDEX kits_by_unit ON kits (unit_id);
CREATE INDEX kits_by_holder ON kits (holder_worker_id) WHERE holder_worker_id IS NOT NULL;
CREATE UNIQUE INDEX kits_by_tag ON kits (company_id, tag_uid) WHERE tag_uid IS NOT NULL;

-- serial_key is the case-folded manufacturer, model and serial.
CREATE TABLE items (
    id                 TEXT PRIMARY KEY,
    company_id         TEXT NOT NULL REFERENCES companies (id),
    unit_id            TEXT NOT NULL REFERENCES units (id),
    type               TEXT NOT NULL,
    category           TEXT NOT NULL,
    manufacturer       TEXT NOT NULL,
    model              TEXT NOT NULL,
    serial             TEXT NOT NULL,
    serial_key         TEXT NOT NULL,
    batch_number       TEXT,
    manufactured_on    TEXT NOT NULL,
    purchased_on       TEXT,
    first_use_on       TEXT,
    prior_inspected_on TEXT,
    interval_months    INTEGER NOT NULL,
    service_life_years INTEGER,
    expires_on         TEXT,
    wash_limit         INTEGER,
    wash_count         INTEGER NOT NULL,
    notes              TEXT,
    photo_ref          TEXT,
    documents          TEXT,
    created_on         TEXT NOT NULL,
    holder_worker_id   TEXT REFERENCES workers (id),
    kit_id             TEXT REFERENCES kits (id),
    system_id          TEXT REFERENCES fall_systems (id),
    tag_uid            TEXT,
    last_inspection    TEXT,
    last_inspection_at TEXT,
    inspection_count   INTEGER NOT NULL,
    last_inspected_on  TEXT,
    next_due_on        TEXT NOT NULL,
    retired_on         TEXT,
    open_defects       TEXT,
    version            INTEGER NOT NULL,
    sequence           INTEGER NOT NULL,
    deleted_at         TEXT,
    CHECK (kit_id IS NULL OR system_id IS NULL)
) STRICT;
CREATE INDEX items_by_sequence ON items (company_id, sequence);
CREATE INDEX items_by_unit ON items (unit_id);
CREATE INDEX items_by_holder ON items (holder_worker_id) WHERE holder_worker_id IS NOT NULL;
CREATE INDEX items_by_kit ON items (kit_id) WHERE kit_id IS NOT NULL;
CREATE INDEX items_by_system ON items (system_id) WHERE system_id IS NOT NULL;
CREATE UNIQUE INDEX items_by_serial ON items (company_id, serial_key) WHERE deleted_at IS NULL;
CREATE UNIQUE INDEX items_by_tag ON items (company_id, tag_uid) WHERE tag_uid IS NOT NULL;

-- Every defect ever opened. It is open unless an inspection that is not void lists it in cleared_defect_ids.
CREATE TABLE defects (
    target_id TEXT NOT NULL,
    id        TEXT NOT NULL,
    kind      TEXT NOT NULL,
    at        TEXT NOT NULL,
    note      TEXT,
    PRIMARY KEY (target_id, id)
) STRICT;

-- effective_at is the earlier of done_on and received_at. It orders the inspections of a target.
CREATE TABLE inspections (
    id                   TEXT PRIMARY KEY,
    company_id           TEXT NOT NULL REFERENCES companies (id),
    parent_inspection_id TEXT REFERENCES inspections (id),
    batch_id             TEXT,
    target_type          TEXT NOT NULL,
    target_id            TEXT NOT NULL,
    inspector_user_id    TEXT NOT NULL REFERENCES users (id),
    done_on              TEXT NOT NULL,
    received_at          TEXT NOT NULL,
    effective_at         TEXT NOT NULL,
    results              TEXT NOT NULL,
    verdict              TEXT NOT NULL,
    note                 TEXT,
    cleared_defect_ids   TEXT NOT NULL,
    absent_member_ids    TEXT NOT NULL,
    photos               TEXT NOT NULL,
    signature_ref        TEXT NOT NULL,
    report_ref           TEXT NOT NULL,
    snapshot             TEXT NOT NULL
) STRICT;
CREATE INDEX inspections_by_target ON inspections (target_id, effective_at);
CREATE INDEX inspections_by_parent ON inspections (parent_inspection_id) WHERE parent_inspection_id IS NOT NULL;

CREATE TABLE inspection_voids (
    inspection_id TEXT PRIMARY KEY REFERENCES inspections (id),
    user_id       TEXT NOT NULL REFERENCES users (id),
    reason        TEXT NOT NULL,
    at            TEXT NOT NULL
) STRICT;

-- unit_id is the lowest unit that contains every target, or NULL when only the company does.
CREATE TABLE inspection_batches (
    id                TEXT PRIMARY KEY,
    company_id        TEXT NOT NULL REFERENCES companies (id),
    unit_id           TEXT REFERENCES units (id),
    inspector_user_id TEXT NOT NULL REFERENCES users (id),
    inspector_name    TEXT NOT NULL,
    done_on           TEXT NOT NULL,
    inspection_ids    TEXT NOT NULL,
    signature_ref     TEXT NOT NULL,
    certificate_ref   TEXT NOT NULL,
    fit_count         INTEGER NOT NULL,
    unfit_count       INTEGER NOT NULL,
    sequence          INTEGER NOT NULL,
    deleted_at        TEXT
) STRICT;
CREATE INDEX inspection_batches_by_sequence ON inspection_batches (company_id, sequence);

CREATE TABLE checklists (
    id         TEXT PRIMARY KEY,
    company_id TEXT NOT NULL REFERENCES companies (id),
    category   TEXT NOT NULL,
    points     TEXT NOT NULL,
    version    INTEGER NOT NULL,
    sequence   INTEGER NOT NULL,
    deleted_at TEXT
) STRICT;
CREATE INDEX checklists_by_sequence ON checklists (company_id, sequence);
CREATE UNIQUE INDEX checklists_by_category ON checklists (company_id, category) WHERE deleted_at IS NULL;

-- model_key is the case-folded manufacturer and model.
CREATE TABLE recalls (
    id                TEXT PRIMARY KEY,
    company_id        TEXT NOT NULL REFERENCES companies (id),
    manufacturer      TEXT NOT NULL,
    model             TEXT NOT NULL,
    model_key         TEXT NOT NULL,
    serial_from       TEXT,
    serial_to         TEXT,
    manufactured_from TEXT,
    manufactured_to   TEXT,
    note              TEXT,
    created_at        TEXT NOT NULL,
    sequence          INTEGER NOT NULL,
    deleted_at        TEXT
) STRICT;
CREATE INDEX recalls_by_sequence ON recalls (company_id, sequence);
CREATE INDEX recalls_by_model ON recalls (model_key);

-- garment_key is the case-folded garment type and size.
CREATE TABLE workwear_stocks (
    id              TEXT PRIMARY KEY,
    company_id      TEXT NOT NULL REFERENCES companies (id),
    garment_type    TEXT NOT NULL,
    size            TEXT NOT NULL,
    garment_key     TEXT NOT NULL,
    low_stock_level INTEGER,
    quantity        INTEGER NOT NULL CHECK (quantity >= 0),
    version         INTEGER NOT NULL,
    sequence        INTEGER NOT NULL,
    deleted_at      TEXT
) STRICT;
CREATE INDEX workwear_stocks_by_sequence ON workwear_stocks (company_id, sequence);
CREATE UNIQUE INDEX workwear_stocks_by_garment ON workwear_stocks (company_id, garment_key) WHERE deleted_at IS NULL;

CREATE TABLE stock_movements (
    position       INTEGER PRIMARY KEY,
    id             TEXT NOT NULL,
    stock_id       TEXT NOT NULL REFERENCES workwear_stocks (id),
    kind           TEXT NOT NULL,
    quantity_delta INTEGER NOT NULL,
    quantity_after INTEGER NOT NULL,
    note           TEXT,
    worker_id      TEXT REFERENCES workers (id),
    user_id        TEXT NOT NULL REFERENCES users (id),
    at             TEXT NOT NULL
) STRICT;
CREATE INDEX stock_movements_by_stock ON stock_movements (stock_id);

-- The unit_id of a handover or workwear issue follows its worker's.
CREATE TABLE handovers (
    id             TEXT PRIMARY KEY,
    company_id     TEXT NOT NULL REFERENCES companies (id),
    unit_id        TEXT NOT NULL REFERENCES units (id),
    worker_id      TEXT NOT NULL REFERENCES workers (id),
    issuer_user_id TEXT NOT NULL REFERENCES users (id),
    signed_at      TEXT NOT NULL,
    issued_on      TEXT NOT NULL,
    item_ids       TEXT,
    kit_ids        TEXT,
    workwear       TEXT,
    signature_ref  TEXT NOT NULL,
    receipt_ref    TEXT NOT NULL,
    snapshot       TEXT NOT NULL,
    sequence       INTEGER NOT NULL,
    deleted_at     TEXT
) STRICT;
CREATE INDEX handovers_by_sequence ON handovers (company_id, sequence);
CREATE INDEX handovers_by_worker ON handovers (worker_id);

CREATE TABLE workwear_issues (
    id                 TEXT PRIMARY KEY,
    company_id         TEXT NOT NULL REFERENCES companies (id),
    unit_id            TEXT NOT NULL REFERENCES units (id),
    worker_id          TEXT NOT NULL REFERENCES workers (id),
    stock_id           TEXT NOT NULL REFERENCES workwear_stocks (id),
    handover_id        TEXT REFERENCES handovers (id),
    garment_type       TEXT NOT NULL,
    size               TEXT NOT NULL,
    quantity           INTEGER NOT NULL,
    returned_quantity  INTEGER NOT NULL,
    dismissed_quantity INTEGER NOT NULL,
    issued_on          TEXT NOT NULL,
    returned_on        TEXT,
    state              TEXT NOT NULL,
    sequence           INTEGER NOT NULL,
    deleted_at         TEXT,
    CHECK (returned_quantity + dismissed_quantity <= quantity)
) STRICT;
CREATE INDEX workwear_issues_by_sequence ON workwear_issues (company_id, sequence);
CREATE INDEX workwear_issues_by_worker ON workwear_issues (worker_id);
CREATE INDEX workwear_issues_by_stock ON workwear_issues (stock_id, state);

-- The current unit of every record that has one. Its history and files are readable in that unit.
CREATE VIEW record_scopes (id, company_id, unit_id, is_workwear) AS
          SELECT id, company_id, unit_id, 0 FROM items
UNION ALL SELECT id, company_id, unit_id, 0 FROM kits
UNION ALL SELECT id, company_id, unit_id, 0 FROM fall_systems
UNION ALL SELECT id, company_id, unit_id, 0 FROM workers
UNION ALL SELECT id, company_id, unit_id, 0 FROM inspection_batches
UNION ALL SELECT id, company_id, unit_id, 1 FROM handovers
UNION ALL SELECT id, company_id, unit_id, 1 FROM workwear_issues
UNION ALL SELECT id, company_id, id, 0 FROM units;

-- +goose StatementBegin
CREATE TRIGGER items_record_former_unit AFTER UPDATE OF unit_id ON items WHEN OLD.unit_id <> NEW.unit_id
BEGIN
    INSERT INTO former_units (record_id, unit_id) VALUES (OLD.id, OLD.unit_id) ON CONFLICT DO NOTHING;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER kits_record_former_unit AFTER UPDATE OF unit_id ON kits WHEN OLD.unit_id <> NEW.unit_id
BEGIN
    INSERT INTO former_units (record_id, unit_id) VALUES (OLD.id, OLD.unit_id) ON CONFLICT DO NOTHING;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER fall_systems_record_former_unit AFTER UPDATE OF unit_id ON fall_systems WHEN OLD.unit_id <> NEW.unit_id
BEGIN
    INSERT INTO former_units (record_id, unit_id) VALUES (OLD.id, OLD.unit_id) ON CONFLICT DO NOTHING;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER workers_record_former_unit AFTER UPDATE OF unit_id ON workers WHEN OLD.unit_id <> NEW.unit_id
BEGIN
    INSERT INTO former_units (record_id, unit_id) VALUES (OLD.id, OLD.unit_id) ON CONFLICT DO NOTHING;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER handovers_record_former_unit AFTER UPDATE OF unit_id ON handovers WHEN OLD.unit_id <> NEW.unit_id
BEGIN
    INSERT INTO former_units (record_id, unit_id) VALUES (OLD.id, OLD.unit_id) ON CONFLICT DO NOTHING;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER workwear_issues_record_former_unit AFTER UPDATE OF unit_id ON workwear_issues WHEN OLD.unit_id <> NEW.unit_id
BEGIN
    INSERT INTO former_units (record_id, unit_id) VALUES (OLD.id, OLD.unit_id) ON CONFLICT DO NOTHING;
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER inspections_refuse_update BEFORE UPDATE ON inspections
BEGIN
    SELECT RAISE(ABORT, 'inspections are append-only');
END;
CREATE TRIGGER inspections_refuse_delete BEFORE DELETE ON inspections
BEGIN
    SELECT RAISE(ABORT, 'inspections are append-only');
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER inspection_voids_refuse_update BEFORE UPDATE ON inspection_voids
BEGIN
    SELECT RAISE(ABORT, 'inspection_voids are append-only');
END;
CREATE TRIGGER inspection_voids_refuse_delete BEFORE DELETE ON inspection_voids
BEGIN
    SELECT RAISE(ABORT, 'inspection_voids are append-only');
END;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE TRIGGER stock_movements_refuse_update BEFORE UPDATE ON stock_movements
BEGIN
    SELECT RAISE(ABORT, 'stock_movements are append-only');
END;
CREATE TRIGGER stock_movements_refuse_delete BEFORE DELETE ON stock_movements
BEGIN
    SELECT RAISE(ABORT, 'stock_movements are append-only');
END;
-- +goose StatementEnd
