package alert

import (
	"fmt"

	"arribo/server/internal/booking"
	"arribo/server/internal/locale"
)

const title = "Arribo"

// The arguments are the terminal, date, start, end and plate.
var bodyFormats = map[locale.Language]string{
	locale.English: "New slot: %s, %s %s–%s, plate %s",
	locale.Spanish: "Nuevo turno: %s, %s %s–%s, patente %s",
}

func buildPayload(details booking.Details, subscription Subscription) Payload {
	slot := details.Slot
	date := locale.FormatDate(slot.Date.MidnightUTC(), subscription.Language)
	bodyFormat := bodyFormats[subscription.Language]
	return Payload{
		Platform:       subscription.Platform,
		Title:          title,
		Body:           fmt.Sprintf(bodyFormat, details.Terminal.Name, date, slot.Start, slot.End, details.Plate),
		BookingID:      details.ID,
		SubscriptionID: subscription.ID,
	}
}
