package report

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"countersign/internal/store"
)

// updateBatchSize bounds how long one update keeps submissions waiting for SQLite's writer.
const updateBatchSize = 200

// UpdateEntries brings report_entries up to date with the instances and the current definitions.
// It writes nothing when they already agree, and keeps its progress when ctx is cancelled.
func (s *Service) UpdateEntries(ctx context.Context) error {
	for {
		hasMore, err := s.updateBatch(ctx)
		if err != nil || !hasMore {
			return err
		}
	}
}

func (s *Service) updateBatch(ctx context.Context) (hasMore bool, err error) {
	// Without the mutex, concurrent readers would each hold a connection while waiting for the lock.
	s.updateMutex.Lock()
	defer s.updateMutex.Unlock()
	_, changedLayouts, err := s.loadLayouts(ctx)
	if err != nil {
		return false, err
	}
	lastChangeID, err := s.store.Read(ctx).GetLastReportChangeID()
	if err != nil || (lastChangeID == 0 && len(changedLayouts) == 0) {
		return false, err
	}
	err = s.store.Write(ctx, func(queries *store.Queries) (err error) {
		hasMore, err = s.applyChanges(ctx, queries)
		return err
	})
	return hasMore, err
}

// applyChanges stores the changed layouts and rebuilds the entries of one batch of queued instances.
// It loads the layouts under the lock, because another replica may have queued the instances for a
// newer definition while this one waited.
func (s *Service) applyChanges(ctx context.Context, queries *store.Queries) (hasMore bool, err error) {
	if err := queries.LockReportEntries(); err != nil {
		return false, err
	}
	indexes, changedLayouts, err := s.loadLayouts(ctx)
	if err != nil {
		return false, err
	}
	for _, layout := range changedLayouts {
		if err := queries.ReplaceReportLayout(layout); err != nil {
			return false, err
		}
	}
	instanceIDs, err := queries.DequeueReportChanges(updateBatchSize)
	if err != nil || len(instanceIDs) == 0 {
		return false, err
	}
	return len(instanceIDs) == updateBatchSize, s.rebuildEntries(ctx, queries, instanceIDs, indexes)
}

// loadLayouts returns the indexes of each current definition by its id, and the layouts that differ
// from the stored ones.
func (s *Service) loadLayouts(ctx context.Context) (map[string][]entryIndex, []store.ReportLayout, error) {
	definitions, err := s.engine.ListDefinitions(ctx)
	if err != nil {
		return nil, nil, err
	}
	storedLayouts, err := s.store.Read(ctx).ListReportLayouts()
	if err != nil {
		return nil, nil, err
	}
	indexes := map[string][]entryIndex{}
	var changedLayouts []store.ReportLayout
	for _, current := range definitions {
		definition := current.Definition
		indexes[definition.ID] = listIndexes(definition)
		layout := newLayout(definition.ID, indexes[definition.ID])
		if !slices.Contains(storedLayouts, layout) {
			changedLayouts = append(changedLayouts, layout)
		}
	}
	return indexes, changedLayouts, nil
}

func newLayout(definitionID string, indexes []entryIndex) store.ReportLayout {
	var indexIDs []int64
	for _, index := range indexes {
		indexIDs = append(indexIDs, index.id)
	}
	slices.Sort(indexIDs)
	return store.ReportLayout{DefinitionID: definitionID, IndexIDs: fmt.Sprint(indexIDs)}
}

// rebuildEntries writes the difference between the stored and the expected entries of instances.
func (s *Service) rebuildEntries(ctx context.Context, queries *store.Queries, instanceIDs []string, indexes map[string][]entryIndex) error {
	missingEntries, err := s.buildEntries(ctx, queries, instanceIDs, indexes)
	if err != nil {
		return err
	}
	storedEntries, err := queries.ListReportEntries(instanceIDs)
	if err != nil {
		return err
	}
	var staleEntries []store.ReportEntry
	for _, entry := range storedEntries {
		if !missingEntries[entry] {
			staleEntries = append(staleEntries, entry)
		}
		delete(missingEntries, entry)
	}
	return queries.ReplaceReportEntries(staleEntries, slices.Collect(maps.Keys(missingEntries)))
}

func (s *Service) buildEntries(ctx context.Context, queries *store.Queries, instanceIDs []string, indexes map[string][]entryIndex) (map[store.ReportEntry]bool, error) {
	instances, err := queries.ListInstancesByID(instanceIDs)
	if err != nil {
		return nil, err
	}
	var columns []Column
	for _, definitionIndexes := range indexes {
		for _, index := range definitionIndexes {
			columns = append(columns, index.column)
		}
	}
	records, err := s.loadRecords(ctx, queries, instances, columns)
	if err != nil {
		return nil, err
	}
	entries := map[store.ReportEntry]bool{}
	for _, row := range records {
		for _, index := range indexes[row.DefinitionID] {
			entries[index.buildEntry(row)] = true
		}
	}
	return entries, nil
}
