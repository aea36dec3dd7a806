package httpapi

import (
	"path"
	"sync"
	"time"
	// The embedded database serves a host that has no zoneinfo files.
	_ "time/tzdata"

	"countersign/internal/problem"
)

// timeZones caches *time.Location by name, because time.LoadLocation reads a file on every call.
var timeZones sync.Map

// parseTimeZone returns the IANA time zone with the given name, or UTC for "".
func parseTimeZone(name string) (*time.Location, error) {
	if cached, isCached := timeZones.Load(name); isCached {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || location == time.Local {
		return nil, problem.New(problem.CodeMalformedRequest, "Invalid timeZone: use an IANA name such as Europe/Berlin.")
	}
	// The file system accepts any number of spellings, such as Europe//Berlin.
	if name == path.Clean(name) {
		timeZones.Store(name, location)
	}
	return location, nil
}
