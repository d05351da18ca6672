package imports

import (
	"cmp"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/register"
	"holdfast/server/internal/validation"
)

var unitKindsByDepth = []api.UnitKind{api.UnitKindSite, api.UnitKindDepartment, api.UnitKindArea}

// rowPlanner plans one row. A row that fails leaves nothing behind, so the records that it needs wait in newEntities.
type rowPlanner struct {
	*planner
	*rowReader
	batch       *operation.Batch
	newEntities []model.Entity
}

// planRow returns the row's record, which means nothing if r.err is set. storedItem has the row's serial, or is nil.
func (r *rowPlanner) planRow(storedItem *model.Item) (entity model.Entity, isExisting bool) {
	if r.identity.firstLine != 0 {
		r.fail(api.ImportErrorCodeDuplicateRow, "")
	}
	if r.kind == api.ImportKindWorkers {
		return r.planWorker()
	}
	switch r.readRecordType() {
	case api.TargetTypeKit:
		return r.planKit()
	case api.TargetTypeFallSystem:
		return r.planFallSystem()
	default:
		return r.planItem(storedItem)
	}
}

// acceptRow queues newEntities, unless the row has failed.
func (r *rowPlanner) acceptRow() (isAccepted bool) {
	if r.err != nil {
		return false
	}
	for _, entity := range r.newEntities {
		r.names.addEntity(entity)
		switch entity := entity.(type) {
		case *model.Kit:
			r.registrar.AddKit(r.batch, entity)
		case *model.FallSystem:
			r.registrar.AddFallSystem(r.batch, entity)
		default:
			r.batch.Create(entity)
		}
	}
	return true
}

// findUnit returns the stored unit that matches the longest leading part of names, or nil, and the names left over.
// A path may leave out its leading units while it stays unique.
func (r *rowPlanner) findUnit(names []string) (*model.Unit, []string) {
	for length := len(names); length > 0; length-- {
		units, wholePathUnits := r.names.listUnitsEndingIn(names[:length])
		units = filterValues(units, func(unit *model.Unit) bool { return r.op.Branch.ContainsUnit(unit.ID) })
		wholePathUnits = filterValues(wholePathUnits, func(unit *model.Unit) bool { return slices.Contains(units, unit) })
		if len(wholePathUnits) > 0 || r.isExport {
			units = wholePathUnits
		}
		if len(units) > 1 {
			r.fail(api.ImportErrorCodeAmbiguousName, api.ImportFieldUnit)
		}
		if len(units) > 0 {
			return units[0], names[length:]
		}
	}
	return nil, names
}

// findUnitID returns the row's unit, or "" if it does not exist yet or the row has none.
func (r *rowPlanner) findUnitID() string {
	names := r.readUnitPath()
	if len(names) == 0 {
		return r.options.DefaultUnitID
	}
	if unit, newNames := r.findUnit(names); len(newNames) == 0 {
		return unit.ID
	}
	return ""
}

// resolveUnitID returns the row's unit, and creates the part of its path that does not exist. Call it once a row.
func (r *rowPlanner) resolveUnitID() string {
	names := r.readUnitPath()
	if len(names) == 0 {
		if r.options.DefaultUnitID == "" {
			r.fail(api.ImportErrorCodeRequired, api.ImportFieldUnit)
		}
		return r.options.DefaultUnitID
	}
	unit, newNames := r.findUnit(names)
	if len(newNames) == 0 {
		return unit.ID
	}
	if !r.op.Actor.HasPermission(policy.EditUnits) {
		r.fail(api.ImportErrorCodeUnitNotAllowed, api.ImportFieldUnit)
	}
	parentDepth := len(r.names.listPathNames(unit))
	for index, name := range newNames {
		payload := api.UnitCreatePayload{Name: name, Kind: unitKindsByDepth[min(parentDepth+index, len(unitKindsByDepth)-1)]}
		if unit != nil {
			payload.ParentID = &unit.ID
		}
		r.checkRule(validation.ValidateStruct(payload), api.ImportFieldUnit)
		unit = &model.Unit{Record: operation.NewRecord(), UnitCreatePayload: payload}
		r.newEntities = append(r.newEntities, unit)
	}
	return unit.ID
}

