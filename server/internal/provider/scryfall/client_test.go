package scryfall_test

import (
	"context"
	"io"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/provider/download"
)

func TestBuildTimeIsThatOfDefaultCards(t *testing.T) {
	actual, err := startFileProvider(t, defaultCardsPath, nil).FetchBuildTime(t.Context())

	require.NoError(t, err)
	assert.Equal(t, builtAt, actual)
}

func TestIndexWithoutDefaultCardsFails(t *testing.T) {
	client := startProvider(t, download.Options{}, `{"data":[]}`, defaultCardsPath, serveContent(nil))

	_, err := client.FetchBuildTime(t.Context())

	require.ErrorContains(t, err, "no default_cards entry")
}

func TestCardBecomesRecord(t *testing.T) {
	actual := fetchRecord(t, `"image_uris":{"normal":"https://images.test/1.jpg"},"prices":{"usd":"1.50","usd_foil":"3.25","usd_etched":"9"}`)

	expected := catalog.Record{
		GameID: "magic", ProviderID: "a1", SetCode: "tst", SetName: "Test", Number: "7a", Name: "Moss Owl", Rarity: "rare",
		ImageURL: "https://images.test/1.jpg", PriceUSD: 150, FoilPriceUSD: 325, PricedAt: builtAt,
	}
	assert.Equal(t, expected, actual)
}

func TestNullPricesAreUnknown(t *testing.T) {
	actual := fetchRecord(t, `"prices":{"usd":null,"usd_foil":null,"usd_etched":null}`)

	assert.Zero(t, actual.PriceUSD)
	assert.Zero(t, actual.FoilPriceUSD)
}

func TestEtchedPriceReplacesMissingFoilPrice(t *testing.T) {
	actual := fetchRecord(t, `"prices":{"usd_foil":null,"usd_etched":"4.10"}`)

	assert.Equal(t, catalog.Cents(410), actual.FoilPriceUSD)
}

func TestMalformedPriceLosesOnlyThatPrice(t *testing.T) {
	actual := fetchRecord(t, `"prices":{"usd":"N/A","usd_foil":"3.25"}`)

	assert.Zero(t, actual.PriceUSD)
	assert.Equal(t, catalog.Cents(325), actual.FoilPriceUSD)
	assert.True(t, actual.HasMalformedPrice)
}

func TestDoubleFacedCardHasImageOfFront(t *testing.T) {
	actual := fetchRecord(t, `"name":"Day // Night","card_faces":[{"name":"Day","image_uris":{"normal":"https://images.test/front.jpg"}},`+
		`{"name":"Night","image_uris":{"normal":"https://images.test/back.jpg"}}]`)

	assert.Equal(t, "https://images.test/front.jpg", actual.ImageURL)
}

func TestReversibleCardHasItsNameOnce(t *testing.T) {
	actual := fetchRecord(t, `"layout":"reversible_card","name":"Owl // Owl","card_faces":[{"name":"Owl"},{"name":"Owl"}]`)

	assert.Equal(t, "Owl", actual.Name)
}

func TestPlaceholderImageIsOmitted(t *testing.T) {
	actual := fetchRecord(t, `"image_status":"placeholder","image_uris":{"normal":"https://images.test/1.jpg"}`)

	assert.Empty(t, actual.ImageURL)
}

func TestDigitalCardsAreOmitted(t *testing.T) {
	client := startFileProvider(t, defaultCardsPath, compressLines(t, buildLine(`"digital":true`), buildLine(`"games":["mtgo"]`)))

	actual, err := collectRecords(t, client)

	require.NoError(t, err)
	assert.Empty(t, actual)
}

func TestFileWithGzipContentEncodingIsRead(t *testing.T) {
	content := compressLines(t, buildLine(`"id":"a2"`))
	client := startProvider(t, download.Options{}, bulkIndex, defaultCardsPath, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		_, _ = writer.Write(content)
	})

	actual, err := collectRecords(t, client)

	require.NoError(t, err)
	assert.Len(t, actual, 1)
}

func TestFileTruncatedAtAnyByteFails(t *testing.T) {
	content := compressLines(t, buildLine(`"id":"a1"`), buildLine(`"id":"a2"`))
	for byteCount := range len(content) {
		_, err := collectRecords(t, startFileProvider(t, defaultCardsPath, content[:byteCount]))

		require.Error(t, err, "%d of %d bytes", byteCount, len(content))
	}
}

func TestErrorStatusOfFileIsReported(t *testing.T) {
	for _, statusCode := range []int{403, 404, 429, 500} {
		t.Run(strconv.Itoa(statusCode), func(t *testing.T) {
			client := startProvider(t, download.Options{}, bulkIndex, defaultCardsPath, func(writer http.ResponseWriter, _ *http.Request) {
				writer.WriteHeader(statusCode)
			})

			_, err := collectRecords(t, client)

			assert.True(t, download.HasStatus(err, statusCode), err)
		})
	}
}

func TestStalledFileTimesOut(t *testing.T) {
	options := download.Options{StreamTimeout: 50 * time.Millisecond}
	client := startProvider(t, options, bulkIndex, defaultCardsPath, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, buildLine(`"id":"a1"`))
		writer.(http.Flusher).Flush()
		<-request.Context().Done()
	})

	_, err := collectRecords(t, client)

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestSpanishNameComesFromLatestSpanishPrinting(t *testing.T) {
	client := startFileProvider(t, allCardsPath, compressLines(t,
		buildLine(`"lang":"es","released_at":"2020-01-01","printed_name":"Búho de musgo"`),
		buildLine(`"lang":"es","released_at":"2001-01-01","printed_name":"Lechuza"`),
		buildLine(`"lang":"es","released_at":"2025-01-01"`),
		buildLine(`"lang":"fr","released_at":"2026-01-01","printed_name":"Hibou"`)))

	actual, err := client.FetchSpanishNames(t.Context())

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"Moss Owl": "Búho de musgo"}, actual)
}

func TestSpanishNameJoinsFaces(t *testing.T) {
	client := startFileProvider(t, allCardsPath, compressLines(t, buildLine(
		`"lang":"es","name":"Day // Night","card_faces":[{"name":"Day","printed_name":"Día"},{"name":"Night","printed_name":"Noche"}]`)))

	actual, err := client.FetchSpanishNames(t.Context())

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"Day // Night": "Día // Noche"}, actual)
}
