// Package mail renders the server's messages and sends them over SMTP.
package mail

import (
	"context"
	_ "embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"unicode"
)

// Message is a rendered mail for one recipient.
type Message struct {
	Recipient Recipient
	Subject   string
	Text      string
	HTML      string
}

// Recipient is the addressee of a message.
type Recipient struct {
	Email       string
	DisplayName string
}

// Sender transmits messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// content is the input of both templates.
type content struct {
	OrganizationName string
	Subject          string
	Label            string
	Heading          string
	Paragraph        string
	Details          []detail
	ActionLabel      string
	ActionURL        string
	Footer           string
}

type detail struct {
	Label string
	Value string
}

var (
	//go:embed templates/message.txt
	textSource string
	//go:embed templates/message.html
	htmlSource string

	textTemplate = texttemplate.Must(texttemplate.New("text").
			Funcs(texttemplate.FuncMap{"joinLines": joinLines}).Parse(textSource))
	htmlTemplate = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))
)

func renderMessage(recipient Recipient, input content) (Message, error) {
	var text, html strings.Builder
	if err := textTemplate.Execute(&text, input); err != nil {
		return Message{}, fmt.Errorf("render text template: %w", err)
	}
	if err := htmlTemplate.Execute(&html, input); err != nil {
		return Message{}, fmt.Errorf("render HTML template: %w", err)
	}
	recipient.DisplayName = joinLines(recipient.DisplayName)
	return Message{Recipient: recipient, Subject: joinLines(input.Subject), Text: text.String(), HTML: html.String()}, nil
}

// joinLines collapses control characters and white space, so that user input cannot add a
// header or a line that appears to come from the server.
func joinLines(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}
