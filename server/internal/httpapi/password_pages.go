package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"countersign/internal/auth"
	"countersign/internal/page"
)

func (h *handlers) showForgotPassword(c *gin.Context) {
	if !h.canMailResetLinks() {
		h.renderNotice(c, "Reset your password", "This server does not send password links. Ask your administrator to help you sign in.")
		return
	}
	h.renderPage(c, http.StatusOK, page.ForgotPassword{SignInURL: h.getSignInURL(c)})
}

func (h *handlers) submitForgotPassword(c *gin.Context) {
	if !h.canMailResetLinks() {
		h.showForgotPassword(c)
		return
	}
	email := c.Request.PostForm.Get("email")
	if err := h.Auth.RequestPasswordReset(c.Request.Context(), email, c.ClientIP()); err != nil {
		refusal, status := prepareErrorResponse(c, err)
		h.renderPage(c, status, page.ForgotPassword{Email: email, Error: refusal.Detail, SignInURL: h.getSignInURL(c)})
		return
	}
	h.renderNotice(c, "Check your email", "If that address belongs to an account, a link is on its way. It works once, for one hour.")
}

// showSetPassword does not consume the link, because mail scanners open links too.
func (h *handlers) showSetPassword(c *gin.Context) {
	if link, ok := h.resolvePasswordLink(c); ok {
		h.renderSetPassword(c, http.StatusOK, link, "")
	}
}

func (h *handlers) submitSetPassword(c *gin.Context) {
	link, ok := h.resolvePasswordLink(c)
	if !ok {
		return
	}
	err := h.Auth.SetPassword(c.Request.Context(), link, c.Request.PostForm.Get("password"))
	switch {
	case err != nil:
		refusal, status := prepareErrorResponse(c, err)
		h.renderSetPassword(c, status, link, refusal.Detail)
	case link.IsInvitation:
		h.renderSetup(c, "Your account is ready")
	default:
		h.renderNotice(c, "Password saved", "Go back to the Countersign app and sign in with your new password.")
	}
}

// resolvePasswordLink renders the error page if it reports false.
func (h *handlers) resolvePasswordLink(c *gin.Context) (auth.PasswordLink, bool) {
	link, err := h.Auth.ResolvePasswordLink(c.Request.Context(), c.Request.Form.Get("token"))
	if err == nil {
		return link, true
	}
	refusal, status := prepareErrorResponse(c, err)
	message := page.Message{Title: "This link does not work", Text: refusal.Detail}
	if h.canMailResetLinks() {
		message.ActionLabel, message.ActionURL = "Request a new link", h.Config.BasePath()+forgotPasswordPath
	}
	h.renderPage(c, status, message)
	return link, false
}

func (h *handlers) renderSetPassword(c *gin.Context, status int, link auth.PasswordLink, errorText string) {
	h.renderPage(c, status, page.SetPassword{
		Token:        c.Request.Form.Get("token"),
		Email:        link.Email,
		DisplayName:  link.DisplayName,
		IsInvitation: link.IsInvitation,
		MinLength:    auth.MinPasswordLength,
		Error:        errorText,
	})
}

func (h *handlers) renderNotice(c *gin.Context, title, text string) {
	h.renderPage(c, http.StatusOK, page.Message{Title: title, Text: text, ActionLabel: "Back to sign-in", ActionURL: h.getSignInURL(c)})
}

// getSignInURL returns the sign-in page that the user came from, or "" if there is none.
func (h *handlers) getSignInURL(c *gin.Context) string {
	request, err := h.Auth.ParseAuthorization(c.Request.Form)
	if err != nil {
		return ""
	}
	return h.buildPageURL(authorizePath, request)
}

func (h *handlers) canMailResetLinks() bool {
	return h.CanSendMail && !h.Auth.UsesOIDC()
}
