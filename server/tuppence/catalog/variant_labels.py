"""Names what sets each variant of an item apart from its siblings."""

from collections import Counter
from collections.abc import Mapping, Sequence

VARIANT_ATTRIBUTE_NAMES = ["Size", "Colour", "Material", "Pattern"]
TITLE_PUNCTUATION = "-–—,;:|/()[]"
DEFAULT_LABEL = "Standard"


def build_variant_labels(
    titles: Sequence[str], attributes: Sequence[Mapping[str, str]]
) -> list[str]:
    """Return a distinct label per variant, from as few attributes as tell the variants apart."""
    candidates = [
        [variant.get(name, "") for variant in attributes] for name in VARIANT_ATTRIBUTE_NAMES
    ]
    labels = [""] * len(titles)
    for values in [*candidates, find_title_differences(titles)]:
        extended = [", ".join(filter(None, parts)) for parts in zip(labels, values, strict=True)]
        if len(set(extended)) > len(set(labels)):
            labels = extended
    return number_duplicates([label or DEFAULT_LABEL for label in labels])


def find_title_differences(titles: Sequence[str]) -> list[str]:
    """Return each title without the words that all of them start and end with."""
    word_lists = [
        [word for token in title.split() if (word := token.strip(TITLE_PUNCTUATION))]
        for title in titles
    ]
    prefix_length = count_common_words(word_lists)
    remainders = [words[prefix_length:] for words in word_lists]
    suffix_length = count_common_words([words[::-1] for words in remainders])
    differences = []
    for words in remainders:
        end_index = len(words) - suffix_length
        # A number keeps the unit that follows it, as in "3 Seater".
        if end_index and words[end_index - 1][-1].isdigit():
            end_index += 1
        differences.append(" ".join(words[:end_index]))
    return differences


def count_common_words(word_lists: list[list[str]]) -> int:
    for index, words in enumerate(zip(*word_lists, strict=False)):
        if len({word.lower() for word in words}) > 1:
            return index
    return min(map(len, word_lists))


def number_duplicates(labels: list[str]) -> list[str]:
    counts: Counter[str] = Counter()
    numbered_labels = []
    for label in labels:
        counts[label] += 1
        numbered_labels.append(label if counts[label] == 1 else f"{label} (option {counts[label]})")
    return numbered_labels
