package report

import (
	"context"
	"encoding/json"
	"fmt"

	"countersign/internal/engine"
	"countersign/internal/store"
	"countersign/internal/workflow"
)

// record is an instance with its values decoded.
type record struct {
	*store.Instance
	version *workflow.Definition
	values  workflow.Values
	// users holds the people in the record's cells by id.
	users map[string]store.UserSummary
}

// loadRecords decodes instances and looks up the people in the given columns, with one query.
func (s *Service) loadRecords(ctx context.Context, queries *store.Queries, instances []store.Instance, columns []Column) ([]record, error) {
	records := make([]record, len(instances))
	var userIDs []string
	for index := range instances {
		instance := &instances[index]
		version, err := s.engine.GetVersion(ctx, instance.VersionID)
		if err != nil {
			return nil, err
		}
		records[index] = record{Instance: instance, version: version.Definition}
		if err := json.Unmarshal([]byte(instance.FieldValues), &records[index].values); err != nil {
			return nil, fmt.Errorf("decode field_values of instance %s: %w", instance.ID, err)
		}
		for _, column := range columns {
			if !column.holdsUserID() {
				continue
			}
			if userID, ok := records[index].readValue(column).(string); ok {
				userIDs = append(userIDs, userID)
			}
		}
	}
	users, err := queries.GetUserSummaries(userIDs)
	for index := range records {
		records[index].users = users
	}
	return records, err
}

// readCell is readValue with a user id replaced by the user's name.
func (r record) readCell(column Column) any {
	value := r.readValue(column)
	if userID, ok := value.(string); ok && column.holdsUserID() {
		return r.users[userID].DisplayName
	}
	return value
}

// readValue returns nil for an empty cell. Otherwise the result is a string, json.Number, bool, int,
// time.Time or workflow.Location, as the column's type implies.
func (r record) readValue(column Column) any {
	if column.field == nil {
		return r.readProperty(column.Key)
	}
	value, ok := r.values[column.Key]
	if !ok || !column.canShowField(r.version.FindField(column.Key)) {
		return nil
	}
	switch column.Type {
	case TypeNumber:
		return json.Number(value)
	case TypeBoolean:
		return workflow.DecodeValue[bool](value)
	case TypeLocation:
		return workflow.DecodeValue[workflow.Location](value)
	case TypeCount:
		return len(workflow.DecodeValue[[]json.RawMessage](value))
	default:
		return workflow.DecodeValue[string](value)
	}
}

func (r record) readProperty(key string) any {
	switch {
	case key == workflow.ColumnSignature:
		return r.Signature
	case key == workflow.ColumnStatus:
		return r.Status
	case key == workflow.ColumnStartedAt:
		return r.StartedAt.UTC()
	case key == workflow.ColumnInitiator:
		return r.InitiatorID
	case key == workflow.ColumnCurrentStep && r.Status == engine.StatusActive:
		return r.StepName
	default:
		return nil
	}
}
