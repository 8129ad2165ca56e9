package memory

import (
	"runtime"
	"runtime/debug"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIdleProcessReleasesGarbage(t *testing.T) {
	assert.True(t, shouldRelease(heapSample{}, heapSample{reclaimableBytes: minReleaseBytes}))
}

func TestBusyProcessKeepsGarbage(t *testing.T) {
	assert.False(t, shouldRelease(heapSample{}, heapSample{allocatedBytes: maxIdleAllocationBytes + 1, reclaimableBytes: minReleaseBytes}))
}

func TestLiveHeapCausesNoRepeatedRelease(t *testing.T) {
	liveData := make([]byte, 2*minReleaseBytes)
	debug.FreeOSMemory()

	sample := readHeapSample()

	assert.False(t, shouldRelease(sample, sample))
	runtime.KeepAlive(liveData)
}
