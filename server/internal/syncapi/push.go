package syncapi

import (
	"encoding/json"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"

	"holdfast/server/internal/changeset"
	"holdfast/server/internal/mutation"
	"holdfast/server/internal/operation"
)

// pushResult is valid only once its transaction has committed, except for failedMutationID.
type pushResult struct {
	appliedMutationIDs []string
	// refusal stopped the push. It is nil when every mutation is applied.
	refusal error
	// failedMutationID is the mutation that was refused or met a server error. It is empty when no single one did.
	failedMutationID string
	serverRecord     json.RawMessage
}

// pushMutations applies mutations in order until one is refused. An error means that tx must be rolled back.
func (r *pushResult) pushMutations(tx *gorm.DB, userID, companyID string, now time.Time, mutations []mutation.Mutation) error {
	ids := make([]string, len(mutations))
	for index, pending := range mutations {
		ids[index] = pending.ID
	}
	isApplied, err := mutation.FindApplied(tx, userID, ids)
	if err != nil {
		return err
	}
	// A lost acknowledgement is repeated even after the membership has ended.
	repeatedIDs := slices.DeleteFunc(ids, func(id string) bool { return !isApplied[id] })
	if len(mutations) > 0 && len(repeatedIDs) == len(mutations) {
		r.appliedMutationIDs = repeatedIDs
		return nil
	}
	err = operation.Run(tx, userID, companyID, now, func(op *operation.Operation) error {
		return r.applyMutations(op, mutations, isApplied)
	})
	if changeset.IsRefusal(err) {
		r.refusal, r.appliedMutationIDs = err, append(r.appliedMutationIDs, repeatedIDs...)
		return nil
	}
	return err
}

func (r *pushResult) applyMutations(op *operation.Operation, mutations []mutation.Mutation, isApplied map[string]bool) error {
	for _, pending := range mutations {
		if !isApplied[pending.ID] {
			if err := mutation.Apply(op, pending); err != nil {
				r.failedMutationID = pending.ID
				return r.keepRefusal(op.Tx, err)
			}
			isApplied[pending.ID] = true
		}
		r.appliedMutationIDs = append(r.appliedMutationIDs, pending.ID)
	}
	return nil
}

// keepRefusal returns nil for a refusal, so that the earlier mutations commit.
func (r *pushResult) keepRefusal(tx *gorm.DB, err error) error {
	if !changeset.IsRefusal(err) {
		return err
	}
	r.refusal = err
	refusal, hasDetails := errors.AsType[*operation.Refusal](err)
	if !hasDetails || refusal.ServerRecord == nil {
		return nil
	}
	r.serverRecord, err = GetRecordJSON(tx, refusal.ServerRecord.TargetType, refusal.ServerRecord.ID)
	return err
}
