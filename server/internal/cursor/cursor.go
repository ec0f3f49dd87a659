// Package cursor converts the sort key of a page's last row to and from an opaque string.
package cursor

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"amberline/server/internal/apperror"
)

// Encode returns the cursor of a sort key. It panics if key has no JSON encoding.
func Encode(key any) *string {
	keyJSON, err := json.Marshal(key)
	if err != nil {
		panic(fmt.Errorf("encode cursor of type %T: %w", key, err))
	}
	return new(base64.RawURLEncoding.EncodeToString(keyJSON))
}

// Decode reads a cursor that Encode returned into key. It refuses the cursor of a key with other fields.
func Decode(text string, key any) error {
	decoder := json.NewDecoder(base64.NewDecoder(base64.RawURLEncoding, strings.NewReader(text)))
	decoder.DisallowUnknownFields()
	if decoder.Decode(key) != nil {
		return apperror.NewFieldError("cursor", "must be the nextCursor of a previous page")
	}
	return nil
}

// CutPage takes the result of a query with LIMIT pageSize+1. It returns the page, and the cursor of the
// next page if there is one.
func CutPage[Row, Key any](rows []Row, pageSize int, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], Encode(getKey(rows[pageSize-1]))
}
