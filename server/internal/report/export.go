package report

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strconv"
	"time"

	"countersign/internal/store"
	"countersign/internal/workflow"
)

// maxConcurrentExports bounds memory, and leaves database connections for other requests.
const maxConcurrentExports = 2

// Format is the file type of an export.
type Format string

// The export formats.
const (
	FormatCSV  Format = "csv"
	FormatXLSX Format = "xlsx"
)

// ExportQuery selects the rows of an export. Times are written in TimeZone.
type ExportQuery struct {
	Filter   Filter
	Order    Order
	Format   Format
	TimeZone *time.Location
}

// ExportFile is a finished export, positioned at its start. The caller closes it.
type ExportFile struct {
	io.ReadCloser
	ContentType string
	SizeBytes   int64
}

// rowSource passes every row of an export to writeRow.
type rowSource func(writeRow func(cells []any) error) error

// Export writes all matching rows to a temporary file. A failure is therefore known before the response
// starts, and a slow download holds no database connection.
func (s *Service) Export(ctx context.Context, view View, query ExportQuery) (ExportFile, error) {
	index, err := view.findSortIndex(query.Order.ColumnKey)
	if err != nil {
		return ExportFile{}, err
	}
	select {
	case s.exportSemaphore <- struct{}{}:
		defer func() { <-s.exportSemaphore }()
	case <-ctx.Done():
		return ExportFile{}, ctx.Err()
	}
	if err := s.UpdateEntries(ctx); err != nil {
		return ExportFile{}, err
	}
	writeTable, contentType := writeCSV, "text/csv; charset=utf-8"
	if query.Format == FormatXLSX {
		writeTable, contentType = writeXLSX, "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
	}
	file, err := os.CreateTemp("", "countersign-export-")
	if err != nil {
		return ExportFile{}, fmt.Errorf("create export file: %w", err)
	}
	export := ExportFile{ReadCloser: temporaryFile{file}, ContentType: contentType}
	err = writeTable(file, view.Columns, s.streamRows(ctx, view, query, index))
	if err == nil {
		export.SizeBytes, err = rewindFile(file)
	}
	if err != nil {
		return ExportFile{}, errors.Join(err, export.Close())
	}
	return export, nil
}

func (s *Service) streamRows(ctx context.Context, view View, query ExportQuery, index entryIndex) rowSource {
	return func(writeRow func(cells []any) error) error {
		writeBatch := func(instances []store.Instance) error {
			rows, err := s.buildRows(ctx, view, instances)
			if err != nil {
				return err
			}
			for _, row := range rows {
				if err := writeRow(convertExportCells(row.Cells, query.TimeZone)); err != nil {
					return err
				}
			}
			return ctx.Err()
		}
		return s.store.Read(ctx).StreamReportRows(query.Filter.selectEntries(index), query.Order.IsDescending, writeBatch)
	}
}

// convertExportCells replaces, in place, the cells that both formats write alike.
func convertExportCells(cells []any, timeZone *time.Location) []any {
	for index, cell := range cells {
		switch value := cell.(type) {
		case bool:
			cells[index] = formatBoolean(value)
		case time.Time:
			cells[index] = value.In(timeZone)
		case workflow.Location:
			cells[index] = strconv.FormatFloat(value.Lat, 'f', -1, 64) + ", " + strconv.FormatFloat(value.Lon, 'f', -1, 64)
		}
	}
	return cells
}

func rewindFile(file *os.File) (sizeBytes int64, err error) {
	if sizeBytes, err = file.Seek(0, io.SeekEnd); err == nil {
		_, err = file.Seek(0, io.SeekStart)
	}
	return sizeBytes, err
}

// temporaryFile deletes its file on Close.
type temporaryFile struct{ *os.File }

func (f temporaryFile) Close() error {
	return errors.Join(f.File.Close(), os.Remove(f.Name()))
}
