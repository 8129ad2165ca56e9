package scryfall

import (
	"bufio"
	"compress/gzip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"iter"
	"time"
)

const (
	// defaultCardsType has each printing once, in English if it exists in English.
	defaultCardsType = "default_cards"
	// allCardsType has each printing in every language.
	allCardsType = "all_cards"

	gzipMagicNumber = "\x1f\x8b"
)

type bulkFile struct {
	Type        string    `json:"type"`
	UpdatedAt   time.Time `json:"updated_at"`
	DownloadURL string    `json:"jsonl_download_uri"`
}

// findBulkFile reads the index on every call, since a file's URL changes with each build.
func (client *Client) findBulkFile(ctx context.Context, fileType string) (bulkFile, error) {
	var index struct {
		Files []bulkFile `json:"data"`
	}
	if err := client.downloader.FetchJSON(ctx, client.baseURL+"/bulk-data", &index); err != nil {
		return bulkFile{}, err
	}
	for _, file := range index.Files {
		if file.Type == fileType && file.DownloadURL != "" && !file.UpdatedAt.IsZero() {
			return file, nil
		}
	}
	return bulkFile{}, fmt.Errorf("the bulk-data index has no %s entry with jsonl_download_uri and updated_at", fileType)
}

// streamCards yields the cards of a bulk file one at a time. A truncated file ends with an error.
func (client *Client) streamCards(ctx context.Context, fileType string) iter.Seq2[*card, error] {
	return func(yield func(*card, error) bool) {
		if err := client.visitCards(ctx, fileType, func(printing *card) bool { return yield(printing, nil) }); err != nil {
			yield(nil, fmt.Errorf("read Scryfall's %s: %w", fileType, err))
		}
	}
}

func (client *Client) visitCards(ctx context.Context, fileType string, visit func(*card) bool) error {
	file, err := client.findBulkFile(ctx, fileType)
	if err != nil {
		return err
	}
	body, err := client.downloader.OpenStream(ctx, file.DownloadURL)
	if err != nil {
		return err
	}
	defer func() { _ = body.Close() }()
	lines, err := decompressBody(bufio.NewReader(body))
	if err != nil {
		return err
	}

	decoder := json.NewDecoder(lines)
	for {
		var printing card
		err := decoder.Decode(&printing)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil || !visit(&printing) {
			return err
		}
	}
}

// decompressBody passes on a body that net/http has already decompressed for its Content-Encoding.
func decompressBody(body *bufio.Reader) (io.Reader, error) {
	prefix, err := body.Peek(len(gzipMagicNumber))
	if err != nil {
		return nil, err
	}
	if string(prefix) != gzipMagicNumber {
		return body, nil
	}
	return gzip.NewReader(body)
}
