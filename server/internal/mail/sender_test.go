package mail

import (
	"crypto/tls"
	"crypto/x509"
	"net"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/config"
	"holdfast/server/internal/smtptest"
)

const recipient = "user@example.com"

func buildSettings(port int, tlsMode string) config.SMTP {
	return config.SMTP{Host: "127.0.0.1", Port: port, From: "holdfast@example.com", TLS: tlsMode}
}

func sendMessage(t *testing.T, settings config.SMTP, timeout time.Duration, message Message) error {
	sender, err := NewSender(settings, timeout)
	require.NoError(t, err)
	message.To = recipient
	return sender.Send(t.Context(), message)
}

func deliverMessage(t *testing.T, message Message) smtptest.Message {
	server := smtptest.Start(t, smtptest.Options{})
	require.NoError(t, sendMessage(t, buildSettings(server.Port, config.TLSNone), time.Minute, message))
	return server.ListMessages(recipient)[0]
}

func TestSendEscapesUserTextOnlyInTheHTMLPart(t *testing.T) {
	received := deliverMessage(t, Message{Heading: "<b>A & B</b>", Sections: []Section{{Rows: []Row{{Title: "<i>"}}}}})

	assert.Contains(t, received.Text, "<b>A & B</b>")
	assert.Contains(t, received.HTML, "&lt;b&gt;A &amp; B&lt;/b&gt;")
	assert.NotContains(t, received.HTML, "<i>")
}

func TestSendKeepsLineBreaksOutOfTheSubjectHeader(t *testing.T) {
	received := deliverMessage(t, Message{Subject: "Società\r\nBcc: other@example.com"})

	assert.Equal(t, "Società Bcc: other@example.com", received.Subject)
	assert.Empty(t, received.Header.Get("Bcc"))
}

func TestSendNeverFallsBackToPlainText(t *testing.T) {
	server := smtptest.Start(t, smtptest.Options{})

	for _, tlsMode := range []string{config.TLSMandatory, config.TLSImplicit} {
		require.Error(t, sendMessage(t, buildSettings(server.Port, tlsMode), time.Minute, Message{}), tlsMode)
	}

	assert.Empty(t, server.ListMessages(recipient))
}

func TestSendInsistsOnAuthenticationWhenCredentialsAreSet(t *testing.T) {
	settings := buildSettings(smtptest.Start(t, smtptest.Options{}).Port, config.TLSNone)
	settings.Username, settings.Password = "user", "password"

	assert.ErrorContains(t, sendMessage(t, settings, time.Minute, Message{}), "AUTH")
}

// createTLSConfigs borrows the loopback certificate of net/http/httptest.
func createTLSConfigs() (serverConfig, clientConfig *tls.Config) {
	httpServer := httptest.NewTLSServer(nil)
	defer httpServer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(httpServer.Certificate())
	return &tls.Config{Certificates: httpServer.TLS.Certificates}, &tls.Config{RootCAs: roots, ServerName: "127.0.0.1"}
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	serverConfig, clientConfig := createTLSConfigs()
	for _, tlsMode := range []string{config.TLSMandatory, config.TLSImplicit} {
		server := smtptest.Start(t, smtptest.Options{TLSConfig: serverConfig, IsTLSImplicit: tlsMode == config.TLSImplicit, Password: "password"})
		settings := buildSettings(server.Port, tlsMode)
		settings.Username, settings.Password = "user", "password"
		sender, err := NewSender(settings, time.Minute)
		require.NoError(t, err)
		require.NoError(t, sender.client.SetTLSConfig(clientConfig))

		require.NoError(t, sender.Send(t.Context(), Message{To: recipient}), tlsMode)

		assert.Len(t, server.ListMessages(recipient), 1, tlsMode)
	}
}

func TestSendRefusesAnUntrustedCertificate(t *testing.T) {
	serverConfig, _ := createTLSConfigs()
	server := smtptest.Start(t, smtptest.Options{TLSConfig: serverConfig})

	assert.ErrorContains(t, sendMessage(t, buildSettings(server.Port, config.TLSMandatory), time.Minute, Message{}), "certificate")
}

func TestSendTimesOutWhenTheServerNeverGreets(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()

	err = sendMessage(t, buildSettings(listener.Addr().(*net.TCPAddr).Port, config.TLSNone), 50*time.Millisecond, Message{})

	assert.ErrorContains(t, err, "timeout")
}
