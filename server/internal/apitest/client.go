package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"holdfast/server/api"
)

// Client sends requests as one user.
type Client struct {
	Token  string
	UserID string
	Email  string
	// MembershipID is set for a client that Company returned.
	MembershipID string

	server *Server
	t      testing.TB
}

// Response is a response that conforms to openapi.yaml.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that sends token, or no Authorization header if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s, t: s.t}
}

// WithTest returns a copy of the client that reports failures to a subtest.
func (c *Client) WithTest(t testing.TB) *Client {
	client := *c
	client.t = t
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request, as SendJSON does.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends a PATCH request, as SendJSON does.
func (c *Client) Patch(path string, body any) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON encodes body as JSON. A string is sent as it is, and nil sends no body.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.t.Helper()
	text, isText := body.(string)
	content := []byte(text)
	if !isText && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.t, err)
	}
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, bytes.NewReader(content))
}

// Upload sends content to POST /files.
func (c *Client) Upload(companyID, fileID string, content []byte) *Response {
	c.t.Helper()
	return c.PostForm("/files", map[string]string{"companyId": companyID, "id": fileID}, content)
}

// PostForm sends fields, and content as the part named file.
func (c *Client) PostForm(path string, fields map[string]string, content []byte) *Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(c.t, form.WriteField(name, value))
	}
	part, err := form.CreateFormFile("file", "upload")
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.Send(http.MethodPost, path, http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

// Send sends a request with the given headers, which may be nil.
func (c *Client) Send(method, path string, header http.Header, body io.Reader) *Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.server.URL+path, body)
	require.NoError(c.t, err)
	maps.Copy(request.Header, header)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "%s %s answered %d %.2000s", method, path, response.Status, content)
	return response
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.2000s", r.Body)
	return r
}

// RequireError fails the test unless the response is this error, and returns its field errors.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.FieldErrors {
	r.t.Helper()
	detail := Decode[api.ErrorResponse](r, expectedStatus).Error
	require.Equal(r.t, expectedCode, detail.Code, "body: %.2000s", r.Body)
	if detail.Fields == nil {
		return nil
	}
	return *detail.Fields
}

// Decode fails the test unless the response has expectedStatus, and returns its JSON body.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
