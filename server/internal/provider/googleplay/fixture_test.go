package googleplay_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/billing"
	"trocarta/server/internal/provider/googleplay"
)

const (
	productID     = "trocarta_pro_monthly"
	purchaseToken = "abcdefgh.AO-J1Ox_secret"
	purchasesPath = "/androidpublisher/v3/applications/com.trocarta.app/purchases"
)

type object = map[string]any

var getServiceAccountKey = sync.OnceValue(func() *rsa.PrivateKey { return lo.Must(rsa.GenerateKey(rand.Reader, 2048)) })

// fixture is a loopback Google Play and OAuth server with one purchase, whose fields a test changes.
type fixture struct {
	t                  *testing.T
	server             *httptest.Server
	config             googleplay.Config
	expiresAt          time.Time
	purchase, lineItem object
	responseStatus     int
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, expiresAt: time.Now().UTC().AddDate(0, 0, 7).Truncate(time.Millisecond), responseStatus: http.StatusOK}
	f.lineItem = object{"productId": productID, "expiryTime": f.expiresAt, "autoRenewingPlan": object{"autoRenewEnabled": true}}
	f.purchase = object{
		"subscriptionState": "SUBSCRIPTION_STATE_ACTIVE", "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING", "lineItems": []object{f.lineItem},
	}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", f.serveAccessToken)
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/"+purchaseToken, func(writer http.ResponseWriter, request *http.Request) {
		f.writeAuthorizedResponse(writer, request, f.purchase)
	})
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/"+productID+"/tokens/"+purchaseToken+":acknowledge", func(writer http.ResponseWriter, request *http.Request) {
		f.purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
		f.writeAuthorizedResponse(writer, request, object{})
	})
	f.server = httptest.NewServer(mux)
	t.Cleanup(f.server.Close)
	f.config = googleplay.Config{PackageName: "com.trocarta.app", ProductIDs: []string{productID}, ServiceAccountFile: f.writeServiceAccountFile(), URL: f.server.URL}
	return f
}

func (f *fixture) writeServiceAccountFile() string {
	keyPEM := pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: lo.Must(x509.MarshalPKCS8PrivateKey(getServiceAccountKey()))})
	content, err := json.Marshal(object{"type": "service_account", "client_email": "billing@example.com", "private_key": string(keyPEM), "token_uri": f.server.URL + "/token"})
	require.NoError(f.t, err)
	path := filepath.Join(f.t.TempDir(), "service-account.json")
	require.NoError(f.t, os.WriteFile(path, content, 0o600))
	return path
}

func (f *fixture) serveAccessToken(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return &getServiceAccountKey().PublicKey, nil })
	assert.NoError(f.t, err)
	assert.Equal(f.t, "https://www.googleapis.com/auth/androidpublisher", claims["scope"])
	assert.NoError(f.t, json.NewEncoder(writer).Encode(object{"access_token": "access", "token_type": "Bearer", "expires_in": 3600}))
}

func (f *fixture) writeAuthorizedResponse(writer http.ResponseWriter, request *http.Request, body object) {
	assert.Equal(f.t, "Bearer access", request.Header.Get("Authorization"))
	writer.WriteHeader(f.responseStatus)
	assert.NoError(f.t, json.NewEncoder(writer).Encode(body))
}

func (f *fixture) newVerifier() *googleplay.Verifier {
	verifier, err := googleplay.NewVerifier(f.t.Context(), f.config)
	require.NoError(f.t, err)
	return verifier
}

func (f *fixture) verifyReceipt() (billing.Subscription, error) {
	return f.newVerifier().VerifyReceipt(f.t.Context(), purchaseToken)
}
