package export

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/calendar"
	"holdfast/server/internal/history"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/register"
	"holdfast/server/internal/validation"
)

// targetUnitSQL is the current unit of the record that a row's target_id names.
const targetUnitSQL = "(SELECT unit_id FROM record_scopes WHERE record_scopes.id = target_id)"

type request struct {
	UserID    string
	CompanyID string       `json:"companyId" validate:"uuid"`
	Language  api.Language `json:"language" validate:"oneof=en it"`
	UnitID    string       `json:"unitId" validate:"omitempty,uuid"`
	FromOn    string       `json:"fromOn" validate:"omitempty,datetime=2006-01-02"`
	ToOn      string       `json:"toOn" validate:"omitempty,datetime=2006-01-02"`
}

func (r request) validate() error {
	if err := validation.ValidateStruct(r); err != nil {
		return err
	}
	if r.ToOn != "" && r.ToOn < r.FromOn {
		return apperror.NewInvalidField("toOn", api.FieldErrorCodeReversedRange, "toOn %s is before fromOn %s", r.ToOn, r.FromOn)
	}
	return nil
}

// selection is an authorized request on one snapshot of the database.
type selection struct {
	tx       *gorm.DB
	actor    policy.Actor
	language api.Language
	// unitID is the root of the selected units. When it is empty, they are all that the actor may read.
	unitID       string
	fromOn, toOn string
	// now is in the company's time zone.
	now           time.Time
	unitPathsByID map[string]string
}

func loadSelection(tx *gorm.DB, request request, now time.Time) (*selection, error) {
	actor, err := policy.LoadActor(tx, request.UserID, request.CompanyID)
	if err != nil {
		return nil, err
	}
	location, err := operation.LoadLocation(tx, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	unitPathsByID, err := loadUnitPaths(tx, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	branch, err := actor.LoadBranch(tx)
	if err != nil {
		return nil, err
	}
	if _, isKnown := unitPathsByID[request.UnitID]; request.UnitID != "" && (!isKnown || !branch.ContainsUnit(request.UnitID)) {
		return nil, apperror.New(apperror.Forbidden, api.ErrorCodeForbidden, "unitId %s is outside the caller's scope", request.UnitID)
	}
	return &selection{
		tx: tx, actor: actor, language: request.Language, unitID: request.UnitID, fromOn: request.FromOn, toOn: request.ToOn,
		now: now.In(location), unitPathsByID: unitPathsByID,
	}, nil
}

// loadUnitPaths includes deleted units, which still have events.
func loadUnitPaths(tx *gorm.DB, companyID string) (map[string]string, error) {
	unitsByID, err := loadByID[model.Unit](tx.Where("company_id = ?", companyID))
	pathsByID := make(map[string]string, len(unitsByID))
	for id, unit := range unitsByID {
		var names []string
		for ; unit != nil; unit = unitsByID[model.GetText(unit.ParentID)] {
			names = append(names, unit.Name)
		}
		slices.Reverse(names)
		pathsByID[id] = register.FormatUnitPath(names)
	}
	return pathsByID, err
}

// selectRecords returns the rows of a synced table that are in the selected units.
func (s *selection) selectRecords(table string) *gorm.DB {
	return s.tx.Table(table).Where(table+".company_id = ? AND "+table+".deleted_at IS NULL", s.actor.CompanyID).
		Scopes(s.scopeToUnits(table + ".unit_id"))
}

func (s *selection) scopeToUnits(unitColumn string) func(*gorm.DB) *gorm.DB {
	if s.unitID == "" {
		return s.actor.ScopeToBranch(unitColumn)
	}
	return policy.ScopeToUnit(unitColumn, s.unitID)
}

func (s *selection) scopeToPeriod(instantColumn string) func(*gorm.DB) *gorm.DB {
	return history.ScopeToPeriod(instantColumn, s.fromOn, s.toOn, s.now.Location())
}

func (s *selection) getToday() string {
	return calendar.GetDateInZone(s.now, s.now.Location())
}

// parseLocalTime returns a stored instant in the company's time zone.
func (s *selection) parseLocalTime(text string) time.Time {
	// The server wrote the text with instant.Format, so parsing cannot fail.
	parsed, _ := instant.Parse(text)
	return parsed.In(s.now.Location())
}

func loadByID[Row any, Entity interface {
	*Row
	model.Entity
}](query *gorm.DB) (map[string]Entity, error) {
	var entities []Entity
	err := query.Find(&entities).Error
	entitiesByID := make(map[string]Entity, len(entities))
	for _, entity := range entities {
		entitiesByID[entity.GetRecord().ID] = entity
	}
	return entitiesByID, err
}
