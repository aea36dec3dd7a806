package main

import (
	"bufio"
	"cmp"
	"errors"
	"io"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"countersign/internal/app"
	"countersign/internal/engine"
	"countersign/internal/user"
)

func newUserCommand() *cobra.Command {
	return newGroupCommand("user", "Add, import, change and list users",
		newUserAddCommand(), newUserImportCommand(), newUserListCommand(), newUserUpdateCommand(),
		newUserDisableCommand(), newUserEnableCommand(), newUserInviteCommand())
}

func newUserAddCommand() *cobra.Command {
	var profile user.Profile
	var groups string
	var readsPassword bool
	command := &cobra.Command{
		Use:   "add --email EMAIL --name NAME",
		Short: "Add a user",
		Long:  "Add a user. Without --password-stdin it prints an invitation link, which the server also mails if it has an SMTP address.",
		Example: `  countersign user add --email mira@example.com --name "Mira Okafor" --groups staff,finance
  countersign user add --email tomas@example.com --name "Tomas Lind" --manager mira@example.com --password-stdin < password.txt`,
		Args: cobra.NoArgs,
		RunE: withApp(func(command *cobra.Command, application *app.App, _ []string) (err error) {
			var password string
			if readsPassword {
				if password, err = readPassword(command.InOrStdin()); err != nil {
					return err
				}
			}
			profile.Groups = user.SplitGroups(groups)
			added, err := application.Users.Add(command.Context(), profile, password)
			if err != nil {
				return err
			}
			printLine(command, "Added %s.", added.Email)
			if readsPassword || application.Auth.UsesOIDC() {
				return nil
			}
			return inviteUsers(command, application, []string{added.Email})
		}),
	}
	flags := command.Flags()
	flags.StringVar(&profile.Email, "email", "", "email address with which the user signs in")
	flags.StringVar(&profile.DisplayName, "name", "", "name that colleagues see")
	flags.StringVar(&groups, "groups", "", "comma-separated group names")
	flags.StringVar(&profile.ManagerEmail, "manager", "", "email of an existing user")
	flags.BoolVar(&readsPassword, "password-stdin", false, "read the password from the first line of standard input")
	cobra.CheckErr(errors.Join(command.MarkFlagRequired("email"), command.MarkFlagRequired("name")))
	return command
}

func newUserListCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List all users",
		Long:  "List all users. A pending user has not chosen a password or signed in through OpenID Connect yet.",
		Args:  cobra.NoArgs,
		RunE: withApp(func(command *cobra.Command, application *app.App, _ []string) error {
			accounts, err := application.Users.List(command.Context())
			if err != nil {
				return err
			}
			rows := make([][]string, len(accounts))
			for index, account := range accounts {
				groups := cmp.Or(strings.Join(account.Groups, ","), "-")
				rows[index] = []string{account.Email, account.DisplayName, groups, cmp.Or(account.ManagerEmail, "-"), string(account.GetStatus())}
			}
			return printTable(command, []string{"EMAIL", "NAME", "GROUPS", "MANAGER", "STATUS"}, rows)
		}),
	}
}

func newUserUpdateCommand() *cobra.Command {
	var unbindsOIDC bool
	command := &cobra.Command{
		Use:   "update EMAIL",
		Short: "Change a user's name, groups, manager or email",
		Long:  "Change a user. Only the given flags change anything. Tasks that lose their last assignee move to the workflow's owner group.",
		Example: `  countersign user update mira@example.com --groups staff,purchasing
  countersign user update mira@example.com --manager ""`,
	}
	flags := command.Flags()
	flags.String("name", "", "new display name")
	flags.String("groups", "", "comma-separated group names that replace the current ones")
	flags.String("manager", "", "email of the new manager, or empty for none")
	flags.String("new-email", "", "new email address")
	flags.BoolVar(&unbindsOIDC, "unbind-oidc", false, "bind the OpenID Connect identity anew at the next sign-in")
	command.MarkFlagsOneRequired("name", "groups", "manager", "new-email", "unbind-oidc")

	return withUserArgument(command, "Updated", func(users *user.Service, email string) (engine.Reconciliation, error) {
		changes := user.Changes{
			Email:        getChangedFlag(command, "new-email"),
			DisplayName:  getChangedFlag(command, "name"),
			ManagerEmail: getChangedFlag(command, "manager"),
			UnbindOIDC:   unbindsOIDC,
		}
		if groups := getChangedFlag(command, "groups"); groups != nil {
			changes.Groups = new(user.SplitGroups(*groups))
		}
		return users.Update(command.Context(), email, changes)
	})
}

func newUserDisableCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "disable EMAIL",
		Short: "Sign a user out everywhere and refuse further sign-ins",
		Long:  "Sign a user out everywhere and refuse further sign-ins. The user's open tasks move to each workflow's owner group; history stays.",
	}
	return withUserArgument(command, "Disabled", func(users *user.Service, email string) (engine.Reconciliation, error) {
		return users.Disable(command.Context(), email)
	})
}

func newUserEnableCommand() *cobra.Command {
	command := &cobra.Command{Use: "enable EMAIL", Short: "Let a disabled user sign in again"}
	return withUserArgument(command, "Enabled", func(users *user.Service, email string) (engine.Reconciliation, error) {
		return users.Enable(command.Context(), email)
	})
}

// withUserArgument makes command apply change to one user, named by an argument or, as in
// "user add", by --email.
func withUserArgument(command *cobra.Command, resultVerb string, change func(*user.Service, string) (engine.Reconciliation, error)) *cobra.Command {
	emails := command.Flags().StringArray("email", nil, "the user's email, in place of the argument")
	command.Args = func(command *cobra.Command, arguments []string) error {
		*emails = append(*emails, arguments...)
		if len(*emails) != 1 {
			return errors.New("expected the email of exactly one user")
		}
		return nil
	}
	command.RunE = withApp(func(command *cobra.Command, application *app.App, _ []string) error {
		email := (*emails)[0]
		tasks, err := change(application.Users, email)
		if err != nil {
			return err
		}
		printLine(command, "%s %s.", resultVerb, email)
		return printReconciliation(command, tasks)
	})
	return command
}

func printReconciliation(command *cobra.Command, tasks engine.Reconciliation) error {
	if tasks.MovedCount > 0 {
		printLine(command, "Open tasks moved to an owner group: %d", tasks.MovedCount)
	}
	if len(tasks.Waiting) == 0 {
		return nil
	}
	printLine(command, "These tasks wait for a new member of their owner group:")
	rows := make([][]string, len(tasks.Waiting))
	for index, task := range tasks.Waiting {
		// A title is a user's text and can hold terminal control sequences.
		rows[index] = []string{task.Signature, task.StepName, task.GroupName, strconv.Quote(task.Title)}
	}
	return printTable(command, []string{"SIGNATURE", "STEP", "GROUP", "TITLE"}, rows)
}

// getChangedFlag returns the value of a flag, or nil if the command line does not set it.
func getChangedFlag(command *cobra.Command, name string) *string {
	if flag := command.Flag(name); flag.Changed {
		return new(flag.Value.String())
	}
	return nil
}

func readPassword(input io.Reader) (string, error) {
	lines := bufio.NewScanner(input)
	if !lines.Scan() || lines.Text() == "" {
		return "", errors.Join(errors.New("--password-stdin: expected a password on the first line of standard input"), lines.Err())
	}
	return lines.Text(), nil
}
