package imports

import (
	"errors"

	"holdfast/server/api"
	"holdfast/server/internal/operation"
)

// errUnsafeRowSkipped rolls back a transaction that may hold the usable rows of a group without its unsafe row.
// The planner then knows that row, so the next attempt refuses them.
var errUnsafeRowSkipped = errors.New("a concurrent change made an unsafe row fail")

// heldGroupKey tells apart the kits of one name.
type heldGroupKey struct {
	groupKey
	holderKey string
}

// findGroupEnds returns, for each position in rowOrder, the offset before which the transaction of that row must not
// end. A kit or fall system with an unsafe row is stored in one transaction, so that neither another writer nor an
// interruption can separate that row from the others.
func (p *planner) findGroupEnds() []int {
	keysByPosition := p.listGroupKeysByPosition()
	endsByKey, isUnsafeByKey := map[heldGroupKey]int{}, map[heldGroupKey]bool{}
	for position, keys := range keysByPosition {
		for _, key := range keys {
			endsByKey[key] = position + 1
			isUnsafeByKey[key] = isUnsafeByKey[key] || p.newRowPlanner(p.rowOrder[position], nil).mayMakeGroupUnsafe()
		}
	}
	groupEnds := make([]int, len(p.rowOrder))
	for position, keys := range keysByPosition {
		for _, key := range keys {
			if isUnsafeByKey[key] {
				groupEnds[position] = max(groupEnds[position], endsByKey[key])
			}
		}
	}
	return groupEnds
}

// listGroupKeysByPosition leaves out a kit's own row, because an empty kit has no status. A row without a holder may
// join any kit of its name, so it makes them one group.
func (p *planner) listGroupKeysByPosition() [][]heldGroupKey {
	keysByPosition, hasRowWithoutHolderByGroup := make([][]heldGroupKey, len(p.rowOrder)), map[groupKey]bool{}
	for position, rowIndex := range p.rowOrder {
		row := p.newRowPlanner(rowIndex, nil)
		if row.readRecordType() == api.TargetTypeKit {
			continue
		}
		for key, holderKey := range row.readHolderKeysByGroup() {
			keysByPosition[position] = append(keysByPosition[position], heldGroupKey{key, holderKey})
			hasRowWithoutHolderByGroup[key] = hasRowWithoutHolderByGroup[key] || holderKey == ""
		}
	}
	for _, keys := range keysByPosition {
		for index, key := range keys {
			if hasRowWithoutHolderByGroup[key.groupKey] {
				keys[index].holderKey = ""
			}
		}
	}
	return keysByPosition
}

// findTransactionEnd returns the offset in rowOrder at which the transaction that starts at offset ends.
func (p *planner) findTransactionEnd(offset int) int {
	end := min(offset+chunkRowCount, len(p.rowOrder))
	for position := offset; position < end; position++ {
		end = max(end, p.unsafeGroups.groupEnds[position])
	}
	return end
}

// storeTransactionRows stores the rows of one transaction, and adds them to the progress in row.
func (p *planner) storeTransactionRows(row *importRow) error {
	hasNewUnsafeRow, end := false, p.findTransactionEnd(row.ProcessedRowCount)
	err := p.planRange(row.ProcessedRowCount, end, func(outcomes []outcome, batch *operation.Batch) error {
		hasNewUnsafeRow = p.unsafeGroups.addOutcomes(p, p.listUnsafeOutcomes(outcomes, false)) || hasNewUnsafeRow
		addToCounts(&row.Counts, outcomes)
		return p.storeBatch(batch)
	})
	if err == nil && hasNewUnsafeRow {
		// The name index holds the records that the rollback discards.
		p.names = nil
		return errUnsafeRowSkipped
	}
	row.ProcessedRowCount = end
	return err
}
