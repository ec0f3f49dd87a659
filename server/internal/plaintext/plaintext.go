// Package plaintext normalizes and checks the text that users enter.
package plaintext

import (
	"strings"
	"unicode"
)

// CollapseSpaces trims text, and replaces each run of white space in it with one space.
func CollapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// IsBlank reports whether text has only white space, control characters and invisible formatting.
func IsBlank(text string) bool {
	return strings.TrimFunc(text, isInvisible) == ""
}

func isInvisible(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf)
}
