package tcgcsv

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

var (
	// nameSegment matches a dash and the word after it, as in "Onix - 9/12 (Promo)".
	nameSegment = regexp.MustCompile(`\s*-\s+(\S+)`)
	// fractionNumber also matches a number that the name pads differently from the Number attribute.
	fractionNumber = regexp.MustCompile(`^[A-Za-z]*\d+[a-z]?/[A-Za-z]*\d+$`)
	// lorcanaSuffix matches the suffixes that only repeat a Lorcana card's rarity or number.
	lorcanaSuffix = regexp.MustCompile(`\s*\((Enchanted|Epic|Iconic|\d+[a-z]?(/\d+)?)\)`)
)

// set is a group with a code that is unique within its game.
type set struct {
	groupID int
	code    string
	name    string
}

// buildSets returns the sets by ascending group id. The oldest group keeps a shared abbreviation,
// so a new group never changes the code of an existing set.
func buildSets(groups []group) []set {
	slices.SortFunc(groups, func(first, second group) int { return cmp.Compare(first.ID, second.ID) })

	sets := make([]set, 0, len(groups))
	isTaken := map[string]bool{}
	for _, group := range groups {
		code := group.Abbreviation
		switch {
		case code == "":
			code = strconv.Itoa(group.ID)
		case isTaken[code]:
			code = fmt.Sprintf("%s-%d", code, group.ID)
		}
		isTaken[code] = true
		sets = append(sets, set{groupID: group.ID, code: code, name: group.Name})
	}
	return sets
}

// stripCardNumber removes the " - <number>" part of a product name and keeps its variant suffixes.
func stripCardNumber(name, number string) string {
	// A card in two halves has a number of several words, such as "101/102 + 102/102".
	if strings.Contains(number, " ") {
		name = strings.Replace(name, " - "+number, "", 1)
	}
	return nameSegment.ReplaceAllStringFunc(name, func(segment string) string {
		if word := nameSegment.FindStringSubmatch(segment)[1]; word == number || fractionNumber.MatchString(word) {
			return ""
		}
		return segment
	})
}

// convertLorcanaPrinting returns name and number as the catalog stores Lorcana cards:
// "Elsa - Spirit of Winter (Enchanted)" and "207/204" become "Elsa - Spirit of Winter" and "207".
// A suffix that tells two products of one number apart, such as "(Oversized)", stays.
func convertLorcanaPrinting(name, number string) (string, string) {
	numerator, _, _ := strings.Cut(number, "/")
	return lorcanaSuffix.ReplaceAllString(name, ""), numerator
}
