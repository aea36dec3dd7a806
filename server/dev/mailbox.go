package main

import (
	"context"
	_ "embed"
	"html/template"
	"net/http"
	"slices"
	"strconv"
	"sync"

	"countersign/internal/mail"
)

const maxMailboxSize = 200

//go:embed mailbox.html
var mailboxSource string

var mailboxTemplate = template.Must(template.New("mailbox").Parse(mailboxSource))

// mailbox is a mail.Sender that keeps the newest messages in memory.
type mailbox struct {
	organizationName string

	mutex sync.Mutex
	// messages is ordered newest first.
	messages   []capturedMessage
	lastNumber int
}

type capturedMessage struct {
	Number  int    `json:"number"`
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

func (m *mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.lastNumber++
	captured := capturedMessage{Number: m.lastNumber, To: message.Recipient.Email, Subject: message.Subject, Text: message.Text, HTML: message.HTML}
	m.messages = append([]capturedMessage{captured}, m.messages[:min(len(m.messages), maxMailboxSize-1)]...)
	return nil
}

func (m *mailbox) listMessages() []capturedMessage {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return append([]capturedMessage{}, m.messages...)
}

// ServeHTTP shows the message that the parameter number selects, or the newest. With format=json it
// returns all messages.
func (m *mailbox) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	messages := m.listMessages()
	if request.URL.Query().Get("format") == "json" {
		writeJSON(writer, http.StatusOK, "application/json", messages)
		return
	}
	var selected *capturedMessage
	if len(messages) > 0 {
		number, _ := strconv.Atoi(request.URL.Query().Get("number"))
		selected = &messages[max(0, slices.IndexFunc(messages, func(message capturedMessage) bool { return message.Number == number }))]
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	_ = mailboxTemplate.Execute(writer, map[string]any{"OrganizationName": m.organizationName, "Messages": messages, "Selected": selected})
}
