package history

import (
	"encoding/json"
	"time"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/calendar"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/model"
	"holdfast/server/internal/operation"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/validation"
)

// latestFilterDate keeps the day after a filter date within four-digit years.
const latestFilterDate = "9000-01-01"

// maxBranchTargetCount is the largest branch whose activity is read record by record. A larger one has enough events to
// fill a page soon from the company's index.
const maxBranchTargetCount = 5000

const eventJSON = `json_object('id', id, 'companyId', company_id, 'mutationId', mutation_id, 'targetType', target_type,
	'targetId', target_id, 'targetLabel', target_label, 'kind', kind, 'userId', user_id,
	'actorName', (SELECT ` + model.UserNameSQL + ` FROM users WHERE users.id = user_id), 'at', at, 'receivedAt', received_at,
	'detail', nullif(detail, ''), 'reason', reason, 'changes', json(changes), 'workerId', worker_id, 'workerName', worker_name,
	'quantity', quantity, 'photoRef', photo_ref,
	'inspection', json((SELECT ` + inspectionSummaryJSON + ` FROM inspections WHERE inspections.id = events.inspection_id)))`

var (
	workwearTargetTypes = []api.EventTargetType{
		api.EventTargetTypeWorkwearStock, api.EventTargetTypeWorkwearIssue, api.EventTargetTypeHandover,
	}
	companyWideTargetTypes = []api.EventTargetType{
		api.EventTargetTypeCompany, api.EventTargetTypeChecklist, api.EventTargetTypeWorkwearStock, api.EventTargetTypeRecall,
	}
)

type eventFilter struct {
	CompanyID string `json:"companyId" validate:"uuid"`
	TargetID  string `json:"targetId" validate:"omitempty,uuid"`
	WorkerID  string `json:"workerId" validate:"omitempty,uuid"`
	Kind      string `json:"kind"`
	UserID    string `json:"userId" validate:"omitempty,uuid"`
	FromOn    string `json:"fromOn" validate:"omitempty,datetime=2006-01-02"`
	ToOn      string `json:"toOn" validate:"omitempty,datetime=2006-01-02"`
	Cursor    string `json:"cursor"`
}

// eventPage is an api.EventPage whose events are already JSON.
type eventPage struct {
	Events     []json.RawMessage `json:"events"`
	NextCursor *string           `json:"nextCursor"`
}

func listEvents(tx *gorm.DB, userID string, filter eventFilter) (*eventPage, error) {
	if err := validation.ValidateStruct(filter); err != nil {
		return nil, err
	}
	if filter.Kind != "" && !api.EventKind(filter.Kind).Valid() {
		return nil, operation.RefuseField("kind", api.FieldErrorCodeInvalid, "kind must be an EventKind")
	}
	actor, err := policy.LoadActor(tx, userID, filter.CompanyID)
	if err != nil {
		return nil, err
	}
	err = operation.GetFirstError(requireReadable(tx, actor, filter.TargetID), requireReadable(tx, actor, filter.WorkerID))
	if err != nil {
		return nil, err
	}
	query := tx.Table("events").Select("at, position, " + eventJSON + " AS record").Scopes(ScopeToReadableEvents(actor))
	var branchTargetIDs []string
	if actor.IsBranchLimited() && filter.TargetID == "" && filter.WorkerID == "" {
		if branchTargetIDs, err = listSmallBranchTargetIDs(tx, actor); err != nil {
			return nil, err
		}
	}
	if query, err = filterByTime(tx, filterByRecord(query, filter, branchTargetIDs), filter); err != nil {
		return nil, err
	}
	var page eventPage
	page.Events, page.NextCursor, err = readPage(query.Order("at DESC, position DESC"))
	return &page, err
}

