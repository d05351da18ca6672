// Package mutation applies mutations exactly once, each with its permission check and validation. It knows nothing of
// HTTP, so bulk work can use it too.
package mutation

import (
	"encoding/json"
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/operation"
)

// Mutation is the envelope of every mutation type.
type Mutation struct {
	ID             string          `json:"id" validate:"uuid"`
	Type           string          `json:"type" validate:"max=60"`
	RecordID       string          `json:"recordId" validate:"uuid"`
	BaseVersion    *int            `json:"baseVersion"`
	BaseMutationID *string         `json:"baseMutationId" validate:"omitnil,uuid"`
	OccurredAt     time.Time       `json:"occurredAt" validate:"required"`
	Payload        json.RawMessage `json:"payload" validate:"required"`
}

// Apply applies a mutation that was not applied before, whole or not at all. Its errors are those of RunAtomically.
func Apply(op *operation.Operation, mutation Mutation) error {
	return op.RunAtomically(func() error { return applyAndRecord(op, mutation) })
}

func applyAndRecord(op *operation.Operation, mutation Mutation) error {
	handler, isKnown := handlersByType[mutation.Type]
	if !isKnown {
		return operation.Refuse(api.ErrorCodeUnknownMutationType, "type %q is not known", mutation.Type)
	}
	err := operation.GetFirstError(
		op.Actor.RequirePermission(handler.permission),
		operation.ValidateInstant("occurredAt", mutation.OccurredAt),
	)
	if err != nil {
		return err
	}
	op.MutationID, op.OccurredAt, op.ResultVersion = mutation.ID, op.LimitToNow(mutation.OccurredAt), 0
	if op.BaseVersion, err = resolveBaseVersion(op, mutation); err != nil {
		return err
	}
	if err := handler.apply(op, mutation.RecordID, mutation.Payload); err != nil {
		return err
	}
	return insertApplied(op, mutation)
}
