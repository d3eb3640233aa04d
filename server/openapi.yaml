openapi: 3.0.3
info:
  title: Arribo slot service
  version: 1.0.0
  description: |
    Books delivery slots for truck trips at cargo terminals.

    **Identity.** The app's routes have no accounts: each request carries a taxpayer number, which must be one of the
    trip's. The operator routes take a terminal's API key and see that terminal's data only.

    **Time.** Dates and times of day are in the terminal's time zone. Instants are RFC 3339, in UTC. The booking window
    is the terminal's today and the six days after it.

    **Identifiers.** Taxpayer numbers, traceability codes (CTG) and plates are accepted as people type them, with
    dashes, dots or spaces, and are returned normalised.

    **Errors.** Every error is an `Error` object. Branch on its `code`; the `message` is for developers. An unknown path
    answers 404 `route_not_found`, and a known path with another method 405 `method_not_allowed`. A request body with
    an unknown field is a 400.
tags:
  - name: trips
    description: Finding a trip and its terminal's slots.
  - name: live
    description: Slot availability over a WebSocket.
  - name: bookings
    description: Booking, changing and cancelling a slot; history and receipts.
  - name: alerts
    description: Push alerts for new bookings.
  - name: operator
    description: A terminal's own trips, slots and arrivals.
  - name: health
    description: Probes for a load balancer or a supervisor. They are exempt from rate limits.

