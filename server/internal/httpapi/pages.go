package httpapi

import (
	"io/fs"
	"net/http"

	"github.com/gin-gonic/gin"

	"countersign/internal/auth"
	"countersign/internal/page"
)

const (
	authorizePath      = "/auth/authorize"
	forgotPasswordPath = "/auth/forgot-password"
)

// registerPages adds the routes that a browser opens. None of them takes an access token.
func (h *handlers) registerPages(router *gin.Engine) {
	router.GET("/assets/:name", serveAsset)

	pages := router.Group("", h.parsePageForm)
	pages.GET("/", h.showSetup)
	pages.GET("/open", h.showOpen)
	pages.GET(authorizePath, h.showSignIn)
	pages.POST(authorizePath, h.submitSignIn)
	pages.GET(auth.OIDCCallbackPath, h.finishOIDCSignIn)
	pages.GET(forgotPasswordPath, h.showForgotPassword)
	pages.POST(forgotPasswordPath, h.submitForgotPassword)
	pages.GET(auth.SetPasswordPath, h.showSetPassword)
	pages.POST(auth.SetPasswordPath, h.submitSetPassword)
}

func (h *handlers) parsePageForm(c *gin.Context) {
	if err := parseForm(c); err != nil {
		h.renderError(c, "That did not work", describeRequestError(err))
	}
}

func (h *handlers) showSetup(c *gin.Context) {
	h.renderSetup(c, "Connect the app")
}

func (h *handlers) showOpen(c *gin.Context) {
	h.renderPage(c, http.StatusOK, page.NewOpen(h.Config.BaseURL(), c.Query("taskId"), c.Query("instanceId")))
}

func (h *handlers) renderSetup(c *gin.Context, title string) {
	setup, err := page.NewSetup(title, h.Config.BaseURL())
	if err != nil {
		h.renderError(c, "That did not work", err)
		return
	}
	h.renderPage(c, http.StatusOK, setup)
}

func (h *handlers) renderPage(c *gin.Context, status int, content page.Page) {
	site := page.Site{OrganizationName: h.Config.OrganizationName, BasePath: h.Config.BasePath()}
	document, err := site.Render(content)
	if err != nil {
		writeProblem(c, err)
		return
	}
	// Not c.Data: it sets Content-Length, and the gzip middleware then labels a short, uncompressed body as gzip.
	c.Header("Content-Type", "text/html; charset=utf-8")
	c.Status(status)
	_, _ = c.Writer.Write(document)
}

func (h *handlers) renderError(c *gin.Context, title string, err error) {
	c.Abort()
	refusal, status := prepareErrorResponse(c, err)
	h.renderPage(c, status, page.Message{Title: title, Text: refusal.Detail})
}

func serveAsset(c *gin.Context) {
	path := "assets/" + c.Param("name")
	if _, err := fs.Stat(page.Assets, path); err != nil {
		writeProblem(c, errRouteNotFound)
		return
	}
	c.Header("Cache-Control", "public, max-age=86400")
	http.ServeFileFS(c.Writer, c.Request, page.Assets, path)
}
