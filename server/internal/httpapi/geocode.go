package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"amberline/server/api"
	"amberline/server/internal/geocoder"
)

// ReverseGeocode handles GET /geocode/reverse.
func (h *Handlers) ReverseGeocode(c *gin.Context, params api.ReverseGeocodeParams) {
	address, err := h.Addresses.FindAtPosition(c.Request.Context(), getDriver(c).ID, params.Lat, params.Lng)
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.ReverseGeocodeResult{Address: address})
}

// SearchAddresses handles GET /dispatch/geocode/search.
func (h *Handlers) SearchAddresses(c *gin.Context, params api.SearchAddressesParams) {
	matches, err := h.Addresses.Search(c.Request.Context(), params.Q)
	if err != nil {
		respondError(c, err)
		return
	}
	respond(c, http.StatusOK, api.AddressMatchList{Matches: mapSlice(matches, toAPIAddressMatch)})
}

func toAPIAddressMatch(match geocoder.Match) api.Stop {
	return api.Stop{Lat: match.Lat, Lng: match.Lng, Address: match.Address, Label: toNullable(match.Label)}
}
