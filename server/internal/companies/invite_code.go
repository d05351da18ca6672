package companies

import (
	"crypto/rand"
	"slices"
	"strings"
	"unicode"
)

const (
	// inviteCodeAlphabet omits 0, O, 1 and I. Its 32 characters make a code 60 random bits.
	inviteCodeAlphabet    = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	inviteCodeLength      = 12
	inviteCodeGroupLength = 4
)

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = inviteCodeAlphabet[int(value)%len(inviteCodeAlphabet)]
	}
	return string(code)
}

// formatInviteCode returns a stored code as XXXX-XXXX-XXXX.
func formatInviteCode(code string) string {
	var groups []string
	for group := range slices.Chunk([]byte(code), inviteCodeGroupLength) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, "-")
}

// normalizeInviteCode returns typed text in the stored form: upper case, without spaces or dashes.
func normalizeInviteCode(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, text)
}
