package apitest

import (
	"encoding/base64"
	"fmt"
	"io"
	"math/rand/v2"
	"net"
	"net/http"
	"os"
	"os/exec"
	"time"

	"github.com/shirou/gopsutil/v4/process"
	"github.com/stretchr/testify/require"
)

const (
	// processStartTimeout covers building the search index of a full catalog on a loaded machine.
	processStartTimeout = 2 * time.Minute
	reconnectInterval   = 200 * time.Millisecond
	minProcessPort      = 20_000
	processPortCount    = 10_000
)

// Process is a replica that runs the production binary. Its clients call that process, which uses
// the system clock. App is still the parent server's, for seeding and reading the shared database.
type Process struct {
	*Server
	executablePath string
	environment    []string
	logOutput      io.Writer
	command        *exec.Cmd
}

// StartProcess starts a replica on the server's database, without rate limits or providers.
// Each setting has the form NAME=value and overrides a default.
func (s *Server) StartProcess(settings ...string) *Process {
	s.t.Helper()
	return s.StartProcessWithLogOutput(os.Stderr, settings...)
}

// StartProcessWithLogOutput is StartProcess with the log sent to logOutput, or to the null device if it is nil.
func (s *Server) StartProcessWithLogOutput(logOutput io.Writer, settings ...string) *Process {
	s.t.Helper()
	executablePath := sharedExecutablePath
	if executablePath == "" {
		var err error
		executablePath, err = buildExecutable(s.t.Context(), s.t.TempDir())
		require.NoError(s.t, err)
	}
	port := s.FindFreePort()
	server := *s
	server.URL = fmt.Sprintf("http://127.0.0.1:%d", port)
	replica := &Process{Server: &server, executablePath: executablePath, environment: append(s.buildEnvironment(port), settings...), logOutput: logOutput}
	replica.Start()
	s.t.Cleanup(replica.Kill)
	return replica
}

// FindFreePort returns a loopback TCP port on which nothing listens. It is below the ephemeral range,
// so the kernel gives it to no other test while a process starts or restarts.
func (s *Server) FindFreePort() int {
	var port int
	require.Eventually(s.t, func() bool {
		port = minProcessPort + rand.N(processPortCount)
		listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", fmt.Sprint("127.0.0.1:", port))
		return err == nil && listener.Close() == nil
	}, eventTimeout, pollInterval, "no free port from %d", minProcessPort)
	return port
}

func (s *Server) buildEnvironment(port int) []string {
	config := s.App.Config
	return []string{
		"HOST=127.0.0.1", fmt.Sprint("PORT=", port), "LOG_LEVEL=error", "RATE_LIMITS=false", "PROVIDER_SYNC=false",
		"DATABASE_URL=" + config.Database.URL,
		fmt.Sprint("DATABASE_MAX_CONNECTIONS=", config.Database.MaxConnectionCount),
		"JWT_SECRET=" + base64.StdEncoding.EncodeToString(config.JWTSecret[:]),
		"ENCRYPTION_KEY=" + base64.StdEncoding.EncodeToString(config.EncryptionKey[:]),
		"PHOTO_DIRECTORY=" + config.PhotoDirectory,
		"OPERATOR_NAME=" + config.Operator.Name, "SUPPORT_EMAIL=" + config.Operator.SupportEmail,
		// A .invalid host never resolves, and tests sign in without e-mail.
		"SMTP_HOST=smtp.invalid", "SMTP_SENDER=" + config.Operator.SupportEmail,
	}
}

// Start runs the process, again on the same port after Kill, and waits until it is healthy.
func (p *Process) Start() {
	p.t.Helper()
	p.command = exec.CommandContext(p.t.Context(), p.executablePath, "serve")
	p.command.Env = p.environment
	p.command.Stderr = p.logOutput
	require.NoError(p.t, p.command.Start())
	require.Eventually(p.t, p.isHealthy, processStartTimeout, pollInterval, "GET /healthz did not answer 200")
}

func (p *Process) isHealthy() bool {
	request, err := http.NewRequestWithContext(p.t.Context(), http.MethodGet, p.URL+"/healthz", nil)
	require.NoError(p.t, err)
	response, err := p.httpClient.Do(request)
	return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
}

// Kill sends SIGKILL and waits for the exit. It does nothing to a process that has exited.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

// GetProcessID returns the operating system's id of the process.
func (p *Process) GetProcessID() int { return p.command.Process.Pid }

// GetResidentBytes returns the process's resident set size.
func (p *Process) GetResidentBytes() uint64 {
	p.t.Helper()
	memory, err := (&process.Process{Pid: int32(p.GetProcessID())}).MemoryInfo()
	require.NoError(p.t, err)
	return memory.RSS
}

// GetCPUTime returns the user and system time that the process has consumed.
func (p *Process) GetCPUTime() time.Duration {
	p.t.Helper()
	times, err := (&process.Process{Pid: int32(p.command.Process.Pid)}).Times()
	require.NoError(p.t, err)
	return time.Duration((times.User + times.System) * float64(time.Second))
}

// SwitchReplica returns the same user as a client of another replica.
func (u *User) SwitchReplica(replica *Server) *User {
	return &User{Client: replica.NewClient(u.Token), ID: u.ID, Email: u.Email}
}

// ReconnectSocket is ConnectSocket with a client's retries, for a process that may not accept sockets yet.
func (c *Client) ReconnectSocket() *Socket {
	c.T.Helper()
	timeout, ticks := time.After(eventTimeout), time.Tick(reconnectInterval)
	for {
		socket := c.OpenSocket()
		require.NoError(c.T, socket.connection.SetReadDeadline(time.Now().Add(eventTimeout)))
		if socket.readEvent().Name == "ready" {
			return socket
		}
		select {
		case <-timeout:
			require.FailNow(c.T, "no socket received ready", "timeout: %s", eventTimeout)
		case <-ticks:
		}
	}
}
