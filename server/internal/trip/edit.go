package trip

import (
	"cmp"
	"context"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"amberline/server/internal/apperror"
	"amberline/server/internal/event"
)

// Patch is an edit of one version of a trip. A nil field is unchanged, and an empty text clears its field.
type Patch struct {
	Version         int
	Reference       *string
	ScheduledAt     *time.Time
	Pickup          *Stop
	Dropoff         *Stop
	PassengerCount  *int
	Notes           *string
	PlannedPolyline *string
}

// Edit applies a patch to a non-terminal trip. Moving a stop replaces the planned route.
func (s *Service) Edit(ctx context.Context, actor Actor, id uuid.UUID, patch Patch) (Details, error) {
	// The route is planned before the trip is locked. The version check under the lock covers that gap.
	original, err := loadTrip(s.db.WithContext(ctx), id)
	if err != nil {
		return Details{}, err
	}
	if err := checkVersion(original, patch.Version); err != nil {
		return Details{}, err
	}
	if original.hasEnded() {
		return Details{}, newTransitionConflict(original)
	}
	edited := patch.apply(original)
	if err := edited.validate(); err != nil {
		return Details{}, err
	}
	hasMovedStop := edited.Pickup.getPosition() != original.Pickup.getPosition() ||
		edited.Dropoff.getPosition() != original.Dropoff.getPosition()
	if hasMovedStop && patch.PlannedPolyline == nil {
		edited.PlannedPolyline = s.planRoute(ctx, edited)
	}

	return s.changeAsDispatch(ctx, id, func(tx *gorm.DB) error {
		current, err := lockTrip(tx, id)
		if err != nil {
			return err
		}
		if err := checkVersion(current, patch.Version); err != nil {
			return err
		}
		return saveEdit(tx, actor, &edited, listChangedFields(current, edited))
	})
}

func saveEdit(tx *gorm.DB, actor Actor, edited *Trip, changedFields []string) error {
	if len(changedFields) == 0 {
		return nil
	}
	if err := saveTrip(tx, edited, event.TripUpdated); err != nil {
		return err
	}
	if slices.ContainsFunc(changedFields, needsDelivery) {
		if err := markUndelivered(tx, *edited); err != nil {
			return err
		}
	}
	return AppendAudit(tx, AuditEntry{TripID: edited.ID, Actor: actor, Action: ActionEdited, ChangedFields: changedFields})
}

// needsDelivery reports whether a change of the field is worth an SMS to a driver whose app misses it.
func needsDelivery(field string) bool {
	return field == "scheduledAt" || field == "pickup" || field == "dropoff"
}

func checkVersion(current Trip, expectedVersion int) error {
	if current.Version != expectedVersion {
		return newConflict(current, apperror.VersionConflict, "This trip has changed since you opened it.")
	}
	return nil
}

func (p Patch) apply(original Trip) Trip {
	edited := original
	edited.Reference = cmp.Or(p.Reference, original.Reference)
	edited.ScheduledAt = *cmp.Or(p.ScheduledAt, &original.ScheduledAt)
	edited.Pickup = *cmp.Or(p.Pickup, &original.Pickup)
	edited.Dropoff = *cmp.Or(p.Dropoff, &original.Dropoff)
	edited.PassengerCount = *cmp.Or(p.PassengerCount, &original.PassengerCount)
	edited.Notes = cmp.Or(p.Notes, original.Notes)
	edited.PlannedPolyline = cmp.Or(p.PlannedPolyline, original.PlannedPolyline)
	edited.normalize()
	return edited
}

// listChangedFields returns API field names.
func listChangedFields(before, after Trip) []string {
	var changedFields []string
	compareField := func(field string, oldValue, newValue any) {
		if !reflect.DeepEqual(oldValue, newValue) {
			changedFields = append(changedFields, field)
		}
	}
	compareField("reference", before.Reference, after.Reference)
	compareField("scheduledAt", before.ScheduledAt.UnixMicro(), after.ScheduledAt.UnixMicro())
	compareField("pickup", before.Pickup, after.Pickup)
	compareField("dropoff", before.Dropoff, after.Dropoff)
	compareField("passengerCount", before.PassengerCount, after.PassengerCount)
	compareField("notes", before.Notes, after.Notes)
	compareField("plannedPolyline", before.PlannedPolyline, after.PlannedPolyline)
	return changedFields
}
