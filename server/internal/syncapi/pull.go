package syncapi

import (
	"bytes"
	"database/sql"
	"encoding/json"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/database"
	"holdfast/server/internal/mutation"
	"holdfast/server/internal/policy"
)

// A page ends at whichever limit it reaches first.
const (
	maxPageRecordCount = 2000
	maxPageByteCount   = 4 << 20
)

// page is an api.PullResponse whose records are already JSON.
type page struct {
	Cursor             string        `json:"cursor"`
	Epoch              string        `json:"epoch"`
	HasMore            bool          `json:"hasMore"`
	IsFullResync       bool          `json:"isFullResync"`
	Scope              api.SyncScope `json:"scope"`
	Removals           []api.Removal `json:"removals"`
	AppliedMutationIDs []string      `json:"appliedMutationIds"`
	// records holds the comma-separated records of each entry of collections.
	records   []bytes.Buffer
	byteCount int
}

// pullChanges reads the page after the cursor since. tx must be one snapshot.
func pullChanges(tx *gorm.DB, userID, companyID, since string) (*page, error) {
	actor, err := policy.LoadActor(tx, userID, companyID)
	if err != nil {
		return nil, err
	}
	result := &page{Removals: []api.Removal{}, AppliedMutationIDs: []string{}, records: make([]bytes.Buffer, len(collections))}
	if result.Epoch, err = database.GetEpoch(tx); err != nil {
		return nil, err
	}
	if result.Scope, err = getScope(tx, actor); err != nil {
		return nil, err
	}
	lastSequence, err := getLastSequence(tx, companyID)
	if err != nil {
		return nil, err
	}
	var position cursor
	position, result.IsFullResync = resumeCursor(since, feedIdentity{result.Epoch, actor.MembershipID, actor.ScopeCounter}, lastSequence)
	if position.Sequence < lastSequence {
		if position.Sequence, err = result.readChanges(tx, actor, position.Sequence); err != nil {
			return nil, err
		}
	}
	// A record that a mutation changed can be on any later page, so only the last page can vouch for mutations.
	if !result.HasMore {
		if result.AppliedMutationIDs, err = mutation.ListAppliedSince(tx, userID, companyID, position.MutationSequence); err != nil {
			return nil, err
		}
		position.Sequence, position.MutationSequence = lastSequence, lastSequence
	}
	result.Cursor, err = encodeCursor(position)
	return result, err
}

// readChanges fills the page with the changes after sequence, and returns the sequence of the last one that fitted.
func (p *page) readChanges(tx *gorm.DB, actor policy.Actor, sequence int64) (int64, error) {
	rows, err := queryChanges(tx, actor, sequence)
	if err != nil {
		return 0, err
	}
	defer rows.Close()
	var index int
	var id, record sql.RawBytes
	for recordCount := 0; rows.Next(); recordCount++ {
		if recordCount == maxPageRecordCount || p.byteCount >= maxPageByteCount {
			p.HasMore = true
			break
		}
		if err := rows.Scan(&sequence, &index, &id, &record); err != nil {
			return 0, err
		}
		if record != nil {
			p.addRecord(index, record)
		} else if !p.IsFullResync {
			p.Removals = append(p.Removals, api.Removal{Collection: collections[index].name, ID: string(id)})
		}
	}
	return sequence, rows.Err()
}

func (p *page) addRecord(collectionIndex int, record []byte) {
	records := &p.records[collectionIndex]
	if records.Len() > 0 {
		records.WriteByte(',')
	}
	records.Write(record)
	p.byteCount += len(record) + 1
}

// encodeJSON splices the records in by hand, because encoding/json would parse each of them again.
func (p *page) encodeJSON() ([]byte, error) {
	envelope, err := json.Marshal(p)
	if err != nil {
		return nil, err
	}
	var body bytes.Buffer
	body.Grow(len(envelope) + p.byteCount + bytes.MinRead)
	body.Write(bytes.TrimSuffix(envelope, []byte("}")))
	body.WriteString(`,"records":{`)
	for index, table := range collections {
		if index > 0 {
			body.WriteByte(',')
		}
		body.WriteString(`"` + string(table.name) + `":[`)
		body.Write(p.records[index].Bytes())
		body.WriteByte(']')
	}
	body.WriteString("}}")
	return body.Bytes(), nil
}
