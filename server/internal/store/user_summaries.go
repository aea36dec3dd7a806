package store

import "slices"

// maxBoundIDs keeps one statement within the bound-parameter limits of both databases.
const maxBoundIDs = 10_000

// UserSummary is the part of a user that other users see.
type UserSummary struct {
	ID          string
	DisplayName string
	Disabled    bool
}

// GetUserSummaries returns the existing users among ids, by id. It ignores "" and duplicates.
func (q *Queries) GetUserSummaries(ids []string) (map[string]UserSummary, error) {
	distinctIDs := slices.DeleteFunc(slices.Compact(slices.Sorted(slices.Values(ids))), func(id string) bool { return id == "" })
	summaries := make(map[string]UserSummary, len(distinctIDs))
	for chunk := range slices.Chunk(distinctIDs, maxBoundIDs) {
		query := q.db.Raw("SELECT id, display_name, disabled FROM users WHERE id IN ?", chunk)
		users, err := scanRows(query, nil, func(row *UserSummary) []any { return []any{&row.ID, &row.DisplayName, &row.Disabled} })
		if err != nil {
			return nil, err
		}
		for _, user := range users {
			summaries[user.ID] = user
		}
	}
	return summaries, nil
}
