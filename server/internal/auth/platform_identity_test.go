package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
	"trocarta/server/internal/auth"
)

type signInFunc func(overrides jwt.MapClaims) apitest.Response

func runForEachProvider(t *testing.T, test func(*testing.T, *fixture, signInFunc)) {
	t.Helper()
	t.Run("Apple", func(t *testing.T) {
		f := startFixture(t)
		test(t, f, f.signInWithApple)
	})
	t.Run("Google", func(t *testing.T) {
		f := startFixture(t)
		test(t, f, f.signInWithGoogle)
	})
}

func TestFirstSignInCreatesAccountWithNormalizedEmail(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, f *fixture, signIn signInFunc) {
		actual := f.getSessionUser(signIn(jwt.MapClaims{"email": "Ana@Gmail.com"}))

		assert.Equal(t, defaultEmail, actual.Email)
	})
}

func TestProvenEmailLinksExistingAccount(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, f *fixture, signIn signInFunc) {
		expected := f.CreateUser()

		actual := f.getSessionUser(signIn(jwt.MapClaims{"email": expected.Email, "hd": "example.com"}))

		assert.Equal(t, expected.ID, actual.ID)
	})
}

func TestLinkedSubjectKeepsAccountWhenEmailChanges(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, f *fixture, signIn signInFunc) {
		expected := f.getSessionUser(signIn(nil))

		actual := f.getSessionUser(signIn(jwt.MapClaims{"email": "eva@gmail.com"}))

		assert.Equal(t, expected.ID, actual.ID)
	})
}

func TestLinkedSubjectNeedsNoEmail(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, _ *fixture, signIn signInFunc) {
		signIn(nil).RequireStatus(http.StatusOK)

		signIn(jwt.MapClaims{"email": nil}).RequireStatus(http.StatusOK)
	})
}

func TestUnprovenEmailRequiresEmailCode(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, f *fixture, signIn signInFunc) {
		for _, claims := range []jwt.MapClaims{{"email_verified": false}, {"email_verified": "false"}, {"email_verified": nil}, {"email": nil}} {
			signIn(claims).AssertError(http.StatusConflict, api.ErrorCodeEmailCodeRequired)
		}

		assert.Zero(t, f.countRows("users"))
	})
}

func TestNonASCIIEmailRequiresEmailCode(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, _ *fixture, signIn signInFunc) {
		// U+0130 lowercases to the ASCII letter i.
		actual := signIn(jwt.MapClaims{"email": "ana@gma\u0130l.com"})

		actual.AssertError(http.StatusConflict, api.ErrorCodeEmailCodeRequired)
	})
}

func TestEmailVerifiedClaimMayBeString(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, _ *fixture, signIn signInFunc) {
		signIn(jwt.MapClaims{"email_verified": "true"}).RequireStatus(http.StatusOK)
	})
}

func TestWrongIssuerIsRejected(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, _ *fixture, signIn signInFunc) {
		signIn(jwt.MapClaims{"iss": "https://issuer.example.com"}).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
	})
}

func TestWrongAudienceIsRejected(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, _ *fixture, signIn signInFunc) {
		signIn(jwt.MapClaims{"aud": "com.example.other"}).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
	})
}

func TestExpiredTokenIsRejected(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, _ *fixture, signIn signInFunc) {
		signIn(jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
	})
}

func TestTokenWithoutSubjectIsRejected(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(_ *testing.T, _ *fixture, signIn signInFunc) {
		signIn(jwt.MapClaims{"sub": ""}).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidCredential)
	})
}

func TestSuspendedAccountCannotSignIn(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, f *fixture, signIn signInFunc) {
		signIn(nil).RequireStatus(http.StatusOK)
		require.NoError(t, f.App.DB.Exec("UPDATE users SET suspended_at = now()").Error)

		signIn(nil).AssertError(http.StatusConflict, api.ErrorCodeAccountSuspended)
	})
}

func TestSameSubjectAtTwoProvidersIsTwoIdentities(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appleUser := f.getSessionUser(f.signInWithApple(nil))

	googleUser := f.getSessionUser(f.signInWithGoogle(jwt.MapClaims{"email": "eva@gmail.com"}))

	assert.NotEqual(t, appleUser.ID, googleUser.ID)
}

func TestKeyServerOutageAnswersUnavailable(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.isProviderDown.Store(true)

	f.signInWithGoogle(nil).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestProviderWithoutSettingsAnswersUnavailable(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.IdentityProviders = auth.IdentityProviders{}
	}).NewClient("")

	client.Post("/auth/apple/nonce", nil).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	client.Post("/auth/apple", api.AppleCredential{IdentityToken: "token", AuthorizationCode: "code", Nonce: "nonce"}).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
	client.Post("/auth/google", api.GoogleCredential{IDToken: "token"}).AssertError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
}

func TestIncompleteAppleSettingsAreRejected(t *testing.T) {
	t.Parallel()
	var config app.SignInConfig
	config.Apple.ClientID = appleClientID

	_, err := config.BuildProviders(t.Context(), time.Now)

	assert.ErrorContains(t, err, "must be set together")
}
