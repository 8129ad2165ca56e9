// Package encryption encrypts personal data before it is stored.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
)

const (
	KeySize = 32
	// formatAESGCM is the first byte of a Ciphertext. A nonce, the data and a tag follow.
	formatAESGCM byte = 1
)

// Ciphertext is the only form in which a model holds encrypted data.
type Ciphertext []byte

// Cipher encrypts with AES-256-GCM and hashes with HMAC-SHA-256, under keys derived from one master key.
type Cipher struct {
	aead    cipher.AEAD
	hashKey []byte
}

func NewCipher(masterKey []byte) (*Cipher, error) {
	if len(masterKey) != KeySize {
		return nil, fmt.Errorf("the encryption key has %d bytes, expected %d", len(masterKey), KeySize)
	}
	keys, err := hkdf.Key(sha256.New, masterKey, nil, "trocarta", 2*KeySize)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(keys[:KeySize])
	if err != nil {
		return nil, err
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, err
	}
	return &Cipher{aead: aead, hashKey: keys[KeySize:]}, nil
}

func (c *Cipher) Encrypt(plaintext []byte) Ciphertext {
	return c.aead.Seal([]byte{formatAESGCM}, nil, plaintext, nil)
}

func (c *Cipher) Decrypt(ciphertext Ciphertext) ([]byte, error) {
	if len(ciphertext) == 0 || ciphertext[0] != formatAESGCM {
		return nil, errors.New("the ciphertext has an unknown format byte")
	}
	return c.aead.Open(nil, nil, ciphertext[1:], nil)
}

func (c *Cipher) EncryptText(text string) Ciphertext { return c.Encrypt([]byte(text)) }

func (c *Cipher) DecryptText(ciphertext Ciphertext) (string, error) {
	plaintext, err := c.Decrypt(ciphertext)
	return string(plaintext), err
}

// HashText returns a keyed hash, for finding a row by a value that is not stored in clear.
func (c *Cipher) HashText(text string) []byte {
	mac := hmac.New(sha256.New, c.hashKey)
	mac.Write([]byte(text))
	return mac.Sum(nil)
}
