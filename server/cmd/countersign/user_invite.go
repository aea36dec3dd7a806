package main

import (
	"errors"
	"time"

	"github.com/spf13/cobra"

	"countersign/internal/app"
	"countersign/internal/user"
)

func newUserInviteCommand() *cobra.Command {
	var emails []string
	var invitesPending bool
	command := &cobra.Command{
		Use:   "invite {EMAIL... | --pending}",
		Short: "Issue links with which users choose a password",
		Long: `Issue links with which users choose a password. A link works once, for 7 days, and replaces the
user's earlier links. The server also mails it if it has an SMTP address. Use this for a forgotten password too.`,
		Args: func(_ *cobra.Command, arguments []string) error {
			emails = append(emails, arguments...)
			if invitesPending == (len(emails) > 0) {
				return errors.New("expected either emails or --pending")
			}
			return nil
		},
		RunE: withApp(func(command *cobra.Command, application *app.App, _ []string) error {
			if invitesPending {
				return invitePendingUsers(command, application)
			}
			return inviteUsers(command, application, emails)
		}),
	}
	command.Flags().StringArrayVar(&emails, "email", nil, "a user's email, in place of an argument")
	command.Flags().BoolVar(&invitesPending, "pending", false, "invite every enabled user who has no password")
	return command
}

func invitePendingUsers(command *cobra.Command, application *app.App) error {
	accounts, err := application.Users.List(command.Context())
	if err != nil {
		return err
	}
	var emails []string
	for _, account := range accounts {
		if account.GetStatus() == user.StatusPending {
			emails = append(emails, account.Email)
		}
	}
	return inviteUsers(command, application, emails)
}

func inviteUsers(command *cobra.Command, application *app.App, emails []string) error {
	links, err := application.Users.Invite(command.Context(), emails)
	if err != nil {
		return err
	}
	if len(links) == 0 {
		printLine(command, "No user needs an invitation.")
		return nil
	}
	rows := make([][]string, len(links))
	for index, link := range links {
		rows[index] = []string{link.Email, link.ExpiresAt.Format(time.RFC3339), link.URL}
	}
	return printTable(command, []string{"EMAIL", "EXPIRES", "INVITATION LINK"}, rows)
}
