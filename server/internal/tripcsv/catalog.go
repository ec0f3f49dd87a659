package tripcsv

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/nyaruka/phonenumbers"
	"gorm.io/gorm"

	"amberline/server/internal/driver"
	"amberline/server/internal/stop"
	"amberline/server/internal/trip"
)

// catalog finds the saved stops and drivers that a file names.
type catalog struct {
	stopsByLabelKey   map[string]stop.SavedStop
	driversByMatchKey map[string][]driver.Driver
}

func loadCatalog(ctx context.Context, db *gorm.DB) (catalog, error) {
	stops, err := stop.NewService(db).List(ctx)
	if err != nil {
		return catalog{}, err
	}
	var drivers []driver.Driver
	if err := db.WithContext(ctx).Find(&drivers, "status <> ?", driver.StatusDeleted).Error; err != nil {
		return catalog{}, fmt.Errorf("list drivers: %w", err)
	}
	return newCatalog(stops, drivers), nil
}

func newCatalog(stops []stop.SavedStop, drivers []driver.Driver) catalog {
	c := catalog{stopsByLabelKey: map[string]stop.SavedStop{}, driversByMatchKey: map[string][]driver.Driver{}}
	for _, savedStop := range stops {
		c.stopsByLabelKey[stop.ToLabelKey(savedStop.Label)] = savedStop
	}
	for _, candidate := range drivers {
		for _, key := range listMatchKeys(candidate) {
			c.driversByMatchKey[key] = append(c.driversByMatchKey[key], candidate)
		}
	}
	return c
}

// listMatchKeys returns the distinct keys of a driver's plate and phone number. No key has a plus sign,
// which a spreadsheet removes from a number.
func listMatchKeys(candidate driver.Driver) []string {
	phoneDigits := toMatchKey(candidate.Phone)
	keys := []string{toMatchKey(candidate.Plate), phoneDigits, "00" + phoneDigits}
	if number, err := phonenumbers.Parse(candidate.Phone, phonenumbers.UNKNOWN_REGION); err == nil {
		keys = append(keys, toMatchKey(phonenumbers.Format(number, phonenumbers.NATIONAL)))
	}
	slices.Sort(keys)
	// The key of a plate without letters or digits is empty, and would match a cell such as "-".
	return slices.DeleteFunc(slices.Compact(keys), func(key string) bool { return key == "" })
}

func (c catalog) findStop(name string) (trip.Stop, bool) {
	savedStop, isFound := c.stopsByLabelKey[stop.ToLabelKey(name)]
	return trip.Stop{Lat: savedStop.Lat, Lng: savedStop.Lng, Address: savedStop.Address, Label: &savedStop.Label}, isFound
}

// findActiveDriver returns the only active driver with a phone number or plate, or a message for the dispatcher.
func (c catalog) findActiveDriver(phoneOrPlate string) (assignee driver.Driver, message string) {
	// In "+44 (0)20…", the trunk prefix in brackets is not part of the number.
	matches := c.driversByMatchKey[toMatchKey(strings.Replace(phoneOrPlate, "(0)", "", 1))]
	if len(matches) == 0 {
		return driver.Driver{}, "No driver has this phone number or plate. Correct it, or leave the cell empty to assign the trip later."
	}
	activeMatches := slices.DeleteFunc(slices.Clone(matches), func(match driver.Driver) bool {
		return match.Status != driver.StatusActive
	})
	switch len(activeMatches) {
	case 0:
		return driver.Driver{}, fmt.Sprintf("%s is %s, and only an active driver can be assigned. Change that under Drivers, or choose another driver.",
			matches[0].Name, matches[0].Status)
	case 1:
		return activeMatches[0], ""
	default:
		return driver.Driver{}, fmt.Sprintf("This matches both %s and %s. Use the driver's phone number with its country code.",
			activeMatches[0].Name, activeMatches[1].Name)
	}
}
