// Package publicpage serves the HTML pages that the app stores require: terms, privacy and account deletion.
package publicpage

import (
	"bytes"
	"embed"
	"html/template"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"trocarta/server/internal/accountdata"
	"trocarta/server/internal/auth"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"

const (
	termsPage    = "terms"
	privacyPage  = "privacy"
	deletionPage = "delete-account"
)

var pageNames = []string{termsPage, privacyPage, deletionPage}

//go:embed templates
var templateFiles embed.FS

// templates is keyed by language and page name, such as "es/terms".
var templates = parseTemplates()

type Pages struct {
	OperatorName string
	SupportEmail string
	Auth         *auth.Service
	Deleter      *accountdata.Deleter
}

type pageData struct {
	Name         string
	Language     string
	OperatorName string
	SupportEmail string
	Form         deletionForm
}

func (p Pages) RegisterRoutes(router *echo.Echo) {
	for _, name := range pageNames {
		router.GET("/"+name, func(c *echo.Context) error {
			return p.renderPage(c, http.StatusOK, name, deletionForm{Step: stepEmail})
		})
	}
	router.POST("/"+deletionPage, p.submitDeletionForm)
}

func parseTemplates() map[string]*template.Template {
	templatesByKey := map[string]*template.Template{}
	for _, language := range []string{"es", "en"} {
		for _, name := range pageNames {
			key := language + "/" + name
			templatesByKey[key] = template.Must(template.ParseFS(templateFiles,
				"templates/layout.html", "templates/style.css", "templates/"+language+"/shared.html", "templates/"+key+".html"))
		}
	}
	return templatesByKey
}

func (p Pages) renderPage(c *echo.Context, status int, name string, form deletionForm) error {
	data := pageData{Name: name, Language: getLanguage(c), OperatorName: p.OperatorName, SupportEmail: p.SupportEmail, Form: form}
	var body bytes.Buffer
	if err := templates[data.Language+"/"+name].Execute(&body, data); err != nil {
		return err
	}
	c.Response().Header().Set(echo.HeaderContentSecurityPolicy, contentSecurityPolicy)
	return c.HTMLBlob(status, body.Bytes())
}

// getLanguage reads the lang parameter, else the browser's first language. The default is Spanish.
func getLanguage(c *echo.Context) string {
	if strings.HasPrefix(c.QueryParamOr("lang", c.Request().Header.Get("Accept-Language")), "en") {
		return "en"
	}
	return "es"
}
