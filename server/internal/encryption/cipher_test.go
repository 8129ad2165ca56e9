package encryption_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"trocarta/server/internal/encryption"
)

func createCipher(t *testing.T, keyByte byte) *encryption.Cipher {
	cipher, err := encryption.NewCipher(bytes.Repeat([]byte{keyByte}, encryption.KeySize))
	require.NoError(t, err)
	return cipher
}

func TestDecryptReturnsEncryptedText(t *testing.T) {
	cipher := createCipher(t, 1)
	expected := "¿Mañana a las 18:30?"

	actual, err := cipher.DecryptText(cipher.EncryptText(expected))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestEqualTextsHaveDifferentCiphertexts(t *testing.T) {
	cipher := createCipher(t, 1)

	first, second := cipher.EncryptText("hola"), cipher.EncryptText("hola")

	assert.NotEqual(t, first, second)
}

func TestDecryptRejectsAnotherKeysCiphertext(t *testing.T) {
	ciphertext := createCipher(t, 1).EncryptText("hola")

	_, err := createCipher(t, 2).Decrypt(ciphertext)

	assert.Error(t, err)
}

func TestHashDependsOnKey(t *testing.T) {
	assert.NotEqual(t, createCipher(t, 1).HashText("hola"), createCipher(t, 2).HashText("hola"))
}
