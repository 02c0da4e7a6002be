"""Writes `openapi.json`, from which the app's API types are generated."""

import json

from dev.settings import SERVER_DIRECTORY, load_development_settings
from lotlane.main import create_app

if __name__ == "__main__":
    document = create_app(load_development_settings()).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")
