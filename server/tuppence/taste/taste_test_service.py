"""Runs the taste test on the live catalog. The app holds the answers until the test ends."""

from collections.abc import Sequence
from random import Random
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.catalog.trait_vocabulary import Style
from tuppence.core.clock import get_now
from tuppence.taste.pairing import Answer, PairProduct, choose_pair, count_pairs, list_style_choices
from tuppence.taste.sampling import NO_STYLE, PRIMARY_STYLE, sample_products
from tuppence.taste.schemas import (
    NextPairsInput,
    NextPairView,
    StyleResultView,
    TasteAnswerInput,
    TasteResultView,
    TasteTestStartView,
)
from tuppence.taste.service import lock_profile, record_profile_change
from tuppence.taste.style_inference import infer_styles

SAMPLE_SIZE_PER_STYLE = 200
# Fewer answers say less than choosing styles by hand.
MIN_PAIR_COUNT = 3

_PAIR_COLUMNS = (
    Product.id,
    Product.variant_group_id,
    Product.title,
    Product.image_urls[1],
    func.lower(Product.product_type),
    PRIMARY_STYLE,
)
_IS_PAIRABLE = (Product.product_type != "") & (Product.image_urls != [])


def start_test(session: Session) -> TasteTestStartView:
    random = Random()
    products = _sample_pair_products(session, random)
    pair_count = count_pairs(products)
    if pair_count < MIN_PAIR_COUNT:
        return TasteTestStartView(pair_count=0, pair=None)
    return TasteTestStartView.model_validate(
        {"pair_count": pair_count, "pair": choose_pair(products, [], random)}
    )


def list_next_pairs(session: Session, progress: NextPairsInput) -> list[NextPairView]:
    """Return the pair that follows each possible answer, so that the app can prefetch it."""
    random = Random()
    products = _sample_pair_products(session, random)
    unanswered = TasteAnswerInput(product_ids=progress.product_ids, chosen_product_id=None)
    *answers, (pair, _) = _load_answers(session, [*progress.answers, unanswered])
    return [
        NextPairView.model_validate(
            {
                "chosen_product_id": product_id,
                "pair": choose_pair(products, [*answers, _build_answer(pair, product_id)], random),
            }
        )
        for product_id in (*progress.product_ids, None)
    ]


def complete_test(
    session: Session, user_id: UUID, answer_inputs: Sequence[TasteAnswerInput]
) -> TasteResultView:
    """Save the inferred styles. Skipping every pair keeps the styles that were saved before."""
    answers = _load_answers(session, answer_inputs)
    styles = infer_styles(list_style_choices(answers))
    profile = lock_profile(session, user_id)
    profile.styles = styles or profile.styles
    profile.test_completed_at = get_now()
    record_profile_change(session, profile)
    return TasteResultView(styles=[_summarize_style(style, answers) for style in styles])


def _sample_pair_products(session: Session, random: Random) -> list[PairProduct]:
    products: list[PairProduct] = []
    for style in Style:
        conditions = [PRIMARY_STYLE.in_([style.value]), _IS_PAIRABLE]
        rows = sample_products(session, _PAIR_COLUMNS, conditions, SAMPLE_SIZE_PER_STYLE, random)
        products += map(PairProduct._make, rows)
    return products


def _load_answers(session: Session, answer_inputs: Sequence[TasteAnswerInput]) -> list[Answer]:
    """A product that an import has made unpairable is left out, which voids its pair."""
    product_ids = [product_id for answer in answer_inputs for product_id in answer.product_ids]
    rows = session.execute(
        select(*_PAIR_COLUMNS).where(
            Product.id.in_(product_ids), PRIMARY_STYLE != NO_STYLE, _IS_PAIRABLE
        )
    )
    products = [PairProduct._make(row) for row in rows]
    return [
        _build_answer(
            [product for product in products if product.id in answer.product_ids],
            answer.chosen_product_id,
        )
        for answer in answer_inputs
    ]


def _build_answer(pair: Sequence[PairProduct], chosen_id: UUID | None) -> Answer:
    return Answer(pair, next((product for product in pair if product.id == chosen_id), None))


def _summarize_style(style: str, answers: Sequence[Answer]) -> StyleResultView:
    choices = list_style_choices(answers)
    return StyleResultView(
        style=Style(style),
        chosen_count=sum(choice.chosen == style for choice in choices),
        shown_count=sum(style in choice for choice in choices),
        image_urls=[chosen.image_url for _, chosen in answers if chosen and chosen.style == style],
    )
