// Package serials compares serial numbers and the names that qualify them.
package serials

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

var (
	ignoredPattern = regexp.MustCompile(`[^A-Z0-9]`)
	runPattern     = regexp.MustCompile(`[0-9]+|[A-Z]+`)
)

// BuildKey returns text that is equal for parts that differ only in letter case, Unicode form or surrounding space.
// The key of leading parts is a prefix of the key of all parts. Keys are stored, so the format must not change.
func BuildKey(parts ...string) string {
	var key strings.Builder
	for _, part := range parts {
		folded := foldText(strings.TrimSpace(part))
		key.WriteString(strconv.Itoa(len(folded)) + ":" + folded)
	}
	return key.String()
}

// foldText takes a shortcut for ASCII, whose case folding is its lower case.
func foldText(text string) string {
	if !strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII }) {
		return strings.ToLower(text)
	}
	return cases.Fold().String(norm.NFC.String(text))
}

// Compare orders two serials run by run: digits as numbers and letters as text, ignoring case and other characters.
// They are comparable only when they have the same sequence of digit runs and letter runs.
func Compare(first, second string) (order int, isComparable bool) {
	firstRuns, secondRuns := splitRuns(first), splitRuns(second)
	if len(firstRuns) == 0 || len(firstRuns) != len(secondRuns) || isNumber(firstRuns[0]) != isNumber(secondRuns[0]) {
		return 0, false
	}
	for index, run := range firstRuns {
		if order := compareRuns(run, secondRuns[index]); order != 0 {
			return order, true
		}
	}
	return 0, true
}

// IsInRange reports whether serial is comparable with both bounds and lies between them, inclusive.
func IsInRange(serial, from, to string) bool {
	fromOrder, isFromComparable := Compare(serial, from)
	toOrder, isToComparable := Compare(serial, to)
	return isFromComparable && isToComparable && fromOrder >= 0 && toOrder <= 0
}

func splitRuns(serial string) []string {
	return runPattern.FindAllString(ignoredPattern.ReplaceAllString(strings.ToUpper(serial), ""), -1)
}

func isNumber(run string) bool {
	return run[0] <= '9'
}

// compareRuns compares digits by length first, because a run can exceed every integer type.
func compareRuns(first, second string) int {
	if !isNumber(first) {
		return cmp.Compare(first, second)
	}
	first, second = strings.TrimLeft(first, "0"), strings.TrimLeft(second, "0")
	return cmp.Or(cmp.Compare(len(first), len(second)), cmp.Compare(first, second))
}
