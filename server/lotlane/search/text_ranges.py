"""Takes the registration period and the highest mileage out of typed text."""

import re
from calendar import monthrange
from datetime import date

FROM_WORDS = "from|since|ab|seit|von|depuis|vanaf|desde|dal|od"
TO_WORDS = "until|up to|to|under|bis|unter|jusqu'en|jusqu'a|tot|hasta|fino al?|al|do"

# `2020`, `03/2020`, `from 2019`, `2019+` or `bis 2021`
DATE_PATTERN = re.compile(
    rf"\b(?:(?P<from_word>{FROM_WORDS})\s+|(?P<to_word>{TO_WORDS})\s+)?"
    r"(?:(?P<month>0?[1-9]|1[0-2])[./])?(?P<year>19[5-9]\d|20[0-4]\d)\b(?P<plus>\s*\+)?"
)
# `100000 km`, `max 100.000km`, `100 tkm` or `100k`. In `s-max 100k`, the word `max` belongs to the model.
MILEAGE_PATTERN = re.compile(
    rf"\b(?:(?:{TO_WORDS}|(?<!-)max)\s+)?"
    r"(?:(?P<km>\d{1,3}[., ']\d{3}|\d{4,6})\s*km|(?P<thousands>\d{2,3})(?:\s*tkm|k km|k))\b"
)

Period = tuple[date, date]


def extract_max_mileage_km(text: str) -> tuple[int | None, str]:
    """Return the mileage, and `text` without it."""
    match = MILEAGE_PATTERN.search(text)
    if match is None:
        return None, text
    mileage_km = int(re.sub(r"\D", "", match["km"])) if match["km"] else 1000 * int(match["thousands"])
    return mileage_km, text.replace(match[0], " ", 1)


def parse_date_match(match: re.Match[str]) -> Period:
    year = int(match["year"])
    first_month, last_month = (int(match["month"]),) * 2 if match["month"] else (1, 12)
    return date(year, first_month, 1), date(year, last_month, monthrange(year, last_month)[1])


def extract_period(text: str, model_names: set[str]) -> tuple[Period | None, str]:
    """Return the period that spans all dates, and `text` without them. `model_names` are not years."""
    matches = [match for match in DATE_PATTERN.finditer(text) if match[0] not in model_names]
    if not matches:
        return None, text
    for match in reversed(matches):
        text = f"{text[: match.start()]} {text[match.end() :]}"
    days = [day for match in matches for day in parse_date_match(match)]
    if len(matches) == 1 and matches[0]["to_word"]:
        days.append(date.min)
    elif len(matches) == 1 and (matches[0]["from_word"] or matches[0]["plus"]):
        days.append(date.max)
    return (min(days), max(days)), text
