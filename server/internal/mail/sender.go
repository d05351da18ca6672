// Package mail renders messages as text and HTML, and sends them over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"holdfast/server/internal/config"
)

// ErrRecipientRejected means that the address cannot receive mail, so a retry is useless.
var ErrRecipientRejected = errors.New("recipient address was rejected")

// addressStatusPrefix is the class of enhanced SMTP status codes for a permanently bad address (RFC 3463).
const addressStatusPrefix = "5.1."

// Sender sends each message on a connection of its own. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender that waits at most timeout for each step of the SMTP exchange.
func NewSender(settings config.SMTP, timeout time.Duration) (*Sender, error) {
	options := []gomail.Option{gomail.WithTimeout(timeout)}
	switch settings.TLS {
	case config.TLSImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, append(options, gomail.WithPort(settings.Port))...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// Send returns nil once the SMTP server has accepted message. Its errors hold no recipient address.
func (s *Sender) Send(ctx context.Context, message Message) error {
	encoded, err := s.encodeMessage(message)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, encoded)
	if encoded.IsDelivered() {
		return nil
	}
	sendErr, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return err
	}
	if sendErr.Reason == gomail.ErrSMTPRcptTo && strings.HasPrefix(sendErr.EnhancedStatusCode(), addressStatusPrefix) {
		return ErrRecipientRejected
	}
	return fmt.Errorf("%s: SMTP status %d %s", sendErr.Reason, sendErr.ErrorCode(), sendErr.EnhancedStatusCode())
}

func (s *Sender) encodeMessage(message Message) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := encoded.To(message.To); err != nil {
		return nil, ErrRecipientRejected
	}
	encoded.Subject(strings.Join(strings.Fields(message.Subject), " "))
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	return encoded, errors.Join(
		encoded.From(s.from),
		encoded.SetBodyTextTemplate(textTemplate, message),
		encoded.AddAlternativeHTMLTemplate(htmlTemplate, message),
	)
}
