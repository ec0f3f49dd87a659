-- +goose Up
-- The pickup time that last reached the driver, through the app or by SMS.
ALTER TABLE trip_assignments ADD COLUMN known_scheduled_at timestamptz;

-- +goose Down
ALTER TABLE trip_assignments DROP COLUMN known_scheduled_at;
