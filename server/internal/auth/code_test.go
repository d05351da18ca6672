package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"holdfast/server/api"
	"holdfast/server/internal/apitest"
)

const email = "user@example.com"

var temporarySMTPError = &smtp.SMTPError{Code: 451, EnhancedCode: smtp.EnhancedCode{4, 3, 0}, Message: "cannot queue for " + email}

func requestCode(server *apitest.Server, address string) *apitest.Response {
	return server.NewClient("").Post("/auth/request-code", apitest.Object{"email": address})
}

func verifyCode(server *apitest.Server, address, code string) *apitest.Response {
	return server.NewClient("").Post("/auth/verify", apitest.Object{"email": address, "code": code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestVerifyCreatesTheUserOnFirstSignIn(t *testing.T) {
	server := apitest.Start(t)

	session := apitest.Decode[api.Session](verifyCode(server, email, server.RequestCode(email)), http.StatusOK)

	assert.Equal(t, api.User{ID: session.User.ID, Email: email, ReminderDays: 30, WeeklyDigest: true}, session.User)
	server.NewClient(session.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestVerifyFindsTheSameUserWhenLetterCaseDiffers(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignIn(email)
	requestCode(server, "User@Example.com").RequireStatus(http.StatusNoContent)

	session := apitest.Decode[api.Session](verifyCode(server, "USER@example.com", server.GetLatestCode(email)), http.StatusOK)

	assert.Equal(t, user.UserID, session.User.ID)
}

func TestVerifyRefusesAUsedCode(t *testing.T) {
	server := apitest.Start(t)
	code := server.RequestCode(email)
	verifyCode(server, email, code).RequireStatus(http.StatusOK)

	verifyCode(server, email, code).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestVerifyAcceptsACodeForTenMinutes(t *testing.T) {
	server := apitest.Start(t)
	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusUnprocessableEntity,
	} {
		code := server.RequestCode(email)
		server.Clock.Advance(age)
		verifyCode(server, email, code).RequireStatus(expectedStatus)
	}
}

func TestVerifyAllowsFiveAttempts(t *testing.T) {
	server := apitest.Start(t)
	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnprocessableEntity} {
		code := server.RequestCode(email)
		for range wrongAttemptCount {
			verifyCode(server, email, getWrongCode(code)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
		}
		verifyCode(server, email, code).RequireStatus(expectedStatus)
	}
}

func TestVerifyRefusesACodeAfterANewerOneIsSent(t *testing.T) {
	server := apitest.Start(t)
	firstCode := server.RequestCode(email)
	server.RequestCode(email)

	verifyCode(server, email, firstCode).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestVerifyRefusesTheCodeOfAnotherAddress(t *testing.T) {
	server := apitest.Start(t)
	code := server.RequestCode(email)

	verifyCode(server, "other@example.com", code).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestVerifyRefusesAStoredCodeAfterTheSecretChanges(t *testing.T) {
	server := apitest.Start(t)
	code := server.RequestCode(email)
	server.Stop()
	rekeyedServer := apitest.StartWithEnvironment(t, map[string]string{
		"HOLDFAST_DATA_DIR": server.DataDir, "HOLDFAST_JWT_SECRET": "another-" + apitest.JWTSecret,
	})

	verifyCode(rekeyedServer, email, code).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidCode)
}

func TestRequestCodeLimitsAnAddressToFiveUnusedCodesInFifteenMinutes(t *testing.T) {
	server := apitest.Start(t)
	for range 5 {
		server.RequestCode(email)
	}

	requestCode(server, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	requestCode(server, "other@example.com").RequireStatus(http.StatusNoContent)
	server.Clock.Advance(15 * time.Minute)
	requestCode(server, email).RequireStatus(http.StatusNoContent)
}

func TestRequestCodeLimitsAnAddressToTwentyUnusedCodesInADay(t *testing.T) {
	server := apitest.Start(t)
	for range 20 {
		server.RequestCode(email)
		server.Clock.Advance(time.Hour)
	}
	require.NoError(t, server.RunJob("cleanup"))

	requestCode(server, email).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestRequestCodeDoesNotCountUsedCodes(t *testing.T) {
	server := apitest.Start(t)
	for range 5 {
		server.SignIn(email)
	}

	requestCode(server, email).RequireStatus(http.StatusNoContent)
}

func TestSignInRoutesCountFailedRequestsAgainstTheClientLimit(t *testing.T) {
	server := apitest.StartWithEnvironment(t, map[string]string{"HOLDFAST_AUTH_REQUESTS_PER_MINUTE": "3"})
	for range 3 {
		verifyCode(server, email, "000000").RequireStatus(http.StatusUnprocessableEntity)
	}

	response := requestCode(server, email)

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
}

func TestRequestCodeReportsAnSMTPOutageWithoutLoggingTheAddress(t *testing.T) {
	server := apitest.Start(t)
	server.SMTP.SetRecipientError(temporarySMTPError)

	requestCode(server, email).RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	assert.Contains(t, server.Log.String(), "451")
	assert.NotContains(t, server.Log.String(), email)
}

func TestRequestCodeKeepsTheEarlierCodeDuringAnSMTPOutage(t *testing.T) {
	server := apitest.Start(t)
	code := server.RequestCode(email)
	server.SMTP.SetRecipientError(temporarySMTPError)
	for range 6 {
		requestCode(server, email).RequireStatus(http.StatusServiceUnavailable)
	}

	verifyCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestRequestCodeNamesTheFieldWhenTheMailServerRejectsTheAddress(t *testing.T) {
	server := apitest.Start(t)
	server.SMTP.SetRecipientError(&smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: "no such user"})

	fields := requestCode(server, email).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

	assert.Equal(t, api.FieldErrors{"email": api.FieldErrorCodeInvalid}, fields)
}

func TestRequestCodeWritesInTheRequestedLanguage(t *testing.T) {
	server := apitest.Start(t)

	server.NewClient("").Post("/auth/request-code", apitest.Object{"email": email, "language": "it"}).RequireStatus(http.StatusNoContent)

	message := server.SMTP.ListMessages(email)[0]
	assert.Equal(t, "Il tuo codice di accesso a Holdfast", message.Subject)
	assert.Contains(t, message.HTML, `<html lang="it">`)
	assert.Contains(t, message.HTML, "\n"+server.GetLatestCode(email)+"\n")
}

func TestRequestCodeWritesInTheProfileLanguageWhenNoneIsRequested(t *testing.T) {
	server := apitest.Start(t)
	server.SignIn(email).Patch("/me", apitest.Object{"language": "it"}).RequireStatus(http.StatusOK)

	server.RequestCode(email)

	assert.Equal(t, "Il tuo codice di accesso a Holdfast", server.SMTP.ListMessages(email)[1].Subject)
}
