"""Production worker entry: `celery --app tuppence.worker worker`, and likewise `beat`."""

from tuppence.adapters import create_adapters
from tuppence.core.garbage_collection import configure_garbage_collector
from tuppence.core.logging_config import configure_logging
from tuppence.jobs import create_worker
from tuppence.runtime import Runtime
from tuppence.settings import load_settings

configure_logging()
settings = load_settings()
app = create_worker(Runtime(settings, create_adapters(settings)))
configure_garbage_collector()
