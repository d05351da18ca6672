package register

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"holdfast/server/internal/serials"
)

const formulaMarks = "=+-@"

// A spreadsheet whose region has another separator starts a cell after a comma, semicolon or line break in the text.
// Apostrophes are skipped, so that text which already looks escaped survives a round trip.
var (
	formulaPattern        = regexp.MustCompile(`(^|[,;\n])(['"\t\r]*[=+\-@])`)
	escapedFormulaPattern = regexp.MustCompile(`(^|[,;\n])'(['"\t\r]*[=+\-@])`)
)

// BuildNameKey returns the key by which import finds a unit, kit or fall system. It ignores letter case and width,
// repeated spaces and a final period.
func BuildNameKey(name string) string {
	return serials.BuildKey(strings.Fields(strings.TrimSuffix(norm.NFKC.String(name), "."))...)
}

// BuildPathKey is BuildNameKey for a unit's path, which a kit's or fall system's name may follow.
func BuildPathKey(names ...string) string {
	keys := make([]string, len(names))
	for index, name := range names {
		keys[index] = BuildNameKey(name)
	}
	return serials.BuildKey(keys...)
}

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

// EscapeCSVText puts an apostrophe before whatever a spreadsheet could run as a formula. XLSX text needs no escape.
func EscapeCSVText(text string) string {
	if !strings.ContainsAny(text, formulaMarks) {
		return text
	}
	return formulaPattern.ReplaceAllString(text, "$1'$2")
}

// UnescapeCSVText reverses EscapeCSVText.
func UnescapeCSVText(text string) string {
	if !strings.Contains(text, "'") {
		return text
	}
	return escapedFormulaPattern.ReplaceAllString(text, "$1$2")
}
