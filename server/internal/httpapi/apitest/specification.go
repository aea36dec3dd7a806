package apitest

import (
	"context"
	"net/http"
	"path/filepath"
	"runtime"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
)

// LoadSpecification reads openapi.yaml itself, because the generated copy lacks the handwritten operations.
var LoadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	return openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "../../../openapi.yaml"))
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := LoadSpecification()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(specification)
})

// validateResponse accepts any response to a request outside the specification, such as for a page.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParameters, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	contentType := response.Header.Get("Content-Type")
	isJSON := strings.HasPrefix(contentType, "application/json") || contentType == "application/problem+json"
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}
	return openapi3filter.ValidateResponse(context.Background(), input.SetBodyBytes(response.Body))
}
