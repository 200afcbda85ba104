"""Chooses the taste test's next pair: one product type in two styles."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from itertools import combinations
from random import Random
from typing import NamedTuple
from uuid import UUID

from tuppence.taste.style_inference import StyleChoice, calculate_priorities

MAX_PAIR_COUNT = 12


class PairProduct(NamedTuple):
    id: UUID
    variant_group_id: UUID
    title: str
    image_url: str
    product_type: str
    style: str


class Answer(NamedTuple):
    pair: Sequence[PairProduct]
    # None for a skipped pair.
    chosen: PairProduct | None


def list_style_choices(answers: Iterable[Answer]) -> list[StyleChoice]:
    return [
        StyleChoice(chosen.style, product.style)
        for pair, chosen in answers
        if chosen is not None
        for product in pair
        if product.style != chosen.style
    ]


def count_pairs(products: Iterable[PairProduct]) -> int:
    """Return the most pairs that a test on `products` can have."""
    pair_count = 0
    for products_by_style in _group_products(products).values():
        sizes = [len(group) for group in products_by_style.values()]
        pair_count += min(sum(sizes) // 2, sum(sizes) - max(sizes))
    return min(pair_count, MAX_PAIR_COUNT)


def choose_pair(
    products: Iterable[PairProduct], answers: Sequence[Answer], random: Random
) -> list[PairProduct] | None:
    """Return the most informative pair of unseen items, or None when the test is over."""
    seen_group_ids = {product.variant_group_id for answer in answers for product in answer.pair}
    groups = _group_products(
        product for product in products if product.variant_group_id not in seen_group_ids
    )
    types_by_styles = defaultdict(list)
    for product_type, products_by_style in groups.items():
        for styles in combinations(sorted(products_by_style), 2):
            types_by_styles[styles].append(product_type)
    if len(answers) >= MAX_PAIR_COUNT or not types_by_styles:
        return None

    styles = _choose_styles(types_by_styles, answers, random)
    size_by_type = {name: sum(map(len, groups[name].values())) for name in types_by_styles[styles]}
    product_type = _choose_type(size_by_type, answers, random)
    return [random.choice(groups[product_type][style]) for style in random.sample(styles, 2)]


def _choose_styles(
    style_pairs: Iterable[tuple[str, str]], answers: Sequence[Answer], random: Random
) -> tuple[str, str]:
    skipped_styles = [product.style for pair, chosen in answers if not chosen for product in pair]
    priorities = calculate_priorities(list_style_choices(answers), skipped_styles)
    return max(
        style_pairs, key=lambda pair: (priorities[pair[0]] + priorities[pair[1]], random.random())
    )


def _choose_type(size_by_type: dict[str, int], answers: Sequence[Answer], random: Random) -> str:
    """Prefer a type that has not been shown, then a common one, which most people can judge."""
    shown_counts = Counter(product.product_type for answer in answers for product in answer.pair)
    return min(
        size_by_type, key=lambda name: (shown_counts[name], -size_by_type[name], random.random())
    )


def _group_products(products: Iterable[PairProduct]) -> dict[str, dict[str, list[PairProduct]]]:
    """Group by product type, then by style. Products that share a picture count once."""
    groups: dict[str, dict[str, list[PairProduct]]] = {}
    for product in {product.image_url: product for product in products}.values():
        groups.setdefault(product.product_type, {}).setdefault(product.style, []).append(product)
    return groups
