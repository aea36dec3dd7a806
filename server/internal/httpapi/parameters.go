package httpapi

import (
	"github.com/google/uuid"

	"countersign/internal/engine"
	"countersign/internal/problem"
)

var errInvalidCursor = problem.New(problem.CodeMalformedRequest, "Invalid parameter cursor: use the nextCursor of the previous page.")

// getValue returns the value of an optional parameter, or the zero value if it is absent.
func getValue[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// omitZero returns a pointer to value for an optional property, or nil if value is the zero value.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// getPageSize returns the limit parameter of a list, or its default.
func getPageSize(limit *int) int {
	if limit == nil {
		return engine.DefaultPageSize
	}
	return *limit
}

// parseIDCursor returns the row id that cursor holds, or "" if it is absent.
func parseIDCursor(cursor *string) (string, error) {
	if cursor != nil && uuid.Validate(*cursor) != nil {
		return "", errInvalidCursor
	}
	return getValue(cursor), nil
}

// splitPage takes the result of a query for pageSize+1 rows. nextCursor is nil on the last page.
func splitPage[Row any](rows []Row, pageSize int, getCursor func(Row) string) (page []Row, nextCursor *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(getCursor(rows[pageSize-1]))
}
