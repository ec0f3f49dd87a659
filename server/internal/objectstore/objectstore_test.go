package objectstore_test

import (
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/objectstore"
)

const existingBucket = "photos"

func newClient(t *testing.T, bucket string) *objectstore.Client {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(existingBucket))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return objectstore.NewClient(objectstore.Config{
		Endpoint: server.URL, Region: "us-east-1", Bucket: bucket, AccessKeyID: "id", SecretAccessKey: "secret",
	})
}

func TestGetReturnsStoredContent(t *testing.T) {
	client := newClient(t, existingBucket)
	require.NoError(t, client.Put(t.Context(), "tickets/1", "image/png", []byte("content")))

	content, err := client.Get(t.Context(), "tickets/1")

	require.NoError(t, err)
	assert.Equal(t, "content", string(content))
}

func TestDeleteRemovesObject(t *testing.T) {
	client := newClient(t, existingBucket)
	require.NoError(t, client.Put(t.Context(), "tickets/1", "image/png", []byte("content")))

	require.NoError(t, client.Delete(t.Context(), "tickets/1"))

	_, err := client.Get(t.Context(), "tickets/1")
	assert.ErrorIs(t, err, objectstore.ErrNotFound)
}

func TestDeleteAcceptsMissingObject(t *testing.T) {
	assert.NoError(t, newClient(t, existingBucket).Delete(t.Context(), "tickets/1"))
}

func TestPutReportsMissingBucket(t *testing.T) {
	err := newClient(t, "missing").Put(t.Context(), "tickets/1", "image/png", []byte("content"))

	assert.ErrorContains(t, err, "NoSuchBucket")
}