// ScopeToReadableEvents scopes an event by its target's current unit, so a record's whole history moves with it.
// It does not restrict the company.
func ScopeToReadableEvents(actor policy.Actor) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if !actor.HasPermission(policy.ManageMembers) {
			query = query.Where("target_type <> ?", api.EventTargetTypeMembership)
		}
		if !actor.HasPermission(policy.ReadWorkwear) {
			query = query.Where("target_type NOT IN ?", workwearTargetTypes)
		}
		if actor.IsBranchLimited() {
			branchCondition, branchArgs := actor.BuildBranchCondition("(SELECT unit_id FROM record_scopes WHERE record_scopes.id = target_id)")
			query = query.Where("(target_type IN ? OR "+branchCondition+")", append([]any{companyWideTargetTypes}, branchArgs...)...)
		}
		return query
	}
}

// listSmallBranchTargetIDs returns the records whose events a manager may read, deleted ones included, or nil if there
// are more than maxBranchTargetCount. The company-wide tables are those of companyWideTargetTypes.
func listSmallBranchTargetIDs(tx *gorm.DB, actor policy.Actor) ([]string, error) {
	branchRecords := tx.Table("record_scopes").Select("id").Where("likely(company_id = ?)", actor.CompanyID).Scopes(actor.ScopeToBranch("unit_id"))
	var ids []string
	err := tx.Raw(`SELECT @company UNION ALL SELECT id FROM checklists WHERE company_id = @company
		UNION ALL SELECT id FROM workwear_stocks WHERE company_id = @company
		UNION ALL SELECT id FROM recalls WHERE company_id = @company UNION ALL @branchRecords LIMIT @limit`,
		map[string]any{"company": actor.CompanyID, "branchRecords": branchRecords, "limit": maxBranchTargetCount + 1}).Scan(&ids).Error
	if err != nil || len(ids) > maxBranchTargetCount {
		return nil, err
	}
	return ids, nil
}

// filterByRecord takes nil targetIDs for any target.
func filterByRecord(query *gorm.DB, filter eventFilter, targetIDs []string) *gorm.DB {
	companyCondition := "company_id = ?"
	if filter.TargetID != "" || filter.WorkerID != "" || targetIDs != nil {
		// The unary plus keeps the planner off the company's index, which would scan every event.
		companyCondition = "+company_id = ?"
	}
	query = query.Where(companyCondition, filter.CompanyID)
	if targetIDs != nil {
		query = query.Where("target_id IN ?", targetIDs)
	}
	if filter.TargetID != "" {
		query = query.Where("target_id = ?", filter.TargetID)
	}
	if filter.WorkerID != "" {
		query = query.Where("(worker_id = ? OR target_id = ?)", filter.WorkerID, filter.WorkerID)
	}
	if filter.Kind != "" {
		query = query.Where("kind = ?", filter.Kind)
	}
	if filter.UserID != "" {
		query = query.Where("user_id = ?", filter.UserID)
	}
	return query
}

func filterByTime(tx, query *gorm.DB, filter eventFilter) (*gorm.DB, error) {
	location, err := operation.LoadLocation(tx, filter.CompanyID)
	if err != nil {
		return nil, err
	}
	query = query.Scopes(ScopeToPeriod("at", filter.FromOn, filter.ToOn, location))
	if filter.Cursor == "" {
		return query, nil
	}
	position, err := decodeCursor(filter.Cursor)
	return query.Where("(at, position) < (?, ?)", position.At, position.Position), err
}

// ScopeToPeriod keeps the rows whose instantColumn falls on a date from fromOn to toOn in location. An empty date
// sets no bound. instantColumn is SQL text and must never come from a request.
func ScopeToPeriod(instantColumn, fromOn, toOn string, location *time.Location) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if fromOn != "" {
			query = query.Where(instantColumn+" >= ?", instant.Format(calendar.GetStartOfDay(fromOn, location)))
		}
		if toOn != "" {
			endOn := calendar.AddDays(min(toOn, latestFilterDate), 1)
			query = query.Where(instantColumn+" < ?", instant.Format(calendar.GetStartOfDay(endOn, location)))
		}
		return query
	}
}
