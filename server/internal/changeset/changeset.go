// Package changeset gives the changes of one transaction their sequence numbers, events and timestamp.
package changeset

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
)

// InsertBatchSize is the number of rows in one INSERT statement.
const InsertBatchSize = 100

const (
	eventValuesSQL = `(?, ?, ?, ?, ?, nullif(?, ''), ?, ?, ?, ?, nullif(?, ''), nullif(?, ''), ?,
		nullif(?, ''), nullif(?, ''), nullif(?, 0), nullif(?, ''), nullif(?, ''), nullif(?, ''))`
	insertEventSQL = `INSERT INTO events (id, company_id, target_type, target_id, target_label, unit_id, kind, user_id,
		at, received_at, detail, reason, changes, worker_id, worker_name, quantity, photo_ref, inspection_id, mutation_id)
		VALUES ` + eventValuesSQL
)

// Changeset is one user's changes to one company in one transaction.
type Changeset struct {
	Tx        *gorm.DB
	CompanyID string
	UserID    string
	// Now is the server's time for every change in the set.
	Now          time.Time
	lastSequence int64
}

// Event is an entry of a record's history. An optional field with its zero value is stored as NULL.
type Event struct {
	TargetType api.EventTargetType
	TargetID   string
	// TargetLabel names the target in the activity list, also after its deletion.
	TargetLabel string
	// UnitID is empty for a target that belongs to the whole company.
	UnitID string
	Kind   api.EventKind
	// At is when it happened. The zero value means the changeset's Now.
	At time.Time
	// Detail is the user's note.
	Detail       string
	Changes      []api.EventChange
	Reason       string
	WorkerID     string
	WorkerName   string
	Quantity     int
	PhotoRef     string
	InspectionID string
	MutationID   string
}

// Apply runs operation in the write transaction tx. It reads the company's sequence number once before, and stores
// it once after.
func Apply(tx *gorm.DB, companyID, userID string, now time.Time, operation func(*Changeset) error) error {
	var initialSequence int64
	err := tx.Raw("SELECT last_sequence FROM companies WHERE id = ?", companyID).Row().Scan(&initialSequence)
	if err != nil {
		return fmt.Errorf("read last_sequence: %w", err)
	}
	changes := &Changeset{Tx: tx, CompanyID: companyID, UserID: userID, Now: now, lastSequence: initialSequence}
	if err := operation(changes); err != nil {
		return err
	}
	if changes.lastSequence == initialSequence {
		return nil
	}
	return tx.Exec("UPDATE companies SET last_sequence = ? WHERE id = ?", changes.lastSequence, companyID).Error
}

// AllocateSequence returns the company's next sequence number, to store on a changed record.
func (c *Changeset) AllocateSequence() int64 {
	c.lastSequence++
	return c.lastSequence
}

// GetLastSequence returns the company's latest sequence number. It is unchanged only while no record changes.
func (c *Changeset) GetLastSequence() int64 {
	return c.lastSequence
}

// RecordEvent appends event to the history.
func (c *Changeset) RecordEvent(event Event) error {
	return c.RecordEvents([]Event{event})
}

// RecordEvents appends events to the history, in order, with few statements.
func (c *Changeset) RecordEvents(events []Event) error {
	receivedAt := instant.Format(c.Now)
	for batch := range slices.Chunk(events, InsertBatchSize) {
		var args []any
		for _, event := range batch {
			values, err := c.listEventValues(event, receivedAt)
			if err != nil {
				return err
			}
			args = append(args, values...)
		}
		if _, err := database.Exec(c.Tx, insertEventSQL+strings.Repeat(", "+eventValuesSQL, len(batch)-1), args...); err != nil {
			return err
		}
	}
	return nil
}

// listEventValues returns the arguments of eventValuesSQL.
func (c *Changeset) listEventValues(event Event, receivedAt string) ([]any, error) {
	if event.At.IsZero() {
		event.At = c.Now
	}
	if event.Changes == nil {
		event.Changes = []api.EventChange{}
	}
	changesJSON, err := json.Marshal(event.Changes)
	if err != nil {
		return nil, fmt.Errorf("encode event changes: %w", err)
	}
	id, err := uuid.NewV7()
	if err != nil {
		return nil, err
	}
	return []any{
		id.String(), c.CompanyID, event.TargetType, event.TargetID, event.TargetLabel, event.UnitID, event.Kind, c.UserID,
		instant.Format(event.At), receivedAt, event.Detail, event.Reason, string(changesJSON),
		event.WorkerID, event.WorkerName, event.Quantity, event.PhotoRef, event.InspectionID, event.MutationID,
	}, nil
}
