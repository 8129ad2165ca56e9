package appstore_test

import (
	"crypto/ecdsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/billing"
	"trocarta/server/internal/provider/appstore"
)

const (
	bundleID      = "com.trocarta.app"
	productID     = "trocarta_pro_monthly"
	transactionID = "2000000123456789"
)

// fixture is a loopback App Store with one subscription, whose fields a test changes.
type fixture struct {
	t                    *testing.T
	config               appstore.Config
	chain                chain
	apiKey               *ecdsa.PrivateKey
	expiresAt            time.Time
	transaction, renewal jwt.MapClaims
	status               int
	errorCode            int
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	now := time.Now()
	f := &fixture{t: t, chain: generateChain(t), apiKey: generateKey(t), status: 1, expiresAt: time.UnixMilli(now.AddDate(0, 0, 7).UnixMilli())}
	f.transaction = jwt.MapClaims{
		"originalTransactionId": transactionID, "environment": "Production", "signedDate": now.UnixMilli(),
		"bundleId": bundleID, "productId": productID, "expiresDate": f.expiresAt.UnixMilli(), "offerType": 1,
	}
	f.renewal = jwt.MapClaims{"originalTransactionId": transactionID, "environment": "Production", "signedDate": now.UnixMilli(), "autoRenewStatus": 1}

	mux := http.NewServeMux()
	mux.HandleFunc("GET /{environment}/inApps/v1/subscriptions/"+transactionID, f.serveStatuses)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	keyDER, err := x509.MarshalPKCS8PrivateKey(f.apiKey)
	require.NoError(t, err)
	f.config = appstore.Config{
		BundleID: bundleID, ProductIDs: []string{productID}, IssuerID: "issuer", KeyID: "key",
		PrivateKeyFile:      writeTemporaryFile(t, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
		RootCertificateFile: writeTemporaryFile(t, f.chain.root.certificate.Raw),
		ProductionURL:       server.URL + "/Production", SandboxURL: server.URL + "/Sandbox",
	}
	return f
}

func writeTemporaryFile(t *testing.T, content []byte) string {
	path := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

func (f *fixture) isAuthorized(request *http.Request) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return &f.apiKey.PublicKey, nil },
		jwt.WithIssuer("issuer"), jwt.WithAudience("appstoreconnect-v1"), jwt.WithExpirationRequired())
	return err == nil && token.Header["kid"] == "key" && claims["bid"] == bundleID
}

func (f *fixture) serveStatuses(writer http.ResponseWriter, request *http.Request) {
	if !f.isAuthorized(request) || request.PathValue("environment") != f.renewal["environment"] {
		writer.WriteHeader(http.StatusUnauthorized)
		return
	}
	type object = map[string]any
	body := object{"data": []object{{"lastTransactions": []object{
		{"originalTransactionId": "another subscription", "status": 1},
		{
			"originalTransactionId": transactionID, "status": f.status,
			"signedTransactionInfo": f.signReceipt(), "signedRenewalInfo": f.chain.signClaims(f.t, f.renewal),
		},
	}}}}
	if f.errorCode != 0 {
		writer.WriteHeader(f.errorCode / 10000)
		body = object{"errorCode": f.errorCode}
	}
	assert.NoError(f.t, json.NewEncoder(writer).Encode(body))
}

func (f *fixture) signReceipt() string { return f.chain.signClaims(f.t, f.transaction) }

func (f *fixture) newVerifier() *appstore.Verifier {
	verifier, err := appstore.NewVerifier(f.config, time.Now)
	require.NoError(f.t, err)
	return verifier
}

func (f *fixture) verifyReceipt(receipt string) (billing.Subscription, error) {
	return f.newVerifier().VerifyReceipt(f.t.Context(), receipt)
}
