package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/apperror"
	"amberline/server/internal/tripcsv"
)

// importResult is api.ImportResult. The generated api.ImportedTrip repeats each field of api.DispatchTrip,
// so it would need a second converter.
type importResult struct {
	Trips      []importedTrip       `json:"trips"`
	Duplicates []api.ImportRowError `json:"duplicates"`
}

type importedTrip struct {
	api.DispatchTrip
	Row int `json:"row"`
}

// ImportTrips handles POST /dispatch/trips/import.
func (h *Handlers) ImportTrips(c *gin.Context, params api.ImportTripsParams) {
	result, err := h.TripCSV.Import(c.Request.Context(), getDispatcherActor(c), getBody(c), getOrZero(params.DryRun))
	if fileErr, ok := errors.AsType[*tripcsv.InvalidFileError](err); ok {
		respond(c, http.StatusBadRequest, api.ErrorResponse{Error: api.ErrorDetail{
			Code:    api.ErrorCode(apperror.InvalidImport),
			Message: "Nothing was imported. Correct the file and try again.",
			Rows:    new(mapSlice(fileErr.Rows, toAPIRowError)),
		}})
		return
	}
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, importResult{
		Trips:      mapSlice(result.Trips, toAPIImportedTrip),
		Duplicates: mapSlice(result.Duplicates, toAPIRowError),
	})
}

func toAPIImportedTrip(imported tripcsv.ImportedTrip) importedTrip {
	return importedTrip{DispatchTrip: toAPIDispatchTrip(imported.Details), Row: imported.Row}
}

func toAPIRowError(rowError tripcsv.RowError) api.ImportRowError {
	return api.ImportRowError{
		Row:     rowError.Row,
		Column:  rowError.Column,
		Code:    api.ImportRowErrorCode(rowError.Code),
		Message: rowError.Message,
		Value:   rowError.Value,
	}
}
