package control

import (
	"cmp"
	"context"
	"time"

	"arribo/server/dev/seed"
	"arribo/server/internal/booking"
)

func (c *controls) freezeClock(ctx context.Context, request struct{ Now time.Time }) (any, error) {
	if request.Now.IsZero() {
		return nil, booking.Errorf(booking.CodeInvalidRequest, "now is required")
	}
	c.clock.Freeze(request.Now)
	return nil, c.instance.Schedules.PublishAll(ctx)
}

func (c *controls) resumeClock(ctx context.Context, _ struct{}) (any, error) {
	c.clock.Resume()
	return nil, c.instance.Schedules.PublishAll(ctx)
}

func (c *controls) addFault(_ context.Context, added fault) (any, error) {
	if err := added.validate(c.instance.API); err != nil {
		return nil, err
	}
	c.faults.add(added)
	return nil, nil
}

func (c *controls) clearFaults(context.Context, struct{}) (any, error) {
	c.faults.releaseAll()
	return nil, nil
}

// resetState waits for the writes in progress, because a row inserted between two deletions violates a foreign key.
func (c *controls) resetState(ctx context.Context, request struct{ Seed bool }) (any, error) {
	c.faults.abortAll() // A delayed request holds resetMutex.
	c.resetMutex.Lock()
	defer c.resetMutex.Unlock()
	if err := c.store.DeleteAllRows(ctx); err != nil {
		return nil, err
	}
	c.requests.clear()
	c.sender.Reset()
	if !request.Seed {
		return nil, nil
	}
	return nil, seed.InsertSampleData(ctx, c.store, c.instance.Bookings)
}

func (c *controls) createTerminal(ctx context.Context, input booking.TerminalInput) (any, error) {
	input.TimeZone = cmp.Or(input.TimeZone, booking.DefaultTimeZone)
	input.AvgSpeedKmh = cmp.Or(input.AvgSpeedKmh, booking.DefaultAvgSpeedKmh)
	input.Lat, input.Lon = cmp.Or(input.Lat, -32.72), cmp.Or(input.Lon, -60.73)
	apiKey := booking.GenerateAPIKey()
	terminal, err := c.instance.Bookings.CreateTerminal(ctx, input, apiKey)
	return map[string]string{"id": terminal.ID, "apiKey": apiKey}, err
}

func (c *controls) listRequests(context.Context, struct{}) (any, error) {
	return map[string]any{"requests": c.requests.list()}, nil
}

func (c *controls) listSends(context.Context, struct{}) (any, error) {
	return map[string]any{"sends": c.sender.ListSends()}, nil
}

func (c *controls) invalidateToken(_ context.Context, request struct{ Token string }) (any, error) {
	if request.Token == "" {
		return nil, booking.Errorf(booking.CodeInvalidRequest, "token is required")
	}
	c.sender.MarkInvalid(request.Token)
	return nil, nil
}
