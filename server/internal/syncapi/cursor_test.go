package syncapi

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzResumeCursorReturnsAPositionInTheFeedOrItsStart(f *testing.F) {
	const lastSequence = 100
	const feedJSON = `"f":{"e":"epoch","m":"membership","c":2}`
	feed := feedIdentity{Epoch: "epoch", MembershipID: "membership", ScopeCounter: 2}
	for _, content := range []string{
		"", "null", "[]", `{"f":null}`, `{` + feedJSON, `{` + feedJSON + `,"s":40,"m":30}`, `{` + feedJSON + `,"s":101}`,
		`{` + feedJSON + `,"s":-1}`, `{` + feedJSON + `,"s":40,"m":-1}`, `{` + feedJSON + `,"s":40,"m":41}`,
		`{` + feedJSON + `,"s":1e30}`,
	} {
		f.Add(content)
	}

	f.Fuzz(func(t *testing.T, content string) {
		for _, text := range []string{content, base64.RawURLEncoding.EncodeToString([]byte(content))} {
			position, isFullResync := resumeCursor(text, feed, lastSequence)

			if isFullResync {
				assert.Equal(t, cursor{Feed: feed}, position)
				continue
			}
			assert.Equal(t, feed, position.Feed)
			assert.IsNonDecreasing(t, []int64{0, position.MutationSequence, position.Sequence, lastSequence})
		}
	})
}
