"""Reads tiers, from the tightest to the loosest, until there are enough candidates to rank."""

from collections.abc import Callable, Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.catalog.models import Product
from tuppence.search.lexicon import is_product_noun
from tuppence.search.matching import ProductText
from tuppence.search.query import SearchQuery
from tuppence.search.retrieval import Tier, fetch_candidate_pages, plan_tiers
from tuppence.search.terms import Term, TermRole, build_term, find_head
from tuppence.search.words import split_words

# Reading stops at this many variant groups, of which this many meet the requirements.
TARGET_GROUP_COUNT = 40
MIN_SATISFYING_GROUP_COUNT = 12
MAX_PRODUCTS_PER_TIER = 180


class CandidateCollector:
    def __init__(
        self,
        session: Session,
        query: SearchQuery,
        terms: list[Term],
        is_excluded: Callable[[Product], bool],
    ) -> None:
        """`terms` is ordered from the rarest to the most common."""
        self._session = session
        self._query = query
        self._terms = terms
        self._is_excluded = is_excluded
        self._exclusions = [build_term(text, TermRole.EXCLUSION) for text in query.exclusions]
        head = find_head(terms)
        self._kind = head if head and is_product_noun(head.text) else None
        self._candidates: dict[UUID, ProductText] = {}
        self.has_excluded_candidates = False

    def collect_candidates(self) -> list[ProductText]:
        for tier in plan_tiers(self._terms):
            is_truncated = self._read_tier(tier)
            if is_truncated and (nouns := self._find_crowding_nouns(tier)):
                self._read_tier(tier._replace(excluded_nouns=nouns))
            if _count_groups(self._list_of_kind()) >= TARGET_GROUP_COUNT:
                break
        return list(self._candidates.values())

    def _read_tier(self, tier: Tier) -> bool:
        """Return whether reading stopped at MAX_PRODUCTS_PER_TIER."""
        product_count = 0
        for products in fetch_candidate_pages(self._session, self._query, tier):
            for product in products:
                self._add_candidate(product)
            if self._has_enough(tier):
                return False
            product_count += len(products)
            if product_count >= MAX_PRODUCTS_PER_TIER:
                return True
        return False

    def _add_candidate(self, product: Product) -> None:
        if self._is_excluded(product):
            self.has_excluded_candidates = True
        elif product.id not in self._candidates:
            text = ProductText(product)
            if not any(map(text.violates_exclusion, self._exclusions)):
                self._candidates[product.id] = text

    def _has_enough(self, tier: Tier) -> bool:
        """The index also finds a grey chair whose description says that it suits a green room."""
        candidates = self._list_of_kind()
        requirements = [term for term in tier.text_terms if term.role is TermRole.REQUIREMENT]
        satisfying = (text for text in candidates if all(map(text.satisfies_term, requirements)))
        return (
            _count_groups(candidates) >= TARGET_GROUP_COUNT
            and _count_groups(satisfying) >= MIN_SATISFYING_GROUP_COUNT
        )

    def _list_of_kind(self) -> list[ProductText]:
        """Desk lamps do not count towards a search for desks."""
        return [
            text
            for text in self._candidates.values()
            if self._kind is None or text.is_named_by(self._kind)
        ]

    def _find_crowding_nouns(self, tier: Tier) -> frozenset[str]:
        """Return {"lamps"} if a search for desks has found little but desk lamps."""
        is_kind_rare = _count_groups(self._list_of_kind()) < MIN_SATISFYING_GROUP_COUNT
        if self._kind is None or self._kind not in tier.name_terms or not is_kind_rare:
            return frozenset()
        return frozenset(
            word
            for text in self._candidates.values()
            if not text.is_named_by(self._kind)
            for word in split_words(text.product.product_type or text.product.title)[-1:]
        )


def _count_groups(candidates: Iterable[ProductText]) -> int:
    return len({text.product.variant_group_id for text in candidates})
