package main

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/apptest"
	"amberline/server/internal/database/databasetest"
	"amberline/server/migrations"
)

func runCommand(t *testing.T, databaseURL, input, command string, arguments ...string) error {
	t.Helper()
	return invocation{
		command:     command,
		arguments:   arguments,
		environment: apptest.NewEnvironment(databaseURL),
		input:       strings.NewReader(input),
		output:      io.Discard,
	}.run(t.Context())
}

func login(server *apptest.Server, email, password string) *apptest.Response {
	return server.NewAnonymous().Post("/dispatch/login", api.LoginRequest{Email: email, Password: password})
}

func TestServeRefusesAnOutdatedSchema(t *testing.T) {
	t.Parallel()

	assert.ErrorIs(t, runCommand(t, databasetest.CreateEmpty(t), "", "serve"), migrations.ErrOutdatedSchema)
}

func TestServeNamesAMissingSetting(t *testing.T) {
	assert.ErrorContains(t, runCommand(t, "", "", "serve"), "DATABASE_URL")
}

func TestMigrateIsRepeatableAndMakesTheDatabaseUsable(t *testing.T) {
	t.Parallel()
	databaseURL := databasetest.CreateEmpty(t)

	require.NoError(t, runCommand(t, databaseURL, "", "migrate"))
	require.NoError(t, runCommand(t, databaseURL, "", "migrate"))

	assert.NoError(t, runCommand(t, databaseURL, "long enough", "create-dispatcher", "--email", "ana@example.com", "--name", "Ana"))
}

func TestCreatedDispatcherCanSignIn(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	require.NoError(t, runCommand(t, server.DatabaseURL, "long enough\r\n", "create-dispatcher", "--email", "Ana@example.com", "--name", "Ana Ruiz"))

	assert.Equal(t, "Ana Ruiz", apptest.Decode[api.Dispatcher](login(server, "ana@example.com", "long enough").Expect(http.StatusOK)).Name)
}

func TestInvalidCommandSaysWhy(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	email := server.NewDispatcher().Email

	for commandLine, expectedMessage := range map[string]string{
		"launch":                       "unknown command",
		"create-dispatcher --name Ana": "--email",
		"create-dispatcher --email ana --name Ana":                  "must be an email address",
		"create-dispatcher --email ana@example.com --name Ana Ruiz": "unexpected argument",
		"create-dispatcher --name Ana --email " + email:             "already exists",
		"disable-dispatcher --email nobody@example.com":             "no dispatcher",
	} {
		words := strings.Fields(commandLine)
		assert.ErrorContains(t, runCommand(t, server.DatabaseURL, "long enough", words[0], words[1:]...), expectedMessage)
	}
	assert.ErrorContains(t, runCommand(t, server.DatabaseURL, "short", "reset-dispatcher-password", "--email", email), "at least 8")
}

func TestPasswordResetEndsSessions(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	dispatch := server.NewDispatcher()

	require.NoError(t, runCommand(t, server.DatabaseURL, "a new password\n", "reset-dispatcher-password", "--email", dispatch.Email))

	dispatch.Get("/dispatch/me").Expect(http.StatusUnauthorized)
	login(server, dispatch.Email, apptest.DispatcherPassword).Expect(http.StatusUnauthorized)
	login(server, dispatch.Email, "a new password").Expect(http.StatusOK)
}

func TestDisablingEndsOnlyThatDispatchersAccess(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	disabled, colleague := server.NewDispatcher(), server.NewDispatcher()

	require.NoError(t, runCommand(t, server.DatabaseURL, "", "disable-dispatcher", "--email", disabled.Email))

	disabled.Get("/dispatch/me").Expect(http.StatusUnauthorized)
	login(server, disabled.Email, apptest.DispatcherPassword).Expect(http.StatusUnauthorized)
	colleague.Get("/dispatch/me").Expect(http.StatusOK)
}
