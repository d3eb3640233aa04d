package main

import (
	"net"
	"os"
	"os/exec"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"arribo/server/internal/apitest"
)

// commandVariable makes the test binary run main with that command, so that a test can signal a real process.
const commandVariable = "ARRIBO_TEST_COMMAND"

func TestMain(m *testing.M) {
	if command := os.Getenv(commandVariable); command != "" {
		os.Args = []string{"arribo", command}
		main()
		return
	}
	m.Run()
}

func TestRepeatedSignalEndsAStalledMigration(t *testing.T) {
	stalledDatabase, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer stalledDatabase.Close()
	command := exec.CommandContext(t.Context(), os.Args[0])
	command.Env = []string{commandVariable + "=migrate", "DATABASE_URL=mysql://" + stalledDatabase.Addr().String() + "/arribo"}
	require.NoError(t, command.Start())
	var process errgroup.Group
	process.Go(func() error {
		defer stalledDatabase.Close() // Ends Accept if the process exits without connecting.
		return command.Wait()
	})
	connection, err := stalledDatabase.Accept()
	require.NoError(t, err)
	defer connection.Close()

	apitest.WaitUntil(t, func() bool { return command.Process.Signal(syscall.SIGTERM) != nil })

	require.EqualError(t, process.Wait(), "signal: terminated")
}
