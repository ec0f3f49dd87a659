// Package phone converts phone numbers to E.164.
package phone

import (
	"errors"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
)

// ErrInvalid means that a text is not a valid phone number with a country code.
var ErrInvalid = errors.New("not a valid phone number in international format")

// Normalize returns the E.164 form of an international number as people type or paste it.
func Normalize(text string) (string, error) {
	// The parser would read letters as keypad digits or as an extension.
	if strings.ContainsFunc(text, unicode.IsLetter) {
		return "", ErrInvalid
	}
	compact := strings.Map(dropSeparator, text)
	if digits, hasPrefix := strings.CutPrefix(compact, "00"); hasPrefix {
		compact = "+" + digits
	}
	number, err := phonenumbers.Parse(compact, phonenumbers.UNKNOWN_REGION)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", ErrInvalid
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// GetRegion returns the ISO 3166 region of a number that Normalize returned.
func GetRegion(e164 string) string {
	number, err := phonenumbers.Parse(e164, phonenumbers.UNKNOWN_REGION)
	if err != nil {
		return phonenumbers.UNKNOWN_REGION
	}
	return phonenumbers.GetRegionCodeForNumber(number)
}

// IsKnownRegion reports whether region is an upper-case ISO 3166 code that has phone numbers.
func IsKnownRegion(region string) bool {
	return phonenumbers.GetSupportedRegions()[region]
}

func dropSeparator(character rune) rune {
	if unicode.IsDigit(character) || character == '+' || character == '＋' {
		return character
	}
	return -1
}
