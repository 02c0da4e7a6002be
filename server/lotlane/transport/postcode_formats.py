"""Parses postcodes as people type them."""

import re
import unicodedata
from typing import NamedTuple

# Also matches `CEDEX`. Two letters are too few, so that `1012 AB` is not valid outside the Netherlands.
TRAILING_TOWN_PATTERN = r"(?: [^\W\d].{2,})?"


class PostcodeFormat(NamedTuple):
    # The group `key` is the lookup key. The group `suffix` is only displayed.
    pattern: re.Pattern[str]
    separator: str
    # The index in the key at which `separator` is displayed. Without it, it precedes the suffix.
    separator_index: int | None


class ParsedPostcode(NamedTuple):
    key: str
    text: str


def build_digits_pattern(digit_count: int) -> str:
    return " ?".join(["[0-9]"] * digit_count)


def create_format(
    prefixes: str, key: str, suffix: str = "", separator: str = " ", separator_index: int | None = None
) -> PostcodeFormat:
    pattern = f"(?:(?:{prefixes}) ?)?(?P<key>{key})(?: ?(?P<suffix>{suffix}))?{TRAILING_TOWN_PATTERN}"
    return PostcodeFormat(re.compile(pattern), separator, separator_index)


FOUR_DIGITS = build_digits_pattern(4)
FIVE_DIGITS = build_digits_pattern(5)

FORMATS_BY_COUNTRY = {
    "AT": create_format("AT|A", FOUR_DIGITS),
    "BE": create_format("BE|B", FOUR_DIGITS),
    "BG": create_format("BG", FOUR_DIGITS),
    "CH": create_format("CH", FOUR_DIGITS),
    "CZ": create_format("CZ", FIVE_DIGITS, separator_index=3),
    "DE": create_format("DE|D", FIVE_DIGITS),
    "DK": create_format("DK", FOUR_DIGITS),
    "EE": create_format("EST|EE", FIVE_DIGITS),
    "ES": create_format("ES|E", FIVE_DIGITS),
    "FI": create_format("FIN|FI|AX", FIVE_DIGITS),
    "FR": create_format("FR|F", FIVE_DIGITS),
    "GB": create_format("GB|UK", "[A-Z]{1,2}[0-9][A-Z0-9]?", suffix="[0-9][A-Z]{2}"),
    "GR": create_format("GR|EL", FIVE_DIGITS, separator_index=3),
    "HR": create_format("HR", FIVE_DIGITS),
    "HU": create_format("HU|H", FOUR_DIGITS),
    "IE": create_format("IRL|IE", "[A-Z][0-9][0-9W]", suffix="[0-9ACDEFHKNPRTVWXY]{4}"),
    "IT": create_format("IT|I", FIVE_DIGITS),
    "LT": create_format("LT", FIVE_DIGITS),
    "LU": create_format("LU|L", FOUR_DIGITS),
    "LV": create_format("LV", FOUR_DIGITS),
    "NL": create_format("NL", FOUR_DIGITS, suffix="[A-Z]{2}"),
    "NO": create_format("NO|N", FOUR_DIGITS),
    "PL": create_format("PL", FIVE_DIGITS, separator="-", separator_index=2),
    "PT": create_format("PT|P", FOUR_DIGITS, suffix="[0-9]{3}", separator="-"),
    "RO": create_format("RO", build_digits_pattern(6)),
    "SE": create_format("SE|S", FIVE_DIGITS, separator_index=3),
    "SI": create_format("SLO|SI", FOUR_DIGITS),
    "SK": create_format("SK", FIVE_DIGITS, separator_index=3),
}


def normalize_input(text: str) -> str:
    """Return upper-case words that are separated by single spaces."""
    return " ".join(re.findall(r"[^\W_]+", unicodedata.normalize("NFKC", text).upper()))


def parse_postcode(country: str, text: str) -> ParsedPostcode | None:
    """Return None unless `text` has the format of `country`, which is a key of `FORMATS_BY_COUNTRY`."""
    pattern, separator, separator_index = FORMATS_BY_COUNTRY[country]
    match = pattern.fullmatch(normalize_input(text))
    if match is None:
        return None
    key = match["key"].replace(" ", "")
    if separator_index:
        return ParsedPostcode(key, key[:separator_index] + separator + key[separator_index:])
    return ParsedPostcode(key, key + separator + match["suffix"] if match["suffix"] else key)
