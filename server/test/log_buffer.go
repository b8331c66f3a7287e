package test

import (
	"strings"
	"sync"
)

// LogBuffer collects an instance's log, and is safe for concurrent use.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(record []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(record)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
