// Package smtptest runs a real SMTP server on loopback for tests.
package smtptest

import (
	"crypto/tls"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/mail"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// Message is a received mail with its parts decoded.
type Message struct {
	To      string
	Subject string
	Header  mail.Header
	Text    string
	HTML    string
}

// Server records the messages that it accepts.
type Server struct {
	Port int

	mutex          sync.Mutex
	messages       []Message
	recipientError error
}

// Options makes a server more demanding. The zero value accepts any client in plain text.
type Options struct {
	// TLSConfig is offered through STARTTLS, or from the first byte with IsTLSImplicit.
	TLSConfig     *tls.Config
	IsTLSImplicit bool
	// Password, when set, must be sent with AUTH PLAIN over TLS before any mail.
	Password string
}

// Start returns a server that stops when the test ends.
func Start(t testing.TB, options Options) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Port: listener.Addr().(*net.TCPAddr).Port}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server, expectedPassword: options.Password, isAuthenticated: options.Password == ""}, nil
	}))
	smtpServer.TLSConfig = options.TLSConfig
	if options.IsTLSImplicit {
		listener = tls.NewListener(listener, options.TLSConfig)
	}
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = errors.Join(smtpServer.Close(), listener.Close()) })
	return server
}

// ListMessages returns the messages to one address, oldest first.
func (s *Server) ListMessages(to string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message Message) bool { return message.To != to })
}

// SetRecipientError makes RCPT TO fail with err. Nil accepts recipients again.
func (s *Server) SetRecipientError(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.recipientError = err
}

type session struct {
	server           *Server
	to               string
	expectedPassword string
	isAuthenticated  bool
}

func (*session) Reset()                   {}
func (*session) Logout() error            { return nil }
func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if s.isAuthenticated = password == s.expectedPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.to = to
	return s.server.recipientError
}

func (s *session) Data(content io.Reader) error {
	message, err := parseMessage(content)
	if err != nil {
		return err
	}
	message.To = s.to
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}

func parseMessage(content io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	_, parameters, typeErr := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	text, textErr := readNextPart(parts)
	html, htmlErr := readNextPart(parts)
	return Message{Subject: subject, Header: parsed.Header, Text: text, HTML: html},
		errors.Join(subjectErr, typeErr, textErr, htmlErr)
}

func readNextPart(parts *multipart.Reader) (string, error) {
	part, err := parts.NextPart()
	if err != nil {
		return "", err
	}
	content, err := io.ReadAll(part)
	return strings.ReplaceAll(string(content), "\r\n", "\n"), err
}
