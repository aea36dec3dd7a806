package report

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"countersign/internal/engine"
	"countersign/internal/store"
	"countersign/internal/store/storetest"
	"countersign/internal/workflow"
)

func readPurchaseSource(t testing.TB) []byte {
	source, err := os.ReadFile("../workflow/testdata/purchase-request.yaml")
	require.NoError(t, err)
	return source
}

// newPurchaseService returns a Service over rowCount purchase requests that are all still queued.
func newPurchaseService(t testing.TB, rowCount int) *Service {
	return newPurchaseServiceOnStore(t, storetest.Open(t), rowCount)
}

func newPurchaseServiceOnStore(t testing.TB, database *store.Store, rowCount int) *Service {
	ctx := context.Background()
	workflowEngine := engine.New(engine.Options{Store: database, Now: time.Now})
	source := readPurchaseSource(t)
	versions, err := workflowEngine.ApplyDefinitions(ctx, []engine.DefinitionFile{{Name: "purchase-request.yaml", Source: source}})
	require.NoError(t, err)

	random := rand.New(rand.NewPCG(1, 1))
	initiator := store.User{ID: store.NewID(), Email: "tomas@example.com", DisplayName: "Tomas Lind"}
	require.NoError(t, database.Write(ctx, func(queries *store.Queries) error {
		err := queries.CreateUser(&initiator, nil)
		for index := 0; index < rowCount && err == nil; index++ {
			costCentre := []string{"Warehouse", "Fleet", "IT", "Office"}[random.IntN(4)]
			err = queries.CreateInstance(&store.Instance{
				ID: store.NewID(), DefinitionID: versions[0].ID, VersionID: versions[0].VersionID, InitiatorID: initiator.ID,
				Signature: fmt.Sprintf("PR/2027/%04d", index+1), StartedAt: time.Now(),
				Status:      []string{"Active", "Completed", "Rejected"}[random.IntN(3)],
				FieldValues: fmt.Sprintf(`{"subject":"Order %x","costCentre":%q,"total":%.2f}`, random.Uint32(), costCentre, random.Float64()*9000),
			})
		}
		return err
	}))
	return NewService(database, workflowEngine)
}

func countPurchaseEntries(t *testing.T, service *Service) int {
	t.Helper()
	view, err := service.GetView(t.Context(), []string{"finance"}, "purchases-by-cost-centre")
	require.NoError(t, err)
	entryCount, err := service.store.Read(t.Context()).CountReportRows(Filter{}.selectEntries(newSortIndex(view.Definition, "total")))
	require.NoError(t, err)
	return entryCount
}

func TestBackgroundUpdateWaitsDuringABurst(t *testing.T) {
	service := newPurchaseService(t, burstChangeCount+1)

	_, err := service.updateOutsideBurst(t.Context(), 0)

	require.NoError(t, err)
	assert.Zero(t, countPurchaseEntries(t, service))
}

func TestBackgroundUpdateResumesAfterABurst(t *testing.T) {
	service := newPurchaseService(t, burstChangeCount+1)
	lastChangeID, err := service.updateOutsideBurst(t.Context(), 0)
	require.NoError(t, err)

	_, err = service.updateOutsideBurst(t.Context(), lastChangeID)

	require.NoError(t, err)
	assert.Positive(t, countPurchaseEntries(t, service))
}

func TestReplicasIndexEachInstanceOnce(t *testing.T) {
	const rowCount = 3*updateBatchSize + 1
	service := newPurchaseService(t, rowCount)
	var replicas errgroup.Group

	for range 3 {
		replicas.Go(func() error { return NewService(service.store, service.engine).UpdateEntries(t.Context()) })
	}

	require.NoError(t, replicas.Wait())
	assert.Equal(t, rowCount, countPurchaseEntries(t, service))
}

func TestUpdateThatWaitsForAnotherReplicaUsesItsNewerDefinition(t *testing.T) {
	const rowCount = updateBatchSize + 1
	// An update reads the definitions, the layouts and the queue before it waits for the lock.
	const queryCountBeforeLock = 3
	options := storetest.NewOptions(t)
	service := newPurchaseServiceOnStore(t, storetest.OpenWithOptions(t, options), rowCount)
	_, err := service.updateBatch(t.Context()) // One change stays queued.
	require.NoError(t, err)
	source := bytes.Replace(readPurchaseSource(t), []byte("columns: [signature,"), []byte("columns: [initiator,"), 1)
	definition, err := workflow.Parse("purchase-request.yaml", source)
	require.NoError(t, err)
	var update errgroup.Group

	require.NoError(t, storetest.OpenWithOptions(t, options).Write(t.Context(), func(otherReplica *store.Queries) error {
		lockErr := otherReplica.LockReportEntries()
		expectedQueryCount := service.store.GetQueryCount() + queryCountBeforeLock
		update.Go(func() error { return service.UpdateEntries(t.Context()) })
		assert.Eventually(t, func() bool { return service.store.GetQueryCount() >= expectedQueryCount }, 10*time.Second, time.Millisecond)
		return errors.Join(lockErr,
			otherReplica.CreateDefinitionVersion(&store.DefinitionVersion{ID: store.NewID(), DefinitionID: definition.ID, Number: 2, Source: source}),
			otherReplica.ReplaceReportLayout(newLayout(definition.ID, listIndexes(definition))),
		)
	}))

	require.NoError(t, update.Wait())
	entryCount, err := service.store.Read(t.Context()).CountReportRows(Filter{}.selectEntries(newSortIndex(definition, workflow.ColumnInitiator)))
	require.NoError(t, err)
	assert.Equal(t, rowCount, entryCount)
}
