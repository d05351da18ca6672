package auth

import (
	"time"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
)

type codeRow struct {
	ID                 int64
	Email              string
	CodeHash           []byte
	Language           api.Language
	FailedAttemptCount int
	CreatedAt          string `gorm:"autoCreateTime:false"`
	ExpiresAt          string
	UsedAt             *string
}

func (codeRow) TableName() string { return "sign_in_codes" }

type sessionRow struct {
	ID        string
	UserID    string
	CreatedAt string `gorm:"autoCreateTime:false"`
	ExpiresAt string
}

func (sessionRow) TableName() string { return "sessions" }

func findLatestCode(tx *gorm.DB, email string) (*codeRow, error) {
	return database.FindOne[codeRow](tx.Where("email = ?", email).Order("id DESC"))
}

func countUnusedCodes(tx *gorm.DB, email string, since time.Time) (int64, error) {
	var codeCount int64
	err := tx.Model(&codeRow{}).Where("email = ? AND used_at IS NULL AND created_at > ?", email, instant.Format(since)).
		Count(&codeCount).Error
	return codeCount, err
}

func recordFailedAttempt(tx *gorm.DB, codeID int64) error {
	return tx.Exec("UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = ?", codeID).Error
}

func markCodeUsed(tx *gorm.DB, codeID int64, now time.Time) error {
	return tx.Exec("UPDATE sign_in_codes SET used_at = ? WHERE id = ?", instant.Format(now), codeID).Error
}

// deleteUnattemptedCode keeps a code that was guessed at, or an SMTP outage would allow unlimited guesses.
func deleteUnattemptedCode(tx *gorm.DB, codeID int64) error {
	return tx.Exec("DELETE FROM sign_in_codes WHERE id = ? AND failed_attempt_count = 0", codeID).Error
}

func findSession(tx *gorm.DB, sessionID string) (*sessionRow, error) {
	return database.FindOne[sessionRow](tx.Where("id = ?", sessionID))
}
