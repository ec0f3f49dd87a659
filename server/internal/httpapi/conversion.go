package httpapi

import (
	"amberline/server/api"
	"amberline/server/internal/driver"
)

func toAPIDriverSummary(id api.ID, source driver.Summary) api.DriverSummary {
	return api.DriverSummary{ID: id, Name: source.Name, Plate: source.Plate, Phone: source.Phone, Seats: source.Seats}
}

// mapSlice never returns nil, which JSON would encode as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func getOrZero[Value any](optional *Value) Value {
	if optional == nil {
		var zero Value
		return zero
	}
	return *optional
}

func toNullable(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
