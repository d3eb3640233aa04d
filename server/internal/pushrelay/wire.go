package pushrelay

import "arribo/server/internal/alert"

// Values of gorush's "platform" field.
const (
	platformIOS     = 1
	platformAndroid = 2
)

// androidChannelID must equal the notification channel that the app creates.
const androidChannelID = "slots"

type pushRequest struct {
	Notifications []notification `json:"notifications"`
}

type notification struct {
	Platform int            `json:"platform"`
	Tokens   []string       `json:"tokens"`
	Title    string         `json:"title"`
	Message  string         `json:"message"`
	Priority string         `json:"priority"`
	Data     map[string]any `json:"data"`
	Topic    string         `json:"topic,omitempty"`
	PushType string         `json:"push_type,omitempty"`
	Sound    string         `json:"sound,omitempty"`
	Android  map[string]any `json:"android,omitempty"`
}

type pushResponse struct {
	// TargetCount is 0 when the notification's platform is disabled on the relay.
	TargetCount int `json:"counts"`
	Failures    []struct {
		Reason string `json:"error"`
	} `json:"logs"`
}

func buildNotification(token string, payload alert.Payload, iosTopic string) notification {
	data := map[string]any{"bookingId": payload.BookingID, "subscriptionId": payload.SubscriptionID}
	result := notification{Tokens: []string{token}, Title: payload.Title, Message: payload.Body, Priority: "high"}
	switch payload.Platform {
	case alert.PlatformIOS:
		result.Platform = platformIOS
		result.Topic = iosTopic
		result.PushType = "alert"
		result.Sound = "default"
		// On iOS, expo-notifications reads custom data from the top-level "body" key.
		result.Data = map[string]any{"body": data}
	case alert.PlatformAndroid:
		// Topic stays empty: on Android it broadcasts to every subscriber of an FCM topic.
		result.Platform = platformAndroid
		result.Android = map[string]any{"notification": map[string]any{"channel_id": androidChannelID}}
		result.Data = data
	}
	return result
}
