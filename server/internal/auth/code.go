package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"holdfast/server/api"
	"holdfast/server/internal/apperror"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/mail"
	"holdfast/server/internal/users"
)

const (
	codeLifetime          = 10 * time.Minute
	codeRetention         = 24 * time.Hour
	codeValueCount        = 1_000_000
	maxFailedAttemptCount = 5
)

// codeRateLimits count the codes of one address that were never used. They allow at most 100 guesses a day.
var codeRateLimits = []struct {
	window       time.Duration
	maxCodeCount int64
}{{15 * time.Minute, 5}, {codeRetention, 20}}

// requestCode mails a new code, which supersedes the earlier ones of the address.
func (s *Service) requestCode(ctx context.Context, request api.RequestCodeRequest) error {
	code, err := generateCode()
	if err != nil {
		return err
	}
	now := s.clock.Now()
	email := users.NormalizeEmail(request.Email)
	row := codeRow{
		Email: email, CodeHash: s.hashCode(email, code),
		CreatedAt: instant.Format(now), ExpiresAt: instant.Format(now.Add(codeLifetime)),
	}
	err = s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if err := checkCodeRateLimits(tx, email, now); err != nil {
			return err
		}
		if row.Language, err = selectLanguage(tx, email, request.Language); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return err
	}
	if sendErr := s.sender.Send(ctx, buildCodeMessage(email, code, row.Language)); sendErr != nil {
		return s.withdrawCode(ctx, row.ID, sendErr)
	}
	return nil
}

// withdrawCode deletes a code that was not sent, so that it neither counts against the rate limit nor supersedes
// an earlier code. It returns the error for the client.
func (s *Service) withdrawCode(ctx context.Context, codeID int64, sendErr error) error {
	s.logger.Error("sign-in code was not sent", "error", sendErr)
	if err := s.db.Write(ctx, func(tx *gorm.DB) error { return deleteUnattemptedCode(tx, codeID) }); err != nil {
		return err
	}
	if errors.Is(sendErr, mail.ErrRecipientRejected) {
		return apperror.NewInvalidField("email", api.FieldErrorCodeInvalid, "the mail server rejected this address")
	}
	return apperror.New(apperror.Unavailable, api.ErrorCodeMailUnavailable, "the mail server did not accept the message")
}

// verifyCode exchanges the latest code of an address for a session. The first sign-in creates the user.
func (s *Service) verifyCode(ctx context.Context, request api.VerifyCodeRequest) (api.Session, error) {
	now := s.clock.Now()
	email := users.NormalizeEmail(request.Email)
	var session *api.Session
	// A wrong code returns nil from the transaction, so that the failed attempt is committed.
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		row, err := findLatestCode(tx, email)
		if err != nil || row == nil || !row.isUsable(now) {
			return err
		}
		if !hmac.Equal(row.CodeHash, s.hashCode(email, request.Code)) {
			return recordFailedAttempt(tx, row.ID)
		}
		if err := markCodeUsed(tx, row.ID, now); err != nil {
			return err
		}
		user, err := s.upsertUser(tx, email, row.Language, now)
		if err != nil {
			return err
		}
		token, err := s.createSession(tx, user.ID, now)
		session = &api.Session{Token: token, User: user.ToAPI()}
		return err
	})
	if err != nil {
		return api.Session{}, err
	}
	if session == nil {
		return api.Session{}, apperror.New(apperror.Invalid, api.ErrorCodeInvalidCode, "code is wrong, expired or used").
			WithField("code", api.FieldErrorCodeInvalid)
	}
	return *session, nil
}

func (r codeRow) isUsable(now time.Time) bool {
	return r.UsedAt == nil && r.FailedAttemptCount < maxFailedAttemptCount && instant.Format(now) < r.ExpiresAt
}

func checkCodeRateLimits(tx *gorm.DB, email string, now time.Time) error {
	for _, limit := range codeRateLimits {
		codeCount, err := countUnusedCodes(tx, email, now.Add(-limit.window))
		if err != nil {
			return err
		}
		if codeCount >= limit.maxCodeCount {
			return apperror.New(apperror.RateLimited, api.ErrorCodeRateLimited,
				"this address has had %d unused codes in %s", codeCount, limit.window)
		}
	}
	return nil
}

func selectLanguage(tx *gorm.DB, email string, requestedLanguage *api.Language) (api.Language, error) {
	if requestedLanguage != nil {
		return *requestedLanguage, nil
	}
	user, err := users.FindByEmail(tx, email)
	if err != nil || user == nil {
		return api.LanguageEn, err
	}
	return user.GetMailLanguage(), nil
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%06d", value), nil
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed at once.
func (s *Service) hashCode(email, code string) []byte {
	return s.computeHMAC("sign-in-code:" + code + ":" + email)
}
