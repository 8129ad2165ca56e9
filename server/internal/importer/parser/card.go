package parser

import (
	"cmp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/money"
	"trocarta/server/internal/texttable"
)

// parseCard reads every cell of record except the quantities.
func (p *tableParser) parseCard(record texttable.Record) Row {
	row := Row{
		Line:        record.Line,
		Name:        p.getCell(record, columnName),
		SetCode:     p.getCell(record, columnSetCode),
		SetName:     p.getCell(record, columnSetName),
		Number:      trimZeroFraction(p.getCell(record, columnNumber)),
		Rarity:      p.getCell(record, columnRarity),
		TrocartaID:  p.getCell(record, columnTrocartaID),
		ScryfallID:  strings.ToLower(p.getCell(record, columnScryfallID)),
		TCGplayerID: strings.TrimLeft(trimZeroFraction(p.getCell(record, columnTCGplayerID)), "0"),
		Folder:      p.getCell(record, columnFolder),
	}
	if record.SyntaxError != nil || p.table.HasExtraFields(record) {
		row.GameID, row.Cause = p.gameID, CauseUnreadableLine
		return row
	}
	p.readSkipCause(record, &row)
	p.readGame(record, &row)
	if row.Name == "" && !row.hasPrintingKey() {
		row.setCause(CauseMissingName, "")
	}
	row.Condition = row.readValue(p.getCell(record, columnCondition), p.conditions.lookUp, CauseInvalidCondition)
	row.Language = row.readValue(cmp.Or(p.getCell(record, columnLanguage), p.inferLanguage(row)), languages.lookUp, CauseInvalidLanguage)
	row.Finish = row.readValue(cmp.Or(p.getCell(record, columnFinish), p.getEmptyFinish()), lookUpFinish, CauseInvalidFinish)
	p.readPrice(record, &row)
	return row
}

func (r *Row) hasPrintingKey() bool {
	return cmp.Or(r.TrocartaID, r.ScryfallID, r.TCGplayerID, r.Number) != ""
}

// setCause keeps the first cause of a row.
func (r *Row) setCause(cause Cause, invalidValue string) {
	if r.Cause == "" {
		r.Cause, r.InvalidValue = cause, invalidValue
	}
}

func (r *Row) readValue(cell string, lookUp func(string) (string, bool), cause Cause) string {
	value, isKnown := lookUp(cell)
	if !isKnown {
		r.setCause(cause, cell)
	}
	return value
}

func (p *tableParser) readSkipCause(record texttable.Record, row *Row) {
	isFlagSet := func(current column) bool { return flags[buildKey(p.getCell(record, current))] != "" }
	if isFlagSet(columnProxy) {
		row.setCause(CauseProxy, "")
	}
	if isFlagSet(columnWishList) || slices.Contains(wishListTypes, buildKey(p.getCell(record, columnListType))) {
		row.setCause(CauseWishList, "")
	}
}

func (p *tableParser) readGame(record texttable.Record, row *Row) {
	if cell := p.getCell(record, columnGame); cell != "" {
		row.GameID = row.readValue(cell, games.lookUp, CauseUnsupportedGame)
		return
	}
	row.GameID = cmp.Or(p.gameID, inferGameID(*row))
}

// inferLanguage covers Collectr, which has no language column and marks Japanese cards in their name.
func (p *tableParser) inferLanguage(row Row) string {
	if strings.Contains(row.Name, "(JP)") {
		return "ja"
	}
	return p.emptyLanguage
}

// getEmptyFinish reads a column named "Foil" as a flag, whose empty cell means normal.
func (p *tableParser) getEmptyFinish() string {
	isFlagColumn := p.indexes.has(columnFinish) && strings.EqualFold(strings.TrimSpace(p.table.Header[p.indexes[columnFinish]]), "foil")
	return lo.Ternary(isFlagColumn, finishNormal, "")
}

func (p *tableParser) readPrice(record texttable.Record, row *Row) {
	cell := p.getCell(record, columnPrice)
	if cell == "" {
		return
	}
	currency := cmp.Or(findCurrency(cell), findCurrency(p.getCell(record, columnCurrency)), p.currency)
	price, isValid := parsePrice(cell, currency)
	if !isValid {
		row.setCause(CauseInvalidPrice, cell)
		return
	}
	// Other applications write 0 for a price that is not set.
	if !price.IsZero() || p.format == FormatTrocarta {
		row.Price, row.PriceCurrency = &price, currency
	}
}

// findHeaderCurrency ignores a three-letter word that is not a currency, as in "Precio por unidad".
func findHeaderCurrency(label string) string {
	currency := findCurrency(label)
	return lo.Ternary(money.IsSupportedCurrency(currency), currency, "")
}
