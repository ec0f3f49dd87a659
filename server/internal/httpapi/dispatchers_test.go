package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
)

func login(client *apptest.Client, email, password string) *apptest.Response {
	return client.Post("/dispatch/login", api.LoginRequest{Email: email, Password: password})
}

func TestLoginSetsAProtectedCookie(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher().WithHeader("X-Forwarded-Proto", "https")

	response := login(dispatch, strings.ToUpper(dispatch.Email), apptest.DispatcherPassword).Expect(http.StatusOK)

	cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
	require.NoError(t, err)
	assert.True(t, cookie.HttpOnly)
	assert.True(t, cookie.Secure)
	assert.Equal(t, http.SameSiteStrictMode, cookie.SameSite)
}

func TestLoginAnswersAlikeForAWrongPasswordAndAnUnknownAccount(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher()

	wrongPassword := login(dispatch, dispatch.Email, "wrong")
	unknownAccount := login(dispatch, "nobody@example.com", apptest.DispatcherPassword)

	wrongPassword.ExpectError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrongPassword.Body, unknownAccount.Body)
}

func TestTenFailedLoginsBlockOnlyTheirAddress(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t, trustLoopbackProxy).NewDispatcher()
	failLogin := func() *apptest.Response { return login(dispatch, dispatch.Email, "wrong") }

	responses := sendConcurrently(slices.Repeat([]func() *apptest.Response{failLogin}, 15)...)

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 5}, countStatuses(responses))
	login(dispatch, dispatch.Email, apptest.DispatcherPassword).Expect(http.StatusTooManyRequests)
	login(dispatch.WithHeader("X-Forwarded-For", "192.0.2.1"), dispatch.Email, apptest.DispatcherPassword).Expect(http.StatusOK)
}

func TestSuccessfulLoginsAreNotLimited(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher()

	for range 11 {
		login(dispatch, dispatch.Email, apptest.DispatcherPassword).Expect(http.StatusOK)
	}
}

func TestDispatcherLogoutEndsTheSession(t *testing.T) {
	t.Parallel()
	dispatch := apptest.Start(t).NewDispatcher()

	response := dispatch.Post("/dispatch/logout", nil).Expect(http.StatusNoContent)

	assert.Contains(t, response.Header.Get("Set-Cookie"), "Max-Age=0")
	dispatch.Get("/dispatch/me").Expect(http.StatusUnauthorized)
}

func TestDispatcherSessionExpires(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	dispatch := server.NewDispatcher()

	server.Exec(`UPDATE dispatcher_sessions SET expires_at = now()`)

	dispatch.Get("/dispatch/me").Expect(http.StatusUnauthorized)
}

func TestCrossOriginDispatchRequestIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	dispatch := server.NewDispatcher()

	for _, foreign := range []*apptest.Client{
		dispatch.WithHeader("Origin", "https://other.example"),
		dispatch.WithHeader("Sec-Fetch-Site", "same-site"),
	} {
		foreign.Get("/dispatch/me").ExpectError(http.StatusForbidden, api.ErrorCodeCrossOriginRequest)
		foreign.Post("/dispatch/trips", apptest.NewTripRequest()).ExpectError(http.StatusForbidden, api.ErrorCodeCrossOriginRequest)
		login(foreign, dispatch.Email, apptest.DispatcherPassword).ExpectError(http.StatusForbidden, api.ErrorCodeCrossOriginRequest)
	}
	assert.Zero(t, server.CountRows("trips"))
}

func TestOwnAndTrustedOriginsAreAdmitted(t *testing.T) {
	t.Parallel()
	const trustedOrigin = "https://trusted.example"
	server := apptest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.TrustedOrigins = []string{trustedOrigin}
	})
	dispatch := server.NewDispatcher()

	for _, origin := range []string{server.URL, trustedOrigin} {
		dispatch.WithHeader("Origin", origin).Get("/dispatch/me").Expect(http.StatusOK)
	}
}
