package resolver

import (
	"regexp"
	"strings"

	"trocarta/server/internal/catalog"
)

var (
	energySymbols = strings.NewReplacer(
		"{G}", "Grass", "{R}", "Fire", "{W}", "Water", "{L}", "Lightning", "{P}", "Psychic",
		"{F}", "Fighting", "{D}", "Darkness", "{M}", "Metal", "{Y}", "Fairy", "♀", " F", "♂", " M",
	)
	// numberInName matches the number that TCGplayer appends to some names: "Pikachu - 058/102".
	numberInName = regexp.MustCompile(` - [A-Z0-9-]*\d[a-z]?(/[A-Z]*\d+)?( [(\[]|$)`)
)

// cleanName rewrites the notations that the catalog's names do not use. It keeps variant suffixes.
func cleanName(name string) string {
	if strings.ContainsAny(name, "{♀♂") {
		name = energySymbols.Replace(name)
	}
	if strings.Contains(name, " - ") {
		name = numberInName.ReplaceAllString(name, "$2")
	}
	return name
}

// listCardsByName returns all variants of the card with name, from the first spelling that the catalog knows.
func (matcher *gameMatcher) listCardsByName(name string) []*catalog.Card {
	baseName := catalog.StripNameSuffixes(name)
	spellings := []string{baseName}
	switch matcher.gameID {
	case catalog.GameMagic:
		frontName, _, _ := strings.Cut(baseName, "/")
		spellings = append(spellings, strings.TrimSuffix(baseName, tokenNameSuffix), frontName)
	case catalog.GamePokemon:
		// Only recent sets call a basic Energy "Basic", so both spellings are one card.
		if energyName := strings.TrimPrefix(baseName, "Basic "); strings.HasSuffix(energyName, " Energy") {
			return append(matcher.catalog.ListCardsByName(matcher.gameID, energyName),
				matcher.catalog.ListCardsByName(matcher.gameID, "Basic "+energyName)...)
		}
	}
	for _, spelling := range spellings {
		if cards := matcher.catalog.ListCardsByName(matcher.gameID, spelling); len(cards) > 0 {
			return cards
		}
	}
	return nil
}

// filterByFullName returns the cards whose whole English name, or else Spanish name, is name.
func (matcher *gameMatcher) filterByFullName(cards []*catalog.Card, name string) []*catalog.Card {
	key := matcher.getKey(name)
	if key == "" {
		return nil
	}
	if english := filterCards(cards, func(card *catalog.Card) bool { return matcher.getKey(card.Name) == key }); len(english) > 0 {
		return english
	}
	return filterCards(cards, func(card *catalog.Card) bool { return matcher.getKey(card.NameEs) == key })
}
