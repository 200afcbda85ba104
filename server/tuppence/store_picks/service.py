from collections.abc import Iterable
from datetime import date, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, all_, delete, insert, literal, select, true
from sqlalchemy.orm import Session, joinedload

from tuppence.catalog.models import Product
from tuppence.store_picks.candidates import sample_candidates
from tuppence.store_picks.models import StorePick
from tuppence.store_picks.selection import BATCH_SIZE, ScoredCandidate, choose_reasons, fill_batch
from tuppence.taste.models import TasteProfile
from tuppence.taste.preferences import Preferences, load_preferences
from tuppence.taste.service import lock_profile

NO_REPEAT_PERIOD = timedelta(weeks=4)


def get_or_generate_picks(
    session: Session, profile: TasteProfile, week_start: date
) -> list[StorePick]:
    """Return the week's batch, generating it if it is missing or the taste has changed."""
    if not profile.is_ready_for_picks:
        return []
    if picks := _list_picks(session, profile, week_start):
        return picks
    generate_store_picks(session, profile.user_id, week_start)
    return _list_picks(session, profile, week_start)


def generate_store_picks(session: Session, user_id: UUID, week_start: date) -> None:
    """Generate the week's batch, unless it exists for the current taste."""
    profile = lock_profile(session, user_id)
    if _list_picks(session, profile, week_start):
        return

    is_expired = StorePick.week_start < week_start - NO_REPEAT_PERIOD
    session.execute(
        delete(StorePick).where(
            StorePick.user_id == user_id, (StorePick.week_start == week_start) | is_expired
        )
    )
    preferences = load_preferences(session, user_id)
    batch = _select_batch(session, user_id, preferences, Random(f"{user_id} {week_start}"))
    reasons = choose_reasons(batch, preferences)
    picks = [
        {
            "user_id": user_id,
            "product_id": candidate.product.id,
            "week_start": week_start,
            "position": position,
            "reason": reasons[position],
            "is_top_match": position == 0 and candidate.taste.reason is not None,
            "total_pence": candidate.product.best_total_pence,
            "taste_revision": profile.revision,
        }
        for position, candidate in enumerate(batch)
    ]
    if picks:
        session.connection().execute(insert(StorePick), picks)


def _list_picks(session: Session, profile: TasteProfile, week_start: date) -> list[StorePick]:
    statement = (
        select(StorePick)
        .filter_by(user_id=profile.user_id, week_start=week_start, taste_revision=profile.revision)
        .options(joinedload(StorePick.product, innerjoin=True))
        .order_by(StorePick.position)
    )
    return list(session.scalars(statement))


def _select_batch(
    session: Session, user_id: UUID, preferences: Preferences, random: Random
) -> list[ScoredCandidate]:
    """Where the catalog is too small, allow repeats first, and then prices above the budget."""
    recent_groups = select(Product.variant_group_id).join(StorePick).filter_by(user_id=user_id)
    is_new = _exclude_groups(session.scalars(recent_groups))
    max_pence = preferences.budget_max_pence
    is_in_budget = true() if max_pence is None else Product.best_total_pence <= max_pence

    batch: list[ScoredCandidate] = []
    for constraint in (is_in_budget & is_new, is_in_budget, is_new, true()):
        selected_ids = {pick.product.variant_group_id for pick in batch}
        is_eligible = _exclude_groups(preferences.disliked_variant_group_ids | selected_ids)
        candidates = sample_candidates(session, preferences, constraint & is_eligible, random)
        batch = fill_batch(batch, candidates, preferences)
        if len(batch) == BATCH_SIZE:
            break
    return batch


def _exclude_groups(group_ids: Iterable[UUID]) -> ColumnElement[bool]:
    # One array parameter is faster to send than a parameter for each id.
    return Product.variant_group_id != all_(literal(list(group_ids), ARRAY(Uuid())))
