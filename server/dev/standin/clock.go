// Package standin replaces outside services in the dev server and in tests.
package standin

import (
	"sync/atomic"
	"time"

	"trocarta/server/internal/database"
)

// Clock runs at the system clock's pace, at a settable offset from it.
type Clock struct {
	offset atomic.Int64
}

func (c *Clock) Now() time.Time {
	return database.GetSystemTime().Add(c.GetOffset()).Truncate(time.Microsecond)
}

func (c *Clock) GetOffset() time.Duration { return time.Duration(c.offset.Load()) }

func (c *Clock) SetOffset(offset time.Duration) { c.offset.Store(int64(offset)) }

func (c *Clock) SetTime(now time.Time) { c.SetOffset(time.Until(now)) }

func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }
