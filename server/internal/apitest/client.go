package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
)

// Client calls the API, with a bearer token when it has one. It is safe for concurrent use.
type Client struct {
	Server *Server
	Token  string
	T      testing.TB
}

type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that is signed out when token is empty.
func (s *Server) NewClient(token string) *Client { return &Client{Server: s, Token: token, T: s.t} }

func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends no body when body is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.SendRequest(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	require.NoError(c.T, err)
	return c.SendRequest(method, path, "application/json", bytes.NewReader(encodedBody))
}

func (c *Client) SendRequest(method, path, contentType string, body io.Reader) Response {
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.Server.URL+path, body)
	require.NoError(c.T, err)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.Server.httpClient.Do(request)
	require.NoError(c.T, err)
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.T, err)
	require.NoError(c.T, response.Body.Close())
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.T}
}

// DecodeBody requires status 200 and returns the body.
func DecodeBody[Body any](response Response) Body {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// AssertError checks the status and the error code, and returns the error.
func (r Response) AssertError(expectedStatus int, expectedCode api.ErrorCode) api.APIError {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var actual api.APIError
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	assert.Equal(r.t, expectedCode, actual.Code, actual.Message)
	return actual
}
