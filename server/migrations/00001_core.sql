-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE rate_limits (
    name         text        NOT NULL,
    subject_hash text        NOT NULL,
    hit_count    integer     NOT NULL,
    expires_at   timestamptz NOT NULL,
    PRIMARY KEY (name, subject_hash)
);

CREATE TABLE sign_in_codes (
    phone       text PRIMARY KEY,
    code_hash   text        NOT NULL,
    guess_count integer     NOT NULL,
    expires_at  timestamptz NOT NULL
);

-- A verified phone number. It exists before its driver does, and its id is the API's authUid.
CREATE TABLE identities (
    id         uuid PRIMARY KEY,
    phone      text        NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE driver_sessions (
    id         uuid PRIMARY KEY,
    auth_uid   uuid        NOT NULL UNIQUE REFERENCES identities ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

-- A deleted account keeps its row without personal data, so that its ended trips keep a driver id.
CREATE TABLE drivers (
    id         uuid PRIMARY KEY,
    auth_uid   uuid UNIQUE REFERENCES identities,
    phone      text        NOT NULL,
    name       text        NOT NULL,
    plate      text        NOT NULL,
    seats      integer     NOT NULL CHECK (seats BETWEEN 1 AND 60),
    status     text        NOT NULL CHECK (status IN ('pending', 'active', 'suspended', 'deleted')),
    created_at timestamptz NOT NULL,
    CHECK ((status = 'deleted') = (auth_uid IS NULL))
);
CREATE INDEX drivers_list_order ON drivers ((status <> 'pending'), lower(name), id);
CREATE INDEX drivers_by_status ON drivers (status);
CREATE INDEX drivers_search ON drivers USING gin (name gin_trgm_ops, plate gin_trgm_ops, phone gin_trgm_ops);

CREATE TABLE dispatchers (
    id            uuid PRIMARY KEY,
    email         text        NOT NULL UNIQUE,
    name          text        NOT NULL,
    password_hash text        NOT NULL,
    is_disabled   boolean     NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL
);

CREATE TABLE dispatcher_sessions (
    token_hash    text PRIMARY KEY,
    dispatcher_id uuid        NOT NULL REFERENCES dispatchers,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE trips (
    id                   uuid PRIMARY KEY,
    driver_id            uuid REFERENCES drivers,
    status               text             NOT NULL CHECK (
        status IN ('unassigned', 'assigned', 'accepted', 'in_progress', 'completed', 'cancelled')
    ),
    reference            text,
    scheduled_at         timestamptz      NOT NULL,
    pickup_lat           double precision NOT NULL,
    pickup_lng           double precision NOT NULL,
    pickup_address       text             NOT NULL,
    pickup_label         text,
    dropoff_lat          double precision NOT NULL,
    dropoff_lng          double precision NOT NULL,
    dropoff_address      text             NOT NULL,
    dropoff_label        text,
    passenger_count      integer          NOT NULL CHECK (passenger_count BETWEEN 1 AND 60),
    notes                text,
    planned_polyline     text,
    started_at           timestamptz,
    completed_at         timestamptz,
    cancelled_at         timestamptz,
    cancel_reason        text,
    is_ended_by_dispatch boolean          NOT NULL DEFAULT false,
    distance_m           bigint           NOT NULL DEFAULT 0,
    duration_s           bigint           NOT NULL DEFAULT 0,
    version              bigint           NOT NULL DEFAULT 1,
    created_at           timestamptz      NOT NULL DEFAULT now(),
    updated_at           timestamptz      NOT NULL DEFAULT now(),
    ended_at             timestamptz GENERATED ALWAYS AS (coalesce(completed_at, cancelled_at)) STORED,
    search_text          text GENERATED ALWAYS AS (lower(
        coalesce(reference, '') || E'\n' ||
        coalesce(pickup_label, '') || E'\n' || pickup_address || E'\n' ||
        coalesce(dropoff_label, '') || E'\n' || dropoff_address
    )) STORED,
    CHECK (status = 'cancelled' OR (status = 'unassigned') = (driver_id IS NULL)),
    CHECK ((status = 'completed') = (completed_at IS NOT NULL)),
    CHECK ((status = 'cancelled') = (cancelled_at IS NOT NULL)),
    CHECK (started_at <= completed_at)
);
CREATE UNIQUE INDEX trips_one_in_progress_per_driver ON trips (driver_id) WHERE status = 'in_progress';
CREATE INDEX trips_by_schedule ON trips (scheduled_at, id);
CREATE INDEX trips_by_status ON trips (status, scheduled_at, id);
-- The planner assumes that a status is spread evenly over time. Without these two it takes trips_by_schedule,
-- and reads the whole history to reach a non-terminal trip, or every future booking to reach a completed one.
CREATE INDEX trips_completed ON trips (scheduled_at, id) WHERE status = 'completed';
CREATE INDEX trips_non_terminal ON trips (scheduled_at, id)
    WHERE status IN ('unassigned', 'assigned', 'accepted', 'in_progress');
CREATE INDEX trips_by_driver ON trips (driver_id, scheduled_at, id, status);
CREATE INDEX trips_by_driver_update ON trips (driver_id, updated_at);
CREATE INDEX trips_by_driver_end ON trips (driver_id, ended_at, id) INCLUDE (distance_m, duration_s);
CREATE INDEX trips_search ON trips USING gin (search_text gin_trgm_ops);

-- One row for each driver who has or had a trip.
CREATE TABLE trip_assignments (
    driver_id               uuid        NOT NULL REFERENCES drivers,
    trip_id                 uuid        NOT NULL REFERENCES trips,
    -- The latest change by dispatch that this driver must learn of. A new one resets the next two columns.
    changed_at              timestamptz NOT NULL,
    delivered_at            timestamptz,
    reminder_sent_at        timestamptz,
    -- When the server first saw this driver drive the trip after its cancellation or reassignment.
    driven_after_removal_at timestamptz,
    PRIMARY KEY (driver_id, trip_id)
);
CREATE INDEX trip_assignments_undelivered ON trip_assignments (driver_id, trip_id) WHERE delivered_at IS NULL;
CREATE INDEX trip_assignments_driven_after_removal ON trip_assignments (driven_after_removal_at)
    WHERE driven_after_removal_at IS NOT NULL;

-- Entries hold ids and no names, so deleting an account also removes its name from the log.
CREATE TABLE trip_audit_entries (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    trip_id        uuid        NOT NULL REFERENCES trips,
    occurred_at    timestamptz NOT NULL,
    actor_type     text        NOT NULL CHECK (actor_type IN ('dispatcher', 'driver', 'system')),
    actor_id       uuid,
    action         text        NOT NULL,
    driver_id      uuid,
    changed_fields jsonb,
    reason         text,
    reported_at    timestamptz
);
CREATE INDEX trip_audit_entries_by_trip ON trip_audit_entries (trip_id, id);

-- driver_id has no foreign key: its lock, taken after the trip's, would deadlock with account deletion.
CREATE TABLE location_points (
    trip_id      uuid             NOT NULL REFERENCES trips,
    driver_id    uuid             NOT NULL,
    -- On the phone's clock: orders and deduplicates points, and gives speeds.
    recorded_at  timestamptz      NOT NULL,
    -- On the server's clock: used in every comparison with a server time.
    corrected_at timestamptz      NOT NULL,
    lat          double precision NOT NULL,
    lng          double precision NOT NULL,
    accuracy_m   double precision NOT NULL,
    speed_mps    double precision,
    heading      double precision,
    PRIMARY KEY (trip_id, driver_id, recorded_at)
);

-- +goose Down
DROP TABLE location_points, trip_audit_entries, trip_assignments, trips, dispatcher_sessions, dispatchers,
    drivers, driver_sessions, identities, sign_in_codes, rate_limits;
