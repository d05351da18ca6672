package companies

import (
	"slices"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/rulesets"
)

type companyRow struct {
	ID        string
	Name      string
	Country   string
	TimeZone  string
	Address   *string
	CreatedBy string
	CreatedAt string `gorm:"autoCreateTime:false"`
	Version   int
	// RuleSetKey is the applied rule set, and LatestRuleSetKey the newest one for Country.
	RuleSetKey       string
	LatestRuleSetKey string
}

func (companyRow) TableName() string { return "companies" }

type membershipRow struct {
	ID              string
	CompanyID       string
	UserID          *string
	Role            api.Role
	UnitID          *string
	Status          api.MembershipStatus
	InviteCode      *string
	InviteEmail     *string
	InviteExpiresAt *string
	InvitedBy       *string
	CreatedAt       string `gorm:"autoCreateTime:false"`
	// UserName and UserEmail are joined from the users table.
	UserName  *string `gorm:"->"`
	UserEmail *string `gorm:"->"`
}

func (membershipRow) TableName() string { return "memberships" }

func findCompany(tx *gorm.DB, companyID string) (*companyRow, error) {
	return database.FindOne[companyRow](tx.Where("id = ?", companyID))
}

func queryMemberships(tx *gorm.DB) *gorm.DB {
	return tx.Model(&membershipRow{}).Select("memberships.*, users.name AS user_name, users.email AS user_email").
		Joins("LEFT JOIN users ON users.id = memberships.user_id").Order("memberships.rowid")
}

func findMembership(tx *gorm.DB, membershipID string) (*membershipRow, error) {
	return database.FindOne[membershipRow](queryMemberships(tx).Where("memberships.id = ?", membershipID))
}

func findActiveMembership(tx *gorm.DB, userID, companyID string) (*membershipRow, error) {
	return database.FindOne[membershipRow](queryMemberships(tx).
		Where("user_id = ? AND company_id = ? AND status = 'active'", userID, companyID))
}

func listActiveMemberships(tx *gorm.DB, userID string) ([]membershipRow, error) {
	var rows []membershipRow
	err := queryMemberships(tx).Where("user_id = ? AND status = 'active'", userID).Find(&rows).Error
	return rows, err
}

func updateMembershipColumns(tx *gorm.DB, membershipID string, valuesByColumn map[string]any) error {
	return tx.Model(&membershipRow{}).Where("id = ?", membershipID).Updates(valuesByColumn).Error
}

// findUnitName returns nil unless unitID names a live unit of the company.
func findUnitName(tx *gorm.DB, companyID string, unitID *string) (*string, error) {
	return database.FindOne[string](tx.Table("units").Select("name").
		Where("id = ? AND company_id = ? AND deleted_at IS NULL", unitID, companyID))
}

func (r companyRow) toAPI(tx *gorm.DB) (api.Company, error) {
	ruleSets, err := rulesets.LoadAll(tx, slices.Compact([]string{r.RuleSetKey, r.LatestRuleSetKey}))
	if err != nil {
		return api.Company{}, err
	}
	createdAt, err := instant.Parse(r.CreatedAt)
	return api.Company{
		ID: r.ID, Version: r.Version, Name: r.Name, Country: r.Country, TimeZone: r.TimeZone, Address: r.Address,
		CreatedAt: createdAt, RuleSetKey: r.RuleSetKey, RuleSets: ruleSets,
	}, err
}

func (r membershipRow) toAPI() (api.Membership, error) {
	createdAt, err := instant.Parse(r.CreatedAt)
	membership := api.Membership{
		ID: r.ID, CompanyID: r.CompanyID, UserID: r.UserID, Role: r.Role, UnitID: r.UnitID, Status: r.Status,
		Name: r.UserName, Email: r.UserEmail, CreatedAt: createdAt,
	}
	if err != nil || r.Status != api.MembershipStatusInvited {
		return membership, err
	}
	expiresAt, err := instant.Parse(*r.InviteExpiresAt)
	membership.Email, membership.InviteExpiresAt = r.InviteEmail, &expiresAt
	membership.InviteCode = new(formatInviteCode(*r.InviteCode))
	return membership, err
}

func loadCompanyMembership(tx *gorm.DB, membershipID string) (result api.CompanyMembership, err error) {
	var membership membershipRow
	if err := queryMemberships(tx).Where("memberships.id = ?", membershipID).Take(&membership).Error; err != nil {
		return result, err
	}
	var company companyRow
	if err := tx.Where("id = ?", membership.CompanyID).Take(&company).Error; err != nil {
		return result, err
	}
	if result.Company, err = company.toAPI(tx); err != nil {
		return result, err
	}
	result.Membership, err = membership.toAPI()
	return result, err
}
