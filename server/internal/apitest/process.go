package apitest

import (
	"encoding/base64"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"time"

	"github.com/shirou/gopsutil/v4/process"
	"github.com/stretchr/testify/require"
)

// processStartTimeout covers building the search index of a full catalog on a loaded machine.
const processStartTimeout = 2 * time.Minute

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
	executablePath := filepath.Join(s.t.TempDir(), "trocarta")
	output, err := exec.CommandContext(s.t.Context(), "go", "build", "-buildvcs=false", "-o", executablePath, "trocarta/server/cmd/trocarta").CombinedOutput()
	require.NoError(s.t, err, string(output))

	port := s.FindFreePort()
	server := *s
	server.URL = fmt.Sprintf("http://127.0.0.1:%d", port)
	replica := &Process{Server: &server, executablePath: executablePath, environment: append(s.buildEnvironment(port), settings...), logOutput: logOutput}
	replica.Start()
	s.t.Cleanup(replica.Kill)
	return replica
}

// FindFreePort returns a loopback TCP port on which nothing listens.
func (s *Server) FindFreePort() int {
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	require.NoError(s.t, listener.Close())
	return listener.Addr().(*net.TCPAddr).Port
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
