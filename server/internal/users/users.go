// Package users stores user accounts.
package users

import (
	"strings"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/database"
)

// User is a row of the users table.
type User struct {
	ID string
	// Email is nil once the account is deleted.
	Email                  *string
	Name                   *string
	Firm                   *string
	Qualification          *string
	QualificationExpiresOn *string
	Language               *api.Language
	SignInLanguage         api.Language
	ReminderDays           int
	WeeklyDigest           bool
}

// NormalizeEmail returns the form in which addresses are stored, compared and mailed to.
func NormalizeEmail(email string) string {
	return strings.ToLower(email)
}

// Load returns the user with this id, which must exist.
func Load(tx *gorm.DB, userID string) (User, error) {
	var user User
	err := tx.Where("id = ?", userID).Take(&user).Error
	return user, err
}

// FindByEmail returns the user with this normalized address, or nil.
func FindByEmail(tx *gorm.DB, email string) (*User, error) {
	return database.FindOne[User](tx.Where("email = ?", email))
}

// GetMailLanguage returns the chosen language, or else that of the phone at the last sign-in.
func (u User) GetMailLanguage() api.Language {
	if u.Language != nil {
		return *u.Language
	}
	return u.SignInLanguage
}

// GetEmail returns the address, which is empty for a deleted account.
func (u User) GetEmail() string {
	if u.Email == nil {
		return ""
	}
	return *u.Email
}

// ToAPI returns the user's own view of the account.
func (u User) ToAPI() api.User {
	return api.User{
		ID: u.ID, Email: u.GetEmail(), Name: u.Name, Firm: u.Firm, Qualification: u.Qualification,
		QualificationExpiresOn: u.QualificationExpiresOn, Language: u.Language, ReminderDays: u.ReminderDays,
		WeeklyDigest: u.WeeklyDigest,
	}
}
