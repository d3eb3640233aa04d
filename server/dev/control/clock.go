package control

import (
	"sync/atomic"
	"time"
)

// Clock follows real time until it is frozen. Its zero value is ready to use.
type Clock struct {
	frozenTime atomic.Pointer[time.Time]
}

// Now returns the frozen time, if there is one, and otherwise the real time.
func (c *Clock) Now() time.Time {
	if frozenTime := c.frozenTime.Load(); frozenTime != nil {
		return *frozenTime
	}
	return time.Now()
}

// Freeze stops the clock at now.
func (c *Clock) Freeze(now time.Time) { c.frozenTime.Store(&now) }

// Resume returns to real time.
func (c *Clock) Resume() { c.frozenTime.Store(nil) }
