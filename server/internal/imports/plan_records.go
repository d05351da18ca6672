package imports

import (
	"cmp"
	"strings"

	"github.com/google/uuid"

	"holdfast/server/api"
	"holdfast/server/internal/calendar"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/register"
	"holdfast/server/internal/rulesets"
	"holdfast/server/internal/validation"
)

const maxDefectNoteLength = 2000

func (r *rowPlanner) planWorker() (entity model.Entity, isExisting bool) {
	fullName, code := r.readFullName(), r.readCode(api.ImportFieldEmployeeCode)
	state := readTerm(r.rowReader, api.ImportFieldActive, register.WorkerStates, api.ImportErrorCodeInvalid)
	if fullName == "" {
		r.fail(api.ImportErrorCodeRequired, api.ImportFieldFullName)
	}
	if worker := r.findWorker(fullName, code, true, api.ImportFieldFullName); worker != nil {
		return worker, true
	}
	worker := r.createWorker(fullName, code, state != register.WorkerInactive, api.ImportFieldFullName)
	r.acceptRow()
	return worker, false
}

// planKit creates an empty kit. Its first member gives it a holder.
func (r *rowPlanner) planKit() (entity model.Entity, isExisting bool) {
	name, code := r.readKitName()
	unitID := r.resolveUnitID()
	if kits := r.names.listKits(unitID, name, code); len(kits) > 0 {
		return kits[0], true
	}
	kit := r.createKit(unitID, name, code, r.readTagUID())
	r.checkGroup()
	r.acceptRow()
	return kit, false
}

func (r *rowPlanner) planFallSystem() (entity model.Entity, isExisting bool) {
	kind := readTerm(r.rowReader, api.ImportFieldCategory, register.Categories, api.ImportErrorCodeInvalid)
	if !api.FallSystemKind(kind).Valid() {
		r.fail(api.ImportErrorCodeInvalid, api.ImportFieldCategory)
	}
	system := &model.FallSystem{
		Record: operation.NewRecord(), Inspectable: model.Inspectable{TagUID: r.readTagUID()}, Condition: r.readCondition(),
		FallSystemCreatePayload: api.FallSystemCreatePayload{
			UnitID: r.resolveUnitID(), Name: r.readText(api.ImportFieldFallSystem), Kind: api.FallSystemKind(kind),
			InstalledOn: r.readRequiredDate(api.ImportFieldInstalledOn), PriorInspectedOn: r.readDate(api.ImportFieldPriorInspectedOn),
			IntervalMonths: r.readIntervalMonths(kind), LocationNote: r.readOptionalText(api.ImportFieldNotes),
		},
	}
	if storedSystems := r.names.listSystems(system.UnitID, system.Name); len(storedSystems) > 0 {
		r.checkStoredCondition(storedSystems[0], system)
		return storedSystems[0], true
	}
	r.checkRule(validation.ValidateStruct(system.FallSystemCreatePayload), api.ImportFieldFallSystem)
	if r.err != nil {
		return nil, false
	}
	r.checkRule(r.registrar.PrepareFallSystem(system), api.ImportFieldFallSystem)
	r.checkDueDate(system.NextDueOn)
	if r.isUsable(system) {
		r.checkGroup()
	}
	r.newEntities = append(r.newEntities, system)
	r.acceptRow()
	return system, false
}

func (r *rowPlanner) planItem(storedItem *model.Item) (entity model.Entity, isExisting bool) {
	item := r.readItem()
	if storedItem != nil {
		if r.op.Branch.ContainsUnit(storedItem.UnitID) {
			r.checkStoredCondition(storedItem, item)
		} else {
			r.fail(api.ImportErrorCodeExistsOutsideBranch, api.ImportFieldSerial)
		}
		return storedItem, true
	}
	holder, kit, system := r.resolveItemOwners(item)
	r.checkRule(validation.ValidateStruct(item.ItemCreatePayload), "")
	if r.err != nil {
		return nil, false
	}
	r.completeSchedule(item)
	r.checkRule(r.registrar.PrepareItem(item), "")
	r.checkDueDate(item.NextDueOn)
	if r.isUsable(item) {
		r.checkGroup()
	}
	if !r.acceptRow() {
		return nil, false
	}
	if kit != nil {
		if holder != nil && kit.HolderWorkerID == nil {
			r.registrar.AssignEmptyKit(r.batch, kit, holder)
		}
		r.names.hasMembersByKitID[kit.ID] = true
	}
	r.registrar.AddItem(r.batch, item, holder, kit, system)
	return item, false
}

func (r *rowPlanner) readCategory() string {
	category := cmp.Or(r.readText(api.ImportFieldCategory), r.options.DefaultCategory)
	if builtInCategory, isKnown := register.Categories.Parse(category); isKnown {
		return builtInCategory
	}
	return category
}

