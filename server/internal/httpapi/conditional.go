package httpapi

import (
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"net/http"
	"strings"
)

// conditionalResponse is a JSON body whose ETag is its hash, or 304 if the client has that body.
type conditionalResponse struct {
	body        []byte
	ifNoneMatch string
}

func newConditionalResponse(ifNoneMatch *string, value any) (conditionalResponse, error) {
	body, err := json.Marshal(value)
	return conditionalResponse{body: body, ifNoneMatch: getValue(ifNoneMatch)}, err
}

func (r conditionalResponse) VisitListTasksResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

func (r conditionalResponse) VisitListDefinitionsResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

func (r conditionalResponse) writeResponse(writer http.ResponseWriter) error {
	hash := sha256.Sum256(r.body)
	tag := `"` + base64.RawURLEncoding.EncodeToString(hash[:]) + `"`
	// The tag is weak, because the compressed and the plain body share it.
	writer.Header().Set("ETag", "W/"+tag)
	if strings.Contains(r.ifNoneMatch, tag) {
		writer.WriteHeader(http.StatusNotModified)
		return nil
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(http.StatusOK)
	_, err := writer.Write(r.body)
	return err
}
