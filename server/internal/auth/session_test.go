package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

const day = 24 * time.Hour

func TestMiddlewareAnswers401ToEveryInvalidToken(t *testing.T) {
	server := apitest.Start(t)
	server.SignIn(email)
	sessionID := apitest.Query[string](server, "SELECT id FROM sessions")
	validClaims := jwt.RegisteredClaims{ID: sessionID, ExpiresAt: jwt.NewNumericDate(apitest.StartTime.Add(day))}
	signToken := func(method jwt.SigningMethod, key any, claims jwt.RegisteredClaims) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	secret := []byte(apitest.JWTSecret)
	server.NewClient(signToken(jwt.SigningMethodHS256, secret, validClaims)).Get("/me").RequireStatus(http.StatusOK)

	for name, token := range map[string]string{
		"missing":         "",
		"malformed":       "not-a-token",
		"other secret":    signToken(jwt.SigningMethodHS256, []byte("other"), validClaims),
		"HS512":           signToken(jwt.SigningMethodHS512, secret, validClaims),
		"unsigned":        signToken(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, validClaims),
		"no expiry":       signToken(jwt.SigningMethodHS256, secret, jwt.RegisteredClaims{ID: sessionID}),
		"no session name": signToken(jwt.SigningMethodHS256, secret, jwt.RegisteredClaims{ExpiresAt: validClaims.ExpiresAt}),
	} {
		t.Run(name, func(t *testing.T) {
			server.NewClient(token).WithTest(t).Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		})
	}
}

func TestTokenExpiresAfterNinetyDays(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(email)

	server.Clock.Advance(90*day - time.Second)
	user.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRefreshExtendsTheSession(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(email)
	server.Clock.Advance(80 * day)
	refreshed := apitest.Decode[api.RefreshedSession](user.Post("/auth/refresh", nil), http.StatusOK)

	server.Clock.Advance(80 * day)
	require.NoError(t, server.RunJob("cleanup"))

	server.NewClient(refreshed.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshLeavesTheEarlierTokenValid(t *testing.T) {
	user := apitest.Start(t).SignIn(email)

	user.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)

	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesEveryTokenOfThatSessionOnly(t *testing.T) {
	server := apitest.Start(t)
	firstDevice, secondDevice := server.SignIn(email), server.SignIn(email)
	server.Clock.Advance(day)
	refreshed := apitest.Decode[api.RefreshedSession](firstDevice.Post("/auth/refresh", nil), http.StatusOK)

	firstDevice.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	firstDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.NewClient(refreshed.Token).Get("/me").RequireStatus(http.StatusUnauthorized)
	secondDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestCleanupDeletesOnlyExpiredSessionsAndOldCodes(t *testing.T) {
	server := apitest.Start(t)
	server.SignIn(email)
	server.Clock.Advance(90 * day)
	recentUser := server.SignIn("recent@example.com")

	require.NoError(t, server.RunJob("cleanup"))

	assert.Equal(t, []string{recentUser.UserID}, apitest.Query[[]string](server, "SELECT user_id FROM sessions"))
	assert.Equal(t, []string{recentUser.Email}, apitest.Query[[]string](server, "SELECT email FROM sign_in_codes"))
}
