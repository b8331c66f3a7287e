package speechmodel

import (
	"fmt"
	"io"
)

// rangeReader makes a remote object seekable: the first Read after a Seek opens it at that offset.
type rangeReader struct {
	openAt    func(offset int64) (io.ReadCloser, error)
	sizeBytes int64
	offset    int64
	body      io.ReadCloser
}

func (r *rangeReader) Read(buffer []byte) (int, error) {
	if r.offset >= r.sizeBytes {
		return 0, io.EOF
	}
	if r.body == nil {
		body, err := r.openAt(r.offset)
		if err != nil {
			return 0, err
		}
		r.body = body
	}
	byteCount, err := r.body.Read(buffer)
	r.offset += int64(byteCount)
	return byteCount, err
}

func (r *rangeReader) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += r.offset
	case io.SeekEnd:
		offset += r.sizeBytes
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek offset %d is negative", offset)
	}
	r.offset = offset
	return offset, r.Close()
}

func (r *rangeReader) Close() error {
	if r.body == nil {
		return nil
	}
	body := r.body
	r.body = nil
	return body.Close()
}
