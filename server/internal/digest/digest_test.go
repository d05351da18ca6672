package digest_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/smtptest"
)

const week = 7 * 24 * time.Hour

// firstWeekStart is Monday 15 March, 07:00 in Europe/Rome.
var firstWeekStart = time.Date(2027, time.March, 15, 6, 0, 0, 0, time.UTC)

var overdueItem = apitest.Object{"firstUseOn": "2026-03-14"}

func runDigestAt(t *testing.T, org *apitest.Organization, at time.Time) {
	org.Server.Clock.Advance(at.Sub(org.Server.Clock.Now()))
	require.NoError(t, org.Server.RunJob("digest"))
}

// listDigests returns the mails to a member after the first, which held the sign-in code.
func listDigests(org *apitest.Organization, device *apitest.Device) []smtptest.Message {
	return org.Server.SMTP.ListMessages(device.Email)[1:]
}

func getOnlyDigest(t *testing.T, org *apitest.Organization, device *apitest.Device) smtptest.Message {
	digests := listDigests(org, device)
	require.Len(t, digests, 1)
	return digests[0]
}

func TestDigestListsOverdueThenDueEquipment(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateItem(apitest.Object{"serial": "LAST-DAY", "firstUseOn": "2026-04-14"})
	org.CreateItem(apitest.Object{"serial": "TOO-FAR", "firstUseOn": "2026-04-15"})
	org.CreateItem(apitest.Object{"serial": "TODAY", "firstUseOn": "2026-03-15"})
	org.CreateItem(apitest.Object{"serial": "YESTERDAY", "firstUseOn": "2026-03-14"})
	org.CreateItem(apitest.Object{"serial": "EXPIRING", "expiresOn": "2027-04-01"})
	org.Edit("fallSystem.update", org.CreateFallSystem(), apitest.Object{"intervalMonths": 1})

	runDigestAt(t, org, firstWeekStart)

	digest := getOnlyDigest(t, org, org.Device)
	assert.Equal(t, "Test Co: 2 overdue, 3 due soon", digest.Subject)
	assert.Contains(t, digest.Text, `
Overdue, do not use (2)
- Roof line (Inspection · Dept A): 1 Feb 2027
- Petzl Avao · YESTERDAY (Inspection · Dept A): 14 Mar 2027

Due by 14 Apr 2027 (3)
- Petzl Avao · TODAY (Inspection · Dept A): 15 Mar 2027
- Petzl Avao · EXPIRING (Expiry · Dept A): 1 Apr 2027
- Petzl Avao · LAST-DAY (Inspection · Dept A): 14 Apr 2027
`)
}

func TestDigestIsNotSentForRetiredDeletedOutOfServiceOrForeignEquipment(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.Apply("item.retire", org.CreateItem(overdueItem), apitest.Object{"reason": "endOfLife"})
	org.Apply("item.quarantine", org.CreateItem(overdueItem), apitest.Object{"reason": "damage"})
	org.Edit("item.delete", org.CreateItem(overdueItem), nil)
	org.Server.CreateOrganization().CreateItem(overdueItem)

	runDigestAt(t, org, firstWeekStart)

	assert.Empty(t, listDigests(org, org.Device))
}

func TestDigestOmitsTheComponentsOfASystemThatIsOutOfService(t *testing.T) {
	org := apitest.StartOrganization(t)
	systemID := org.CreateFallSystem(org.CreateItem(apitest.Object{"firstUseOn": "2026-04-01"}))
	org.Apply("fallSystem.quarantine", systemID, apitest.Object{"reason": "damage"})

	runDigestAt(t, org, firstWeekStart)

	assert.Empty(t, listDigests(org, org.Device))
}

func TestDigestListsADueComponentOfAnOverdueSystemAsOverdue(t *testing.T) {
	org := apitest.StartOrganization(t)
	systemID := org.CreateFallSystem(org.CreateItem(apitest.Object{"firstUseOn": "2026-04-01"}))
	org.Edit("fallSystem.update", systemID, apitest.Object{"intervalMonths": 1})

	runDigestAt(t, org, firstWeekStart)

	assert.Equal(t, "Test Co: 2 overdue, 0 due soon", getOnlyDigest(t, org, org.Device).Subject)
}

func TestDigestUsesTheRecipientsReminderDays(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.Patch("/me", apitest.Object{"reminderDays": 365}).RequireStatus(http.StatusOK)
	org.CreateItem(nil)

	runDigestAt(t, org, firstWeekStart)

	assert.Equal(t, "Test Co: 0 overdue, 1 due soon", getOnlyDigest(t, org, org.Device).Subject)
}

