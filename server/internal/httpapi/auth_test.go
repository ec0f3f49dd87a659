package httpapi_test

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
)

const testPhone = "+14155550123"

func requestCode(client *apptest.Client, phone string) *apptest.Response {
	return client.Post("/auth/code", api.CodeRequest{Phone: phone})
}

func verifyCode(server *apptest.Server, code string) *apptest.Response {
	return server.NewAnonymous().Post("/auth/verify", api.VerifyRequest{Phone: testPhone, Code: code})
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func endCodeCooldown(server *apptest.Server) {
	server.Exec(`UPDATE rate_limits SET expires_at = now() WHERE name = 'code_cooldown'`)
}

func trustLoopbackProxy(cfg *config.Config, _ *app.Dependencies) {
	cfg.TrustedProxies = []string{"127.0.0.1"}
}

func parseClaims(t *testing.T, client *apptest.Client) jwt.MapClaims {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(strings.TrimPrefix(client.Header.Get("Authorization"), "Bearer "), claims)
	require.NoError(t, err)
	return claims
}

func TestNewNumberGetsATokenAndNoDriver(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	verified := apptest.Decode[api.VerifyResponse](verifyCode(server, server.RequestCode(testPhone)).Expect(http.StatusOK))

	assert.NotEmpty(t, verified.Token)
	assert.Nil(t, verified.Driver)
}

func TestCodeGoesToTheNormalizedNumber(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	requestCode(server.NewAnonymous(), "001 (415) 555-0123").Expect(http.StatusNoContent)

	message := server.SMS.Messages()[0]
	assert.Equal(t, testPhone, message.To)
	assert.Equal(t, 5*time.Minute, message.Validity)
}

func TestCodeIsRefusedForAnInvalidOrForeignNumber(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	for _, phone := range []string{"4155550123", "+1415", "+442079460958"} {
		requestCode(server.NewAnonymous(), phone).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidPhone)
	}
	assert.Empty(t, server.SMS.Messages())
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := server.RequestCode(testPhone)

	var codeHash string
	require.NoError(t, server.DB.Raw(`SELECT code_hash FROM sign_in_codes`).Scan(&codeHash).Error)

	assert.NoError(t, bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code)))
}

func TestExpiredCodeIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := server.RequestCode(testPhone)
	server.Exec(`UPDATE sign_in_codes SET expires_at = expires_at - interval '5 minutes'`)

	verifyCode(server, code).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestCodeAllowsFiveGuesses(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	for wrongGuessCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		endCodeCooldown(server)
		code := server.RequestCode(testPhone)
		for range wrongGuessCount {
			verifyCode(server, getWrongCode(code)).ExpectError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
		}
		verifyCode(server, code).Expect(expectedStatus)
	}
}

func TestFiftyConcurrentGuessesCountAsFive(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := server.RequestCode(testPhone)
	guess := func() *apptest.Response { return verifyCode(server, getWrongCode(code)) }

	responses := sendConcurrently(slices.Repeat([]func() *apptest.Response{guess}, 50)...)

	var guessCount int
	require.NoError(t, server.DB.Raw(`SELECT guess_count FROM sign_in_codes`).Scan(&guessCount).Error)
	assert.Equal(t, 5, guessCount)
	assert.Equal(t, map[int]int{http.StatusBadRequest: 50}, countStatuses(responses))
	verifyCode(server, code).Expect(http.StatusBadRequest)
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := server.RequestCode(testPhone)
	verify := func() *apptest.Response { return verifyCode(server, code) }

	responses := sendConcurrently(slices.Repeat([]func() *apptest.Response{verify}, 50)...)

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 49}, countStatuses(responses))
}

func TestCooldownHoldsAcrossInstancesAndConcurrentRequests(t *testing.T) {
	t.Parallel()
	first := apptest.Start(t)
	var requests []func() *apptest.Response
	for _, server := range slices.Repeat([]*apptest.Server{first, first.StartSecondInstance()}, 5) {
		requests = append(requests, func() *apptest.Response { return requestCode(server.NewAnonymous(), testPhone) })
	}

	responses := sendConcurrently(requests...)

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusTooManyRequests: 9}, countStatuses(responses))
	assert.Len(t, first.SMS.Messages(), 1)
}

func TestSixthCodeOfAnHourIsRefusedWithRetryAfter(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for range 5 {
		server.RequestCode(testPhone)
		endCodeCooldown(server)
	}

	response := requestCode(server.NewAnonymous(), testPhone)

	response.ExpectError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	retryAfterS, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 3540, retryAfterS, 60)
}

