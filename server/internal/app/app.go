// Package app wires the server together. Both entry points and the tests call New.
package app

import (
	"context"
	"errors"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"

	"trocarta/server/internal/account"
	"trocarta/server/internal/accountdata"
	"trocarta/server/internal/auth"
	"trocarta/server/internal/billing"
	"trocarta/server/internal/catalog"
	"trocarta/server/internal/catalogsync"
	"trocarta/server/internal/chat"
	"trocarta/server/internal/collectionsync"
	"trocarta/server/internal/database"
	"trocarta/server/internal/encryption"
	"trocarta/server/internal/events"
	"trocarta/server/internal/httpapi"
	"trocarta/server/internal/importer"
	"trocarta/server/internal/jobrun"
	"trocarta/server/internal/listing"
	"trocarta/server/internal/match"
	"trocarta/server/internal/moderation"
	"trocarta/server/internal/notification"
	"trocarta/server/internal/photo"
	"trocarta/server/internal/publicpage"
	"trocarta/server/internal/rating"
	"trocarta/server/internal/realtime"
	"trocarta/server/internal/safezone"
	"trocarta/server/internal/stats"
	"trocarta/server/internal/trade"
	"trocarta/server/internal/watchlist"
)

type App struct {
	Config
	Dependencies
	DB       *gorm.DB
	Router   *echo.Echo
	Realtime *realtime.Server

	Accounts       *account.Service
	Auth           *auth.Service
	PlatformAuth   *auth.PlatformService
	Billing        *billing.Service
	Inventory      *listing.Inventory
	Listings       *listing.Service
	Watchlist      *watchlist.Service
	WatchAlerts    *watchlist.AlertService
	Matches        *match.Service
	Photos         *photo.Service
	CollectionSync *collectionsync.Service
	Imports        *importer.Service
	AccountData    *accountdata.Service
	Exporter       *accountdata.Exporter
	Deleter        *accountdata.Deleter
	Catalog        *catalog.Service
	CatalogSync    *catalogsync.Service
	Stats          *stats.Service
	Jobs           *jobrun.Runner
	SafeZones      *safezone.Service
	Notifications  *notification.Service
	Pushes         *notification.PushService
	Chat           *chat.Service
	Trades         *trade.Service
	Ratings        *rating.Service
	Moderation     *moderation.Service
}

// New migrates the database and builds the services. The caller calls Close.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	db, err := database.OpenMigrated(ctx, config.Database.URL, config.Database.MaxConnectionCount, dependencies.Clock)
	if err != nil {
		return nil, err
	}
	app := &App{Config: config, Dependencies: dependencies, DB: db}
	if err := app.initialize(ctx); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func (a *App) Close() error { return database.Close(a.DB) }

func (a *App) initialize(ctx context.Context) error {
	if err := a.wireServices(); err != nil {
		return err
	}
	if err := a.Catalog.EnsureStarterCatalog(ctx); err != nil {
		return err
	}
	return a.wireRouter()
}

func (a *App) wireServices() error {
	cipher, err := encryption.NewCipher(a.EncryptionKey[:])
	if err != nil {
		return err
	}
	publisher := events.NewPublisher(a.DB, a.Logger)

	a.Photos, err = photo.NewService(a.DB, cipher, a.PhotoDirectory, a.Clock, a.Logger)
	if err != nil {
		return err
	}
	a.Accounts = account.NewService(a.DB, cipher, a.Clock)
	a.Catalog = catalog.NewService(a.DB, a.Clock, catalog.WithRestrictions(a.CatalogRestrictions))
	a.CatalogSync = catalogsync.NewService(a.DB, a.Catalog, a.Clock)
	a.Stats = stats.NewService(a.DB, a.Catalog, a.Clock)
	a.Jobs = jobrun.NewRunner(a.DB, a.Clock)
	a.Auth = auth.NewService(a.DB, a.Clock, cipher, a.JWTSecret[:], a.Mailer, a.Accounts, publisher)
	a.PlatformAuth = auth.NewPlatformService(a.Auth, a.IdentityProviders, a.Logger)
	a.Billing = billing.NewService(a.DB, cipher, a.StoreVerifiers, listing.UpdateOwnerBoosts, a.Clock, a.Logger)
	a.Inventory = listing.NewInventory(publisher, a.Clock)
	a.SafeZones = safezone.NewService(a.DB)
	a.Pushes = notification.NewPushService(a.DB, cipher, a.PushSender, a.Clock, a.Logger)
	a.Notifications = notification.NewService(a.DB, a.Catalog, a.Pushes, publisher, a.Clock)
	a.Chat = chat.NewService(a.DB, cipher, a.Notifications, publisher)
	a.Trades = trade.NewService(a.DB, a.Inventory, a.Chat, a.Notifications, publisher, a.Clock, a.Logger)
	a.Ratings = rating.NewService(a.DB, a.Notifications, a.Clock)
	a.Moderation = moderation.NewService(a.DB, a.Clock, a.Trades.SweepUserTrades)
	a.Listings = listing.NewService(a.DB, a.Catalog, a.Clock, a.Trades.SweepUserTrades)
	a.Watchlist = watchlist.NewService(a.DB, a.Catalog, a.Listings, a.Clock)
	a.WatchAlerts = watchlist.NewAlertService(a.DB, a.Notifications, a.Clock, a.Logger)
	a.Listings.AddPublicationHook(a.WatchAlerts.QueueAlerts)
	a.Matches = match.NewService(a.DB, a.Listings, a.Clock)
	a.CollectionSync = collectionsync.NewService(a.DB, a.Catalog, a.Inventory, a.Clock, a.Trades.SweepUserTrades)
	a.Imports = importer.NewService(a.DB, a.Catalog, a.Inventory, a.Clock, a.Trades.SweepUserTrades)
	a.AccountData = accountdata.NewService(a.DB, a.Clock, a.Accounts)
	a.Exporter = accountdata.NewExporter(a.DB, cipher, a.Clock)
	a.Deleter = accountdata.NewDeleter(a.DB, a.Accounts, a.Auth, a.Trades, a.Photos, publisher, a.Clock)
	return nil
}

