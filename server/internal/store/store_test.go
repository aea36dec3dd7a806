package store_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"countersign/internal/store"
	"countersign/internal/store/storetest"
)

func insertNamedUser(q *store.Queries, name string) error {
	return q.CreateUser(&store.User{ID: name, Email: name + "@example.com", DisplayName: name}, nil)
}

func TestWriteRollsBackOnlyTheFailedOperations(t *testing.T) {
	database := storetest.Open(t)
	errRefused := errors.New("refused")

	var group errgroup.Group
	for index := range 40 {
		group.Go(func() error {
			err := database.Write(t.Context(), func(q *store.Queries) error {
				if err := insertNamedUser(q, fmt.Sprint(index)); err != nil || index%2 == 0 {
					return err
				}
				return errRefused
			})
			assert.Equal(t, index%2 == 1, errors.Is(err, errRefused))
			return nil
		})
	}
	require.NoError(t, group.Wait())

	for index := range 40 {
		_, err := database.Read(t.Context()).GetUser(fmt.Sprint(index))
		assert.Equal(t, index%2 == 1, errors.Is(err, store.ErrNotFound), "user %d", index)
	}
}

func TestWriteSurvivesAPanickingOperation(t *testing.T) {
	database := storetest.Open(t)

	err := database.Write(t.Context(), func(*store.Queries) error { panic("broken operation") })

	require.ErrorContains(t, err, "broken operation")
	assert.NoError(t, database.Write(t.Context(), func(q *store.Queries) error { return insertNamedUser(q, "ada") }))
}

func TestWriteEnforcesForeignKeys(t *testing.T) {
	database := storetest.Open(t)

	err := database.Write(t.Context(), func(q *store.Queries) error { return q.SetUserGroups("missing", []string{"staff"}) })

	assert.Error(t, err)
}

func TestWriteWorksAfterAFailedCommit(t *testing.T) {
	database := storetest.Open(t)

	err := database.Write(t.Context(), func(q *store.Queries) error {
		return q.CreateUser(&store.User{ID: "ada", Email: "ada@example.com", ManagerID: new("missing")}, nil)
	})

	require.Error(t, err)
	assert.NoError(t, database.Write(t.Context(), func(q *store.Queries) error { return insertNamedUser(q, "ada") }))
}

func TestTimesAreStoredInUTCMicroseconds(t *testing.T) {
	database := storetest.Open(t)
	createdAt := time.Date(2027, 3, 1, 9, 0, 0, 123456000, time.FixedZone("NZDT", 13*60*60))

	require.NoError(t, database.Write(t.Context(), func(q *store.Queries) error {
		return q.CreateUser(&store.User{ID: "ada", Email: "ada@example.com", CreatedAt: createdAt}, nil)
	}))

	user, err := database.Read(t.Context()).GetUser("ada")
	require.NoError(t, err)
	assert.Equal(t, "2027-02-28T20:00:00.123456Z", user.CreatedAt.Format(time.RFC3339Nano))
}

func TestConcurrentOpensMigrateOnce(t *testing.T) {
	options := storetest.NewOptions(t)

	var group errgroup.Group
	for range 4 {
		group.Go(func() error {
			database, err := store.Open(t.Context(), options)
			if err != nil {
				return err
			}
			return database.Close()
		})
	}

	assert.NoError(t, group.Wait())
}

func TestFoldSearchTextRemovesCaseAndAccents(t *testing.T) {
	assert.Equal(t, "zoe strasse lodz 東京", store.FoldSearchText("ZOË Straße Łódź 東京"))
}

func TestBuildContainsPatternEscapesWildcards(t *testing.T) {
	assert.Equal(t, `%100\%\_\\%`, store.BuildContainsPattern(` 100%_\ `))
}
