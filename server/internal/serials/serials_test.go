package serials_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"holdfast/server/internal/serials"
)

func TestIsInRange(t *testing.T) {
	for _, test := range []struct {
		name, serial, from, to string
		expected               bool
	}{
		{"lower bound", "K-0098", "K-0098", "K-0147", true},
		{"upper bound", "K-0147", "K-0098", "K-0147", true},
		{"below", "K-0097", "K-0098", "K-0147", false},
		{"above", "K-0148", "K-0098", "K-0147", false},
		{"case, separators and padding differ", "k 100", "K-0098", "K-0147", true},
		{"digits compare as numbers", "100", "98", "147", true},
		{"month letter inside", "21 C 2368951 124", "21A 0000000 000", "21I 9999999 999", true},
		{"month letter outside", "21 J 2368951 124", "21A 0000000 000", "21I 9999999 999", false},
		{"number beyond 64 bits", "100000000000000000001", "100000000000000000000", "100000000000000000002", true},
		{"different runs", "0100-K", "K-0098", "K-0147", false},
		{"no letters or digits", "—", "1", "9", false},
	} {
		assert.Equal(t, test.expected, serials.IsInRange(test.serial, test.from, test.to), test.name)
	}
}
