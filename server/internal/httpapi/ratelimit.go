package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/netip"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"
)

// One IPv6 subscriber controls at least a whole /64.
const ipv6PrefixBits = 64

// RateLimits are the positive limits for one client address.
type RateLimits struct {
	RequestsPerMinute     int64
	ShareLookupsPerMinute int64
	RegistrationsPerHour  int64
}

// RateLimiters counts requests by client address, in this process's memory.
type RateLimiters struct {
	requests      limiter.Store
	shareLookups  limiter.Store
	registrations limiter.Store
}

// NewRateLimiters starts the counters. Close stops them.
func NewRateLimiters(limits RateLimits) (*RateLimiters, error) {
	requests, requestsErr := newLimiterStore(limits.RequestsPerMinute, time.Minute)
	shareLookups, shareLookupsErr := newLimiterStore(limits.ShareLookupsPerMinute, time.Minute)
	registrations, registrationsErr := newLimiterStore(limits.RegistrationsPerHour, time.Hour)
	if err := errors.Join(requestsErr, shareLookupsErr, registrationsErr); err != nil {
		return nil, fmt.Errorf("create rate limiters: %w", err)
	}
	return &RateLimiters{requests: requests, shareLookups: shareLookups, registrations: registrations}, nil
}

func newLimiterStore(limit int64, interval time.Duration) (limiter.Store, error) {
	return memorystore.New(&memorystore.Config{
		Tokens:        uint64(limit),
		Interval:      interval,
		SweepInterval: interval,
		SweepMinTTL:   2 * interval,
	})
}

// Close stops the goroutines that evict idle counters.
func (l *RateLimiters) Close() error {
	ctx := context.Background()
	return errors.Join(l.requests.Close(ctx), l.shareLookups.Close(ctx), l.registrations.Close(ctx))
}

func (l *RateLimiters) limitRequests(c *gin.Context) error {
	return takeToken(c, l.requests)
}

// limitRoute applies the limits of single routes. It runs after authentication.
func (l *RateLimiters) limitRoute(c *gin.Context) error {
	switch route := getRoute(c); {
	case route == routeGetShare:
		return takeToken(c, l.shareLookups)
	case route == routeRegisterAccount && getPrincipal(c).accountID == 0:
		return takeToken(c, l.registrations)
	default:
		return nil
	}
}

func takeToken(c *gin.Context, store limiter.Store) error {
	_, _, resetUnixNano, allowed, err := store.Take(c.Request.Context(), getRateLimitKey(c.ClientIP()))
	if err != nil {
		return fmt.Errorf("take rate limit token: %w", err)
	}
	if allowed {
		return nil
	}
	delay := time.Until(time.Unix(0, int64(resetUnixNano)))
	c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(delay.Seconds())))))
	return errRateLimited
}

func getRateLimitKey(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
}
