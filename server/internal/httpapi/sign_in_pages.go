package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"countersign/internal/auth"
	"countersign/internal/page"
)

const signInErrorTitle = "Can’t sign you in"

func (h *handlers) showSignIn(c *gin.Context) {
	request, err := h.Auth.ParseAuthorization(c.Request.Form)
	if err != nil {
		h.renderError(c, signInErrorTitle, err)
		return
	}
	loginHint := c.Query("login_hint")
	if !h.Auth.UsesOIDC() {
		h.renderSignIn(c, http.StatusOK, request, loginHint, "")
		return
	}
	providerURL, err := h.Auth.StartOIDCSignIn(c.Request.Context(), request, loginHint)
	h.followOIDCStep(c, providerURL, err)
}

func (h *handlers) submitSignIn(c *gin.Context) {
	request, err := h.Auth.ParseAuthorization(c.Request.Form)
	if err != nil {
		h.renderError(c, signInErrorTitle, err)
		return
	}
	credentials := auth.Credentials{
		Email:         c.Request.PostForm.Get("email"),
		Password:      c.Request.PostForm.Get("password"),
		ClientAddress: c.ClientIP(),
	}
	redirectURL, err := h.Auth.SignInWithPassword(c.Request.Context(), request, credentials)
	if err != nil {
		refusal, status := prepareErrorResponse(c, err)
		h.renderSignIn(c, status, request, credentials.Email, refusal.Detail)
		return
	}
	c.Redirect(http.StatusSeeOther, redirectURL)
}

func (h *handlers) finishOIDCSignIn(c *gin.Context) {
	redirectURL, err := h.Auth.FinishOIDCSignIn(c.Request.Context(), c.Query("state"), c.Query("code"))
	h.followOIDCStep(c, redirectURL, err)
}

// followOIDCStep logs a refusal too, because its cause is often the provider's configuration.
func (h *handlers) followOIDCStep(c *gin.Context, nextURL string, err error) {
	if err != nil {
		_ = c.Error(err)
		h.renderError(c, signInErrorTitle, err)
		return
	}
	c.Redirect(http.StatusFound, nextURL)
}

func (h *handlers) renderSignIn(c *gin.Context, status int, request auth.Authorization, email, errorText string) {
	h.renderPage(c, status, page.SignIn{
		Parameters:        request.ToParameters(),
		Email:             email,
		Error:             errorText,
		ForgotPasswordURL: h.buildPageURL(forgotPasswordPath, request),
	})
}

// buildPageURL carries request to another page, so that the user can return to the same sign-in.
func (h *handlers) buildPageURL(path string, request auth.Authorization) string {
	return h.Config.BasePath() + path + "?" + request.ToParameters().Encode()
}
