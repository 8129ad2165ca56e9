package resolver

import (
	"slices"
	"strings"
	"sync"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/importer/parser"
)

// query is the part of a row that describes its printing.
type query struct {
	name, setCode, setName, number, rarity string
	hasAsianLanguage                       bool
}

type setReference struct{ code, name string }

// evidence is the most specific part of a row that some candidates agree with.
type evidence int

const (
	evidenceName evidence = iota
	evidenceSet
	evidenceSetAndNumber
)

// gameMatcher matches rows without a known id to one game's cards. It is not safe for concurrent use.
type gameMatcher struct {
	catalog *catalog.Service
	gameID  string
	// The functions are memoized, because rows and candidates repeat the same texts.
	getKey         func(string) string
	getNumber      func(string) cardNumber
	getSetGroups   func(setReference) [][]string
	getCardsByName func(string) []*catalog.Card
	getResult      func(query) Result
}

func newGameMatcher(catalogService *catalog.Service, gameID string) *gameMatcher {
	getSetTable := sync.OnceValue(func() *setTable { return buildSetTable(gameID, catalogService.ListSets(gameID)) })
	matcher := &gameMatcher{
		catalog:      catalogService,
		gameID:       gameID,
		getKey:       memoize(catalog.NormalizeKey),
		getNumber:    memoize(parseNumber),
		getSetGroups: memoize(func(set setReference) [][]string { return getSetTable().listCodeGroups(set.code, set.name) }),
	}
	matcher.getCardsByName = memoize(matcher.listCardsByName)
	matcher.getResult = memoize(matcher.matchQuery)
	return matcher
}

func (matcher *gameMatcher) matchRow(row *parser.Row) Result {
	q := query{name: cleanName(row.Name), setCode: row.SetCode, setName: row.SetName, number: row.Number}
	switch matcher.gameID {
	case catalog.GameMagic:
		q = convertPromoPack(q)
	case catalog.GameYugioh:
		q.number, q.rarity = convertRegionToEnglish(row.Number), row.Rarity
	case catalog.GamePokemon:
		q.hasAsianLanguage = slices.Contains(asianLanguages, row.Language)
	}
	// Rows with a number seldom repeat and have few candidates left to rank, so they are not memoized.
	match := matcher.getResult
	if q.number != "" {
		match = matcher.matchQuery
	}
	result := match(q)
	result.GameID = matcher.gameID
	return result
}

func (matcher *gameMatcher) matchQuery(q query) Result {
	setGroups := matcher.getSetGroups(setReference{code: q.setCode, name: q.setName})
	cards, found := matcher.narrowBySetAndNumber(matcher.listCandidates(q, setGroups), q, setGroups)
	if len(cards) == 0 || (q.name == "" && found != evidenceSetAndNumber) {
		return Result{Cause: CauseCardNotFound}
	}
	// A set and a name confirm nothing when the row's number contradicts them.
	isIdentified := found == evidenceSetAndNumber || (found == evidenceSet && q.number == "")
	cards, isVariantIdentified := matcher.narrowByVariant(cards, q)

	if slices.ContainsFunc(cards, func(card *catalog.Card) bool { return !isSameCard(card, cards[0]) }) {
		return Result{Cause: CauseAmbiguousCard}
	}
	return Result{Card: matcher.chooseDefaultPrinting(cards), IsConfirmed: isIdentified && isVariantIdentified, evidence: found}
}

func (matcher *gameMatcher) listCandidates(q query, setGroups [][]string) []*catalog.Card {
	if matcher.gameID == catalog.GamePokemon && isAsianPokemonCard(q) {
		return nil
	}
	if q.name == "" {
		numerator, _, _ := strings.Cut(q.number, "/")
		return matcher.catalog.ListCardsByNumber(matcher.gameID, numerator)
	}
	cards := matcher.getCardsByName(q.name)
	if matcher.gameID == catalog.GameMagic {
		return matcher.filterByMagicKind(cards, q, setGroups)
	}
	return cards
}

