// Package memory returns the heap's garbage to the operating system when the process is idle.
package memory

import (
	"context"
	"runtime/debug"
	"runtime/metrics"
	"time"
)

const (
	checkInterval = 5 * time.Second
	// maxIdleAllocationBytes is what health checks and scheduled jobs may allocate in one checkInterval.
	maxIdleAllocationBytes = 2 << 20
	// minReleaseBytes justifies the CPU time of a forced collection.
	minReleaseBytes = 48 << 20
)

type heapSample struct {
	// allocatedBytes is cumulative.
	allocatedBytes int64
	// reclaimableBytes is resident heap memory that was not live at the last collection.
	reclaimableBytes int64
}

// ReleaseWhenIdle runs until ctx ends. Under load the heap grows to twice the search index, and the
// runtime alone needs two of its periodic collections, about four minutes, to shrink it again.
func ReleaseWhenIdle(ctx context.Context) {
	ticks, previous := time.Tick(checkInterval), readHeapSample()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			current := readHeapSample()
			if shouldRelease(previous, current) {
				debug.FreeOSMemory()
			}
			previous = current
		}
	}
}

func shouldRelease(previous, current heapSample) bool {
	return current.allocatedBytes-previous.allocatedBytes <= maxIdleAllocationBytes && current.reclaimableBytes >= minReleaseBytes
}

func readHeapSample() heapSample {
	return heapSample{
		allocatedBytes: readMetric("/gc/heap/allocs:bytes"),
		reclaimableBytes: readMetric("/memory/classes/heap/objects:bytes") + readMetric("/memory/classes/heap/free:bytes") -
			readMetric("/gc/heap/live:bytes"),
	}
}

func readMetric(name string) int64 {
	samples := []metrics.Sample{{Name: name}}
	metrics.Read(samples)
	return int64(samples[0].Value.Uint64())
}
