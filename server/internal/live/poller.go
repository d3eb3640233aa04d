package live

import (
	"context"
	"sync/atomic"
	"time"

	"arribo/server/internal/booking"
)

const (
	pollInterval = time.Second
	pollTimeout  = 3 * time.Second
)

// snapshot is the immutable result of one poll.
type snapshot struct {
	slots      []booking.Slot
	serverTime time.Time
	err        error
	// superseded is closed when the poller has a newer snapshot.
	superseded chan struct{}
}

// poller reads one terminal's slots every pollInterval. It never waits for a connection, so a slow client delays no
// other, and skips the snapshots that it missed.
type poller struct {
	terminalID string
	config     Config
	latest     atomic.Pointer[snapshot]
	ready      chan struct{}
	stopped    chan struct{}
	// connectionCount is guarded by Hub.mutex.
	connectionCount int
}

func newPoller(terminalID string, config Config) *poller {
	return &poller{terminalID: terminalID, config: config, ready: make(chan struct{}), stopped: make(chan struct{})}
}

// getSnapshot returns the latest snapshot. It waits for the first poll.
func (p *poller) getSnapshot() *snapshot {
	<-p.ready
	return p.latest.Load()
}

func (p *poller) pollUntilStopped() {
	p.latest.Store(p.loadSnapshot())
	close(p.ready)
	for {
		select {
		case <-p.stopped:
			return
		case <-time.After(pollInterval):
			current := p.loadSnapshot()
			if current.err != nil {
				p.config.Logger.Error("polling slots failed", "terminal_id", p.terminalID, "error", current.err)
			}
			close(p.latest.Swap(current).superseded)
		}
	}
}

func (p *poller) loadSnapshot() *snapshot {
	ctx, cancel := context.WithTimeout(context.Background(), pollTimeout)
	defer cancel()
	slots, serverTime, err := p.config.ListSlots(ctx, p.terminalID)
	return &snapshot{slots: slots, serverTime: serverTime, err: err, superseded: make(chan struct{})}
}
