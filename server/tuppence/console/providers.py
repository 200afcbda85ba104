"""Lists and edits providers' records."""

import logging
from collections import Counter
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from tuppence.auth.identifiers import normalize_email
from tuppence.console.contact_details import normalize_provider_phone, normalize_reply_domains
from tuppence.console.schemas import (
    OperatorProviderView,
    ProviderFields,
    ProviderIdentityInput,
    ProviderInput,
)
from tuppence.core.errors import InvalidInputError
from tuppence.core.live_updates import announce_change, announce_operator_change
from tuppence.core.records import get_record
from tuppence.core.tags import Tag
from tuppence.providers.models import Provider
from tuppence.providers.names import rank_providers
from tuppence.tasks.enums import ACTIVE_STATUSES
from tuppence.tasks.letters.release import BLOCKING_REASONS, release_held_letters
from tuppence.tasks.models import Task
from tuppence.users.models import User

logger = logging.getLogger(__name__)


def list_provider_views(session: Session, search: str) -> list[OperatorProviderView]:
    """A user's suggestion is listed only while an open task needs it."""
    has_active_task = exists().where(
        Task.provider_id == Provider.id, Task.status.in_(ACTIVE_STATUSES)
    )
    is_listed = or_(Provider.suggested_by_id.is_(None), has_active_task)
    providers = list(session.scalars(select(Provider).where(is_listed)))
    task_counts = _count_blocked_tasks(session)
    if search.strip():
        providers = rank_providers(providers, search)
    else:
        providers.sort(key=lambda provider: (-task_counts[provider.id], provider.name.casefold()))
    return [_build_view(provider, task_counts[provider.id]) for provider in providers]


def get_provider_view(session: Session, provider_id: UUID) -> OperatorProviderView:
    provider = get_record(session, Provider, provider_id)
    return _build_view(provider, _count_blocked_tasks(session)[provider.id])


def update_provider(
    session: Session,
    provider_id: UUID,
    fields: ProviderInput,
    operator: User,
    *,
    is_fca_authorised: bool,
) -> int:
    """Return the number of tasks whose mail the change released."""
    provider = get_record(session, Provider, provider_id)
    if fields.identity is not None:
        _apply_identity(provider, fields.identity)
    provider.contact_email = normalize_email(fields.contact_email) if fields.contact_email else None
    provider.phone = normalize_provider_phone(fields.phone) if fields.phone else None
    provider.reply_domains = normalize_reply_domains(fields.reply_domains)
    provider.dispute_scheme = fields.dispute_scheme
    if provider.suggested_by_id is not None:
        announce_change(session, provider.suggested_by_id, Tag.PROVIDERS, Tag.TASKS)
        provider.suggested_by_id = None

    logger.info(
        "operator %s saved provider %s with reply_domains=%s",
        operator.id,
        provider.id,
        provider.reply_domains,
    )
    announce_operator_change(session, Tag.PROVIDERS, Tag.OPERATOR_TASKS)
    return release_held_letters(session, provider, operator, is_fca_authorised=is_fca_authorised)


def _can_edit_identity(provider: Provider) -> bool:
    """The directory or the retailer's record names every other provider."""
    return provider.slug is None and provider.retailer_id is None


def _apply_identity(provider: Provider, identity: ProviderIdentityInput) -> None:
    if not _can_edit_identity(provider):
        raise InvalidInputError("invalid_request", f"identity of provider {provider.id} is fixed")
    provider.name = identity.name
    provider.sector = identity.sector
    provider.is_uk = identity.is_uk


def _count_blocked_tasks(session: Session) -> Counter[UUID | None]:
    statement = (
        select(Task.provider_id, func.count())
        .where(Task.queued_at.is_not(None), Task.queue_reason.in_(BLOCKING_REASONS))
        .group_by(Task.provider_id)
    )
    return Counter(dict(session.execute(statement).all()))


def _build_view(provider: Provider, blocked_task_count: int) -> OperatorProviderView:
    return OperatorProviderView(
        **dict(ProviderFields.model_validate(provider)),
        can_edit_identity=_can_edit_identity(provider),
        blocked_task_count=blocked_task_count,
    )
