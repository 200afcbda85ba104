from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tuppence.console import providers, retailers
from tuppence.console.schemas import (
    OperatorProviderView,
    OperatorRetailerView,
    ProviderInput,
    ProviderUpdateView,
)
from tuppence.core.tags import Tag
from tuppence.dependencies import AppRuntime, DatabaseSession
from tuppence.users.dependencies import CurrentOperator

router = APIRouter(tags=[Tag.PROVIDERS])


@router.get("/providers", tags=[Tag.OPERATOR_TASKS])
def list_operator_providers(
    session: DatabaseSession, search: Annotated[str, Query(max_length=100)] = ""
) -> list[OperatorProviderView]:
    retailers.create_missing_providers(session)
    return providers.list_provider_views(session, search)


@router.get("/providers/{provider_id}", tags=[Tag.OPERATOR_TASKS])
def get_operator_provider(provider_id: UUID, session: DatabaseSession) -> OperatorProviderView:
    return providers.get_provider_view(session, provider_id)


@router.put("/providers/{provider_id}", tags=[Tag.OPERATOR_TASKS])
def update_provider(
    provider_id: UUID,
    body: ProviderInput,
    runtime: AppRuntime,
    session: DatabaseSession,
    operator: CurrentOperator,
) -> ProviderUpdateView:
    """Also approves a provider that a user suggested, and sends the mail that was held for it."""
    released_task_count = providers.update_provider(
        session, provider_id, body, operator, is_fca_authorised=runtime.settings.fca_authorised
    )
    return ProviderUpdateView(released_task_count=released_task_count)


@router.get("/retailers")
def list_retailers(session: DatabaseSession) -> list[OperatorRetailerView]:
    return retailers.list_retailer_views(session)
