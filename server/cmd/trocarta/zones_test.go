package main

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"trocarta/server/internal/database/databasetest"
	"trocarta/server/internal/safezone"
)

const zoneCSV = "sitio,y,x\nPlaza Norte,40.54,-3.61\n"

func importZoneCSV(t *testing.T, content string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "zones.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return runCommand(t, "zones", "import", "--category=mall", "--name-column=sitio", "--lat-column=y", "--lng-column=x", path)
}

func listStoredZones(t *testing.T) []safezone.Zone {
	t.Helper()
	var zones []safezone.Zone
	require.NoError(t, runWithDatabase(t.Context(), func(db *gorm.DB) error { return db.Order("place_ref").Find(&zones).Error }))
	return zones
}

func TestZonesImportIsIdempotent(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	_, err := importZoneCSV(t, zoneCSV)
	require.NoError(t, err)
	expected := listStoredZones(t)
	require.Len(t, expected, 1)

	_, err = importZoneCSV(t, zoneCSV)

	require.NoError(t, err)
	assert.Equal(t, expected, listStoredZones(t))
}

func TestZonesImportSavesValidRowsAndReportsBadOnes(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))

	actual, err := importZoneCSV(t, zoneCSV+"Xanadú,,-3.92\n")

	require.ErrorContains(t, err, `zones.csv: line 3: latitude "" is not a number of degrees`)
	assert.Contains(t, actual, "1 zones saved, 0 rejected by the moderator, 1 bad rows")
}

func TestZonesImportDoesNotReviveRejectedZone(t *testing.T) {
	contents := map[string]string{"unchanged": zoneCSV, "renamed and moved 11 m": "sitio,y,x\nPlaza Norte 2,40.5401,-3.61\n"}
	for name, content := range contents {
		t.Run(name, func(t *testing.T) {
			t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
			_, err := importZoneCSV(t, zoneCSV)
			require.NoError(t, err)
			require.NoError(t, runWithDatabase(t.Context(), func(db *gorm.DB) error {
				return db.Exec("UPDATE safe_zones SET approval_state = 'rejected'").Error
			}))
			expected := listStoredZones(t)

			_, err = importZoneCSV(t, content)

			require.NoError(t, err)
			assert.Equal(t, expected, listStoredZones(t))
		})
	}
}

func TestZonesImportRejectsUnknownCategory(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))

	_, err := runCommand(t, "zones", "import", "--category=bar", os.DevNull)

	require.ErrorContains(t, err, `category "bar" is not one of [store mall police library]`)
}

func TestZonesImportReadsReferenceFiles(t *testing.T) {
	directory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	if directory == "" {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))
	files := []struct {
		name          string
		flags         []string
		expectedCount int
	}{
		{"madrid-police.geojson", []string{"--category=police", "--name-column=NOMBRE"}, 34},
		{"chile-police.geojson", []string{"--category=police", "--name-column=nombre"}, 929},
		{"bogota-malls.csv", []string{"--category=mall", "--name-column=NAME", "--lat-column=LATITUD", "--lng-column=LONGITUD"}, 42},
	}
	for _, file := range files {
		path := filepath.Join(directory, "places", file.name)

		actual, err := runCommand(t, append([]string{"zones", "import", path}, file.flags...)...)

		require.NoError(t, err)
		assert.Contains(t, actual, fmt.Sprintf(": %d zones saved", file.expectedCount))
	}
}

func TestZonesImportRejectsFileWithoutRows(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.CreateDatabase(t))

	_, err := importZoneCSV(t, "sitio,y,x\n")

	require.ErrorContains(t, err, "zones.csv has no rows")
}
