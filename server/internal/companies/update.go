package companies

import (
	"time"

	"holdfast/server/api"
	"holdfast/server/internal/changeset"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
)

type editableFields struct {
	Name     string  `json:"name" validate:"required"`
	Country  string  `json:"country" validate:"required"`
	TimeZone string  `json:"timeZone" validate:"required"`
	Address  *string `json:"address"`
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

// UpdateCompany edits the actor's company.
func UpdateCompany(op *operation.Operation, id string, patch operation.Patch) error {
	company := &editableCompany{Record: model.Record{ID: id, CompanyID: id}}
	if err := op.RequireInScope(company); err != nil {
		return err
	}
	err := op.Tx.Raw("SELECT name, country, time_zone, address, version FROM companies WHERE id = ?", id).
		Row().Scan(&company.Name, &company.Country, &company.TimeZone, &company.Address, &company.Version)
	if err != nil {
		return err
	}
	changes, err := operation.ApplyPatch(op, company, &company.editableFields, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if op.Location, err = time.LoadLocation(company.TimeZone); err != nil {
		return err
	}
	err = op.Tx.Exec("UPDATE companies SET name = ?, country = ?, time_zone = ?, address = ?, version = ?, sequence = ? WHERE id = ?",
		company.Name, company.Country, company.TimeZone, company.Address, company.Version, op.AllocateSequence(), id).Error
	if err != nil {
		return err
	}
	return op.RecordEventOn(company, changeset.Event{Kind: api.EventKindEdited, Changes: changes})
}
