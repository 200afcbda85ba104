"""Development API entry: `uvicorn dev.api:app`."""

from dev.adapters import create_development_adapters
from dev.router import router as development_router
from dev.settings import DevelopmentSettings
from tuppence.app import create_app
from tuppence.core.garbage_collection import configure_garbage_collector
from tuppence.core.logging_config import configure_logging

configure_logging()
settings = DevelopmentSettings()
app = create_app(settings, create_development_adapters(settings))
app.include_router(development_router)
configure_garbage_collector()