func TestAddressGetsAHundredCodesWhateverItClaimsToForward(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.RequestCode(server.NewPhone())
	server.Exec(`UPDATE rate_limits SET hit_count = 99 WHERE name = 'codes_per_address'`)

	for index, expectedStatus := range []int{http.StatusNoContent, http.StatusTooManyRequests} {
		client := server.NewAnonymous().WithHeader("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
		requestCode(client, server.NewPhone()).Expect(expectedStatus)
	}
}

func TestTrustedProxyStatesTheClientAddress(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, trustLoopbackProxy)
	requestFrom := func(address string) *apptest.Response {
		return requestCode(server.NewAnonymous().WithHeader("X-Forwarded-For", address), server.NewPhone())
	}
	requestFrom("2001:db8::1").Expect(http.StatusNoContent)
	server.Exec(`UPDATE rate_limits SET hit_count = 100 WHERE name = 'codes_per_address'`)

	requestFrom("2001:db8::2").Expect(http.StatusTooManyRequests)
	requestFrom("2001:db8:1::1").Expect(http.StatusNoContent)
}

func TestFailedSMSStartsNoCooldownAndStoresNoCode(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.SMS.SetError(errors.New("gateway is down"))

	requestCode(server.NewAnonymous(), testPhone).ExpectError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Zero(t, server.CountRows("sign_in_codes"))
	server.SMS.SetError(nil)
	requestCode(server.NewAnonymous(), testPhone).Expect(http.StatusNoContent)
}

func TestTokenNamesTheAuthUIDAndLastsThirtyDays(t *testing.T) {
	t.Parallel()
	driver := apptest.Start(t).NewPendingDriver()

	claims := parseClaims(t, driver)

	assert.Equal(t, apptest.Decode[api.Driver](driver.Get("/drivers/me")).AuthUID.String(), claims["sub"])
	assert.InDelta(t, (30 * 24 * time.Hour).Seconds(), claims["exp"].(float64)-claims["iat"].(float64), 0)
}

func TestInvalidTokenIsUnauthorized(t *testing.T) {
	t.Parallel()
	driver := apptest.Start(t).NewPendingDriver()
	expiredClaims := parseClaims(t, driver)
	expiredClaims["exp"] = time.Now().Add(-time.Minute).Unix()
	signToken := func(method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}

	for name, token := range map[string]string{
		"malformed": "not-a-token",
		"expired":   signToken(jwt.SigningMethodHS256, expiredClaims, []byte(apptest.JWTSecret)),
		"wrong key": signToken(jwt.SigningMethodHS256, parseClaims(t, driver), []byte("another key")),
		"unsigned":  signToken(jwt.SigningMethodNone, parseClaims(t, driver), jwt.UnsafeAllowNoneSignatureType),
	} {
		response := driver.WithHeader("Authorization", "Bearer "+token).Get("/drivers/me")
		assert.Equal(t, http.StatusUnauthorized, response.Status, name)
	}
}

func refreshToken(client *apptest.Client) *apptest.Client {
	refreshed := apptest.Decode[api.TokenResponse](client.Post("/auth/refresh", nil).Expect(http.StatusOK))
	return client.WithHeader("Authorization", "Bearer "+refreshed.Token)
}

func TestRefreshExtendsTheSessionForBothTokens(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	original := server.NewPendingDriver()
	server.Exec(`UPDATE driver_sessions SET expires_at = now() + interval '1 day'`)

	refreshed := refreshToken(original)

	server.Exec(`UPDATE driver_sessions SET expires_at = expires_at - interval '29 days'`)
	original.Get("/drivers/me").Expect(http.StatusOK)
	refreshed.Get("/drivers/me").Expect(http.StatusOK)
}

func TestLogoutRevokesEveryTokenOfTheSession(t *testing.T) {
	t.Parallel()
	original := apptest.Start(t).NewPendingDriver()
	refreshed := refreshToken(original)

	refreshed.Post("/auth/logout", nil).Expect(http.StatusNoContent)

	original.Get("/drivers/me").ExpectError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	refreshed.Get("/drivers/me").ExpectError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignInOnANewPhoneEndsTheOldSession(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	oldPhone := server.NewPendingDriver()
	endCodeCooldown(server)

	newPhone := server.SignIn(oldPhone.Phone)

	assert.Equal(t, oldPhone.DriverID, newPhone.DriverID)
	oldPhone.Get("/drivers/me").Expect(http.StatusUnauthorized)
	newPhone.Get("/drivers/me").Expect(http.StatusOK)
}

func TestSuspendedDriverCannotSignIn(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.setDriverStatus(f.driver, api.DriverPatchStatusSuspended).Expect(http.StatusOK)
	endCodeCooldown(f.server)

	request := api.VerifyRequest{Phone: f.driver.Phone, Code: f.server.RequestCode(f.driver.Phone)}

	f.server.NewAnonymous().Post("/auth/verify", request).ExpectError(http.StatusForbidden, api.ErrorCodeDriverSuspended)
}
