package httpapi

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"amberline/server/api"
	"amberline/server/internal/ticket"
)

// CreateTicket handles POST /tickets.
func (h *Handlers) CreateTicket(c *gin.Context) {
	var body api.TicketRequest
	if !bindJSON(c, &body) {
		return
	}
	created, err := h.Tickets.Create(c.Request.Context(), ticket.Ticket{
		ID:       *cmp.Or(body.ID, new(uuid.New())),
		DriverID: getDriver(c).ID,
		TripID:   body.TripID,
		Subject:  body.Subject,
		Message:  body.Message,
	})
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusCreated, api.SupportTicket{
		ID:            created.ID,
		DriverID:      created.DriverID,
		TripID:        created.TripID,
		Subject:       created.Subject,
		Message:       created.Message,
		Status:        api.TicketStatus(created.Status),
		HasAttachment: created.HasAttachment,
		CreatedAt:     created.CreatedAt,
	})
}

// PutTicketAttachment handles PUT /tickets/{id}/attachment.
func (h *Handlers) PutTicketAttachment(c *gin.Context, id api.ID) {
	respondNoContent(c, h.Tickets.AttachPhoto(c.Request.Context(), getDriver(c).ID, id, getBody(c)))
}

// ListTickets handles GET /dispatch/tickets.
func (h *Handlers) ListTickets(c *gin.Context, params api.ListTicketsParams) {
	tickets, nextCursor, err := h.Tickets.List(c.Request.Context(), (*ticket.Status)(params.Status), params.Cursor)
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.TicketPage{Tickets: mapSlice(tickets, toAPIDispatchTicket), NextCursor: nextCursor})
}

// UpdateTicket handles PATCH /dispatch/tickets/{id}.
func (h *Handlers) UpdateTicket(c *gin.Context, id api.ID) {
	var body api.TicketPatch
	if !bindJSON(c, &body) {
		return
	}
	updated, err := h.Tickets.SetStatus(c.Request.Context(), id, ticket.Status(body.Status))
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, toAPIDispatchTicket(updated))
}

// GetTicketAttachment handles GET /dispatch/tickets/{id}/attachment.
func (h *Handlers) GetTicketAttachment(c *gin.Context, id api.ID) {
	photo, err := h.Tickets.GetPhoto(c.Request.Context(), id)
	if err != nil {
		respondError(c, err)
		return
	}
	c.Data(http.StatusOK, photo.ContentType, photo.Content)
}

func toAPIDispatchTicket(details ticket.Details) api.DispatchTicket {
	return api.DispatchTicket{
		ID:            details.ID,
		DriverID:      details.DriverID,
		TripID:        details.TripID,
		Subject:       details.Subject,
		Message:       details.Message,
		Status:        api.TicketStatus(details.Status),
		HasAttachment: details.HasAttachment,
		CreatedAt:     details.CreatedAt,
		Driver:        toAPIDriverSummary(details.DriverID, details.Driver),
	}
}
