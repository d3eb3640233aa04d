package live

// SetMaxConnectionCount must be called before the first connection.
func (h *Hub) SetMaxConnectionCount(count int) { h.freeConnectionCount = count }
