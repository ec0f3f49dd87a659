package location

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// maxLatestLead keeps a point with a wrong time from hiding the positions that follow it.
const maxLatestLead = time.Minute

// Latest is the newest position of a trip in progress.
type Latest struct {
	TripID      uuid.UUID
	DriverID    uuid.UUID
	DriverName  string
	Plate       string
	Lat         float64
	Lng         float64
	Heading     *float64
	SpeedMps    *float64
	CorrectedAt time.Time
}

// LoadFixes returns a driver's stored points of a trip. A non-nil cutoff leaves out later ones.
func LoadFixes(db *gorm.DB, tripID, driverID uuid.UUID, cutoff *time.Time) ([]Fix, error) {
	query := db.Table("location_points").Select("lat, lng, recorded_at").
		Where("trip_id = ? AND driver_id = ?", tripID, driverID)
	if cutoff != nil {
		query = query.Where("corrected_at <= ?", *cutoff)
	}
	// A long trip has tens of thousands of points, which GORM's reflection scans several times slower.
	rows, err := query.Order("recorded_at").Rows()
	if err != nil {
		return nil, fmt.Errorf("query points of trip %s: %w", tripID, err)
	}
	defer rows.Close()

	var fixes []Fix
	var fix Fix
	for rows.Next() {
		if err := rows.Scan(&fix.Lat, &fix.Lng, &fix.RecordedAt); err != nil {
			return nil, fmt.Errorf("scan point of trip %s: %w", tripID, err)
		}
		fixes = append(fixes, fix)
	}
	if err := rows.Err(); err != nil {
		return nil, fmt.Errorf("read points of trip %s: %w", tripID, err)
	}
	return fixes, nil
}

// ListLatest returns the current driver's newest point for each trip in progress that has one.
func ListLatest(db *gorm.DB, now time.Time) ([]Latest, error) {
	var locations []Latest
	err := db.Raw(`
		SELECT trips.id AS trip_id, trips.driver_id, drivers.name AS driver_name, drivers.plate, newest.*
		FROM trips
		JOIN drivers ON drivers.id = trips.driver_id
		CROSS JOIN LATERAL (
			SELECT lat, lng, heading, speed_mps, corrected_at FROM location_points
			WHERE trip_id = trips.id AND driver_id = trips.driver_id AND corrected_at <= ?
			ORDER BY recorded_at DESC LIMIT 1
		) AS newest
		WHERE trips.status = 'in_progress'`, now.Add(maxLatestLead)).Scan(&locations).Error
	if err != nil {
		return nil, fmt.Errorf("list latest locations: %w", err)
	}
	return locations, nil
}

// EraseForDriver deletes every point of a driver.
func EraseForDriver(tx *gorm.DB, driverID uuid.UUID) error {
	// The subquery lets the primary key find the points.
	err := tx.Exec(`
		DELETE FROM location_points
		WHERE driver_id = ? AND trip_id IN (SELECT trip_id FROM trip_assignments WHERE driver_id = ?)`,
		driverID, driverID).Error
	if err != nil {
		return fmt.Errorf("delete points of driver %s: %w", driverID, err)
	}
	return nil
}
