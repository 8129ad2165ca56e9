// Package tcgcsv reads the cards and prices of Pokémon, Yu-Gi-Oh!, One Piece and Lorcana from
// TCGCSV, a daily static copy of TCGplayer's catalog.
package tcgcsv

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"sync/atomic"
	"time"

	"trocarta/server/internal/provider/download"
)

const (
	buildTimePath = "/last-updated.txt"
	// buildTimeLayout differs from RFC 3339: its offset has no colon.
	buildTimeLayout = "2006-01-02T15:04:05-0700"
	// suspensionDuration is how long TCGCSV throttles an address.
	suspensionDuration = 10 * time.Minute
)

// ErrBlocked reports that TCGCSV throttles or blocks this server.
var ErrBlocked = errors.New("TCGCSV refuses this server's requests")

var errMissingFile = errors.New("file is missing")

// Client is safe for concurrent use. After ErrBlocked it sends no request for suspensionDuration,
// so that the remaining games do not turn throttling into a ban.
type Client struct {
	baseURL    string
	downloader *download.Client
	logger     *slog.Logger
	blockedAt  atomic.Pointer[time.Time]
}

// NewClient returns a client of baseURL. TCGCSV requires downloader to leave 100 ms between requests.
func NewClient(baseURL string, downloader *download.Client, logger *slog.Logger) *Client {
	return &Client{baseURL: strings.TrimSuffix(baseURL, "/"), downloader: downloader, logger: logger}
}

// GetPriceSource names the marketplace whose prices TCGCSV copies.
func (client *Client) GetPriceSource() string {
	return "TCGplayer"
}

// FetchBuildTime returns the time of the current build. TCGCSV allows one download of each build.
func (client *Client) FetchBuildTime(ctx context.Context) (time.Time, error) {
	if err := client.checkSuspension(); err != nil {
		return time.Time{}, err
	}
	content, err := client.downloader.FetchBytes(ctx, client.baseURL+buildTimePath)
	if download.HasStatus(err, http.StatusForbidden) || download.HasStatus(err, http.StatusTooManyRequests) {
		return time.Time{}, client.suspendRequests(err)
	}
	if err != nil {
		return time.Time{}, err
	}
	builtAt, err := time.Parse(buildTimeLayout, strings.TrimSpace(string(content)))
	if err != nil {
		return time.Time{}, fmt.Errorf("%s has %.40q, expected the layout %s", buildTimePath, content, buildTimeLayout)
	}
	return builtAt.UTC(), nil
}

// fetchResults returns the results of the JSON file at path, or an error that wraps errMissingFile.
func fetchResults[Result any](ctx context.Context, client *Client, path string) ([]Result, error) {
	if err := client.checkSuspension(); err != nil {
		return nil, err
	}
	var body envelope[Result]
	if err := client.downloader.FetchJSON(ctx, client.baseURL+path, &body); err != nil {
		return nil, client.classifyError(ctx, err)
	}
	if !body.Success {
		return nil, fmt.Errorf("%s has success=false and errors %v", path, body.Errors)
	}
	return body.Results, nil
}

func (client *Client) classifyError(ctx context.Context, err error) error {
	switch {
	case download.HasStatus(err, http.StatusTooManyRequests):
		return client.suspendRequests(err)
	case download.HasStatus(err, http.StatusNotFound):
		return fmt.Errorf("%w: %w", errMissingFile, err)
	case download.HasStatus(err, http.StatusForbidden):
		// TCGCSV's storage answers 403 both to a blocked address and for a missing file. A file that
		// always exists tells them apart.
		if _, probeErr := client.FetchBuildTime(ctx); probeErr != nil {
			return fmt.Errorf("%w, then %w", err, probeErr)
		}
		return fmt.Errorf("%w: %w", errMissingFile, err)
	}
	return err
}

func (client *Client) suspendRequests(cause error) error {
	client.blockedAt.Store(new(time.Now()))
	return fmt.Errorf("%w: %w", ErrBlocked, cause)
}

func (client *Client) checkSuspension() error {
	if blockedAt := client.blockedAt.Load(); blockedAt != nil && time.Since(*blockedAt) < suspensionDuration {
		return fmt.Errorf("%w: requests are suspended until %s", ErrBlocked, blockedAt.Add(suspensionDuration).Format(time.RFC3339))
	}
	return nil
}
