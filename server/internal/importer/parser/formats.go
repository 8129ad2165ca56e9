package parser

import (
	"slices"

	"github.com/samber/lo"

	"trocarta/server/internal/catalog"
)

// formatDefinition is everything in which one table format differs from the others.
type formatDefinition struct {
	format Format
	// signatures recognize the format: a header must have every key of one of them.
	signatures [][]string
	aliases    aliasTable
	conditions vocabulary
	gameID     string
	// emptyLanguage is the meaning of an empty language cell.
	emptyLanguage string
	currency      string
}

// formatDefinitions is searched in order.
var formatDefinitions = []formatDefinition{
	{format: FormatTrocarta, signatures: [][]string{{"trocartaid"}}, conditions: americanConditions},
	{format: FormatManaBox, signatures: [][]string{{"manaboxid"}}, conditions: europeanConditions, gameID: catalog.GameMagic},
	{
		format: FormatMoxfield, signatures: [][]string{{"tradelistcount", "collectornumber"}},
		aliases:    aliasTable{columnSetCode: {"edition"}, columnSetName: nil},
		conditions: americanConditions, gameID: catalog.GameMagic,
	},
	{
		format: FormatDeckbox, signatures: [][]string{{"tradelistcount"}},
		conditions: americanConditions, gameID: catalog.GameMagic, currency: "USD",
	},
	{
		format: FormatTCGplayer, signatures: [][]string{{"productid", "sku"}, {"simplename"}, {"productid", "printing"}},
		aliases:    aliasTable{columnTCGplayerID: {"productid"}},
		conditions: americanConditions,
	},
	{
		format: FormatSorted, signatures: [][]string{{"listtype", "listname"}},
		aliases:    aliasTable{columnGame: {"collection"}},
		conditions: europeanConditions,
	},
	{
		format:     FormatDragonShield,
		signatures: [][]string{{"foldername", "cardname"}, {"tradequantity", "cardname"}, {"expansioncode", "purchasedate"}},
		conditions: europeanConditions,
	},
	{
		format: FormatCollectr, signatures: [][]string{{"portfolioname", "variance"}},
		aliases:    aliasTable{columnGame: {"category"}},
		conditions: americanConditions,
	},
	{
		format: FormatArchidekt, signatures: [][]string{{"finish", "editioncode"}, {"finish", "editionname"}},
		conditions: americanConditions, gameID: catalog.GameMagic,
	},
	{
		format: FormatDreamborn, signatures: [][]string{{"normal", "foil", "cardnumber"}},
		aliases:    aliasTable{columnQuantity: {"normal"}, columnFoilQuantity: {"foil"}, columnFinish: nil, columnSetCode: {"set"}, columnSetName: nil},
		conditions: americanConditions, gameID: catalog.GameLorcana,
	},
	{
		format: FormatDreamborn, signatures: [][]string{{"setnumber", "cardnumber", "variant"}},
		aliases:    aliasTable{columnSetCode: {"setnumber"}, columnFinish: {"variant"}},
		conditions: americanConditions, gameID: catalog.GameLorcana,
	},
	{
		format:     FormatDelverLens,
		signatures: [][]string{{"acquiredprice"}, {"regqty", "foilqty"}, {"collectorsnumber"}, {"quantityx"}, {"tcgplayerproductid"}},
		conditions: americanConditions, gameID: catalog.GameMagic, emptyLanguage: "en",
	},
}

// spreadsheetDefinition is the only one whose plain price column is the owner's price and not the market's.
var spreadsheetDefinition = formatDefinition{
	format: FormatSpreadsheet,
	aliases: aliasTable{
		columnPrice: {
			"myprice", "miprecio", "price", "precio", "preciounitario", "preciounidad", "precioporunidad", "unitprice",
			"preciodeventa", "precioeur", "preciousd", "priceeur", "priceusd", "valor", "value",
		},
		columnCurrency: {"mypricecurrency", "currency", "moneda", "divisa"},
	},
	conditions: lo.Assign(europeanConditions, americanConditions),
}

func detectFormat(headerKeys []string) formatDefinition {
	return lo.FindOrElse(formatDefinitions, spreadsheetDefinition, func(definition formatDefinition) bool {
		return slices.ContainsFunc(definition.signatures, func(signature []string) bool { return lo.Every(headerKeys, signature) })
	})
}
