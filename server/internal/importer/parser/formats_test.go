package parser_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"trocarta/server/internal/importer/parser"
)

const (
	manaBoxHeader  = "Binder Name,Binder Type,Name,Set code,Set name,Collector number,Foil,Quantity,ManaBox ID,Scryfall ID,Purchase price,Proxy,Condition,Language"
	trocartaHeader = "Trocarta ID,Game,Name,Set code,Set name,Number,Quantity,Condition,Finish,Language,Folder,My price,My price currency"
	collectrHeader = "Portfolio Name,Category,Set,Product Name,Card Number,Variance,Card Condition,Quantity,Market Price (As of 2026-01-02),Price Override,Watchlist"
)

var formatSamples = []struct {
	format       parser.Format
	header, line string
	expected     parser.Row
}{
	{
		parser.FormatTrocarta, trocartaHeader, `pokemon-7,pokemon,Mew,MEW,151,"=""004/102""",2,M,foil,zh-Hans,'=1+1,,`,
		parser.Row{
			TrocartaID: "pokemon-7", GameID: "pokemon", Name: "Mew", SetCode: "MEW", SetName: "151", Number: "004/102",
			Quantity: 2, Condition: "M", Finish: "foil", Language: "zh-Hans", Folder: "=1+1",
		},
	},
	{
		parser.FormatManaBox, manaBoxHeader, "Azul,binder,Opt,XLN,Ixalan,65,etched,2,77,AB-12,0.47,false,light_played,zh_TW",
		parser.Row{
			ScryfallID: "ab-12", GameID: "magic", Name: "Opt", SetCode: "XLN", SetName: "Ixalan", Number: "65",
			Quantity: 2, Condition: "MP", Finish: "foil", Language: "zh-Hant", Folder: "Azul",
		},
	},
	{
		parser.FormatMoxfield, "Count,Tradelist Count,Name,Edition,Condition,Language,Foil,Collector Number", "3,1,Opt,xln,Played,Spanish,,65",
		parser.Row{GameID: "magic", Name: "Opt", SetCode: "xln", Number: "65", Quantity: 3, Condition: "MP", Finish: "normal", Language: "es"},
	},
	{
		parser.FormatDeckbox, "Count,Tradelist Count,Name,Edition,Card Number,Condition,My Price,Price", "1,0,Opt,Ixalan,65,,$0.00,$0.20",
		parser.Row{GameID: "magic", Name: "Opt", SetName: "Ixalan", Number: "65", Quantity: 1},
	},
	{
		parser.FormatTCGplayer, "Quantity,Name,Simple Name,Condition,Language,Product ID,SKU,Price", "1,Opt (Showcase),Opt,Lightly Played,Chinese (S),42,9,$1.00",
		parser.Row{TCGplayerID: "42", Name: "Opt", Quantity: 1, Condition: "LP", Language: "zh-Hans"},
	},
	{
		parser.FormatDragonShield, "Folder Name,Quantity,Card Name,Card Number,Condition,Printing", "Bulk,9,Kuriboh,MRD-EN071,Played,1st Edition",
		parser.Row{GameID: "yugioh", Name: "Kuriboh", Number: "MRD-EN071", Quantity: 9, Condition: "HP", Folder: "Bulk"},
	},
	{
		parser.FormatDragonShield, "Quantity,Name,ExpansionCode,Foil,Condition,PurchaseDate", `1, "Opt", xln, true, Excellent, 20200101`,
		parser.Row{Name: "Opt", SetCode: "xln", Quantity: 1, Condition: "LP", Finish: "foil"},
	},
	{
		parser.FormatSorted, "List Type,List Name,Collection,Quantity,Card Name,Printing,Language", "Folder,Azul,mtg,1,Opt,Surge Foil,jp",
		parser.Row{GameID: "magic", Name: "Opt", Quantity: 1, Finish: "foil", Language: "ja", Folder: "Azul"},
	},
	{
		parser.FormatCollectr, collectrHeader, `Main,Pokemon,Jungle,Eevee (JP),51,Reverse Holofoil,Damaged,4,"1,200.00",0,false`,
		parser.Row{
			GameID: "pokemon", Name: "Eevee (JP)", SetName: "Jungle", Number: "51", Quantity: 4, Condition: "DMG", Finish: "foil", Language: "ja", Folder: "Main",
		},
	},
	{
		parser.FormatArchidekt, "Quantity,Name,Finish,Condition,Language,Edition Code", "1,Opt,Normal,LP,KR,xln",
		parser.Row{GameID: "magic", Name: "Opt", SetCode: "xln", Quantity: 1, Condition: "LP", Finish: "normal", Language: "ko"},
	},
	{
		parser.FormatDelverLens, "Name,Acquired Price,Language,Condition,Quantity", "Opt,$1,,Slightly Played,2x",
		parser.Row{GameID: "magic", Name: "Opt", Quantity: 2, Condition: "LP", Language: "en"},
	},
	{
		parser.FormatDreamborn, "Set Number,Card Number,Variant,Count,Name", "003,024A,foil,2,Pongo",
		parser.Row{GameID: "lorcana", Name: "Pongo", SetCode: "003", Number: "024A", Quantity: 2, Finish: "foil"},
	},
	{
		parser.FormatSpreadsheet, "Juego;Carta;Nº;Estado;Foil;Carpeta", "Pokémon;Mew;8;Poco usada;Sí;Promos",
		parser.Row{GameID: "pokemon", Name: "Mew", Number: "8", Quantity: 1, Condition: "LP", Finish: "foil", Folder: "Promos"},
	},
}

