// Package page renders the HTML pages that the server shows in a browser.
package page

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/url"
)

// Assets holds the stylesheet, logo and fonts, under the directory "assets".
//
//go:embed assets
var Assets embed.FS

//go:embed templates
var templateFiles embed.FS

// Site is the data that all pages share.
type Site struct {
	OrganizationName string
	BasePath         string
}

// Page is the data of one template.
type Page interface {
	getTemplate() *template.Template
}

// SignIn is the password form. Parameters are the OAuth parameters that the form posts back.
type SignIn struct {
	Parameters        url.Values
	Email             string
	Error             string
	ForgotPasswordURL string
}

// ForgotPassword is the form that requests a password reset link.
type ForgotPassword struct {
	Email     string
	Error     string
	SignInURL string
}

// SetPassword is the form behind an invitation or password reset link.
type SetPassword struct {
	Token        string
	Email        string
	DisplayName  string
	IsInvitation bool
	MinLength    int
	Error        string
}

// Message is a result or an error, with an optional link.
type Message struct {
	Title       string
	Text        string
	ActionLabel string
	ActionURL   string
}

var (
	signInTemplate         = parseTemplate("sign_in.html")
	forgotPasswordTemplate = parseTemplate("forgot_password.html")
	setPasswordTemplate    = parseTemplate("set_password.html")
	messageTemplate        = parseTemplate("message.html")
	setupTemplate          = parseTemplate("setup.html")
	openTemplate           = parseTemplate("open.html")
)

func (SignIn) getTemplate() *template.Template         { return signInTemplate }
func (ForgotPassword) getTemplate() *template.Template { return forgotPasswordTemplate }
func (SetPassword) getTemplate() *template.Template    { return setPasswordTemplate }
func (Message) getTemplate() *template.Template        { return messageTemplate }
func (Setup) getTemplate() *template.Template          { return setupTemplate }
func (Open) getTemplate() *template.Template           { return openTemplate }

// Render returns page as a complete HTML document.
func (s Site) Render(page Page) ([]byte, error) {
	var document bytes.Buffer
	data := struct {
		Site Site
		Page Page
	}{s, page}
	if err := page.getTemplate().Execute(&document, data); err != nil {
		return nil, fmt.Errorf("render %T: %w", page, err)
	}
	return document.Bytes(), nil
}

func parseTemplate(fileName string) *template.Template {
	return template.Must(template.ParseFS(templateFiles, "templates/layout.html", "templates/"+fileName))
}
