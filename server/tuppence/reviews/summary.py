"""Summarizes the text of a product's reviews."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

from tuppence.core.money import divide_half_up
from tuppence.reviews.lexicon import NEGATIVE, POSITIVE, split_words
from tuppence.reviews.opinions import Opinion, ReviewText, extract_opinions, find_part_names

MIN_REVIEW_COUNT = 5
MIN_ASPECT_MENTION_COUNT = 3
MIN_HIGHLIGHT_MENTION_COUNT = 2
MAX_ASPECT_COUNT = 4
PREFERRED_QUOTE_LENGTHS = range(20, 161)


@dataclass(frozen=True)
class ReviewAspect:
    name: str
    mention_count: int
    positive_percent: int


@dataclass(frozen=True)
class ReviewHighlight:
    aspect: str
    quote: str
    # The number of reviews that judge the aspect the same way.
    review_count: int


@dataclass(frozen=True)
class TextSummary:
    aspects: list[ReviewAspect]
    most_praised: ReviewHighlight | None
    main_caveat: ReviewHighlight | None


EMPTY_SUMMARY = TextSummary([], None, None)


def summarize_reviews(reviews: Sequence[ReviewText], product_name: str = "") -> TextSummary:
    """Report only what several reviews agree on; fewer than MIN_REVIEW_COUNT give nothing."""
    if len(reviews) < MIN_REVIEW_COUNT:
        return EMPTY_SUMMARY

    part_names = find_part_names(reviews, product_name)
    opinions_by_aspect = defaultdict(list)
    for review in reviews:
        for opinion in extract_opinions(review, part_names):
            opinions_by_aspect[opinion.aspect].append(opinion)

    groups = list(opinions_by_aspect.values())
    praised_groups = [group for group in groups if sum(item.polarity for item in group) > 0]
    most_praised = _find_highlight(praised_groups, POSITIVE)
    main_caveat = _find_highlight(groups, NEGATIVE)
    highlighted_names = {highlight.aspect for highlight in (most_praised, main_caveat) if highlight}
    return TextSummary(_select_aspects(groups, highlighted_names), most_praised, main_caveat)


def _select_aspects(groups: list[list[Opinion]], highlighted_names: set[str]) -> list[ReviewAspect]:
    """Return the highlighted and the most mentioned aspects, most positive first."""
    aspects = [_build_aspect(group) for group in groups if len(group) >= MIN_ASPECT_MENTION_COUNT]
    aspects.sort(key=lambda aspect: (aspect.name not in highlighted_names, -aspect.mention_count))
    return sorted(aspects[:MAX_ASPECT_COUNT], key=lambda aspect: -aspect.positive_percent)


def _build_aspect(opinions: list[Opinion]) -> ReviewAspect:
    positive_count = sum(opinion.polarity == POSITIVE for opinion in opinions)
    positive_percent = divide_half_up(100 * positive_count, len(opinions))
    return ReviewAspect(opinions[0].aspect, len(opinions), positive_percent)


def _find_highlight(groups: list[list[Opinion]], polarity: int) -> ReviewHighlight | None:
    matching_groups = [[item for item in group if item.polarity == polarity] for group in groups]
    opinions = max(matching_groups, key=len, default=None)
    if opinions is None or len(opinions) < MIN_HIGHLIGHT_MENTION_COUNT:
        return None
    return ReviewHighlight(opinions[0].aspect, _select_quote(opinions), len(opinions))


def _select_quote(opinions: list[Opinion]) -> str:
    """Prefer an explicit quote of readable length whose words the other quotes share."""
    word_counts = Counter(word for opinion in opinions for word in set(split_words(opinion.quote)))
    best = max(
        opinions,
        key=lambda opinion: (
            len(opinion.quote) in PREFERRED_QUOTE_LENGTHS,
            opinion.is_explicit,
            fmean(word_counts[word] for word in split_words(opinion.quote)),
        ),
    )
    quote = best.quote.strip(" ,;:-–—•")
    return quote[0].upper() + quote[1:] + ("" if quote[-1] in ".!?" else ".")
