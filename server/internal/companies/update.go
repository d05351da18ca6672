package companies

import (
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/rulesets"
)

type editableFields struct {
	Name       string  `json:"name" validate:"required"`
	Country    string  `json:"country" validate:"required"`
	TimeZone   string  `json:"timeZone" validate:"required"`
	Address    *string `json:"address"`
	RuleSetKey string  `json:"ruleSetKey" validate:"required"`
}

// editableCompany presents a company as a record of itself.
type editableCompany struct {
	model.Record
	model.Versioned
	editableFields
}

func (c *editableCompany) GetIdentity() model.Identity {
	return model.Identity{Type: api.EventTargetTypeCompany, Label: c.Name}
}

// UpdateCompany edits the actor's company. A new country brings its latest rule set with it.
func UpdateCompany(op *operation.Operation, id string, patch operation.Patch) error {
	company := &editableCompany{Record: model.Record{ID: id, CompanyID: id}}
	if err := op.RequireInScope(company); err != nil {
		return err
	}
	err := op.Tx.Raw("SELECT name, country, time_zone, address, rule_set_key, version FROM companies WHERE id = ?", id).
		Row().Scan(&company.Name, &company.Country, &company.TimeZone, &company.Address, &company.RuleSetKey, &company.Version)
	if err != nil {
		return err
	}
	previous := company.editableFields
	changes, err := operation.ApplyPatch(op, company, &company.editableFields, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if op.Location, err = time.LoadLocation(company.TimeZone); err != nil {
		return err
	}
	latestRuleSetKey, err := rulesets.FindLatestKey(op.Tx, company.Country)
	if err != nil {
		return err
	}
	if company.Country != previous.Country {
		company.RuleSetKey = latestRuleSetKey
	} else if err := validateRuleSetChange(op, previous.RuleSetKey, company.RuleSetKey, latestRuleSetKey); err != nil {
		return err
	}
	err = op.Tx.Exec(`UPDATE companies SET name = ?, country = ?, time_zone = ?, address = ?, rule_set_key = ?,
		latest_rule_set_key = ?, version = ?, sequence = ? WHERE id = ?`, company.Name, company.Country, company.TimeZone,
		company.Address, company.RuleSetKey, latestRuleSetKey, company.Version, op.AllocateSequence(), id).Error
	if err != nil {
		return err
	}
	return op.RecordEventOn(company, changeset.Event{Kind: api.EventKindEdited, Changes: changes})
}

func validateRuleSetChange(op *operation.Operation, appliedKey, requestedKey, latestKey string) error {
	if requestedKey == appliedKey {
		return nil
	}
	isUpgrade, err := rulesets.IsUpgrade(op.Tx, appliedKey, requestedKey, latestKey)
	if err != nil || isUpgrade {
		return err
	}
	return operation.RefuseField("ruleSetKey", api.FieldErrorCodeInvalid,
		"ruleSetKey must be a newer rule set of the company's country, such as %s, got %s", latestKey, requestedKey)
}
