package httpapi

import (
	"sync"

	"github.com/gin-gonic/gin"
)

const uploadRetryAfterSeconds = "5"

// UploadLimits are the positive limits on uploads in progress, each of which holds an open file.
type UploadLimits struct {
	Total int64
	// PerAddress keeps one client's stalled uploads from reaching Total.
	PerAddress int64
}

// uploadLimiter counts the uploads in progress in this process.
type uploadLimiter struct {
	limits          UploadLimits
	mutex           sync.Mutex
	totalCount      int64
	countsByAddress map[string]int64
}

// limitUploads rejects an upload over either limit before its body is read.
func limitUploads(limits UploadLimits) gin.HandlerFunc {
	limiter := &uploadLimiter{limits: limits, countsByAddress: make(map[string]int64)}
	return func(c *gin.Context) {
		if !isUpload(c) {
			return
		}
		address := getRateLimitKey(c.ClientIP())
		if err := limiter.acquireSlot(address); err != nil {
			c.Header("Retry-After", uploadRetryAfterSeconds)
			writeError(c, err)
			return
		}
		defer limiter.releaseSlot(address)
		c.Next()
	}
}

func (l *uploadLimiter) acquireSlot(address string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.countsByAddress[address] >= l.limits.PerAddress {
		return errRateLimited
	}
	if l.totalCount >= l.limits.Total {
		return errTooManyUploads
	}
	l.totalCount++
	l.countsByAddress[address]++
	return nil
}

func (l *uploadLimiter) releaseSlot(address string) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.totalCount--
	l.countsByAddress[address]--
	if l.countsByAddress[address] == 0 {
		delete(l.countsByAddress, address)
	}
}
