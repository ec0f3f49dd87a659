package apptest

import (
	"context"
	"slices"
	"sync"

	"github.com/stretchr/testify/require"

	"amberline/server/internal/jobs"
	"amberline/server/internal/objectstore"
)

// RunJob runs a background job once, without Redis.
func (s *Server) RunJob(name string) error {
	s.t.Helper()
	enabledJobs := s.App.ListJobs()
	index := slices.IndexFunc(enabledJobs, func(job jobs.Job) bool { return job.Name == name })
	require.GreaterOrEqual(s.t, index, 0, "job %s is not enabled", name)
	return enabledJobs[index].Run(s.t.Context())
}

// ObjectStore is an objectstore.Store in memory.
type ObjectStore struct {
	// AfterPut, when set, runs once an object is stored. Put returns its error.
	AfterPut func() error

	contentsByKey sync.Map
}

// Put implements objectstore.Store.
func (s *ObjectStore) Put(_ context.Context, key, _ string, content []byte) error {
	s.contentsByKey.Store(key, content)
	if s.AfterPut != nil {
		return s.AfterPut()
	}
	return nil
}

// Get implements objectstore.Store.
func (s *ObjectStore) Get(_ context.Context, key string) ([]byte, error) {
	stored, _ := s.contentsByKey.Load(key)
	content, isFound := stored.([]byte)
	if !isFound {
		return nil, objectstore.ErrNotFound
	}
	return content, nil
}

// Delete implements objectstore.Store.
func (s *ObjectStore) Delete(_ context.Context, key string) error {
	s.contentsByKey.Delete(key)
	return nil
}

// CountObjects returns the number of stored objects.
func (s *ObjectStore) CountObjects() int {
	objectCount := 0
	for range s.contentsByKey.Range {
		objectCount++
	}
	return objectCount
}
