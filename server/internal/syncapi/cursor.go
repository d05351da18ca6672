package syncapi

import (
	"encoding/base64"
	"encoding/json"
)

// cursor is a position in one membership's feed.
type cursor struct {
	Feed feedIdentity `json:"f"`
	// Sequence is the last change that the phone has received.
	Sequence int64 `json:"s"`
	// MutationSequence is where the phone's last complete pull ended. It trails Sequence while pages remain.
	MutationSequence int64 `json:"m"`
}

// feedIdentity changes whenever records that were sent earlier can no longer be trusted or read.
type feedIdentity struct {
	Epoch        string `json:"e"`
	MembershipID string `json:"m"`
	ScopeCounter int64  `json:"c"`
}

func (c cursor) isInFeed(feed feedIdentity, lastSequence int64) bool {
	return c.Feed == feed && 0 <= c.MutationSequence && c.MutationSequence <= c.Sequence && c.Sequence <= lastSequence
}

func encodeCursor(position cursor) (string, error) {
	encoded, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

// resumeCursor decodes text. For text that is not a position in this feed it returns the start, so that a phone with a
// stale or damaged cursor recovers by itself.
func resumeCursor(text string, feed feedIdentity, lastSequence int64) (position cursor, isFullResync bool) {
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(encoded, &position) != nil || !position.isInFeed(feed, lastSequence) {
		return cursor{Feed: feed}, true
	}
	return position, false
}
