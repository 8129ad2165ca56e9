package auth_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/account"
	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/app"
	"trocarta/server/internal/auth"
	"trocarta/server/internal/database"
	"trocarta/server/internal/provider/apple"
	"trocarta/server/internal/provider/google"
)

const (
	appleIssuer    = "https://appleid.apple.com"
	appleClientID  = "com.example.trocarta"
	googleClientID = "web.apps.example.com"
	defaultSubject = "subject-001"
	defaultEmail   = "ana@gmail.com"
	// codePrefix and refreshTokenPrefix are followed by the subject.
	codePrefix         = "code-"
	refreshTokenPrefix = "refresh-"
)

var (
	providerKey     = lo.Must(rsa.GenerateKey(rand.Reader, 2048))
	clientSecretKey = lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
)

// fixture runs the server with the production providers, against a loopback key and token server.
type fixture struct {
	*apitest.Server
	t              *testing.T
	isProviderDown atomic.Bool
	// revokedTokens is appended to by the token server, under mutex.
	revokedTokens []string
	mutex         sync.Mutex
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t}
	keyServer := &oidctest.Server{PublicKeys: []oidctest.PublicKey{{PublicKey: providerKey.Public(), KeyID: "key", Algorithm: "RS256"}}}
	mux := http.NewServeMux()
	mux.Handle("GET /auth/keys", http.StripPrefix("/auth", keyServer))
	mux.HandleFunc("POST /auth/token", f.serveToken)
	mux.HandleFunc("POST /auth/revoke", f.serveRevocation)
	providerServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		switch {
		case f.isProviderDown.Load():
			writer.WriteHeader(http.StatusServiceUnavailable)
		case request.Method == http.MethodPost && !f.hasClientCredentials(request):
			http.Error(writer, `{"error":"invalid_client"}`, http.StatusBadRequest)
		default:
			mux.ServeHTTP(writer, request)
		}
	}))
	t.Cleanup(providerServer.Close)

	keyFile := filepath.Join(t.TempDir(), "key.p8")
	keyBlock := pem.Block{Type: "PRIVATE KEY", Bytes: lo.Must(x509.MarshalPKCS8PrivateKey(clientSecretKey))}
	require.NoError(t, os.WriteFile(keyFile, pem.EncodeToMemory(&keyBlock), 0o600))
	config := app.SignInConfig{
		Apple:  apple.Config{ClientID: appleClientID, TeamID: "TEAM", KeyID: "KEY", PrivateKeyFile: keyFile, URL: providerServer.URL},
		Google: google.Config{ClientIDs: []string{"other.apps.example.com", googleClientID}, KeysURL: providerServer.URL + "/auth/keys"},
	}
	f.Server = apitest.StartServer(t, func(_ *app.Config, dependencies *app.Dependencies) {
		dependencies.IdentityProviders = lo.Must(config.BuildProviders(t.Context(), dependencies.Clock))
	})
	return f
}

func (f *fixture) hasClientCredentials(request *http.Request) bool {
	secret, err := jwt.Parse(request.PostFormValue("client_secret"), func(*jwt.Token) (any, error) { return clientSecretKey.Public(), nil },
		jwt.WithIssuer("TEAM"), jwt.WithSubject(appleClientID), jwt.WithAudience(appleIssuer), jwt.WithExpirationRequired(), jwt.WithTimeFunc(f.Clock.Now))
	return err == nil && secret.Header["kid"] == "KEY" && request.PostFormValue("client_id") == appleClientID
}

func (f *fixture) serveToken(writer http.ResponseWriter, request *http.Request) {
	subject, isValid := strings.CutPrefix(request.PostFormValue("code"), codePrefix)
	if !isValid || request.PostFormValue("grant_type") != "authorization_code" {
		http.Error(writer, `{"error":"invalid_grant"}`, http.StatusBadRequest)
		return
	}
	idToken := f.signToken(jwt.MapClaims{"iss": appleIssuer, "aud": appleClientID, "sub": subject})
	lo.Must0(json.NewEncoder(writer).Encode(map[string]string{"refresh_token": refreshTokenPrefix + subject, "id_token": idToken}))
}

func (f *fixture) serveRevocation(_ http.ResponseWriter, request *http.Request) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.revokedTokens = append(f.revokedTokens, request.PostFormValue("token"))
}

// runRevocations runs the job and returns every token that Apple has revoked so far.
func (f *fixture) runRevocations() []string {
	require.NoError(f.t, f.App.PlatformAuth.RevokeDueAppleTokens(f.t.Context()))
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.revokedTokens
}

func (f *fixture) signToken(overrides ...jwt.MapClaims) string {
	claims := jwt.MapClaims{"sub": defaultSubject, "email": defaultEmail, "email_verified": true, "jti": rand.Text(), "exp": f.Clock.Now().Add(time.Hour).Unix()}
	for _, override := range overrides {
		maps.Copy(claims, override)
	}
	return oidctest.SignIDToken(providerKey, "key", "RS256", string(lo.Must(json.Marshal(claims))))
}

func (f *fixture) createNonce() string {
	return apitest.DecodeBody[api.Nonce](f.NewClient("").Post("/auth/apple/nonce", nil)).Nonce
}

func (f *fixture) buildAppleCredential(overrides jwt.MapClaims) api.AppleCredential {
	nonce := f.createNonce()
	token := f.signToken(jwt.MapClaims{"iss": appleIssuer, "aud": appleClientID, "nonce": auth.HashAppleNonce(nonce)}, overrides)
	return api.AppleCredential{IdentityToken: token, AuthorizationCode: codePrefix + defaultSubject, Nonce: nonce}
}

func (f *fixture) signGoogleToken(overrides jwt.MapClaims) string {
	return f.signToken(jwt.MapClaims{"iss": "https://accounts.google.com", "aud": googleClientID}, overrides)
}

func (f *fixture) postAppleCredential(credential api.AppleCredential) apitest.Response {
	return f.NewClient("").Post("/auth/apple", credential)
}

func (f *fixture) postGoogleToken(token string) apitest.Response {
	return f.NewClient("").Post("/auth/google", api.GoogleCredential{IDToken: token})
}

func (f *fixture) signInWithApple(overrides jwt.MapClaims) apitest.Response {
	return f.postAppleCredential(f.buildAppleCredential(overrides))
}

func (f *fixture) signInWithGoogle(overrides jwt.MapClaims) apitest.Response {
	return f.postGoogleToken(f.signGoogleToken(overrides))
}

func (f *fixture) getSessionUser(response apitest.Response) api.User {
	return apitest.DecodeBody[api.User](f.NewClient(apitest.DecodeBody[api.SessionToken](response).Token).Get("/me"))
}

func (f *fixture) deleteCredentials(userID uuid.UUID) {
	require.NoError(f.t, database.Transact(f.t.Context(), f.App.DB, func(tx *database.Tx) error {
		return f.App.Auth.DeleteUserCredentials(tx, lo.Must(account.LockUser(tx, userID)))
	}))
}

func (f *fixture) countRows(table string) (rowCount int64) {
	require.NoError(f.t, f.App.DB.Table(table).Count(&rowCount).Error)
	return rowCount
}
