package httpapi

import (
	"time"
	// The embedded database serves a host that has no zoneinfo files.
	_ "time/tzdata"

	"countersign/internal/problem"
)

// parseTimeZone returns the IANA time zone with the given name, or UTC for "".
func parseTimeZone(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	if err != nil || location == time.Local {
		return nil, problem.New(problem.CodeMalformedRequest, "Invalid timeZone: use an IANA name such as Europe/Berlin.")
	}
	return location, nil
}
