package inspections

import (
	"fmt"
	"slices"

	"holdfast/server/api"
	"holdfast/server/internal/operation"
)

// validateInspection checks the payload against itself. No current state takes part, so a signed inspection that was
// valid on the phone is valid here.
func validateInspection(payload api.InspectionCreatePayload) error {
	if err := operation.GetFirstError(operation.ValidateInstant("doneOn", payload.DoneOn), validateMembers(payload)); err != nil {
		return err
	}
	if payload.Verdict == api.VerdictFit && hasFailedMember(payload) {
		return refuseVerdict("verdict", "a member is unfit or absent")
	}
	if payload.TargetType == api.TargetTypeKit && len(payload.Results) == 0 {
		return nil
	}
	return validateVerdict("verdict", payload.Verdict, payload.Results)
}

func validateMembers(payload api.InspectionCreatePayload) error {
	memberCount := len(payload.Members) + len(payload.AbsentMemberIds)
	if payload.TargetType == api.TargetTypeItem && memberCount > 0 {
		return operation.RefuseField("members", api.FieldErrorCodeInvalid, "an item has no members, got %d", memberCount)
	}
	if payload.TargetType == api.TargetTypeKit && memberCount == 0 {
		return operation.Refuse(api.ErrorCodeKitEmpty, "a kit inspection needs members or absentMemberIds")
	}
	seenItemIDs := slices.Clone(payload.AbsentMemberIds)
	for index, member := range payload.Members {
		if slices.Contains(seenItemIDs, member.TargetID) {
			field := fmt.Sprintf("members[%d].targetId", index)
			return operation.RefuseField(field, api.FieldErrorCodeDuplicate, "%s repeats item %s", field, member.TargetID)
		}
		seenItemIDs = append(seenItemIDs, member.TargetID)
		if err := validateVerdict(fmt.Sprintf("members[%d].verdict", index), member.Verdict, member.Results); err != nil {
			return err
		}
	}
	return nil
}

func validateVerdict(field string, verdict api.Verdict, results []api.InspectionResult) error {
	switch {
	case verdict == api.VerdictUnfit:
		return nil
	case hasOutcome(results, api.OutcomeFail):
		return refuseVerdict(field, "a point failed")
	case !hasOutcome(results, api.OutcomePass):
		return refuseVerdict(field, "no point passed")
	default:
		return nil
	}
}

func refuseVerdict(field, cause string) error {
	return operation.Refuse(api.ErrorCodeVerdictMismatch, "%s must be unfit, because %s", field, cause).
		WithField(field, api.FieldErrorCodeInvalid)
}

func hasOutcome(results []api.InspectionResult, outcome api.Outcome) bool {
	return slices.ContainsFunc(results, func(result api.InspectionResult) bool { return result.Outcome == outcome })
}

func hasFailedMember(payload api.InspectionCreatePayload) bool {
	return len(payload.AbsentMemberIds) > 0 ||
		slices.ContainsFunc(payload.Members, func(member api.MemberInspection) bool { return member.Verdict == api.VerdictUnfit })
}
