"""Infers a user's two preferred styles from pairwise choices, by Bayes' rule."""

from collections.abc import Iterable, Sequence
from fractions import Fraction
from typing import NamedTuple

from tuppence.catalog.trait_vocabulary import STYLES

# How often a user chooses their own style when it is shown. Fractions keep ties exact.
OWN_STYLE_PROBABILITY = Fraction(85, 100)
EVEN_PROBABILITY = Fraction(1, 2)
SKIP_DISCOUNT = Fraction(1, 2)


class StyleChoice(NamedTuple):
    chosen: str
    rejected: str


def calculate_priorities(
    choices: Sequence[StyleChoice], skipped_styles: Iterable[str]
) -> dict[str, Fraction]:
    """Return how useful it is to show each style next.

    The likeliest styles come first, except one that is likelier than all the others together:
    the remaining pairs are better spent on finding the second style.
    """
    likelihoods = _calculate_likelihoods(choices)
    total = sum(likelihoods.values())
    priorities = {
        style: Fraction(0) if likelihood / total > EVEN_PROBABILITY else likelihood
        for style, likelihood in likelihoods.items()
    }
    for style in skipped_styles:
        priorities[style] *= SKIP_DISCOUNT
    return priorities


def infer_styles(choices: Sequence[StyleChoice]) -> list[str]:
    """Return the two likeliest chosen styles, led by the one preferred in direct comparisons."""
    likelihoods = _calculate_likelihoods(choices)
    chosen_styles = dict.fromkeys(choice.chosen for choice in choices)
    styles = sorted(chosen_styles, key=lambda style: -likelihoods[style])[:2]
    direct_winners = [choice.chosen for choice in choices if choice.rejected in styles]
    return sorted(styles, key=lambda style: -direct_winners.count(style))


def _calculate_likelihoods(choices: Iterable[StyleChoice]) -> dict[str, Fraction]:
    """Return the relative likelihood of `choices` if each style were the user's own."""
    likelihoods = dict.fromkeys(STYLES, Fraction(1))
    for chosen, rejected in choices:
        likelihoods[chosen] *= OWN_STYLE_PROBABILITY / EVEN_PROBABILITY
        likelihoods[rejected] *= (1 - OWN_STYLE_PROBABILITY) / EVEN_PROBABILITY
    return likelihoods
