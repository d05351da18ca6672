package syncapi

import (
	"holdfast/server/api"
	"holdfast/server/internal/policy"
)

// collection describes one table of the feed. SQLite builds each record's JSON, which is several times faster than
// scanning its columns into Go and encoding them.
type collection struct {
	name       api.Collection
	targetType api.EventTargetType
	// source is a table, or a subquery with the columns id, company_id, sequence and deleted_at.
	source string
	// unitColumn is empty for records that belong to the whole company.
	unitColumn string
	// permission is empty when every role may read the records.
	permission policy.Permission
	// fields is the argument list of json_object.
	fields string
}

const (
	recordFields      = `'id', id, 'companyId', company_id, `
	editableFields    = recordFields + `'version', version, `
	inspectableFields = editableFields + `'unitId', unit_id, 'photoRef', photo_ref, 'tagUid', tag_uid,
		'lastInspection', json(last_inspection), 'inspectionCount', inspection_count, `
	equipmentFields = inspectableFields + `'documents', json(coalesce(documents, '[]')), 'intervalMonths', interval_months,
		'priorInspectedOn', prior_inspected_on, 'lastInspectedOn', last_inspected_on, 'nextDueOn', next_due_on,
		'retiredOn', retired_on, 'openDefects', json(coalesce(open_defects, '[]')), `
)

var collections = []collection{
	{
		name: api.CollectionCompanies, targetType: api.EventTargetTypeCompany,
		source: "(SELECT *, id AS company_id, NULL AS deleted_at FROM companies)",
		fields: `'id', id, 'version', version, 'name', name, 'country', country, 'timeZone', time_zone, 'address', address,
			'createdAt', created_at, 'ruleSetKey', rule_set_key,
			'ruleSets', json((SELECT json_group_array(json(content) ORDER BY key <> rule_set_key) FROM rule_sets
				WHERE key IN (rule_set_key, latest_rule_set_key)))`,
	},
	{
		name: api.CollectionUnits, targetType: api.EventTargetTypeUnit, source: "units", unitColumn: "id",
		fields: editableFields + `'parentId', parent_id, 'name', name, 'kind', kind`,
	},
	{
		name: api.CollectionWorkers, targetType: api.EventTargetTypeWorker, source: "workers", unitColumn: "unit_id",
		fields: editableFields + `'unitId', unit_id, 'fullName', full_name, 'employeeCode', employee_code,
			'active', json(iif(active, 'true', 'false'))`,
	},
	{
		name: api.CollectionItems, targetType: api.EventTargetTypeItem, source: "items", unitColumn: "unit_id",
		fields: equipmentFields + `'type', type, 'category', category, 'manufacturer', manufacturer, 'model', model,
			'manufacturerContact', manufacturer_contact,
			'serial', serial, 'batchNumber', batch_number, 'manufacturedOn', manufactured_on, 'purchasedOn', purchased_on,
			'firstUseOn', first_use_on, 'serviceLifeYears', service_life_years, 'expiresOn', expires_on,
			'washLimit', wash_limit, 'washCount', wash_count, 'notes', notes, 'createdOn', created_on,
			'holderWorkerId', holder_worker_id, 'kitId', kit_id, 'systemId', system_id`,
	},
	{
		name: api.CollectionFallSystems, targetType: api.EventTargetTypeFallSystem, source: "fall_systems", unitColumn: "unit_id",
		fields: equipmentFields + `'name', name, 'kind', kind, 'installedOn', installed_on, 'locationNote', location_note`,
	},
	{
		name: api.CollectionKits, targetType: api.EventTargetTypeKit, source: "kits", unitColumn: "unit_id",
		fields: inspectableFields + `'name', name, 'code', code, 'holderWorkerId', holder_worker_id,
			'memberIds', json((SELECT json_group_array(items.id ORDER BY items.id) FROM items WHERE kit_id = record.id))`,
	},
	{
		name: api.CollectionChecklists, targetType: api.EventTargetTypeChecklist, source: "checklists",
		fields: editableFields + `'category', category, 'points', json(points)`,
	},
	{
		name: api.CollectionWorkwearStocks, targetType: api.EventTargetTypeWorkwearStock, source: "workwear_stocks",
		permission: policy.ReadWorkwear,
		fields:     editableFields + `'garmentType', garment_type, 'size', size, 'lowStockLevel', low_stock_level, 'quantity', quantity`,
	},
	{
		name: api.CollectionWorkwearIssues, targetType: api.EventTargetTypeWorkwearIssue, source: "workwear_issues",
		unitColumn: "unit_id", permission: policy.ReadWorkwear,
		fields: recordFields + `'workerId', worker_id, 'stockId', stock_id, 'garmentType', garment_type, 'size', size,
			'quantity', quantity, 'returnedQuantity', returned_quantity, 'dismissedQuantity', dismissed_quantity,
			'issuedOn', issued_on, 'returnedOn', returned_on, 'state', state, 'handoverId', handover_id`,
	},
	{
		name: api.CollectionHandovers, targetType: api.EventTargetTypeHandover, source: "handovers",
		unitColumn: "unit_id", permission: policy.ReadWorkwear,
		fields: recordFields + `'workerId', worker_id, 'issuerUserId', issuer_user_id, 'signedAt', signed_at, 'issuedOn', issued_on,
			'itemIds', json(coalesce(item_ids, '[]')), 'kitIds', json(coalesce(kit_ids, '[]')),
			'workwear', json(coalesce(workwear, '[]')), 'signatureRef', signature_ref, 'receiptRef', receipt_ref,
			'snapshot', json(snapshot)`,
	},
	{
		name: api.CollectionRecalls, targetType: api.EventTargetTypeRecall, source: "recalls",
		fields: recordFields + `'manufacturer', manufacturer, 'model', model, 'serialFrom', serial_from, 'serialTo', serial_to,
			'manufacturedFrom', manufactured_from, 'manufacturedTo', manufactured_to, 'note', note, 'createdAt', created_at,
			'excludedItemIds', json(coalesce(excluded_item_ids, '[]')),
			'confirmedItemIds', json(coalesce(confirmed_item_ids, '[]'))`,
	},
	{
		name: api.CollectionInspectionBatches, targetType: api.EventTargetTypeInspectionBatch, source: "inspection_batches",
		unitColumn: "unit_id",
		fields: recordFields + `'unitId', unit_id, 'inspectorUserId', inspector_user_id,
			'inspectorName', inspector_name, 'doneOn', done_on, 'signatureRef', signature_ref, 'certificateRef', certificate_ref,
			'fitCount', fit_count, 'unfitCount', unfit_count`,
	},
}
