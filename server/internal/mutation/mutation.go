// Package mutation applies mutations exactly once, each with its permission check and validation. It knows nothing of
// HTTP, so bulk work can use it too.
package mutation

import (
	"encoding/json"
	"slices"
	"sync"
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/validation"
)

// envelope holds the fields of every mutation type.
type envelope struct {
	ID             string          `json:"id" validate:"uuid"`
	Type           string          `json:"type" validate:"max=60"`
	RecordID       string          `json:"recordId" validate:"uuid"`
	BaseVersion    *int            `json:"baseVersion"`
	BaseMutationID *string         `json:"baseMutationId" validate:"omitnil,uuid"`
	OccurredAt     time.Time       `json:"occurredAt" validate:"required"`
	Payload        json.RawMessage `json:"payload" validate:"required"`
}

// Mutation is a decoded mutation. One that is not valid is refused when its turn comes in Apply.
type Mutation struct {
	envelope
	// permission is empty when the envelope is not valid.
	permission     policy.Permission
	apply          applyFunc
	decodeErr      error
	skipsSavepoint bool
}

// DecodeAll decodes and validates mutations in parallel. It reads no state, so call it before taking the write lock.
func DecodeAll(encodedMutations []json.RawMessage) []Mutation {
	mutations := make([]Mutation, len(encodedMutations))
	var decoders sync.WaitGroup
	for index, encoded := range encodedMutations {
		decoders.Go(func() { mutations[index].decodeErr = mutations[index].decode(encoded) })
	}
	decoders.Wait()
	return mutations
}

func (m *Mutation) decode(encoded json.RawMessage) error {
	if err := validation.DecodeJSON(encoded, &m.envelope); err != nil {
		// Decoding may have stopped before the id, which the phone needs to set this mutation aside.
		var identified struct{ ID string }
		if json.Unmarshal(encoded, &identified) == nil {
			m.ID = identified.ID
		}
		return err
	}
	handler, isKnown := handlersByType[m.Type]
	if !isKnown {
		return operation.Refuse(api.ErrorCodeUnknownMutationType, "type %q is not known", m.Type)
	}
	apply, err := handler.decode(m.Payload)
	m.permission, m.apply = handler.permission, apply
	return operation.GetFirstError(operation.ValidateInstant("occurredAt", m.OccurredAt), err)
}

// WithoutSavepoints returns copies that Apply runs faster, but cannot undo: after a refusal the caller must roll back
// the transaction.
func WithoutSavepoints(mutations []Mutation) []Mutation {
	copies := slices.Clone(mutations)
	for index := range copies {
		copies[index].skipsSavepoint = true
	}
	return copies
}

// Apply applies a mutation that was not applied before, whole or not at all. Its errors are those of RunAtomically.
func Apply(op *operation.Operation, mutation Mutation) error {
	if mutation.permission == "" && mutation.decodeErr != nil {
		return mutation.decodeErr
	}
	if err := operation.GetFirstError(op.Actor.RequirePermission(mutation.permission), mutation.decodeErr); err != nil {
		return err
	}
	baseVersion, err := resolveBaseVersion(op, mutation)
	if err != nil {
		return err
	}
	op.MutationID, op.OccurredAt = mutation.ID, op.LimitToNow(mutation.OccurredAt)
	op.BaseVersion, op.ResultVersion = baseVersion, 0
	op.IsSafetyReport = slices.Contains(safetyReportTypes, mutation.Type)
	applyAndRecord := func() error {
		if err := mutation.apply(op, mutation.RecordID); err != nil {
			return err
		}
		return insertApplied(op, mutation)
	}
	if mutation.skipsSavepoint {
		return applyAndRecord()
	}
	return op.RunAtomically(applyAndRecord)
}
