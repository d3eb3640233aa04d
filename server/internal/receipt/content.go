package receipt

import (
	"strings"
	"time"

	"arribo/server/internal/identifier"
	"arribo/server/internal/locale"
)

const timeOfDayLayout = "15:04"

type translation struct {
	title, endsOn, notValid                           string
	ctg, product, carrier, driver, booked, statusAsOf string
	// watermarks has CANCELLED in every language, so that gate staff look for one word.
	watermarks map[Status]string
}

var translations = map[locale.Language]translation{
	locale.English: {
		title:      "Booking receipt",
		endsOn:     "Ends on",
		notValid:   "Not valid for entry",
		ctg:        "Traceability code",
		product:    "Product",
		carrier:    "Carrier",
		driver:     "Driver",
		booked:     "Booked",
		statusAsOf: "Status as of",
		watermarks: map[Status]string{
			StatusCancelled: "CANCELLED", StatusReplaced: "REPLACED", StatusCompleted: "COMPLETED",
		},
	},
	locale.Spanish: {
		title:      "Comprobante de turno",
		endsOn:     "Termina el",
		notValid:   "No válido para ingresar",
		ctg:        "CTG",
		product:    "Producto",
		carrier:    "Transportista",
		driver:     "Chofer",
		booked:     "Reservado",
		statusAsOf: "Estado al",
		watermarks: map[Status]string{
			StatusCancelled: "CANCELLED", StatusReplaced: "REEMPLAZADO", StatusCompleted: "COMPLETADO",
		},
	},
}

// content is a receipt's text, translated and formatted.
type content struct {
	title     string
	date      string
	timeRange string
	// endDate is empty unless the slot crosses midnight.
	endDate       string
	terminalName  string
	plate         string
	status        Status
	watermark     string
	notValid      string
	receiptNumber string
	details       []detail
}

type detail struct {
	label, value string
}

func buildContent(data Data, language locale.Language) content {
	labels := translations[language]
	startsAt, endsAt := data.StartsAt.In(data.Location), data.EndsAt.In(data.Location)
	createdAt, updatedAt := data.CreatedAt.In(data.Location), data.UpdatedAt.In(data.Location)

	endTime, endDate := endsAt.Format(timeOfDayLayout), ""
	if endTime == "00:00" {
		endTime = "24:00"
	} else if endsAt.Day() != startsAt.Day() {
		endDate = labels.endsOn + " " + locale.FormatLongDate(endsAt, language)
	}

	return content{
		title:         labels.title,
		date:          strings.ToUpper(locale.FormatLongDate(startsAt, language)),
		timeRange:     startsAt.Format(timeOfDayLayout) + "–" + endTime,
		endDate:       endDate,
		terminalName:  data.TerminalName,
		plate:         identifier.FormatPlate(data.Plate),
		status:        data.Status,
		watermark:     labels.watermarks[data.Status],
		notValid:      labels.notValid,
		receiptNumber: identifier.FormatReceiptNumber(data.ReceiptNumber),
		details: []detail{
			{labels.ctg, data.CTG},
			{labels.product, data.Product},
			{labels.carrier, data.CarrierName},
			{labels.driver, data.DriverName},
			{labels.booked, formatDateTime(createdAt, language)},
			{labels.statusAsOf, formatDateTime(updatedAt, language) + " (" + formatUTCOffset(updatedAt) + ")"},
		},
	}
}

func formatDateTime(instant time.Time, language locale.Language) string {
	return locale.FormatDate(instant, language) + ", " + instant.Format(timeOfDayLayout)
}

var utcOffsetReplacer = strings.NewReplacer("-0", "−", "-", "−", "+0", "+", ":00", "", "Z", "")

// formatUTCOffset returns "UTC−3", "UTC+5:30" or "UTC".
func formatUTCOffset(instant time.Time) string {
	return "UTC" + utcOffsetReplacer.Replace(instant.Format("Z07:00"))
}
