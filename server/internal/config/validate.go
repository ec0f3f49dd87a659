package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"amberline/server/internal/phone"
)

const minJWTSecretBytes = 32

// validate never quotes a URL or a secret, because its messages are logged.
func (c Config) validate() error {
	var problems []error
	check := func(isValid bool, format string, args ...any) {
		if !isValid {
			problems = append(problems, fmt.Errorf(format, args...))
		}
	}
	checkURL := func(variable, value string, schemes ...string) {
		check(value == "" || isURL(value, schemes), "%s must be a URL with the scheme %s",
			variable, strings.Join(schemes, " or "))
	}

	check(len(c.JWTSecret) >= minJWTSecretBytes, "JWT_SECRET must have at least %d bytes", minJWTSecretBytes)
	check(c.DatabaseMaxConnections >= 2, "DATABASE_MAX_CONNECTIONS must be at least 2")
	check(c.LocationIntervalS >= 1 && c.LocationIntervalS <= 300, "LOCATION_INTERVAL_S must be from 1 to 300")
	check(c.TripReminderDelay >= 0, "TRIP_REMINDER_DELAY must not be negative")
	check(c.TimeZone.String() != "Local", "TIME_ZONE must be an IANA name, such as Europe/Berlin")
	check(isEmailAddress(c.SupportEmail), "SUPPORT_EMAIL must be an email address")
	check(isListenAddress(c.HTTPAddr), "HTTP_ADDR must have the form host:port or :port")
	check(c.MetricsAddr == "" || isListenAddress(c.MetricsAddr), "METRICS_ADDR must have the form host:port or :port")
	check(c.BackofficeDir == "" || isFile(filepath.Join(c.BackofficeDir, "index.html")),
		"BACKOFFICE_DIR must be a directory that holds index.html")
	for _, proxy := range c.TrustedProxies {
		check(isAddressOrPrefix(proxy), "TRUSTED_PROXIES has %q, which is not an IP address or CIDR range", proxy)
	}
	for _, region := range c.SMSAllowedRegions {
		check(phone.IsKnownRegion(region), "SMS_ALLOWED_REGIONS has %q, which is not an ISO 3166 region", region)
	}

	checkURL("REDIS_URL", c.RedisURL, "redis", "rediss")
	checkURL("SMS_GATEWAY_URL", c.SMSGatewayURL, "http", "https")
	checkURL("GEOCODER_URL", c.GeocoderURL, "http", "https")
	checkURL("ROUTER_URL", c.RouterURL, "http", "https")
	checkURL("SMTP_URL", c.SMTPURL, "smtp", "smtps")
	checkURL("TERMS_URL", c.TermsURL, "http", "https")
	checkURL("PRIVACY_URL", c.PrivacyURL, "http", "https")
	checkURL("S3_ENDPOINT", c.S3.Endpoint, "http", "https")
	check(c.MapTileURL == "" || strings.Contains(c.MapTileURL, "{z}"),
		"MAP_TILE_URL must be a template with {z}, {x} and {y}")

	s3Values := []string{c.S3.Endpoint, c.S3.Bucket, c.S3.AccessKeyID, c.S3.SecretAccessKey}
	check(strings.Join(s3Values, "") == "" || !slices.Contains(s3Values, ""),
		"S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together")
	return errors.Join(problems...)
}

func isURL(text string, schemes []string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && slices.Contains(schemes, parsed.Scheme)
}

func isEmailAddress(text string) bool {
	address, err := mail.ParseAddress(text)
	return err == nil && address.Address == text
}

func isListenAddress(text string) bool {
	_, _, err := net.SplitHostPort(text)
	return err == nil
}

func isAddressOrPrefix(text string) bool {
	_, addressErr := netip.ParseAddr(text)
	_, prefixErr := netip.ParsePrefix(text)
	return addressErr == nil || prefixErr == nil
}

func isFile(path string) bool {
	info, err := os.Stat(path)
	return err == nil && info.Mode().IsRegular()
}
