"""Corrects misspelled makes and models to those of the open lots."""

from collections.abc import Collection
from difflib import get_close_matches

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotlane.core.text import normalize_text
from lotlane.search.models import OpenLot
from lotlane.search.synonyms import TERM_BY_SYNONYM
from lotlane.search.text_query import MAX_WORD_COUNT

# Shorter words and numbers differ from another real model by one character, such as `gla` and `glc`.
MIN_WORD_LENGTH = 4
MIN_SIMILARITY = 0.75

SELECT_NAMES = select(OpenLot.make_key, OpenLot.model_key).distinct()


def correct_word(word: str, known_words: Collection[str]) -> str:
    if len(word) < MIN_WORD_LENGTH or not word.isalpha() or word in TERM_BY_SYNONYM:
        return word
    return next(iter(get_close_matches(word, known_words, n=1, cutoff=MIN_SIMILARITY)), word)


async def correct_spelling(connection: AsyncConnection, text: str) -> str:
    names = await connection.execute(SELECT_NAMES)
    known_words = {word for make_key, model_key in names for word in f"{make_key} {model_key}".split()}
    words = normalize_text(text).split()[:MAX_WORD_COUNT]
    return " ".join(correct_word(word, known_words) for word in words)
