// Package resilience tests the production binary as real processes, under concurrency and failures.
package resilience
