from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.taste.models import TasteProfile
from tuppence.taste.schemas import TasteProfileInput


def get_or_create_profile(session: Session, user_id: UUID) -> TasteProfile:
    profile = session.get(TasteProfile, user_id)
    if profile is not None:
        return profile
    session.execute(insert(TasteProfile).values(user_id=user_id).on_conflict_do_nothing())
    return session.get_one(TasteProfile, user_id)


def update_profile(session: Session, user_id: UUID, fields: TasteProfileInput) -> TasteProfile:
    """Replace the likes, dislikes and budget. A term in both lists is kept as a dislike."""
    profile = get_or_create_profile(session, user_id)
    profile.dislikes = _normalize_terms(fields.dislikes)
    profile.likes = [
        term for term in _normalize_terms(fields.likes) if term not in profile.dislikes
    ]
    profile.budget_min_pence = fields.budget_min_pence
    profile.budget_max_pence = fields.budget_max_pence
    announce_change(session, user_id, Tag.TASTE)
    return profile


def _normalize_terms(terms: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(" ".join(term.lower().split()) for term in terms))
