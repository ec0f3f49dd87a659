package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

var errNotListening = apperror.New(apperror.Unavailable, "Live updates are unavailable. Try again shortly.")

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

// HeadHealth handles HEAD /healthz.
func (h *Handlers) HeadHealth(c *gin.Context) {
	h.GetHealth(c)
}

// GetReadiness handles GET /readyz.
func (h *Handlers) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	err := h.DB.WithContext(ctx).Exec("SELECT 1").Error
	if err == nil && !h.Hub.IsListening() {
		err = errNotListening
	}
	respondNoContent(c, err)
}

// GetAppConfig handles GET /config.
func (h *Handlers) GetAppConfig(c *gin.Context) {
	respond(c, http.StatusOK, api.AppConfig{
		SupportPhone:       h.Config.SupportPhone,
		SupportEmail:       h.Config.SupportEmail,
		LocationIntervalS:  h.Config.LocationIntervalS,
		TermsURL:           toNullable(h.Config.TermsURL),
		PrivacyURL:         toNullable(h.Config.PrivacyURL),
		AttachmentsEnabled: h.AttachmentsEnabled,
	})
}

// GetDispatchConfig handles GET /dispatch/config.
func (h *Handlers) GetDispatchConfig(c *gin.Context) {
	respond(c, http.StatusOK, api.DispatchConfig{
		MapTileURL:           toNullable(h.Config.MapTileURL),
		TimeZone:             h.Config.TimeZone.String(),
		AddressSearchEnabled: h.AddressSearchEnabled,
	})
}