func TestEachFormatIsReadWithItsOwnVocabulary(t *testing.T) {
	for _, sample := range formatSamples {
		t.Run(string(sample.format), func(t *testing.T) {
			actual := parseLines(t, sample.header, sample.line)

			assert.Equal(t, sample.format, actual.Format)
			assert.Equal(t, []parser.Row{sample.expected}, clearLines(actual.Rows))
		})
	}
}

func TestNormalAndFoilQuantitiesGiveOneRowEach(t *testing.T) {
	actual := parseLines(t, "Normal,Foil,Name,Set,Card Number", "0,0,Stitch,001,21", "3,1,Pongo,001,120")

	assert.Equal(t, []parser.Row{
		{Line: 3, GameID: "lorcana", Name: "Pongo", SetCode: "001", Number: "120", Quantity: 3, Finish: "normal"},
		{Line: 3, GameID: "lorcana", Name: "Pongo", SetCode: "001", Number: "120", Quantity: 1, Finish: "foil"},
	}, actual.Rows)
}

func TestCardsThatAreNotOwnedAreSkippedWithTheirQuantity(t *testing.T) {
	cases := map[string]struct {
		header, line string
		expected     parser.Cause
	}{
		"proxy":      {manaBoxHeader, "A,binder,Opt,,,,,2,1,,,true,,", parser.CauseProxy},
		"list":       {manaBoxHeader, "A,list,Opt,,,,,2,1,,,false,,", parser.CauseWishList},
		"watchlist":  {collectrHeader, "A,Pokemon,,Mew,,,,2,,,true", parser.CauseWishList},
		"other game": {collectrHeader, "A,Digimon,,Agumon,,,,2,,,false", parser.CauseUnsupportedGame},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := parseSingleRow(t, testCase.header, testCase.line)

			assert.Equal(t, testCase.expected, actual.Cause)
			assert.True(t, actual.Cause.IsSkip())
			assert.Equal(t, 2, actual.Quantity)
		})
	}
}

func TestOwnExportListsEmptyFolders(t *testing.T) {
	actual := parseLines(t, trocartaHeader, ",,,,,,,,,,'-Vacía,,")

	assert.Equal(t, &parser.File{Format: parser.FormatTrocarta, EmptyFolders: []parser.EmptyFolder{{Line: 2, Name: "-Vacía"}}}, actual)
}
