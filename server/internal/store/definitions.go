package store

import (
	"time"

	"gorm.io/gorm/clause"
)

// DefinitionVersion is a row of definition_versions.
type DefinitionVersion struct {
	ID           string
	DefinitionID string
	Number       int
	// Source is the YAML file as it was applied, in its own encoding.
	Source    []byte
	CreatedAt time.Time
}

// Definition is a row of definitions. VersionID names the current version.
type Definition struct {
	ID        string
	VersionID string
	IsRetired bool
}

// GetDefinition returns a definition, retired or not, or ErrNotFound.
func (q *Queries) GetDefinition(id string) (Definition, error) {
	var definition Definition
	err := q.db.Take(&definition, "id = ?", id).Error
	return definition, err
}

// ListDefinitions returns all definitions, retired ones too, by id.
func (q *Queries) ListDefinitions() ([]Definition, error) {
	var definitions []Definition
	err := q.db.Order("id").Find(&definitions).Error
	return definitions, err
}

// GetDefinitionVersion returns a version, or ErrNotFound.
func (q *Queries) GetDefinitionVersion(id string) (DefinitionVersion, error) {
	var version DefinitionVersion
	err := q.db.Take(&version, "id = ?", id).Error
	return version, err
}

// CreateDefinitionVersion inserts version and makes it the current one.
func (q *Queries) CreateDefinitionVersion(version *DefinitionVersion) error {
	if err := q.db.Create(version).Error; err != nil {
		return err
	}
	return q.db.Clauses(clause.OnConflict{UpdateAll: true}).
		Create(&Definition{ID: version.DefinitionID, VersionID: version.ID}).Error
}

// SetDefinitionRetired retires or restores a definition, or returns ErrNotFound.
func (q *Queries) SetDefinitionRetired(id string, isRetired bool) error {
	return requireAffectedRow(q.db.Exec("UPDATE definitions SET is_retired = ? WHERE id = ?", isRetired, id))
}
