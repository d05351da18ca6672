package imports

import (
	"cmp"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/register"
)

// maxDryRunCount bounds the search of findUnsafeGroups, since each refusal can make further rows fail.
const maxDryRunCount = 4

// groupKey identifies the kit or fall system that a row names. It has no unit, because the unit may be the wrong cell.
type groupKey struct {
	targetType api.TargetType
	nameKey    string
}

// unsafeGroups holds the kits and fall systems that a skipped row may make unsafe. A group shows the worst status of
// its parts, so it would appear usable without that row.
type unsafeGroups struct {
	// linesByGroup has the skipped line for each holder key, which is empty for a row without a holder.
	linesByGroup map[groupKey]map[string]int
	// firstLinesByGroup has the first skipped line of any holder.
	firstLinesByGroup map[groupKey]int
	// errorsByLine has an entry for each skipped line, which is nil for a record that is stored already.
	errorsByLine map[int]*rowError
	// groupEnds is the result of findGroupEnds.
	groupEnds []int
}

// findUnsafeGroups plans the whole file without storing it, because the skipped row may come after the other rows of
// its group. It repeats that until no further row is skipped.
func findUnsafeGroups(op *operation.Operation, s *source) (*unsafeGroups, error) {
	groups := &unsafeGroups{map[groupKey]map[string]int{}, map[groupKey]int{}, map[int]*rowError{}, make([]int, len(s.Rows))}
	if !s.hasColumn(api.ImportFieldKit, api.ImportFieldKitCode, api.ImportFieldFallSystem) {
		return groups, nil
	}
	for runCount := 1; ; runCount++ {
		p, isLastRun := newPlanner(s, groups), runCount == maxDryRunCount
		if err := p.attachOperation(op); err != nil {
			return nil, err
		}
		var unsafeOutcomes []outcome
		err := p.planAll(func(outcomes []outcome, _ *operation.Batch) {
			// The last run takes every row for skipped, which leaves nothing for a further run to find.
			unsafeOutcomes = append(unsafeOutcomes, p.listUnsafeOutcomes(outcomes, isLastRun)...)
		})
		if err != nil {
			return nil, err
		}
		if hasGrown := groups.addOutcomes(p, unsafeOutcomes); !hasGrown || isLastRun {
			// This planner knows the codes of the workers that the file creates.
			groups.groupEnds = p.findGroupEnds()
			return groups, nil
		}
	}
}

// listUnsafeOutcomes returns the outcomes, without their records, of the skipped rows that may make a group unsafe.
func (p *planner) listUnsafeOutcomes(outcomes []outcome, isEveryRowSkipped bool) []outcome {
	var unsafeOutcomes []outcome
	for _, result := range outcomes {
		row := p.newRowPlanner(result.rowIndex, nil)
		if (isEveryRowSkipped || row.isMissingFromGroup(result)) && row.mayMakeGroupUnsafe() {
			unsafeOutcomes = append(unsafeOutcomes, outcome{rowIndex: result.rowIndex, err: result.err})
		}
	}
	return unsafeOutcomes
}

// addOutcomes reports whether it added a line or a kit. A known line names another kit after its holder is renamed.
func (g *unsafeGroups) addOutcomes(p *planner, unsafeOutcomes []outcome) (hasGrown bool) {
	for _, result := range unsafeOutcomes {
		hasGrown = g.addRow(p.newRowPlanner(result.rowIndex, nil), result.err) || hasGrown
	}
	return hasGrown
}

func (g *unsafeGroups) addRow(row *rowPlanner, err *rowError) (hasGrown bool) {
	line := row.row.Line
	knownErr, isKnownLine := g.errorsByLine[line]
	g.errorsByLine[line], hasGrown = cmp.Or(knownErr, err), !isKnownLine
	for key, holderKey := range row.readHolderKeysByGroup() {
		if g.linesByGroup[key] == nil {
			g.linesByGroup[key], g.firstLinesByGroup[key] = map[string]int{}, line
		}
		if g.linesByGroup[key][holderKey] == 0 {
			g.linesByGroup[key][holderKey], hasGrown = line, true
		}
	}
	return hasGrown
}

