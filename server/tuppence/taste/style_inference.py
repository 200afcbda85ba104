"""Infers a user's two favourite styles from pairwise choices, by Bayes' rule."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from itertools import permutations
from math import log2, prod
from typing import NamedTuple

from tuppence.catalog.trait_vocabulary import STYLES

# How often a user chooses their first style over any other, and their second over the rest.
CHOICE_PROBABILITIES = (0.85, 0.7)

# A hypothesis is a (first style, second style) tuple.
Posterior = dict[tuple[str, str], float]


class StyleChoice(NamedTuple):
    chosen: str
    rejected: str


def calculate_posterior(choices: Sequence[StyleChoice]) -> Posterior:
    likelihoods = {
        hypothesis: prod(_get_choice_probability(hypothesis, choice) for choice in choices)
        for hypothesis in permutations(sorted(STYLES), 2)
    }
    total = sum(likelihoods.values())
    return {hypothesis: likelihood / total for hypothesis, likelihood in likelihoods.items()}


def calculate_information_gain(posterior: Posterior, styles: Iterable[str]) -> float:
    """Return the bits that a choice between the two `styles` is expected to reveal."""
    choice = StyleChoice(*styles)
    choice_probability = noise_entropy = 0.0
    for hypothesis, weight in posterior.items():
        probability = _get_choice_probability(hypothesis, choice)
        choice_probability += weight * probability
        noise_entropy += weight * _calculate_entropy(probability)
    return _calculate_entropy(choice_probability) - noise_entropy


def infer_styles(choices: Sequence[StyleChoice]) -> list[str]:
    """Return up to two styles, strongest first. A style that was never chosen is left out."""
    first_probabilities: defaultdict[str, float] = defaultdict(float)
    for (first_style, _), probability in calculate_posterior(choices).items():
        first_probabilities[first_style] += probability
    chosen_styles = dict.fromkeys(choice.chosen for choice in choices)
    return sorted(chosen_styles, key=lambda style: -first_probabilities[style])[:2]


def _get_choice_probability(hypothesis: tuple[str, str], choice: StyleChoice) -> float:
    for style, probability in zip(hypothesis, CHOICE_PROBABILITIES, strict=True):
        if style in choice:
            return probability if style == choice.chosen else 1 - probability
    return 0.5


def _calculate_entropy(probability: float) -> float:
    return -probability * log2(probability) - (1 - probability) * log2(1 - probability)
