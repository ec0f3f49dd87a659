package httpapi

import (
	"io/fs"
	"net/http"
	"net/url"
	"os"
	"strings"

	"github.com/gin-gonic/gin"

	"amberline/server/internal/apperror"
)

// serveBackoffice serves the built back office. A path that is not a file is one of its client-side routes.
func serveBackoffice(directory, mapTileURL string) gin.HandlerFunc {
	files := os.DirFS(directory)
	policy := strings.Join([]string{
		"default-src 'self'",
		strings.TrimSpace("img-src 'self' data: blob: " + getTileSource(mapTileURL)),
		"style-src 'self' 'unsafe-inline'",
		"font-src 'self' data:",
		"base-uri 'none'",
		"form-action 'self'",
		"frame-ancestors 'none'",
	}, "; ")

	return func(c *gin.Context) {
		name := strings.TrimPrefix(c.Param("path"), "/")
		info, err := fs.Stat(files, name)
		isFile := err == nil && info.Mode().IsRegular()
		// Vite puts a hash of the content in each name under assets/.
		isAsset := strings.HasPrefix(name, "assets/")
		switch {
		case isAsset && !isFile:
			respondError(c, apperror.New(apperror.NotFound, "This file does not exist."))
			return
		case isAsset:
			c.Header("Cache-Control", "public, max-age=31536000, immutable")
		case !isFile:
			name = "index.html"
		}
		c.Header("Content-Security-Policy", policy)
		c.Header("X-Frame-Options", "DENY")
		// Tile servers may require the origin as the referrer.
		c.Header("Referrer-Policy", "strict-origin-when-cross-origin")
		http.ServeFileFS(c.Writer, c.Request, files, name)
	}
}

// getTileSource returns the Content-Security-Policy source of a Leaflet URL template; empty for a relative one.
func getTileSource(template string) string {
	parsed, err := url.Parse(strings.ReplaceAll(template, "{s}", "*"))
	if err != nil || parsed.Host == "" {
		return ""
	}
	host := parsed.Host
	// A policy allows a wildcard only as the whole first label.
	if firstLabel, domain, _ := strings.Cut(host, "."); strings.Contains(firstLabel, "*") {
		host = "*." + domain
	}
	if parsed.Scheme == "" {
		return host
	}
	return parsed.Scheme + "://" + host
}
