package httpserver_test

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
	"holdfast/server/internal/config"
	"holdfast/server/internal/httpserver"
)

const codeRequestBody = `{"email":"user@example.com"}`

func dialServer(t *testing.T, server *apitest.Server) (*net.TCPConn, *bufio.Reader) {
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	return connection.(*net.TCPConn), bufio.NewReader(connection)
}

func readStatus(t *testing.T, reader *bufio.Reader) int {
	response, err := http.ReadResponse(reader, nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

// hideLength makes the HTTP client send a chunked body.
func hideLength(body string) io.Reader {
	return io.MultiReader(strings.NewReader(body))
}

func TestOversizedJSONGetsAJSON413(t *testing.T) {
	client := apitest.Start(t).NewClient("")

	for range 5 {
		client.Post("/auth/request-code", strings.Repeat(" ", 8<<20)).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	}
}

func TestChunkedJSONIsAccepted(t *testing.T) {
	apitest.Start(t).NewClient("").Send(http.MethodPost, "/auth/request-code", nil, hideLength(codeRequestBody)).
		RequireStatus(http.StatusNoContent)
}

func TestOversizedChunkedJSONGetsAJSON413(t *testing.T) {
	apitest.Start(t).NewClient("").Send(http.MethodPost, "/auth/request-code", nil, hideLength(strings.Repeat(" ", 64<<10+1))).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestEncodedBodyGets415(t *testing.T) {
	header := http.Header{"Content-Encoding": {"gzip"}}

	apitest.Start(t).NewClient("").Send(http.MethodPost, "/auth/request-code", header, strings.NewReader(codeRequestBody)).
		RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
}

func TestUnreadBodyIsNotParsedAsTheNextRequest(t *testing.T) {
	connection, reader := dialServer(t, apitest.Start(t))
	body := strings.Repeat("x", 100_000)

	fmt.Fprintf(connection, "POST /companies HTTP/1.1\r\nHost: test\r\nContent-Length: %d\r\n\r\n%s", len(body), body)
	require.Equal(t, http.StatusUnauthorized, readStatus(t, reader))
	fmt.Fprint(connection, "GET /health HTTP/1.1\r\nHost: test\r\n\r\n")

	assert.Equal(t, http.StatusOK, readStatus(t, reader))
}

func TestTruncatedBodyGetsARetryableStatusAndIsNotApplied(t *testing.T) {
	server := apitest.Start(t)
	connection, reader := dialServer(t, server)

	server.RequireNoWrite(t, func() {
		fmt.Fprintf(connection, "POST /auth/request-code HTTP/1.1\r\nHost: test\r\nContent-Length: 20000\r\n\r\n%-10000s", codeRequestBody)
		require.NoError(t, connection.CloseWrite())
		assert.Equal(t, http.StatusRequestTimeout, readStatus(t, reader))
	})
}

func TestPathsAreMatchedExactly(t *testing.T) {
	user := apitest.Start(t).SignInNewUser("Name")

	for _, path := range []string{"/ME", "/me/", "/unknown"} {
		user.Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestUnsupportedMethodGets405(t *testing.T) {
	apitest.Start(t).SignInNewUser("Name").Post("/me", nil).RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}

func TestUnexpectedFailureIsLoggedButNotShownToTheClient(t *testing.T) {
	for expectedLog, handler := range map[string]fiber.Handler{
		"private detail":   func(*fiber.Ctx) error { return fmt.Errorf("private detail: %w", context.Canceled) },
		"handler panicked": func(*fiber.Ctx) error { panic("private detail") },
	} {
		var log apitest.LogBuffer
		app := httpserver.New(config.Config{}, slog.New(slog.NewTextHandler(&log, nil)))
		app.Get("/", handler)

		response, err := app.Test(httptest.NewRequest(http.MethodGet, "/", nil), -1)
		require.NoError(t, err)
		body, err := io.ReadAll(response.Body)
		require.NoError(t, errors.Join(err, response.Body.Close()))

		assert.Equal(t, http.StatusInternalServerError, response.StatusCode)
		assert.JSONEq(t, `{"error":{"code":"internal","message":"internal server error"}}`, string(body))
		assert.Contains(t, log.String(), expectedLog)
	}
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	const origin = "https://app.example.com"
	for configuredOrigins, expectedHeader := range map[string]string{"": "", "https://other.example.com": "", origin: origin} {
		server := apitest.StartWithEnvironment(t, map[string]string{"HOLDFAST_CORS_ORIGINS": configuredOrigins})

		response := server.NewClient("").Send(http.MethodOptions, "/me", http.Header{"Origin": {origin}, "Access-Control-Request-Method": {"PATCH"}}, nil)

		assert.Equal(t, expectedHeader, response.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestRateLimitIdentifiesTheClient(t *testing.T) {
	for name, testCase := range map[string]struct {
		trustedProxies            string
		firstHeader, secondHeader []string
		isSameClient              bool
	}{
		"ignores the header without a trusted proxy": {"", []string{"192.0.2.1"}, []string{"192.0.2.2"}, true},
		"separates clients behind a trusted proxy":   {"127.0.0.0/8", []string{"192.0.2.1"}, []string{"192.0.2.2"}, false},
		"ignores entries that the client chose":      {"127.0.0.1", []string{"192.0.2.8, 192.0.2.1"}, []string{"192.0.2.9, 192.0.2.1"}, true},
		"ignores header lines that the client chose": {"127.0.0.1", []string{"192.0.2.8", "192.0.2.1"}, []string{"192.0.2.9", "192.0.2.1"}, true},
		"groups an IPv6 subnet":                      {"127.0.0.1", []string{"2001:db8::1"}, []string{"2001:db8::2"}, true},
	} {
		t.Run(name, func(t *testing.T) {
			client := apitest.StartWithEnvironment(t, map[string]string{
				"HOLDFAST_TRUSTED_PROXIES": testCase.trustedProxies, "HOLDFAST_AUTH_REQUESTS_PER_MINUTE": "1",
			}).NewClient("")

			client.Send(http.MethodPost, "/auth/verify", http.Header{"X-Forwarded-For": testCase.firstHeader}, nil)
			response := client.Send(http.MethodPost, "/auth/verify", http.Header{"X-Forwarded-For": testCase.secondHeader}, nil)

			assert.Equal(t, testCase.isSameClient, response.Status == http.StatusTooManyRequests)
		})
	}
}

func TestShutdownCompletesARequestInProgress(t *testing.T) {
	server := apitest.Start(t)
	connection, reader := dialServer(t, server)
	fmt.Fprintf(connection, "POST /auth/request-code HTTP/1.1\r\nHost: test\r\nExpect: 100-continue\r\nContent-Length: %d\r\n\r\n", len(codeRequestBody))
	require.Equal(t, http.StatusContinue, readStatus(t, reader))

	var group sync.WaitGroup
	group.Go(server.Stop)
	require.Eventually(t, func() bool { return !isListening(connection.RemoteAddr()) }, time.Minute, time.Millisecond)
	fmt.Fprint(connection, codeRequestBody)

	assert.Equal(t, http.StatusNoContent, readStatus(t, reader))
	group.Wait()
}

func isListening(address net.Addr) bool {
	connection, err := net.Dial("tcp", address.String())
	return err == nil && connection.Close() == nil
}

func TestFileRoutesGetLongerTimeouts(t *testing.T) {
	server := httpserver.New(config.Config{}, slog.Default()).Server()
	var header fasthttp.RequestHeader
	header.SetRequestURI("/files")

	timeouts := server.HeaderReceived(&header)

	assert.Positive(t, server.ReadTimeout)
	assert.Greater(t, timeouts.ReadTimeout, server.ReadTimeout)
	assert.Greater(t, timeouts.WriteTimeout, server.WriteTimeout)
}

func TestTruncatedUploadGetsARetryableStatusAndIsNotStored(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignInNewUser("Name")
	connection, reader := dialServer(t, server)

	server.RequireNoWrite(t, func() {
		fmt.Fprintf(connection, "POST /files HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Length: 200000\r\n"+
			"Content-Type: multipart/form-data; boundary=x\r\n\r\n"+
			"--x\r\nContent-Disposition: form-data; name=file; filename=a.pdf\r\n\r\n%-100000s", user.Token, apitest.PDF)
		require.NoError(t, connection.CloseWrite())
		assert.Equal(t, http.StatusRequestTimeout, readStatus(t, reader))
	})
}
