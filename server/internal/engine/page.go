package engine

import (
	"cmp"
	"encoding/base64"
	"strconv"
	"strings"
	"time"

	"countersign/internal/problem"
	"countersign/internal/store"
)

// DefaultPageSize applies to a list request without a limit.
const DefaultPageSize = 50

var errInvalidCursor = problem.New(problem.CodeMalformedRequest, "The cursor is not valid. Load the list again from its start.")

// PageRequest selects a page of a list. Its zero value is the first page of the default size.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is a part of a list. NextCursor is "" on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor string
}

func (r PageRequest) getLimit() int {
	return cmp.Or(r.Limit, DefaultPageSize)
}

// cutPage returns the first page of items. A further item shows that another page follows.
func cutPage[Item any](items []Item, request PageRequest, getPosition func(Item) store.Position) Page[Item] {
	limit := request.getLimit()
	if len(items) <= limit {
		return Page[Item]{Items: items}
	}
	last := getPosition(items[limit-1])
	cursor := strconv.FormatInt(last.Time.UnixMicro(), 10) + " " + last.ID
	return Page[Item]{Items: items[:limit], NextCursor: base64.RawURLEncoding.EncodeToString([]byte(cursor))}
}

func decodeCursor(cursor string) (store.Position, error) {
	if cursor == "" {
		return store.Position{}, nil
	}
	decoded, decodeErr := base64.RawURLEncoding.DecodeString(cursor)
	timeText, id, _ := strings.Cut(string(decoded), " ")
	microseconds, parseErr := strconv.ParseInt(timeText, 10, 64)
	position := store.Position{Time: time.UnixMicro(microseconds).UTC(), ID: id}
	isInRange := !position.Time.Before(time.Time{}) && !position.Time.After(store.NoDueDate)
	if decodeErr != nil || parseErr != nil || !isInRange || id == "" || !store.IsStorableText(id) {
		return store.Position{}, errInvalidCursor
	}
	return position, nil
}
