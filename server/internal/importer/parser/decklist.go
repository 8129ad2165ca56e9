package parser

import (
	"iter"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"trocarta/server/internal/catalog"
)

// decklistSampleSize is the number of lines by which a decklist is recognized.
const decklistSampleSize = 200

var (
	// cardLine captures the quantity and the rest of "4 Name", "4x Name" or "4xOP01-001".
	cardLine = regexp.MustCompile(`^(?:SB:\s*)?(\d+)(?:\s*[xX×]\s+|[xX×]|\s+)([\pL\d"'“¡¿_+][^\t;]*)$`)
	// trailingQuantityLine captures the rest and the quantity of "Name x4", "Name x 4" or "Name (x4)".
	// A capital X needs adjacent digits, since it ends names such as "Mega Charizard X".
	trailingQuantityLine = regexp.MustCompile(`^([\pL\d"'“¡¿_+][^\t;]*?)\s+\(?(?:[x×]\s*|X)(\d+)\)?$`)
	// headingLine matches a comment, a section name, or a label with a count such as "Trainer: 12".
	headingLine = regexp.MustCompile(`(?i)^(//|#|name\s|sep=)|^\D*(:\s*\d*|\(\d+\)|\s-\s\d+)$|^[^\pL\d]*$|^\[?(about|deck|main ?(deck|board)?|` +
		`side ?(deck|board)?|extra ?(deck)?|maybeboard|commander|companion|leader|cards|cartas|mazo|banquillo|comandante|` +
		`(creature|land|instant|artifact|enchantment|planeswalker|spell|token|monster|trap)s?|sorcery|sorceries|criaturas|tierras)\]?$`)
	// lineTags matches the category and the label that Archidekt and Moxfield append.
	lineTags      = regexp.MustCompile(`(\s+(\[[^\]]*\]|\^[^^]*\^|#!?\pL.*))+$`)
	foilMarker    = regexp.MustCompile(`(?i)\s+(\*[FE]\*|\((F|foil)\)|\[foil\])`)
	magicCard     = regexp.MustCompile(`^(.+?)\s+\(([A-Za-z0-9]{2,6})\)(?:\s+(\S+))?$`)
	pokemonCard   = regexp.MustCompile(`^(.+?)\s+([A-Z][A-Z0-9]{1,4}(?:-[A-Z]{2,4})?)\s+([A-Z]{0,4}\d{1,3}[a-z]?)(\s+PH)?$`)
	onePieceToken = regexp.MustCompile(`\(?\b((?:OP|ST|EB|PRB)\d\d-\d{3}|P-\d{3})\b\)?`)
)

// isDecklist reports whether text has card lines, and no more unreadable lines than those.
func isDecklist(text string) bool {
	cardCount, lineCount := 0, 0
	for row := range readDecklistRows(text) {
		if row.Cause != CauseUnreadableLine {
			cardCount++
		}
		if lineCount++; lineCount == decklistSampleSize {
			break
		}
	}
	return cardCount > 0 && 2*cardCount >= lineCount
}

func parseDecklist(text string) (*File, error) {
	rows, err := collectRows(readDecklistRows(text))
	// A deck is of one game, so a line with only a name takes the game that the others show.
	if gameIDs := lo.Compact(lo.UniqMap(rows, func(row Row, _ int) string { return row.GameID })); len(gameIDs) == 1 {
		for index := range rows {
			rows[index].GameID = gameIDs[0]
		}
	}
	return &File{Format: FormatDecklist, Rows: rows}, err
}

func readDecklistRows(text string) iter.Seq[Row] {
	return func(yield func(Row) bool) {
		line := 0
		for lineText := range strings.Lines(text) {
			line++
			for _, row := range parseDecklistLine(line, spaceReplacer.Replace(truncateCell(strings.TrimSpace(lineText)))) {
				if !yield(row) {
					return
				}
			}
		}
	}
}

// parseDecklistLine returns no row for a heading or a quantity of 0.
func parseDecklistLine(line int, lineText string) []Row {
	quantity, cardText, isCardLine := splitQuantity(lineText)
	if !isCardLine {
		if lineText == "" || headingLine.MatchString(lineText) {
			return nil
		}
		return []Row{{Line: line, Name: lineText, Cause: CauseUnreadableLine}}
	}
	description := lineTags.ReplaceAllString(foilMarker.ReplaceAllString(cardText, ""), "")
	row := parseCardDescription(description)
	if row.Line = line; foilMarker.MatchString(cardText) {
		row.Finish = finishFoil
	}
	return appendCopies(nil, row, quantity)
}

// splitQuantity prefers a trailing quantity, since a name can start with a number: "7 Colored Fish x3".
func splitQuantity(lineText string) (quantity, cardText string, isCardLine bool) {
	if match := trailingQuantityLine.FindStringSubmatch(lineText); match != nil {
		return match[2], match[1], true
	}
	if match := cardLine.FindStringSubmatch(lineText); match != nil {
		return match[1], match[2], true
	}
	return "", "", false
}

func parseCardDescription(description string) Row {
	if match := onePieceToken.FindStringSubmatch(description); match != nil {
		name := strings.TrimSpace(strings.Replace(description, match[0], "", 1))
		return Row{GameID: catalog.GameOnePiece, Name: name, Number: match[1]}
	}
	if match := magicCard.FindStringSubmatch(description); match != nil {
		// Without a number, the line does not have the layout that is particular to Magic.
		if match[3] == "" {
			return Row{Name: match[1], SetCode: match[2]}
		}
		return Row{GameID: catalog.GameMagic, Name: match[1], SetCode: match[2], Number: match[3], Finish: finishNormal}
	}
	if match := pokemonCard.FindStringSubmatch(description); match != nil {
		finish := lo.Ternary(match[4] != "", finishFoil, "")
		return Row{GameID: catalog.GamePokemon, Name: match[1], SetCode: match[2], Number: match[3], Finish: finish}
	}
	if yugiohNumber.MatchString(description) {
		return Row{GameID: catalog.GameYugioh, Number: description}
	}
	return Row{Name: description}
}
