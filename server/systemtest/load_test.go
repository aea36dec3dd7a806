package systemtest_test

import (
	"slices"
	"sync"
)

const clientCount = 8

// load sends new reports from several clients. Each client stops at its first failed request.
type load struct {
	installation *installation
	clients      sync.WaitGroup

	mutex          sync.Mutex
	acknowledged   []report
	unacknowledged []report
}

func (i *installation) startLoad() *load {
	l := &load{installation: i}
	for range clientCount {
		l.clients.Go(l.runClient)
	}
	return l
}

func (l *load) runClient() {
	for {
		r := newReport()
		if !l.recordResult(r, l.installation.sendReport(r)) {
			return
		}
	}
}

func (l *load) recordResult(r report, err error) (isAcknowledged bool) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if err != nil {
		l.unacknowledged = append(l.unacknowledged, r)
		return false
	}
	l.acknowledged = append(l.acknowledged, r)
	return true
}

func (l *load) listAcknowledged() []report {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.acknowledged)
}

func (l *load) waitForAcknowledgements(reportCount int) {
	l.installation.t.Helper()
	waitUntil(l.installation.t, "acknowledged submissions", func() bool { return len(l.listAcknowledged()) >= reportCount })
}

// waitForClients returns every report that was sent. The server must be stopping.
func (l *load) waitForClients() []report {
	l.clients.Wait()
	return slices.Concat(l.acknowledged, l.unacknowledged)
}
