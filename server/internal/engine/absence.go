package engine

import (
	"context"
	"errors"
	"fmt"
	"time"

	"countersign/internal/auth"
	"countersign/internal/store"
)

const maxAbsenceYears = 5

// Absence gives a substitute access to a user's tasks. StartsOn and EndsOn
// are calendar days in Location, both included; only their date counts.
type Absence struct {
	Substitute Person
	StartsOn   time.Time
	EndsOn     time.Time
	Location   *time.Location
}

// GetAbsence returns caller's current or planned absence, or nil.
func (e *Engine) GetAbsence(ctx context.Context, caller auth.Caller) (*Absence, error) {
	q := e.options.Store.Read(ctx)
	row, err := q.GetAbsence(caller.UserID, e.getNow())
	if err != nil {
		return nil, store.ReplaceNotFound(err, nil)
	}
	location, err := time.LoadLocation(row.TimeZone)
	if err != nil {
		return nil, err
	}
	substitute, err := q.GetUser(row.SubstituteID)
	return &Absence{
		Substitute: Person{ID: substitute.ID, DisplayName: substitute.DisplayName},
		StartsOn:   row.StartsAt.In(location),
		EndsOn:     row.EndsAt.Add(-time.Second).In(location),
		Location:   location,
	}, err
}

// SetAbsence replaces caller's absence. It reads only the id of the substitute.
func (e *Engine) SetAbsence(ctx context.Context, caller auth.Caller, absence Absence) error {
	now := e.getNow()
	row := store.Absence{
		UserID:       caller.UserID,
		SubstituteID: absence.Substitute.ID,
		TimeZone:     absence.Location.String(),
		StartsAt:     GetDayStart(absence.StartsOn, 0, absence.Location),
		EndsAt:       GetDayStart(absence.EndsOn, 1, absence.Location),
	}
	switch {
	case row.SubstituteID == caller.UserID:
		return newFieldError("substituteId", "Choose someone other than yourself")
	case !row.EndsAt.After(row.StartsAt):
		return newFieldError("endsOn", "Choose a last day on or after the first day")
	case !row.EndsAt.After(now):
		return newFieldError("endsOn", "Choose a last day that has not passed")
	case row.StartsAt.Before(now.AddDate(-maxAbsenceYears, 0, 0)) || row.EndsAt.After(now.AddDate(maxAbsenceYears, 0, 0)):
		return newFieldError("endsOn", fmt.Sprintf("Choose days within %d years of today", maxAbsenceYears))
	}
	return e.options.Store.Write(ctx, func(q *store.Queries) error {
		if err := checkSubstitute(q, row, now); err != nil {
			return err
		}
		return q.SetAbsence(&row)
	})
}

// checkSubstitute refuses a substitute whose own absence overlaps, because their own substitute would not take over.
func checkSubstitute(q *store.Queries, absence store.Absence, now time.Time) error {
	substitute, err := q.GetUser(absence.SubstituteID)
	if errors.Is(err, store.ErrNotFound) || substitute.Disabled {
		return newFieldError("substituteId", messageUnknownPerson)
	}
	if err != nil {
		return err
	}
	other, err := q.GetAbsence(substitute.ID, now)
	if err != nil {
		return store.ReplaceNotFound(err, nil)
	}
	if other.StartsAt.Before(absence.EndsAt) && absence.StartsAt.Before(other.EndsAt) {
		return newFieldError("substituteId", substitute.DisplayName+" is out of office on some of these days")
	}
	return nil
}

// DeleteAbsence ends caller's absence at once.
func (e *Engine) DeleteAbsence(ctx context.Context, caller auth.Caller) error {
	return e.options.Store.Write(ctx, func(q *store.Queries) error { return q.DeleteAbsence(caller.UserID) })
}
