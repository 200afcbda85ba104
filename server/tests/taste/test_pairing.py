from random import Random
from uuid import uuid4

from tuppence.catalog.trait_vocabulary import Style
from tuppence.taste.pairing import Answer, PairProduct, choose_pair, list_style_choices
from tuppence.taste.style_inference import StyleChoice, infer_styles

PRODUCTS = [
    PairProduct(uuid4(), uuid4(), "", f"{style}-{index}.webp", f"type {index}", style.value)
    for index in range(12)
    for style in Style
]


def simulate_test(own_style, own_style_probability, random):
    """Choose `own_style` with the given probability where it is shown, and otherwise at random."""
    answers = []
    while pair := choose_pair(PRODUCTS, answers, random):
        # The order within a pair is random, so a pair without `own_style` gets a random choice.
        preferred, other = sorted(pair, key=lambda product: product.style != own_style)
        answers.append(
            Answer(pair, preferred if random.random() < own_style_probability else other)
        )
    return list_style_choices(answers)


def test_own_style_is_in_the_top_two_for_90_percent_of_simulated_shoppers():
    random = Random(0)
    own_styles = list(Style) * 100

    found_count = sum(
        style in infer_styles(simulate_test(style, 0.85, random)) for style in own_styles
    )

    assert found_count / len(own_styles) >= 0.9


def test_every_style_is_shown():
    choices = simulate_test("rustic", 0.85, Random(0))

    assert {style for choice in choices for style in choice} == set(Style)


def test_next_pair_compares_the_styles_that_were_chosen():
    minimal, scandi, industrial, classic, playful, rustic = PRODUCTS[:6]
    answers = [
        Answer([minimal, scandi], scandi),
        Answer([industrial, classic], classic),
        Answer([playful, rustic], rustic),
    ]

    pair = choose_pair(PRODUCTS, answers, Random(0))

    assert {product.style for product in pair} < {"scandi", "classic", "rustic"}


def test_style_that_was_never_chosen_is_not_inferred():
    assert infer_styles([StyleChoice("scandi", "rustic")]) == ["scandi"]


def test_products_that_share_a_picture_are_not_paired():
    products = [product._replace(image_url="placeholder.png") for product in PRODUCTS]

    assert choose_pair(products, [], Random(0)) is None


def test_skipping_moves_on_to_other_styles():
    random = Random(0)
    answers = []

    for _ in range(3):
        answers.append(Answer(choose_pair(PRODUCTS, answers, random), chosen=None))

    assert {product.style for answer in answers for product in answer.pair} == set(Style)


def test_consistent_shopper_gets_their_own_style_first():
    random = Random(0)
    own_styles = list(Style) * 10

    first_styles = [infer_styles(simulate_test(style, 1, random))[0] for style in own_styles]

    assert first_styles == own_styles
