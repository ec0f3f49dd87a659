-- The conditions that need a dispatcher, one row each. A lower priority is more urgent.
-- A trip that never started leaves the list a day after its pickup time, which also bounds every scan.
WITH conditions (kind, priority, since, is_dismissible, trip_id, driver_id, scheduled_at, changed_at) AS (
    SELECT 'driver_suspended', 1, trips.started_at, false, trips.id, trips.driver_id, trips.scheduled_at, NULL::timestamptz
    FROM drivers
    JOIN trips ON trips.driver_id = drivers.id AND trips.status = 'in_progress'
    WHERE drivers.status = 'suspended'

    UNION ALL
    SELECT 'no_position', 2, coalesce(latest.corrected_at, trips.started_at), false, trips.id, trips.driver_id, trips.scheduled_at, NULL
    FROM trips
    JOIN drivers ON drivers.id = trips.driver_id AND drivers.status <> 'suspended'
    LEFT JOIN LATERAL (
        SELECT corrected_at FROM location_points
        WHERE trip_id = trips.id AND driver_id = trips.driver_id AND corrected_at <= now() + interval '1 minute'
        ORDER BY recorded_at DESC LIMIT 1
    ) AS latest ON true
    WHERE trips.status = 'in_progress' AND coalesce(latest.corrected_at, trips.started_at) < now() - interval '2 minutes'

    UNION ALL
    SELECT 'driven_after_removal', 3, assignments.driven_after_removal_at, true, trips.id, assignments.driver_id, trips.scheduled_at, NULL
    FROM trip_assignments AS assignments
    JOIN trips ON trips.id = assignments.trip_id
    WHERE assignments.driven_after_removal_at > now() - interval '30 days'

    -- Near its pickup time, a trip has at most one item for its driver: the first of these that applies.
    UNION ALL
    SELECT near_pickup.kind, 4, trips.scheduled_at, false, trips.id, trips.driver_id, trips.scheduled_at, NULL
    FROM trips
    LEFT JOIN trip_assignments AS undelivered
        ON undelivered.driver_id = trips.driver_id AND undelivered.trip_id = trips.id AND undelivered.delivered_at IS NULL
    CROSS JOIN LATERAL (
        SELECT CASE
            WHEN trips.status = 'unassigned' THEN 'unassigned'
            WHEN undelivered.trip_id IS NOT NULL THEN 'undelivered'
            WHEN trips.status = 'assigned' THEN 'not_accepted'
            WHEN trips.scheduled_at < now() - interval '5 minutes' THEN 'late_start'
        END AS kind
    ) AS near_pickup
    WHERE trips.status IN ('unassigned', 'assigned', 'accepted')
        AND trips.scheduled_at BETWEEN now() - interval '1 day' AND now() + interval '1 hour'
        AND near_pickup.kind IS NOT NULL

    -- A driver who has not learned of a cancellation or reassignment may still drive to the pickup.
    UNION ALL
    SELECT 'undelivered', 4, trips.scheduled_at, true, trips.id, assignments.driver_id, trips.scheduled_at, assignments.changed_at
    FROM trip_assignments AS assignments
    JOIN trips ON trips.id = assignments.trip_id
    WHERE assignments.delivered_at IS NULL
        AND (trips.status = 'cancelled' OR trips.driver_id IS DISTINCT FROM assignments.driver_id)
        AND trips.status <> 'completed'
        AND trips.scheduled_at BETWEEN now() - interval '1 day' AND now() + interval '1 hour'

    UNION ALL
    SELECT 'long_running', 5, started_at, true, id, driver_id, scheduled_at, NULL
    FROM trips
    WHERE status = 'in_progress' AND started_at < now() - interval '3 hours'

    UNION ALL
    SELECT 'driver_pending', 6, created_at, false, NULL, id, NULL, NULL
    FROM drivers
    WHERE status = 'pending'
)
-- changed_at is part of the id, so that a dismissal does not hide a later change of the same trip.
SELECT concat_ws(':', kind, trip_id, driver_id, extract(epoch FROM changed_at)) AS id, *
FROM conditions
