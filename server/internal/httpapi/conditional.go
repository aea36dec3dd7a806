package httpapi

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/bytedance/sonic"
	"github.com/cespare/xxhash/v2"
)

// listEncoder encodes the most frequent responses faster than encoding/json. Sorted keys keep the
// ETag stable. Raw JSON in these responses was validated when it was stored.
var listEncoder = sonic.Config{SortMapKeys: true, NoValidateJSONMarshaler: true}.Froze()

// conditionalResponse is a JSON body whose ETag is its hash, or 304 if the client has that body.
type conditionalResponse struct {
	body        []byte
	ifNoneMatch string
}

func newConditionalResponse(ifNoneMatch *string, value any) (conditionalResponse, error) {
	body, err := listEncoder.Marshal(value)
	return conditionalResponse{body: body, ifNoneMatch: getValue(ifNoneMatch)}, err
}

func (r conditionalResponse) VisitListTasksResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

func (r conditionalResponse) VisitListDefinitionsResponse(writer http.ResponseWriter) error {
	return r.writeResponse(writer)
}

func (r conditionalResponse) writeResponse(writer http.ResponseWriter) error {
	tag := fmt.Sprintf(`"%016x"`, xxhash.Sum64(r.body))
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
