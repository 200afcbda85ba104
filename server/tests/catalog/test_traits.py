import pytest
from hypothesis import given
from hypothesis import strategies as st

from tuppence.catalog.trait_terms import TRAIT_NAMES, extract_terms, split_words
from tuppence.catalog.trait_vocabulary import ALIASES
from tuppence.catalog.traits import derive_traits


@pytest.mark.parametrize(
    ("title", "description", "color", "expected"),
    [
        ("Sage green mug", "", "", ["sage", "green"]),
        ("GRAY throw", "", "", ["grey"]),
        ("Sofa", "", "Black/Charcoal/Cream", ["black", "charcoal", "grey", "cream"]),
        ("Red Rock mug", "", "Blue", ["blue"]),
        ("Mug", "", "Mint", ["mint", "green"]),
        ("Trading card, mint", "", "", []),
        ("Orange blossom hand cream", "", "", []),
        ("Olive wood board", "", "", []),
        ("Mug", "A navy mug. Also available in pink and yellow.", "", ["navy", "blue"]),
        ("Mug", "A white mug that goes well with pink plates.", "", ["white"]),
    ],
)
def test_colors_are_those_that_describe_the_product(title, description, color, expected):
    assert derive_traits(title, description, color).colors == expected


@pytest.mark.parametrize(
    ("title", "description", "material", "expected"),
    [
        ("Oak stool", "", "", ["oak", "wood"]),
        ("Faux-leather chair", "", "", ["faux leather"]),
        ("Chair", "", "Vegan leather", ["faux leather"]),
        ("Leather-look chair", "", "", ["faux leather"]),
        ("Leather recliner", "", "PU leather", ["faux leather"]),
        ("Oak effect desk", "", "", []),
        ("Lunch box", "Plastic-free, with no silicone, and made of bamboo.", "", ["bamboo"]),
        ("Bouclé armchair", "", "", ["boucle", "fabric"]),
        ("Steam iron", "", "", []),
    ],
)
def test_materials_exclude_imitations_and_negations(title, description, material, expected):
    assert derive_traits(title, description, material=material).materials == expected


@pytest.mark.parametrize(
    ("title", "description", "expected"),
    [
        ("Nordic lamp", "", ["scandi"]),
        ("Rustic bench", "It has an industrial frame.", ["rustic", "industrial"]),
        ("Chesterfield sofa", "", ["classic"]),
        ("Bench", "Reclaimed boards with a weathered finish.", ["rustic"]),
        ("Oak desk", "Made of solid oak.", []),
        ("Sofa", "Perfect for modern, classic, rustic or minimalist homes.", []),
        ("Sofa", "Ideal for both modern and traditional interiors.", []),
        ("Sofa", "It complements traditional rooms.", []),
        ("Shelf", "Minimal assembly, with industrial strength fixings.", []),
    ],
)
def test_style_needs_its_name_or_enough_cues(title, description, expected):
    assert derive_traits(title, description).styles == expected


def test_every_name_and_alias_is_extracted_as_its_canonical_name():
    expected = {name: name for name in TRAIT_NAMES} | ALIASES

    assert {phrase: " / ".join(extract_terms(phrase)) for phrase in expected} == expected


@given(st.text(st.characters(codec="ascii")))
def test_ascii_text_splits_into_the_same_words_as_other_text(text):
    assert [*split_words(text), "é"] == split_words(f"{text} é")


@given(st.lists(st.sampled_from(sorted([*TRAIT_NAMES, *ALIASES])) | st.text()).map(" ".join))
def test_any_text_gives_only_canonical_names(text):
    traits = derive_traits(text, text, text, text)

    assert {*traits.styles, *traits.colors, *traits.materials} <= TRAIT_NAMES
