package register

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"holdfast/server/api"
)

// Term is a header or a cell value in the users' words.
type Term struct {
	English, Italian string
	// aliases are other spellings that import accepts, separated by "|".
	aliases string
}

// GetText returns the spelling to write. English is the default.
func (t Term) GetText(language api.Language) string {
	if language == api.LanguageIt {
		return t.Italian
	}
	return t.English
}

// ListKeys returns the normalized form of every spelling, in order of preference.
func (t Term) ListKeys() []string {
	keys := []string{NormalizeTerm(t.English), NormalizeTerm(t.Italian)}
	for alias := range strings.FieldsFuncSeq(t.aliases, func(character rune) bool { return character == '|' }) {
		keys = append(keys, NormalizeTerm(alias))
	}
	return keys
}

// NormalizeTerm keeps the letters and digits of text, in lower case and without accents.
func NormalizeTerm(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKD.String(text))
}

// Vocabulary translates between stored values and cell text.
type Vocabulary[Value ~string] struct {
	terms       map[Value]Term
	valuesByKey map[string]Value
}

func newVocabulary[Value ~string](terms map[Value]Term) Vocabulary[Value] {
	valuesByKey := map[string]Value{}
	for value, term := range terms {
		for _, key := range append(term.ListKeys(), NormalizeTerm(string(value))) {
			valuesByKey[key] = value
		}
	}
	return Vocabulary[Value]{terms, valuesByKey}
}

// Format returns the cell text of value. A value without a term, such as a company's own category, is its own text.
func (v Vocabulary[Value]) Format(value Value, language api.Language) string {
	if term, isKnown := v.terms[value]; isKnown {
		return term.GetText(language)
	}
	return string(value)
}

// HasValue reports whether value has a term.
func (v Vocabulary[Value]) HasValue(value Value) bool {
	_, isKnown := v.terms[value]
	return isKnown
}

// Parse returns the value that text spells, in any language.
func (v Vocabulary[Value]) Parse(text string) (value Value, isKnown bool) {
	value, isKnown = v.valuesByKey[NormalizeTerm(text)]
	return value, isKnown
}
