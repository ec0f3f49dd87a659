package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/internal/app"
	"amberline/server/internal/apptest"
	"amberline/server/internal/config"
)

const indexPage = "<!doctype html><title>Dispatch</title>"

func startBackoffice(t *testing.T) *apptest.Client {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"dist/index.html":          {Data: []byte(indexPage)},
		"dist/assets/index-ab1.js": {Data: []byte("export {}")},
		"private.txt":              {Data: []byte("private")},
	}))
	return apptest.Start(t, func(cfg *config.Config, _ *app.Dependencies) {
		cfg.BackofficeDir = filepath.Join(directory, "dist")
		cfg.MapTileURL = "https://{s}.tiles.example/{z}/{x}/{y}.png"
	}).NewAnonymous()
}

func TestBackofficeRoutesServeTheIndexPage(t *testing.T) {
	t.Parallel()
	client := startBackoffice(t)

	for _, path := range []string{"/backoffice/", "/backoffice/trips/42", "/backoffice/assets"} {
		response := client.Get(path).Expect(http.StatusOK)
		assert.Equal(t, indexPage, string(response.Body), path)
		assert.Equal(t, "no-store", response.Header.Get("Cache-Control"), path)
	}
}

func TestRootRedirectsToTheBackoffice(t *testing.T) {
	t.Parallel()
	client := startBackoffice(t)

	for _, path := range []string{"/", "/backoffice"} {
		assert.Equal(t, "/backoffice/", client.Get(path).Header.Get("Location"), path)
	}
}

func TestBackofficeAssetsAreCachedAndAMissingOneIsNotFound(t *testing.T) {
	t.Parallel()
	client := startBackoffice(t)

	assert.Contains(t, client.Get("/backoffice/assets/index-ab1.js").Expect(http.StatusOK).Header.Get("Cache-Control"), "immutable")
	client.Get("/backoffice/assets/index-old.js").Expect(http.StatusNotFound)
}

func TestBackofficePolicyAllowsOnlyItselfAndTheTiles(t *testing.T) {
	t.Parallel()

	policy := startBackoffice(t).Get("/backoffice/").Header.Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'self';")
	assert.Contains(t, policy, "img-src 'self' data: blob: https://*.tiles.example;")
	assert.Contains(t, policy, "frame-ancestors 'none'")
}

func TestBackofficeServesNothingOutsideItsDirectory(t *testing.T) {
	t.Parallel()

	startBackoffice(t).Get("/backoffice/%2e%2e/private.txt").Expect(http.StatusBadRequest)
}
