package localservices

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func findClosedAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func TestMissingPostgreSQLIsNamedWithItsVariable(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://"+findClosedAddress(t)+"/windrow")

	assert.ErrorContains(t, CreateDatabaseIfAbsent(t.Context()), "PostgreSQL; start it or set DATABASE_URL")
}

func TestMissingRedisIsNamedWithItsVariable(t *testing.T) {
	t.Setenv("REDIS_URL", "redis://"+findClosedAddress(t))

	assert.ErrorContains(t, CheckRedis(t.Context()), "Redis; start it or set REDIS_URL")
}

func TestCreateDatabaseIfAbsentIsRepeatable(t *testing.T) {
	database, err := CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	require.NoError(t, database.Drop())
	t.Setenv("DATABASE_URL", database.URL)

	require.NoError(t, CreateDatabaseIfAbsent(t.Context()))
	require.NoError(t, CreateDatabaseIfAbsent(t.Context()))

	assert.NoError(t, database.Drop(), "the database was not created")
}
