// Package ratelimit limits what one client address can do. A taxpayer number is not a secret, so besides requests it
// limits the steps of abuse at scale: failed lookups, cancellations and distinct taxpayer numbers.
//
// All state is in the memory of one process.
package ratelimit

import (
	"hash/maphash"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
)

// Beyond these counts the least recently used entry is forgotten, which bounds memory.
const (
	maxClientCount       = 50_000
	maxTaxpayerHashCount = 100_000
)

// taxpayerIDIdleTimeout is the time without use after which a client's taxpayer number counts as new again.
const taxpayerIDIdleTimeout = 24 * time.Hour

type clientBuckets struct {
	requests       bucket
	failedLookups  bucket
	newTaxpayerIDs bucket
	cancellations  bucket
}

func newClientBuckets(requestsPerMinute int) clientBuckets {
	return clientBuckets{
		requests:       newBucket(requestsPerMinute, time.Minute),
		failedLookups:  newBucket(requestsPerMinute, time.Hour),
		newTaxpayerIDs: newBucket(requestsPerMinute/2, time.Hour),
		cancellations:  newBucket(requestsPerMinute/10, time.Hour),
	}
}

// Limiter is safe for concurrent use. Each Admit method returns 0 if the client may proceed, and otherwise the value of
// Retry-After, a whole number of seconds.
type Limiter struct {
	requestsPerMinute int
	now               func() time.Time
	hashSeed          maphash.Seed

	mutex                 sync.Mutex
	bucketsByClient       *simplelru.LRU[Client, clientBuckets]
	lastUseByTaxpayerHash *simplelru.LRU[uint64, time.Time]
}

// NewLimiter returns a Limiter whose limits all scale with requestsPerMinute.
func NewLimiter(requestsPerMinute int, now func() time.Time) *Limiter {
	return &Limiter{
		requestsPerMinute:     requestsPerMinute,
		now:                   now,
		hashSeed:              maphash.MakeSeed(),
		bucketsByClient:       newLRU[Client, clientBuckets](maxClientCount),
		lastUseByTaxpayerHash: newLRU[uint64, time.Time](maxTaxpayerHashCount),
	}
}

// AdmitRequest counts a request of any kind.
func (l *Limiter) AdmitRequest(client Client) time.Duration {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.ensureBuckets(client).requests.tryConsumeToken(l.now())
}

// AdmitCancellation counts an attempt to cancel a booking.
func (l *Limiter) AdmitCancellation(client Client) time.Duration {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.ensureBuckets(client).cancellations.tryConsumeToken(l.now())
}

// AdmitLookup refuses a client that has used up its failed lookups. It counts nothing.
func (l *Limiter) AdmitLookup(client Client) time.Duration {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.ensureBuckets(client).failedLookups.calculateDelay(l.now())
}

// RecordFailedLookup counts a lookup that found no trip, or one that does not list the taxpayer number.
func (l *Limiter) RecordFailedLookup(client Client) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.ensureBuckets(client).failedLookups.consumeToken(l.now())
}

// AdmitTaxpayerID counts a parsed taxpayer number unless the client has used it recently. Only a hash of the client and
// the number is kept, with a seed that is random for each Limiter.
func (l *Limiter) AdmitTaxpayerID(client Client, taxpayerID string) time.Duration {
	type clientTaxpayerID struct {
		client     Client
		taxpayerID string
	}
	hash := maphash.Comparable(l.hashSeed, clientTaxpayerID{client, taxpayerID})

	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.now()
	lastUse, isKnown := l.lastUseByTaxpayerHash.Get(hash)
	if !isKnown || now.Sub(lastUse) >= taxpayerIDIdleTimeout {
		if delay := l.ensureBuckets(client).newTaxpayerIDs.tryConsumeToken(now); delay > 0 {
			return delay
		}
	}
	l.lastUseByTaxpayerHash.Add(hash, now)
	return 0
}

// ensureBuckets returns the client's buckets, creating them on first use. The caller holds the mutex.
func (l *Limiter) ensureBuckets(client Client) clientBuckets {
	buckets, isKnown := l.bucketsByClient.Get(client)
	if !isKnown {
		buckets = newClientBuckets(l.requestsPerMinute)
		l.bucketsByClient.Add(client, buckets)
	}
	return buckets
}

// newLRU panics unless size is positive.
func newLRU[Key comparable, Value any](size int) *simplelru.LRU[Key, Value] {
	cache, err := simplelru.NewLRU[Key, Value](size, nil)
	if err != nil {
		panic(err)
	}
	return cache
}
