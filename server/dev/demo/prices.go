package demo

import (
	"context"
	"hash/fnv"
	"slices"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"trocarta/server/internal/app"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/database"
)

// PriceSource makes the app label a price as demo data.
const PriceSource = "demo"

// unpricedCardRatio leaves one card in this many without a price, as in the real catalog.
const unpricedCardRatio = 40

var (
	commonRarities = []string{"common", "uncommon", "c", "uc"}
	rareRarities   = []string{"rare", "r", "l", "double rare"}

	unitsPerUSD = map[string]string{
		"USD": "1", "EUR": "0.87", "ARS": "1450", "BOB": "6.9", "CLP": "940", "COP": "3900", "CRC": "500", "CUP": "24", "DOP": "62",
		"GTQ": "7.7", "HNL": "26", "MXN": "18.4", "NIO": "36.7", "PAB": "1", "PEN": "3.4", "PYG": "7000", "UYU": "40", "VES": "300",
	}

	// featuredPrices are for the cards that the demo trades name, by set code and number.
	featuredPrices = map[string]catalog.Cents{
		"MEW 199/165": 35900, "BS 004/102": 41000, "FO 05/62": 9650, "LOB LOB-005": 3450, "LOB LOB-124": 6200, "c21 263": 180,
		"m11 149": 140, "m11 165": 960, "1 42": 2590, "1 23": 470, "OP01 OP01-024": 1480, "MEW 173/165": 6900,
	}
)

// SavePrices dates invented prices and exchange rates today, so that they never show as outdated.
// It writes nothing to a database that a provider has written to.
func SavePrices(ctx context.Context, server *app.App) error {
	syncCount, err := database.CountRows(server.DB.WithContext(ctx).Table("job_runs").
		Where("queue = ? AND succeeded_at IS NOT NULL", catalogsync.QueueName))
	if err != nil || syncCount > 0 {
		return err
	}
	today := server.Clock().Truncate(day)
	pricedRecords := func(yield func(catalog.Record, error) bool) {
		for record, err := range catalog.ReadStarterRecords() {
			if !yield(addPrices(record, today), err) {
				return
			}
		}
	}
	if _, err := server.Catalog.SaveRecords(ctx, pricedRecords, catalog.WriteOptions{PriceSource: PriceSource, KeepsStoredCards: true}); err != nil {
		return err
	}
	var rates []catalog.ExchangeRate
	for currency, units := range unitsPerUSD {
		rates = append(rates, catalog.ExchangeRate{Currency: currency, UnitsPerUSD: decimal.RequireFromString(units), FetchedAt: today})
	}
	return server.Catalog.SaveExchangeRates(ctx, rates)
}

// DeletePrices removes the demo prices and the rates saved with them, whose date would win over a
// provider's data of yesterday.
func DeletePrices(ctx context.Context, server *app.App) error {
	err := server.DB.WithContext(ctx).Exec(`WITH deleted AS (DELETE FROM reference_prices WHERE source = ? RETURNING 1),
		deleted_rates AS (DELETE FROM exchange_rates WHERE EXISTS (TABLE deleted))
		UPDATE catalog_versions SET version = version + 1 WHERE EXISTS (TABLE deleted)`, PriceSource).Error
	if err != nil {
		return err
	}
	return server.Catalog.Refresh(ctx)
}

// addPrices gives a card the same price on every run, in a range that suits its rarity.
func addPrices(record catalog.Record, pricedAt time.Time) catalog.Record {
	hash := fnv.New32a()
	hash.Write([]byte(record.ID))
	variation := catalog.Cents(hash.Sum32())

	featuredPrice, isFeatured := featuredPrices[getPrintingKey(record)]
	rarity := strings.ToLower(record.Rarity)
	switch {
	case isFeatured:
		record.PriceUSD = featuredPrice
	case variation%unpricedCardRatio == 0:
		return record
	case slices.Contains(commonRarities, rarity):
		record.PriceUSD = 15 + variation%240
	case slices.Contains(rareRarities, rarity):
		record.PriceUSD = 150 + variation%1400
	default:
		record.PriceUSD = 600 + variation%4800
	}
	record.FoilPriceUSD = record.PriceUSD
	if !isFoilOnly(record) {
		record.FoilPriceUSD += record.PriceUSD / 2
	}
	record.PricedAt = pricedAt
	return record
}

func getPrintingKey(record catalog.Record) string { return record.SetCode + " " + record.Number }

func isFoilOnly(record catalog.Record) bool {
	return strings.Contains(record.Rarity, "Holo") || strings.Contains(record.Rarity, "Illustration") || record.Rarity == "Enchanted"
}
