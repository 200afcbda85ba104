from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.taste.models import TasteProfile
from tuppence.taste.schemas import MAX_TERM_COUNT, MAX_TERM_LENGTH, TasteProfileInput
from tuppence.users.service import lock_user


def get_or_create_profile(session: Session, user_id: UUID) -> TasteProfile:
    profile = session.get(TasteProfile, user_id)
    if profile is not None:
        return profile
    session.execute(insert(TasteProfile).values(user_id=user_id).on_conflict_do_nothing())
    return session.get_one(TasteProfile, user_id)


def lock_profile(session: Session, user_id: UUID) -> TasteProfile:
    """Lock the user, and return the profile as it is once the lock is held."""
    lock_user(session, user_id)
    profile = session.get(TasteProfile, user_id, populate_existing=True)
    return profile or get_or_create_profile(session, user_id)


def update_profile(session: Session, user_id: UUID, fields: TasteProfileInput) -> TasteProfile:
    """Replace the likes, dislikes and budget. A term in both lists is kept as a dislike."""
    profile = lock_profile(session, user_id)
    _set_terms(profile, fields.likes, fields.dislikes)
    if fields.styles is not None:
        profile.styles = [style.value for style in dict.fromkeys(fields.styles)]
    profile.budget_min_pence = fields.budget_min_pence
    profile.budget_max_pence = fields.budget_max_pence
    record_profile_change(session, profile)
    return profile


def add_terms(
    session: Session, user_id: UUID, likes: Iterable[str] = (), dislikes: Iterable[str] = ()
) -> TasteProfile:
    """Add each term to its list and remove it from the other. A full list drops its oldest."""
    profile = lock_profile(session, user_id)
    new_likes = _normalize_terms(likes)
    kept_dislikes = [term for term in profile.dislikes if term not in new_likes]
    _set_terms(profile, [*profile.likes, *new_likes], [*kept_dislikes, *dislikes])
    record_profile_change(session, profile)
    return profile


def record_profile_change(session: Session, profile: TasteProfile) -> None:
    if session.is_modified(profile):
        profile.revision += 1
        announce_change(session, profile.user_id, Tag.TASTE, Tag.STORE_PICKS, Tag.PRODUCTS)


def _set_terms(profile: TasteProfile, likes: Iterable[str], dislikes: Iterable[str]) -> None:
    profile.dislikes = _normalize_terms(dislikes)[-MAX_TERM_COUNT:]
    kept_likes = [term for term in _normalize_terms(likes) if term not in profile.dislikes]
    profile.likes = kept_likes[-MAX_TERM_COUNT:]


def _normalize_terms(terms: Iterable[str]) -> list[str]:
    normalized_terms = (" ".join(term.lower().split())[:MAX_TERM_LENGTH] for term in terms)
    return list(dict.fromkeys(filter(None, normalized_terms)))
