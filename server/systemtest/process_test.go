// Package systemtest_test runs the production binary as a separate process.
package systemtest_test

import (
	"bytes"
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"countersign/internal/httpapi/apitest"
)

var (
	binaryPath       string
	listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)
)

func TestMain(m *testing.M) {
	exitCode, err := buildAndRun(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
	}
	os.Exit(exitCode)
}

func buildAndRun(m *testing.M) (int, error) {
	outputDirectory, err := os.MkdirTemp("", "countersign-systemtest-*")
	if err != nil {
		return 1, err
	}
	defer func() { _ = os.RemoveAll(outputDirectory) }()
	binaryPath = filepath.Join(outputDirectory, "countersign")
	output, err := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, "../cmd/countersign").CombinedOutput()
	if err != nil {
		return 1, fmt.Errorf("build binary: %w\n%s", err, output)
	}
	return m.Run(), nil
}

// process is a running "countersign serve".
type process struct {
	url     string
	command *exec.Cmd

	mutex sync.Mutex
	log   bytes.Buffer
}

// startProcess returns once the server listens. The process is killed when the test ends.
func startProcess(t *testing.T, environment []string) *process {
	t.Helper()
	p := &process{command: exec.CommandContext(context.Background(), binaryPath, "serve")}
	p.command.Env = environment
	p.command.Stderr = p
	require.NoError(t, p.command.Start())
	t.Cleanup(func() {
		p.kill()
		if t.Failed() {
			log := p.getLog()
			t.Logf("end of the server log:\n%s", log[max(0, len(log)-2000):])
		}
	})
	waitUntil(t, "the server listens", func() bool { return listeningPattern.MatchString(p.getLog()) })
	p.url = "http://" + listeningPattern.FindStringSubmatch(p.getLog())[1]
	return p
}

// kill sends SIGKILL and waits for the exit. It has no effect on a process that has exited.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

// Write receives the standard error of the process.
func (p *process) Write(output []byte) (int, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.log.Write(output)
}

func (p *process) getLog() string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.log.String()
}

// runCommand runs the binary to its end and returns its output.
func runCommand(t *testing.T, environment []string, arguments ...string) (string, error) {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath, arguments...)
	command.Env = environment
	output, err := command.CombinedOutput()
	return string(output), err
}

func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	require.Eventually(t, isSatisfied, apitest.EventTimeout, 2*time.Millisecond, description)
}
