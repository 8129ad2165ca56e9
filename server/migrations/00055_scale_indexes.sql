-- +goose Up

-- Finds the zones nearest to a point, as well as those in a box.
DROP INDEX safe_zones_position;
CREATE INDEX safe_zones_position ON safe_zones USING gist (point(lng, lat)) WHERE approval_state = 'approved';

-- Deleting an account deletes the notifications that name it.
CREATE INDEX notifications_actor_id ON notifications (actor_id) WHERE actor_id IS NOT NULL;