func (matcher *gameMatcher) narrowBySetAndNumber(cards []*catalog.Card, q query, setGroups [][]string) ([]*catalog.Card, evidence) {
	var cardsInSet []*catalog.Card
	for _, setCodes := range setGroups {
		cardsInGroup := filterCards(cards, func(card *catalog.Card) bool { return slices.Contains(setCodes, card.SetCode) })
		if numbered := matcher.filterByNumber(cardsInGroup, q.number); len(numbered) > 0 {
			return numbered, evidenceSetAndNumber
		}
		if len(cardsInSet) == 0 {
			cardsInSet = cardsInGroup
		}
	}
	if len(cardsInSet) > 0 {
		if numbered := matcher.filterByOrdinal(cardsInSet, q.number); len(numbered) > 0 {
			return numbered, evidenceSetAndNumber
		}
		return cardsInSet, evidenceSet
	}

	numbered := matcher.filterByNumber(cards, q.number)
	switch {
	case len(numbered) > 0 && len(setGroups) == 0 && matcher.hasSetPrefixedNumbers() && getSetPrefix(q.number) != "":
		return numbered, evidenceSetAndNumber
	case len(numbered) > 0:
		return numbered, evidenceName
	case matcher.gameID == catalog.GamePokemon && q.number != "":
		// Pokémon cards of one name are different cards, and this one may be from an Asian set.
		return nil, evidenceName
	case matcher.gameID == catalog.GameOnePiece && getSetPrefix(q.number) != "":
		// Every printing of a One Piece card has the same number.
		return nil, evidenceName
	case matcher.gameID == catalog.GameYugioh && len(setGroups) == 0:
		if prefixGroups := matcher.getSetGroups(setReference{code: getSetPrefix(q.number)}); len(prefixGroups) > 0 {
			return matcher.narrowBySetAndNumber(cards, q, prefixGroups)
		}
	}
	return cards, evidenceName
}

// narrowByVariant applies the rarity and the name's suffixes, and reports whether they leave
// exactly one printing without contradicting it.
func (matcher *gameMatcher) narrowByVariant(cards []*catalog.Card, q query) ([]*catalog.Card, bool) {
	isConsistent := true
	if q.rarity != "" {
		ofRarity := matcher.filterByYugiohRarity(cards, q.rarity)
		if isConsistent = len(ofRarity) > 0; isConsistent {
			cards = ofRarity
		}
	}
	hasSuffix := catalog.StripNameSuffixes(q.name) != q.name
	named := matcher.filterByFullName(cards, q.name)
	if len(named) == 0 {
		// An unknown suffix is harmless only where each variant has a number of its own.
		isSuffixHarmless := !hasSuffix || (q.number != "" && !matcher.hasSetPrefixedNumbers())
		return cards, isConsistent && isSuffixHarmless && len(cards) == 1
	}
	// Yu-Gi-Oh! files put the variant in the rarity, so there a plain name excludes none.
	isNameDecisive := hasSuffix || (q.number != "" && matcher.gameID != catalog.GameYugioh)
	return named, isConsistent && len(named) == 1 && (isNameDecisive || len(cards) == 1)
}

func (matcher *gameMatcher) filterByNumber(cards []*catalog.Card, text string) []*catalog.Card {
	if text == "" {
		return nil
	}
	number := matcher.getNumber(text)
	return filterCards(cards, func(card *catalog.Card) bool { return number.isEqual(matcher.getNumber(card.Number)) })
}

// filterByOrdinal matches numbers of which one omits a prefix: 20 and SWSH020, or LOB-EN001 and
// LOB-001. Outside Yu-Gi-Oh!, two different prefixes mean different printings.
func (matcher *gameMatcher) filterByOrdinal(cards []*catalog.Card, text string) []*catalog.Card {
	number := matcher.getNumber(text)
	if number.ordinal == "" {
		return nil
	}
	return filterCards(cards, func(card *catalog.Card) bool {
		other := matcher.getNumber(card.Number)
		if matcher.gameID == catalog.GameYugioh {
			return number.ordinal == other.ordinal
		}
		return number.key == other.ordinal && other.key != other.ordinal
	})
}

func (matcher *gameMatcher) hasSetPrefixedNumbers() bool {
	return matcher.gameID == catalog.GameYugioh || matcher.gameID == catalog.GameOnePiece
}

func memoize[Key comparable, Value any](compute func(Key) Value) func(Key) Value {
	valuesByKey := map[Key]Value{}
	return func(key Key) Value {
		value, isCached := valuesByKey[key]
		if !isCached {
			value = compute(key)
			valuesByKey[key] = value
		}
		return value
	}
}
