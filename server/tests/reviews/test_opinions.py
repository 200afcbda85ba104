import pytest

from tuppence.reviews.lexicon import NEGATIVE, POSITIVE
from tuppence.reviews.opinions import ReviewText, extract_opinions, find_part_names


def get_polarities(content, rating=3, **fields):
    review = ReviewText(rating, content, **fields)
    opinions = extract_opinions(review, find_part_names([review] * 2, "Kettles"))
    return {opinion.aspect: opinion.polarity for opinion in opinions}


@pytest.mark.parametrize(
    ("content", "aspect"),
    [
        ("Really sturdy.", "Build quality"),
        ("It isn’t at all flimsy.", "Build quality"),
        ("I can't fault the quality.", "Build quality"),
        ("No problems with the battery.", "Battery life"),
        ("Couldn't be happier with the colour.", "Colour"),
        ("It couldn't be more comfortable.", "Comfort"),
        ("Not too heavy.", "Weight"),
        ("The sound is better than I expected.", "Sound"),
        ("The lid doesn't leak.", "Lid"),
    ],
)
def test_extract_opinions_finds_praise_despite_low_rating(content, aspect):
    assert get_polarities(content, rating=1) == {aspect: POSITIVE}


@pytest.mark.parametrize(
    ("content", "aspect"),
    [
        ("Not very comfortable.", "Comfort"),
        ("It doesnt feel sturdy.", "Build quality"),
        ("Not too sturdy.", "Build quality"),
        ("I wish it were quieter.", "Noise"),
        ("The cable is on the short side.", "Cable"),
        ("It could use a sturdier frame.", "Build quality"),
        ("Far too heavy.", "Weight"),
        ("Smaller than it looks.", "Size"),
        ("Not worth the money.", "Value"),
        ("It isn't easy to clean.", "Cleaning"),
        ("The wooden handle gets too hot.", "Handle"),
    ],
)
def test_extract_opinions_finds_complaint_despite_high_rating(content, aspect):
    assert get_polarities(content, rating=5) == {aspect: NEGATIVE}


def test_extract_opinions_judges_each_clause_separately():
    polarities = get_polarities("Great sound, terrible battery.")

    assert polarities == {"Sound": POSITIVE, "Battery life": NEGATIVE}


def test_extract_opinions_reverses_polarity_after_but():
    polarities = get_polarities("Gorgeous, but the battery lasts a day.", rating=5)

    assert polarities == {"Looks": POSITIVE, "Battery life": NEGATIVE}


def test_extract_opinions_does_not_treat_not_only_as_negation():
    polarities = get_polarities("Not only sturdy but quiet.")

    assert polarities == {"Build quality": POSITIVE, "Noise": POSITIVE}


@pytest.mark.parametrize(
    ("rating", "expected"),
    [(5, {"Battery life": POSITIVE}), (3, {}), (1, {"Battery life": NEGATIVE})],
)
def test_extract_opinions_judges_neutral_mention_by_rating(rating, expected):
    assert get_polarities("The battery lasts two days.", rating) == expected


def test_extract_opinions_reads_pros_and_cons():
    polarities = get_polarities("", rating=5, pros=["Colour"], cons=["Weight"])

    assert polarities == {"Colour": POSITIVE, "Weight": NEGATIVE}


def test_extract_opinions_ignores_delivery_and_product_name():
    assert get_polarities("The delivery was awful. The kettle is great.") == {}


def test_find_part_names_ignores_function_word_before_verb():
    review = ReviewText(3, "The lid you get is thin. The spout can get hot.")

    assert find_part_names([review] * 2, "Kettles") == {}


def test_find_part_names_ignores_subject_of_single_review():
    assert find_part_names([ReviewText(3, "The cat is a fan. The cat is asleep.")], "Rugs") == {}
