"""The translated reset mail and reset page."""

import json
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from lotlane.accounts.models import Locale

PACKAGE_DIRECTORY = Path(__file__).parent
TRANSLATIONS: dict[Locale, dict[str, str]] = {
    locale: json.loads((PACKAGE_DIRECTORY / "translations" / f"{locale}.json").read_text(encoding="utf-8"))
    for locale in Locale
}

_environment = Environment(
    loader=FileSystemLoader(PACKAGE_DIRECTORY / "templates"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, locale: Locale, **values: object) -> str:
    return _environment.get_template(template_name).render(locale=locale, text=TRANSLATIONS[locale], **values)
