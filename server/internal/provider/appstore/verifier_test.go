package appstore_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/api"
	"trocarta/server/internal/apitest"
	"trocarta/server/internal/billing"
	"trocarta/server/internal/provider/appstore"
)

func TestVerifyReceiptReadsTrial(t *testing.T) {
	f := newFixture(t)
	expected := billing.Subscription{
		PurchaseID: "Production:" + transactionID, Token: "Production:" + transactionID, ProductID: productID,
		BillingAccountID: uuid.New(), Status: billing.StatusActive, ExpiresAt: f.expiresAt, IsTrial: true, WillRenew: true,
	}
	f.transaction["appAccountToken"], f.transaction["offerDiscountType"] = expected.BillingAccountID, "FREE_TRIAL"

	actual, err := f.verifyReceipt(f.signReceipt())

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestPaidIntroductoryOfferIsNotTrial(t *testing.T) {
	f := newFixture(t)
	f.transaction["offerDiscountType"] = "PAY_UP_FRONT"

	actual, err := f.verifyReceipt(f.signReceipt())

	require.NoError(t, err)
	assert.False(t, actual.IsTrial)
}

func TestVerifyReceiptRefusesForgedReceipt(t *testing.T) {
	for name, forgeReceipt := range map[string]func(f *fixture, forged chain) string{
		"fake store JSON": func(*fixture, chain) string { return `{"purchaseId":"1","productId":"trocarta_pro_monthly"}` },
		"untrusted root":  func(f *fixture, _ chain) string { return generateChain(f.t).signClaims(f.t, f.transaction) },
		"another key": func(f *fixture, forged chain) string {
			return signToken(f.t, forged.newToken(jwt.SigningMethodES256, f.transaction), generateKey(f.t))
		},
		"algorithm none": func(f *fixture, forged chain) string {
			return signToken(f.t, forged.newToken(jwt.SigningMethodNone, f.transaction), jwt.UnsafeAllowNoneSignatureType)
		},
		"no x5c header": func(f *fixture, forged chain) string {
			return signToken(f.t, jwt.NewWithClaims(jwt.SigningMethodES256, f.transaction), forged.leaf.key)
		},
		"leaf without OID": func(f *fixture, forged chain) string {
			forged.leaf = issueCertificate(f.t, forged.intermediate, unrelatedOID, false)
			return forged.signClaims(f.t, f.transaction)
		},
		"intermediate without OID": func(f *fixture, forged chain) string {
			forged.intermediate = issueCertificate(f.t, forged.root, unrelatedOID, true)
			forged.leaf = issueCertificate(f.t, forged.intermediate, leafOID, false)
			return forged.signClaims(f.t, f.transaction)
		},
		"leaf not issued by the intermediate": func(f *fixture, forged chain) string {
			forged.leaf = issueCertificate(f.t, forged.root, leafOID, false)
			return forged.signClaims(f.t, f.transaction)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			_, err := f.verifyReceipt(forgeReceipt(f, f.chain))

			assert.ErrorIs(t, err, billing.ErrInvalidReceipt)
		})
	}
}

func TestVerifyReceiptRefusesUnexpectedField(t *testing.T) {
	for name, testCase := range map[string]struct {
		field string
		value any
	}{
		"another app":                     {"bundleId", "com.example.other"},
		"another product":                 {"productId", "coins"},
		"sandbox":                         {"environment", "Sandbox"},
		"local testing":                   {"environment", "Xcode"},
		"signed after certificate expiry": {"signedDate", time.Now().AddDate(2, 0, 0).UnixMilli()},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.transaction[testCase.field] = testCase.value

			_, err := f.verifyReceipt(f.signReceipt())

			assert.ErrorIs(t, err, billing.ErrInvalidReceipt)
		})
	}
}

func TestAllowedSandboxReceiptIsConfirmedWithSandboxHost(t *testing.T) {
	f := newFixture(t)
	f.config.IsSandboxAllowed = true
	f.transaction["environment"], f.renewal["environment"] = "Sandbox", "Sandbox"

	actual, err := f.verifyReceipt(f.signReceipt())

	require.NoError(t, err)
	assert.Equal(t, billing.StatusActive, actual.Status)
}

func TestStatusEndpointOverridesValidReceipt(t *testing.T) {
	for name, status := range map[string]int{"expired": 2, "billing retry": 3, "revoked": 5, "unknown": 99} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.status = status

			actual, err := f.verifyReceipt(f.signReceipt())

			require.NoError(t, err)
			assert.Equal(t, billing.StatusEnded, actual.Status)
		})
	}
}

func TestGracePeriodExtendsExpiry(t *testing.T) {
	f := newFixture(t)
	expected := f.expiresAt.AddDate(0, 0, 16)
	f.status, f.renewal["gracePeriodExpiresDate"] = 4, expected.UnixMilli()

	actual, err := f.verifyReceipt(f.signReceipt())

	require.NoError(t, err)
	assert.Equal(t, billing.StatusActive, actual.Status)
	assert.Equal(t, expected, actual.ExpiresAt)
}

func TestUnknownTransactionIsRefused(t *testing.T) {
	f := newFixture(t)
	f.errorCode = 4040010

	_, err := f.verifyReceipt(f.signReceipt())

	assert.ErrorIs(t, err, billing.ErrInvalidReceipt)
}

func TestRetryableErrorIsNotRefusal(t *testing.T) {
	for _, errorCode := range []int{4040002, 4290000, 5000001} {
		t.Run(strconv.Itoa(errorCode), func(t *testing.T) {
			f := newFixture(t)
			f.errorCode = errorCode

			_, err := f.verifyReceipt(f.signReceipt())

			require.Error(t, err)
			assert.NotErrorIs(t, err, billing.ErrInvalidReceipt)
		})
	}
}

func TestStatusResponseMustBeSignedByTrustedChain(t *testing.T) {
	f := newFixture(t)
	receipt := f.signReceipt()
	f.chain = generateChain(t)

	_, err := f.verifyReceipt(receipt)

	assert.ErrorContains(t, err, "verify the status response")
}

func TestNewVerifierNamesInvalidRootFile(t *testing.T) {
	f := newFixture(t)
	f.config.RootCertificateFile = f.config.PrivateKeyFile

	_, err := appstore.NewVerifier(f.config, time.Now)

	assert.ErrorContains(t, err, "APP_STORE_ROOT_CERTIFICATE_FILE")
}

func TestForgedReceiptGrantsNothing(t *testing.T) {
	f := newFixture(t)
	user := apitest.StartServer(t, apitest.WithStoreVerifier(billing.StoreAppStore, f.newVerifier())).CreateUser()

	user.SubmitPurchase(billing.StoreAppStore, generateChain(t).signClaims(t, f.transaction)).AssertError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)

	assert.False(t, user.GetMe().IsPro)
}

func TestReceiptSignedBeforeRefundRevokesPro(t *testing.T) {
	f := newFixture(t)
	user := apitest.StartServer(t, apitest.WithStoreVerifier(billing.StoreAppStore, f.newVerifier())).CreateUser()
	receipt := f.signReceipt()
	require.True(t, apitest.DecodeBody[api.User](user.SubmitPurchase(billing.StoreAppStore, receipt)).IsPro)
	f.transaction["revocationDate"] = time.Now().UnixMilli()

	user.SubmitPurchase(billing.StoreAppStore, receipt).AssertError(http.StatusConflict, api.ErrorCodePurchaseExpired)

	assert.False(t, user.GetMe().IsPro)
}
