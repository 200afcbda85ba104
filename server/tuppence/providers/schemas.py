from uuid import UUID

from tuppence.core.schemas import ApiModel
from tuppence.providers.models import Sector


class ProviderView(ApiModel):
    id: UUID
    name: str
    sector: Sector
    is_uk: bool
    is_pending_review: bool
    has_contact_address: bool
