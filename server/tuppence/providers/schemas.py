from typing import Literal
from uuid import UUID

from tuppence.core.schemas import ApiModel, ShortText
from tuppence.providers.advice import AdviceKind
from tuppence.providers.models import Sector


class ProviderView(ApiModel):
    id: UUID
    name: str
    sector: Sector
    is_uk: bool
    is_pending_review: bool
    has_contact_address: bool


class ProviderSuggestionInput(ApiModel):
    name: ShortText
    sector: Sector
    # The user's confirmation that it is a UK company.
    is_uk: Literal[True]


class RegionView(ApiModel):
    is_available: bool
    postcode: str | None


class AdviceView(ApiModel):
    kind: AdviceKind
    title: str
    message: str
    url: str | None


class ProviderAdviceView(ApiModel):
    is_available: bool
    advice: list[AdviceView]
