package resolver_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/database/databasetest"
	"trocarta/server/internal/importer/resolver"
)

var today = time.Date(2027, 1, 10, 0, 0, 0, 0, time.UTC)

// The columns are id, game, provider id, set code, set name, number, name, Spanish name, rarity and price.
const fixtureCatalog = `
bolt-lea|magic|aa-1|lea|Limited Edition Alpha|161|Lightning Bolt|Relámpago||400
bolt-m11|magic|aa-2|m11|Magic 2011|149|Lightning Bolt|Relámpago||1
bolt-list|magic|aa-3|plst|The List|M11-149|Lightning Bolt|Relámpago||2
bolt-promo|magic|aa-11|pm11|Magic 2011 Promos|149p|Lightning Bolt|Relámpago||3
mountain-yugioh|yugioh|203|LOB|Legend of Blue Eyes|LOB-048|Mountain||Common|1
mountain|magic|aa-4|7ed|Seventh Edition|339|Mountain|Montaña||1
mountain-star|magic|aa-5|7ed|Seventh Edition|339★|Mountain|Montaña||9
delver|magic|aa-6|isd|Innistrad|51|Delver of Secrets // Insectile Aberration|||1
elves|magic|aa-7|m11|Magic 2011|184|Llanowar Elves|||2
elves-token|magic|aa-8|tisd|Innistrad Tokens|3|Llanowar Elves|||1
shock|magic|5000|m11|Magic 2011|150|Shock|Choque||1
clash|magic|aa-9|isd|Innistrad|52|Clash|Choque||1
switch-magic|magic|aa-10|isd|Innistrad|53|Switch|||1
switch|pokemon|100|BS|Base Set|095/102|Switch|||1
zard|pokemon|101|BS|Base Set|004/102|Charizard|||300
zard-shadowless|pokemon|102|BSS|Base Set (Shadowless)|004/102|Charizard|||900
energy|pokemon|103|SVE|SVE: Scarlet & Violet Energies|012|Basic Lightning Energy|||1
energy-holo|pokemon|104|SVE|SVE: Scarlet & Violet Energies|012|Basic Lightning Energy (Cracked Ice Holo)|||2
radar|pokemon|105|PAR|SV04: Paradox Rift|180/182|Techno Radar|||1
promo|pokemon|106|SWSD|SWSH: Sword & Shield Promo Cards|SWSH020|Pikachu|||1
dragon-common|yugioh|200|YSKR|Kaiba Reloaded|YSKR-EN001|Blue-Eyes White Dragon||Common|1
dragon-ultimate|yugioh|201|YSKR|Kaiba Reloaded|YSKR-EN001|Blue-Eyes White Dragon (UTR)||Ultimate Rare|9
dragon-lob|yugioh|202|LOB|Legend of Blue Eyes|LOB-001|Blue-Eyes White Dragon||Ultra Rare|50
nami|onepiece|300|OP01|Romance Dawn|OP01-016|Nami|||5
nami-parallel|onepiece|301|OP01|Romance Dawn|OP01-016|Nami (Parallel)|||90
nami-reprint|onepiece|302|ST-31|Starter Deck 31|OP01-016|Nami|||1
zoro|onepiece|303|OP01|Romance Dawn|OP01-025|Roronoa Zoro|||1
aurora|lorcana||7|Archazia's Island|14|Aurora - Waking Beauty|||1
ball|lorcana||cp|Challenge Promo|6|Invited to the Ball|||1
puppy-a|lorcana||3|Into the Inklands|4a|Dalmatian Puppy - Tail Wagger|||1
puppy-b|lorcana||3|Into the Inklands|4b|Dalmatian Puppy - Tail Wagger|||2`

func getToday() time.Time { return today }

func openEmptyCatalog(t testing.TB) *catalog.Service {
	t.Helper()
	return catalog.NewService(databasetest.Open(t, getToday), getToday)
}

func openFixtureCatalog(t testing.TB) *catalog.Service {
	t.Helper()
	service := openEmptyCatalog(t)
	_, err := service.SaveRecords(t.Context(), func(yield func(catalog.Record, error) bool) {
		for line := range strings.SplitSeq(strings.TrimSpace(fixtureCatalog), "\n") {
			cells := strings.Split(line, "|")
			price, err := catalog.ParsePrice(cells[9])
			record := catalog.Record{
				ID: cells[0], GameID: cells[1], ProviderID: cells[2], SetCode: cells[3], SetName: cells[4], Number: cells[5],
				Name: cells[6], NameEs: cells[7], Rarity: cells[8], PriceUSD: price, PricedAt: today,
			}
			if !yield(record, err) {
				return
			}
		}
	}, catalog.WriteOptions{})
	require.NoError(t, err)
	return service
}

// describeResult returns the cause, or the card's id, followed by "?" when it is unconfirmed.
func describeResult(result resolver.Result) string {
	switch {
	case result.Card == nil:
		return string(result.Cause)
	case result.IsConfirmed:
		return result.Card.ID
	}
	return result.Card.ID + "?"
}
