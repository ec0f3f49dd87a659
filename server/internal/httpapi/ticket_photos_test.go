package httpapi_test

import (
	"bytes"
	"errors"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
)

// photoFixture is a fleet with object storage, whose driver has a ticket.
type photoFixture struct {
	fleet
	objectStore *apptest.ObjectStore
	ticketID    api.ID
}

func startPhotoFixture(t *testing.T) photoFixture {
	t.Helper()
	objectStore := &apptest.ObjectStore{}
	f := startFleet(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.ObjectStore = objectStore })
	return photoFixture{fleet: f, objectStore: objectStore, ticketID: createTicket(f.driver, newTicketRequest()).ID}
}

func (f photoFixture) getPhoto() *apptest.Response {
	return f.dispatch.Get("/dispatch/tickets/" + f.ticketID.String() + "/attachment")
}

func putPhoto(driver *apptest.Client, ticketID api.ID, content []byte) *apptest.Response {
	return driver.Send(http.MethodPut, "/tickets/"+ticketID.String()+"/attachment", "image/jpeg", content)
}

func encodeJPEG(t *testing.T) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	return content.Bytes()
}

func encodePNG(t *testing.T) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return content.Bytes()
}

func TestDispatchReadsAttachedPhoto(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)

	putPhoto(f.driver, f.ticketID, encodeJPEG(t)).Expect(http.StatusNoContent)

	assert.True(t, f.listTickets("").Tickets[0].HasAttachment)
	assert.Equal(t, encodeJPEG(t), f.getPhoto().Expect(http.StatusOK).Body)
}

func TestPhotoIsServedWithTypeOfItsContent(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)

	putPhoto(f.driver, f.ticketID, encodePNG(t)).Expect(http.StatusNoContent)

	assert.Equal(t, "image/png", f.getPhoto().Header.Get("Content-Type"))
}

func TestFileThatIsNoImageIsRefused(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)

	for _, content := range []string{"<html>Hello</html>", "\xff\xd8\xff\xe0 only a signature", "\x89PNG\r\n\x1a\n", "GIF89a"} {
		putPhoto(f.driver, f.ticketID, []byte(content)).ExpectError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	}

	assert.Zero(t, f.objectStore.CountObjects())
}

func TestPhotoForAnotherDriversTicketIsNotFound(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)

	putPhoto(f.server.NewActiveDriver(), f.ticketID, encodeJPEG(t)).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Zero(t, f.objectStore.CountObjects())
}

func TestPhotoIsRefusedWithoutObjectStorage(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	ticketID := createTicket(f.driver, newTicketRequest()).ID

	putPhoto(f.driver, ticketID, encodeJPEG(t)).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSecondPhotoReplacesFirstInStorage(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)
	putPhoto(f.driver, f.ticketID, encodeJPEG(t)).Expect(http.StatusNoContent)

	putPhoto(f.driver, f.ticketID, encodePNG(t)).Expect(http.StatusNoContent)
	require.NoError(t, f.server.RunJob("delete_photos"))

	assert.Equal(t, encodePNG(t), f.getPhoto().Expect(http.StatusOK).Body)
	assert.Equal(t, 1, f.objectStore.CountObjects())
}

func TestFailedUploadAttachesNothing(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)
	f.objectStore.AfterPut = func() error { return errors.New("timeout") }

	putPhoto(f.driver, f.ticketID, encodeJPEG(t)).ExpectError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	f.getPhoto().ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCleanupSparesUploadInProgress(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)
	f.objectStore.AfterPut = func() error { return f.server.RunJob("delete_photos") }

	putPhoto(f.driver, f.ticketID, encodeJPEG(t)).Expect(http.StatusNoContent)

	f.getPhoto().Expect(http.StatusOK)
}

func TestAccountDeletionErasesTicketsAndPhotos(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)
	putPhoto(f.driver, f.ticketID, encodeJPEG(t)).Expect(http.StatusNoContent)

	f.driver.Delete("/drivers/me").Expect(http.StatusNoContent)
	require.NoError(t, f.server.RunJob("delete_photos"))

	assert.Zero(t, f.server.CountRows("tickets"))
	assert.Zero(t, f.objectStore.CountObjects())
}

func TestPhotoUploadedDuringAccountDeletionIsErased(t *testing.T) {
	t.Parallel()
	f := startPhotoFixture(t)
	f.objectStore.AfterPut = func() error {
		assert.Equal(t, http.StatusNoContent, f.driver.Delete("/drivers/me").Status)
		return nil
	}
	putPhoto(f.driver, f.ticketID, encodeJPEG(t)).Expect(http.StatusNotFound)

	f.server.Exec(`UPDATE ticket_attachments SET keep_until = keep_until - interval '10 minutes'`)
	require.NoError(t, f.server.RunJob("delete_photos"))

	assert.Zero(t, f.objectStore.CountObjects())
}
