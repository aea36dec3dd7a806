package jobs

import (
	"errors"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
)

const redisTimeout = 2 * time.Second

// The client would print every failed connection attempt to standard error.
var disableRedisLog = sync.OnceFunc(logging.Disable)

// NewRedisClient returns a client that fails fast and connects on first use.
func NewRedisClient(redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parse error quotes the URL, which can hold a password.
		return nil, errors.New("the Redis URL must be redis://[USER:PASSWORD@]HOST[:PORT][/DATABASE], or rediss:// for TLS")
	}
	disableRedisLog()
	options.ContextTimeoutEnabled = true
	options.MaxRetries = -1
	options.DialerRetries = 1
	options.DialTimeout = redisTimeout
	options.ReadTimeout = redisTimeout
	return redis.NewClient(options), nil
}