paths:
  /trips:
    get:
      operationId: findTrip
      tags: [trips]
      summary: Find a trip by traceability code or plate
      description: |
        Send exactly one of `ctg` and `plate`. A `ctg` also finds a closed trip. A `plate` finds the most recent open
        trip that lists `taxpayerId`: the answer is 404 when the plate has no open trip, and 403 when it has some and
        none lists the number.
      parameters:
        - $ref: '#/components/parameters/TaxpayerIdQuery'
        - name: ctg
          in: query
          schema:
            $ref: '#/components/schemas/Ctg'
        - name: plate
          in: query
          schema:
            $ref: '#/components/schemas/Plate'
      responses:
        '200':
          description: The trip, its terminal and its current booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripDetails'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '403':
          $ref: '#/components/responses/TaxpayerMismatch'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /trips/{id}:
    get:
      operationId: getTrip
      tags: [trips]
      summary: Refresh a trip
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/TaxpayerIdQuery'
      responses:
        '200':
          description: The trip, its terminal and its current booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TripDetails'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '403':
          $ref: '#/components/responses/TaxpayerMismatch'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /terminals/{id}/slots:
    get:
      operationId: listSlots
      tags: [trips]
      summary: List a terminal's slots
      description: |
        Lists the slots of the booking window by start. Full slots and today's ended slots are included; closed slots
        are not. A slot that started yesterday and is still running is listed first, with today's. The client applies
        the reachability rule, which `POST /bookings` enforces.
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - name: date
          in: query
          description: One day of the window; a day outside it has no slots. Without it, the whole window.
          schema:
            $ref: '#/components/schemas/LocalDate'
      responses:
        '200':
          description: The slots.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SlotList'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /terminals/{id}/slots/live:
    get:
      operationId: watchSlots
      tags: [live]
      summary: Watch a terminal's slots
      description: |
        Upgrades to a WebSocket on which the server sends a `LiveSlotsMessage` at most once a second. The client sends
        nothing. A slow or dead connection is dropped.
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '101':
          description: The connection is now a WebSocket.
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /bookings:
    post:
      operationId: createBooking
      tags: [bookings]
      summary: Book or change a trip's slot
      description: |
        If the trip has an assigned booking, that one becomes `replaced` and its slot is released in the same
        transaction. A refused request changes nothing.

        The slot must end after the earliest reachable time: now plus 30 minutes at origin, or now plus
        `ceil(kmRemaining × 60 / avgSpeedKmh)` minutes on the way.

        **Retrying is safe.** After a timeout, a lost connection or a 5xx the outcome is unknown. Repeat the request:
        if the trip already holds the slot, the answer is 200 with that booking and no second alert is sent.

        Checks run in this order: 400, 404, 403, `trip_closed`, the retry, `terminal_mismatch`, `slot_unavailable`,
        `booking_changed`, `slot_outside_window`, `slot_unreachable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBookingRequest'
      responses:
        '200':
          description: The trip already holds this slot.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        '201':
          description: The new booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '403':
          $ref: '#/components/responses/TaxpayerMismatch'
        '404':
          $ref: '#/components/responses/NotFound'
        '409':
          description: The slot is full or closed (`slot_unavailable`), or `expectedBookingId` is stale (`booking_changed`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '422':
          description: One of `trip_closed`, `terminal_mismatch`, `slot_outside_window` and `slot_unreachable`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'
    get:
      operationId: listBookings
      tags: [bookings]
      summary: List the bookings made by a taxpayer number
      description: |
        Newest first, filtered by `createdDate`. The range includes both ends and holds at most 365 days; a longer or
        reversed range is a 400. `cancelNote` is null in every row.
      parameters:
        - $ref: '#/components/parameters/TaxpayerIdQuery'
        - name: from
          in: query
          description: The first day. The default makes a range of 30 days that ends at `to`.
          schema:
            $ref: '#/components/schemas/LocalDate'
        - name: to
          in: query
          description: The last day. The default is the latest "today" among the terminals.
          schema:
            $ref: '#/components/schemas/LocalDate'
        - name: cursor
          in: query
          description: The previous page's `nextCursor`. Send that page's `from` and `to` with it.
          schema:
            type: string
            maxLength: 200
        - name: limit
          in: query
          description: The page size.
          schema:
            type: integer
            minimum: 1
            maximum: 200
            default: 50
      responses:
        '200':
          description: One page of bookings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingPage'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /bookings/{id}:
    get:
      operationId: getBooking
      tags: [bookings]
      summary: Get a booking
      description: Open to the number that made the booking and to every number of its trip.
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/TaxpayerIdQuery'
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '403':
          $ref: '#/components/responses/TaxpayerMismatch'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      tags: [bookings]
      summary: Cancel a booking
      description: |
        Releases the slot. Any number of the trip may cancel until exactly 60 minutes before the slot starts.
        Cancelling a cancelled booking answers 200 and changes nothing.
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancelBookingRequest'
      responses:
        '200':
          description: The cancelled booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '403':
          $ref: '#/components/responses/TaxpayerMismatch'
        '404':
          $ref: '#/components/responses/NotFound'
        '409':
          description: The booking was replaced or completed (`booking_changed`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '422':
          description: The slot starts in less than 60 minutes (`cancellation_cutoff`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /bookings/{id}/receipt:
    get:
      operationId: getReceipt
      tags: [bookings]
      summary: Download a booking's receipt
      description: |
        The receipt of an assigned booking has a QR code that holds the receipt number. Any other is stamped CANCELLED,
        REPLACED or COMPLETED in its place. Fetch it again when the booking's `updatedAt` changes.
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/TaxpayerIdQuery'
        - name: Accept-Language
          in: header
          description: Selects English (the default) or Spanish.
          schema:
            type: string
      responses:
        '200':
          description: The PDF.
          headers:
            Content-Disposition:
              description: Names the file `receipt-<receiptNumber>.pdf`.
              required: true
              schema:
                type: string
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '403':
          $ref: '#/components/responses/TaxpayerMismatch'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /push-subscriptions:
    post:
      operationId: createPushSubscription
      tags: [alerts]
      summary: Follow a taxpayer number on a device
      description: |
        The device is alerted whenever that number books a slot, or a booking that it made is changed. There is one
        subscription per number and token, so the request can be repeated.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushSubscriptionRequest'
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushSubscription'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '422':
          description: The number or the token has too many subscriptions (`subscription_limit`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          description: The server has no push relay (`alerts_unavailable`), or its database is down (`service_unavailable`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'

  /push-subscriptions/{id}:
    delete:
      operationId: deletePushSubscription
      tags: [alerts]
      summary: Stop following a taxpayer number
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204':
          description: The subscription was deleted, or did not exist.
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /operator/trips/{ctg}:
    put:
      operationId: putTrip
      tags: [operator]
      summary: Create or update a trip
      description: |
        An update, such as a truck swap, keeps the assigned booking and updates its receipt; past receipts do not
        change. A closed trip stays closed.
      security:
        - apiKey: []
      parameters:
        - $ref: '#/components/parameters/CtgPath'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PutTripRequest'
      responses:
        '200':
          description: The trip.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorTrip'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '409':
          description: The traceability code belongs to another terminal (`ctg_conflict`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /operator/trips/import:
    post:
      operationId: importTrips
      tags: [operator]
      summary: Create or update trips from a CSV file
      description: |
        Applies every row as `PUT /operator/trips/{ctg}` does, or none. Importing a file twice changes nothing.

        The columns are `ctg`, `plate`, `taxpayerIds` (separated by `|`), `product`, `carrierName`, `carrierTaxId` and
        `driverName`, with English or Spanish headers in any order and case, delimited by comma, semicolon or tab. A
        title above the header and empty rows are ignored. The limits are 50,000 rows and 10 MB. A refusal lists the
        bad cells in `rows`.
      security:
        - apiKey: []
      parameters:
        - name: charset
          in: query
          description: |
            The encoding of a file that is not UTF-8 and has no byte order mark. It can also be stated in the
            `Content-Type` of the `file` part.
          schema:
            type: string
            maxLength: 40
            example: windows-1252
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '200':
          description: Every row was applied.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '409':
          description: A traceability code belongs to another terminal (`ctg_conflict`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /operator/trips/{ctg}/close:
    post:
      operationId: closeTrip
      tags: [operator]
      summary: Close an annulled trip
      description: Cancels the trip's assigned booking, inside the cut-off too. The request can be repeated.
      security:
        - apiKey: []
      parameters:
        - $ref: '#/components/parameters/CtgPath'
      responses:
        '200':
          description: The closed trip.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorTrip'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /operator/slots:
    put:
      operationId: putSlots
      tags: [operator]
      summary: Create, resize or close slots
      description: |
        Upserts every slot by `date` and `start`, or none. The schedule never overwrites a slot that was set here.
        Closing a slot stops new bookings and keeps the existing ones. Open slots cannot overlap. A local time that a
        daylight-saving change skips is a 400, and so are a `date` before the terminal's yesterday and a new `end` for
        a slot that has bookings.
      security:
        - apiKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PutSlotsRequest'
      responses:
        '200':
          description: The resulting slots, in the order of the request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OperatorSlotList'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '409':
          description: One of `slot_overlap` and `capacity_below_booked`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /operator/schedule:
    put:
      operationId: putSchedule
      tags: [operator]
      summary: Replace the weekly schedule
      description: |
        Slots are published from the schedule at once, and then kept published 14 days ahead. It never overwrites a
        slot that was set by `PUT /operator/slots` or one that has bookings, and it leaves out a local time that a
        daylight-saving change skips.
      security:
        - apiKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Schedule'
      responses:
        '200':
          description: The schedule.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '409':
          description: Two slots of the schedule overlap (`slot_overlap`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '413':
          $ref: '#/components/responses/PayloadTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'
    get:
      operationId: getSchedule
      tags: [operator]
      summary: Get the weekly schedule
      security:
        - apiKey: []
      responses:
        '200':
          description: The schedule, which is empty until one is set.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /operator/bookings:
    get:
      operationId: listTerminalBookings
      tags: [operator]
      summary: List a day's arrivals, or check a receipt at the gate
      description: |
        Send exactly one of `date` and `receiptNumber`. Only this lookup proves that a receipt is valid, because a copy
        forwarded before a cancellation still scans.
      security:
        - apiKey: []
      parameters:
        - name: date
          in: query
          description: Lists the assigned and completed bookings of the slots of this date, by slot start.
          schema:
            $ref: '#/components/schemas/LocalDate'
        - name: receiptNumber
          in: query
          description: Finds one booking of any status, or answers 404. Separators are ignored.
          schema:
            type: string
            maxLength: 100
            example: 4827-1936-5056
        - name: format
          in: query
          description: CSV is UTF-8 with a byte order mark. A cell that could act as a formula gets a leading apostrophe.
          schema:
            type: string
            enum: [json, csv]
            default: json
      responses:
        '200':
          description: The bookings with their trips.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TerminalBookingList'
            text/csv:
              schema:
                type: string
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '404':
          $ref: '#/components/responses/NotFound'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /operator/bookings/{id}/complete:
    post:
      operationId: completeBooking
      tags: [operator]
      summary: Mark a booking as completed
      description: Closes the trip and keeps the slot's `booked` count. The request can be repeated.
      security:
        - apiKey: []
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The completed booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '401':
          $ref: '#/components/responses/Unauthorized'
        '404':
          $ref: '#/components/responses/NotFound'
        '409':
          description: The booking was cancelled or replaced (`booking_changed`).
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '429':
          $ref: '#/components/responses/RateLimited'
        '500':
          $ref: '#/components/responses/InternalError'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

  /healthz:
    get:
      operationId: checkLiveness
      tags: [health]
      summary: Check that the process is alive
      responses:
        '200':
          description: The process is alive.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'

  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Check that the database is reachable and migrated
      responses:
        '200':
          description: The server can take requests.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        '503':
          $ref: '#/components/responses/ServiceUnavailable'

components:
  securitySchemes:
    apiKey:
      type: http
      scheme: bearer
      description: The key that `arribo terminal create` or `arribo terminal rotate-key` printed.

  parameters:
    IdPath:
      name: id
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    CtgPath:
      name: ctg
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Ctg'
    TaxpayerIdQuery:
      name: taxpayerId
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/TaxpayerId'

  responses:
    InvalidRequest:
      description: The request is malformed (`invalid_request`). The message names the field.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Unauthorized:
      description: The API key is missing or unknown (`unauthorized`).
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    TaxpayerMismatch:
      description: The taxpayer number is not one of the trip's (`taxpayer_mismatch`).
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    NotFound:
      description: The resource does not exist, or is another terminal's (`<resource>_not_found`).
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    PayloadTooLarge:
      description: The body exceeds the route's limit (`payload_too_large`).
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    RateLimited:
      description: The client address exceeded a rate limit (`rate_limited`).
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
      headers:
        Retry-After:
          description: The seconds to wait.
          required: true
          schema:
            type: integer
    InternalError:
      description: An unexpected failure (`internal_error`). The `X-Request-Id` header identifies its log entry.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    ServiceUnavailable:
      description: The database is down or stalled (`service_unavailable`). A write may have been committed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'

  schemas:
    Id:
      type: string
      description: A UUID in lower case. The server generates version 7.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
      x-pattern-description: a UUID in lower case
      example: 019c9a52-7c1e-7b44-8a3f-52d1e0c6b7a9
    TaxpayerId:
      type: string
      description: A taxpayer number (CUIT) of 11 digits with a valid check digit.
      maxLength: 100
      example: 20-28765432-5
    Ctg:
      type: string
      description: A trip's traceability code of 11 digits.
      maxLength: 100
      example: '10100020003'
    Plate:
      type: string
      description: A vehicle plate of the form AAA999 or AA999AA.
      maxLength: 100
      example: AB123CD
    LocalDate:
      type: string
      description: A date in the terminal's time zone.
      pattern: '^\d{4}-\d{2}-\d{2}$'
      x-pattern-description: a date in the form YYYY-MM-DD
      example: '2027-03-09'
    StartTime:
      type: string
      description: A time of day in the terminal's time zone.
      pattern: '^([01]\d|2[0-3]):[0-5]\d$'
      x-pattern-description: a time in the form HH:MM, from 00:00 to 23:59
      example: '14:00'
    EndTime:
      type: string
      description: |
        A time of day in the terminal's time zone. Midnight is returned as `24:00`. An end before the start is on the
        next day.
      pattern: '^(([01]\d|2[0-3]):[0-5]\d|24:00)$'
      x-pattern-description: a time in the form HH:MM, from 00:00 to 24:00
      example: '16:00'
    TimeZone:
      type: string
      description: The terminal's IANA time zone.
      example: America/Argentina/Buenos_Aires
    ServerTime:
      type: string
      format: date-time
      description: The server's clock. Clients use it in place of their own.
    Capacity:
      type: integer
      description: The number of trucks that a slot takes.
      minimum: 0
      maximum: 100000

    Terminal:
      type: object
      required: [id, name, lat, lon, avgSpeedKmh, timeZone]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        avgSpeedKmh:
          type: integer
          description: The speed that the reachability rule assumes.
        timeZone:
          $ref: '#/components/schemas/TimeZone'

    Trip:
      type: object
      required: [id, ctg, plate, terminalId, terminalName, product, carrierName, driverName, currentBookingId, isOpen]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        ctg:
          $ref: '#/components/schemas/Ctg'
        plate:
          $ref: '#/components/schemas/Plate'
        terminalId:
          $ref: '#/components/schemas/Id'
        terminalName:
          type: string
        product:
          type: string
        carrierName:
          type: string
        driverName:
          type: string
        currentBookingId:
          type: string
          nullable: true
          description: The trip's latest booking, also when that is cancelled or completed.
        isOpen:
          type: boolean
          description: False once a booking is completed or the operator has closed the trip.

    TripDetails:
      type: object
      required: [trip, terminal, currentBooking, serverTime]
      properties:
        trip:
          $ref: '#/components/schemas/Trip'
        terminal:
          $ref: '#/components/schemas/Terminal'
        currentBooking:
          nullable: true
          allOf:
            - $ref: '#/components/schemas/Booking'
        serverTime:
          $ref: '#/components/schemas/ServerTime'

    Slot:
      type: object
      description: A delivery window. It belongs to the date on which it starts.
      required: [id, terminalId, date, start, end, startsAt, endsAt, capacity, booked]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        terminalId:
          $ref: '#/components/schemas/Id'
        date:
          $ref: '#/components/schemas/LocalDate'
        start:
          $ref: '#/components/schemas/StartTime'
        end:
          $ref: '#/components/schemas/EndTime'
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        capacity:
          $ref: '#/components/schemas/Capacity'
        booked:
          type: integer
          description: The number of assigned and completed bookings.

    SlotList:
      type: object
      required: [slots, serverTime]
      properties:
        slots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        serverTime:
          $ref: '#/components/schemas/ServerTime'

    LiveSlotsMessage:
      type: object
      required: [slots, serverTime, isPartial]
      properties:
        slots:
          type: array
          items:
            $ref: '#/components/schemas/Slot'
        serverTime:
          $ref: '#/components/schemas/ServerTime'
        isPartial:
          type: boolean
          description: |
            False when `slots` is the whole window, as on connection and when the window's slot ids change. True when
            it holds only the changed slots, which the client replaces by id.

    BookingStatus:
      type: string
      enum: [assigned, cancelled, replaced, completed]
    PositionMode:
      type: string
      enum: [origin, en_route]
    CancelReason:
      type: string
      enum: [mechanical_failure, weather, load_not_ready, wrong_booking, other]

    Booking:
      type: object
      required:
        - id
        - tripId
        - slotId
        - status
        - positionMode
        - kmRemaining
        - cancelReason
        - cancelNote
        - createdAt
        - updatedAt
        - receiptNumber
        - slot
        - plate
        - terminalName
        - timeZone
        - createdDate
      properties:
        id:
          $ref: '#/components/schemas/Id'
        tripId:
          $ref: '#/components/schemas/Id'
        slotId:
          $ref: '#/components/schemas/Id'
        status:
          $ref: '#/components/schemas/BookingStatus'
        positionMode:
          $ref: '#/components/schemas/PositionMode'
        kmRemaining:
          type: integer
          nullable: true
        cancelReason:
          description: Null unless a user cancelled the booking; closing a trip cancels it without a reason.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/CancelReason'
        cancelNote:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          description: Increases by at least a millisecond on every change.
        receiptNumber:
          type: string
          example: 4827-1936-5056
        slot:
          $ref: '#/components/schemas/Slot'
        plate:
          $ref: '#/components/schemas/Plate'
        terminalName:
          type: string
        timeZone:
          $ref: '#/components/schemas/TimeZone'
        createdDate:
          $ref: '#/components/schemas/LocalDate'

    BookingPage:
      type: object
      required: [bookings, nextCursor, from, to, serverTime]
      properties:
        bookings:
          type: array
          items:
            $ref: '#/components/schemas/Booking'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        from:
          $ref: '#/components/schemas/LocalDate'
        to:
          $ref: '#/components/schemas/LocalDate'
        serverTime:
          $ref: '#/components/schemas/ServerTime'

    CreateBookingRequest:
      type: object
      required: [taxpayerId, tripId, slotId, positionMode]
      additionalProperties: false
      properties:
        taxpayerId:
          $ref: '#/components/schemas/TaxpayerId'
        tripId:
          $ref: '#/components/schemas/Id'
        slotId:
          $ref: '#/components/schemas/Id'
        positionMode:
          $ref: '#/components/schemas/PositionMode'
        kmRemaining:
          type: integer
          nullable: true
          minimum: 1
          maximum: 3000
          description: Required when `positionMode` is `en_route`, and not stored otherwise.
        expectedBookingId:
          type: string
          maxLength: 36
          description: |
            The trip's `currentBookingId` as the user saw it, or `""` for none. If the trip has moved on, the answer is
            409 `booking_changed`. Without the field, any assigned booking is replaced.

    CancelBookingRequest:
      type: object
      required: [taxpayerId, reason]
      additionalProperties: false
      properties:
        taxpayerId:
          $ref: '#/components/schemas/TaxpayerId'
        reason:
          $ref: '#/components/schemas/CancelReason'
        note:
          type: string
          nullable: true
          description: At most 200 characters once whitespace is collapsed. The reason `other` requires at least 5.

    PushSubscriptionRequest:
      type: object
      description: The optional `id` is chosen by the client, and is returned in each alert as `subscriptionId`.
      required: [taxpayerId, expoToken, platform]
      additionalProperties: false
      properties:
        id:
          $ref: '#/components/schemas/Id'
        taxpayerId:
          $ref: '#/components/schemas/TaxpayerId'
        expoToken:
          type: string
          description: The device's native APNs or FCM token.
          pattern: '^[!-~]+$'
          x-pattern-description: ASCII text of at least one character, without spaces
          maxLength: 512
        platform:
          type: string
          enum: [ios, android]
        locale:
          type: string
          description: The language of the alerts, English if omitted.
          enum: [en, es]

    PushSubscription:
      type: object
      required: [id]
      properties:
        id:
          $ref: '#/components/schemas/Id'

    PutTripRequest:
      type: object
      description: Names are stored in NFC with whitespace collapsed, and their limits apply to that form.
      required: [plate, taxpayerIds, product, carrierName, carrierTaxId, driverName]
      additionalProperties: false
      properties:
        plate:
          $ref: '#/components/schemas/Plate'
        taxpayerIds:
          type: array
          description: The numbers that may find the trip and manage its booking.
          minItems: 1
          maxItems: 20
          items:
            $ref: '#/components/schemas/TaxpayerId'
        product:
          type: string
          description: 1 to 60 characters.
          example: Soja
        carrierName:
          type: string
          description: 1 to 120 characters.
          example: Transportes El Ombú
        carrierTaxId:
          $ref: '#/components/schemas/TaxpayerId'
        driverName:
          type: string
          description: 1 to 80 characters.
          example: Martín Acuña

    OperatorTrip:
      description: A trip with the taxpayer numbers that the app's routes leave out.
      x-go-type: ExtendedTrip
      allOf:
        - $ref: '#/components/schemas/Trip'
        - type: object
          required: [taxpayerIds, carrierTaxId]
          properties:
            taxpayerIds:
              type: array
              items:
                $ref: '#/components/schemas/TaxpayerId'
            carrierTaxId:
              $ref: '#/components/schemas/TaxpayerId'

    ImportResult:
      type: object
      required: [tripCount]
      properties:
        tripCount:
          type: integer
          description: The number of trips in the file, unchanged ones included.

    SlotInput:
      type: object
      required: [date, start, end, capacity]
      additionalProperties: false
      properties:
        date:
          $ref: '#/components/schemas/LocalDate'
        start:
          $ref: '#/components/schemas/StartTime'
        end:
          $ref: '#/components/schemas/EndTime'
        capacity:
          $ref: '#/components/schemas/Capacity'
        isClosed:
          type: boolean
          description: False if omitted.

    PutSlotsRequest:
      type: object
      required: [slots]
      additionalProperties: false
      properties:
        slots:
          type: array
          minItems: 1
          maxItems: 2000
          items:
            $ref: '#/components/schemas/SlotInput'

    OperatorSlot:
      x-go-type: ExtendedSlot
      allOf:
        - $ref: '#/components/schemas/Slot'
        - type: object
          required: [isClosed]
          properties:
            isClosed:
              type: boolean

    OperatorSlotList:
      type: object
      required: [slots]
      properties:
        slots:
          type: array
          items:
            $ref: '#/components/schemas/OperatorSlot'

    Weekday:
      type: string
      enum: [monday, tuesday, wednesday, thursday, friday, saturday, sunday]

    ScheduleSlot:
      type: object
      required: [weekday, start, end, capacity]
      additionalProperties: false
      properties:
        weekday:
          $ref: '#/components/schemas/Weekday'
        start:
          $ref: '#/components/schemas/StartTime'
        end:
          $ref: '#/components/schemas/EndTime'
        capacity:
          $ref: '#/components/schemas/Capacity'

    Schedule:
      type: object
      required: [slots]
      additionalProperties: false
      properties:
        slots:
          type: array
          maxItems: 672
          items:
            $ref: '#/components/schemas/ScheduleSlot'

    TerminalBooking:
      type: object
      required: [booking, trip]
      properties:
        booking:
          $ref: '#/components/schemas/Booking'
        trip:
          $ref: '#/components/schemas/OperatorTrip'

    TerminalBookingList:
      type: object
      required: [bookings]
      properties:
        bookings:
          type: array
          items:
            $ref: '#/components/schemas/TerminalBooking'

    Health:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [ok]

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - taxpayer_mismatch
        - route_not_found
        - terminal_not_found
        - trip_not_found
        - slot_not_found
        - booking_not_found
        - method_not_allowed
        - slot_unavailable
        - booking_changed
        - ctg_conflict
        - slot_overlap
        - capacity_below_booked
        - payload_too_large
        - slot_unreachable
        - slot_outside_window
        - terminal_mismatch
        - trip_closed
        - cancellation_cutoff
        - subscription_limit
        - rate_limited
        - internal_error
        - service_unavailable
        - alerts_unavailable

    RowError:
      type: object
      required: [row, column, message]
      properties:
        row:
          type: integer
          description: The row number that a spreadsheet shows, from 1.
        column:
          type: string
        message:
          type: string

    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          example: kmRemaining is required when positionMode is en_route
        rows:
          type: array
          description: The bad cells of a refused import.
          items:
            $ref: '#/components/schemas/RowError'
