// Package download makes the GET requests of the data providers' clients.
package download

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"golang.org/x/time/rate"
)

const (
	userAgent = "Trocarta/1.0"
	// MaxAttemptCount is the number of requests after which a 5xx status is returned as an error.
	MaxAttemptCount = 3
	// maxDocumentByteCount bounds the memory of FetchBytes and FetchJSON.
	maxDocumentByteCount = 32 << 20
)

// Options sets a client's timing. A zero duration disables its timeout or delay.
type Options struct {
	// DocumentTimeout bounds each attempt of FetchBytes and FetchJSON, including the body.
	DocumentTimeout time.Duration
	// StreamTimeout bounds each attempt of OpenStream, including the body.
	StreamTimeout time.Duration
	// RequestInterval is the minimum time between the starts of two requests.
	RequestInterval time.Duration
	// RetryDelay precedes the first retry and doubles for each later one.
	RetryDelay time.Duration
}

// GetDefaultOptions returns the production timing, which satisfies the rate limit of every provider.
func GetDefaultOptions() Options {
	return Options{
		DocumentTimeout: time.Minute,
		StreamTimeout:   25 * time.Minute,
		RequestInterval: 150 * time.Millisecond,
		RetryDelay:      2 * time.Second,
	}
}

// StatusError reports a response whose status is not 200.
type StatusError struct {
	URL        string
	StatusCode int
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("GET %s: status %d", e.URL, e.StatusCode)
}

// HasStatus reports whether err wraps a *StatusError with statusCode.
func HasStatus(err error, statusCode int) bool {
	statusError, isStatusError := errors.AsType[*StatusError](err)
	return isStatusError && statusError.StatusCode == statusCode
}

// Client paces the requests to one provider and retries only 5xx statuses. It is safe for concurrent use.
type Client struct {
	options Options
	limiter *rate.Limiter
	// transport is the client's own, because any code can close the connections of http.DefaultTransport.
	transport *http.Transport
}

func NewClient(options Options) *Client {
	return &Client{
		options:   options,
		limiter:   rate.NewLimiter(rate.Every(options.RequestInterval), 1),
		transport: http.DefaultTransport.(*http.Transport).Clone(),
	}
}

// FetchBytes returns the complete body at url.
func (client *Client) FetchBytes(ctx context.Context, url string) ([]byte, error) {
	body, err := client.openBody(ctx, url, client.options.DocumentTimeout)
	if err != nil {
		return nil, err
	}
	defer func() { _ = body.Close() }()

	content, err := io.ReadAll(http.MaxBytesReader(nil, body, maxDocumentByteCount))
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", url, err)
	}
	return content, nil
}

// FetchJSON decodes the body at url into target.
func (client *Client) FetchJSON(ctx context.Context, url string, target any) error {
	content, err := client.FetchBytes(ctx, url)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, target); err != nil {
		return fmt.Errorf("decode %s: %w", url, err)
	}
	return nil
}

// OpenStream returns the body at url, which can have any size. The caller closes it.
func (client *Client) OpenStream(ctx context.Context, url string) (io.ReadCloser, error) {
	return client.openBody(ctx, url, client.options.StreamTimeout)
}

func (client *Client) openBody(ctx context.Context, url string, timeout time.Duration) (io.ReadCloser, error) {
	retryDelay := client.options.RetryDelay
	for attemptCount := 1; ; attemptCount++ {
		response, err := client.sendRequest(ctx, url, timeout)
		if err != nil {
			return nil, err
		}
		if response.StatusCode == http.StatusOK {
			return response.Body, nil
		}
		_ = response.Body.Close()
		if response.StatusCode < http.StatusInternalServerError || attemptCount == MaxAttemptCount {
			return nil, &StatusError{URL: url, StatusCode: response.StatusCode}
		}
		select {
		case <-ctx.Done():
			return nil, ctx.Err()
		case <-time.After(retryDelay):
			retryDelay *= 2
		}
	}
}

func (client *Client) sendRequest(ctx context.Context, url string, timeout time.Duration) (*http.Response, error) {
	if err := client.limiter.Wait(ctx); err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, http.NoBody)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", "application/json, */*;q=0.8")
	return (&http.Client{Transport: client.transport, Timeout: timeout}).Do(request)
}
