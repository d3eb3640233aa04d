package seed

import (
	"fmt"
	"time"

	"arribo/server/internal/booking"
)

// Río Claro's special days, counted from today.
const (
	nearlyFullDayOffset = 3
	emptyDayOffset      = 5
)

type sampleTerminal struct {
	booking.TerminalInput
	apiKey string
	// slotBoundaries lists the local times at which one slot ends and the next starts.
	slotBoundaries []string
}

var (
	rioClaro = &sampleTerminal{
		TerminalInput:  newTerminalInput("Terminal Río Claro", -32.7213, -60.7295, 60),
		apiKey:         "dev-key-rio-claro",
		slotBoundaries: divideDay(2 * time.Hour),
	}
	// Half-hour slots ensure that, at any time of day, one starts inside the cancellation cut-off.
	lasBarrancas = &sampleTerminal{
		TerminalInput:  newTerminalInput("Puerto Las Barrancas", -33.0584, -60.5921, 70),
		apiKey:         "dev-key-las-barrancas",
		slotBoundaries: divideDay(30 * time.Minute),
	}
	tresSauces = &sampleTerminal{
		TerminalInput:  newTerminalInput("Muelle Tres Sauces", -32.6402, -60.7618, 60),
		apiKey:         "dev-key-tres-sauces",
		slotBoundaries: []string{"06:00", "10:00", "14:00", "18:00", "22:00", "02:00"},
	}
	sampleTerminals = []*sampleTerminal{rioClaro, lasBarrancas, tresSauces}
)

// The remaining capacity of each of Río Claro's twelve daily slots.
var (
	usualRemainingCapacities      = []int{8, 5, 4, 0, 3, 6, 1, 7, 12, 9, 2, 20}
	nearlyFullRemainingCapacities = []int{0, 0, 1, 0, 0, 0, 0, 2, 0, 0, 1, 0}
)

func newTerminalInput(name string, lat, lon float64, avgSpeedKmh int) booking.TerminalInput {
	return booking.TerminalInput{
		Name: name, Lat: lat, Lon: lon, AvgSpeedKmh: avgSpeedKmh, TimeZone: booking.DefaultTimeZone,
	}
}

func divideDay(slotDuration time.Duration) []string {
	var boundaries []string
	for offset := time.Duration(0); offset <= day; offset += slotDuration {
		boundaries = append(boundaries, time.Time{}.Add(offset).Format("15:04"))
	}
	return boundaries
}

// listPeriods leaves out any local time that does not exist on date.
func (s *sampleTerminal) listPeriods(terminal booking.Terminal, date booking.Date) []booking.Period {
	var periods []booking.Period
	for index, end := range s.slotBoundaries[1:] {
		if period, err := booking.NewPeriod(date, s.slotBoundaries[index], end, terminal.TimeZone.Location); err == nil {
			periods = append(periods, period)
		}
	}
	return periods
}

func (d *dataset) addDay(sample *sampleTerminal, date booking.Date, dayOffset int) {
	for slotIndex, period := range sample.listPeriods(d.terminals[sample], date) {
		switch {
		case sample != rioClaro || dayOffset < 0:
			d.addSlot(sample, period, defaultRemainingCapacity)
		case dayOffset == emptyDayOffset:
		case dayOffset == nearlyFullDayOffset:
			d.addOtherBookings(d.addSlot(sample, period, nearlyFullRemainingCapacities[slotIndex]), 4)
		default:
			slot := d.addSlot(sample, period, usualRemainingCapacities[(slotIndex+dayOffset)%len(usualRemainingCapacities)])
			// Nearer days have more bookings.
			d.addOtherBookings(slot, max(1, 4-dayOffset))
		}
	}
}

// addOtherBookings books a Río Claro slot for trips of another taxpayer number.
func (d *dataset) addOtherBookings(slot *booking.Slot, bookingCount int) {
	for index := range bookingCount {
		// The slot's start makes the CTG unique among the days that later runs add.
		ctg := fmt.Sprintf("19%s%d", slot.StartsAt.Format("06010215"), index)
		shipment := sampleTrips[index].shipment
		shipment.Plate = fmt.Sprintf("AG%03dZX", len(d.trips)%1000)
		trip := d.addTrip(rioClaro, ctg, otherTaxpayerID, shipment)
		d.addBooking(d.terminals[rioClaro], trip, slot, sampleBooking{status: booking.StatusAssigned, age: day})
	}
}
