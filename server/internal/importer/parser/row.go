// Package parser turns the bytes of a collection export, a spreadsheet or a decklist into rows.
// It does not look cards up.
package parser

import "github.com/shopspring/decimal"

// Format is a value of ImportFormat in openapi.yaml.
type Format string

const (
	FormatTrocarta     Format = "trocarta"
	FormatManaBox      Format = "manabox"
	FormatMoxfield     Format = "moxfield"
	FormatDeckbox      Format = "deckbox"
	FormatTCGplayer    Format = "tcgplayer"
	FormatDragonShield Format = "dragonshield"
	FormatSorted       Format = "sorted"
	FormatCollectr     Format = "collectr"
	FormatArchidekt    Format = "archidekt"
	FormatDelverLens   Format = "delverlens"
	FormatDreamborn    Format = "dreamborn"
	FormatDecklist     Format = "decklist"
	FormatSpreadsheet  Format = "spreadsheet"
)

// Cause says why a row cannot be imported as it is. It is a value of ImportRowCause in openapi.yaml.
type Cause string

const (
	CauseMissingName      Cause = "missing_name"
	CauseInvalidQuantity  Cause = "invalid_quantity"
	CauseInvalidCondition Cause = "invalid_condition"
	CauseInvalidLanguage  Cause = "invalid_language"
	CauseInvalidFinish    Cause = "invalid_finish"
	CauseInvalidPrice     Cause = "invalid_price"
	CauseUnreadableLine   Cause = "unreadable_line"
	CauseUnsupportedGame  Cause = "unsupported_game"
	CauseProxy            Cause = "proxy"
	CauseWishList         Cause = "wish_list"
)

// IsSkip reports whether the row is left out on purpose. Any other cause is an error that the user can correct.
func (c Cause) IsSkip() bool {
	return c == CauseProxy || c == CauseWishList || c == CauseUnsupportedGame
}

// File is a parsed import file.
type File struct {
	Format Format
	Rows   []Row
	// EmptyFolders are the folders that Trocarta's own export lists on a row without a card.
	EmptyFolders []EmptyFolder
}

type EmptyFolder struct {
	Line int
	Name string
}

// Row is a number of identical copies. A text field is "" where the file has no value or an invalid one.
type Row struct {
	// Line is 1-based. A line with a normal and a foil quantity yields two rows.
	Line int

	Name    string
	SetCode string
	// SetName can hold a set code when the header does not say which of the two the column has.
	SetName string
	Number  string
	Rarity  string

	TrocartaID  string
	ScryfallID  string
	TCGplayerID string
	// GameID is "" when neither the format nor the row names a game.
	GameID string

	// Quantity is at least 1, except that it is 0 when the cell is invalid or the line is unreadable.
	Quantity int
	// Condition, Finish and Language hold the API's values.
	Condition string
	Finish    string
	Language  string
	Folder    string

	// Price is the owner's own price of one copy, never a purchase or market price.
	Price *decimal.Decimal
	// PriceCurrency is an ISO 4217 code, or "" when the file names none.
	PriceCurrency string

	// Cause is "" for a valid row. InvalidValue is the cell that it refers to.
	Cause        Cause
	InvalidValue string
}
