package demo

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
)

// apiClient calls the router in process, as one signed-in user.
type apiClient struct {
	router http.Handler
	token  string
}

func postJSON[Result any](ctx context.Context, client apiClient, path string, body any) (Result, error) {
	var result Result
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return result, err
	}
	request := httptest.NewRequestWithContext(ctx, http.MethodPost, path, bytes.NewReader(encodedBody))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+client.token)
	response := httptest.NewRecorder()
	client.router.ServeHTTP(response, request)
	if response.Code != http.StatusOK {
		return result, fmt.Errorf("POST %s answered %d: %s", path, response.Code, response.Body)
	}
	return result, json.Unmarshal(response.Body.Bytes(), &result)
}
