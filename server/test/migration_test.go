package test

import (
	_ "embed"
	"encoding/json"
	"testing"
	"time"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"windrow/server/internal/openapi"
	"windrow/server/internal/postgres"
)

var (
	//go:embed testdata/schema_version_1_rows.sql
	version1RowsSQL string
	//go:embed testdata/schema_version_1_pull.json
	version1PullJSON []byte
)

func openMigrator(t *testing.T, deployment *Deployment) *migrate.Migrate {
	t.Helper()
	migrator, err := postgres.NewMigrator(deployment.Pool)
	require.NoError(t, err)
	t.Cleanup(func() { _, _ = migrator.Close() })
	return migrator
}

func signInAfterUpgradeFromVersion1(t *testing.T) Client {
	t.Helper()
	deployment := NewDeployment(t)
	require.NoError(t, openMigrator(t, deployment).Migrate(1))
	deployment.ExecuteSQL(version1RowsSQL)
	return deployment.StartServer().SignIn(leeEmail)
}

func TestVersion1RowsReadBackWholeAfterMigrating(t *testing.T) {
	t.Parallel()
	var expectedPage openapi.SyncPage
	require.NoError(t, json.Unmarshal(version1PullJSON, &expectedPage))

	client := signInAfterUpgradeFromVersion1(t)

	expectedPage.Cursor = client.OpenSocket().InitialCursor
	assert.Equal(t, expectedPage, client.PullPage(""))
}

func TestVersion1UserReadsBackWholeAfterMigrating(t *testing.T) {
	t.Parallel()

	client := signInAfterUpgradeFromVersion1(t)

	assert.Equal(t, openapi.User{
		ID:              "user-1",
		Email:           leeEmail,
		DisplayName:     "Dr. Lee",
		Credential:      openapi.CredentialDO,
		DefaultSetting:  openapi.SettingHospital,
		SpokenLanguages: []string{"en", "es"},
		OutputLanguage:  "es",
		AutoDeleteAudio: false,
		CreatedAt:       time.Date(2026, time.March, 1, 8, 0, 0, 0, time.UTC),
	}, client.User)
}

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	t.Parallel()
	deployment := NewDeployment(t)
	migrator := openMigrator(t, deployment)
	require.NoError(t, migrator.Up())

	require.NoError(t, migrator.Down())

	assert.Equal(t, []string{"schema_migrations"}, deployment.listTables())
}

func TestInstancesCanMigrateConcurrently(t *testing.T) {
	t.Parallel()
	deployment := NewDeployment(t)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return postgres.Migrate(deployment.Pool) })
	}

	assert.NoError(t, instances.Wait())
}
