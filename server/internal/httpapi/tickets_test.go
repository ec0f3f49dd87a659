package httpapi_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
	"amberline/server/internal/mailer"
)

func newTicketRequest() api.TicketRequest {
	return api.TicketRequest{Subject: "Flat tire", Message: "I am stuck on Oak Street."}
}

func createTicket(driver *apptest.Client, request api.TicketRequest) api.SupportTicket {
	return apptest.Decode[api.SupportTicket](driver.Post("/tickets", request).Expect(http.StatusCreated))
}

func (f fleet) listTickets(query string) api.TicketPage {
	return apptest.Decode[api.TicketPage](f.dispatch.Get("/dispatch/tickets?" + query).Expect(http.StatusOK))
}

func (f fleet) closeTicket(id api.ID) *apptest.Response {
	return f.dispatch.Patch("/dispatch/tickets/"+id.String(), api.TicketPatch{Status: api.TicketStatusClosed})
}

func withMailbox(mailbox *apptest.Outbox[mailer.Message]) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Mailer = mailbox }
}

func TestDispatchSeesNewTicketWithItsDriver(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	request := newTicketRequest()
	request.TripID = new(f.dispatch.AssignNewTrip(f.driver).ID)

	created := createTicket(f.driver, request)

	tickets := f.listTickets("").Tickets
	require.Len(t, tickets, 1)
	assert.Equal(t, created.ID, tickets[0].ID)
	assert.Equal(t, api.TicketStatusOpen, tickets[0].Status)
	assert.Equal(t, request.Message, tickets[0].Message)
	assert.Equal(t, request.TripID, tickets[0].TripID)
	assert.Equal(t, f.driver.Phone, tickets[0].Driver.Phone)
}

func TestRepeatedTicketIDReturnsSameTicket(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	request := newTicketRequest()
	request.ID = new(uuid.New())
	first := createTicket(f.driver, request)

	request.Subject = "Another subject"

	assert.Equal(t, first, createTicket(f.driver, request))
}

func TestTicketIDOfAnotherDriverIsNotFound(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	request := newTicketRequest()
	request.ID = new(createTicket(f.driver, request).ID)

	f.server.NewActiveDriver().Post("/tickets", request).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTicketAboutAnotherDriversTripIsNotFound(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	request := newTicketRequest()
	request.TripID = new(f.dispatch.AssignNewTrip(f.server.NewActiveDriver()).ID)

	f.driver.Post("/tickets", request).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Zero(t, f.server.CountRows("tickets"))
}

func TestInvalidTicketNamesItsField(t *testing.T) {
	t.Parallel()
	f := startFleet(t)

	f.driver.Post("/tickets", api.TicketRequest{Subject: " ", Message: "A long enough message"}).ExpectFieldError("subject")
	for _, message := range []string{"Too short", "Padded      ", strings.Repeat("é", 1001)} {
		f.driver.Post("/tickets", api.TicketRequest{Subject: "Help", Message: message}).ExpectFieldError("message")
	}
}

func TestTicketListFiltersByStatus(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	createTicket(f.driver, newTicketRequest())
	closedID := createTicket(f.driver, newTicketRequest()).ID

	f.closeTicket(closedID).Expect(http.StatusOK)

	tickets := f.listTickets("status=closed").Tickets
	require.Len(t, tickets, 1)
	assert.Equal(t, closedID, tickets[0].ID)
}

func TestClosingUnknownTicketIsNotFound(t *testing.T) {
	t.Parallel()

	startFleet(t).closeTicket(uuid.New()).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTicketListPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.server.Exec(`
		INSERT INTO tickets (id, driver_id, subject, message, status, created_at)
		SELECT gen_random_uuid(), ?, age, 'A message', 'open', now() - age * interval '1 minute'
		FROM generate_series(1, 51) AS age`, f.driver.DriverID)

	firstPage := f.listTickets("")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := f.listTickets("cursor=" + *firstPage.NextCursor)

	assert.Equal(t, "1", firstPage.Tickets[0].Subject)
	require.Len(t, secondPage.Tickets, 1)
	assert.Equal(t, "51", secondPage.Tickets[0].Subject)
	assert.Nil(t, secondPage.NextCursor)
}

func TestTicketIsEmailedToSupport(t *testing.T) {
	t.Parallel()
	mailbox := &apptest.Outbox[mailer.Message]{}
	f := startFleet(t, withMailbox(mailbox))
	created := createTicket(f.driver, newTicketRequest())

	require.NoError(t, f.server.RunJob("email_tickets"))

	messages := mailbox.Messages()
	require.Len(t, messages, 1)
	assert.Equal(t, "support@example.com", messages[0].To)
	assert.Contains(t, messages[0].Subject, created.Subject)
	assert.Contains(t, messages[0].Text, created.Message)
	assert.Contains(t, messages[0].Text, f.driver.Phone)
}

func TestConcurrentWorkersEmailEachTicketOnce(t *testing.T) {
	t.Parallel()
	const ticketCount = 10
	mailbox := &apptest.Outbox[mailer.Message]{}
	f := startFleet(t, withMailbox(mailbox))
	for range ticketCount {
		createTicket(f.driver, newTicketRequest())
	}

	f.runJobConcurrently(t, "email_tickets")

	assert.Len(t, mailbox.Messages(), ticketCount)
}

func TestSentEmailIsNotRepeatedAfterItsClaimExpires(t *testing.T) {
	t.Parallel()
	mailbox := &apptest.Outbox[mailer.Message]{}
	f := startFleet(t, withMailbox(mailbox))
	createTicket(f.driver, newTicketRequest())
	require.NoError(t, f.server.RunJob("email_tickets"))

	f.server.Exec(`UPDATE tickets SET email_due_at = email_due_at - interval '1 hour'`)
	require.NoError(t, f.server.RunJob("email_tickets"))

	assert.Len(t, mailbox.Messages(), 1)
}

func TestFailedEmailIsRetried(t *testing.T) {
	t.Parallel()
	mailbox := &apptest.Outbox[mailer.Message]{}
	f := startFleet(t, withMailbox(mailbox))
	createTicket(f.driver, newTicketRequest())
	mailbox.SetError(errors.New("connection refused"))
	require.Error(t, f.server.RunJob("email_tickets"))

	mailbox.SetError(nil)
	f.server.Exec(`UPDATE tickets SET email_due_at = email_due_at - interval '15 seconds'`)
	require.NoError(t, f.server.RunJob("email_tickets"))

	assert.Len(t, mailbox.Messages(), 1)
}
