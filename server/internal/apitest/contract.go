package apitest

import (
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"

	"holdfast/server/api"
	"holdfast/server/internal/spreadsheet"
)

// LoadSpec returns the parsed openapi.yaml.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Spec)
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	for _, contentType := range []string{"image/jpeg", "image/png", "application/pdf", "application/zip", "text/csv", spreadsheet.ContentTypeXLSX} {
		openapi3filter.RegisterBodyDecoder(contentType, openapi3filter.FileBodyDecoder)
	}
	spec, err := LoadSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// validateResponse checks a response against its operation. A request that matches none must be refused,
// unless its method is HEAD or OPTIONS.
func validateResponse(request *http.Request, response *Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		if response.Status >= http.StatusBadRequest || request.Method == http.MethodHead || request.Method == http.MethodOptions {
			return nil
		}
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
