"""Production API entry: `uvicorn tuppence.main:app`."""

from tuppence.adapters import create_adapters
from tuppence.app import create_app
from tuppence.core.garbage_collection import configure_garbage_collector
from tuppence.core.logging_config import configure_logging
from tuppence.settings import load_settings

configure_logging()
settings = load_settings()
app = create_app(settings, create_adapters(settings))
configure_garbage_collector()
