package appstore_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID    = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 1, 2}
)

type identity struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

type chain struct{ leaf, intermediate, root *identity }

func generateKey(t *testing.T) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// issueCertificate self-signs when issuer is nil. The certificate is valid for a year either side of now.
func issueCertificate(t *testing.T, issuer *identity, oid asn1.ObjectIdentifier, isCA bool) *identity {
	key := generateKey(t)
	template := &x509.Certificate{
		Subject: pkix.Name{CommonName: rand.Text()}, NotBefore: time.Now().AddDate(-1, 0, 0), NotAfter: time.Now().AddDate(1, 0, 0),
		IsCA: isCA, BasicConstraintsValid: true, ExtraExtensions: []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &identity{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, &key.PublicKey, issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &identity{certificate, key}
}

func generateChain(t *testing.T) chain {
	root := issueCertificate(t, nil, unrelatedOID, true)
	intermediate := issueCertificate(t, root, intermediateOID, true)
	return chain{leaf: issueCertificate(t, intermediate, leafOID, false), intermediate: intermediate, root: root}
}

func (c chain) newToken(method jwt.SigningMethod, claims jwt.MapClaims) *jwt.Token {
	token := jwt.NewWithClaims(method, claims)
	encodeBase64 := base64.StdEncoding.EncodeToString
	token.Header["x5c"] = []string{encodeBase64(c.leaf.certificate.Raw), encodeBase64(c.intermediate.certificate.Raw), encodeBase64(c.root.certificate.Raw)}
	return token
}

func (c chain) signClaims(t *testing.T, claims jwt.MapClaims) string {
	return signToken(t, c.newToken(jwt.SigningMethodES256, claims), c.leaf.key)
}

func signToken(t *testing.T, token *jwt.Token, key any) string {
	jws, err := token.SignedString(key)
	require.NoError(t, err)
	return jws
}
