"""Development worker entry: `celery --app dev.worker worker --beat`."""

from dev.adapters import create_development_runtime
from tuppence.core.garbage_collection import configure_garbage_collector
from tuppence.core.logging_config import configure_logging
from tuppence.jobs import create_worker

configure_logging()
app = create_worker(create_development_runtime())
configure_garbage_collector()
