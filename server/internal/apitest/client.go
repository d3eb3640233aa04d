// Package apitest is an HTTP client for tests. It checks every response of a documented route against openapi.yaml.
package apitest

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"arribo/server"
	"arribo/server/internal/openapi"
)

// Object is a JSON request body. Unlike the generated types, it can be invalid.
type Object = map[string]any

// Client sends requests to one server.
type Client struct {
	BaseURL string
	// HTTPClient defaults to http.DefaultClient.
	HTTPClient *http.Client
	header     http.Header
	t          testing.TB
}

// NewClient returns a client whose methods fail t.
func NewClient(t testing.TB, baseURL string) Client {
	t.Helper()
	// A connection that was opened and never used would delay the server's graceful shutdown.
	t.Cleanup(http.DefaultClient.CloseIdleConnections)
	return Client{BaseURL: baseURL, header: http.Header{"Content-Type": {"application/json"}}, t: t}
}

// WithHeader returns a client that also sends the header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithAPIKey returns a client that authenticates as an operator.
func (c Client) WithAPIKey(apiKey string) Client {
	return c.WithHeader("Authorization", "Bearer "+apiKey)
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Send is TrySend, and fails the test on an error.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.t, err)
	return response
}

// TrySend sends body as it is if it is a []byte, and otherwise as JSON. It can be called from any goroutine.
func (c Client) TrySend(method, path string, body any) (Response, error) {
	encodedBody, err := encodeBody(body)
	if err != nil {
		return Response{}, err
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, bytes.NewReader(encodedBody))
	if err != nil {
		return Response{}, err
	}
	maps.Copy(request.Header, c.header)
	httpResponse, err := cmp.Or(c.HTTPClient, http.DefaultClient).Do(request)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	response := Response{
		Status: httpResponse.StatusCode, Header: httpResponse.Header, WasCompressed: httpResponse.Uncompressed,
	}
	if response.Body, err = io.ReadAll(httpResponse.Body); err != nil {
		return Response{}, err
	}
	return response, validateResponse(request, response)
}

func encodeBody(body any) ([]byte, error) {
	if rawBody, isRaw := body.([]byte); isRaw || body == nil {
		return rawBody, nil
	}
	return json.Marshal(body)
}

func init() {
	openapi3filter.RegisterBodyDecoder("application/pdf", openapi3filter.FileBodyDecoder)
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	loader := openapi3.NewLoader()
	contract, err := loader.LoadFromData(server.Contract)
	if err != nil {
		return nil, err
	}
	if err := contract.Validate(loader.Context); err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return fmt.Errorf("load openapi.yaml: %w", err)
	}
	route, _, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// Response is an HTTP response whose body has been read and decompressed.
type Response struct {
	Status        int
	Header        http.Header
	Body          []byte
	WasCompressed bool
}

// DecodeBody requires expectedStatus, and returns the JSON body.
func DecodeBody[Body any](t testing.TB, response Response, expectedStatus int) Body {
	t.Helper()
	response.RequireStatus(t, expectedStatus)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(t testing.TB, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, r.Status, "%s", r.Body)
}

// RequireError fails the test unless the response is that error, which it returns.
func (r Response) RequireError(t testing.TB, expectedStatus int, expectedCode openapi.ErrorCode) openapi.Error {
	t.Helper()
	body := DecodeBody[openapi.Error](t, r, expectedStatus)
	require.Equal(t, expectedCode, body.Code, body.Message)
	return body
}
