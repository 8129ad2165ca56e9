package main

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseStoreConfig(t *testing.T, environment map[string]string) storeConfig {
	config, err := env.ParseAsWithOptions[storeConfig](env.Options{Environment: environment})
	require.NoError(t, err)
	return config
}

func TestStoreWithoutSettingsHasNoVerifier(t *testing.T) {
	actual, err := buildStoreVerifiers(t.Context(), parseStoreConfig(t, map[string]string{}))

	require.NoError(t, err)
	assert.Empty(t, actual)
}

func TestIncompleteStoreSettingsFailStartup(t *testing.T) {
	for variable, expected := range map[string]string{
		"APP_STORE_BUNDLE_ID":      "APP_STORE_ROOT_CERTIFICATE_FILE must be set together",
		"GOOGLE_PLAY_PACKAGE_NAME": "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be set together",
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := buildStoreVerifiers(t.Context(), parseStoreConfig(t, map[string]string{variable: "com.trocarta.app"}))

			assert.ErrorContains(t, err, expected)
		})
	}
}
