package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
)

// RequestCode handles POST /auth/code.
func (h *Handlers) RequestCode(c *gin.Context) {
	var body api.CodeRequest
	if !bindJSON(c, &body) {
		return
	}
	respondNoContent(c, h.Auth.RequestCode(c.Request.Context(), body.Phone, getClientAddress(c)))
}

// VerifyCode handles POST /auth/verify.
func (h *Handlers) VerifyCode(c *gin.Context) {
	var body api.VerifyRequest
	if !bindJSON(c, &body) {
		return
	}
	session, token, err := h.Auth.VerifyCode(c.Request.Context(), body.Phone, body.Code)
	if err != nil {
		respondError(c, err)
		return
	}
	response := api.VerifyResponse{Token: token}
	if session.Driver != nil {
		response.Driver = new(toAPIDriver(*session.Driver))
	}
	respond(c, http.StatusOK, response)
}

// RefreshToken handles POST /auth/refresh.
func (h *Handlers) RefreshToken(c *gin.Context) {
	token, err := h.Auth.Refresh(c.Request.Context(), getSession(c))
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.TokenResponse{Token: token})
}

// LogoutDriver handles POST /auth/logout.
func (h *Handlers) LogoutDriver(c *gin.Context) {
	respondNoContent(c, h.Auth.Logout(c.Request.Context(), getSession(c)))
}
