package register

import "strings"

// FormatUnitPath joins unit names, from the root down, with " > ". A ">" in a name is doubled.
func FormatUnitPath(names []string) string {
	escapedNames := make([]string, len(names))
	for index, name := range names {
		escapedNames[index] = strings.ReplaceAll(name, ">", ">>")
	}
	return strings.Join(escapedNames, " > ")
}

// ParseUnitPath reverses FormatUnitPath. It skips empty names.
func ParseUnitPath(path string) []string {
	const escapeMarker = "\x00"
	var names []string
	for name := range strings.SplitSeq(strings.ReplaceAll(path, ">>", escapeMarker), ">") {
		if name = strings.TrimSpace(name); name != "" {
			names = append(names, strings.ReplaceAll(name, escapeMarker, ">"))
		}
	}
	return names
}

// EscapeCSVText prefixes an apostrophe to text that a spreadsheet would run as a formula. XLSX text needs no escape.
func EscapeCSVText(text string) string {
	if isFormulaLike(text) {
		return "'" + text
	}
	return text
}

// UnescapeCSVText reverses EscapeCSVText.
func UnescapeCSVText(text string) string {
	if isFormulaLike(text) {
		return strings.TrimPrefix(text, "'")
	}
	return text
}

// isFormulaLike skips leading apostrophes, so that text which already looks escaped survives a round trip.
func isFormulaLike(text string) bool {
	text = strings.TrimLeft(text, "'")
	return text != "" && strings.IndexByte("=+-@\t\r", text[0]) >= 0
}
