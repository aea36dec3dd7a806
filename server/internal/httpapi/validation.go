package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"countersign/internal/attachment"
	"countersign/internal/problem"
	"countersign/internal/store"
)

const (
	megabyte     = 1 << 20
	maxBodyBytes = megabyte
	// maxMultipartBytes is the attachment limit plus room for the other parts.
	maxMultipartBytes = attachment.MaxSizeBytes + 64<<10
)

var (
	errInvalidText = problem.New(problem.CodeMalformedRequest, "Text must be valid UTF-8 without NUL characters.")
	errInvalidJSON = problem.New(problem.CodeMalformedRequest, "The request body is not valid JSON.")
)

// validateRequest checks what the generated code does not: text encoding, size limits, and the
// required keys, unknown keys, enums and bounds of openapi.yaml.
//
// It avoids openapi3filter.ValidateRequest, which buffers uploads and, for an OpenAPI 3.1
// document, compiles a JSON Schema for each value that it checks.
func validateRequest(c *gin.Context, operation *openapi3.Operation) error {
	if err := validateParameters(c, operation.Parameters); err != nil {
		return err
	}
	if operation.RequestBody == nil {
		return nil
	}
	content := operation.RequestBody.Value.Content
	switch {
	case content[gin.MIMEJSON] != nil:
		return validateJSONBody(c, content[gin.MIMEJSON].Schema.Value)
	case content[gin.MIMEPOSTForm] != nil:
		// Credentials are never read from the query string, which proxies log.
		c.Request.URL.RawQuery = ""
		return parseForm(c)
	default:
		return limitBody(c, maxMultipartBytes)
	}
}

func validateParameters(c *gin.Context, parameters openapi3.Parameters) error {
	query, err := url.ParseQuery(c.Request.URL.RawQuery)
	if err != nil {
		return err
	}
	if !store.IsStorableText(c.Request.URL.Path) || !hasValidText(query) {
		return errInvalidText
	}
	// An empty parameter, as in "?status=", means the same as an absent one.
	maps.DeleteFunc(query, func(_ string, values []string) bool { return len(values) == 1 && values[0] == "" })
	c.Request.URL.RawQuery = query.Encode()

	input := &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		QueryParams: query,
		Options:     &openapi3filter.Options{SkipSettingDefaults: true},
	}
	// The generated code reports a missing parameter, and path and header parameters are plain strings.
	for _, parameter := range parameters {
		if parameter.Value.In == openapi3.ParameterInQuery && query.Has(parameter.Value.Name) {
			if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
				return describeParameterError(parameter.Value.Name, err)
			}
		}
	}
	return nil
}

func validateJSONBody(c *gin.Context, schema *openapi3.Schema) error {
	if err := limitBody(c, maxBodyBytes); err != nil {
		return err
	}
	if !strings.EqualFold(c.ContentType(), gin.MIMEJSON) {
		return problem.New(problem.CodeMalformedRequest, "The request body must have the content type application/json.")
	}
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	if !utf8.Valid(body) || containsEscapedNUL(body) {
		return errInvalidText
	}

	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.UseNumber()
	var value any
	if decoder.Decode(&value) != nil || len(bytes.TrimSpace(body[decoder.InputOffset():])) > 0 {
		return errInvalidJSON
	}
	// A null for an optional property, as in "taskId": null, means the same as an absent one.
	if properties, isObject := value.(map[string]any); isObject {
		maps.DeleteFunc(properties, func(key string, property any) bool { return property == nil && schema.Properties[key] != nil })
	}
	err = schema.VisitJSON(value)
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		location := strings.Join(append([]string{"body"}, schemaErr.JSONPointer()...), ".")
		return problem.Newf(problem.CodeMalformedRequest, "Invalid %s: %s.", location, schemaErr.Reason)
	}
	return err
}

// parseForm fills c.Request.Form from the query string and a URL-encoded body.
func parseForm(c *gin.Context) error {
	if err := limitBody(c, maxBodyBytes); err != nil {
		return err
	}
	if err := c.Request.ParseForm(); err != nil {
		return err
	}
	if !hasValidText(c.Request.Form) {
		return errInvalidText
	}
	return nil
}

// limitBody refuses a declared length over maxBytes at once, and any other body when it gets there.
func limitBody(c *gin.Context, maxBytes int64) error {
	if c.Request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	return nil
}

func describeParameterError(name string, err error) error {
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return problem.Newf(problem.CodeMalformedRequest, "Invalid parameter %s: %s.", name, schemaErr.Reason)
	}
	return problem.Newf(problem.CodeMalformedRequest, "Invalid parameter %s: the value has the wrong type.", name)
}

func hasValidText(form url.Values) bool {
	for _, values := range form {
		for _, value := range values {
			if !store.IsStorableText(value) {
				return false
			}
		}
	}
	return true
}

// containsEscapedNUL finds the JSON escape \u0000, but not an escaped backslash followed by "u0000".
func containsEscapedNUL(body []byte) bool {
	escape := []byte(`\u0000`)
	return bytes.Contains(body, escape) && bytes.Contains(bytes.ReplaceAll(body, []byte(`\\`), nil), escape)
}
