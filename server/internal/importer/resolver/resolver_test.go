package resolver_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/importer/parser"
	"trocarta/server/internal/importer/resolver"
)

const (
	notFound = "card_not_found"
	bolt     = "Lightning Bolt"
	dragon   = "Blue-Eyes White Dragon"
)

type row = parser.Row

// expected has the notation of describeResult.
var casesByGameID = map[string][]struct {
	name     string
	row      row
	expected string
}{
	catalog.GameMagic: {
		{"Trocarta id precedes provider id", row{TrocartaID: "zard", ScryfallID: "aa-1"}, "zard"},
		{"Scryfall id precedes set", row{ScryfallID: "AA-1", Name: bolt, SetCode: "m11"}, "bolt-lea"},
		{"unknown ids fall back to set", row{TrocartaID: "x", ScryfallID: "\x00", Name: bolt, SetCode: "M11"}, "bolt-m11"},
		{"TCGplayer id is not a Magic provider id", row{TCGplayerID: "5000"}, notFound},
		{"set name and padded number", row{Name: bolt, SetName: "magic 2011", Number: "0149"}, "bolt-m11"},
		{"set code in the name column", row{Name: bolt, SetName: "LEA"}, "bolt-lea"},
		{"set name precedes a foreign code", row{Name: bolt, SetCode: "m11", SetName: "Limited Edition Alpha"}, "bolt-lea"},
		{"set name without filler words", row{Name: bolt, SetName: "Alpha Limited"}, "bolt-lea"},
		{"set code alias", row{Name: bolt, SetCode: "LIST", Number: "149"}, "bolt-list"},
		{"promo pack", row{Name: bolt, SetCode: "PPM11", SetName: "Promo Pack: Magic 2011", Number: "149"}, "bolt-promo"},
		{"set and number without a name", row{SetCode: "m11", Number: "149"}, "bolt-m11"},
		{"number alone identifies nothing", row{Number: "149"}, notFound},
		{"number of another card is not followed", row{Name: bolt, SetCode: "m11", Number: "150"}, "bolt-m11?"},
		{"unknown name is not replaced by its number", row{Name: "Owl", SetCode: "m11", Number: "149"}, notFound},
		{"star is part of the number", row{Name: "Mountain", SetCode: "7ED", Number: "339★"}, "mountain-star"},
		{"several printings in the set are unconfirmed", row{Name: "Mountain", SetCode: "7ED"}, "mountain?"},
		{"name alone takes the cheapest printing", row{Name: bolt}, "bolt-m11?"},
		{"name alone is unconfirmed with one printing", row{Name: "Shock"}, "shock?"},
		{"Spanish name", row{Name: "relampago"}, "bolt-m11?"},
		{"Spanish name of two cards is ambiguous", row{Name: "Choque"}, "ambiguous_card"},
		{"front face", row{Name: "Delver of Secrets", SetCode: "isd", Number: "51"}, "delver"},
		{"decorated name", row{Name: bolt + " (Retro Frame)", SetCode: "m11", Number: "149"}, "bolt-m11"},
		{"token name is not the card", row{Name: "Shock Token (1/1)"}, notFound},
		{"token set name is not the card", row{Name: "Shock", SetName: "Magic 2011 Tokens"}, notFound},
		{"token set code is not the card", row{Name: "Shock", SetCode: "tm11", Number: "150"}, notFound},
		{"art card is not the card", row{Name: "Shock // Shock", SetName: "Innistrad Art Series"}, notFound},
		{"card is not the token", row{Name: "Llanowar Elves"}, "elves?"},
		{"token by its set", row{Name: "Llanowar Elves", SetCode: "tisd", Number: "3"}, "elves-token"},
		{"token by its name", row{Name: "Llanowar Elves Token"}, "elves-token?"},
		{"row game precedes default game", row{GameID: catalog.GamePokemon, Name: "Switch"}, "switch?"},
		{"unsupported game is not searched", row{Name: bolt, Cause: parser.CauseUnsupportedGame}, "unsupported_game"},
	},
	catalog.GamePokemon: {
		{"TCGplayer id", row{TCGplayerID: "102", Name: "Charizard"}, "zard-shadowless"},
		{"TCGplayer id of another name is ignored", row{TCGplayerID: "102", Name: "Switch"}, "switch?"},
		{"set qualifier", row{Name: "Charizard", SetName: "Base Set (Unlimited)", Number: "4"}, "zard"},
		{"shadowless set", row{Name: "Charizard", SetName: "Base Set (1st Edition & Shadowless)", Number: "4"}, "zard-shadowless"},
		{"set name without series", row{Name: "Techno Radar", SetName: "Paradox Rift", Number: "180/182"}, "radar"},
		{"number inside the name", row{Name: "Charizard - 004/102", SetCode: "BS", Number: "4"}, "zard"},
		{"number without set is unconfirmed", row{Name: "Charizard", Number: "4/102"}, "zard?"},
		{"energy symbol", row{Name: "Basic {L} Energy", SetCode: "SVE", Number: "12"}, "energy"},
		{"promo number without prefix", row{Name: "Pikachu", SetCode: "PR-SW", Number: "20"}, "promo"},
		{"Japanese suffix", row{Name: "Charizard (JP)", SetName: "Base Set", Number: "4"}, notFound},
		{"Japanese language", row{Name: "Charizard", Language: "ja"}, notFound},
		{"unknown set with another set size", row{Name: "Charizard", SetName: "VSTAR Universe", Number: "004/172"}, notFound},
	},
	catalog.GameYugioh: {
		{"abbreviated rarity", row{Name: dragon, SetCode: "YSKR", Number: "YSKR-EN001", Rarity: "C"}, "dragon-common"},
		{"rarity precedes plain name", row{Name: dragon, Number: "YSKR-EN001", Rarity: "Ultimate"}, "dragon-ultimate"},
		{"several rarities are unconfirmed", row{Name: dragon, Number: "YSKR-EN001"}, "dragon-common?"},
		{"other rarity is unconfirmed", row{Name: dragon, Number: "LOB-001", Rarity: "Ghost Rare"}, "dragon-lob?"},
		{"Spanish region", row{Number: "YSKR-SP001", Rarity: "Común"}, "dragon-common"},
		{"region that the catalog omits", row{Name: dragon, Number: "LOB-EN001"}, "dragon-lob"},
	},
	catalog.GameOnePiece: {
		{"number with one printing", row{Number: "OP01-025"}, "zoro"},
		{"number with several printings takes the original", row{Number: "OP01-016"}, "nami?"},
		{"variant suffix", row{Name: "Nami (Parallel)", Number: "OP01-016"}, "nami-parallel"},
		{"unknown variant is unconfirmed", row{Name: "Roronoa Zoro (Manga)", Number: "OP01-025"}, "zoro?"},
		{"same name with another number is another card", row{Name: "Nami", Number: "OP09-050"}, notFound},
	},
	catalog.GameLorcana: {
		{"padded set and number", row{Name: "Aurora - Waking Beauty", SetCode: "007", Number: "014"}, "aurora"},
		{"challenge set", row{Name: "Invited to the Ball", SetCode: "C1", Number: "006"}, "ball"},
		{"number with a letter", row{Name: "Dalmatian Puppy - Tail Wagger", SetCode: "003", Number: "004B"}, "puppy-b"},
	},
}

