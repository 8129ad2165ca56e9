package publicpage

import (
	"errors"
	"net/http"
	"strconv"
	"strings"

	"github.com/labstack/echo/v5"

	"trocarta/server/internal/apperror"
)

const (
	stepEmail = "email"
	stepCode  = "code"
	stepDone  = "done"
)

// formErrorStatuses holds the errors that the templates explain, by error code.
var formErrorStatuses = map[string]int{
	"invalid_input": http.StatusBadRequest,
	"invalid_code":  http.StatusBadRequest,
	"rate_limited":  http.StatusTooManyRequests,
	"unavailable":   http.StatusServiceUnavailable,
}

type deletionForm struct {
	Step      string
	Email     string
	ErrorCode string
}

// submitDeletionForm needs no CSRF token: it uses no cookie, and the mailed code is the only authority.
func (p Pages) submitDeletionForm(c *echo.Context) error {
	ctx, email := c.Request().Context(), c.FormValue("email")
	if c.FormValue("step") == stepCode {
		if err := p.Deleter.DeleteAccountByCode(ctx, email, strings.TrimSpace(c.FormValue("code"))); err != nil {
			return p.renderFormError(c, deletionForm{Step: stepCode, Email: email}, err)
		}
		return p.renderPage(c, http.StatusOK, deletionPage, deletionForm{Step: stepDone})
	}
	if err := p.Auth.SendDeletionCode(ctx, email, getLanguage(c)); err != nil {
		return p.renderFormError(c, deletionForm{Step: stepEmail, Email: email}, err)
	}
	return p.renderPage(c, http.StatusOK, deletionPage, deletionForm{Step: stepCode, Email: email})
}

// renderFormError shows the form again with err explained. It returns an unexpected err unchanged.
func (p Pages) renderFormError(c *echo.Context, form deletionForm, err error) error {
	form.ErrorCode = apperror.GetCode(err)
	status, isExpected := formErrorStatuses[form.ErrorCode]
	if !isExpected {
		return err
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok && appError.RetryAfter > 0 {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(appError.RetryAfter.Seconds())+1))
	}
	return p.renderPage(c, status, deletionPage, form)
}
