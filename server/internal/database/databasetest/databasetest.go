// Package databasetest gives each test its own migrated database on the PostgreSQL server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"amberline/server/internal/database"
	"amberline/server/migrations"
)

// MaxConnections keeps parallel tests within PostgreSQL's default limit of 100 connections.
const MaxConnections = 5

const defaultURL = "postgres:///postgres"

// Create returns the URL of a migrated database, which is dropped when the test has passed.
func Create(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getServerConfig(t), gooseMigrator{}).URL()
}

// CreateEmpty is Create without the migrations.
func CreateEmpty(t testing.TB) string {
	t.Helper()
	return pgtestdb.Custom(t, getServerConfig(t), pgtestdb.NoopMigrator{}).URL()
}

// OpenServer returns a connection to the database that DATABASE_URL itself names.
func OpenServer(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), getServerURL(), 1)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

func getServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	serverURL, err := url.Parse(getServerURL())
	require.NoError(t, err, "DATABASE_URL must be a postgres:// URL")
	resolved, err := pgx.ParseConfig(serverURL.String())
	require.NoError(t, err)

	// pgtestdb formats its URL without escaping. The query can also hold a socket directory or any
	// password, and takes precedence over the rest of the URL.
	options := serverURL.Query()
	options.Del("dbname")
	options.Set("host", resolved.Host)
	if resolved.Password != "" {
		options.Set("password", resolved.Password)
	}
	return pgtestdb.Config{
		DriverName: "pgx",
		Host:       "localhost",
		Port:       strconv.Itoa(int(resolved.Port)),
		User:       resolved.User,
		Database:   resolved.Database,
		// A connection URL does not read + as a space.
		Options: strings.ReplaceAll(options.Encode(), "+", "%20"),
		// Peer authentication admits only the connecting role, so the tests use it too.
		TestRole:                  &pgtestdb.Role{Username: resolved.User},
		ForceTerminateConnections: true,
	}
}

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, db)
}
