package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/account"
	"amberline/server/internal/apperror"
	"amberline/server/internal/driver"
)

// RegisterDriver handles POST /drivers.
func (h *Handlers) RegisterDriver(c *gin.Context) {
	var body api.RegistrationRequest
	if !bindJSON(c, &body) {
		return
	}
	if !body.TermsAccepted {
		respondError(c, apperror.NewFieldError("termsAccepted", "must be true"))
		return
	}
	session := getSession(c)
	phoneNumber, err := h.Auth.GetPhone(c.Request.Context(), session)
	if err != nil {
		respondError(c, err)
		return
	}
	profile := driver.Profile{Name: body.Name, Plate: body.Plate, Seats: body.Seats}
	registered, err := h.Drivers.Register(c.Request.Context(), session.AuthUID, phoneNumber, profile)
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusCreated, toAPIDriver(registered))
}

// GetCurrentDriver handles GET /drivers/me.
func (h *Handlers) GetCurrentDriver(c *gin.Context) {
	respond(c, http.StatusOK, toAPIDriver(getDriver(c)))
}

// DeleteCurrentDriver handles DELETE /drivers/me.
func (h *Handlers) DeleteCurrentDriver(c *gin.Context) {
	respondNoContent(c, h.Accounts.DeleteDriver(c.Request.Context(), getDriver(c).ID))
}

// ListDrivers handles GET /dispatch/drivers.
func (h *Handlers) ListDrivers(c *gin.Context, params api.ListDriversParams) {
	filter := driver.Filter{Status: driver.Status(getOrZero(params.Status)), Query: getOrZero(params.Q)}
	drivers, nextCursor, err := h.Drivers.List(c.Request.Context(), filter, params.Cursor)
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.DriverList{Drivers: mapSlice(drivers, toAPIDriver), NextCursor: nextCursor})
}

// UpdateDriver handles PATCH /dispatch/drivers/{id}.
func (h *Handlers) UpdateDriver(c *gin.Context, id api.ID) {
	var body api.DriverPatch
	if !bindJSON(c, &body) {
		return
	}
	updated, err := h.Accounts.UpdateDriver(c.Request.Context(), getDispatcherActor(c), id, account.DriverChanges{
		Status: (*driver.Status)(body.Status),
		Name:   body.Name,
		Plate:  body.Plate,
		Seats:  body.Seats,
	})
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, toAPIDriver(updated))
}

// toAPIDriver takes a driver that is not deleted.
func toAPIDriver(source driver.Driver) api.Driver {
	return api.Driver{
		ID:        source.ID,
		AuthUID:   *source.AuthUID,
		Phone:     source.Phone,
		Name:      source.Name,
		Plate:     source.Plate,
		Seats:     source.Seats,
		Status:    api.DriverStatus(source.Status),
		CreatedAt: source.CreatedAt,
	}
}
