openapi: 3.0.3
info:
  {
    title: Amberline API,
    version: 1.0.0,
    description: "Times are RFC 3339 and ranges are half-open. Text lengths count
      characters. A 2xx response means that the change is committed. Another driver's resource is 404. A missing, expired or
      revoked credential is 401, and a suspended driver is 403 `driver_suspended`. A 429 carries `Retry-After`.
      A token without a driver is 403 `registration_required`, except on operations marked `x-allows-unregistered`.",
  }
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: headHealth
      summary: Liveness
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness; 503 while PostgreSQL is unreachable
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestCode
      summary: Send a sign-in code by SMS
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for a token
      description: Ends the driver's previous session. A wrong or expired code is 400 `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerifyResponse' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshToken
      x-allows-unregistered: true
      summary: Issue a new token for the same session
      security:
        - driverToken: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenResponse' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logoutDriver
      x-allows-unregistered: true
      summary: Revoke the session
      security:
        - driverToken: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /drivers:
    post:
      operationId: registerDriver
      x-allows-unregistered: true
      summary: Create the pending driver; a repeat returns the existing one
      security:
        - driverToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegistrationRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Error' }
  /drivers/me:
    get:
      operationId: getCurrentDriver
      summary: The signed-in driver
      security:
        - driverToken: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentDriver
      summary: Erase the account; 409 `trip_in_progress` during a trip
      security:
        - driverToken: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getAppConfig
      x-allows-unregistered: true
      summary: Settings for the app; also open to a token that has no driver yet
      security:
        - driverToken: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppConfig' }
        default: { $ref: '#/components/responses/Error' }
  /trips:
    get:
      operationId: syncTrips
      summary: Trips that changed
      description:
        'Without `updatedSince`: the non-terminal trips and those that ended in the last 48 hours. Marks the changes
        by dispatch as delivered.'
      security:
        - driverToken: []
      parameters:
        - name: updatedSince
          in: query
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripSync' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}:
    get:
      operationId: getTrip
      summary: One trip
      security:
        - driverToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/path:
    get:
      operationId: getTripPath
      summary: The path of this driver's stored points
      security:
        - driverToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripPath' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/accept:
    post:
      operationId: acceptTrip
      summary: Accept a trip; a repeat is a no-op success
      security:
        - driverToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransitionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/start:
    post:
      operationId: startTrip
      summary: Start a trip; a repeat is a no-op success
      security:
        - driverToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransitionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}/complete:
    post:
      operationId: completeTrip
      summary: Complete a trip; a repeat is a no-op success
      security:
        - driverToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransitionRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trip' }
        default: { $ref: '#/components/responses/Error' }
  /locations:
    post:
      operationId: uploadLocations
      summary: Store a batch of points; idempotent
      security:
        - driverToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LocationBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LocationBatchResult' }
        default: { $ref: '#/components/responses/Error' }
  /history:
    get:
      operationId: getHistory
      summary: Completed and cancelled trips that ended in [from, to)
      security:
        - driverToken: []
      parameters:
        - name: from
          in: query
          required: true
          schema: { type: string, format: date-time }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date-time }
        - { $ref: '#/components/parameters/Cursor' }
        - name: timeZone
          in: query
          description: IANA zone of `dailyTotals`, or an offset such as `GMT+05:30`; default UTC.
          schema: { type: string, maxLength: 64 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryPage' }
        default: { $ref: '#/components/responses/Error' }
  /tickets:
    post:
      operationId: createTicket
      summary: Open a support ticket
      security:
        - driverToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SupportTicket' }
        default: { $ref: '#/components/responses/Error' }
  /tickets/{id}/attachment:
    put:
      operationId: putTicketAttachment
      summary: Attach a photo of up to 10 MB
      security:
        - driverToken: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary }
          image/png:
            schema: { type: string, format: binary }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /geocode/reverse:
    get:
      operationId: reverseGeocode
      summary: The address at a position; one request per 30 s
      security:
        - driverToken: []
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lng
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReverseGeocodeResult' }
        default: { $ref: '#/components/responses/Error' }
  /ws:
    get:
      operationId: openEventSocket
      summary: WebSocket of DriverEvent messages
      description: Sends `heartbeat` on connect and every 10 s. Revocation or suspension closes it with code 4401.
      security:
        - driverToken: []
      responses:
        '101': { description: Switching Protocols }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/login:
    post:
      operationId: loginDispatcher
      summary: Set the session cookie
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dispatcher' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/logout:
    post:
      operationId: logoutDispatcher
      summary: End the session and clear the cookie
      security:
        - dispatcherSession: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/me:
    get:
      operationId: getCurrentDispatcher
      summary: The signed-in dispatcher
      security:
        - dispatcherSession: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dispatcher' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/config:
    get:
      operationId: getDispatchConfig
      summary: Settings for the back office
      security:
        - dispatcherSession: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchConfig' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/drivers:
    get:
      operationId: listDrivers
      summary: Drivers, 200 a page
      security:
        - dispatcherSession: []
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/DriverStatus' }
        - name: q
          in: query
          description: Part of a name, plate or phone number.
          schema: { type: string, maxLength: 100 }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverList' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/drivers/{id}:
    patch:
      operationId: updateDriver
      summary: Approve, edit, suspend or reactivate a driver
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DriverPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips:
    get:
      operationId: listTrips
      summary: Trips by pickup time, 50 a page
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/TripStatusFilter' }
        - { $ref: '#/components/parameters/TripDriverFilter' }
        - { $ref: '#/components/parameters/TripFromFilter' }
        - { $ref: '#/components/parameters/TripToFilter' }
        - { $ref: '#/components/parameters/TripSearch' }
        - name: order
          in: query
          description: Default `desc`.
          schema:
            type: string
            enum: [asc, desc]
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchTripPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTrip
      summary: Create a trip
      security:
        - dispatcherSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripCreateRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchTrip' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips/import:
    post:
      operationId: importTrips
      summary: Create trips from a CSV file, all or none
      description: Up to 5 MB and 5,000 rows. Errors are 400 `invalid_import` with `error.rows`.
      security:
        - dispatcherSession: []
      parameters:
        - name: dryRun
          in: query
          schema: { type: boolean }
      requestBody:
        required: true
        content:
          text/csv:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips/export:
    get:
      operationId: exportTrips
      summary: The filtered trips as CSV
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/TripStatusFilter' }
        - { $ref: '#/components/parameters/TripDriverFilter' }
        - { $ref: '#/components/parameters/TripFromFilter' }
        - { $ref: '#/components/parameters/TripToFilter' }
        - { $ref: '#/components/parameters/TripSearch' }
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips/{id}:
    get:
      operationId: getDispatchTrip
      summary: One trip
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchTrip' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateTrip
      summary: Edit a trip; a stale `version` is 409 `version_conflict`
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TripPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchTrip' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips/{id}/assign:
    post:
      operationId: assignTrip
      summary: Assign, reassign or unassign a trip that has not started
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssignRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchTrip' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips/{id}/cancel:
    post:
      operationId: cancelTrip
      summary: Cancel a trip
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CancelRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchTrip' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips/{id}/complete:
    post:
      operationId: completeTripByDispatch
      summary: Complete a trip in progress
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DispatchCompleteRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchTrip' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips/{id}/path:
    get:
      operationId: getDispatchTripPath
      summary: The driven path
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: driverId
          in: query
          description: A former driver of the trip; default the current driver.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TripPath' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/trips/{id}/audit-log:
    get:
      operationId: getTripAuditLog
      summary: Who changed what, and when
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditLog' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/locations/latest:
    get:
      operationId: listLatestLocations
      summary: The newest position of each trip in progress
      security:
        - dispatcherSession: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LatestLocationList' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/board:
    get:
      operationId: getBoard
      summary: Trips and counts for the live board
      security:
        - dispatcherSession: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Board' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/attention:
    get:
      operationId: listAttentionItems
      summary: Conditions that need a dispatcher
      security:
        - dispatcherSession: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttentionList' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/attention/dismissals:
    post:
      operationId: dismissAttentionItem
      summary: Dismiss an item for all dispatchers
      security:
        - dispatcherSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DismissalRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/tickets:
    get:
      operationId: listTickets
      summary: Support tickets, 50 a page
      security:
        - dispatcherSession: []
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/TicketStatus' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TicketPage' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/tickets/{id}:
    patch:
      operationId: updateTicket
      summary: Close or reopen a ticket
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TicketPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DispatchTicket' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/tickets/{id}/attachment:
    get:
      operationId: getTicketAttachment
      summary: The ticket's photo
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/stops:
    get:
      operationId: listSavedStops
      summary: Saved stops
      security:
        - dispatcherSession: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedStopList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSavedStop
      summary: Save a stop; a label in use is 409 `duplicate`
      security:
        - dispatcherSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedStopRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedStop' }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/stops/{id}:
    put:
      operationId: updateSavedStop
      summary: Replace a saved stop
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedStopRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedStop' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSavedStop
      summary: Delete a saved stop; trips keep their copy
      security:
        - dispatcherSession: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /dispatch/geocode/search:
    get:
      operationId: searchAddresses
      summary: Addresses that match a text
      security:
        - dispatcherSession: []
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressMatchList' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    driverToken: { type: http, scheme: bearer, bearerFormat: JWT }
    dispatcherSession: { type: apiKey, in: cookie, name: amberline_session }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 1000 }
    TripStatusFilter:
      name: status
      in: query
      description: Repeat the parameter for several statuses.
      schema:
        type: array
        items: { $ref: '#/components/schemas/TripStatus' }
    TripDriverFilter:
      name: driverId
      in: query
      schema: { type: string, format: uuid }
    TripFromFilter:
      name: from
      in: query
      description: Earliest pickup time.
      schema: { type: string, format: date-time }
    TripToFilter:
      name: to
      in: query
      description: Pickup times before this.
      schema: { type: string, format: date-time }
    TripSearch:
      name: q
      in: query
      description: Part of a reference, stop name or address. One or two letters or digits match only at the start of a word.
      schema: { type: string, maxLength: 100 }
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          invalid_phone,
          invalid_code,
          invalid_credentials,
          invalid_import,
          unauthorized,
          registration_required,
          driver_suspended,
          driver_not_active,
          cross_origin_request,
          not_found,
          invalid_transition,
          trip_in_progress,
          version_conflict,
          duplicate,
          body_too_large,
          unsupported_media_type,
          rate_limited,
          unavailable,
          internal,
        ]
    ErrorDetail:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fields:
          type: object
          description: A message for each invalid field, keyed by its path, such as `pickup.lat`.
          additionalProperties: { type: string }
        rows:
          type: array
          items: { $ref: '#/components/schemas/ImportRowError' }
          description: Present for `invalid_import`.
    ErrorResponse:
      type: object
      description: A 409 on a trip also carries the current `trip`.
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorDetail' }
        trip: { $ref: '#/components/schemas/Trip' }
    CodeRequest:
      type: object
      required: [phone]
      properties:
        phone:
          {
            type: string,
            minLength: 1,
            maxLength: 40,
            description: 'International format, as people type or paste it.',
          }
    VerifyRequest:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, minLength: 1, maxLength: 40 }
        code: { type: string, pattern: '^[0-9]{6}$' }
    VerifyResponse:
      type: object
      required: [token, driver]
      properties:
        token: { type: string }
        driver:
          allOf:
            - { $ref: '#/components/schemas/Driver' }
          nullable: true
    TokenResponse:
      type: object
      required: [token]
      properties:
        token: { type: string }
    DriverStatus:
      type: string
      enum: [pending, active, suspended]
    DriverName: { type: string, minLength: 1, maxLength: 100 }
    VehiclePlate: { type: string, minLength: 1, maxLength: 20 }
    VehicleSeats: { type: integer, minimum: 1, maximum: 60 }
    Driver:
      type: object
      required: [id, authUid, phone, name, plate, seats, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        authUid:
          {
            type: string,
            format: uuid,
            description: Identifies the verified phone number; the subject of the token.,
          }
        phone: { type: string, description: E.164. }
        name: { type: string }
        plate: { type: string }
        seats: { type: integer }
        status: { $ref: '#/components/schemas/DriverStatus' }
        createdAt: { type: string, format: date-time }
    RegistrationRequest:
      type: object
      required: [name, plate, seats, termsAccepted]
      properties:
        name: { $ref: '#/components/schemas/DriverName' }
        plate: { $ref: '#/components/schemas/VehiclePlate' }
        seats: { $ref: '#/components/schemas/VehicleSeats' }
        termsAccepted: { type: boolean, description: Must be true. }
    AppConfig:
      type: object
      required:
        [supportPhone, supportEmail, locationIntervalS, termsUrl, privacyUrl, attachmentsEnabled]
      properties:
        supportPhone: { type: string }
        supportEmail: { type: string }
        locationIntervalS: { type: integer }
        termsUrl: { type: string, nullable: true }
        privacyUrl: { type: string, nullable: true }
        attachmentsEnabled: { type: boolean }
    Stop:
      type: object
      required: [lat, lng, address]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        address: { type: string, minLength: 1, maxLength: 300 }
        label: { type: string, maxLength: 100, nullable: true }
    TripStatus:
      type: string
      enum: [unassigned, assigned, accepted, in_progress, completed, cancelled]
      description: Only dispatch sees `unassigned`.
    Trip:
      type: object
      required:
        [
          id,
          driverId,
          status,
          reference,
          scheduledAt,
          pickup,
          dropoff,
          passengerCount,
          notes,
          plannedPolyline,
          startedAt,
          completedAt,
          cancelledAt,
          cancelReason,
          distanceM,
          durationS,
          version,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        driverId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/TripStatus' }
        reference: { type: string, nullable: true, description: The operator's own booking number. }
        scheduledAt: { type: string, format: date-time }
        pickup: { $ref: '#/components/schemas/Stop' }
        dropoff: { $ref: '#/components/schemas/Stop' }
        passengerCount: { type: integer }
        notes: { type: string, nullable: true }
        plannedPolyline:
          { type: string, nullable: true, description: 'Encoded polyline, precision 5.' }
        startedAt: { type: string, format: date-time, nullable: true }
        completedAt: { type: string, format: date-time, nullable: true }
        cancelledAt: { type: string, format: date-time, nullable: true }
        cancelReason: { type: string, nullable: true }
        distanceM: { type: integer, description: Final once the trip has ended. }
        durationS: { type: integer }
        version: { type: integer, description: Increases on every change. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    TripSync:
      type: object
      required: [trips, nonTerminalTripIds, nextUpdatedSince]
      properties:
        trips:
          type: array
          items: { $ref: '#/components/schemas/Trip' }
        nonTerminalTripIds:
          type: array
          items: { type: string, format: uuid }
          description: All of the driver's assigned, accepted and in-progress trips, whatever `updatedSince` is.
        nextUpdatedSince:
          { type: string, format: date-time, description: The `updatedSince` of the next request. }
    TransitionRequest:
      type: object
      description: Both times are on the phone clock. The server corrects a phone time `t` to `now - (sentAt - t)`.
      properties:
        occurredAt: { type: string, format: date-time }
        sentAt: { type: string, format: date-time }
    TripPath:
      type: object
      required: [polyline, pointCount]
      properties:
        polyline:
          {
            type: string,
            description: The stored points without the jumps that the distance also ignores.,
          }
        pointCount: { type: integer, description: All stored points. }
    LocationPoint:
      type: object
      description: 'Ranges are absent on purpose: an invalid point is counted in `rejectedCount` and does not fail its batch.'
      required: [lat, lng, accuracyM, recordedAt]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        accuracyM: { type: number, format: double }
        speedMps: { type: number, format: double, nullable: true }
        heading: { type: number, format: double, nullable: true }
        recordedAt: { type: string, format: date-time }
    LocationBatch:
      type: object
      required: [tripId, points]
      properties:
        tripId: { type: string, format: uuid }
        sentAt: { type: string, format: date-time }
        points:
          type: array
          items: { $ref: '#/components/schemas/LocationPoint' }
          minItems: 1
          maxItems: 100
    LocationBatchResult:
      type: object
      required: [storedCount, rejectedCount, isTripInProgress]
      properties:
        storedCount:
          {
            type: integer,
            description: Points that this request added; a repeated point is in neither count.,
          }
        rejectedCount: { type: integer }
        isTripInProgress:
          { type: boolean, description: Whether the trip is in progress with this driver. }
    HistoryTotals:
      type: object
      description: Sums over the completed and cancelled trips of the whole range.
      required: [tripCount, distanceM, durationS]
      properties:
        tripCount: { type: integer }
        distanceM: { type: integer }
        durationS: { type: integer }
    DailyTotal:
      type: object
      required: [date, tripCount, distanceM, durationS]
      properties:
        date: { type: string, format: date }
        tripCount: { type: integer }
        distanceM: { type: integer }
        durationS: { type: integer }
    HistoryPage:
      type: object
      required: [trips, nextCursor, totals, dailyTotals]
      properties:
        trips:
          type: array
          items: { $ref: '#/components/schemas/Trip' }
          description: Ordered by end time, newest first.
        nextCursor: { type: string, nullable: true }
        totals: { $ref: '#/components/schemas/HistoryTotals' }
        dailyTotals:
          type: array
          items: { $ref: '#/components/schemas/DailyTotal' }
          description: Days with at least one trip, oldest first.
    TicketStatus:
      type: string
      enum: [open, closed]
    TicketRequest:
      type: object
      required: [subject, message]
      properties:
        id: { type: string, format: uuid, description: A repeated id returns the same ticket. }
        subject: { type: string, minLength: 1, maxLength: 120 }
        message: { type: string, minLength: 10, maxLength: 1000 }
        tripId: { type: string, format: uuid, nullable: true }
    SupportTicket:
      type: object
      required: [id, driverId, subject, message, tripId, status, hasAttachment, createdAt]
      properties:
        id: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        subject: { type: string }
        message: { type: string }
        tripId: { type: string, format: uuid, nullable: true }
        status: { $ref: '#/components/schemas/TicketStatus' }
        hasAttachment: { type: boolean }
        createdAt: { type: string, format: date-time }
    ReverseGeocodeResult:
      type: object
      required: [address]
      properties:
        address: { type: string }
    DriverEvent:
      type: object
      description:
        A WebSocket message. `trip.assigned`, `trip.updated` and `trip.cancelled` carry `trip`; `trip.removed`
        carries `tripId`; `driver.updated` carries `driver`.
      required: [type]
      properties:
        type:
          type: string
          enum:
            [trip.assigned, trip.updated, trip.cancelled, trip.removed, driver.updated, heartbeat]
        trip: { $ref: '#/components/schemas/Trip' }
        tripId: { type: string, format: uuid }
        driver: { $ref: '#/components/schemas/Driver' }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
    Dispatcher:
      type: object
      required: [id, email, name]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string }
    DispatchConfig:
      type: object
      required: [mapTileUrl, timeZone, addressSearchEnabled]
      properties:
        mapTileUrl: { type: string, nullable: true, description: A Leaflet URL template. }
        timeZone: { type: string, description: IANA name. }
        addressSearchEnabled: { type: boolean }
    DriverList:
      type: object
      required: [drivers, nextCursor]
      properties:
        drivers:
          type: array
          items: { $ref: '#/components/schemas/Driver' }
          description: Pending drivers first, then by name.
        nextCursor: { type: string, nullable: true }
    DriverPatch:
      type: object
      properties:
        status:
          type: string
          enum: [active, suspended]
        name: { $ref: '#/components/schemas/DriverName' }
        plate: { $ref: '#/components/schemas/VehiclePlate' }
        seats: { $ref: '#/components/schemas/VehicleSeats' }
    DriverSummary:
      type: object
      description: '`name`, `plate` and `phone` are empty for a deleted account.'
      required: [id, name, plate, phone, seats]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        plate: { type: string }
        phone: { type: string }
        seats: { type: integer }
    DispatchTrip:
      allOf:
        - { $ref: '#/components/schemas/Trip' }
        - type: object
          required: [driver, isDelivered, reminderSentAt]
          properties:
            driver:
              allOf:
                - { $ref: '#/components/schemas/DriverSummary' }
              nullable: true
            isDelivered:
              {
                type: boolean,
                description: Whether the driver's app has fetched the latest change by dispatch.,
              }
            reminderSentAt:
              {
                type: string,
                format: date-time,
                nullable: true,
                description: When the SMS for that change went
                  out.,
              }
    DispatchTripPage:
      type: object
      required: [trips, nextCursor]
      properties:
        trips:
          type: array
          items: { $ref: '#/components/schemas/DispatchTrip' }
        nextCursor: { type: string, nullable: true }
    TripCreateRequest:
      type: object
      required: [scheduledAt, pickup, dropoff, passengerCount]
      properties:
        id: { type: string, format: uuid, description: A repeated id returns the same trip. }
        reference: { type: string, maxLength: 60, nullable: true }
        driverId: { type: string, format: uuid, nullable: true }
        scheduledAt: { type: string, format: date-time }
        pickup: { $ref: '#/components/schemas/Stop' }
        dropoff: { $ref: '#/components/schemas/Stop' }
        passengerCount: { type: integer, minimum: 1, maximum: 60 }
        notes: { type: string, maxLength: 1000, nullable: true }
        plannedPolyline: { type: string, maxLength: 100000, nullable: true }
    TripPatch:
      type: object
      description: An absent field is unchanged. An empty string clears a text field. Moving a stop without `plannedPolyline` replaces the planned route.
      required: [version]
      properties:
        version: { type: integer }
        reference: { type: string, maxLength: 60 }
        scheduledAt: { type: string, format: date-time }
        pickup: { $ref: '#/components/schemas/Stop' }
        dropoff: { $ref: '#/components/schemas/Stop' }
        passengerCount: { type: integer, minimum: 1, maximum: 60 }
        notes: { type: string, maxLength: 1000 }
        plannedPolyline: { type: string, maxLength: 100000 }
    AssignRequest:
      type: object
      required: [driverId]
      properties:
        driverId: { type: string, format: uuid, nullable: true, description: Null unassigns. }
        version: { type: integer, description: 'When present, a stale version is 409.' }
    CancelRequest:
      type: object
      properties:
        reason: { type: string, maxLength: 300 }
    DispatchCompleteRequest:
      type: object
      properties:
        completedAt: { type: string, format: date-time, description: 'Default: now.' }
    AuditEntry:
      type: object
      required: [id, occurredAt, actorType, actorName, action, details]
      properties:
        id: { type: integer, format: int64 }
        occurredAt: { type: string, format: date-time }
        actorType:
          type: string
          enum: [dispatcher, driver, system]
        actorName: { type: string, description: Empty for the system and for a deleted account. }
        action:
          type: string
          enum:
            [
              created,
              imported,
              edited,
              assigned,
              unassigned,
              accepted,
              started,
              completed,
              cancelled,
              completion_reported,
              driven_after_removal,
              reminder_sent,
            ]
        details:
          type: object
          properties:
            changedFields:
              type: array
              items: { type: string }
            driverId:
              { type: string, format: uuid, description: The driver that the entry concerns. }
            driverName:
              { type: string, description: That driver's name; empty for a deleted account. }
            reason: { type: string }
            reportedAt:
              {
                type: string,
                format: date-time,
                description: The time that the driver or dispatcher stated.,
              }
    AuditLog:
      type: object
      required: [entries]
      properties:
        entries:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
          description: Oldest first.
    ImportRowError:
      type: object
      required: [row, column, code, message, value]
      properties:
        row:
          {
            type: integer,
            description: The row number that a spreadsheet shows; 0 for the file as a whole.,
          }
        column: { type: string, description: Empty when the error concerns no single column. }
        code:
          type: string
          enum: [invalid_file, invalid_value, unknown_stop, unknown_driver, duplicate]
        message: { type: string }
        value: { type: string, description: The text of the cell. }
    ImportedTrip:
      allOf:
        - { $ref: '#/components/schemas/DispatchTrip' }
        - type: object
          required: [row]
          properties:
            row: { type: integer }
    ImportResult:
      type: object
      required: [trips, duplicates]
      properties:
        trips:
          type: array
          items: { $ref: '#/components/schemas/ImportedTrip' }
          description: The trips that were created, or that a dry run would create.
        duplicates:
          type: array
          items: { $ref: '#/components/schemas/ImportRowError' }
          description: Rows that already exist as trips. They are skipped.
    LatestLocation:
      type: object
      required: [tripId, driverId, driverName, plate, lat, lng, heading, speedMps, ageS]
      properties:
        tripId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        driverName: { type: string }
        plate: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        heading: { type: number, format: double, nullable: true }
        speedMps: { type: number, format: double, nullable: true }
        ageS: { type: integer }
    LatestLocationList:
      type: object
      required: [locations]
      properties:
        locations:
          type: array
          items: { $ref: '#/components/schemas/LatestLocation' }
    Board:
      type: object
      description: The trips of today and the next 12 hours, and every trip in progress.
      required: [inProgressCount, upcomingCount, completedCount, tripCount, trips]
      properties:
        inProgressCount: { type: integer }
        upcomingCount: { type: integer }
        completedCount: { type: integer }
        tripCount: { type: integer }
        trips:
          type: array
          items: { $ref: '#/components/schemas/DispatchTrip' }
          description: 'At most 100: in progress, then upcoming, then ended; each by pickup time.'
    AttentionKind:
      type: string
      enum:
        [
          unassigned,
          undelivered,
          not_accepted,
          late_start,
          no_position,
          long_running,
          driven_after_removal,
          driver_suspended,
          driver_pending,
        ]
    AttentionItem:
      type: object
      required: [id, kind, since, isDismissible, tripId, scheduledAt, reminderSentAt, driver]
      properties:
        id: { type: string, description: Stable while the condition lasts. }
        kind: { $ref: '#/components/schemas/AttentionKind' }
        since:
          {
            type: string,
            format: date-time,
            description: 'When the condition began: the pickup time, last position, start
              or registration.',
          }
        isDismissible: { type: boolean }
        tripId: { type: string, format: uuid, nullable: true }
        scheduledAt: { type: string, format: date-time, nullable: true }
        reminderSentAt: { type: string, format: date-time, nullable: true }
        driver:
          allOf:
            - { $ref: '#/components/schemas/DriverSummary' }
          nullable: true
    AttentionList:
      type: object
      required: [items, itemCount, pendingDriverCount, openTicketCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AttentionItem' }
          description: At most 100, most urgent first.
        itemCount: { type: integer }
        pendingDriverCount: { type: integer }
        openTicketCount: { type: integer }
    DismissalRequest:
      type: object
      required: [id]
      properties:
        id: { type: string, minLength: 1, maxLength: 200 }
    DispatchTicket:
      allOf:
        - { $ref: '#/components/schemas/SupportTicket' }
        - type: object
          required: [driver]
          properties:
            driver: { $ref: '#/components/schemas/DriverSummary' }
    TicketPage:
      type: object
      required: [tickets, nextCursor]
      properties:
        tickets:
          type: array
          items: { $ref: '#/components/schemas/DispatchTicket' }
          description: Newest first.
        nextCursor: { type: string, nullable: true }
    TicketPatch:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/TicketStatus' }
    SavedStopRequest:
      type: object
      required: [label, address, lat, lng]
      properties:
        label: { type: string, minLength: 1, maxLength: 100, description: 'Unique, ignoring case.' }
        address: { type: string, minLength: 1, maxLength: 300 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    SavedStop:
      type: object
      required: [id, label, address, lat, lng]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    SavedStopList:
      type: object
      required: [stops]
      properties:
        stops:
          type: array
          items: { $ref: '#/components/schemas/SavedStop' }
          description: Ordered by label.
    AddressMatchList:
      type: object
      required: [matches]
      properties:
        matches:
          type: array
          items: { $ref: '#/components/schemas/Stop' }
