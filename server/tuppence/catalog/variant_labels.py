"""Names what sets each variant of an item apart from its siblings."""

from collections import Counter
from collections.abc import Mapping, Sequence

VARIANT_ATTRIBUTE_NAMES = ["Size", "Colour", "Material", "Pattern"]
TITLE_PUNCTUATION = "-–—,;:|/()[]"
DEFAULT_LABEL = "Standard"


def build_variant_labels(
    titles: Sequence[str], attributes: Sequence[Mapping[str, str]]
) -> list[str]:
    """Return a distinct label per variant, from the attributes that vary and then the titles."""
    labels = [""] * len(titles)
    for name in VARIANT_ATTRIBUTE_NAMES:
        values = [variant.get(name, "") for variant in attributes]
        if len(set(values)) > 1:
            labels = list(map(extend_label, labels, values))
    if len(set(labels)) < len(labels):
        labels = list(map(extend_label, labels, find_title_differences(titles)))
    return number_duplicates([label or DEFAULT_LABEL for label in labels])


def extend_label(label: str, value: str) -> str:
    """Append `value`, unless one of the two already has all of the other's words."""
    label_words, value_words = (set(split_title(text.lower())) for text in (label, value))
    if value_words <= label_words:
        return label
    return value if label_words <= value_words else f"{label}, {value}"


def split_title(title: str) -> list[str]:
    return [word for token in title.split() if (word := token.strip(TITLE_PUNCTUATION))]


def find_title_differences(titles: Sequence[str]) -> list[str]:
    """Return each title without the words that all of them start and end with."""
    word_lists = [split_title(title) for title in titles]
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
