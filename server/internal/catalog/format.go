package catalog

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"iter"
	"regexp"
	"time"
	"unicode/utf8"

	"github.com/shopspring/decimal"
)

const maxLineByteCount = 64 << 10

var pricePattern = regexp.MustCompile(`^[0-9]{1,12}(\.[0-9]{1,12})?$`)

// fileLine is one line of a catalog file, which is JSON Lines.
type fileLine struct {
	ID           string       `json:"id"`
	GameID       string       `json:"gameId"`
	ProviderID   nullableText `json:"providerId"`
	SetCode      string       `json:"setCode"`
	SetName      string       `json:"setName"`
	Number       string       `json:"number"`
	Name         string       `json:"name"`
	NameEs       nullableText `json:"nameEs"`
	Rarity       string       `json:"rarity"`
	ImageURL     nullableText `json:"imageUrl"`
	PriceUSD     nullableText `json:"priceUsd"`
	FoilPriceUSD nullableText `json:"foilPriceUsd"`
	PricedAt     nullableText `json:"pricedAt"`
}

// nullableText is a string that is null in JSON when it is empty.
type nullableText string

func (text nullableText) MarshalJSON() ([]byte, error) {
	return json.Marshal(convertEmptyToNil(string(text)))
}

// Import writes the catalog file in reader with SaveRecords. A bad line is a *RecordError.
func (service *Service) Import(ctx context.Context, reader io.Reader, options WriteOptions) (WriteSummary, error) {
	return service.SaveRecords(ctx, ReadRecords(reader), options)
}

// ReadRecords yields the records of a catalog file, and stops after an error. It skips blank lines.
func ReadRecords(reader io.Reader) iter.Seq2[Record, error] {
	return func(yield func(Record, error) bool) {
		scanner := bufio.NewScanner(reader)
		scanner.Buffer(nil, maxLineByteCount)
		lineNumber := 1
		// After a read error the scanner still returns the partial line, which would hide the cause.
		for ; scanner.Scan() && scanner.Err() == nil; lineNumber++ {
			line := bytes.TrimSpace(bytes.TrimPrefix(scanner.Bytes(), []byte("\uFEFF")))
			if len(line) == 0 {
				continue
			}
			record, err := parseLine(line)
			if err != nil {
				yield(Record{}, &RecordError{Position: lineNumber, Cause: err})
				return
			}
			record.Position = lineNumber
			if !yield(record, nil) {
				return
			}
		}
		if err := scanner.Err(); err != nil {
			yield(Record{}, &RecordError{Position: lineNumber, Cause: err})
		}
	}
}

func parseLine(text []byte) (Record, error) {
	if !utf8.Valid(text) {
		return Record{}, errors.New("invalid UTF-8")
	}
	var line fileLine
	err := json.Unmarshal(text, &line)
	if err != nil {
		return Record{}, fmt.Errorf("invalid JSON: %w", err)
	}

	record := Record{
		ID: line.ID, GameID: line.GameID, ProviderID: string(line.ProviderID),
		SetCode: line.SetCode, SetName: line.SetName, Number: line.Number,
		Name: line.Name, NameEs: string(line.NameEs), Rarity: line.Rarity, ImageURL: string(line.ImageURL),
	}
	if record.PriceUSD, err = ParsePrice(string(line.PriceUSD)); err != nil {
		return Record{}, fmt.Errorf("priceUsd: %w", err)
	}
	if record.FoilPriceUSD, err = ParsePrice(string(line.FoilPriceUSD)); err != nil {
		return Record{}, fmt.Errorf("foilPriceUsd: %w", err)
	}
	if line.PricedAt != "" {
		if record.PricedAt, err = time.Parse(time.DateOnly, string(line.PricedAt)); err != nil {
			return Record{}, fmt.Errorf("pricedAt %q is not a YYYY-MM-DD date", line.PricedAt)
		}
	}
	return record, nil
}

// ParsePrice rounds a non-negative decimal such as "12.5" to cents. Empty text is 0, an unknown price.
func ParsePrice(text string) (Cents, error) {
	if text == "" {
		return 0, nil
	}
	if !pricePattern.MatchString(text) {
		return 0, fmt.Errorf("%q is not a non-negative decimal with at most 12 whole digits", text)
	}
	return convertToCents(decimal.RequireFromString(text)), nil
}

// Export writes one snapshot of every card as a catalog file, and returns the number of cards.
func (service *Service) Export(ctx context.Context, writer io.Writer) (int, error) {
	buffer := bufio.NewWriter(writer)
	encoder := json.NewEncoder(buffer)
	encoder.SetEscapeHTML(false)

	cardCount := 0
	err := visitCards(service.db.WithContext(ctx), func(card *Card, providerID string) error {
		cardCount++
		return encoder.Encode(buildFileLine(card, providerID))
	}, selectCardsSQL+`ORDER BY card.game_id, card.id COLLATE "C"`)
	if err != nil {
		return 0, err
	}
	return cardCount, buffer.Flush()
}

// buildFileLine dates both prices by the older one, so that neither appears newer than it is.
func buildFileLine(card *Card, providerID string) fileLine {
	line := fileLine{
		ID: card.ID, GameID: card.GameID, ProviderID: nullableText(providerID),
		SetCode: card.SetCode, SetName: card.SetName, Number: card.Number,
		Name: card.Name, NameEs: nullableText(card.NameEs), Rarity: card.Rarity, ImageURL: nullableText(card.ImageURL),
	}
	for _, price := range card.Prices {
		if price.Finish == FinishFoil {
			line.FoilPriceUSD = nullableText(price.PriceUSD.String())
		} else {
			line.PriceUSD = nullableText(price.PriceUSD.String())
		}
		if date := nullableText(price.FetchedAt.Format(time.DateOnly)); line.PricedAt == "" || date < line.PricedAt {
			line.PricedAt = date
		}
	}
	return line
}
