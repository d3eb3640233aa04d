package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"arribo/server/internal/booking"
)

func TestInvalidParameterIsNamed(t *testing.T) {
	server := startServer(t)
	trips, history := "/trips"+taxpayerQuery, "/bookings"+taxpayerQuery
	testCases := []struct{ path, expectedMessage string }{
		{"/trips?ctg=10100020003", "taxpayerId is required"},
		{"/trips?taxpayerId=20-28765432-6&ctg=10100020003", "taxpayerId"},
		{trips, "exactly one of ctg and plate"},
		{trips + "&ctg=10100020003&plate=AB123CD", "exactly one of ctg and plate"},
		{trips + "&ctg=1010002000", "ctg must have 11 digits"},
		{trips + "&ctg=10100020003&ctg=10100020117", "ctg"},
		{trips + "&plate=%C3%91%FF123", "plate"},
		{"/trips/%C3%B1" + taxpayerQuery, "id must be a UUID in lower case"},
		{"/terminals/" + unknownID + "/slots?date=2027-02-30", "date must be a date"},
		{history + "&from=2027-03-10&to=2027-03-09", "from must not be after to"},
		{history + "&from=2026-03-09&to=2027-03-09", "at most 365 days"},
		{history + "&to=0000-01-01", "to must be a date"},
		{history + "&limit=201", "limit: number must be at most 200"},
		{history + "&limit=ten", "limit is malformed"},
		{history + "&limit=", "limit"},
		{history + "&cursor=abc", "cursor must be"},
		{"/operator/bookings", "exactly one of date and receiptNumber"},
		{"/operator/bookings?receiptNumber=4827", "receiptNumber must have 12 digits"},
		{"/operator/bookings?date=2027-03-09&format=xlsx", "format:"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.path, func(t *testing.T) {
			refusal := server.operator.Get(testCase.path).RequireError(t, http.StatusBadRequest, "invalid_request")

			assert.Contains(t, refusal.Message, testCase.expectedMessage)
		})
	}
}

