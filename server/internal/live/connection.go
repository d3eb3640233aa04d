package live

import (
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"arribo/server/internal/booking"
)

const (
	writeTimeout = 5 * time.Second
	pingInterval = 20 * time.Second
	pongTimeout  = 45 * time.Second
)

// connection writes one client's messages.
type connection struct {
	socket *websocket.Conn
	config Config
	// written is the snapshot that the client has, or nil before the first message.
	written *snapshot
}

// streamSlots returns when the client is gone or too slow, a poll fails, or hubClosed is closed. It closes the socket.
func (c *connection) streamSlots(source *poller, hubClosed <-chan struct{}) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		c.waitForDisconnect()
	}()
	defer func() {
		c.socket.Close()
		<-disconnected
	}()

	pingTicks := time.Tick(pingInterval)
	err := c.writeSnapshot(source.getSnapshot())
	for err == nil {
		select {
		case <-c.written.superseded:
			err = c.writeSnapshot(source.getSnapshot())
		case <-pingTicks:
			err = c.writeFrame(websocket.PingMessage, nil)
		case <-hubClosed:
			c.writeClose(websocket.CloseGoingAway)
			return
		case <-disconnected:
			return
		}
	}
}

// waitForDisconnect returns when the client closes, stops answering pings, or sends a message, which the protocol
// does not allow. NextReader handles control frames while it waits.
func (c *connection) waitForDisconnect() {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetPongHandler(extendDeadline)
	if extendDeadline("") == nil {
		_, _, _ = c.socket.NextReader()
	}
}

// writeSnapshot sends the whole window if the client lacks its slot IDs, and otherwise the changed slots, if any.
func (c *connection) writeSnapshot(current *snapshot) error {
	if current.err != nil {
		// An open connection tells the user that the list is current, so it must not outlive the data.
		c.writeClose(websocket.CloseTryAgainLater)
		return current.err
	}
	previous := c.written
	c.written = current

	slots := current.slots
	isPartial := previous != nil && haveSameIDs(previous.slots, current.slots)
	if isPartial {
		if slots = findChangedSlots(previous.slots, current.slots); len(slots) == 0 {
			return nil
		}
	}
	message, err := c.config.Encode(slots, current.serverTime, isPartial)
	if err != nil {
		c.config.Logger.Error("encoding slots failed", "error", err)
		return err
	}
	// A partial message is a few hundred bytes, which is not worth compressing once for each connection.
	c.socket.EnableWriteCompression(!isPartial)
	return c.writeFrame(websocket.TextMessage, message)
}

// writeClose ignores a failure, because the socket is closed next in either case.
func (c *connection) writeClose(closeCode int) {
	_ = c.writeFrame(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""))
}

func (c *connection) writeFrame(messageType int, data []byte) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(messageType, data)
}

func haveSameIDs(previous, current []booking.Slot) bool {
	return slices.EqualFunc(previous, current, func(a, b booking.Slot) bool { return a.ID == b.ID })
}

// findChangedSlots compares lists with the same IDs. A slot's date and start never change.
func findChangedSlots(previous, current []booking.Slot) []booking.Slot {
	var changedSlots []booking.Slot
	for index, slot := range current {
		if old := previous[index]; slot.Booked != old.Booked || slot.Capacity != old.Capacity || slot.End != old.End {
			changedSlots = append(changedSlots, slot)
		}
	}
	return changedSlots
}
