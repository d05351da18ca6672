package imports

import (
	"encoding/json"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/equipment"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/rulesets"
)

// chunkRowCount bounds how long one transaction keeps other writers waiting. Only an unsafe group extends it.
const chunkRowCount = 1000

// planner decides what each row does, chunk by chunk. A preview discards each chunk's batch and a commit stores it, so
// both reach the same outcome.
type planner struct {
	source       *source
	unsafeGroups *unsafeGroups
	// rowOrder lists row indexes, with each kit and system before the items that name it.
	rowOrder  []int
	op        *operation.Operation
	names     *nameIndex
	registrar *equipment.Registrar
	ruleSet   api.RuleSet
	// lastSequence is the company's sequence number at which names, registrar and ruleSet are current.
	lastSequence int64
}

// outcome is what one row does. Without an error, it is either new or existing.
type outcome struct {
	rowIndex int
	err      *rowError
	entity   model.Entity
	// isExisting says that the company has the record already.
	isExisting bool
}

func newPlanner(s *source, groups *unsafeGroups) *planner {
	return &planner{source: s, unsafeGroups: groups, rowOrder: listRowOrder(s)}
}

// loadPlanner returns a planner that knows the unsafe groups of the whole file, attached to op.
func loadPlanner(op *operation.Operation, s *source) (*planner, error) {
	groups, err := findUnsafeGroups(op, s)
	if err != nil {
		return nil, err
	}
	p := newPlanner(s, groups)
	return p, p.attachOperation(op)
}

// newRowPlanner takes a nil batch for a row that is only read.
func (p *planner) newRowPlanner(rowIndex int, batch *operation.Batch) *rowPlanner {
	return &rowPlanner{planner: p, rowReader: p.source.newRowReader(rowIndex), batch: batch}
}

func getPermission(kind api.ImportKind) policy.Permission {
	if kind == api.ImportKindWorkers {
		return policy.EditWorkers
	}
	return policy.EditEquipment
}

// attachOperation prepares for planning in op's transaction. It reloads the name index if another writer has changed
// the company since the last chunk.
func (p *planner) attachOperation(op *operation.Operation) (err error) {
	if err := op.Actor.RequirePermission(getPermission(p.source.kind)); err != nil {
		return err
	}
	if unitID := p.source.options.DefaultUnitID; unitID != "" {
		if err := op.RequireUnit(unitID); err != nil {
			return err
		}
	}
	p.op = op
	if p.names != nil && p.lastSequence == op.GetLastSequence() {
		p.registrar = p.registrar.WithOperation(op)
		return nil
	}
	if p.names, err = loadNameIndex(op); err != nil {
		return err
	}
	if p.ruleSet, err = rulesets.LoadApplied(op.Tx, op.CompanyID); err != nil {
		return err
	}
	p.registrar, err = equipment.LoadRegistrar(op)
	return err
}

func (p *planner) planChunk(rowIndexes []int) ([]outcome, *operation.Batch, error) {
	storedItemsByKey, err := p.loadStoredItems(rowIndexes)
	if err != nil {
		return nil, nil, err
	}
	batch, outcomes := p.op.NewBatch(), make([]outcome, len(rowIndexes))
	for position, rowIndex := range rowIndexes {
		row := p.newRowPlanner(rowIndex, batch)
		entity, isExisting := row.planRow(storedItemsByKey[row.identity.key])
		outcomes[position] = outcome{rowIndex, row.err, entity, isExisting}
	}
	return outcomes, batch, nil
}

// planRange plans the rows from offset start in rowOrder up to end, and stops at the first error of visitChunk.
func (p *planner) planRange(start, end int, visitChunk func([]outcome, *operation.Batch) error) error {
	for rowIndexes := range slices.Chunk(p.rowOrder[start:end], chunkRowCount) {
		outcomes, batch, err := p.planChunk(rowIndexes)
		if err != nil {
			return err
		}
		if err := visitChunk(outcomes, batch); err != nil {
			return err
		}
	}
	return nil
}

// planAll plans every row and writes nothing.
func (p *planner) planAll(visitChunk func([]outcome, *operation.Batch)) error {
	return p.planRange(0, len(p.rowOrder), func(outcomes []outcome, batch *operation.Batch) error {
		visitChunk(outcomes, batch)
		return nil
	})
}

func (p *planner) storeBatch(batch *operation.Batch) error {
	err := p.registrar.Flush(batch)
	p.lastSequence = p.op.GetLastSequence()
	return err
}

func (p *planner) loadStoredItems(rowIndexes []int) (map[string]*model.Item, error) {
	if p.source.kind != api.ImportKindItems {
		return nil, nil
	}
	keys := make([]string, len(rowIndexes))
	for position, rowIndex := range rowIndexes {
		keys[position] = p.source.identities[rowIndex].key
	}
	keysJSON, err := json.Marshal(keys)
	if err != nil {
		return nil, err
	}
	items, err := operation.FindAll[model.Item](p.op, "serial_key IN (SELECT value FROM json_each(?))", string(keysJSON))
	itemsByKey := make(map[string]*model.Item, len(items))
	for _, item := range items {
		itemsByKey[item.SerialKey] = item
	}
	return itemsByKey, err
}

func addToCounts(counts *api.ImportCounts, outcomes []outcome) {
	for _, outcome := range outcomes {
		switch {
		case outcome.err != nil:
			counts.FailedCount++
		case outcome.isExisting:
			counts.ExistingCount++
		default:
			counts.NewCount++
			if isOutOfService(outcome.entity) {
				counts.OutOfServiceCount++
			}
		}
	}
}

func isOutOfService(entity model.Entity) bool {
	equipment, isEquipment := entity.(model.Equipment)
	return isEquipment && !equipment.GetCondition().IsRetired() && len(equipment.GetCondition().OpenDefects) > 0
}
