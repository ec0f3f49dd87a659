package httpapi

import (
	"time"

	"github.com/google/uuid"

	"amberline/server/api"
	"amberline/server/internal/trip"
)

func toAPITrip(source trip.Trip) api.Trip {
	return api.Trip{
		ID:              source.ID,
		DriverID:        source.DriverID,
		Status:          api.TripStatus(source.Status),
		Reference:       source.Reference,
		ScheduledAt:     source.ScheduledAt,
		Pickup:          toAPIStop(source.Pickup),
		Dropoff:         toAPIStop(source.Dropoff),
		PassengerCount:  source.PassengerCount,
		Notes:           source.Notes,
		PlannedPolyline: source.PlannedPolyline,
		StartedAt:       source.StartedAt,
		CompletedAt:     source.CompletedAt,
		CancelledAt:     source.CancelledAt,
		CancelReason:    source.CancelReason,
		DistanceM:       source.DistanceM,
		DurationS:       source.DurationS,
		Version:         source.Version,
		CreatedAt:       source.CreatedAt,
		UpdatedAt:       source.UpdatedAt,
	}
}

func toAPIDispatchTrip(source trip.Details) api.DispatchTrip {
	converted := api.DispatchTrip{
		ID:              source.ID,
		DriverID:        source.DriverID,
		Status:          api.TripStatus(source.Status),
		Reference:       source.Reference,
		ScheduledAt:     source.ScheduledAt,
		Pickup:          toAPIStop(source.Pickup),
		Dropoff:         toAPIStop(source.Dropoff),
		PassengerCount:  source.PassengerCount,
		Notes:           source.Notes,
		PlannedPolyline: source.PlannedPolyline,
		StartedAt:       source.StartedAt,
		CompletedAt:     source.CompletedAt,
		CancelledAt:     source.CancelledAt,
		CancelReason:    source.CancelReason,
		DistanceM:       source.DistanceM,
		DurationS:       source.DurationS,
		Version:         source.Version,
		CreatedAt:       source.CreatedAt,
		UpdatedAt:       source.UpdatedAt,
		IsDelivered:     source.IsDelivered,
		ReminderSentAt:  source.ReminderSentAt,
	}
	if source.DriverID != nil {
		converted.Driver = new(toAPIDriverSummary(*source.DriverID, source.Driver))
	}
	return converted
}

func toAPIStop(source trip.Stop) api.Stop {
	return api.Stop{Lat: source.Lat, Lng: source.Lng, Address: source.Address, Label: source.Label}
}

func toTripStop(source api.Stop) trip.Stop {
	return trip.Stop{Lat: source.Lat, Lng: source.Lng, Address: source.Address, Label: source.Label}
}

func toTripFilter(statuses *[]api.TripStatus, driverID *uuid.UUID, from, to *time.Time, query *string) trip.Filter {
	return trip.Filter{
		Statuses: mapSlice(getOrZero(statuses), func(status api.TripStatus) trip.Status { return trip.Status(status) }),
		DriverID: driverID,
		From:     from,
		To:       to,
		Query:    getOrZero(query),
	}
}

func toAPIAuditEntry(source trip.NamedAuditEntry) api.AuditEntry {
	converted := api.AuditEntry{
		ID:         source.ID,
		OccurredAt: source.OccurredAt,
		ActorType:  api.AuditEntryActorType(source.Actor.Type),
		ActorName:  source.ActorName,
		Action:     api.AuditEntryAction(source.Action),
	}
	converted.Details.DriverID = source.DriverID
	converted.Details.DriverName = source.DriverName
	converted.Details.Reason = source.Reason
	converted.Details.ReportedAt = source.ReportedAt
	if len(source.ChangedFields) > 0 {
		converted.Details.ChangedFields = &source.ChangedFields
	}
	return converted
}
