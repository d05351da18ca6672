// Package digest mails admins and managers a weekly list of what is overdue and due.
package digest

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"holdfast/server/internal/calendar"
	"holdfast/server/internal/database"
	"holdfast/server/internal/instant"
	"holdfast/server/internal/mail"
	"holdfast/server/internal/policy"
	"holdfast/server/internal/status"
	"holdfast/server/internal/users"
)

// A digest week starts on Monday at this hour, in the company's time zone.
const (
	weekStartHour = 7
	daysPerWeek   = 7
)

// Service sends the digests.
type Service struct {
	db     *database.DB
	clock  clockwork.Clock
	sender *mail.Sender
}

// NewService returns a Service.
func NewService(db *database.DB, clock clockwork.Clock, sender *mail.Sender) *Service {
	return &Service{db: db, clock: clock, sender: sender}
}

// SendDue handles each membership that has not been handled in the current week. One failure does not stop the rest.
func (s *Service) SendDue(ctx context.Context) error {
	var recipients []recipient
	err := s.db.Read(ctx, func(tx *gorm.DB) (err error) {
		recipients, err = listRecipients(tx)
		return err
	})
	if err != nil {
		return err
	}
	var errs []error
	for _, recipient := range recipients {
		if ctx.Err() != nil {
			break
		}
		// A shutdown must not come between recording a digest and sending it.
		if err := s.sendIfDue(context.WithoutCancel(ctx), recipient); err != nil {
			errs = append(errs, fmt.Errorf("digest for membership %s: %w", recipient.MembershipID, err))
		}
	}
	return errors.Join(errs...)
}

func (s *Service) sendIfDue(ctx context.Context, recipient recipient) error {
	location, err := time.LoadLocation(recipient.TimeZone)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	weekStart := getWeekStart(now.In(location))
	weekStartOn := calendar.GetDateInZone(weekStart, location)
	isHandled := recipient.DigestSentOn != nil && *recipient.DigestSentOn >= weekStartOn
	if isHandled || recipient.CreatedAt > instant.Format(weekStart) {
		return nil
	}
	today := calendar.GetDateInZone(now, location)
	message, err := s.loadMessage(ctx, recipient, today)
	if err != nil {
		return err
	}
	// The date is stored before sending: a crash may lose a digest, but never repeats one.
	if err := s.storeSentOn(ctx, recipient.MembershipID, &today); err != nil || len(message.Sections) == 0 {
		return err
	}
	err = s.sender.Send(ctx, message)
	if err == nil || errors.Is(err, mail.ErrRecipientRejected) {
		return err
	}
	return errors.Join(err, s.storeSentOn(ctx, recipient.MembershipID, recipient.DigestSentOn))
}

func (s *Service) loadMessage(ctx context.Context, recipient recipient, today string) (message mail.Message, err error) {
	err = s.db.Read(ctx, func(tx *gorm.DB) error {
		actor, err := policy.LoadActor(tx, recipient.UserID, recipient.CompanyID)
		if err != nil {
			return err
		}
		user, err := users.Load(tx, recipient.UserID)
		if err != nil {
			return err
		}
		statuses, err := status.LoadResolver(tx, actor, today, user.ReminderDays)
		if err != nil {
			return err
		}
		deadlines, err := listDeadlines(tx, actor, calendar.AddDays(today, user.ReminderDays))
		message = buildMessage(user, recipient.CompanyName, today, deadlines, statuses)
		return err
	})
	return message, err
}

func (s *Service) storeSentOn(ctx context.Context, membershipID string, sentOn *string) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Exec("UPDATE memberships SET digest_sent_on = ? WHERE id = ?", sentOn, membershipID).Error
	})
}

func getWeekStart(localNow time.Time) time.Time {
	year, month, day := localNow.Date()
	daysSinceMonday := int(localNow.Weekday()+daysPerWeek-time.Monday) % daysPerWeek
	weekStart := time.Date(year, month, day-daysSinceMonday, weekStartHour, 0, 0, 0, localNow.Location())
	if weekStart.After(localNow) {
		return weekStart.AddDate(0, 0, -daysPerWeek)
	}
	return weekStart
}
