-- +goose Up
CREATE TABLE saved_stops (
    id        uuid PRIMARY KEY,
    label     text             NOT NULL,
    -- The label, case-folded by the server. lower() would depend on the database's locale.
    label_key text             NOT NULL UNIQUE,
    address   text             NOT NULL,
    lat       double precision NOT NULL,
    lng       double precision NOT NULL
);

CREATE TABLE attention_dismissals (
    item_id       text PRIMARY KEY,
    dispatcher_id uuid        NOT NULL REFERENCES dispatchers,
    expires_at    timestamptz NOT NULL
);

-- Only the worker that holds a driver's lease sends that driver a reminder.
CREATE TABLE reminder_leases (
    driver_id  uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- Imported trips that are waiting for their planned route.
CREATE TABLE route_requests (
    trip_id uuid PRIMARY KEY REFERENCES trips,
    due_at  timestamptz NOT NULL
);
CREATE INDEX route_requests_by_due ON route_requests (due_at);

-- An import finds existing trips by reference.
CREATE INDEX trips_by_reference ON trips (lower(reference)) WHERE reference IS NOT NULL;

-- +goose Down
DROP INDEX trips_by_reference;
DROP TABLE route_requests, reminder_leases, attention_dismissals, saved_stops;