// findSkippedLine returns the line that may make the row's group unsafe, or 0. A row without a holder matches any holder.
func (g *unsafeGroups) findSkippedLine(row *rowPlanner) (line int) {
	if len(g.errorsByLine) == 0 {
		return 0
	}
	for key, holderKey := range row.readHolderKeysByGroup() {
		if holderKey == "" {
			line = max(line, g.firstLinesByGroup[key])
		} else {
			line = max(line, cmp.Or(g.linesByGroup[key][holderKey], g.linesByGroup[key][""]))
		}
	}
	return line
}

// checkGroup refuses the row if a skipped row may make its kit or fall system unsafe.
func (r *rowPlanner) checkGroup() {
	if line := r.unsafeGroups.findSkippedLine(r); line != 0 && r.err == nil {
		r.err = &rowError{code: api.ImportErrorCodeUnsafeRowSkipped, skippedLine: line}
	}
}

// readHolderKeysByGroup returns the groups that the row names. The holder key tells apart kits of one name.
func (r *rowPlanner) readHolderKeysByGroup() map[groupKey]string {
	holderKeysByGroup := map[groupKey]string{}
	if name := r.readText(api.ImportFieldFallSystem); name != "" {
		holderKeysByGroup[groupKey{api.TargetTypeFallSystem, register.BuildNameKey(name)}] = ""
	}
	if name, _ := r.readKitName(); name != "" {
		fullName := r.readText(api.ImportFieldHolder)
		// The holder's column may have a code in place of a name.
		if workers := r.names.workersByCode[register.BuildNameKey(cmp.Or(fullName, r.readCode(api.ImportFieldEmployeeCode)))]; len(workers) > 0 {
			fullName = workers[0].FullName
		}
		holderKeysByGroup[groupKey{api.TargetTypeKit, register.BuildNameKey(name)}] = buildPersonKey(fullName)
	}
	return holderKeysByGroup
}

// isMissingFromGroup reports whether the row has failed, or is about a stored, unusable item that is not in the row's group.
func (r *rowPlanner) isMissingFromGroup(result outcome) bool {
	if result.err != nil {
		return true
	}
	item, isItem := result.entity.(*model.Item)
	if !result.isExisting || !isItem || item.IsRetired() || r.isUsable(item) {
		return false
	}
	kitName, kitCode := r.readKitName()
	return !containsID(r.names.listKits(item.UnitID, kitName, kitCode), item.KitID) &&
		!containsID(r.names.listSystems(item.UnitID, r.readText(api.ImportFieldFallSystem)), item.SystemID)
}

// mayMakeGroupUnsafe reports whether the row names a group, and does not show its own equipment as usable. A kit has
// no state of its own.
func (r *rowPlanner) mayMakeGroupUnsafe() bool {
	if len(r.readHolderKeysByGroup()) == 0 || r.readRecordType() == api.TargetTypeKit {
		return false
	}
	today := r.op.GetOccurredOn()
	// isPass is last, because it also refuses a cell that the other checks could not read.
	return r.mayInheritDefect() || r.hasUnfitDuplicate(today) || r.isPastServiceLife(today) || r.readEarliestDueOn() < today || !r.isPass()
}

// mayInheritDefect reports whether a recall, or a deleted item with its serial, may put the row's item out of service.
func (r *rowPlanner) mayInheritDefect() bool {
	// A copy, so that a manufacture date that cannot be read does not fail isPass.
	reader := *r.rowReader
	return r.registrar.MayOpenDefect(api.ItemCreatePayload{
		Manufacturer: reader.readText(api.ImportFieldManufacturer), Model: reader.readText(api.ImportFieldModel),
		Serial: reader.readCode(api.ImportFieldSerial), ManufacturedOn: model.GetText(reader.readDate(api.ImportFieldManufacturedOn)),
	})
}

func containsID[Entity model.Entity](entities []Entity, id *string) bool {
	return slices.ContainsFunc(entities, func(entity Entity) bool { return entity.GetRecord().ID == model.GetText(id) })
}
