package export

import (
	"fmt"
	"strings"

	"holdfast/server/api"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/model"
	"holdfast/server/internal/register"
	"holdfast/server/internal/status"
	"holdfast/server/internal/users"
)

// maxNameLength is the limit of the name of a kit or fall system, in characters.
const maxNameLength = 120

// equipmentRow is a row of the register.
type equipmentRow struct {
	targetType api.TargetType
	status     duedate.Status
	cells      map[api.ImportField]cell
}

func (r equipmentRow) listCells(fields []api.ImportField) []cell {
	cells := make([]cell, len(fields))
	for index, field := range fields {
		cells[index] = r.cells[field]
	}
	return cells
}

func buildRegisterTable(s *selection) table {
	return buildObservedRegisterTable(s, func(equipmentRow) {})
}

// buildObservedRegisterTable also passes each row to observeRow as it is written.
func buildObservedRegisterTable(s *selection, observeRow func(equipmentRow)) table {
	fields := listRegisterFields()
	return table{newTerm("Register", "Registro"), listRegisterColumns(fields), func(writeRow rowWriter) error {
		return visitEquipment(s, func(row equipmentRow) error {
			observeRow(row)
			return writeRow(row.listCells(fields)...)
		})
	}}
}

func listRegisterFields() []api.ImportField {
	var fields []api.ImportField
	for _, column := range register.EquipmentColumns {
		// The status says it all, and import would read a past failure as an open defect.
		if column.Field != api.ImportFieldResult {
			fields = append(fields, column.Field)
		}
	}
	return fields
}

func listRegisterColumns(fields []api.ImportField) []column {
	columns := make([]column, len(fields))
	for index, field := range fields {
		columns[index] = getRegisterColumn(field)
	}
	return columns
}

func getRegisterColumn(field api.ImportField) column {
	for _, candidate := range register.EquipmentColumns {
		switch {
		case candidate.Field != field:
		case candidate.Type == register.Text:
			return column{candidate.Header, medium}
		default:
			return column{candidate.Header, narrow}
		}
	}
	panic("export: the register has no column for field " + field)
}

// equipmentReader holds the records that the rows of the register refer to.
type equipmentReader struct {
	*selection
	statuses    status.Resolver
	workersByID map[string]*model.Worker
	// Import finds a kit or system by its name within the unit, so these names are made distinct.
	groupNamesByID map[string]string
	usedNameKeys   map[string]bool
	// lastNumbersByLabel spares each of many groups with one name the search from the first number.
	lastNumbersByLabel map[groupLabel]int
	kitCodesByID       map[string]*string
}

type groupLabel struct {
	targetType      api.EventTargetType
	unitPath, label string
}

// visitEquipment visits the fall systems, then the kits, then the items by manufacturer, model and serial.
func visitEquipment(s *selection, visit func(equipmentRow) error) error {
	user, err := users.Load(s.tx, s.actor.UserID)
	if err != nil {
		return err
	}
	reader := &equipmentReader{
		selection: s, groupNamesByID: map[string]string{}, usedNameKeys: map[string]bool{},
		lastNumbersByLabel: map[groupLabel]int{}, kitCodesByID: map[string]*string{},
	}
	if reader.statuses, err = status.LoadResolver(s.tx, s.actor, s.getToday(), user.ReminderDays); err != nil {
		return err
	}
	if reader.workersByID, err = loadByID[model.Worker](s.selectRecords("workers")); err != nil {
		return err
	}
	err = visitRows(s.selectRecords("fall_systems").Order("name, id"), func(system *model.FallSystem) error {
		return visit(reader.buildSystemRow(system))
	})
	if err != nil {
		return err
	}
	err = visitRows(s.selectRecords("kits").Order("name, id"), func(kit *model.Kit) error {
		return visit(reader.buildKitRow(kit))
	})
	if err != nil {
		return err
	}
	items := s.selectRecords("items").Model(&model.Item{}).Omit("documents", "last_inspection").Order("serial_key")
	return visitRows(items, func(item *model.Item) error { return visit(reader.buildItemRow(item)) })
}

func (r *equipmentReader) buildSystemRow(system *model.FallSystem) equipmentRow {
	row := r.startRow(api.TargetTypeFallSystem, system, r.statuses.GetGroupStatus(system.ID))
	r.addCondition(row, system)
	row.cells[api.ImportFieldFallSystem] = r.allocateName(system)
	row.cells[api.ImportFieldCategory] = register.Categories.Format(string(system.Kind), r.language)
	row.cells[api.ImportFieldInstalledOn] = date(system.InstalledOn)
	row.cells[api.ImportFieldNotes] = toCell(system.LocationNote)
	return row
}

func (r *equipmentReader) buildKitRow(kit *model.Kit) equipmentRow {
	r.kitCodesByID[kit.ID] = kit.Code
	row := r.startRow(api.TargetTypeKit, kit, r.statuses.GetGroupStatus(kit.ID))
	r.addHolder(row, kit.HolderWorkerID)
	row.cells[api.ImportFieldKit] = r.allocateName(kit)
	row.cells[api.ImportFieldKitCode] = toCell(kit.Code)
	return row
}

