// Package frankfurter reads exchange rates from version 2 of the Frankfurter API.
package frankfurter

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/provider/download"
)

// middayOffset keeps a row's date on the same calendar day in Europe and the Americas.
const middayOffset = 12 * time.Hour

type rateRow struct {
	Date  string          `json:"date"`
	Base  string          `json:"base"`
	Quote string          `json:"quote"`
	Rate  decimal.Decimal `json:"rate"`
}

// getRateTime returns the zero time when Date is missing or malformed.
func (row rateRow) getRateTime() time.Time {
	date, err := time.Parse(time.DateOnly, row.Date)
	if err != nil {
		return time.Time{}
	}
	return date.Add(middayOffset)
}

type Client struct {
	baseURL    string
	downloader *download.Client
}

func NewClient(baseURL string, downloader *download.Client) *Client {
	return &Client{baseURL: baseURL, downloader: downloader}
}

// FetchRates returns the newest positive rate of every currency against USD. It sends no `quotes`
// filter, because one currency that the provider has dropped would fail the whole request.
func (client *Client) FetchRates(ctx context.Context) ([]catalog.ExchangeRate, error) {
	var rows []rateRow
	if err := client.downloader.FetchJSON(ctx, client.baseURL+"/v2/rates?base=USD", &rows); err != nil {
		return nil, err
	}
	slices.SortStableFunc(rows, func(left, right rateRow) int { return strings.Compare(right.Date, left.Date) })

	var rates []catalog.ExchangeRate
	for _, row := range rows {
		if row.Base == "USD" && row.Rate.IsPositive() {
			rates = append(rates, catalog.ExchangeRate{Currency: row.Quote, UnitsPerUSD: row.Rate, FetchedAt: row.getRateTime()})
		}
	}
	return lo.UniqBy(rates, func(rate catalog.ExchangeRate) string { return rate.Currency }), nil
}
