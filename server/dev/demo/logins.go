package demo

import "trocarta/server/internal/geo"

// Login is a test account. Its code is at /dev/sign-in-code, like any other account's.
type Login struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	IsPro       bool   `json:"isPro"`
	Description string `json:"description"`

	position     geo.Point
	gameIDs      []string
	folderNames  []string
	cardCount    int
	listingCount int
}

var Logins = []Login{
	{
		Email: "marta@trocarta.test", DisplayName: "Marta", Description: "A full collection, open trades and a history",
		position: geo.Point{Lat: 40.42, Lng: -3.70}, gameIDs: []string{"pokemon", "magic", "yugioh", "lorcana", "onepiece"},
		folderNames: []string{"Para cambiar", "Favoritas"}, cardCount: 150, listingCount: 4,
	},
	{
		Email: "lucia@trocarta.test", DisplayName: "Lucía", IsPro: true, Description: "Many listings and reviews; meets Marta within the hour",
		position: geo.Point{Lat: 40.41, Lng: -3.68}, gameIDs: []string{"pokemon", "lorcana", "magic"},
		folderNames: []string{"Base Set", "151", "Commander", "Encantadas", "Repetidas"}, cardCount: 220, listingCount: 14,
	},
	{
		Email: "andres@trocarta.test", DisplayName: "Andrés", Description: "Sent Marta a counteroffer",
		position: geo.Point{Lat: 40.45, Lng: -3.69}, gameIDs: []string{"yugioh", "magic"},
		folderNames: []string{"Clásicas", "Mazo Goat", "Cambios"}, cardCount: 70, listingCount: 6,
	},
	{
		Email: "vale@trocarta.test", DisplayName: "Vale", Description: "Has checked in and waits for Diego",
		position: geo.Point{Lat: 40.41, Lng: -3.71}, gameIDs: []string{"lorcana", "onepiece"},
		folderNames: []string{"Amatista"}, cardCount: 60, listingCount: 6,
	},
	{
		Email: "nico@trocarta.test", DisplayName: "Nico", Description: "Sent Marta a proposal",
		position: geo.Point{Lat: 40.38, Lng: -3.74}, gameIDs: []string{"onepiece", "pokemon"},
		folderNames: []string{"Líderes"}, cardCount: 45, listingCount: 6,
	},
	{
		Email: "carmen@trocarta.test", DisplayName: "Carmen", IsPro: true, Description: "Plays Magic",
		position: geo.Point{Lat: 40.44, Lng: -3.71}, gameIDs: []string{"magic"},
		folderNames: []string{"Modern", "Commander", "Tierras", "Venta"}, cardCount: 80, listingCount: 10,
	},
	{
		Email: "diego@trocarta.test", DisplayName: "Diego", IsPro: true, Description: "Has a check-in to complete with Vale",
		position: geo.Point{Lat: 40.39, Lng: -3.66}, gameIDs: []string{"onepiece", "yugioh", "lorcana"},
		folderNames: []string{"Romance Dawn", "Vintage"}, cardCount: 90, listingCount: 10,
	},
	{
		Email: "javi@trocarta.test", DisplayName: "Javi", Description: "Lives in Getafe",
		position: geo.Point{Lat: 40.31, Lng: -3.73}, gameIDs: []string{"magic", "yugioh"}, cardCount: 35, listingCount: 6,
	},
	{
		Email: "sofia@trocarta.test", DisplayName: "Sofía", Description: "Lives in Alcobendas",
		position: geo.Point{Lat: 40.54, Lng: -3.64}, gameIDs: []string{"lorcana", "pokemon"}, cardCount: 40, listingCount: 6,
	},
	{
		Email: "irene@trocarta.test", DisplayName: "Irene", Description: "Has fewer than three ratings",
		position: geo.Point{Lat: 40.43, Lng: -3.62}, gameIDs: []string{"pokemon", "onepiece"}, cardCount: 25, listingCount: 6,
	},
	{
		Email: "hugo@trocarta.test", DisplayName: "Hugo", Description: "Lives in Alcalá de Henares, over 25 km from Marta",
		position: geo.Point{Lat: 40.48, Lng: -3.36}, gameIDs: []string{"yugioh", "pokemon"}, cardCount: 30, listingCount: 6,
	},
	{
		Email: "pablo@trocarta.test", DisplayName: "Pablo", Description: "New, with an empty collection",
		position: geo.Point{Lat: 40.42, Lng: -3.72}, gameIDs: []string{"pokemon"},
	},
}
