package auth

import (
	"context"
	"net/netip"
	"time"

	"windrow/server/internal/domain"
)

// RateLimits bound the sign-in calls. The zero value limits nothing.
type RateLimits struct {
	CodesPerEmail      []domain.RateLimit
	CodesPerIP         []domain.RateLimit
	VerificationsPerIP []domain.RateLimit
}

// DefaultRateLimits allow 100 guesses a day at one address's codes. The limits per IP
// address are loose, because a hospital shares one.
var DefaultRateLimits = RateLimits{
	CodesPerEmail: []domain.RateLimit{
		{Name: "codes per email", MaxCount: 5, Window: 15 * time.Minute},
		{Name: "daily codes per email", MaxCount: 20, Window: 24 * time.Hour},
	},
	CodesPerIP:         []domain.RateLimit{{Name: "codes per IP address", MaxCount: 300, Window: 15 * time.Minute}},
	VerificationsPerIP: []domain.RateLimit{{Name: "verifications per IP address", MaxCount: 600, Window: 15 * time.Minute}},
}

func (s *Service) countRequest(ctx context.Context, subjectHash []byte, limits []domain.RateLimit) error {
	for _, limit := range limits {
		if err := s.store.IncrementRequestCount(ctx, subjectHash, limit, s.getNow()); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) uncountRequest(ctx context.Context, subjectHash []byte, limits []domain.RateLimit) error {
	for _, limit := range limits {
		if err := s.store.DecrementRequestCount(ctx, subjectHash, limit); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) hashClientIP(clientIP string) []byte {
	return s.computeHash("ip", getClientNetwork(clientIP))
}

// getClientNetwork returns an IPv6 address's /64, since one subscriber can use all of it.
func getClientNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
