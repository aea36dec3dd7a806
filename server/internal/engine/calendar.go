package engine

import "time"

// GetDayStart returns the first instant, in location, of the day dayOffset days after the date of day.
func GetDayStart(day time.Time, dayOffset int, location *time.Location) time.Time {
	start := time.Date(day.Year(), day.Month(), day.Day()+dayOffset, 0, 0, 0, 0, location)
	// Where daylight saving time skips midnight, time.Date may return 23:00 of the previous day.
	if start.Hour() == 23 {
		return start.Add(time.Hour)
	}
	return start
}
