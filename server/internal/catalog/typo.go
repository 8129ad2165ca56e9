package catalog

const (
	minTypoTermLength = 4
	typoAlphabet      = "abcdefghijklmnopqrstuvwxyz0123456789"
	// scanPrefixLength is the prefix length from which scanning the terms that share the prefix is
	// cheaper than looking up every variant.
	scanPrefixLength = 2
)

// addTypoMatches adds to matches the cards of each term that is one deletion, transposition,
// substitution or insertion away from term. A term shorter than minTypoTermLength adds none.
func (d *dictionary) addTypoMatches(matches bitset, term string) {
	if len(term) < minTypoTermLength {
		return
	}
	for position := range scanPrefixLength {
		d.addVariantMatches(matches, term[:position], term[position:])
	}
	start, end := d.findPrefixRange(term[:scanPrefixLength])
	for termIndex := start; termIndex < end; termIndex++ {
		if isWithinOneEdit(d.terms[termIndex], term) {
			matches.addAll(d.getPostings(termIndex))
		}
	}
}

// addVariantMatches looks up head+tail with each edit at the start of tail, which has two bytes or more.
func (d *dictionary) addVariantMatches(matches bitset, head, tail string) {
	variant := make([]byte, 0, len(head)+len(tail)+1)
	addVariant := func(remainder string, edit ...byte) {
		variant = append(append(append(variant[:0], head...), edit...), remainder...)
		// Indexing the map with the conversion itself does not allocate.
		if termIndex, isKnown := d.termIndexes[string(variant)]; isKnown {
			matches.addAll(d.getPostings(int(termIndex)))
		}
	}

	addVariant(tail[1:])
	addVariant(tail[2:], tail[1], tail[0])
	for _, letter := range []byte(typoAlphabet) {
		addVariant(tail, letter)
		addVariant(tail[1:], letter)
	}
}

func isWithinOneEdit(longer, shorter string) bool {
	if len(longer) < len(shorter) {
		longer, shorter = shorter, longer
	}
	if len(longer)-len(shorter) > 1 {
		return false
	}
	for shorter != "" && longer[0] == shorter[0] {
		longer, shorter = longer[1:], shorter[1:]
	}
	switch {
	case len(longer) <= 1:
		return true
	case len(longer) > len(shorter):
		return longer[1:] == shorter
	default:
		isTransposition := longer[0] == shorter[1] && longer[1] == shorter[0] && longer[2:] == shorter[2:]
		return isTransposition || longer[1:] == shorter[1:]
	}
}
