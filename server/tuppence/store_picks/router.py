from fastapi import APIRouter

from tuppence.catalog.trait_vocabulary import Style
from tuppence.core.clock import get_now
from tuppence.core.tags import Tag
from tuppence.dependencies import DatabaseSession
from tuppence.store_picks.schedule import get_next_refresh, get_week_start
from tuppence.store_picks.schemas import StoreView
from tuppence.store_picks.service import get_or_generate_picks
from tuppence.store_picks.views import build_pick_view
from tuppence.taste.feedback import load_feedback_by_variant_group
from tuppence.taste.models import Feedback
from tuppence.taste.service import get_or_create_profile
from tuppence.users.dependencies import CurrentUser

router = APIRouter()


@router.get("/store", tags=[Tag.STORE_PICKS])
def get_store(session: DatabaseSession, user: CurrentUser) -> StoreView:
    week_start = get_week_start(get_now())
    profile = get_or_create_profile(session, user.id)
    picks = get_or_generate_picks(session, profile, week_start)
    feedback = load_feedback_by_variant_group(session, user.id)
    return StoreView(
        needs_taste_test=not profile.is_ready_for_picks,
        styles=[Style(style) for style in profile.styles],
        week_start=week_start,
        next_refresh_at=get_next_refresh(week_start),
        picks=[
            build_pick_view(pick, feedback.get(pick.product.variant_group_id, Feedback.NONE))
            for pick in picks
        ],
    )