func TestResolveMatchesRow(t *testing.T) {
	t.Parallel()
	service := openFixtureCatalog(t)
	for gameID, testCases := range casesByGameID {
		for _, testCase := range testCases {
			t.Run(gameID+"/"+testCase.name, func(t *testing.T) {
				results, err := resolver.Resolve(t.Context(), service, []row{testCase.row}, gameID)

				require.NoError(t, err)
				assert.Equal(t, testCase.expected, describeResult(results[0]))
			})
		}
	}
}

func TestResolveInfersGameFromMostRows(t *testing.T) {
	t.Parallel()
	rows := []row{{Name: "Switch"}, {Name: "Charizard"}, {Name: "Pikachu"}}

	results, err := resolver.Resolve(t.Context(), openFixtureCatalog(t), rows, "")

	require.NoError(t, err)
	assert.Equal(t, "switch?", describeResult(results[0]))
}

func TestResolveInfersGameFromSetOfSharedName(t *testing.T) {
	t.Parallel()
	rows := []row{{Name: "Mountain", SetCode: "7ed"}}

	results, err := resolver.Resolve(t.Context(), openFixtureCatalog(t), rows, "")

	require.NoError(t, err)
	assert.Equal(t, "mountain?", describeResult(results[0]))
}

func TestResolveRequiresGameWhenNoneClearlyMatches(t *testing.T) {
	t.Parallel()
	service := openFixtureCatalog(t)
	for name, rows := range map[string][]row{
		"name in two games": {{Name: "Switch"}},
		"mixed games":       {{Name: bolt}, {Name: "Charizard"}},
		"unknown name":      {{Name: "Owl"}},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := resolver.Resolve(t.Context(), service, rows, "")

			assert.ErrorIs(t, err, resolver.ErrGameRequired)
		})
	}
}

func TestResolveNeedsNoGameForKnownIDs(t *testing.T) {
	t.Parallel()
	rows := []row{{Name: bolt, ScryfallID: "aa-1"}, {Name: "Charizard", TCGplayerID: "101"}}

	results, err := resolver.Resolve(t.Context(), openFixtureCatalog(t), rows, "")

	require.NoError(t, err)
	assert.Equal(t, []string{"bolt-lea", "zard"}, []string{describeResult(results[0]), describeResult(results[1])})
}