func TestInvalidBodyFieldIsNamed(t *testing.T) {
	server := startServer(t)
	bookingBody := newBookingBody(booking.Trip{ID: unknownID}, booking.Slot{ID: unknownID})
	const (
		assign   = "POST /bookings"
		cancel   = "POST /bookings/" + unknownID + "/cancel"
		putTrip  = "PUT /operator/trips/10100020003"
		putSlots = "PUT /operator/slots"
	)
	testCases := []struct {
		request         string
		body            any
		expectedMessage string
	}{
		{assign, nil, "body is required"},
		{assign, []byte(`null`), "body:"},
		{assign, object{}, "taxpayerId"},
		{assign, mergeFields(bookingBody, object{"slotId": "ñ"}), "slotId must be a UUID"},
		{assign, mergeFields(bookingBody, object{"positionMode": "parked"}), "positionMode:"},
		{assign, mergeFields(bookingBody, object{"positionMode": "en_route"}), "kmRemaining is required"},
		{assign, mergeFields(bookingBody, object{"kmRemaining": 0}), "kmRemaining: number must be at least 1"},
		{assign, mergeFields(bookingBody, object{"kmRemaining": 3001}), "kmRemaining: number must be at most 3000"},
		{assign, mergeFields(bookingBody, object{"kmRemaining": 2.5}), "kmRemaining:"},
		{assign, mergeFields(bookingBody, object{"kmRemaining": json.Number("2.0")}), "kmRemaining must be an integer without"},
		{assign, mergeFields(bookingBody, object{"slotid": "ñ"}), `"slotid"`},
		{cancel, mergeFields(newCancelBody(), object{"reason": "traffic"}), "reason:"},
		{cancel, mergeFields(newCancelBody(), object{"note": nil}), "note must have at least 5"},
		{"POST /push-subscriptions", mergeFields(newSubscriptionBody(), object{"platform": "web"}), "platform:"},
		{"POST /push-subscriptions", mergeFields(newSubscriptionBody(), object{"expoToken": "ñ"}), "expoToken must be ASCII"},
		{putTrip, mergeFields(newTripBody(), object{"taxpayerIds": []string{}}), "taxpayerIds:"},
		{putTrip, mergeFields(newTripBody(), object{"taxpayerIds": []string{"20287654326"}}), "taxpayerIds.0"},
		{putTrip, mergeFields(newTripBody(), object{"product": " "}), "product"},
		{putTrip, mergeFields(newTripBody(), object{"driverName": strings.Repeat("ñ", 81)}), "driverName must have at most 80"},
		{putTrip, mergeFields(newTripBody(), object{"carrierName": strings.Repeat("ñ", 121)}), "carrierName must have at most 120"},
		{putSlots, object{"slots": []object{{"date": today, "start": "14:00", "end": "16:00"}}}, "slots.0.capacity"},
		{putSlots, newSlotsBody(object{"start": "24:00"}), "slots.0.start must be a time"},
		{putSlots, newSlotsBody(object{"start": "8:00"}), "slots.0.start must be a time in the form HH:MM, from 00:00 to 23:59"},
		{putSlots, newSlotsBody(object{"end": "16:00:00"}), "slots.0.end must be a time in the form HH:MM, from 00:00 to 24:00"},
		{putSlots, newSlotsBody(object{"date": "9/3/2027"}), "slots.0.date must be a date in the form YYYY-MM-DD"},
		{putSlots, newSlotsBody(object{"date": "2026-03-09"}), "slots.0.date must not be before"},
		{putSlots, newSlotsBody(object{"date": "2027-13-01"}), "slots.0.date"},
		{putSlots, newSlotsBody(object{"closed": true}), `"closed"`},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expectedMessage, func(t *testing.T) {
			method, path, _ := strings.Cut(testCase.request, " ")

			refusal := server.operator.Send(method, path, testCase.body).RequireError(t, http.StatusBadRequest, "invalid_request")

			assert.Contains(t, refusal.Message, testCase.expectedMessage)
		})
	}
}

func TestInvalidJSONIsRefusedWithItsCause(t *testing.T) {
	server := startServer(t)
	testCases := []struct{ name, body, expectedCause string }{
		{"only whitespace", " \n", "it ends before its value is complete"},
		{"truncated", `{"slots":[`, "it ends before its value is complete"},
		{"trailing comma", `{"slots":[],}`, "byte 13 is unexpected"},
		{"single quotes", `{'slots':[]}`, "byte 2 is unexpected"},
		{"byte order mark", "\ufeff" + `{"slots":[]}`, "it starts with a byte order mark"},
		{"two values", `{"slots":[]} {"slots":[]}`, "text follows the value that ends at byte 12"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			response := server.operator.Send(http.MethodPut, "/operator/schedule", []byte(testCase.body))

			refusal := response.RequireError(t, http.StatusBadRequest, "invalid_request")
			assert.Equal(t, "body is not valid JSON: "+testCase.expectedCause, refusal.Message)
		})
	}
}

func TestBodyThatIsNotDeclaredAsJSONIsRefused(t *testing.T) {
	client := startServer(t).WithHeader("Content-Type", "application/x-www-form-urlencoded")

	refusal := client.Send(http.MethodPost, "/bookings", object{}).RequireError(t, http.StatusBadRequest, "invalid_request")

	assert.Equal(t, "Content-Type must be application/json", refusal.Message)
}

func TestOversizedBodyIsRefused(t *testing.T) {
	response := startServer(t).Send(http.MethodPost, "/bookings", object{"tripId": strings.Repeat("a", 16<<10)})

	response.RequireError(t, http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestWrongMethodIsAnsweredWithTheAllowedOnes(t *testing.T) {
	response := startServer(t).Send(http.MethodDelete, "/bookings", nil)

	response.RequireError(t, http.StatusMethodNotAllowed, "method_not_allowed")
	assert.Equal(t, "GET, POST", response.Header.Get("Allow"))
}
