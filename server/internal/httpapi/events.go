package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"windrow/server/internal/domain"
	"windrow/server/internal/events"
	"windrow/server/internal/openapi"
)

const (
	// Pings also keep the socket open through proxies that close it after 60 idle seconds.
	pingInterval       = 30 * time.Second
	pongTimeout        = 3 * pingInterval
	socketWriteTimeout = 10 * time.Second
	// Events are short, and a client sends only control frames.
	socketBufferSizeBytes = 256
	closeCodeSessionEnded = 4401
)

// EventHandler serves the WebSocket on which a device learns that its cursor moved.
type EventHandler struct {
	hub         *events.Hub
	buildCursor func(revision int64) domain.Cursor
}

// NewEventHandler returns an EventHandler on hub.
func NewEventHandler(hub *events.Hub, buildCursor func(revision int64) domain.Cursor) *EventHandler {
	return &EventHandler{hub: hub, buildCursor: buildCursor}
}

// StreamEvents handles GET /events. It returns after the handshake, so that an idle socket
// does not keep the request's buffers and deep stack.
func (h *EventHandler) StreamEvents(c *gin.Context) {
	subscription, err := h.hub.Subscribe(c.Request.Context(), getUserID(c), getSession(c).ID)
	if err != nil {
		abortWithError(c, err)
		return
	}
	socket := upgradeConnection(c)
	if socket == nil {
		h.hub.Unsubscribe(subscription)
		return
	}
	go h.serveSocket(socket, subscription)
}

// serveSocket is the socket's only writer.
func (h *EventHandler) serveSocket(socket *websocket.Conn, subscription *events.Subscription) {
	defer h.hub.Unsubscribe(subscription)
	defer socket.Close()

	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(socket)
	}()
	h.writeEvents(socket, subscription, disconnected)
}

// upgradeConnection returns nil when the handshake failed and has been answered.
func upgradeConnection(c *gin.Context) *websocket.Conn {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: socketWriteTimeout,
		ReadBufferSize:   socketBufferSizeBytes,
		WriteBufferSize:  socketBufferSizeBytes,
		// Android sends an Origin. Any is safe, because a browser never attaches the token by itself.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			handshakeError := domain.Errorf(domain.CodeInvalidRequest, "the request is not a WebSocket handshake")
			abortWithError(c, fmt.Errorf("%w: %w", handshakeError, reason))
		},
	}
	// Gin does not see the handshake, so this sets the status for the log.
	c.Status(http.StatusSwitchingProtocols)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return nil
	}
	return socket
}

// readUntilDisconnected processes control frames, which gorilla/websocket does only during a read.
func readUntilDisconnected(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	socket.SetReadLimit(socketBufferSizeBytes)

	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
}

func (h *EventHandler) writeEvents(socket *websocket.Conn, subscription *events.Subscription, disconnected <-chan struct{}) {
	pingTicks := time.Tick(pingInterval)
	var err error
	for err == nil {
		select {
		case revision := <-subscription.Revisions():
			err = errors.Join(
				socket.SetWriteDeadline(getWriteDeadline()),
				socket.WriteJSON(openapi.CursorEvent{Cursor: h.buildCursor(revision).String()}),
			)
		case <-pingTicks:
			err = socket.WriteControl(websocket.PingMessage, nil, getWriteDeadline())
		case <-subscription.Done():
			_ = socket.WriteControl(websocket.CloseMessage, formatCloseMessage(subscription.Err()), getWriteDeadline())
			return
		case <-disconnected:
			return
		}
	}
}

func getWriteDeadline() time.Time {
	return time.Now().Add(socketWriteTimeout)
}

func formatCloseMessage(reason error) []byte {
	closeCode := websocket.CloseGoingAway
	if errors.Is(reason, events.ErrSessionEnded) {
		closeCode = closeCodeSessionEnded
	}
	return websocket.FormatCloseMessage(closeCode, reason.Error())
}
