package tripcsv

import (
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"amberline/server/internal/trip"
)

// existingTripRow is the row number of a trip that is not in the file.
const existingTripRow = 0

// itinerary identifies a trip that has no reference.
type itinerary struct {
	scheduledAtS           int64
	pickupLat, pickupLng   float64
	dropoffLat, dropoffLng float64
}

func newItinerary(scheduledAt time.Time, pickup, dropoff trip.Stop) itinerary {
	return itinerary{scheduledAt.Unix(), pickup.Lat, pickup.Lng, dropoff.Lat, dropoff.Lng}
}

// tripIndex holds the row number at which each reference and itinerary first occurred.
type tripIndex struct {
	rowsByReference map[string]int
	rowsByItinerary map[itinerary]int
}

// separateDuplicates returns the rows that repeat neither a stored trip nor an earlier row, and an
// explanation for each of the others.
func separateDuplicates(tx *gorm.DB, rows []parsedRow) (newRows []parsedRow, duplicates []RowError, err error) {
	existingTrips, err := listSimilarTrips(tx, rows)
	if err != nil {
		return nil, nil, err
	}
	index := tripIndex{rowsByReference: map[string]int{}, rowsByItinerary: map[itinerary]int{}}
	for _, existing := range existingTrips {
		index.addTrip(existingTripRow, existing.Reference, newItinerary(existing.ScheduledAt, existing.Pickup, existing.Dropoff))
	}

	for _, row := range rows {
		rowItinerary := newItinerary(row.draft.ScheduledAt, row.draft.Pickup, row.draft.Dropoff)
		if duplicate, isDuplicate := index.findDuplicate(row, rowItinerary); isDuplicate {
			duplicates = append(duplicates, duplicate)
			continue
		}
		index.addTrip(row.number, row.draft.Reference, rowItinerary)
		newRows = append(newRows, row)
	}
	return newRows, duplicates, nil
}

func (i tripIndex) addTrip(rowNumber int, reference *string, tripItinerary itinerary) {
	if reference != nil {
		i.rowsByReference[strings.ToLower(*reference)] = rowNumber
	}
	if _, isKnown := i.rowsByItinerary[tripItinerary]; !isKnown {
		i.rowsByItinerary[tripItinerary] = rowNumber
	}
}

func (i tripIndex) findDuplicate(row parsedRow, rowItinerary itinerary) (RowError, bool) {
	if reference := row.draft.Reference; reference != nil {
		firstRow, isDuplicate := i.rowsByReference[strings.ToLower(*reference)]
		return RowError{
			Row: row.number, Column: columnReference, Code: CodeDuplicate, Value: *reference,
			Message: describeRow(firstRow) + " has the same reference.",
		}, isDuplicate
	}
	firstRow, isDuplicate := i.rowsByItinerary[rowItinerary]
	return RowError{
		Row: row.number, Code: CodeDuplicate,
		Message: describeRow(firstRow) + " has the same time and stops. For a second vehicle, give this row its own reference.",
	}, isDuplicate
}

func describeRow(rowNumber int) string {
	if rowNumber == existingTripRow {
		return "An existing trip"
	}
	return fmt.Sprintf("Row %d", rowNumber)
}

const listSimilarTripsSQL = `
	SELECT reference, scheduled_at, pickup_lat, pickup_lng, dropoff_lat, dropoff_lng
	FROM trips
	WHERE lower(reference) = ANY (ARRAY(SELECT lower(value) FROM json_array_elements_text(?)))
		OR scheduled_at = ANY (ARRAY(SELECT value::timestamptz FROM json_array_elements_text(?)))`

// listSimilarTrips returns the stored trips that share a reference or a pickup time with one of rows. It
// includes cancelled trips, so that importing a file again does not bring them back.
func listSimilarTrips(tx *gorm.DB, rows []parsedRow) ([]trip.Trip, error) {
	references, pickupTimes := []string{}, []time.Time{}
	for _, row := range rows {
		if row.draft.Reference != nil {
			references = append(references, *row.draft.Reference)
		} else {
			pickupTimes = append(pickupTimes, row.draft.ScheduledAt)
		}
	}
	referencesJSON, err := json.Marshal(references)
	if err != nil {
		return nil, fmt.Errorf("encode references: %w", err)
	}
	pickupTimesJSON, err := json.Marshal(pickupTimes)
	if err != nil {
		return nil, fmt.Errorf("encode pickup times: %w", err)
	}

	var trips []trip.Trip
	if err := tx.Raw(listSimilarTripsSQL, string(referencesJSON), string(pickupTimesJSON)).Scan(&trips).Error; err != nil {
		return nil, fmt.Errorf("list trips similar to the imported rows: %w", err)
	}
	return trips, nil
}
