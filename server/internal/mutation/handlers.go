package mutation

import (
	"encoding/json"

	"holdfast/server/api"
	"holdfast/server/internal/checklists"
	"holdfast/server/internal/companies"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/handovers"
	"holdfast/server/internal/inspections"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/recalls"
	"holdfast/server/internal/units"
	"holdfast/server/internal/validation"
	"holdfast/server/internal/workers"
	"holdfast/server/internal/workwear"
)

// applyFunc is a service with its payload bound.
type applyFunc func(op *operation.Operation, recordID string) error

// decodeFunc decodes and validates a payload, and binds it to its service.
type decodeFunc func(payload json.RawMessage) (applyFunc, error)

type handler struct {
	permission policy.Permission
	decode     decodeFunc
}

var handlersByType = map[string]handler{
	"company.update": {policy.EditCompany, withPatch[api.CompanyUpdatePayload](companies.UpdateCompany)},

	"unit.create": {policy.EditUnits, withPayload(units.CreateUnit)},
	"unit.update": {policy.EditUnits, withPatch[api.UnitUpdatePayload](units.UpdateUnit)},
	"unit.delete": {policy.EditUnits, withEmptyPayload(units.DeleteUnit)},

	"worker.create": {policy.EditWorkers, withPayload(workers.CreateWorker)},
	"worker.update": {policy.EditWorkers, withPatch[api.WorkerUpdatePayload](workers.UpdateWorker)},
	"worker.delete": {policy.EditWorkers, withEmptyPayload(workers.DeleteWorker)},

	"item.create":     {policy.EditEquipment, withPayload(equipment.CreateItem)},
	"item.update":     {policy.EditEquipment, withPatch[api.ItemUpdatePayload](equipment.UpdateItem)},
	"item.delete":     {policy.EditEquipment, withEmptyPayload(equipment.DeleteItem)},
	"item.retire":     {policy.EditEquipment, withPayload(equipment.RetireItem)},
	"item.quarantine": {policy.EditEquipment, withPayload(equipment.QuarantineItem)},
	"item.service":    {policy.EditEquipment, withPayload(equipment.ServiceItem)},
	"item.assign":     {policy.AssignEquipment, withPayload(equipment.AssignItem)},
	"item.return":     {policy.AssignEquipment, withEmptyPayload(equipment.ReturnItem)},

	"kit.create":       {policy.EditEquipment, withPayload(equipment.CreateKit)},
	"kit.update":       {policy.EditEquipment, withPatch[api.KitUpdatePayload](equipment.UpdateKit)},
	"kit.delete":       {policy.EditEquipment, withEmptyPayload(equipment.DeleteKit)},
	"kit.addMember":    {policy.EditEquipment, withPayload(equipment.AddKitMember)},
	"kit.removeMember": {policy.EditEquipment, withPayload(equipment.RemoveKitMember)},
	"kit.quarantine":   {policy.EditEquipment, withPayload(equipment.QuarantineKit)},
	"kit.assign":       {policy.AssignEquipment, withPayload(equipment.AssignKit)},
	"kit.return":       {policy.AssignEquipment, withEmptyPayload(equipment.ReturnKit)},

	"fallSystem.create":          {policy.EditEquipment, withPayload(equipment.CreateFallSystem)},
	"fallSystem.update":          {policy.EditEquipment, withPatch[api.FallSystemUpdatePayload](equipment.UpdateFallSystem)},
	"fallSystem.delete":          {policy.EditEquipment, withEmptyPayload(equipment.DeleteFallSystem)},
	"fallSystem.addComponent":    {policy.EditEquipment, withPayload(equipment.AddComponent)},
	"fallSystem.removeComponent": {policy.EditEquipment, withPayload(equipment.RemoveComponent)},
	"fallSystem.retire":          {policy.EditEquipment, withPayload(equipment.RetireFallSystem)},
	"fallSystem.quarantine":      {policy.EditEquipment, withPayload(equipment.QuarantineFallSystem)},
	"fallSystem.service":         {policy.EditEquipment, withPayload(equipment.ServiceFallSystem)},

	"tag.bind":   {policy.EditEquipment, withPayload(equipment.BindTag)},
	"tag.unbind": {policy.EditEquipment, withPayload(equipment.UnbindTag)},

	"inspection.create":      {policy.EditEquipment, withPayload(inspections.CreateInspection)},
	"inspection.void":        {policy.EditEquipment, withPayload(inspections.VoidInspection)},
	"inspectionBatch.create": {policy.EditEquipment, withPayload(inspections.CreateBatch)},

	"recall.create":      {policy.CreateRecall, withPayload(recalls.CreateRecall)},
	"recall.excludeItem": {policy.EditEquipment, withPayload(recalls.ExcludeItem)},
	"recall.delete":      {policy.DeleteRecall, withEmptyPayload(recalls.DeleteRecall)},

	"checklist.create": {policy.EditChecklists, withPayload(checklists.CreateChecklist)},
	"checklist.update": {policy.EditChecklists, withPatch[api.ChecklistUpdatePayload](checklists.UpdateChecklist)},
	"checklist.delete": {policy.EditChecklists, withEmptyPayload(checklists.DeleteChecklist)},

	"workwearStock.create": {policy.EditStock, withPayload(workwear.CreateStock)},
	"workwearStock.update": {policy.EditStock, withPatch[api.WorkwearStockUpdatePayload](workwear.UpdateStock)},
	"workwearStock.delete": {policy.EditStock, withEmptyPayload(workwear.DeleteStock)},
	"workwearStock.adjust": {policy.EditStock, withPayload(workwear.AdjustStock)},

	"workwearIssue.create":  {policy.IssueWorkwear, withPayload(workwear.CreateIssue)},
	"workwearIssue.return":  {policy.IssueWorkwear, withPayload(workwear.ReturnIssue)},
	"workwearIssue.dismiss": {policy.IssueWorkwear, withPayload(workwear.DismissIssue)},

	"handover.create": {policy.AssignEquipment, withPayload(handovers.CreateHandover)},
}

// safetyReportTypes are accepted for equipment that has recently left the actor's scope, because a refusal would lose
// a signed inspection or leave unsafe equipment in service.
var safetyReportTypes = []string{
	"inspection.create", "inspectionBatch.create",
	"item.quarantine", "kit.quarantine", "fallSystem.quarantine",
	"item.retire", "fallSystem.retire",
}

func withPayload[Payload any](service func(*operation.Operation, string, Payload) error) decodeFunc {
	return func(encoded json.RawMessage) (applyFunc, error) {
		var payload Payload
		if err := validation.DecodeJSON(encoded, &payload); err != nil {
			return nil, err
		}
		return func(op *operation.Operation, recordID string) error { return service(op, recordID, payload) }, nil
	}
}

func withEmptyPayload(service applyFunc) decodeFunc {
	return func(encoded json.RawMessage) (applyFunc, error) {
		return service, validation.DecodeJSON(encoded, new(api.EmptyPayload))
	}
}

// withPatch validates against Payload, and binds a Patch, which can tell null from absent.
func withPatch[Payload any](service func(*operation.Operation, string, operation.Patch) error) decodeFunc {
	return func(encoded json.RawMessage) (applyFunc, error) {
		if err := validation.DecodeJSON(encoded, new(Payload)); err != nil {
			return nil, err
		}
		var patch operation.Patch
		if err := json.Unmarshal(encoded, &patch); err != nil {
			return nil, err
		}
		return func(op *operation.Operation, recordID string) error { return service(op, recordID, patch) }, nil
	}
}
