package store

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// InstanceScope selects a Viewer's relation to the listed instances.
type InstanceScope string

// The scopes, as the HTTP API names them.
const (
	ScopeParticipated InstanceScope = "participated"
	ScopeStarted      InstanceScope = "started"
	ScopeOwned        InstanceScope = "owned"
)

// InstanceFilter selects a page of instances. An empty member is no filter.
type InstanceFilter struct {
	Scope InstanceScope
	// Code replaces Scope with every visible instance that holds this scanned value.
	Code   string
	Status string
	Query  string
	After  Position
	Limit  int
}

const instanceIsOwned = "owner_group IN (SELECT group_name FROM user_groups WHERE user_id = @user)"

// instanceIsVisible is the SQL condition that a Viewer may see the row of
// instances in full: as a past actor, an owner or a current assignee.
var instanceIsVisible = `(EXISTS (SELECT 1 FROM participants WHERE instance_id = instances.id AND user_id = @user)
	OR ` + instanceIsOwned + `
	OR TRUE IN (SELECT closed_at IS NULL AND ` + taskIsAccessible + ` FROM tasks WHERE instance_id = instances.id))`

// CanViewInstance reports whether viewer may see an instance in full.
func (q *Queries) CanViewInstance(viewer Viewer, instanceID string) (bool, error) {
	arguments := viewer.bind()
	arguments["id"] = instanceID
	var count int64
	err := q.rawNamed("SELECT COUNT(*) FROM instances WHERE id = @id AND "+instanceIsVisible, arguments).Row().Scan(&count)
	return count > 0, err
}

// ListInstances returns instances, newest first.
func (q *Queries) ListInstances(viewer Viewer, filter InstanceFilter) ([]Instance, error) {
	query, timeColumn, idColumn := q.scopeInstances(viewer, filter)
	if filter.Status != "" {
		query = query.Where("status = ?", filter.Status)
	}
	if filter.Query != "" {
		query = query.Where(searchTextMatches, BuildContainsPattern(filter.Query))
	}
	if filter.After.ID != "" {
		query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", timeColumn, idColumn), filter.After.Time, filter.After.ID)
	}
	var instances []Instance
	err := query.Order(timeColumn + " DESC, " + idColumn + " DESC").Limit(filter.Limit).Find(&instances).Error
	return instances, err
}

// scopeInstances returns the query of a scope, and the columns whose index holds its order.
func (q *Queries) scopeInstances(viewer Viewer, filter InstanceFilter) (query *gorm.DB, timeColumn, idColumn string) {
	if filter.Code != "" {
		return q.db.Where("id IN (SELECT instance_id FROM instance_codes WHERE code_hash = ?)", hashCode(filter.Code)).
			Where(instanceIsVisible, viewer.bind()), "started_at", "id"
	}
	if filter.Scope == ScopeOwned {
		return q.db.Where(instanceIsOwned, viewer.bind()), "started_at", "id"
	}
	query = q.db.Joins("JOIN participants ON participants.instance_id = instances.id").
		Where("participants.user_id = ?", viewer.UserID)
	if filter.Scope == ScopeStarted {
		query = query.Where("initiator_id = ?", viewer.UserID)
	}
	return query, "participants.started_at", "participants.instance_id"
}

// ListParticipantIDs returns the enabled users who have acted on an instance.
func (q *Queries) ListParticipantIDs(instanceID string) ([]string, error) {
	var ids []string
	err := q.db.Raw(`SELECT id FROM users WHERE NOT disabled AND id IN (SELECT user_id FROM participants WHERE instance_id = ?)`,
		instanceID).Scan(&ids).Error
	return ids, err
}

// ListCommentAuthorIDs returns the enabled users who have commented on an instance.
func (q *Queries) ListCommentAuthorIDs(instanceID string) ([]string, error) {
	var ids []string
	err := q.db.Raw(`SELECT id FROM users WHERE NOT disabled AND id IN (SELECT author_id FROM comments WHERE instance_id = ?)`,
		instanceID).Scan(&ids).Error
	return ids, err
}

// ListAudienceIDs returns the enabled users whom a change to instance concerns:
// its participants and owners, and the users of assignees with their substitutes.
func (q *Queries) ListAudienceIDs(instance *Instance, assignees []Assignee, now time.Time) ([]string, error) {
	var userIDs, groupNames []string
	for _, assignee := range assignees {
		if userID := assignee.GetUserID(); userID != "" {
			userIDs = append(userIDs, userID)
		} else {
			groupNames = append(groupNames, assignee.GetGroupName())
		}
	}
	var ids []string
	err := q.db.Raw(`WITH holders AS (
			SELECT id AS user_id FROM users WHERE id IN ? UNION ALL SELECT user_id FROM user_groups WHERE group_name IN ?)
		SELECT id FROM users WHERE NOT disabled AND id IN (
			SELECT user_id FROM participants WHERE instance_id = ?
			UNION ALL SELECT user_id FROM user_groups WHERE group_name = ?
			UNION ALL SELECT user_id FROM holders
			UNION ALL SELECT substitute_id FROM absences WHERE user_id IN (SELECT user_id FROM holders) AND starts_at <= ? AND ends_at > ?)`,
		userIDs, groupNames, instance.ID, instance.OwnerGroup, now, now).Find(&ids).Error
	return ids, err
}
