"""Checks the stored lots, bids and purchases against the auction rules. For tests and benchmarks."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.auctions.lots import BID_LIMIT_FACTOR

# One statement, so that all checks see one snapshot even while bids arrive.
SELECT_VIOLATIONS = text("""
    WITH accepted_bids AS (
        SELECT bids.*, start_price_eur, increment_eur, starts_at, lot_ends_at,
               lag(amount_eur) OVER history AS previous_amount_eur,
               lag(company_id) OVER history AS previous_company_id,
               lag(placed_at) OVER history AS previous_placed_at,
               greatest(
                   scheduled_end_at, lag(placed_at) OVER history + extension_sec * interval '1 second'
               ) AS end_before_bid,
               lead(bids.id) OVER history IS NULL AS is_highest,
               count(*) OVER (PARTITION BY vehicle_id) AS accepted_count
        FROM bids
        JOIN vehicles ON vehicles.id = vehicle_id
        JOIN auctions ON auctions.id = auction_id
        WHERE state <> 'rejected'
        WINDOW history AS (PARTITION BY vehicle_id ORDER BY amount_eur)
    )
    SELECT invariant, bid.vehicle_id
    FROM accepted_bids AS bid
    JOIN vehicles ON vehicles.id = bid.vehicle_id,
    LATERAL (VALUES
        ('one_leader', state = CASE
            WHEN status = 'open' THEN CASE WHEN is_highest THEN 'leading' ELSE 'outbid' END
            WHEN status = 'sold' AND is_highest THEN 'won'
            ELSE 'lost' END),
        ('increment', amount_eur >= coalesce(previous_amount_eur + increment_eur, bid.start_price_eur)),
        ('bid_limit', amount_eur <= CAST(:bid_limit_factor AS bigint) * bid.start_price_eur),
        ('no_self_outbid', company_id IS DISTINCT FROM previous_company_id),
        ('chronological_order', placed_at >= coalesce(previous_placed_at, starts_at)),
        ('nothing_after_end', placed_at < least(end_before_bid, bid.lot_ends_at)),
        ('nothing_after_expiry', expires_at IS NULL OR placed_at <= expires_at)
    ) AS checks (invariant, is_satisfied)
    WHERE is_satisfied IS NOT TRUE

    UNION

    SELECT invariant, vehicles.id
    FROM vehicles
    LEFT JOIN accepted_bids AS bid ON bid.vehicle_id = vehicles.id AND is_highest
    LEFT JOIN purchases ON purchases.vehicle_id = vehicles.id,
    LATERAL (VALUES
        ('bid_count', bid_count = coalesce(accepted_count, 0)),
        ('current_bid',
         (current_bid_eur, leading_company_id) IS NOT DISTINCT FROM (bid.amount_eur, bid.company_id)),
        ('proxy_maximum', proxy_bid IS NULL OR CAST(proxy_bid -> 'amount_eur' AS int) >= current_bid_eur),
        ('one_purchase', CASE
            WHEN vehicles.status = 'sold'
            THEN purchases.company_id = bid.company_id AND purchases.price_eur = bid.amount_eur
            ELSE purchases.id IS NULL END)
    ) AS checks (invariant, is_satisfied)
    WHERE is_satisfied IS NOT TRUE

    ORDER BY 1, 2
""")


async def find_invariant_violations(connection: AsyncConnection) -> list[str]:
    """Return `<invariant>: vehicle_id=<id>` for each broken invariant of each lot."""
    rows = await connection.execute(SELECT_VIOLATIONS, {"bid_limit_factor": BID_LIMIT_FACTOR})
    return [f"{invariant}: vehicle_id={vehicle_id}" for invariant, vehicle_id in rows]
