package imports

import (
	"regexp"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/register"
)

// headerHintPattern matches what follows the name in "DOM (mm/yyyy)".
var headerHintPattern = regexp.MustCompile(`\s*[(\[].*$`)

// headerMatcher finds the columns of a file by their headers.
type headerMatcher struct {
	columns []register.Column
	// keysByField lists each field's normalized headers, in order of preference.
	keysByField map[api.ImportField][]string
	isKnownKey  map[string]bool
}

func newHeaderMatcher(kind api.ImportKind) *headerMatcher {
	matcher := &headerMatcher{register.ListImportColumns(kind), map[api.ImportField][]string{}, map[string]bool{}}
	for _, column := range matcher.columns {
		matcher.keysByField[column.Field] = column.Header.ListKeys()
		for _, key := range matcher.keysByField[column.Field] {
			matcher.isKnownKey[key] = true
		}
	}
	return matcher
}

func (m *headerMatcher) isKnownHeader(header string) bool {
	return m.isKnownKey[m.getKey(header)]
}

func (m *headerMatcher) getKey(header string) string {
	if key := register.NormalizeTerm(header); m.isKnownKey[key] {
		return key
	}
	return register.NormalizeTerm(headerHintPattern.ReplaceAllString(header, ""))
}

// matchColumns returns the column index of each field. The user's corrections come first. A field that several
// columns could fill gets none of them, and is returned as ambiguous.
func (m *headerMatcher) matchColumns(headers []string, corrections map[string]*int) (map[api.ImportField]int, []api.ImportField, error) {
	indexesByField, ambiguousFields := map[api.ImportField]int{}, []api.ImportField{}
	// A key is cleared when its column is taken.
	headerKeys := make([]string, len(headers))
	for index, header := range headers {
		headerKeys[index] = m.getKey(header)
	}
	for name, index := range corrections {
		if m.keysByField[api.ImportField(name)] == nil || (index != nil && (*index < 0 || *index >= len(headers))) {
			return nil, nil, apperror.NewInvalidField("columnMapping", api.FieldErrorCodeInvalid,
				"columnMapping must map fields of this kind to indexes below %d, got an invalid entry for %q", len(headers), name)
		}
		if index != nil {
			indexesByField[api.ImportField(name)], headerKeys[*index] = *index, ""
		}
	}
	for _, column := range m.columns {
		if _, isCorrected := corrections[string(column.Field)]; isCorrected {
			continue
		}
		switch indexes := m.findCandidates(column, headerKeys); len(indexes) {
		case 0:
		case 1:
			indexesByField[column.Field], headerKeys[indexes[0]] = indexes[0], ""
		default:
			ambiguousFields = append(ambiguousFields, column.Field)
		}
	}
	return indexesByField, ambiguousFields, nil
}

// findCandidates prefers "Model" to "Description". It has no preference where the wrong column could hide that an
// item is unsafe.
func (m *headerMatcher) findCandidates(column register.Column, headerKeys []string) []int {
	isSafetyField := column.Type == register.Date || column.Field == api.ImportFieldResult || column.Field == api.ImportFieldStatus
	var indexes []int
	for _, key := range m.keysByField[column.Field] {
		for index, headerKey := range headerKeys {
			if headerKey == key && !slices.Contains(indexes, index) {
				indexes = append(indexes, index)
			}
		}
		if len(indexes) > 0 && !isSafetyField {
			break
		}
	}
	return indexes
}
