-- +goose Up
CREATE TABLE tickets (
    id           uuid PRIMARY KEY,
    driver_id    uuid        NOT NULL REFERENCES drivers,
    trip_id      uuid REFERENCES trips,
    subject      text        NOT NULL,
    message      text        NOT NULL,
    status       text        NOT NULL CHECK (status IN ('open', 'closed')),
    created_at   timestamptz NOT NULL,
    -- When a worker may next try to email the ticket. NULL once it has been sent.
    email_due_at timestamptz DEFAULT now()
);
CREATE INDEX tickets_by_creation ON tickets (created_at, id);
CREATE INDEX tickets_by_status ON tickets (status, created_at, id);
CREATE INDEX tickets_by_driver ON tickets (driver_id);
CREATE INDEX tickets_by_email_due ON tickets (email_due_at) WHERE email_due_at IS NOT NULL;

-- One row for each object in storage, written before the object. A job deletes the objects that have no
-- ticket: replaced photos, photos of erased tickets, and uploads that were never finished.
CREATE TABLE ticket_attachments (
    object_key   text PRIMARY KEY,
    ticket_id    uuid UNIQUE REFERENCES tickets ON DELETE SET NULL,
    content_type text        NOT NULL,
    -- Protects an object from that job while it is being uploaded.
    keep_until   timestamptz NOT NULL
);

-- +goose Down
DROP TABLE ticket_attachments, tickets;
