package seed

import (
	"fmt"
	"time"

	"arribo/server/internal/booking"
)

const (
	sampleTaxpayerID = "20287654325"
	carrierTaxID     = "30712345671"
	otherTaxpayerID  = "30123456781"

	day = 24 * time.Hour
	// timeUntilChange is how long after its creation a sample booking was cancelled or replaced.
	timeUntilChange = 16 * time.Minute

	historyTripCount    = 120
	historyTripInterval = 12*time.Hour + 10*time.Minute
)

type sampleTrip struct {
	ctg         string
	description string
	terminal    *sampleTerminal
	shipment    booking.Shipment
	// bookings lists the oldest first.
	bookings []sampleBooking
	isClosed bool
}

var sampleTrips = []sampleTrip{
	{
		ctg: "10100020003", description: "no slot", terminal: rioClaro,
		shipment: newShipment("AB123CD", "Soja", "Transportes El Ombú", "Martín Acuña"),
	},
	{
		ctg: "10100020117", description: "assigned, about 6 hours ahead", terminal: rioClaro,
		shipment: newShipment("KLM482", "Maíz", "Peña, Ibáñez y Cía.", "Lucía Núñez"),
		bookings: []sampleBooking{
			{status: booking.StatusReplaced, age: 18*time.Minute + timeUntilChange, arrivalOffset: 22 * time.Hour},
			{status: booking.StatusAssigned, age: 18 * time.Minute, arrivalOffset: 7 * time.Hour, kmRemaining: 240},
		},
	},
	{
		ctg: "10100020224", description: "assigned, inside the cancellation cut-off", terminal: lasBarrancas,
		shipment: newShipment("AE907TR", "Trigo", "Logística Cañada Honda", "Ramón Benítez"),
		bookings: []sampleBooking{
			{status: booking.StatusAssigned, age: 3 * time.Hour, arrivalOffset: 59 * time.Minute, kmRemaining: 180},
		},
	},
	{
		ctg: "10100020331", description: "cancelled", terminal: rioClaro,
		shipment: newShipment("AD551GH", "Girasol", "Fletes Los Caldenes", "Sofía Quiroga"),
		bookings: []sampleBooking{{status: booking.StatusCancelled, age: 5 * time.Hour, arrivalOffset: 26 * time.Hour}},
	},
	{
		ctg: "10100020448", description: "completed", terminal: lasBarrancas,
		shipment: newShipment("AC318JK", "Cebada", "Transportes El Ombú", "Héctor Maidana"),
		bookings: []sampleBooking{{status: booking.StatusCompleted, age: 30 * time.Hour, arrivalOffset: -20 * time.Hour}},
	},
	{
		ctg: "10100020555", description: "closed by the terminal", terminal: rioClaro, isClosed: true,
		shipment: newShipment("AF204LM", "Sorgo", "Logística Cañada Honda", "Julián Ferreyra"),
	},
	{
		ctg: "10100020662", description: "no slot, at a terminal with a slot across midnight", terminal: tresSauces,
		shipment: newShipment("AA736PS", "Soja", "Fletes Los Caldenes", "Carla Ledesma"),
	},
}

func newShipment(plate, product, carrierName, driverName string) booking.Shipment {
	return booking.Shipment{Plate: plate, Product: product, CarrierName: carrierName, DriverName: driverName}
}

func (d *dataset) addSampleTrips() {
	for _, sample := range sampleTrips {
		d.addSampleTrip(sample)
	}
}

func (d *dataset) addSampleTrip(sample sampleTrip) {
	trip := d.addTrip(sample.terminal, sample.ctg, sampleTaxpayerID, sample.shipment)
	trip.IsOpen = !sample.isClosed
	for _, sampleBooking := range sample.bookings {
		slot := d.ensureSlotAt(sample.terminal, d.now.Add(sampleBooking.arrivalOffset))
		d.addBooking(d.terminals[sample.terminal], trip, slot, sampleBooking)
	}
}

// addHistory adds two months of past trips of the sample trucks. They are closed, so no plate lookup finds them.
func (d *dataset) addHistory() {
	for index := range historyTripCount {
		age := day + time.Duration(index)*historyTripInterval
		past := sampleTrip{
			ctg:      fmt.Sprintf("1010001%04d", index),
			terminal: rioClaro,
			shipment: sampleTrips[index%len(sampleTrips)].shipment,
			isClosed: true,
		}
		if index%3 == 1 {
			past.terminal = lasBarrancas
		}
		if index%4 == 1 {
			past.bookings = []sampleBooking{
				{status: booking.StatusReplaced, age: age + timeUntilChange, arrivalOffset: 5*time.Hour - age},
			}
		}
		last := sampleBooking{status: booking.StatusCompleted, age: age, arrivalOffset: 9*time.Hour - age}
		if index%5 == 2 {
			last.status = booking.StatusCancelled
		}
		past.bookings = append(past.bookings, last)
		d.addSampleTrip(past)
	}
}
