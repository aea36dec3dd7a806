package main

import (
	"fmt"
	"strings"
	"text/tabwriter"

	"github.com/spf13/cobra"
)

const columnPadding = 2

func printTable(command *cobra.Command, header []string, rows [][]string) error {
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, columnPadding, ' ', 0)
	for _, row := range append([][]string{header}, rows...) {
		if _, err := fmt.Fprintln(table, strings.Join(row, "\t")); err != nil {
			return err
		}
	}
	return table.Flush()
}
