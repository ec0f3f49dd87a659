package apptest

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"amberline/server/api"
	"amberline/server/internal/dispatcher"
)

// DispatcherPassword is the password of every dispatcher from NewDispatcher.
const DispatcherPassword = "a password for tests"

var codePattern = regexp.MustCompile(`\d{6}`)

// NewAnonymous returns a client without a credential.
func (s *Server) NewAnonymous() *Client {
	return &Client{Header: http.Header{}, t: s.t, baseURL: s.URL}
}

// NewDispatcher creates a dispatcher and signs it in.
func (s *Server) NewDispatcher() *Client {
	s.t.Helper()
	client := s.NewAnonymous()
	client.Email = fmt.Sprintf("dispatcher%d@example.com", s.accountCount.Add(1))
	_, err := dispatcher.NewService(s.DB, bcrypt.MinCost).Create(s.t.Context(), client.Email, "Dana Dispatcher", DispatcherPassword)
	require.NoError(s.t, err)

	response := client.Post("/dispatch/login", api.LoginRequest{Email: client.Email, Password: DispatcherPassword})
	cookie, err := http.ParseSetCookie(response.Expect(http.StatusOK).Header.Get("Set-Cookie"))
	require.NoError(s.t, err)
	return client.WithHeader("Cookie", cookie.Name+"="+cookie.Value)
}

// NewPhone returns a valid number that the server has not seen.
func (s *Server) NewPhone() string {
	return fmt.Sprintf("+1415555%04d", 1000+s.accountCount.Add(1))
}

// RequestCode asks for a sign-in code, and returns it from the SMS.
func (s *Server) RequestCode(phone string) string {
	s.t.Helper()
	s.NewAnonymous().Post("/auth/code", api.CodeRequest{Phone: phone}).Expect(http.StatusNoContent)
	for _, message := range slices.Backward(s.SMS.Messages()) {
		if message.To == phone {
			return codePattern.FindString(message.Text)
		}
	}
	require.FailNow(s.t, "no SMS was sent to "+phone)
	return ""
}

// SignIn verifies a phone number, and returns a client with its token.
func (s *Server) SignIn(phone string) *Client {
	s.t.Helper()
	client := s.NewAnonymous()
	response := client.Post("/auth/verify", api.VerifyRequest{Phone: phone, Code: s.RequestCode(phone)})
	verified := Decode[api.VerifyResponse](response.Expect(http.StatusOK))
	client.Phone = phone
	if verified.Driver != nil {
		client.DriverID = verified.Driver.ID
	}
	return client.WithHeader("Authorization", "Bearer "+verified.Token)
}

// NewUnregistered returns a client whose token has no driver.
func (s *Server) NewUnregistered() *Client {
	s.t.Helper()
	return s.SignIn(s.NewPhone())
}

// NewPendingDriver registers a driver.
func (s *Server) NewPendingDriver() *Client {
	s.t.Helper()
	client := s.NewUnregistered()
	suffix := client.Phone[len(client.Phone)-4:]
	response := client.Post("/drivers", api.RegistrationRequest{
		Name: "Driver " + suffix, Plate: "VAN" + suffix, Seats: 14, TermsAccepted: true,
	})
	client.DriverID = Decode[api.Driver](response.Expect(http.StatusCreated)).ID
	return client
}

// NewActiveDriver registers a driver and approves it.
func (s *Server) NewActiveDriver() *Client {
	s.t.Helper()
	client := s.NewPendingDriver()
	s.Exec(`UPDATE drivers SET status = 'active' WHERE id = ?`, client.DriverID)
	return client
}

// NewTripRequest returns a valid request for an unassigned trip that leaves in an hour.
func NewTripRequest() api.TripCreateRequest {
	return api.TripCreateRequest{
		ScheduledAt:    time.Now().Add(time.Hour).Truncate(time.Second),
		Pickup:         api.Stop{Lat: 37.78, Lng: -122.41, Address: "1 Market Street", Label: new("Harbor Hotel")},
		Dropoff:        api.Stop{Lat: 37.79, Lng: -122.40, Address: "20 Airport Way"},
		PassengerCount: 4,
	}
}

// CreateTrip creates a trip from NewTripRequest with the changes. The client is a dispatcher.
func (c *Client) CreateTrip(changes ...func(*api.TripCreateRequest)) api.DispatchTrip {
	c.t.Helper()
	request := NewTripRequest()
	for _, apply := range changes {
		apply(&request)
	}
	return Decode[api.DispatchTrip](c.Post("/dispatch/trips", request).Expect(http.StatusCreated))
}

// GetDispatchTrip returns a trip as the dispatcher sees it.
func (c *Client) GetDispatchTrip(id api.ID) api.DispatchTrip {
	c.t.Helper()
	return Decode[api.DispatchTrip](c.Get("/dispatch/trips/" + id.String()).Expect(http.StatusOK))
}

// AssignNewTrip creates a trip that is assigned to driver.
func (c *Client) AssignNewTrip(driver *Client) api.DispatchTrip {
	c.t.Helper()
	return c.CreateTrip(func(request *api.TripCreateRequest) { request.DriverID = &driver.DriverID })
}

// AcceptNewTrip creates a trip that driver has accepted.
func (c *Client) AcceptNewTrip(driver *Client) api.DispatchTrip {
	c.t.Helper()
	id := c.AssignNewTrip(driver).ID
	driver.Post("/trips/"+id.String()+"/accept", nil).Expect(http.StatusOK)
	return c.GetDispatchTrip(id)
}

// StartNewTrip creates a trip that driver has in progress.
func (c *Client) StartNewTrip(driver *Client) api.DispatchTrip {
	c.t.Helper()
	id := c.AcceptNewTrip(driver).ID
	driver.Post("/trips/"+id.String()+"/start", nil).Expect(http.StatusOK)
	return c.GetDispatchTrip(id)
}
