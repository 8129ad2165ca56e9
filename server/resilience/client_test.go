package resilience

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"time"

	"trocarta/server/internal/api"
)

// errRejected is a refusal that contention or a free limit explains, or an action with nothing to act on.
var errRejected = errors.New("rejected")

var rejectionStatuses = []int{http.StatusPaymentRequired, http.StatusNotFound, http.StatusConflict}

// sendRequest repeats the request on random replicas, with the same body, while it gets no answer or
// 503. It decodes a success into result, unless that is nil. Any error but errRejected is a fault.
func (a *actor) sendRequest(ctx context.Context, method, path string, body, result any) error {
	retryTicks := time.Tick(pollInterval)
	for {
		replica := a.workload.replicas[a.random.IntN(len(a.workload.replicas))]
		status, responseBody, err := a.sendAttempt(ctx, method, replica.URL+path, body)
		if err == nil && status != http.StatusServiceUnavailable {
			if err := decodeResponse(status, responseBody, result); err != nil {
				return fmt.Errorf("%s %s: %w", method, path, err)
			}
			return nil
		}
		a.workload.retryCount.Add(1)
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-retryTicks:
		}
	}
}

func (a *actor) sendAttempt(ctx context.Context, method, url string, body any) (status int, responseBody []byte, err error) {
	var encodedBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encodedBody).Encode(body); err != nil {
			return 0, nil, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, url, &encodedBody)
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+a.user.Token)
	response, err := a.workload.httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	responseBody, err = io.ReadAll(response.Body)
	return response.StatusCode, responseBody, errors.Join(err, response.Body.Close())
}

var errAccountDeleted = errors.New("the account is deleted")

func decodeResponse(status int, body []byte, result any) error {
	var refusal api.APIError
	switch {
	case status < http.StatusMultipleChoices && result == nil:
		return nil
	case status == http.StatusOK:
		return json.Unmarshal(body, result)
	case slices.Contains(rejectionStatuses, status):
		return errRejected
	case json.Unmarshal(body, &refusal) == nil && refusal.IsAccountDeleted != nil:
		return errAccountDeleted
	default:
		return fmt.Errorf("unexpected status %d: %s", status, body)
	}
}
