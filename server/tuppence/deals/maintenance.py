"""The operators' changes to the deals table."""

from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from tuppence.core.errors import ConflictError
from tuppence.core.live_updates import announce_operator_change
from tuppence.core.pagination import PageRequest, RecordPage, fetch_page
from tuppence.core.records import get_record
from tuppence.core.tags import Tag
from tuppence.deals.models import Deal
from tuppence.deals.schemas import DealInput
from tuppence.providers.models import Sector
from tuppence.providers.names import normalize_name


def list_deals(
    session: Session, page: PageRequest, sector: Sector | None, search: str
) -> RecordPage[Deal]:
    statement = select(Deal)
    if sector is not None:
        statement = statement.filter_by(sector=sector)
    full_name = Deal.provider_name + " " + Deal.plan_name
    for word in search.split():
        statement = statement.where(full_name.icontains(word, autoescape=True))
    return fetch_page(session, statement, page, time_column=Deal.created_at, id_column=Deal.id)


def create_deal(session: Session, fields: DealInput) -> Deal:
    begin_deal_changes(session)
    return _save_deal(session, Deal(), fields)


def update_deal(session: Session, deal_id: UUID, fields: DealInput) -> Deal:
    begin_deal_changes(session)
    return _save_deal(session, get_record(session, Deal, deal_id), fields)


def delete_deal(session: Session, deal_id: UUID) -> None:
    begin_deal_changes(session)
    session.delete(get_record(session, Deal, deal_id))


def begin_deal_changes(session: Session) -> None:
    """Exclude other writers, but no reader, until the commit, which open consoles then hear of."""
    session.execute(text("LOCK TABLE deals IN SHARE ROW EXCLUSIVE MODE"))
    announce_operator_change(session, Tag.DEALS)


def build_identity_key(fields: DealInput) -> str:
    names = (normalize_name(fields.provider_name), normalize_name(fields.plan_name))
    features = (fields.sector, fields.term_months, fields.speed_mbps or fields.data_gb or 0)
    return ":".join(map(str, (*names, *features)))


def apply_fields(deal: Deal, fields: DealInput) -> None:
    deal.identity_key = build_identity_key(fields)
    for name, value in fields:
        setattr(deal, name, value)


def _save_deal(session: Session, deal: Deal, fields: DealInput) -> Deal:
    existing = session.scalar(select(Deal).filter_by(identity_key=build_identity_key(fields)))
    if existing is not None and existing is not deal:
        raise ConflictError("deal_exists", f"deal {existing.id} has the same plan and term")
    apply_fields(deal, fields)
    session.add(deal)
    session.flush()
    return deal
