package equipment

import (
	"database/sql"
	"errors"
	"regexp"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

var tagUIDPattern = regexp.MustCompile(`^[0-9A-F]{8,32}$`)

// TagOwner is the record that a tag is bound to.
type TagOwner struct {
	api.TagTarget
	UnitID string
}

// FindTagOwner returns the company's record with this tag, in any branch, or nil.
func FindTagOwner(tx *gorm.DB, companyID, tagUID string) (*TagOwner, error) {
	if err := validateTagUID(tagUID); err != nil {
		return nil, err
	}
	var owner TagOwner
	err := tx.Raw(`SELECT 'item', id, unit_id FROM items WHERE company_id = @company AND tag_uid = @tag
		UNION ALL SELECT 'kit', id, unit_id FROM kits WHERE company_id = @company AND tag_uid = @tag
		UNION ALL SELECT 'fallSystem', id, unit_id FROM fall_systems WHERE company_id = @company AND tag_uid = @tag`,
		sql.Named("company", companyID), sql.Named("tag", tagUID)).Row().Scan(&owner.TargetType, &owner.TargetID, &owner.UnitID)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, nil
	}
	return &owner, err
}

// BindTag binds a tag to a target, replacing its earlier one. Taking the tag from another record needs Rebind.
func BindTag(op *operation.Operation, id string, payload api.TagBindPayload) error {
	target, err := loadTarget(op, payload.TargetType, id)
	if err != nil {
		return err
	}
	owner, err := FindTagOwner(op.Tx, op.CompanyID, payload.TagUID)
	if err != nil {
		return err
	}
	if owner != nil {
		if owner.TargetID == id {
			return nil
		}
		if err := releaseTag(op, owner, payload); err != nil {
			return err
		}
	}
	return setTag(op, target, &payload.TagUID)
}

// UnbindTag removes the tag from a target that still has it.
func UnbindTag(op *operation.Operation, id string, payload api.TagUnbindPayload) error {
	target, err := loadTarget(op, payload.TargetType, id)
	if err != nil || model.GetText(target.GetInspectable().TagUID) != payload.TagUID {
		return err
	}
	return setTag(op, target, nil)
}

func validateTagUID(tagUID string) error {
	if !tagUIDPattern.MatchString(tagUID) {
		return operation.RefuseField("tagUid", api.FieldErrorCodeInvalid, "tagUid must be 8 to 32 upper-case hex digits")
	}
	return nil
}

func refuseBoundTag(tagUID string) *operation.Refusal {
	return operation.Refuse(api.ErrorCodeTagInUse, "tagUid %s is bound to another record", tagUID).
		WithField("tagUid", api.FieldErrorCodeDuplicate)
}

func releaseTag(op *operation.Operation, owner *TagOwner, payload api.TagBindPayload) error {
	refusal := refuseBoundTag(payload.TagUID)
	if !op.Branch.ContainsUnit(owner.UnitID) {
		return refusal
	}
	target, err := loadTarget(op, owner.TargetType, owner.TargetID)
	if err != nil {
		return err
	}
	if payload.Rebind == nil || !*payload.Rebind {
		return refusal.WithRelatedRecord(target)
	}
	return setTag(op, target, nil)
}

func setTag(op *operation.Operation, target model.Target, tagUID *string) error {
	inspectable := target.GetInspectable()
	event := newTaggedEvent(inspectable.TagUID, tagUID)
	inspectable.TagUID = tagUID
	return op.Save(target, event)
}

func newTaggedEvent(oldTagUID, newTagUID *string) changeset.Event {
	return changeset.Event{Kind: api.EventKindTagged, Changes: []api.EventChange{{Field: "tagUid", OldValue: oldTagUID, NewValue: newTagUID}}}
}
