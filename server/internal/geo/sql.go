package geo

import "fmt"

// BuildDistanceSQL returns GetDistanceMeters as a PostgreSQL expression. The arguments are column names.
func BuildDistanceSQL(fromLat, fromLng, toLat, toLng string) string {
	return fmt.Sprintf(
		"%[5]f * asin(least(1, sqrt(sind((%[3]s - %[1]s) / 2) ^ 2 + cosd(%[1]s) * cosd(%[3]s) * sind((%[4]s - %[2]s) / 2) ^ 2)))",
		fromLat, fromLng, toLat, toLng, 2*EarthRadiusMeters)
}
