package control

import "sync"

const maxRecordedRequestCount = 5000

type recordedRequest struct {
	Route string `json:"route"`
	Path  string `json:"path"`
	// Status is 0 until the request is answered, and stays 0 if its connection is dropped.
	Status int `json:"status"`
}

// requestLog keeps the most recent requests in order of arrival.
type requestLog struct {
	mutex    sync.Mutex
	requests []*recordedRequest
}

// record adds a request, and returns the function that sets its status.
func (l *requestLog) record(route, path string) func(status int) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	request := &recordedRequest{Route: route, Path: path}
	if len(l.requests) == maxRecordedRequestCount {
		l.requests = l.requests[1:]
	}
	l.requests = append(l.requests, request)
	return func(status int) {
		l.mutex.Lock()
		defer l.mutex.Unlock()
		request.Status = status
	}
}

func (l *requestLog) list() []recordedRequest {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	requests := make([]recordedRequest, len(l.requests))
	for index, request := range l.requests {
		requests[index] = *request
	}
	return requests
}

func (l *requestLog) clear() {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.requests = nil
}
