package resolver

import (
	"strings"

	"trocarta/server/internal/catalog"
)

// yugiohRarities maps the key of an abbreviated or Spanish rarity to the key of the catalog's.
var yugiohRarities = map[string]string{
	"c": "common", "comun": "common", "sp": "common", "ssp": "common", "shortprint": "common", "commonshortprint": "common",
	"r": "rare", "rara": "rare",
	"sr": "superrare", "superrara": "superrare",
	"ur": "ultrarare", "ultrarara": "ultrarare",
	"scr": "secretrare", "se": "secretrare", "ser": "secretrare", "secreta": "secretrare", "rarasecreta": "secretrare",
	"utr": "ultimaterare", "ul": "ultimaterare",
	"qcscr": "quartercenturysecretrare", "qcsr": "quartercenturysecretrare", "qcr": "quartercenturysecretrare",
	"pscr": "prismaticsecretrare", "plscr": "platinumsecretrare", "plr": "platinumrare",
	"cr": "collectorsrare", "pcr": "prismaticcollectorsrare", "pur": "prismaticultimaterare",
	"str": "starlightrare", "sfr": "starfoilrare", "shr": "shatterfoilrare", "msr": "mosaicrare",
	"gr": "ghostrare", "gur": "goldrare", "gscr": "goldsecretrare", "pgr": "premiumgoldrare",
}

// filterByYugiohRarity returns the cards of rarity, which may omit the final "Rare".
func (matcher *gameMatcher) filterByYugiohRarity(cards []*catalog.Card, rarity string) []*catalog.Card {
	expectedKey := matcher.getYugiohRarityKey(rarity)
	return filterCards(cards, func(card *catalog.Card) bool { return matcher.getYugiohRarityKey(card.Rarity) == expectedKey })
}

func (matcher *gameMatcher) getYugiohRarityKey(rarity string) string {
	key := matcher.getKey(rarity)
	if fullKey, isAlias := yugiohRarities[key]; isAlias {
		key = fullKey
	}
	return strings.TrimSuffix(key, "rare")
}
