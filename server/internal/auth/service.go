// Package auth signs users in by emailed code, and checks their session tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/mail"
)

// Service holds what sign-in and sessions depend on.
type Service struct {
	db     *database.DB
	clock  clockwork.Clock
	sender *mail.Sender
	logger *slog.Logger
	secret []byte
}

// NewService returns a Service that signs tokens and hashes codes with secret.
func NewService(db *database.DB, clock clockwork.Clock, sender *mail.Sender, logger *slog.Logger, secret string) *Service {
	return &Service{db: db, clock: clock, sender: sender, logger: logger, secret: []byte(secret)}
}

// DeleteExpired removes expired sessions, and the codes that no rate limit counts any longer.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.clock.Now()
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		if err := tx.Exec("DELETE FROM sessions WHERE expires_at <= ?", instant.Format(now)).Error; err != nil {
			return err
		}
		return tx.Exec("DELETE FROM sign_in_codes WHERE created_at <= ?", instant.Format(now.Add(-codeRetention))).Error
	})
}

// DeleteCredentials revokes every session and sign-in code of a user.
func DeleteCredentials(tx *gorm.DB, userID, email string) error {
	if err := tx.Exec("DELETE FROM sessions WHERE user_id = ?", userID).Error; err != nil {
		return err
	}
	return tx.Exec("DELETE FROM sign_in_codes WHERE email = ?", email).Error
}

func (s *Service) computeHMAC(message string) []byte {
	hash := hmac.New(sha256.New, s.secret)
	hash.Write([]byte(message))
	return hash.Sum(nil)
}
