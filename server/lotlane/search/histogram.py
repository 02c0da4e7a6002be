"""Merges narrow price buckets into a histogram whose scale fits the matching lots."""

from collections import Counter
from itertools import accumulate

from lotlane.search.schemas import PriceBucket

BUCKET_COUNT = 24
# Every width is a multiple of the first, by which the database groups the prices.
BUCKET_WIDTHS_EUR = (250, 500, 1000, 1500, 2000, 2500, 5000, 10_000, 25_000)
# The scale covers this share of the lots. The last bucket takes the more expensive ones.
COVERED_SHARE = 0.97


def build_price_histogram(counts_by_price_eur: dict[int, int]) -> list[PriceBucket]:
    if not counts_by_price_eur:
        return []
    prices_eur = sorted(counts_by_price_eur)
    covered_count = COVERED_SHARE * sum(counts_by_price_eur.values())
    running_counts = accumulate(counts_by_price_eur[price_eur] for price_eur in prices_eur)
    covered_price_eur = next(
        price_eur
        for price_eur, count in zip(prices_eur, running_counts, strict=True)
        if count >= covered_count
    )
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
