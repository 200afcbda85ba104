from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import select

from tuppence.core.errors import ServiceUnavailableError
from tuppence.core.outbox import has_overdue_job
from tuppence.dependencies import AppRuntime, DatabaseSession
from tuppence.system.schemas import Capabilities, Health

MAX_JOB_DELAY = timedelta(minutes=5)

router = APIRouter()


@router.get("/health")
async def get_health() -> Health:
    """Liveness: the process answers."""
    return Health(status="ok")


@router.get("/health/ready")
def get_readiness(session: DatabaseSession, runtime: AppRuntime) -> Health:
    """Readiness: 503 without the database. Without Redis, requests still succeed."""
    session.execute(select(1))
    return Health(status="ok" if runtime.change_publisher.is_reachable() else "degraded")


@router.get("/health/jobs")
def get_job_health(session: DatabaseSession) -> Health:
    """503 while a due job waits too long, because the workers, beat or Redis are down."""
    if has_overdue_job(session, MAX_JOB_DELAY):
        raise ServiceUnavailableError("jobs_overdue", f"a job is over {MAX_JOB_DELAY} overdue")
    return Health(status="ok")


@router.get("/capabilities")
async def get_capabilities(runtime: AppRuntime) -> Capabilities:
    """Which optional services are configured. The app hides the others."""
    adapters = runtime.adapters
    return Capabilities(
        phone_sign_in=adapters.sms_sender is not None,
        fee_payments=adapters.fee_payer is not None,
        bank_connections=adapters.bank_provider is not None,
    )
