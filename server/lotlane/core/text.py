"""Text normalisation for comparisons that ignore case and accents."""

import re

from anyascii import anyascii


def normalize_text(text: str) -> str:
    """Return lower-case ASCII words: `Škoda` becomes `skoda`, `Mercedes-Benz` becomes `mercedes benz`."""
    return " ".join(re.findall(r"[a-z0-9]+", anyascii(text).lower()))
