package test

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"windrow/server/internal/openapi"
)

// Socket is a client's connection to GET /events.
type Socket struct {
	*websocket.Conn
	// InitialCursor is from the message that the server sends on connect.
	InitialCursor string

	t testing.TB
}

// OpenSocket connects and reads the first message. The socket closes when the test ends.
func (c Client) OpenSocket() *Socket {
	c.t.Helper()
	socketURL := "ws" + strings.TrimPrefix(c.baseURL, "http") + "/events"
	conn, handshake, err := websocket.DefaultDialer.DialContext(c.t.Context(), socketURL, c.buildHeader())
	require.NoError(c.t, err)
	defer handshake.Body.Close()
	c.t.Cleanup(func() { _ = conn.Close() })

	socket := &Socket{Conn: conn, t: c.t}
	socket.InitialCursor = socket.ReadCursor()
	return socket
}

// ReadCursor waits for the next message.
func (s *Socket) ReadCursor() string {
	s.t.Helper()
	event, err := s.readEvent()
	require.NoError(s.t, err)
	return event.Cursor
}

// WaitForCursorAfter returns the next cursor that differs from previousCursor. An
// instance repeats the current cursor whenever its Redis subscription starts.
func (s *Socket) WaitForCursorAfter(previousCursor string) string {
	s.t.Helper()
	for {
		if cursor := s.ReadCursor(); cursor != previousCursor {
			return cursor
		}
	}
}

// WaitForCloseCode discards messages until the server closes the socket.
func (s *Socket) WaitForCloseCode() int {
	s.t.Helper()
	for {
		if _, err := s.readEvent(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

func (s *Socket) readEvent() (event openapi.CursorEvent, err error) {
	if err := s.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return event, err
	}
	err = s.ReadJSON(&event)
	return event, err
}
