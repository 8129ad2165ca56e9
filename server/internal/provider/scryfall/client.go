// Package scryfall reads Magic's printings, prices and Spanish names from Scryfall's bulk files.
package scryfall

import (
	"context"
	"iter"
	"time"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/provider/download"
)

type Client struct {
	baseURL    string
	downloader *download.Client
}

func NewClient(baseURL string, downloader *download.Client) *Client {
	return &Client{baseURL: baseURL, downloader: downloader}
}

func (*Client) GetPriceSource() string { return "Scryfall" }

// FetchBuildTime returns when the file of FetchRecords was last updated.
func (client *Client) FetchBuildTime(ctx context.Context) (time.Time, error) {
	file, err := client.findBulkFile(ctx, defaultCardsType)
	return file.UpdatedAt.UTC(), err
}

// FetchRecords yields Magic's paper printings, priced at builtAt.
func (client *Client) FetchRecords(ctx context.Context, _ string, builtAt time.Time) iter.Seq2[catalog.Record, error] {
	return func(yield func(catalog.Record, error) bool) {
		for printing, err := range client.streamCards(ctx, defaultCardsType) {
			if err != nil {
				yield(catalog.Record{}, err)
				return
			}
			if printing.isPaper() && !yield(printing.buildRecord(builtAt), nil) {
				return
			}
		}
	}
}

// FetchSpanishNames returns Spanish names by English name. The latest printing wins, because
// reprints correct translations.
func (client *Client) FetchSpanishNames(ctx context.Context) (map[string]string, error) {
	spanishNames, releaseDates := map[string]string{}, map[string]string{}
	for printing, err := range client.streamCards(ctx, allCardsType) {
		if err != nil {
			return nil, err
		}
		name, spanishName := printing.getName(), printing.getSpanishName()
		if spanishName != "" && printing.isPaper() && printing.ReleasedAt >= releaseDates[name] {
			spanishNames[name], releaseDates[name] = spanishName, printing.ReleasedAt
		}
	}
	return spanishNames, nil
}
