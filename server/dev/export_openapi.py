"""Prints the production API's OpenAPI document: `python -m dev.export_openapi`."""

import json

from dev.settings import DevelopmentSettings
from tuppence.adapters import create_adapters
from tuppence.app import create_app

if __name__ == "__main__":
    settings = DevelopmentSettings()
    print(json.dumps(create_app(settings, create_adapters(settings)).openapi(), indent=2))
