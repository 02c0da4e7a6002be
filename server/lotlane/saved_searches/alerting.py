"""Turns pending matches into at most one alert per saved search an hour."""

from sqlalchemy import text

from lotlane.core.context import AppContext

# One statement, so a match is removed only together with its alert. The row lock re-reads
# `last_notified_at`, so two workers cannot both alert. If all pending lots have closed, no hour starts.
CREATE_DUE_ALERTS = text("""
    WITH due_searches AS MATERIALIZED (
        SELECT id FROM saved_searches
        WHERE alert_enabled AND id IN (SELECT saved_search_id FROM pending_matches)
            AND (last_notified_at IS NULL OR last_notified_at <= now() - interval '1 hour')
        FOR NO KEY UPDATE SKIP LOCKED
    ), removed_matches AS (
        DELETE FROM pending_matches WHERE saved_search_id IN (SELECT id FROM due_searches)
        RETURNING saved_search_id, vehicle_ids
    ), summaries AS (
        SELECT saved_search_id, count(*) AS match_count,
            (array_agg(DISTINCT make || ' ' || model))[1:2] AS vehicle_names
        FROM removed_matches, unnest(vehicle_ids) AS vehicle_id
        JOIN open_lots ON open_lots.id = vehicle_id
        WHERE lot_ends_at > now()
        GROUP BY saved_search_id
    ), notified_searches AS (
        UPDATE saved_searches SET last_notified_at = now()
        FROM summaries WHERE id = saved_search_id
        RETURNING id, user_id, name, match_count, vehicle_names
    )
    INSERT INTO alerts (user_id, type, target_id, title, parameters)
    SELECT user_id, 'saved_search', id, name,
        jsonb_build_object('matchCount', match_count, 'vehicleNames', vehicle_names)
    FROM notified_searches
""")


async def create_due_alerts(context: AppContext) -> None:
    async with context.database.connect() as connection:
        await connection.execute(CREATE_DUE_ALERTS)
