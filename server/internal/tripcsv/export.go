package tripcsv

import (
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"strconv"
	"time"

	"amberline/server/internal/trip"
)

// Excel reads a file as UTF-8 only when it begins with a byte order mark.
var exportHeader = []string{
	"\ufeffreference", "driver_id", "driver_name", "plate",
	"pickup", "pickup_address", "dropoff", "dropoff_address", "passengers", "status",
	"scheduled_at", "started_at", "completed_at", "time_zone", "duration_s", "distance_m", "trip_id",
}

// A spreadsheet in a locale with decimal commas also starts a cell after each semicolon, and a row after
// each line break, since it does not see the quotes around a comma-separated cell.
var formulaPattern = regexp.MustCompile(`(^|[;\r\n])([\s"]*[=+\-@])`)

// Export writes the trips that match filter, by pickup time. It holds one trip in memory at a time, and
// writes nothing before the query has succeeded.
func (s *Service) Export(ctx context.Context, filter trip.Filter, output io.Writer) error {
	db := s.db.WithContext(ctx)
	rows, err := db.Scopes(trip.SelectDetails, filter.Apply).Order("trips.scheduled_at, trips.id").Rows()
	if err != nil {
		return fmt.Errorf("query trips to export: %w", err)
	}
	defer rows.Close()

	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.Write(exportHeader); err != nil {
		return fmt.Errorf("write export header: %w", err)
	}
	for rows.Next() {
		var details trip.Details
		if err := db.ScanRows(rows, &details); err != nil {
			return fmt.Errorf("scan trip to export: %w", err)
		}
		if err := writer.Write(s.formatTrip(details)); err != nil {
			return fmt.Errorf("write trip %s: %w", details.ID, err)
		}
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read trips to export: %w", err)
	}
	writer.Flush()
	return writer.Error()
}

func (s *Service) formatTrip(details trip.Details) []string {
	var reference, driverID string
	if details.Reference != nil {
		reference = *details.Reference
	}
	if details.DriverID != nil {
		driverID = details.DriverID.String()
	}
	return []string{
		escapeFormula(reference),
		driverID,
		escapeFormula(details.Driver.Name),
		escapeFormula(details.Driver.Plate),
		escapeFormula(getStopName(details.Pickup)),
		escapeFormula(details.Pickup.Address),
		escapeFormula(getStopName(details.Dropoff)),
		escapeFormula(details.Dropoff.Address),
		strconv.Itoa(details.PassengerCount),
		string(details.Status),
		s.formatTime(&details.ScheduledAt),
		s.formatTime(details.StartedAt),
		s.formatTime(details.CompletedAt),
		s.timeZone.String(),
		strconv.Itoa(details.DurationS),
		strconv.Itoa(details.DistanceM),
		details.ID.String(),
	}
}

// formatTime omits the UTC offset, with which a spreadsheet would not read the cell as a time.
func (s *Service) formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.In(s.timeZone).Format(time.DateTime)
}

func getStopName(stop trip.Stop) string {
	if stop.Label != nil {
		return *stop.Label
	}
	return stop.Address
}

// escapeFormula puts an apostrophe before text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	return formulaPattern.ReplaceAllString(text, "$1'$2")
}