func (r *rowPlanner) readItem() *model.Item {
	category := r.readCategory()
	item := &model.Item{
		Record: operation.NewRecord(),
		ItemCreatePayload: api.ItemCreatePayload{
			Serial:              r.readCode(api.ImportFieldSerial),
			Manufacturer:        r.readText(api.ImportFieldManufacturer),
			Model:               r.readText(api.ImportFieldModel),
			Category:            category,
			Type:                readTerm(r.rowReader, api.ImportFieldItemType, register.ItemTypes, api.ImportErrorCodeInvalid),
			BatchNumber:         getPointerUnlessEmpty(r.readCode(api.ImportFieldBatchNumber)),
			ManufacturedOn:      r.readRequiredDate(api.ImportFieldManufacturedOn),
			PurchasedOn:         r.readDate(api.ImportFieldPurchasedOn),
			FirstUseOn:          r.readDate(api.ImportFieldFirstUseOn),
			PriorInspectedOn:    r.readDate(api.ImportFieldPriorInspectedOn),
			ExpiresOn:           r.readDate(api.ImportFieldExpiresOn),
			IntervalMonths:      r.readIntervalMonths(category),
			ServiceLifeYears:    r.readServiceLifeYears(),
			WashLimit:           r.readInteger(api.ImportFieldWashLimit),
			ManufacturerContact: r.readOptionalText(api.ImportFieldManufacturerContact),
			Notes:               r.readOptionalText(api.ImportFieldNotes),
		},
		Inspectable: model.Inspectable{TagUID: r.readTagUID()},
		Condition:   r.readCondition(),
		CreatedOn:   cmp.Or(model.GetText(r.readDate(api.ImportFieldCreatedOn)), r.op.GetOccurredOn()),
		WashCount:   *cmp.Or(r.readInteger(api.ImportFieldWashCount), new(0)),
	}
	item.Type = cmp.Or(item.Type, register.GetDefaultItemType(category))
	return item
}

func (r *rowPlanner) readIntervalMonths(category string) int {
	return *cmp.Or(r.readMonthCount(api.ImportFieldIntervalMonths), new(rulesets.GetDefaultInterval(r.ruleSet, category)))
}

// readCondition puts equipment out of service if any row about it says so.
func (r *rowPlanner) readCondition() model.Condition {
	status, note := r.readStatus(), r.readText(api.ImportFieldDefects)
	condition := model.Condition{RetiredOn: r.readDate(api.ImportFieldRetiredOn)}
	if status == duedate.Retired && condition.RetiredOn == nil {
		condition.RetiredOn = new(r.op.GetOccurredOn())
	}
	if status == duedate.OutOfService || note != "" || r.hasUnfitDuplicate(r.op.GetOccurredOn()) {
		condition.OpenDefects = []api.Defect{{
			ID: uuid.NewString(), Kind: api.DefectKindImportedUnfit, At: r.op.LimitToNow(r.op.OccurredAt),
			Note: getPointerUnlessEmpty(truncateText(note, maxDefectNoteLength)),
		}}
	}
	return condition
}

// resolveItemOwners sets the item's unit, which is its holder's if it has one. A retired item has no owner.
func (r *rowPlanner) resolveItemOwners(item *model.Item) (holder *model.Worker, kit *model.Kit, system *model.FallSystem) {
	if item.IsRetired() {
		item.UnitID = r.resolveUnitID()
		return nil, nil, nil
	}
	if holder = r.resolveHolder(); holder != nil {
		item.UnitID = holder.UnitID
	} else {
		item.UnitID = r.resolveUnitID()
	}
	kit, system = r.resolveKit(item.UnitID, holder), r.findFallSystem(item.UnitID)
	if kit != nil && kit.HolderWorkerID != nil {
		holder = r.names.workersByID[*kit.HolderWorkerID]
	}
	switch {
	case system != nil && (kit != nil || holder != nil):
		r.fail(api.ImportErrorCodeComponentConflict, api.ImportFieldFallSystem)
	case holder != nil && !r.op.Actor.HasPermission(policy.AssignEquipment):
		r.fail(api.ImportErrorCodeHolderNotAllowed, api.ImportFieldHolder)
	case holder != nil && !*holder.Active:
		r.fail(api.ImportErrorCodeWorkerInactive, api.ImportFieldHolder)
	}
	return holder, kit, system
}

// completeSchedule fills in what the row implies and does not state, so that the item is not due later than the file
// says: the expiry from a service life, and the interval or the starting date from a next inspection.
func (r *rowPlanner) completeSchedule(item *model.Item) {
	if r.isExport {
		return
	}
	item.ExpiresOn = r.readExpiresOn()
	statedDueOn := r.readDate(api.ImportFieldNextDueOn)
	if statedDueOn == nil {
		return
	}
	if item.PriorInspectedOn == nil && item.FirstUseOn == nil {
		item.CreatedOn = min(item.CreatedOn, calendar.AddMonths(*statedDueOn, -item.IntervalMonths))
	} else if r.readText(api.ImportFieldIntervalMonths) == "" {
		for item.IntervalMonths > 1 && isInLaterMonth(duedate.ComputeNextDueOn(item.GetSchedule()), *statedDueOn) {
			item.IntervalMonths--
		}
	}
}

// checkDueDate refuses equipment that would be due later than the row's next inspection or status says.
func (r *rowPlanner) checkDueDate(nextDueOn string) {
	status := r.readStatus()
	if statedDueOn := r.readDate(api.ImportFieldNextDueOn); statedDueOn != nil && !isUnusable(status) && isInLaterMonth(nextDueOn, *statedDueOn) {
		r.fail(api.ImportErrorCodeDueDateMismatch, api.ImportFieldNextDueOn)
	}
	if status == duedate.Overdue && !r.isExport && nextDueOn >= r.op.GetOccurredOn() {
		r.fail(api.ImportErrorCodeDueDateMismatch, api.ImportFieldStatus)
	}
}

// isInLaterMonth ignores the day, because registers round a due date to its month or count 365 days.
func isInLaterMonth(date, otherDate string) bool {
	return !strings.HasPrefix(date, otherDate[:len("2021-04")]) && date > otherDate
}
