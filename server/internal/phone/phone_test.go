package phone_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"amberline/server/internal/phone"
)

func TestNormalizeAcceptsNumbersAsPeopleWriteThem(t *testing.T) {
	for _, text := range []string{
		"+442079460958",
		" +44 20 7946 0958 ",
		"+44 (0)20 7946-0958",
		"0044 20.7946.0958",
		"(+44) 20 7946 0958",
		"\u202a+44\u00a020\u20117946\u20110958\u202c", // As pasted from a contacts app.
		"＋４４２０７９４６０９５８",
	} {
		normalized, err := phone.Normalize(text)
		assert.NoError(t, err, text)
		assert.Equal(t, "+442079460958", normalized, text)
	}
}

func TestNormalizeRefusesOtherText(t *testing.T) {
	for _, text := range []string{"", "+", "020 7946 0958", "+44 20", "+999 1234567", "+1 800 FLOWERS", "+442079460958 ext 2"} {
		_, err := phone.Normalize(text)
		assert.ErrorIs(t, err, phone.ErrInvalid, text)
	}
}