func TestDigestOfAManagerCoversOnlyTheirBranch(t *testing.T) {
	org := apitest.StartOrganization(t)
	manager := org.AddManager(org.DepartmentBID)
	org.CreateItem(overdueItem)
	org.Edit("fallSystem.update", org.CreateFallSystem(), apitest.Object{"intervalMonths": 1})
	org.CreateItem(apitest.Merge(overdueItem, apitest.Object{"unitId": org.Company.CreateUnit("Roof", org.DepartmentBID)}))

	runDigestAt(t, org, firstWeekStart)

	digest := getOnlyDigest(t, org, manager)
	assert.Equal(t, "Test Co: 1 overdue, 0 due soon", digest.Subject)
	assert.NotContains(t, digest.Text, "Dept A")
}

func TestDigestSkipsInspectorsRemovedMembersAndUsersWhoTurnedItOff(t *testing.T) {
	org := apitest.StartOrganization(t)
	inspector, removedManager := org.AddInspector(), org.AddManager(org.SiteID)
	org.Delete("/memberships/" + removedManager.MembershipID).RequireStatus(http.StatusNoContent)
	org.Patch("/me", apitest.Object{"weeklyDigest": false}).RequireStatus(http.StatusOK)
	org.CreateItem(overdueItem)

	runDigestAt(t, org, firstWeekStart)

	for _, device := range []*apitest.Device{inspector, removedManager, org.Device} {
		assert.Empty(t, listDigests(org, device))
	}
}

func TestDigestWaitsForMondayMorningInTheCompanyTimeZone(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateItem(overdueItem)

	runDigestAt(t, org, firstWeekStart.Add(-time.Second))
	assert.Empty(t, listDigests(org, org.Device))
	runDigestAt(t, org, firstWeekStart)
	assert.Len(t, listDigests(org, org.Device), 1)
}

func TestDigestIsSentOnceAWeekAcrossRestarts(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateItem(overdueItem)
	runDigestAt(t, org, firstWeekStart)

	org.Server.Restart()

	runDigestAt(t, org, firstWeekStart.Add(week-time.Second))
	assert.Len(t, listDigests(org, org.Device), 1)
	runDigestAt(t, org, firstWeekStart.Add(week))
	assert.Len(t, listDigests(org, org.Device), 2)
}

func TestDigestIsSentLateWhenTheServerWasDownOnMonday(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateItem(overdueItem)

	runDigestAt(t, org, firstWeekStart.AddDate(0, 0, 2))

	assert.Contains(t, getOnlyDigest(t, org, org.Device).Text, "as of 17 Mar 2027")
}

func TestDigestIsNotSentMidweekAfterAMondayWithNothingDue(t *testing.T) {
	org := apitest.StartOrganization(t)
	runDigestAt(t, org, firstWeekStart)
	org.CreateItem(overdueItem)

	runDigestAt(t, org, firstWeekStart.AddDate(0, 0, 2))

	assert.Empty(t, listDigests(org, org.Device))
}

func TestDigestIsRetriedOnlyAfterATemporarySMTPFailure(t *testing.T) {
	for expectedDigestCount, smtpError := range map[int]*smtp.SMTPError{
		1: {Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "unavailable"},
		0: {Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"},
	} {
		org := apitest.StartOrganization(t)
		org.CreateItem(overdueItem)
		org.Server.Clock.Advance(week)
		org.Server.SMTP.SetRecipientError(smtpError)
		require.Error(t, org.Server.RunJob("digest"))
		org.Server.SMTP.SetRecipientError(nil)

		require.NoError(t, org.Server.RunJob("digest"))

		assert.Len(t, listDigests(org, org.Device), expectedDigestCount)
	}
}

func TestDigestListsTwentyFiveRowsAndCountsTheRest(t *testing.T) {
	org := apitest.StartOrganization(t)
	for range 27 {
		org.CreateItem(overdueItem)
	}

	runDigestAt(t, org, firstWeekStart)

	digest := getOnlyDigest(t, org, org.Device)
	assert.Equal(t, 25, strings.Count(digest.Text, "Petzl Avao"))
	assert.Contains(t, digest.Text, "2 more in the app.")
}

func TestDigestIsWrittenInTheRecipientsLanguage(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.Patch("/me", apitest.Object{"language": api.LanguageIt}).RequireStatus(http.StatusOK)
	org.CreateItem(overdueItem)

	runDigestAt(t, org, firstWeekStart)

	digest := getOnlyDigest(t, org, org.Device)
	assert.Equal(t, "Test Co: 1 in ritardo, 0 in scadenza", digest.Subject)
	assert.Contains(t, digest.HTML, "14 mar 2027")
}

func TestDigestListsAGarmentPastItsWashLimitAsOverdue(t *testing.T) {
	org := apitest.StartOrganization(t)
	org.CreateGarment(2, 2)
	org.CreateGarment(3, 2)

	runDigestAt(t, org, firstWeekStart)

	assert.Regexp(t, `Overdue, do not use \(1\)\n- Petzl Vest · \S+ \(Wash limit · .*\): 3 of 2 washes`, getOnlyDigest(t, org, org.Device).Text)
}
