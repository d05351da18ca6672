package imports

import (
	"slices"
	"strings"

	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/register"
	"holdfast/server/internal/serials"
)

// nameIndex finds by name the company's units, workers, kits and systems: the stored ones and those of accepted rows.
// It covers every branch.
type nameIndex struct {
	unitsByID     map[string]*model.Unit
	unitsByName   map[string][]*model.Unit
	workersByID   map[string]*model.Worker
	workersByName map[string][]*model.Worker
	workersByCode map[string][]*model.Worker
	// The keys of kitsByName and systemsByName include the unit.
	kitsByName        map[string][]*model.Kit
	systemsByName     map[string][]*model.FallSystem
	hasMembersByKitID map[string]bool
}

func loadNameIndex(op *operation.Operation) (*nameIndex, error) {
	n := &nameIndex{
		unitsByID: map[string]*model.Unit{}, unitsByName: map[string][]*model.Unit{},
		workersByID: map[string]*model.Worker{}, workersByName: map[string][]*model.Worker{}, workersByCode: map[string][]*model.Worker{},
		kitsByName: map[string][]*model.Kit{}, systemsByName: map[string][]*model.FallSystem{}, hasMembersByKitID: map[string]bool{},
	}
	var kitIDs []string
	err := op.Tx.Raw("SELECT id FROM kits WHERE company_id = ? AND EXISTS (SELECT 1 FROM items WHERE kit_id = kits.id)", op.CompanyID).
		Scan(&kitIDs).Error
	for _, kitID := range kitIDs {
		n.hasMembersByKitID[kitID] = true
	}
	return n, operation.GetFirstError(err, loadAll[model.Unit](op, n), loadAll[model.Worker](op, n),
		loadAll[model.Kit](op, n), loadAll[model.FallSystem](op, n))
}

func loadAll[T any, P operation.EntityPointer[T]](op *operation.Operation, n *nameIndex) error {
	entities, err := operation.FindAll[T](op, "TRUE")
	for _, entity := range entities {
		n.addEntity(P(entity))
	}
	return err
}

func (n *nameIndex) addEntity(entity model.Entity) {
	switch entity := entity.(type) {
	case *model.Unit:
		n.unitsByID[entity.ID] = entity
		appendByKey(n.unitsByName, register.BuildNameKey(entity.Name), entity)
	case *model.Worker:
		n.workersByID[entity.ID] = entity
		appendByKey(n.workersByName, buildPersonKey(entity.FullName), entity)
		if entity.EmployeeCode != nil {
			appendByKey(n.workersByCode, register.BuildNameKey(*entity.EmployeeCode), entity)
		}
	case *model.Kit:
		appendByKey(n.kitsByName, entity.UnitID+register.BuildNameKey(entity.Name), entity)
	case *model.FallSystem:
		appendByKey(n.systemsByName, entity.UnitID+register.BuildNameKey(entity.Name), entity)
	}
}

// listUnitsEndingIn returns the units whose path ends in names, and those of them whose whole path it is.
func (n *nameIndex) listUnitsEndingIn(names []string) (units, wholePathUnits []*model.Unit) {
	for _, candidate := range n.unitsByName[register.BuildNameKey(names[len(names)-1])] {
		ancestor, remainingNames := n.getParent(candidate), names[:len(names)-1]
		for ancestor != nil && len(remainingNames) > 0 && register.BuildNameKey(ancestor.Name) == register.BuildNameKey(remainingNames[len(remainingNames)-1]) {
			ancestor, remainingNames = n.getParent(ancestor), remainingNames[:len(remainingNames)-1]
		}
		if len(remainingNames) > 0 {
			continue
		}
		units = append(units, candidate)
		if ancestor == nil {
			wholePathUnits = append(wholePathUnits, candidate)
		}
	}
	return units, wholePathUnits
}

func (n *nameIndex) getParent(unit *model.Unit) *model.Unit {
	return n.unitsByID[model.GetText(unit.ParentID)]
}

func (n *nameIndex) listPathNames(unit *model.Unit) []string {
	if unit == nil {
		return nil
	}
	return append(n.listPathNames(n.getParent(unit)), unit.Name)
}

// listKits takes an empty code to match any.
func (n *nameIndex) listKits(unitID, name, code string) []*model.Kit {
	return filterValues(n.kitsByName[unitID+register.BuildNameKey(name)], func(kit *model.Kit) bool {
		return code == "" || register.BuildNameKey(model.GetText(kit.Code)) == register.BuildNameKey(code)
	})
}

func (n *nameIndex) listSystems(unitID, name string) []*model.FallSystem {
	return n.systemsByName[unitID+register.BuildNameKey(name)]
}

// buildPersonKey ignores letter case and the order of the names: "Rossi, Ada" is "Ada Rossi".
func buildPersonKey(fullName string) string {
	names := strings.Fields(strings.ToLower(strings.ReplaceAll(fullName, ",", " ")))
	slices.Sort(names)
	return serials.BuildKey(names...)
}

func appendByKey[Value any](valuesByKey map[string][]Value, key string, value Value) {
	valuesByKey[key] = append(valuesByKey[key], value)
}

func filterValues[Value any](values []Value, isIncluded func(Value) bool) []Value {
	var includedValues []Value
	for _, value := range values {
		if isIncluded(value) {
			includedValues = append(includedValues, value)
		}
	}
	return includedValues
}
