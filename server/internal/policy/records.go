package policy

import "gorm.io/gorm"

// SelectLiveRecords returns the rows of table that are in the actor's scope and not deleted. table is SQL text, and
// has an index on unit_id.
func (a Actor) SelectLiveRecords(tx *gorm.DB, table string) *gorm.DB {
	companyCondition := "company_id = ?"
	if a.IsBranchLimited() {
		// The unary plus keeps the planner on the unit's index, so that the cost follows the branch and not the company.
		companyCondition = "+company_id = ?"
	}
	return tx.Table(table).Where(companyCondition+" AND deleted_at IS NULL", a.CompanyID).Scopes(a.ScopeToBranch("unit_id"))
}
