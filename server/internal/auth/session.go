package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/instant"
)

// sessionLifetime counts from sign-in or from the last refresh.
const sessionLifetime = 90 * 24 * time.Hour

func (s *Service) createSession(tx *gorm.DB, userID string, now time.Time) (string, error) {
	expiresAt := now.Add(sessionLifetime)
	session := sessionRow{
		ID: uuid.NewString(), UserID: userID, CreatedAt: instant.Format(now), ExpiresAt: instant.Format(expiresAt),
	}
	if err := tx.Create(&session).Error; err != nil {
		return "", err
	}
	return s.signToken(session, expiresAt)
}

// refreshSession extends the session. The earlier token stays valid until its own expiry, in case the response is lost.
func (s *Service) refreshSession(ctx context.Context, session sessionRow) (string, error) {
	expiresAt := s.clock.Now().Add(sessionLifetime)
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Exec("UPDATE sessions SET expires_at = ? WHERE id = ?", instant.Format(expiresAt), session.ID).Error
	})
	if err != nil {
		return "", err
	}
	return s.signToken(session, expiresAt)
}

func (s *Service) revokeSession(ctx context.Context, sessionID string) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Exec("DELETE FROM sessions WHERE id = ?", sessionID).Error
	})
}

// loadSession returns the stored session that the claims of a correctly signed token name.
func (s *Service) loadSession(ctx context.Context, claims jwt.RegisteredClaims) (sessionRow, error) {
	if jwt.NewValidator(jwt.WithTimeFunc(s.clock.Now), jwt.WithExpirationRequired()).Validate(claims) != nil {
		return sessionRow{}, newUnauthorizedError()
	}
	var session *sessionRow
	err := s.db.Read(ctx, func(tx *gorm.DB) (err error) {
		session, err = findSession(tx, claims.ID)
		return err
	})
	if err != nil {
		return sessionRow{}, err
	}
	if session == nil {
		return sessionRow{}, newUnauthorizedError()
	}
	return *session, nil
}

func (s *Service) signToken(session sessionRow, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID: session.ID, Subject: session.UserID,
		IssuedAt: jwt.NewNumericDate(s.clock.Now()), ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.secret)
}

func newUnauthorizedError() error {
	return apperror.New(apperror.Unauthenticated, api.ErrorCodeUnauthorized, "bearer token is missing, expired or revoked")
}
