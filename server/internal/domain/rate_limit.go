package domain

import "time"

// RateLimit allows one subject MaxCount requests in a Window that starts at its first request.
type RateLimit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}
