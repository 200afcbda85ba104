from datetime import date
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tuppence.core.clock import get_today
from tuppence.core.tags import Tag
from tuppence.dependencies import AppRuntime, DatabaseSession
from tuppence.providers import service
from tuppence.providers.advice import TaskTypeName, find_restriction, list_sector_advice
from tuppence.providers.schemas import (
    AdviceView,
    ProviderAdviceView,
    ProviderSuggestionInput,
    ProviderView,
    RegionView,
)
from tuppence.users.addresses import get_default_address
from tuppence.users.dependencies import CurrentUser
from tuppence.users.postcodes import is_uk_postcode

router = APIRouter()


@router.get("/region", tags=[Tag.ADDRESSES])
def get_region(session: DatabaseSession, user: CurrentUser) -> RegionView:
    address = get_default_address(session, user.id)
    if address is None:
        return RegionView(is_available=False, postcode=None)
    return RegionView(is_available=is_uk_postcode(address.postcode), postcode=address.postcode)


@router.get("/providers", tags=[Tag.PROVIDERS])
def search_providers(
    search: Annotated[str, Query(max_length=100)], session: DatabaseSession, user: CurrentUser
) -> list[ProviderView]:
    providers = service.search_providers(session, user.id, search)
    return [ProviderView.model_validate(provider) for provider in providers]


@router.post("/providers", tags=[Tag.PROVIDERS], status_code=HTTPStatus.CREATED)
def suggest_provider(
    body: ProviderSuggestionInput, session: DatabaseSession, user: CurrentUser
) -> ProviderView:
    provider = service.suggest_provider(session, user.id, body.name, body.sector)
    return ProviderView.model_validate(provider)


@router.get("/providers/{provider_id}/advice", tags=[Tag.PROVIDERS])
def get_provider_advice(
    provider_id: UUID,
    task_type: Annotated[TaskTypeName, Query(alias="taskType")],
    runtime: AppRuntime,
    session: DatabaseSession,
    user: CurrentUser,
    contract_end_date: Annotated[date | None, Query(alias="contractEndDate")] = None,
) -> ProviderAdviceView:
    provider = service.get_visible_provider(session, user.id, provider_id)
    is_fca_authorised = runtime.settings.fca_authorised
    if restriction := find_restriction(provider, task_type, is_fca_authorised=is_fca_authorised):
        advice = [restriction]
    else:
        advice = list_sector_advice(provider.sector, task_type, contract_end_date, get_today())
    return ProviderAdviceView(
        is_available=restriction is None,
        advice=[AdviceView.model_validate(item) for item in advice],
    )