func (a *App) wireRouter() error {
	handlers := httpapi.Handlers{
		HealthHandlers:       httpapi.HealthHandlers{DB: a.DB},
		CatalogHandlers:      httpapi.CatalogHandlers{Catalog: a.Catalog},
		StatsHandlers:        httpapi.StatsHandlers{Stats: a.Stats},
		AuthHandlers:         httpapi.AuthHandlers{Auth: a.Auth},
		CollectionHandlers:   httpapi.CollectionHandlers{CollectionSync: a.CollectionSync},
		ImportHandlers:       httpapi.ImportHandlers{Imports: a.Imports},
		ListingHandlers:      httpapi.ListingHandlers{Listings: a.Listings, Clock: a.Clock},
		AccountHandlers:      httpapi.AccountHandlers{Accounts: a.Accounts, AccountData: a.AccountData, Exporter: a.Exporter, Clock: a.Clock},
		DeletionHandlers:     httpapi.DeletionHandlers{Deleter: a.Deleter},
		AboutHandlers:        httpapi.AboutHandlers{OperatorName: a.Operator.Name, SupportEmail: a.Operator.SupportEmail},
		WatchlistHandlers:    httpapi.WatchlistHandlers{Watchlist: a.Watchlist, Matches: a.Matches, Clock: a.Clock},
		SafeZoneHandlers:     httpapi.SafeZoneHandlers{SafeZones: a.SafeZones},
		TradeHandlers:        httpapi.TradeHandlers{Trades: a.Trades, Ratings: a.Ratings, Catalog: a.Catalog, Clock: a.Clock},
		NotificationHandlers: httpapi.NotificationHandlers{Notifications: a.Notifications, Pushes: a.Pushes, Clock: a.Clock},
		ChatHandlers:         httpapi.ChatHandlers{Chats: a.Chat},
		RatingHandlers:       httpapi.RatingHandlers{Ratings: a.Ratings, Clock: a.Clock},
		ModerationHandlers:   httpapi.ModerationHandlers{Moderation: a.Moderation, Clock: a.Clock},
	}
	handlers.BillingHandlers = httpapi.BillingHandlers{Billing: a.Billing, Account: handlers.AccountHandlers}
	handlers.PlatformSignInHandlers = httpapi.PlatformSignInHandlers{PlatformAuth: a.PlatformAuth}
	handlers.PhotoHandlers = httpapi.PhotoHandlers{Photos: a.Photos, Account: handlers.AccountHandlers}
	router, err := httpapi.NewRouter(handlers, httpapi.RouterConfig{
		Auth: a.Auth, Clock: a.Clock, Logger: a.Logger, IsOriginAllowed: a.IsOriginAllowed,
		TrustedProxies: a.Protection.TrustedProxies, IsRateLimitEnabled: a.Protection.IsRateLimitEnabled,
	})
	if err != nil {
		return err
	}
	a.Realtime, err = realtime.NewServer(realtime.Config{
		Auth: a.Auth, Chats: a.Chat, Trades: a.Trades, Notifications: a.Notifications,
		Clock: a.Clock, Logger: a.Logger, IsOriginAllowed: a.IsOriginAllowed,
	})
	if err != nil {
		return err
	}
	router.GET("/socket.io/*", echo.WrapHandler(a.Realtime))
	publicpage.Pages{OperatorName: a.Operator.Name, SupportEmail: a.Operator.SupportEmail, Auth: a.Auth, Deleter: a.Deleter}.RegisterRoutes(router)
	a.Router = router
	return nil
}
