package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"trocarta/server/dev/standin"
	"trocarta/server/internal/api"
)

// Madrid is the home region of the users that CreateUser returns.
var Madrid = api.RegionInput{Name: "Madrid", Lat: 40.42, Lng: -3.70, RadiusKm: 25}

// User is a signed-in client.
type User struct {
	*Client
	ID    uuid.UUID
	Email string
}

// CreateUser returns a free user who has completed onboarding in Madrid.
func (s *Server) CreateUser() *User { return s.CreateUserInRegion(Madrid) }

func (s *Server) CreateProUser() *User {
	user := s.CreateUser()
	user.SetPro(true)
	return user
}

func (s *Server) CreateUserInRegion(region api.RegionInput) *User {
	s.t.Helper()
	user := s.SignInNewUser()
	DecodeBody[api.User](user.Post("/me/onboarding", NewOnboardingRequest(region)))
	return user
}

// SignInNewUser returns a user who has not completed onboarding.
func (s *Server) SignInNewUser() *User {
	s.t.Helper()
	email := uuid.NewString() + "@example.com"
	token, err := standin.CreateSession(s.t.Context(), s.App, email)
	require.NoError(s.t, err)
	session, err := s.App.Auth.ParseToken(token)
	require.NoError(s.t, err)
	return &User{Client: s.NewClient(token), ID: session.UserID, Email: email}
}

func NewOnboardingRequest(region api.RegionInput) api.OnboardingRequest {
	return api.OnboardingRequest{
		DisplayName: "Coleccionista", GameIds: api.GameIds{api.GameIDPokemon}, Currency: api.CurrencyEUR, HasAcceptedTerms: true, Region: region,
	}
}

func (u *User) GetMe() api.User { return DecodeBody[api.User](u.Get("/me")) }

func (u *User) SetPro(isPro bool) {
	require.NoError(u.T, standin.SetPro(u.T.Context(), u.Server.App, u.ID, isPro))
}