// findWorker looks in the actor's branch: by code, then by name in the row's unit and, unless isUnitExact, in any unit.
func (r *rowPlanner) findWorker(fullName, code string, isUnitExact bool, nameField api.ImportField) *model.Worker {
	isInBranch := func(worker *model.Worker) bool { return r.op.Branch.ContainsUnit(worker.UnitID) }
	if codeOwners := r.names.workersByCode[register.BuildNameKey(code)]; code != "" && len(codeOwners) > 0 {
		if !slices.ContainsFunc(codeOwners, isInBranch) {
			r.fail(api.ImportErrorCodeExistsOutsideBranch, api.ImportFieldEmployeeCode)
		}
		for _, worker := range filterValues(codeOwners, isInBranch) {
			if fullName == "" || buildPersonKey(worker.FullName) == buildPersonKey(fullName) {
				return worker
			}
		}
		// Codes need not be unique in a company, so an export may repeat one.
		if !r.isExport {
			r.fail(api.ImportErrorCodeEmployeeCodeInUse, api.ImportFieldEmployeeCode)
		}
		return nil
	}
	workers := filterValues(r.names.workersByName[buildPersonKey(fullName)], func(worker *model.Worker) bool {
		return isInBranch(worker) && (code == "" || worker.EmployeeCode == nil)
	})
	unitID := r.findUnitID()
	if inUnit := filterValues(workers, func(worker *model.Worker) bool { return worker.UnitID == unitID }); len(inUnit) > 0 || isUnitExact {
		workers = inUnit
	}
	if len(workers) == 0 {
		return nil
	}
	if len(workers) > 1 && !isUnitExact {
		r.fail(api.ImportErrorCodeAmbiguousName, nameField)
	}
	return workers[0]
}

func (r *rowPlanner) createWorker(fullName, code string, isActive bool, nameField api.ImportField) *model.Worker {
	worker := &model.Worker{Record: operation.NewRecord(), WorkerCreatePayload: api.WorkerCreatePayload{
		UnitID: r.resolveUnitID(), FullName: fullName, EmployeeCode: getPointerUnlessEmpty(code), Active: &isActive,
	}}
	r.checkRule(validation.ValidateStruct(worker.WorkerCreatePayload), nameField)
	r.newEntities = append(r.newEntities, worker)
	return worker
}

// resolveHolder returns the worker that the row names, who may be new, or nil.
func (r *rowPlanner) resolveHolder() *model.Worker {
	fullName, code := r.readText(api.ImportFieldHolder), r.readCode(api.ImportFieldEmployeeCode)
	if fullName == "" && code == "" {
		return nil
	}
	if code == "" && len(r.names.workersByCode[register.BuildNameKey(fullName)]) > 0 {
		fullName, code = "", fullName
	}
	if holder := r.findWorker(fullName, code, r.isExport, api.ImportFieldHolder); holder != nil {
		return holder
	}
	if !r.op.Actor.HasPermission(policy.EditWorkers) {
		r.fail(api.ImportErrorCodeHolderNotAllowed, api.ImportFieldHolder)
	}
	return r.createWorker(fullName, code, true, api.ImportFieldHolder)
}

// resolveKit returns the kit that an item in this unit joins, which may be new, or nil. Kits of one name with
// different holders are different kits. A row without a holder joins the only kit of its name.
func (r *rowPlanner) resolveKit(unitID string, holder *model.Worker) *model.Kit {
	name, code := r.readKitName()
	if name == "" {
		return nil
	}
	holderID := ""
	if holder != nil {
		holderID = holder.ID
	}
	kits := r.names.listKits(unitID, name, code)
	index := slices.IndexFunc(kits, func(kit *model.Kit) bool { return model.GetText(kit.HolderWorkerID) == holderID })
	if index < 0 {
		index = slices.IndexFunc(kits, func(kit *model.Kit) bool { return !r.names.hasMembersByKitID[kit.ID] })
	}
	switch {
	case index >= 0:
		return kits[index]
	case holder == nil && len(kits) == 1:
		return kits[0]
	default:
		return r.createKit(unitID, name, code, nil)
	}
}

func (r *rowPlanner) createKit(unitID, name, code string, tagUID *string) *model.Kit {
	kit := &model.Kit{
		Record: operation.NewRecord(), Inspectable: model.Inspectable{TagUID: tagUID},
		KitCreatePayload: api.KitCreatePayload{UnitID: unitID, Name: name, Code: getPointerUnlessEmpty(code)},
	}
	r.checkRule(operation.GetFirstError(validation.ValidateStruct(kit.KitCreatePayload), r.registrar.PrepareKit(kit)), api.ImportFieldKit)
	r.newEntities = append(r.newEntities, kit)
	return kit
}

// findFallSystem returns the system that an item in this unit is part of, or nil. A retired system keeps its
// components, so only an export may name one.
func (r *rowPlanner) findFallSystem(unitID string) *model.FallSystem {
	name := r.readText(api.ImportFieldFallSystem)
	if name == "" {
		return nil
	}
	systems := filterValues(r.names.listSystems(unitID, name), func(system *model.FallSystem) bool { return r.isExport || !system.IsRetired() })
	if len(systems) == 0 {
		// The system's row may have been refused because of this row, whose own error is then the one to correct.
		r.err = cmp.Or(r.err, r.unsafeGroups.errorsByLine[r.row.Line])
		r.checkGroup()
		r.fail(api.ImportErrorCodeUnknownFallSystem, api.ImportFieldFallSystem)
		return nil
	}
	if len(systems) > 1 {
		r.fail(api.ImportErrorCodeAmbiguousName, api.ImportFieldFallSystem)
	}
	return systems[0]
}
