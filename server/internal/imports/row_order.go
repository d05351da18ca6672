package imports

import (
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/register"
)

// listRowOrder returns the row indexes in the order of planning. It depends on the file alone, because the progress of
// a commit is an offset in it. Only an export is reordered: elsewhere a row may rely on a name in an earlier one.
//
// An export starts with its kits. Each fall system directly precedes its components, and the members of a kit are
// adjacent, so that a group rarely extends a transaction.
func listRowOrder(s *source) []int {
	rowOrder := make([]int, len(s.Rows))
	for index := range rowOrder {
		rowOrder[index] = index
	}
	if s.isExport {
		ranks := computeExportRanks(s)
		slices.SortStableFunc(rowOrder, func(first, second int) int { return slices.Compare(ranks[first][:], ranks[second][:]) })
	}
	return rowOrder
}

// computeExportRanks returns for each row the index of its group's first row, and 1 for an item. Kits have index -1.
func computeExportRanks(s *source) [][2]int {
	ranks, firstIndexesByGroup := make([][2]int, len(s.Rows)), map[heldGroupKey]int{}
	for index := range s.Rows {
		row := s.newRowReader(index)
		recordType, firstIndex := row.readRecordType(), index
		if recordType == api.TargetTypeKit {
			firstIndex = -1
		} else if key := row.readExportedGroup(); key.nameKey != "" {
			if _, isKnown := firstIndexesByGroup[key]; !isKnown {
				firstIndexesByGroup[key] = index
			}
			firstIndex = firstIndexesByGroup[key]
		}
		ranks[index][0] = firstIndex
		if recordType == api.TargetTypeItem {
			ranks[index][1] = 1
		}
	}
	return ranks
}

// readExportedGroup returns a key without a name for a row that names no group.
func (r *rowReader) readExportedGroup() heldGroupKey {
	if name := r.readText(api.ImportFieldFallSystem); name != "" {
		return heldGroupKey{groupKey{api.TargetTypeFallSystem, register.BuildNameKey(name)}, ""}
	}
	name, _ := r.readKitName()
	return heldGroupKey{groupKey{api.TargetTypeKit, register.BuildNameKey(name)}, r.readText(api.ImportFieldHolder)}
}
