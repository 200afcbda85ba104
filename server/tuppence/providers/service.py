from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.catalog.models import Retailer
from tuppence.core.errors import ConflictError, InvalidInputError, NotFoundError
from tuppence.core.live_updates import announce_operator_change
from tuppence.core.tags import Tag
from tuppence.providers.eligibility import REGULATED_SECTORS
from tuppence.providers.models import Provider, Sector
from tuppence.providers.names import ProviderMatcher, normalize_name, rank_providers
from tuppence.users.service import lock_user

MAX_SEARCH_RESULT_COUNT = 6
MAX_PENDING_SUGGESTION_COUNT = 50


def get_visible_provider(session: Session, user_id: UUID, provider_id: UUID) -> Provider:
    provider = session.scalar(_select_visible(user_id).where(Provider.id == provider_id))
    if provider is None:
        raise NotFoundError("Provider", provider_id)
    return provider


def search_providers(session: Session, user_id: UUID, query: str) -> list[Provider]:
    providers = session.scalars(_select_visible(user_id)).all()
    return rank_providers(providers, query)[:MAX_SEARCH_RESULT_COUNT]


def suggest_provider(session: Session, user_id: UUID, name: str, sector: Sector) -> Provider:
    """Add a provider for an operator to check, unless `name` is one that the user can see."""
    if not normalize_name(name):
        raise InvalidInputError("invalid_request", "name must contain a letter or a digit")

    lock_user(session, user_id)
    providers = list(session.scalars(_select_visible(user_id)))
    for provider in ProviderMatcher(providers).list_exact_matches(name):
        # Choosing another sector must not lift a restriction on a known company.
        if provider.sector is sector or not provider.is_uk or provider.sector in REGULATED_SECTORS:
            return provider

    if sum(provider.is_pending_review for provider in providers) >= MAX_PENDING_SUGGESTION_COUNT:
        detail = f"a user can have {MAX_PENDING_SUGGESTION_COUNT} providers pending review"
        raise ConflictError("provider_limit", detail)
    provider = Provider(name=name, sector=sector, suggested_by_id=user_id)
    session.add(provider)
    session.flush()
    announce_operator_change(session, Tag.PROVIDERS)
    return provider


def get_or_create_retailer_provider(session: Session, retailer: Retailer) -> Provider:
    statement = select(Provider).filter_by(retailer_id=retailer.id)
    # The insert would wait for an operator's edit, which may itself await the caller's user lock.
    if provider := session.scalar(statement):
        return provider
    session.execute(
        insert(Provider)
        .values(name=retailer.name, sector=Sector.RETAIL, retailer_id=retailer.id)
        .on_conflict_do_nothing(index_elements=[Provider.retailer_id])
    )
    return session.scalars(statement).one()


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
