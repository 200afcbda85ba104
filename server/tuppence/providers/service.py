from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.catalog.models import Retailer
from tuppence.core.errors import NotFoundError
from tuppence.providers.models import Provider, Sector
from tuppence.providers.names import ProviderMatcher


def get_visible_provider(session: Session, user_id: UUID, provider_id: UUID) -> Provider:
    provider = session.scalar(_select_visible(user_id).where(Provider.id == provider_id))
    if provider is None:
        raise NotFoundError("Provider", provider_id)
    return provider


def get_or_create_retailer_provider(session: Session, retailer: Retailer) -> Provider:
    session.execute(
        insert(Provider)
        .values(name=retailer.name, sector=Sector.RETAIL, retailer_id=retailer.id)
        .on_conflict_do_nothing(index_elements=[Provider.retailer_id])
    )
    return session.scalars(select(Provider).filter_by(retailer_id=retailer.id)).one()


def load_provider_matcher(session: Session) -> ProviderMatcher[Provider]:
    """Load the shared providers in one query, to match many texts."""
    return ProviderMatcher(session.scalars(select(Provider).filter_by(suggested_by_id=None)))


def match_provider(session: Session, text: str) -> Provider | None:
    """Return the provider that `text`, a company name or a statement line, unambiguously names."""
    return load_provider_matcher(session).match_text(text)


def _select_visible(user_id: UUID) -> Select[Provider]:
    return select(Provider).where(
        or_(Provider.suggested_by_id.is_(None), Provider.suggested_by_id == user_id)
    )
