// Package pushrelay sends alerts through a gorush-compatible relay that the operator hosts. The relay
// reports failures only when it runs with core.sync: true and the local queue engine.
package pushrelay

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"

	"arribo/server/internal/alert"
)

const maxResponseBytes = 64 << 10

// invalidTokenReasons are the APNs and FCM errors, forwarded verbatim by the relay, that mean a token
// is permanently unusable. BadDeviceToken is absent because a wrong APNs environment also causes it.
var invalidTokenReasons = []string{
	"Unregistered",
	"ExpiredToken",
	"NotRegistered",
	"Requested entity was not found.",
	"The registration token is not a valid FCM registration token",
}

// Config locates and authorizes the relay.
type Config struct {
	// URL is the relay's base URL, without /api/push.
	URL string
	// Token is sent as a bearer token unless it is empty.
	Token string
	// IOSTopic is the app's bundle identifier.
	IOSTopic string
}

// Sender implements alert.Sender with one relay request per token.
type Sender struct {
	config Config
	client *http.Client
}

// NewSender returns a Sender whose requests are bounded by the context passed to Send.
func NewSender(config Config) *Sender {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = alert.MaxConcurrentSends
	return &Sender{config: config, client: &http.Client{Transport: transport}}
}

// Send returns nil once the relay reports that APNs or FCM accepted the notification.
func (s *Sender) Send(ctx context.Context, token string, payload alert.Payload) error {
	response, err := s.postNotification(ctx, buildNotification(token, payload, s.config.IOSTopic))
	if err != nil {
		return err
	}
	if response.TargetCount == 0 {
		return fmt.Errorf("platform %s is disabled on the push relay", payload.Platform)
	}
	if len(response.Failures) == 0 {
		return nil
	}
	reason := response.Failures[0].Reason
	if slices.Contains(invalidTokenReasons, reason) {
		return alert.ErrInvalidToken
	}
	// An APNs transport error quotes the request URL, which ends with the token.
	return fmt.Errorf("push relay reported a failure: %s", strings.ReplaceAll(reason, token, "[token]"))
}

func (s *Sender) postNotification(ctx context.Context, content notification) (pushResponse, error) {
	body, err := json.Marshal(pushRequest{Notifications: []notification{content}})
	if err != nil {
		return pushResponse{}, fmt.Errorf("encode push relay request: %w", err)
	}
	pushURL := strings.TrimSuffix(s.config.URL, "/") + "/api/push"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, pushURL, bytes.NewReader(body))
	if err != nil {
		return pushResponse{}, fmt.Errorf("create push relay request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if s.config.Token != "" {
		request.Header.Set("Authorization", "Bearer "+s.config.Token)
	}

	response, err := s.client.Do(request)
	if err != nil {
		return pushResponse{}, fmt.Errorf("call push relay: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return pushResponse{}, fmt.Errorf("push relay returned status %d", response.StatusCode)
	}
	var result pushResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result); err != nil {
		return pushResponse{}, fmt.Errorf("decode push relay response: %w", err)
	}
	return result, nil
}
