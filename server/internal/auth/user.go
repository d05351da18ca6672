package auth

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/users"
)

// upsertUser returns the user with this address, creating it if needed, and records the sign-in language.
func (s *Service) upsertUser(tx *gorm.DB, email string, language api.Language, now time.Time) (users.User, error) {
	user, err := users.FindByEmail(tx, email)
	if err != nil {
		return users.User{}, err
	}
	if user != nil {
		return *user, tx.Exec("UPDATE users SET sign_in_language = ? WHERE id = ?", language, user.ID).Error
	}
	// A deleted account keeps its id, so the address then moves on to its next one.
	for generation := 0; ; generation++ {
		userID := s.deriveUserID(email, generation)
		result := tx.Exec(`INSERT INTO users (id, email, sign_in_language, created_at) VALUES (?, ?, ?, ?)
			ON CONFLICT (id) DO NOTHING`, userID, email, language, instant.Format(now))
		if result.Error != nil {
			return users.User{}, result.Error
		}
		if result.RowsAffected == 1 {
			return users.Load(tx, userID)
		}
	}
}

// deriveUserID gives an address the same id again after a restore from a backup that predates the account.
// Phones store pending work by user id, so a new id would strand it. The key keeps the id from revealing the address.
func (s *Service) deriveUserID(email string, generation int) string {
	return uuid.NewSHA1(uuid.Nil, s.computeHMAC(fmt.Sprintf("user-id:%d:%s", generation, email))).String()
}
