package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// Apple's root also signs certificates whose keys developers hold. These extensions mark the App Store's own.
var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload has the fields of a transaction and of renewal information. Dates are Unix milliseconds.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate            int64  `json:"signedDate"`
	Environment           string `json:"environment"`
	OriginalTransactionID string `json:"originalTransactionId"`

	BundleID          string `json:"bundleId"`
	ProductID         string `json:"productId"`
	AppAccountToken   string `json:"appAccountToken"`
	OfferDiscountType string `json:"offerDiscountType"`
	ExpiresDate       int64  `json:"expiresDate"`
	RevocationDate    int64  `json:"revocationDate"`

	AutoRenewStatus        int   `json:"autoRenewStatus"`
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

// verifyJWS checks the signature, and the certificate chain as of the payload's signedDate.
func verifyJWS(jws string, roots *x509.CertPool) (*signedPayload, error) {
	var payload signedPayload
	_, err := jwt.ParseWithClaims(jws, &payload, func(token *jwt.Token) (any, error) {
		leaf, err := verifyChain(token.Header["x5c"], roots, time.UnixMilli(payload.SignedDate))
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err != nil {
		return nil, err
	}
	return &payload, nil
}

// verifyChain returns the leaf certificate. It ignores the root that x5cHeader supplies.
func verifyChain(x5cHeader any, roots *x509.CertPool, signedAt time.Time) (*x509.Certificate, error) {
	entries, _ := x5cHeader.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	leaf, err := parseCertificate(entries[0], leafOID)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseCertificate(entries[1], intermediateOID)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots: roots, Intermediates: intermediates, CurrentTime: signedAt, KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(chains, func(chain []*x509.Certificate) bool { return len(chain) == chainLength }) {
		return nil, errors.New("the intermediate certificate did not issue the leaf")
	}
	return leaf, nil
}

func parseCertificate(x5cEntry any, requiredOID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	text, _ := x5cEntry.(string)
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(requiredOID) }) {
		return nil, fmt.Errorf("extension %s is missing", requiredOID)
	}
	return certificate, nil
}
