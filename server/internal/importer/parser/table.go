package parser

import (
	"cmp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/texttable"
)

var totalLabels = []string{"total", "totals", "totales", "subtotal", "grandtotal", "totalgeneral", "suma"}

// tableParser reads the records of one table.
type tableParser struct {
	formatDefinition
	table   *texttable.Table
	indexes columnIndexes
}

func parseTable(table *texttable.Table) (*File, error) {
	parser := newTableParser(table)
	file := &File{Format: parser.format}
	rows, err := collectRows(func(yield func(Row) bool) {
		for record := range table.ReadRecords() {
			if parser.isEmptyFolder(record) && len(file.EmptyFolders) < MaxRowCount {
				file.EmptyFolders = append(file.EmptyFolders, EmptyFolder{Line: record.Line, Name: parser.getCell(record, columnFolder)})
				continue
			}
			for _, row := range parser.parseRecord(record) {
				if !yield(row) {
					return
				}
			}
		}
	})
	file.Rows = rows
	return file, err
}

func newTableParser(table *texttable.Table) *tableParser {
	headerKeys := buildHeaderKeys(table.Header)
	parser := &tableParser{formatDefinition: detectFormat(headerKeys), table: table}
	parser.indexes = findColumns(headerKeys, parser.aliases)
	if parser.format == FormatSpreadsheet {
		parser.indexes = findColumnsByKeyword(table.Header, parser.indexes)
		if parser.hasEuropeanGrade() {
			parser.conditions = europeanConditions
		}
		if parser.indexes.has(columnPrice) {
			parser.currency = findHeaderCurrency(table.Header[parser.indexes[columnPrice]])
		}
	}
	return parser
}

// hasEuropeanGrade reveals the scale of a home-made sheet, which decides what its "LP" means.
func (p *tableParser) hasEuropeanGrade() bool {
	rowCount := 0
	for record := range p.table.ReadRecords() {
		if rowCount++; rowCount > MaxRowCount || !p.indexes.has(columnCondition) {
			break
		}
		if condition, _ := europeanOnlyConditions.lookUp(p.getCell(record, columnCondition)); condition != "" {
			return true
		}
	}
	return false
}

func (p *tableParser) getCell(record texttable.Record, current column) string {
	if !p.indexes.has(current) {
		return ""
	}
	cell := cleanCell(lo.NthOrEmpty(record.Fields, p.indexes[current]))
	if p.format == FormatTrocarta {
		// The export prefixes an apostrophe to text that a spreadsheet would evaluate.
		return strings.TrimPrefix(cell, "'")
	}
	if current != columnFolder && (cell == "-" || cell == "—" || strings.EqualFold(cell, "n/a")) {
		return ""
	}
	return cell
}

func (p *tableParser) isEmptyFolder(record texttable.Record) bool {
	return p.format == FormatTrocarta && p.getCell(record, columnFolder) != "" &&
		lo.CountBy(record.Fields, func(field string) bool { return cleanCell(field) != "" }) == 1
}

// isAnnotation reports whether record is a repeated header, a totals row or the Markdown fence of pasted text.
func (p *tableParser) isAnnotation(record texttable.Record, row Row) bool {
	isTotalLabel := func(cell string) bool { return slices.Contains(totalLabels, buildKey(cell)) }
	isTotal := !row.hasPrintingKey() && (isTotalLabel(row.Name) || (row.Name == "" && slices.ContainsFunc(record.Fields, isTotalLabel)))
	return isTotal || slices.Equal(record.Fields, p.table.Header) || slices.Equal(record.Fields, []string{"```"})
}

// parseRecord returns one row for each quantity column that is not 0.
func (p *tableParser) parseRecord(record texttable.Record) []Row {
	row := p.parseCard(record)
	if p.isAnnotation(record, row) {
		return nil
	}
	if !p.indexes.has(columnQuantity) && !p.indexes.has(columnFoilQuantity) {
		return appendCopies(nil, row, "1")
	}
	if !p.indexes.has(columnFoilQuantity) {
		return appendCopies(nil, row, p.getCell(record, columnQuantity))
	}
	// The finish cell describes the plain quantity only when the row has no foil quantity.
	foilQuantityCell := cmp.Or(p.getCell(record, columnFoilQuantity), "0")
	row.Finish = cmp.Or(lo.Ternary(foilQuantityCell == "0", row.Finish, ""), finishNormal)
	rows := appendCopies(nil, row, cmp.Or(p.getCell(record, columnQuantity), "0"))
	row.Finish = finishFoil
	return appendCopies(rows, row, foilQuantityCell)
}

func appendCopies(rows []Row, row Row, quantityCell string) []Row {
	quantity, isValid := parseQuantity(quantityCell)
	if isValid && quantity == 0 && row.Cause != CauseUnreadableLine {
		return rows
	}
	if row.Quantity = quantity; !isValid {
		row.setCause(CauseInvalidQuantity, quantityCell)
	}
	return append(rows, row)
}
