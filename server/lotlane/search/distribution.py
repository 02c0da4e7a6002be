"""Medians and the price histogram, from the number of lots per distinct value."""

from bisect import bisect_left
from collections import Counter
from itertools import accumulate

from lotlane.search.schemas import PriceBucket

BUCKET_COUNT = 24
BUCKET_WIDTHS_EUR = (250, 500, 1000, 1500, 2000, 2500, 5000, 10_000, 25_000)
# The scale covers this share of the lots. The last bucket takes the more expensive ones.
COVERED_SHARE = 0.97


def find_value_at_rank(counts_by_value: dict[int, int], rank: float) -> int:
    """Return the value of the lot at the 1-based `rank` in ascending order."""
    values = sorted(counts_by_value)
    return values[bisect_left(list(accumulate(counts_by_value[value] for value in values)), rank)]


def calculate_median(counts_by_value: dict[int, int]) -> int | None:
    """Of an even count, return the mean of the two middle values, rounded down."""
    if not counts_by_value:
        return None
    total_count = sum(counts_by_value.values())
    middle_ranks = ((total_count + 1) // 2, total_count // 2 + 1)
    return sum(find_value_at_rank(counts_by_value, rank) for rank in middle_ranks) // 2


def build_price_histogram(counts_by_price_eur: dict[int, int]) -> list[PriceBucket]:
    if not counts_by_price_eur:
        return []
    covered_count = COVERED_SHARE * sum(counts_by_price_eur.values())
    covered_price_eur = find_value_at_rank(counts_by_price_eur, covered_count)
    width_eur = next(
        (width for width in BUCKET_WIDTHS_EUR if width * BUCKET_COUNT > covered_price_eur),
        BUCKET_WIDTHS_EUR[-1],
    )

    last_index = BUCKET_COUNT - 1
    counts_by_index: Counter[int] = Counter()
    for price_eur, count in counts_by_price_eur.items():
        counts_by_index[min(price_eur // width_eur, last_index)] += count
    return [
        PriceBucket(
            from_eur=index * width_eur,
            to_eur=(index + 1) * width_eur if index < last_index else None,
            count=counts_by_index[index],
        )
        for index in range(BUCKET_COUNT)
    ]
