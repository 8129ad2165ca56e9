package catalog

import (
	"iter"
	"math/bits"
)

// bitset is a set of card indexes. It sorts, deduplicates and intersects postings without allocating.
type bitset []uint64

func newBitset(capacity int) bitset {
	return make(bitset, (capacity+63)/64)
}

func (set bitset) add(index int32) {
	set[index>>6] |= 1 << (index & 63)
}

func (set bitset) addAll(indexes []int32) {
	for _, index := range indexes {
		set.add(index)
	}
}

func (set bitset) contains(index int32) bool {
	return set[index>>6]&(1<<(index&63)) != 0
}

// intersect removes the indexes that other lacks, and reports whether any remains.
func (set bitset) intersect(other bitset) bool {
	var remaining uint64
	for blockIndex := range set {
		set[blockIndex] &= other[blockIndex]
		remaining |= set[blockIndex]
	}
	return remaining != 0
}

// all yields the indexes in ascending order.
func (set bitset) all() iter.Seq[int32] {
	return func(yield func(int32) bool) {
		for blockIndex, block := range set {
			for ; block != 0; block &= block - 1 {
				if !yield(int32(blockIndex<<6 + bits.TrailingZeros64(block))) {
					return
				}
			}
		}
	}
}
