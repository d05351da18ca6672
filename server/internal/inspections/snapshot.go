package inspections

import (
	"holdfast/server/api"
	"holdfast/server/internal/calendar"
	"holdfast/server/internal/duedate"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/rulesets"
)

// buildSnapshot describes the current state for a client that sent no snapshot. Call it before the target's dates change.
func buildSnapshot(op *operation.Operation, record *inspection, target model.Target, clearedDefects []api.Defect) (*api.InspectionSnapshot, error) {
	snapshot := &api.InspectionSnapshot{ClearedDefects: clearedDefects, AbsentMembers: []api.AbsentMemberSnapshot{}}
	company, inspector := &snapshot.Company, &snapshot.Inspector
	err := op.Tx.Raw(`SELECT companies.name, address, time_zone, `+model.UserNameSQL+`, firm, qualification,
		qualification_expires_on, coalesce(language, 'en') FROM companies, users WHERE companies.id = ? AND users.id = ?`,
		op.CompanyID, op.UserID).Row().Scan(&company.Name, &company.Address, &company.TimeZone, &inspector.Name,
		&inspector.Firm, &inspector.Qualification, &inspector.QualificationExpiresOn, &snapshot.Language)
	if err != nil {
		return nil, err
	}
	ruleSetLabel, err := rulesets.GetAppliedLabel(op.Tx, op.CompanyID, snapshot.Language)
	if err != nil {
		return nil, err
	}
	snapshot.RuleSetVersion = &ruleSetLabel
	if snapshot.Target, err = buildTargetSnapshot(op, target); err != nil {
		return nil, err
	}
	if equipment, ok := target.(model.Equipment); ok {
		schedule := equipment.GetSchedule()
		snapshot.PreviousInspectedOn = duedate.GetLatestInspectedOn(schedule)
		schedule.LastInspectedOn = new(calendar.GetDateInZone(record.EffectiveAt, op.Location))
		snapshot.NextDueOn = new(duedate.ComputeNextDueOn(schedule))
	}
	for _, itemID := range record.AbsentMemberIDs {
		item, err := operation.LoadIncludingDeleted[model.Item](op, itemID)
		if err != nil {
			return nil, err
		}
		snapshot.AbsentMembers = append(snapshot.AbsentMembers, api.AbsentMemberSnapshot{ID: itemID, Name: item.GetName(), Serial: item.Serial})
	}
	return snapshot, nil
}

func buildTargetSnapshot(op *operation.Operation, target model.Target) (api.TargetSnapshot, error) {
	var snapshot api.TargetSnapshot
	var holderWorkerID *string
	switch target := target.(type) {
	case *model.Item:
		holderWorkerID = target.HolderWorkerID
		snapshot = api.TargetSnapshot{
			Name: target.GetName(), Category: &target.Category, Manufacturer: &target.Manufacturer, Model: &target.Model,
			Serial: &target.Serial, BatchNumber: target.BatchNumber, ManufacturedOn: &target.ManufacturedOn,
			PurchasedOn: target.PurchasedOn, FirstUseOn: target.FirstUseOn, ExpiresOn: target.ExpiresOn,
			IntervalMonths: &target.IntervalMonths,
		}
	case *model.FallSystem:
		snapshot = api.TargetSnapshot{
			Name: target.Name, Category: new(string(target.Kind)), InstalledOn: &target.InstalledOn,
			IntervalMonths: &target.IntervalMonths, LocationNote: target.LocationNote,
		}
	case *model.Kit:
		holderWorkerID = target.HolderWorkerID
		snapshot = api.TargetSnapshot{Name: target.Name, Serial: target.Code}
	}
	snapshot.TagUID = target.GetInspectable().TagUID
	// The actor can read a member's snapshot through its parent, so it must not name another branch's unit or worker.
	if !op.Branch.ContainsUnit(target.GetIdentity().UnitID) {
		return snapshot, nil
	}
	err := op.Tx.Raw("SELECT (SELECT name FROM units WHERE id = ?), (SELECT full_name FROM workers WHERE id = ?)",
		target.GetIdentity().UnitID, holderWorkerID).Row().Scan(&snapshot.UnitName, &snapshot.HolderName)
	return snapshot, err
}
