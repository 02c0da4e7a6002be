"""Translates typed text into a PostgreSQL `tsquery`, a registration period and a highest mileage.

The weights of `search_vector` are A (make), B (model), C (variant) and D (fuel, gearbox, body type).
Only ASCII letters and digits of the text reach the `tsquery`, so no character of it acts as an operator.
"""

import re
from dataclasses import dataclass

from anyascii import anyascii

from lotlane.core.text import normalize_text
from lotlane.search.synonyms import MAKE_BY_AMBIGUOUS_MODEL, STOP_WORDS, TERM_BY_SYNONYM
from lotlane.search.text_ranges import Period, extract_max_mileage_km, extract_period

MAX_WORD_COUNT = 12
SERIES_PATTERN = re.compile(r"\b(\d)er\b")
# The Mercedes CLA is not an abbreviation of "Class".
WHOLE_WORDS = {"cla"}
# `search_vector` holds no punctuation, so this matches no lot.
EMPTY_RESULT_QUERY = "'-'"


@dataclass(frozen=True)
class TextQuery:
    tsquery: str | None = None
    registration_period: Period | None = None
    max_mileage_km: int | None = None


def split_word(word: str) -> list[str]:
    """Split at punctuation and between letters and digits: `id3` and `id 3` both give `id`, `3`."""
    return re.findall(r"[a-z]+|[0-9]+", word)


def find_ambiguous_models(normalized_text: str) -> set[str]:
    """Return the ambiguous model names whose make is in the text."""
    terms = {TERM_BY_SYNONYM.get(word, word) for word in normalized_text.split()}
    return {model for model, make in MAKE_BY_AMBIGUOUS_MODEL.items() if make in terms}


def build_word_query(word: str, is_complete: bool) -> str:
    """Match `word` exactly, as the start of a name, or as a synonym."""
    parts = split_word(word)
    alternatives = [" <-> ".join(parts)]
    if not is_complete and word not in WHOLE_WORDS:
        # A number is a prefix only of a model, so that `20` finds the 208 but not every 200 hp variant.
        weights = "B" if parts[-1].isdigit() else "ABC"
        alternatives.append(f"{alternatives[0]}:*{weights}")
    if len(parts) > 1:
        # `c220` is the model C with the variant 220, and `s-max` may be stored as `Smax`.
        alternatives.append(f"{parts[0]}:B & {' <-> '.join(parts[1:])}:C")
        alternatives.append("".join(parts))
    if all(part in TERM_BY_SYNONYM or part in STOP_WORDS for part in parts[1:]):
        terms = [TERM_BY_SYNONYM.get(part, part) for part in parts if part not in STOP_WORDS]
        alternatives.append(" & ".join(terms or parts))
    return f"({' | '.join(dict.fromkeys(alternatives))})"


def build_character_query(character: str, previous_word: str | None) -> str:
    """After a make, one character names the model (`bmw 3`). Elsewhere it may be a variant (`golf r`)."""
    in_model = f"{character}:*B" if character.isdigit() else f"{character}:B"
    if previous_word is None:
        return in_model
    previous_part = split_word(previous_word)[0]
    return f"({in_model} | {character}:C & !{TERM_BY_SYNONYM.get(previous_part, previous_part)}:*A)"


def parse_text_query(text: str) -> TextQuery:
    if not text.strip():
        return TextQuery()
    normalized_text = normalize_text(text)
    if not normalized_text:
        return TextQuery(EMPTY_RESULT_QUERY)

    model_names = find_ambiguous_models(normalized_text)
    max_mileage_km, remaining_text = extract_max_mileage_km(anyascii(text).lower())
    period, remaining_text = extract_period(remaining_text, model_names)

    word_queries = []
    previous_word = None
    for typed_word in remaining_text.replace(",", " ").split()[:MAX_WORD_COUNT]:
        word = SERIES_PATTERN.sub(r"\1", normalize_text(typed_word))
        if not word or (word in STOP_WORDS and word != normalized_text):
            continue
        if word in model_names:
            word_queries.append(word)
        elif len(word) == 1:
            word_queries.append(build_character_query(word, previous_word))
        else:
            word_queries.append(build_word_query(word, is_complete=not typed_word[-1].isalnum()))
        previous_word = word

    has_range = period is not None or max_mileage_km is not None
    tsquery = " & ".join(word_queries) or (None if has_range else EMPTY_RESULT_QUERY)
    return TextQuery(tsquery, period, max_mileage_km)
