import pytest
from hypothesis import given
from hypothesis import strategies as st

from tuppence.assistant.query_parser import parse_shopping_query
from tuppence.core.money import MAX_AMOUNT_PENCE, format_pence


def parse_budget(text):
    query = parse_shopping_query(text)
    return query.budget_min_pence, query.budget_max_pence


@pytest.mark.parametrize(
    ("text", "max_pence"),
    [
        ("lamp under 50 quid", 5000),
        ("mug for a tenner", 1000),
        ("socks, a fiver at most", 500),
        ("telly for half a grand", 50_000),
        ("a grand and a half for a sofa", 150_000),
        ("bike, a couple of hundred quid", 20_000),
        ("a couple hundred max for a desk", 20_000),
        ("laptop under 2k", 200_000),
        ("fridge for no more than twelve hundred pounds", 120_000),
        ("piano up to two thousand five hundred", 250_000),
        ("pen for twelve pounds fifty", 1250),
        ("stickers 99p or less", 99),
        ("headphones sub £100", 10_000),
        ("sub-£60 keyboard", 6000),
        ("toaster, GBP45 ceiling", 4500),
        ("nothing over £40 please, a rug", 4000),
        ("I don't want to pay more than 35 for a kettle", 3500),
        ("coat that won't cost more than eighty quid", 8000),
        ("iron, mustn't exceed £30", 3000),
        ("a vase, nothing fancy under £50", 5000),
        ("a coat, no way am I paying over £60", 6000),
        ("a hat, I refuse to spend over 20", 2000),
        ("two lamps, mustn't add up to more than £90", 9000),
        ("a desk, 140 is the most I can manage", 14_000),
        ("boots, could stretch to 120", 12_000),
        ("I can only afford 25, need a hairdryer", 2500),
        ("budget: 300. dining table", 30_000),
        ("my budget's about £70 for trainers", 7000),
        ("got about 40 quid for a backpack", 4000),
        ("60 to spend on a radio", 6000),
        ("mirror, £45 at a push", 4500),
        ("drill no dearer than £85", 8500),
        ("earrings, not gold under £50", 5000),
        ("paid £200 for the last one, want a printer under £90", 9000),
        ("£300 is too much. monitor for £180 or under", 18_000),
        ("saw a lamp for £150 but can only go to £80", 8000),
        ("blender under £40, my old one was £70", 4000),
        ("4k monitor within 250", 25_000),
        ("air max 90 trainers below £110", 11_000),
        ("size 10 boots under 60", 6000),
        ("2 seater sofa max. £450", 45_000),
        ("umbrella under£15", 1500),
        ("kettle less then 30 pound", 3000),
        ("pillows 2 for £20", 2000),
        ("scooter for a 7 year old, up to 45", 4500),
        ("tent for 4 people max 200", 20_000),
        ("a jacket for under a ton", 10_000),
        ("desk 120cm max £90", 9000),
        ("rather not go much over thirty-five quid on slippers", 3500),
        ("anything over £60 is too much, need a fan", 6000),
        ("one fifty max for a pushchair", 15_000),
        ("we've whipped round 80 quid", 8000),
        ("lamp under £99999999999", MAX_AMOUNT_PENCE),
    ],
)
def test_maximum_budget_is_read(text, max_pence):
    assert parse_budget(text) == (None, max_pence)


@pytest.mark.parametrize(
    ("text", "min_pence"),
    [
        ("watch £200+", 20_000),
        ("pen, 50 quid or more", 5000),
        ("nothing under £30, it's for a vase", 3000),
        ("upwards of a hundred pounds on a bag", 10_000),
        ("happy to spend over 500 on a mattress", 50_000),
        ("umbrella, £20 at the very least", 2000),
        ("knife, £40 minimum", 4000),
        ("speakers starting from £150", 15_000),
        ("don't want anything cheaper than £25, a teapot", 2500),
    ],
)
def test_minimum_budget_is_read(text, min_pence):
    assert parse_budget(text) == (min_pence, None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("vase £20–40", (2000, 4000)),
        ("vase 20-40 quid", (2000, 4000)),
        ("vase between 20 and 40", (2000, 4000)),
        ("vase, twenty or thirty quid", (2000, 3000)),
        ("vase min £20 max £40", (2000, 4000)),
        ("vase, £20 minimum, £40 maximum", (2000, 4000)),
        ("vase £20 min £40 max", (2000, 4000)),
        ("vase, more than 20 but less than 40", (2000, 4000)),
        ("vase anywhere from 20 up to 40 pounds", (2000, 4000)),
        ("desk between a hundred and two hundred", (10_000, 20_000)),
        ("desk, two to three hundred quid", (20_000, 30_000)),
        ("sofa £1-2k", (100_000, 200_000)),
        ("lamp around £50", (4000, 6000)),
        ("lamp £50ish", (4000, 6000)),
    ],
)
def test_budget_range_is_read(text, expected):
    assert parse_budget(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "dress size 10",
        "dress, size 12-14",
        "bike for a 7 year old",
        "toys for under 5s",
        "games for kids under 10",
        "books for ages 8-12",
        "sleepsuits 3-6 months",
        "he's 40 and needs a razor",
        "a phone for someone over 80",
        "table for 6 to 8 people",
        "table that seats at least 6",
        "tent that sleeps up to 4",
        "headphones with over 30 hours of battery",
        'monitor at least 27"',
        "tv between 40 and 50 inches",
        "10 pound dumbbell",
        "iphone 15 pro max case",
        "1080p webcam",
        "sheets at least 400 thread count",
        "need a kettle within 3 days",
        "sun cream at least factor 30",
        "at least 4 mugs",
        "grand piano stool",
        "washing machine 8kg+",
        "chocolate over 70% cocoa",
    ],
)
def test_other_numbers_are_not_a_budget(text):
    assert parse_budget(text) == (None, None)


@given(st.integers(1, MAX_AMOUNT_PENCE))
def test_any_formatted_amount_is_read_exactly(amount_pence):
    assert parse_budget(f"a lamp under {format_pence(amount_pence)}.") == (None, amount_pence)
