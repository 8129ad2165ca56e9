package catalog

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode/utf8"
)

// Record is one printing as a file or a provider describes it. An empty string or a zero price
// means unknown, and keeps the stored value.
type Record struct {
	// ID names the card if it is new. It defaults to GameID, a hyphen and ProviderID.
	ID           string
	GameID       string
	ProviderID   string
	SetCode      string
	SetName      string
	Number       string
	Name         string
	NameEs       string
	Rarity       string
	ImageURL     string
	PriceUSD     Cents
	FoilPriceUSD Cents
	// PricedAt is required with a price.
	PricedAt time.Time
	// HasMalformedPrice means that a price is unknown because the provider's value was not an amount.
	HasMalformedPrice bool
	// Position locates the record in its source for error messages: a file's line number.
	Position int
}

// RecordError reports the invalid record that made a write fail.
type RecordError struct {
	Position int
	Cause    error
}

func (e *RecordError) Error() string {
	return fmt.Sprintf("line %d: %v", e.Position, e.Cause)
}

func (e *RecordError) Unwrap() error {
	return e.Cause
}

const (
	maxIDLength      = 80
	maxSetCodeLength = 40
	maxTextLength    = 200
	maxURLLength     = 2000
	maxPrice         = Cents(1e14 - 1)
	// maxPriceClockSkew admits a date from any time zone. A later one would block every real update.
	maxPriceClockSkew = 24 * time.Hour
)

func (record *Record) getID() string {
	return cmp.Or(record.ID, record.GameID+"-"+record.ProviderID)
}

// baseSetMachampProviderID is number 8 of the Pokémon Base Set, which TCGplayer files under Deck Exclusives.
const baseSetMachampProviderID = "42425"

// correctSet moves a product that its provider files elsewhere to the set that is printed on the card.
func (record *Record) correctSet() {
	if record.GameID == GamePokemon && record.ProviderID == baseSetMachampProviderID {
		record.SetCode, record.SetName = "BS", "Base Set"
	}
}

// Validate returns the reason why SaveRecords would reject the record at the time now.
func (record *Record) Validate(now time.Time) error {
	if !slices.Contains(gameIDs, record.GameID) {
		return fmt.Errorf("gameId %q is not one of %s", record.GameID, strings.Join(gameIDs, ", "))
	}
	if record.ID == "" && record.ProviderID == "" {
		return errors.New("id or providerId is required")
	}
	if strings.Contains(record.getID(), ",") {
		return fmt.Errorf("id %q contains a comma, which separates ids in the API", record.getID())
	}
	return cmp.Or(
		validateRequiredText("id", record.getID(), maxIDLength),
		validateText("providerId", record.ProviderID, maxIDLength),
		validateRequiredText("setCode", record.SetCode, maxSetCodeLength),
		validateRequiredText("setName", record.SetName, maxTextLength),
		validateRequiredText("number", record.Number, maxTextLength),
		validateRequiredText("name", record.Name, maxTextLength),
		validateText("nameEs", record.NameEs, maxTextLength),
		validateText("rarity", record.Rarity, maxTextLength),
		validateImageURL(record.ImageURL),
		record.validatePrices(now),
	)
}

func (record *Record) validatePrices(now time.Time) error {
	highestPrice := max(record.PriceUSD, record.FoilPriceUSD)
	switch {
	case min(record.PriceUSD, record.FoilPriceUSD) < 0 || highestPrice > maxPrice:
		return fmt.Errorf("a price is outside the range 0 to %s", maxPrice)
	case highestPrice > 0 && record.PricedAt.IsZero():
		return errors.New("pricedAt is required with a price")
	case record.PricedAt.After(now.Add(maxPriceClockSkew)):
		return fmt.Errorf("pricedAt %s is in the future", record.PricedAt.Format(time.DateOnly))
	}
	return nil
}

func validateRequiredText(field, value string, maxLength int) error {
	if strings.TrimSpace(value) == "" {
		return fmt.Errorf("%s is required", field)
	}
	return validateText(field, value, maxLength)
}

func validateText(field, value string, maxLength int) error {
	if utf8.RuneCountInString(value) > maxLength {
		return fmt.Errorf("%s is longer than %d characters", field, maxLength)
	}
	if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
		return fmt.Errorf("%s contains a NUL character or invalid UTF-8", field)
	}
	return nil
}

func validateImageURL(imageURL string) error {
	if imageURL == "" {
		return nil
	}
	if parsed, err := url.Parse(imageURL); err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return fmt.Errorf("imageUrl %q is not an https URL", imageURL)
	}
	return validateText("imageUrl", imageURL, maxURLLength)
}
