package main

import (
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"
	"golang.org/x/term"

	"countersign/internal/backup"
	"countersign/internal/config"
)

func newBackupCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "backup FILE",
		Short: "Write the database, attachments and signing key to a new archive",
		Long: `Write the SQLite database, the attachments and the signing key to FILE, a new .tar.gz archive.
The server may keep running. For PostgreSQL, use pg_dump as docs/deployment.md describes.`,
		Example: "  countersign backup /var/backups/countersign/2027-03-01.tar.gz",
		Args:    addUsageToError(cobra.ExactArgs(1)),
		RunE:    runBackup,
	}
}

func newRestoreCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "restore FILE",
		Short: "Extract a backup into an empty data directory",
		Long: `Extract the archive FILE into COUNTERSIGN_DATA_DIR, which must be empty or absent,
and check every attachment against its hash.`,
		Example: "  COUNTERSIGN_DATA_DIR=/var/lib/countersign countersign restore 2027-03-01.tar.gz",
		Args:    addUsageToError(cobra.ExactArgs(1)),
		RunE:    runRestore,
	}
}

func runBackup(command *cobra.Command, arguments []string) error {
	dataDirectory, err := getSQLiteDataDirectory()
	if err != nil {
		return err
	}
	progress := newByteProgressBar(command, "Writing")
	summary, err := backup.Create(command.Context(), dataDirectory, arguments[0], progress)
	_ = progress.Finish()
	if err != nil {
		return err
	}
	printLine(command, "Wrote %s. Attachments: %d.", arguments[0], summary.AttachmentCount)
	return checkAttachments(summary)
}

func runRestore(command *cobra.Command, arguments []string) error {
	dataDirectory, err := getSQLiteDataDirectory()
	if err != nil {
		return err
	}
	file, err := os.Open(arguments[0])
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()

	progress := newByteProgressBar(command, "Reading")
	summary, err := backup.Restore(command.Context(), io.TeeReader(file, progress), dataDirectory)
	_ = progress.Finish()
	if err != nil {
		return err
	}
	printLine(command, "Restored into %s. Attachments: %d.", dataDirectory, summary.AttachmentCount)
	return checkAttachments(summary)
}

// newByteProgressBar shows progress on a terminal only, so that a scheduled backup logs one line.
func newByteProgressBar(command *cobra.Command, description string) *progressbar.ProgressBar {
	const unknownSize = -1
	return progressbar.NewOptions(unknownSize,
		progressbar.OptionSetDescription(description),
		progressbar.OptionSetWriter(command.ErrOrStderr()),
		progressbar.OptionSetVisibility(term.IsTerminal(int(os.Stderr.Fd()))),
		progressbar.OptionThrottle(progressInterval),
		progressbar.OptionShowBytes(true),
		progressbar.OptionShowCount(),
		progressbar.OptionClearOnFinish(),
	)
}

func getSQLiteDataDirectory() (string, error) {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return "", err
	}
	if settings.DatabaseURL != "" {
		return "", errors.New("this command handles SQLite only, and COUNTERSIGN_DATABASE_URL is set; " +
			"docs/deployment.md gives the pg_dump procedure")
	}
	return settings.DataDirectory, nil
}

func checkAttachments(summary backup.Summary) error {
	if len(summary.DamagedAttachmentIDs) == 0 {
		return nil
	}
	return fmt.Errorf("everything else is intact, but the files of these attachments are missing or do not match their hash: %s",
		strings.Join(summary.DamagedAttachmentIDs, ", "))
}
