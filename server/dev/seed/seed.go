// Package seed creates fictional terminals, trips and bookings, relative to the present time.
package seed

import (
	"context"
	"fmt"
	"io"
	"slices"

	"arribo/server/internal/booking"
)

const publishedDayCount = 14

// InsertSampleData adds whichever is missing: the sample terminals, their next two weeks of slots, and the sample
// trips with their history. It changes no existing row, so a database keeps its bookings across restarts.
func InsertSampleData(ctx context.Context, store booking.Store, service *booking.Service) error {
	data := newDataset(service.Now())
	for _, sample := range sampleTerminals {
		terminal, err := ensureTerminal(ctx, service, sample)
		if err != nil {
			return err
		}
		data.terminals[sample] = terminal
		if err := addMissingDays(ctx, store, data, sample); err != nil {
			return err
		}
	}
	existingTrips, err := store.ListTripsByCTG(ctx, []string{sampleTrips[0].ctg})
	if err != nil {
		return err
	}
	if len(existingTrips) == 0 {
		data.addHistory()
		data.addSampleTrips()
	}
	return store.WithTx(ctx, func(tx booking.Tx) error { return data.insertRows(ctx, tx) })
}

func ensureTerminal(ctx context.Context, service *booking.Service, sample *sampleTerminal) (booking.Terminal, error) {
	terminals, err := service.ListTerminals(ctx)
	if err != nil {
		return booking.Terminal{}, err
	}
	for _, terminal := range terminals {
		if terminal.Name == sample.Name {
			return terminal, nil
		}
	}
	return service.CreateTerminal(ctx, sample.TerminalInput, sample.apiKey)
}

// addMissingDays starts with yesterday, whose last slot can still be running.
func addMissingDays(ctx context.Context, store booking.Store, data *dataset, sample *sampleTerminal) error {
	terminal := data.terminals[sample]
	today := terminal.DateOf(data.now)
	existingSlots, err := store.ListSlots(ctx, terminal.ID, today.AddDays(-1), today.AddDays(publishedDayCount))
	if err != nil {
		return err
	}
	for dayOffset := -1; dayOffset < publishedDayCount; dayOffset++ {
		date := today.AddDays(dayOffset)
		if !slices.ContainsFunc(existingSlots, func(slot booking.Slot) bool { return slot.Date == date }) {
			data.addDay(sample, date, dayOffset)
		}
	}
	return nil
}

// PrintSummary lists the sample trips, as first seeded, and the terminals' API keys.
func PrintSummary(output io.Writer) {
	fmt.Fprintln(output, "Sample trips of taxpayer number 20-28765432-5:")
	for _, sample := range sampleTrips {
		fmt.Fprintf(output, "  CTG %s  %-7s  %s\n", sample.ctg, sample.shipment.Plate, sample.description)
	}
	fmt.Fprintln(output, "Test API keys, accepted from this computer only:")
	for _, sample := range sampleTerminals {
		fmt.Fprintf(output, "  %-22s  %s\n", sample.apiKey, sample.Name)
	}
}
