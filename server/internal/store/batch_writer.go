package store

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"

	"gorm.io/gorm"
)

const maxBatchSize = 64

var errClosed = errors.New("store is closed")

// batchWriter runs SQLite writes on one goroutine. Writes that arrive during a
// batch join its transaction, each in its own savepoint, and share one fsync.
type batchWriter struct {
	db       *gorm.DB
	requests chan *writeRequest
	stop     func()
	stopping chan struct{}
	stopped  chan struct{}
}

type writeRequest struct {
	operation func(*Queries) error
	err       error
	done      chan struct{}
}

func startBatchWriter(db *gorm.DB) *batchWriter {
	w := &batchWriter{
		db:       db,
		requests: make(chan *writeRequest),
		stopping: make(chan struct{}),
		stopped:  make(chan struct{}),
	}
	w.stop = sync.OnceFunc(func() { close(w.stopping) })
	go w.run()
	return w
}

func (w *batchWriter) write(_ context.Context, operation func(*Queries) error) error {
	request := &writeRequest{operation: operation, done: make(chan struct{})}
	select {
	case w.requests <- request:
		<-request.done
		return request.err
	case <-w.stopping:
		return errClosed
	}
}

func (w *batchWriter) close() error {
	w.stop()
	<-w.stopped
	return closePool(w.db)
}

func (w *batchWriter) run() {
	defer close(w.stopped)
	for {
		select {
		case first := <-w.requests:
			w.commitBatch(first)
		case <-w.stopping:
			return
		}
	}
}

func (w *batchWriter) commitBatch(first *writeRequest) {
	batch := []*writeRequest{first}
	err := w.db.Transaction(func(tx *gorm.DB) error {
		for index := 0; index < len(batch); index++ {
			if err := runInSavepoint(tx, batch[index]); err != nil {
				return err
			}
			if len(batch) < maxBatchSize {
				select {
				case next := <-w.requests:
					batch = append(batch, next)
				default:
				}
			}
		}
		return nil
	})
	for _, request := range batch {
		// request.err may depend on an earlier write of the failed batch, so it is replaced too.
		if err != nil {
			request.err = fmt.Errorf("commit write transaction: %w", err)
		}
		close(request.done)
	}
}

// runInSavepoint stores the operation's result in request.err. It returns an
// error only if the whole transaction is lost, as when the disk is full.
func runInSavepoint(tx *gorm.DB, request *writeRequest) error {
	if err := tx.Exec("SAVEPOINT operation").Error; err != nil {
		return err
	}
	if request.err = runWithRecovery(tx, request.operation); request.err != nil {
		if err := tx.Exec("ROLLBACK TO operation").Error; err != nil {
			return errors.Join(request.err, err)
		}
	}
	return tx.Exec("RELEASE operation").Error
}

// runWithRecovery keeps a panic in one operation from ending the process.
func runWithRecovery(tx *gorm.DB, operation func(*Queries) error) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("write operation panicked: %v\n%s", value, debug.Stack())
		}
	}()
	return operation(&Queries{db: tx})
}
