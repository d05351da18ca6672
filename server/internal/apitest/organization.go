package apitest

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"holdfast/server/api"
)

// Today is the company's date at StartTime.
const Today = "2027-03-10"

// Organization is a running server with one company: a site with two departments. Its methods act as the admin.
type Organization struct {
	*Device
	Server                               *Server
	Company                              *Company
	SiteID, DepartmentAID, DepartmentBID string
}

// StartOrganization starts a server and creates the company and its units.
func StartOrganization(t testing.TB) *Organization {
	t.Helper()
	return Start(t).CreateOrganization()
}

// CreateOrganization creates another company with the same units.
func (s *Server) CreateOrganization() *Organization {
	s.t.Helper()
	company := s.CreateCompany()
	o := &Organization{Device: company.NewDevice(company.Admin), Server: s, Company: company}
	o.SiteID = o.Create("unit.create", Object{"name": "Site", "kind": "site"})
	o.DepartmentAID = o.Create("unit.create", Object{"name": "Dept A", "kind": "department", "parentId": o.SiteID})
	o.DepartmentBID = o.Create("unit.create", Object{"name": "Dept B", "kind": "department", "parentId": o.SiteID})
	return o
}

// AddManager returns the device of a new manager of the unit.
func (o *Organization) AddManager(unitID string) *Device {
	o.t.Helper()
	return o.Company.NewDevice(o.Company.AddMember(api.RoleManager, unitID))
}

// AddInspector returns the device of a new inspector.
func (o *Organization) AddInspector() *Device {
	o.t.Helper()
	return o.Company.NewDevice(o.Company.AddMember(api.RoleInspector, ""))
}

// BuildItem returns the payload of a harness in department A, with a unique serial, that is due on 2028-01-01.
func (o *Organization) BuildItem(overrides Object) Object {
	return Merge(Object{
		"unitId": o.DepartmentAID, "type": "ppe", "category": "fullBodyHarness", "manufacturer": "Petzl", "model": "Avao",
		"serial": uuid.NewString(), "manufacturedOn": "2020-06-01", "firstUseOn": "2027-01-01", "intervalMonths": 12,
	}, overrides)
}

// CreateItem creates the item of BuildItem.
func (o *Organization) CreateItem(overrides Object) string {
	o.t.Helper()
	return o.Create("item.create", o.BuildItem(overrides))
}

// CreateGarment creates an item of type workwear, and records its washes.
func (o *Organization) CreateGarment(washCount, washLimit int) string {
	o.t.Helper()
	itemID := o.CreateItem(Object{"type": "workwear", "category": "highVisibility", "model": "Vest", "washLimit": washLimit})
	for range washCount {
		o.Apply("item.service", itemID, Object{"reason": "wash"})
	}
	return itemID
}

// CreateWorker creates an active worker named "Ada Rossi".
func (o *Organization) CreateWorker(unitID string) string {
	o.t.Helper()
	return o.Create("worker.create", Object{"unitId": unitID, "fullName": "Ada Rossi"})
}

// CreateKit creates "Roof kit" in department A with these members.
func (o *Organization) CreateKit(memberIDs ...string) string {
	o.t.Helper()
	kitID := o.Create("kit.create", Object{"unitId": o.DepartmentAID, "name": "Roof kit"})
	for _, itemID := range memberIDs {
		o.Apply("kit.addMember", kitID, Object{"itemId": itemID})
	}
	return kitID
}

// CreateFallSystem creates "Roof line" in department A, due on 2028-01-01, with these components.
func (o *Organization) CreateFallSystem(componentIDs ...string) string {
	o.t.Helper()
	systemID := o.Create("fallSystem.create", Object{
		"unitId": o.DepartmentAID, "name": "Roof line", "kind": "horizontalLifeline", "installedOn": "2027-01-01", "intervalMonths": 12,
	})
	for _, itemID := range componentIDs {
		o.Apply("fallSystem.addComponent", systemID, Object{"itemId": itemID})
	}
	return systemID
}

// CreateStock creates a stock of shirts in size M.
func (o *Organization) CreateStock(quantity int) string {
	o.t.Helper()
	return o.Create("workwearStock.create", Object{"garmentType": "Shirt", "size": "M", "quantity": quantity})
}

// BuildInspection returns the payload of an inspection done now, whose one point agrees with the verdict.
func (o *Organization) BuildInspection(targetType api.TargetType, targetID string, verdict api.Verdict, overrides Object) Object {
	return Merge(buildFindings(targetID, verdict), Object{
		"targetType": targetType, "doneOn": o.Server.Clock.Now(), "signatureRef": uuid.NewString(), "reportRef": uuid.NewString(),
	}, overrides)
}

// InspectItem creates the inspection of BuildInspection, and returns its id.
func (o *Organization) InspectItem(itemID string, verdict api.Verdict, overrides Object) string {
	o.t.Helper()
	return o.Create("inspection.create", o.BuildInspection(api.TargetTypeItem, itemID, verdict, overrides))
}

// BuildMemberInspection returns an entry of an inspection's members.
func BuildMemberInspection(itemID string, verdict api.Verdict) Object {
	return Merge(buildFindings(itemID, verdict), Object{"id": uuid.NewString()})
}

// BuildResults returns one checklist result for each outcome.
func BuildResults(outcomes ...api.Outcome) []Object {
	results := []Object{}
	for _, outcome := range outcomes {
		results = append(results, Object{"key": "webbing", "text": "Webbing has no cuts", "outcome": outcome})
	}
	return results
}

// BuildIssue returns the payload of a workwear issue made today.
func BuildIssue(workerID, stockID string, quantity any) Object {
	return Object{"workerId": workerID, "stockId": stockID, "quantity": quantity, "issuedOn": Today}
}

// BuildHandover returns the payload of a handover made today. lines sets itemIds, kitIds or workwear.
func BuildHandover(workerID string, lines Object) Object {
	return Merge(Object{
		"workerId": workerID, "issuedOn": Today, "itemIds": []string{}, "kitIds": []string{}, "workwear": []Object{},
		"signatureRef": uuid.NewString(), "receiptRef": uuid.NewString(),
		"snapshot": api.HandoverSnapshot{
			Language: api.LanguageEn, Company: api.CompanySnapshot{Name: "Test Co", TimeZone: "Europe/Rome"},
			WorkerName: "Ada Rossi", IssuerName: "admin", Statement: "I have received the items listed.",
			Lines: []api.HandoverLine{{Type: api.HandoverLineTypeItem, Name: "Petzl Avao", Quantity: 1}},
		},
	}, lines)
}

// Merge returns the union of objects. A later value wins.
func Merge(objects ...Object) Object {
	merged := Object{}
	for _, object := range objects {
		maps.Copy(merged, object)
	}
	return merged
}

func buildFindings(targetID string, verdict api.Verdict) Object {
	outcome := api.OutcomePass
	if verdict == api.VerdictUnfit {
		outcome = api.OutcomeFail
	}
	return Object{
		"targetId": targetID, "verdict": verdict, "results": BuildResults(outcome), "clearedDefectIds": []string{}, "photos": []string{},
	}
}
