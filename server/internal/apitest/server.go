// Package apitest runs the whole server for tests: real HTTP, SQLite and SMTP on loopback, with a fake clock.
// Every response is checked against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"holdfast/server/internal/app"
	"holdfast/server/internal/config"
	"holdfast/server/internal/jobs"
	"holdfast/server/internal/smtptest"
)

// JWTSecret signs the tokens of every test server.
const JWTSecret = "a-test-secret-of-at-least-32-bytes"

// StartTime is where the fake clock starts: a Wednesday, 10:00 in Europe/Rome.
var StartTime = time.Date(2027, time.March, 10, 9, 0, 0, 0, time.UTC)

// Server is a running server that stops when the test ends.
type Server struct {
	*app.App
	URL     string
	DataDir string
	Clock   *clockwork.FakeClock
	SMTP    *smtptest.Server
	Log     *LogBuffer

	t          testing.TB
	settings   config.Config
	httpClient *http.Client
	stop       func()
}

// Start runs a server on an empty data directory.
func Start(t testing.TB) *Server {
	t.Helper()
	return StartWithEnvironment(t, nil)
}

// StartWithEnvironment runs a server with some HOLDFAST_* variables overridden.
func StartWithEnvironment(t testing.TB, overrides map[string]string) *Server {
	t.Helper()
	smtpServer := smtptest.Start(t, smtptest.Options{})
	environment := map[string]string{
		"HOLDFAST_DATA_DIR":                 t.TempDir(),
		"HOLDFAST_JWT_SECRET":               JWTSecret,
		"HOLDFAST_SMTP_HOST":                "127.0.0.1",
		"HOLDFAST_SMTP_PORT":                strconv.Itoa(smtpServer.Port),
		"HOLDFAST_SMTP_FROM":                "Holdfast <holdfast@example.com>",
		"HOLDFAST_SMTP_TLS":                 config.TLSNone,
		"HOLDFAST_AUTH_REQUESTS_PER_MINUTE": "100000",
	}
	maps.Copy(environment, overrides)
	settings, err := config.Load(environment)
	require.NoError(t, err)

	server := &Server{
		DataDir: settings.DataDir, Clock: clockwork.NewFakeClockAt(StartTime), SMTP: smtpServer, Log: &LogBuffer{},
		t: t, settings: settings, httpClient: &http.Client{Transport: &http.Transport{}},
	}
	server.Restart()
	t.Cleanup(server.Stop)
	return server
}

// Restart stops the server if it runs, and starts it on the same data directory. Clients stay signed in.
func (s *Server) Restart() {
	s.t.Helper()
	s.Stop()
	application, err := app.New(context.Background(), s.settings, s.Clock, slog.New(slog.NewTextHandler(s.Log, nil)))
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- application.Serve(ctx, listener) }()
	s.App, s.URL = application, "http://"+listener.Addr().String()
	s.stop = func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		require.NoError(s.t, <-serveErrors)
		require.NoError(s.t, application.DB.Close())
	}
	s.NewClient("").Get("/health").RequireStatus(http.StatusOK)
}

// Stop drains requests and closes the database. A failed test prints the server's log.
func (s *Server) Stop() {
	if s.stop == nil {
		return
	}
	s.stop()
	s.stop = nil
	if log := s.Log.String(); s.t.Failed() && log != "" {
		s.t.Log("server log:\n" + log)
	}
}

// RunJob runs one scheduled job now. The test server has no scheduler.
func (s *Server) RunJob(name string) error {
	s.t.Helper()
	index := slices.IndexFunc(s.Jobs, func(job jobs.Job) bool { return job.Name == name })
	require.GreaterOrEqual(s.t, index, 0, "no job is named %s", name)
	return s.Jobs[index].Run(context.Background())
}

// LogBuffer collects the server's log. It is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(content)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
