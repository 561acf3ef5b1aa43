"""Writes server/openapi.json from the production routes."""

import json
from pathlib import Path

from cutshot.app import create_app
from dev.environment import create_dev_integrations, create_dev_settings, get_database_url

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    settings = create_dev_settings(get_database_url())
    schema = create_app(settings, create_dev_integrations(settings)).openapi()
    OUTPUT_PATH.write_text(json.dumps(schema, indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()
