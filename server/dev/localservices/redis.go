package localservices

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgerrcode"
	"github.com/redis/go-redis/v9"

	"windrow/server/internal/postgres"
)

const scanPageSize = 1000

// GetRedisURL returns REDIS_URL, or the usual local port.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

// CheckRedis fails, naming REDIS_URL, when Redis does not answer.
func CheckRedis(ctx context.Context) error {
	client, err := connectToRedis(ctx)
	if err != nil {
		return err
	}
	return client.Close()
}

func connectToRedis(ctx context.Context) (*redis.Client, error) {
	options, err := redis.ParseURL(GetRedisURL())
	if err != nil {
		return nil, errors.New("REDIS_URL must be a redis:// URL")
	}
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		_ = client.Close()
		return nil, fmt.Errorf("cannot connect to Redis; start it or set REDIS_URL: %w", err)
	}
	return client, nil
}

// deleteRedisKeys removes the keys that carry the deployment id of databaseURL's database.
func deleteRedisKeys(ctx context.Context, databaseURL string) error {
	pool, err := postgres.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	deploymentID, err := postgres.GetDeploymentID(ctx, pool)
	if hasSQLState(err, pgerrcode.UndefinedTable) {
		return nil // A database that was never migrated has no keys.
	}
	if err != nil {
		return err
	}

	client, err := connectToRedis(ctx)
	if err != nil {
		return err
	}
	defer client.Close()
	keys := client.Scan(ctx, 0, "*"+deploymentID+"*", scanPageSize).Iterator()
	for keys.Next(ctx) {
		if err := client.Del(ctx, keys.Val()).Err(); err != nil {
			return err
		}
	}
	return keys.Err()
}
