package scryfall_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"trocarta/server/internal/catalog"
	"trocarta/server/internal/provider/download"
	"trocarta/server/internal/provider/scryfall"
)

const (
	fileHost  = "https://data.scryfall.io"
	bulkIndex = `{"data":[
		{"type":"all_cards","updated_at":"2027-01-10T21:30:00.000+00:00","jsonl_download_uri":"` + fileHost + `/all-cards/1.jsonl.gz"},
		{"type":"default_cards","updated_at":"2027-01-10T21:05:00.250+00:00","jsonl_download_uri":"` + fileHost + `/default-cards/1.jsonl.gz"}]}`
	defaultCardsPath = "/default-cards/"
	allCardsPath     = "/all-cards/"
)

var builtAt = time.Date(2027, 1, 10, 21, 5, 0, 250e6, time.UTC)

// startProvider serves index, with its file URLs pointed at the same loopback server, and one file.
func startProvider(t *testing.T, options download.Options, index, filePath string, serveFile http.HandlerFunc) *scryfall.Client {
	t.Helper()
	router := http.NewServeMux()
	router.HandleFunc("/bulk-data", func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, strings.ReplaceAll(index, fileHost, "http://"+request.Host))
	})
	router.HandleFunc(filePath, serveFile)
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	return scryfall.NewClient(server.URL, download.NewClient(options))
}

func startFileProvider(t *testing.T, filePath string, content []byte) *scryfall.Client {
	t.Helper()
	return startProvider(t, download.Options{}, bulkIndex, filePath, serveContent(content))
}

func serveContent(content []byte) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(content) }
}

func compressLines(t *testing.T, lines ...string) []byte {
	t.Helper()
	var content bytes.Buffer
	compressor := gzip.NewWriter(&content)
	_, err := io.WriteString(compressor, strings.Join(lines, "\n")+"\n")
	require.NoError(t, err)
	require.NoError(t, compressor.Close())
	return content.Bytes()
}

// buildLine returns a paper card. A field in overrides replaces the default, since the last key wins.
func buildLine(overrides string) string {
	return `{"id":"a1","lang":"en","layout":"normal","name":"Moss Owl","set":"tst","set_name":"Test","collector_number":"7a",` +
		`"rarity":"rare","digital":false,"games":["arena","paper"],` + overrides + `}`
}

func collectRecords(t *testing.T, client *scryfall.Client) ([]catalog.Record, error) {
	t.Helper()
	var records []catalog.Record
	for record, err := range client.FetchRecords(t.Context(), catalog.GameMagic, builtAt) {
		if err != nil {
			return records, err
		}
		records = append(records, record)
	}
	return records, nil
}

func fetchRecord(t *testing.T, overrides string) catalog.Record {
	t.Helper()
	records, err := collectRecords(t, startFileProvider(t, defaultCardsPath, compressLines(t, buildLine(overrides))))
	require.NoError(t, err)
	require.Len(t, records, 1)
	return records[0]
}
