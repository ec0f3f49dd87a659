package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/board"
)

// GetBoard handles GET /dispatch/board.
func (h *Handlers) GetBoard(c *gin.Context) {
	current, err := h.Board.Get(c.Request.Context())
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.Board{
		InProgressCount: current.InProgressCount,
		UpcomingCount:   current.UpcomingCount,
		CompletedCount:  current.CompletedCount,
		TripCount:       current.TripCount,
		Trips:           mapSlice(current.Trips, toAPIDispatchTrip),
	})
}

// ListAttentionItems handles GET /dispatch/attention.
func (h *Handlers) ListAttentionItems(c *gin.Context) {
	attention, err := h.Board.GetAttention(c.Request.Context())
	if err != nil {
		respondError(c, err)
		return
	}
	openTicketCount, err := h.Tickets.CountOpen(c.Request.Context())
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.AttentionList{
		Items:              mapSlice(attention.Items, toAPIAttentionItem),
		ItemCount:          attention.ItemCount,
		PendingDriverCount: attention.PendingDriverCount,
		OpenTicketCount:    openTicketCount,
	})
}

// DismissAttentionItem handles POST /dispatch/attention/dismissals.
func (h *Handlers) DismissAttentionItem(c *gin.Context) {
	var body api.DismissalRequest
	if !bindJSON(c, &body) {
		return
	}
	if err := h.Board.Dismiss(c.Request.Context(), getDispatcher(c).ID, body.ID); err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func toAPIAttentionItem(item board.AttentionItem) api.AttentionItem {
	converted := api.AttentionItem{
		ID:             item.ID,
		Kind:           api.AttentionKind(item.Kind),
		Since:          item.Since,
		IsDismissible:  item.IsDismissible,
		TripID:         item.TripID,
		ScheduledAt:    item.ScheduledAt,
		ReminderSentAt: item.ReminderSentAt,
	}
	if item.DriverID != nil {
		converted.Driver = new(toAPIDriverSummary(*item.DriverID, item.Driver))
	}
	return converted
}
