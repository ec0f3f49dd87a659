package httpapi_test

import (
	"encoding/csv"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amberline/server/api"
)

// exportTrips returns the cells of each exported row, by column.
func (f fleet) exportTrips(t *testing.T, query string) []map[string]string {
	t.Helper()
	body := f.dispatch.Get("/dispatch/trips/export?" + query).Expect(http.StatusOK).Body
	text, hasByteOrderMark := strings.CutPrefix(string(body), "\ufeff")
	require.True(t, hasByteOrderMark)
	records, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	require.NoError(t, err)

	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, column := range records[0] {
			row[column] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func TestExportHasPayrollColumnsInOperatorsTimeZone(t *testing.T) {
	t.Parallel()
	f := startFleet(t, withTimeZone(time.FixedZone("Asia/Tokyo", 9*3600)))
	assigned := f.dispatch.AssignNewTrip(f.driver)
	f.server.Exec(`UPDATE trips SET status = 'completed', reference = 'B-17', distance_m = 12345, duration_s = 1800,
		scheduled_at = '2027-01-04 23:00Z', started_at = '2027-01-04 23:02Z', completed_at = '2027-01-04 23:32Z'`)

	assert.Equal(t, []map[string]string{{
		"reference": "B-17", "trip_id": assigned.ID.String(), "status": "completed", "passengers": "4",
		"driver_id": f.driver.DriverID.String(), "driver_name": assigned.Driver.Name, "plate": assigned.Driver.Plate,
		"pickup": "Harbor Hotel", "pickup_address": "1 Market Street",
		"dropoff": "20 Airport Way", "dropoff_address": "20 Airport Way",
		"scheduled_at": "2027-01-05 08:00:00", "started_at": "2027-01-05 08:02:00", "completed_at": "2027-01-05 08:32:00",
		"time_zone": "Asia/Tokyo", "duration_s": "1800", "distance_m": "12345",
	}}, f.exportTrips(t, ""))
}

func TestExportAppliesFiltersAndOrdersByPickup(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	later, sooner := f.createTripIn(2*time.Hour, f.driver), f.createTripIn(time.Hour, f.driver)
	f.createTripIn(time.Hour, nil)

	rows := f.exportTrips(t, "driverId="+f.driver.DriverID.String())

	require.Len(t, rows, 2)
	assert.Equal(t, []string{sooner.String(), later.String()}, []string{rows[0]["trip_id"], rows[1]["trip_id"]})
}

func TestExportKeepsFormulaAsText(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	id := f.dispatch.AssignNewTrip(f.driver).ID
	textColumns := []string{"reference", "driver_name", "plate", "pickup", "pickup_address", "dropoff", "dropoff_address"}

	for text, expected := range map[string]string{
		"=1+1": "'=1+1", "+1": "'+1", "-1": "'-1", "@SUM(A1)": "'@SUM(A1)", "\t=1": "'\t=1",
		"Gate 4;=1+1": "Gate 4;'=1+1", "Gate 4\n=1+1": "Gate 4\n'=1+1", `A-1, "B"`: `A-1, "B"`,
	} {
		arguments := map[string]any{"text": text, "id": id}
		f.server.Exec(`UPDATE drivers SET name = @text, plate = @text`, arguments)
		f.server.Exec(`UPDATE trips SET reference = @text, pickup_label = @text, pickup_address = @text, dropoff_address = @text
			WHERE id = @id`, arguments)

		row := f.exportTrips(t, "")[0]
		for _, column := range textColumns {
			assert.Equal(t, expected, row[column], column)
		}
	}
}

func TestExportKeepsOnlyIDOfDeletedDriver(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.applyTransitions(f.dispatch.StartNewTrip(f.driver).ID, "complete")
	f.driver.Delete("/drivers/me").Expect(http.StatusNoContent)

	row := f.exportTrips(t, "")[0]

	assert.Equal(t, []string{f.driver.DriverID.String(), "", ""}, []string{row["driver_id"], row["driver_name"], row["plate"]})
}

func TestExportIsNotPaged(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.insertUnassignedTrips(300)

	assert.Len(t, f.exportTrips(t, ""), 300)
}

func TestExportThatFailsAtOnceIsErrorAndNotFile(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.server.Exec(`ALTER TABLE trip_assignments RENAME TO missing`)

	response := f.dispatch.Get("/dispatch/trips/export")

	response.ExpectError(http.StatusInternalServerError, api.ErrorCodeInternal)
	assert.Empty(t, response.Header.Get("Content-Disposition"))
}

func TestExportThatFailsMidwayBreaksDownload(t *testing.T) {
	t.Parallel()
	f := startFleet(t)
	f.insertUnassignedTrips(300)
	// Go cannot scan this time, and its trip is exported last.
	f.server.Exec(`UPDATE trips SET scheduled_at = 'infinity' WHERE id = (SELECT id FROM trips LIMIT 1)`)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, f.server.URL+"/dispatch/trips/export", nil)
	require.NoError(t, err)
	request.Header = f.dispatch.Header

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
