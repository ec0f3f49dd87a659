package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/dispatcher"
)

// LoginDispatcher handles POST /dispatch/login.
func (h *Handlers) LoginDispatcher(c *gin.Context) {
	var body api.LoginRequest
	if !bindJSON(c, &body) {
		return
	}
	signedIn, token, err := h.Dispatchers.Login(c.Request.Context(), body.Email, body.Password, getClientAddress(c))
	if err != nil {
		respondError(c, err)
		return
	}
	setSessionCookie(c, token, dispatcher.SessionLifetime)
	respond(c, http.StatusOK, toAPIDispatcher(signedIn))
}

// LogoutDispatcher handles POST /dispatch/logout.
func (h *Handlers) LogoutDispatcher(c *gin.Context) {
	if err := h.Dispatchers.Logout(c.Request.Context(), getSessionCookie(c)); err != nil {
		respondError(c, err)
		return
	}
	setSessionCookie(c, "", -time.Second)
	c.Status(http.StatusNoContent)
}

// GetCurrentDispatcher handles GET /dispatch/me.
func (h *Handlers) GetCurrentDispatcher(c *gin.Context) {
	respond(c, http.StatusOK, toAPIDispatcher(getDispatcher(c)))
}

func toAPIDispatcher(source dispatcher.Dispatcher) api.Dispatcher {
	return api.Dispatcher{ID: source.ID, Email: source.Email, Name: source.Name}
}
