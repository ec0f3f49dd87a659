package location

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/database"
)

const (
	maxAccuracyM = 50
	// clockTolerance is wide because a phone may correct its clock between recording and sending.
	clockTolerance = 24 * time.Hour
)

// ErrNotInProgress means that InsertDuringTrip stored nothing.
var ErrNotInProgress = errors.New("the trip is not in progress with this driver")

// Point is a fix as the phone uploads it.
type Point struct {
	Fix
	AccuracyM float64
	SpeedMps  *float64
	Heading   *float64
}

// Batch is one upload.
type Batch struct {
	TripID   uuid.UUID
	DriverID uuid.UUID
	Points   []Point
	Clock    PhoneClock
}

// BatchResult counts the points of a batch. A point that was already stored is in neither count.
type BatchResult struct {
	StoredCount   int
	RejectedCount int
	// NewestStoredAt is the latest corrected time of the stored points; nil when there are none.
	NewestStoredAt *time.Time
}

// PhoneClock relates the phone's clock to the server's, by the two readings for one request.
type PhoneClock struct {
	// SentAt is nil when the phone did not state it. Its clock is then taken to be right.
	SentAt     *time.Time
	ReceivedAt time.Time
}

// Correct converts a time from the phone's clock to the server's.
func (c PhoneClock) Correct(phoneTime time.Time) time.Time {
	if c.SentAt == nil {
		return phoneTime
	}
	return c.ReceivedAt.Add(phoneTime.Sub(*c.SentAt))
}

// The lock orders a batch and the end of its trip. The foreign key's weaker lock would let Complete
// measure the distance without these points.
const insertBatchSQL = `
	WITH trip AS (
		SELECT id, created_at FROM trips
		WHERE id = $1 AND ($3 OR (status = 'in_progress' AND driver_id = $2))
		FOR NO KEY UPDATE
	), accepted AS (
		SELECT trip.id, $2::uuid, point.*
		FROM trip, unnest($5::timestamptz[], $6::timestamptz[], $7::float8[], $8::float8[], $9::float8[],
			$10::float8[], $11::float8[]) AS point (recorded_at, corrected_at)
		WHERE point.corrected_at >= trip.created_at - $4::interval
	), stored AS (
		INSERT INTO location_points
			(trip_id, driver_id, recorded_at, corrected_at, lat, lng, accuracy_m, speed_mps, heading)
		SELECT * FROM accepted
		ON CONFLICT DO NOTHING
		RETURNING corrected_at
	)
	SELECT (SELECT count(*) FROM accepted), totals.*
	FROM trip, (SELECT count(*), max(corrected_at) FROM stored) AS totals`

// InsertDuringTrip stores a batch in one statement, or returns ErrNotInProgress.
func InsertDuringTrip(db *gorm.DB, batch Batch) (BatchResult, error) {
	return insertBatch(db, batch, false)
}

// Insert stores a batch whatever the state of its trip. The caller has checked the driver's access.
func Insert(tx *gorm.DB, batch Batch) (BatchResult, error) {
	return insertBatch(tx, batch, true)
}

func insertBatch(db *gorm.DB, batch Batch, allowsAnyState bool) (BatchResult, error) {
	var (
		recordedTimes, correctedTimes []time.Time
		lats, lngs, accuracies        []float64
		speeds, headings              []*float64
	)
	for _, point := range batch.Points {
		correctedAt := batch.Clock.Correct(point.RecordedAt)
		isAccurate := point.AccuracyM >= 0 && point.AccuracyM <= maxAccuracyM
		if !isAccurate || !isInRange(point.Lat, point.Lng) || correctedAt.Sub(batch.Clock.ReceivedAt) > clockTolerance {
			continue
		}
		recordedTimes = append(recordedTimes, point.RecordedAt)
		correctedTimes = append(correctedTimes, correctedAt)
		lats = append(lats, point.Lat)
		lngs = append(lngs, point.Lng)
		accuracies = append(accuracies, point.AccuracyM)
		speeds = append(speeds, keepIfKnown(point.SpeedMps, 1000))
		headings = append(headings, keepIfKnown(point.Heading, 360))
	}

	var result BatchResult
	var acceptedCount int
	// GORM's builder would expand each slice into a list, where the statement needs arrays.
	err := db.Statement.ConnPool.QueryRowContext(db.Statement.Context, insertBatchSQL,
		database.EncodeUUID(batch.TripID), database.EncodeUUID(batch.DriverID), allowsAnyState, clockTolerance,
		recordedTimes, correctedTimes, lats, lngs, accuracies, speeds, headings,
	).Scan(&acceptedCount, &result.StoredCount, &result.NewestStoredAt)
	if errors.Is(err, sql.ErrNoRows) {
		return BatchResult{}, ErrNotInProgress
	}
	if err != nil {
		return BatchResult{}, fmt.Errorf("insert points of trip %s: %w", batch.TripID, err)
	}
	result.RejectedCount = len(batch.Points) - acceptedCount
	return result, nil
}

// keepIfKnown drops a reading outside [0, maximum], such as the -1 by which iOS means "unknown".
func keepIfKnown(reading *float64, maximum float64) *float64 {
	if reading == nil || *reading < 0 || *reading > maximum {
		return nil
	}
	return reading
}