func (r *equipmentReader) buildItemRow(item *model.Item) equipmentRow {
	row := r.startRow(api.TargetTypeItem, item, r.statuses.GetStatus(item.GetStatusFacts(), item.SystemID))
	r.addCondition(row, item)
	r.addHolder(row, item.HolderWorkerID)
	cells := row.cells
	cells[api.ImportFieldSerial] = item.Serial
	cells[api.ImportFieldManufacturer] = item.Manufacturer
	cells[api.ImportFieldManufacturerContact] = toCell(item.ManufacturerContact)
	cells[api.ImportFieldModel] = item.Model
	cells[api.ImportFieldCategory] = register.Categories.Format(item.Category, r.language)
	cells[api.ImportFieldItemType] = register.ItemTypes.Format(item.Type, r.language)
	cells[api.ImportFieldManufacturedOn] = date(item.ManufacturedOn)
	cells[api.ImportFieldPurchasedOn] = toDateCell(item.PurchasedOn)
	cells[api.ImportFieldFirstUseOn] = toDateCell(item.FirstUseOn)
	cells[api.ImportFieldExpiresOn] = toDateCell(item.ExpiresOn)
	cells[api.ImportFieldServiceLifeYears] = toCell(item.ServiceLifeYears)
	cells[api.ImportFieldBatchNumber] = toCell(item.BatchNumber)
	cells[api.ImportFieldKit] = r.groupNamesByID[model.GetText(item.KitID)]
	cells[api.ImportFieldKitCode] = toCell(r.kitCodesByID[model.GetText(item.KitID)])
	cells[api.ImportFieldFallSystem] = r.groupNamesByID[model.GetText(item.SystemID)]
	cells[api.ImportFieldWashLimit] = toCell(item.WashLimit)
	cells[api.ImportFieldNotes] = toCell(item.Notes)
	cells[api.ImportFieldCreatedOn] = date(item.CreatedOn)
	if item.WashCount > 0 {
		cells[api.ImportFieldWashCount] = item.WashCount
	}
	return row
}

func (r *equipmentReader) startRow(targetType api.TargetType, target model.Target, shownStatus duedate.Status) equipmentRow {
	cells := make(map[api.ImportField]cell, len(register.EquipmentColumns))
	cells[api.ImportFieldRecordType] = register.RecordTypes.Format(targetType, r.language)
	cells[api.ImportFieldStatus] = register.Statuses.Format(shownStatus, r.language)
	cells[api.ImportFieldUnit] = r.unitPathsByID[target.GetIdentity().UnitID]
	cells[api.ImportFieldTagUID] = toCell(target.GetInspectable().TagUID)
	return equipmentRow{targetType, shownStatus, cells}
}

func (r *equipmentReader) addCondition(row equipmentRow, equipment model.Equipment) {
	condition, schedule := equipment.GetCondition(), equipment.GetSchedule()
	defectTexts := make([]string, len(condition.OpenDefects))
	for index, defect := range condition.OpenDefects {
		defectTexts[index] = joinTexts(": ", reasonTerms.format(string(defect.Kind), r.language), model.GetText(defect.Note))
	}
	row.cells[api.ImportFieldDefects] = strings.Join(defectTexts, listSeparator)
	row.cells[api.ImportFieldNextDueOn] = date(condition.NextDueOn)
	row.cells[api.ImportFieldPriorInspectedOn] = toDateCell(duedate.GetLatestInspectedOn(schedule))
	row.cells[api.ImportFieldIntervalMonths] = schedule.IntervalMonths
	row.cells[api.ImportFieldRetiredOn] = toDateCell(condition.RetiredOn)
}

func (r *equipmentReader) addHolder(row equipmentRow, workerID *string) {
	if worker := r.workersByID[model.GetText(workerID)]; worker != nil {
		row.cells[api.ImportFieldHolder] = worker.FullName
		row.cells[api.ImportFieldEmployeeCode] = toCell(worker.EmployeeCode)
	}
}

// allocateName returns the name of a kit or system, with a number if another of its unit has it.
func (r *equipmentReader) allocateName(group model.Target) string {
	identity := group.GetIdentity()
	label := groupLabel{identity.Type, r.unitPathsByID[identity.UnitID], identity.Label}
	unitNames := register.ParseUnitPath(label.unitPath)
	buildKey := func(name string) string {
		return string(identity.Type) + register.BuildPathKey(append(unitNames, name)...)
	}
	name, number := identity.Label, max(r.lastNumbersByLabel[label], 1)
	for r.usedNameKeys[buildKey(name)] {
		number++
		suffix := fmt.Sprintf(" (%d)", number)
		name = truncateText(identity.Label, maxNameLength-len(suffix)) + suffix
	}
	r.usedNameKeys[buildKey(name)], r.lastNumbersByLabel[label] = true, number
	r.groupNamesByID[group.GetRecord().ID] = name
	return name
}
