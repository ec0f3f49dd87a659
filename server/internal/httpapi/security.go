package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"amberline/server/internal/apperror"
	"amberline/server/internal/auth"
	"amberline/server/internal/dispatcher"
	"amberline/server/internal/driver"
	"amberline/server/internal/trip"
)

const (
	sessionCookieName = "amberline_session"
	sessionKey        = "httpapi.session"
	dispatcherKey     = "httpapi.dispatcher"
	// authenticationTimeout bounds a request's first query, so a silent PostgreSQL gives a quick 503.
	authenticationTimeout = 4 * time.Second
)

func (h *Handlers) authenticate(c *gin.Context, matched *operation) error {
	ctx, cancel := context.WithTimeout(c.Request.Context(), authenticationTimeout)
	defer cancel()

	switch matched.securityScheme {
	case "":
		return nil
	case "driverToken":
		session, err := h.Auth.Authenticate(ctx, getBearerToken(c))
		if err == nil && session.Driver == nil && !matched.allowsUnregistered {
			return apperror.New(apperror.RegistrationRequired, "Register as a driver first.")
		}
		c.Set(sessionKey, session)
		return err
	case "dispatcherSession":
		signedIn, err := h.Dispatchers.Authenticate(ctx, getSessionCookie(c))
		c.Set(dispatcherKey, signedIn)
		return err
	default:
		return fmt.Errorf("unknown security scheme %q", matched.securityScheme)
	}
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getSessionCookie(c *gin.Context) string {
	// A missing cookie gives an empty token, which no session has.
	token, _ := c.Cookie(sessionCookieName)
	return token
}

// setSessionCookie deletes the cookie when lifetime is negative.
func setSessionCookie(c *gin.Context, token string, lifetime time.Duration) {
	// TLS ends at the reverse proxy. These headers need no trust, since Secure only restricts the cookie.
	isHTTPS := c.GetHeader("X-Forwarded-Proto") == "https" || strings.HasPrefix(c.GetHeader("Origin"), "https://")
	c.SetSameSite(http.SameSiteStrictMode)
	c.SetCookie(sessionCookieName, token, int(lifetime.Seconds()), "/dispatch", "", isHTTPS, true)
}

func getSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey).(auth.Session)
}

func getDriver(c *gin.Context) driver.Driver {
	return *getSession(c).Driver
}

func getDispatcher(c *gin.Context) dispatcher.Dispatcher {
	return c.MustGet(dispatcherKey).(dispatcher.Dispatcher)
}

func getDispatcherActor(c *gin.Context) trip.Actor {
	return trip.NewDispatcherActor(getDispatcher(c).ID)
}

// getClientAddress returns the subject of per-address limits. One IPv6 subscriber has a whole /64.
func getClientAddress(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

// newOriginCheck refuses browsers' cross-origin requests to the routes that use the session cookie.
func newOriginCheck(trustedOrigins []string) (gin.HandlerFunc, error) {
	protection := http.NewCrossOriginProtection()
	for _, origin := range trustedOrigins {
		if err := protection.AddTrustedOrigin(origin); err != nil {
			return nil, fmt.Errorf("add trusted origin: %w", err)
		}
	}
	return func(c *gin.Context) {
		if !strings.HasPrefix(c.FullPath(), "/dispatch/") {
			return
		}
		// CrossOriginProtection exempts GET, which is refused here too.
		asPost := *c.Request
		asPost.Method = http.MethodPost
		if protection.Check(&asPost) != nil {
			respondError(c, apperror.New(apperror.CrossOriginRequest, "Cross-origin requests are not allowed."))
		}
	}, nil
}
