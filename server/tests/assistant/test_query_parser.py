import pytest
from hypothesis import given
from hypothesis import strategies as st

from tuppence.assistant.query_parser import parse_shopping_query


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("bag, nothing made of leather", ["leather"]),
        ("no leather wallets", ["leather"]),
        ("mug, no pink, red or grey", ["pink", "red", "grey"]),
        ("mug, no pink, dishwasher safe", ["pink"]),
        ("jumper, neither wool nor acrylic", ["wool", "acrylic"]),
        ("lamp, nothing too shiny", ["shiny"]),
        ("any colour but black, a kettle", ["black"]),
        ("towels in any colour other than white", ["white"]),
        ("fragrance-free hand cream", ["fragrance"]),
        ("non-leather belt", ["leather"]),
        ("a rug that isn't cream", ["cream"]),
        ("chocolates, she's allergic to nuts", ["nuts"]),
        ("biscuits for someone with a nut allergy", ["nut"]),
        ("he doesn't drink so no whisky", ["whisky"]),
        ("curtains, I'm not keen on florals", ["florals"]),
        ("she already has a scarf and gloves", ["scarf", "gloves"]),
        ("pan, I'd rather not have teflon", ["teflon"]),
        ("glass rather than plastic bottle", ["plastic"]),
        ("sofa, no dark blue", ["blue"]),
        ("watch, not rose gold", ["rose gold"]),
        ("candle w/o vanilla", ["vanilla"]),
        ("trainers, steer clear of nike", ["nike"]),
        ("toy that doesn't need batteries", ["batteries"]),
        ("coffee machine that doesn't use pods", ["pods"]),
        ("coat that doesn't have a hood", ["hood"]),
        ("a dress as long as it's not yellow", ["yellow"]),
        ("scarf, he won't wear paisley", ["paisley"]),
        ("sheets in anything besides pink", ["pink"]),
        ("gloves, I react badly to latex", ["latex"]),
        ("hat, wool makes me itch", ["wool"]),
        ("shorts, leave out anything denim", ["denim"]),
        ("a fan that doesn't rattle", ["rattle"]),
        ("a fan, but not one that uses batteries", ["batteries"]),
        ("cushion, not a fan of stripes or spots", ["stripes", "spots"]),
    ],
)
def test_exclusions_are_read(text, expected):
    query = parse_shopping_query(text)

    assert query.excluded_terms == expected
    assert not set(expected) & set(query.search_terms)


@pytest.mark.parametrize(
    "text",
    [
        "no hurry, a kettle",
        "not sure which toaster",
        "not fussed about colour, a mug",
        "a lamp, nothing fancy",
        "a lamp, not too expensive",
        "no-iron shirt",
        "non-stick wok",
        "non-iron blouse",
        "no experience of tents",
        "sleeping bag for minus 5",
        "I don't want anything expensive, a vase",
        "hands-free kit",
        "kettle with free delivery",
        "no budget, a sofa",
        "my kettle is not working, need a new one",
        "I have no clue about headphones",
    ],
)
def test_other_negatives_exclude_nothing(text):
    assert parse_shopping_query(text).excluded_terms == []


@pytest.mark.parametrize(
    ("text", "recipient", "occasion"),
    [
        ("a lamp for my sister", "sister", None),
        ("pressie for me nan", "nan", None),
        ("what can I get my father-in-law for Xmas", "father-in-law", "christmas"),
        ("it's my wife's 40th next week", "wife", "birthday"),
        ("my daughter turns 6 soon, a scooter maybe", "daughter", "birthday"),
        ("leaving do for a colleague", "colleague", "leaving"),
        ("best friend just had a baby", "best friend", "new baby"),
        ("my neighbours have moved house", "neighbours", "new home"),
        ("something to say thanks to the childminder", "childminder", "thank you"),
        ("want to spoil my girlfriend", "girlfriend", None),
        ("my son loves trains", "son", None),
        ("cufflinks for father's day", None, "father's day"),
        ("wedding present", None, "wedding"),
        ("I owe my neighbour a thank you", "neighbour", "thank you"),
        ("gran is 85 next week", "gran", "birthday"),
        ("my cousin passed his exams", "cousin", "congratulations"),
        ("my niece is being christened", "niece", "christening"),
        ("our tutor is moving abroad", "tutor", "leaving"),
        ("for the caretaker, he loves jazz", None, None),
        ("a watch for him", "him", None),
        ("flowers to cheer up my aunt", "aunt", None),
        ("my niece passed her A levels", "niece", "congratulations"),
        ("my boss is going on maternity leave", "boss", "new baby"),
        ("she's hard to shop for. Loves opera", None, None),
        ("teacher presents", "teacher", None),
        ("a pen to give to my mentor", "mentor", None),
    ],
)
def test_gift_is_read_with_its_recipient_and_occasion(text, recipient, occasion):
    query = parse_shopping_query(text)

    assert (query.is_gift, query.recipient, query.occasion) == (True, recipient, occasion)


@pytest.mark.parametrize(
    "text",
    [
        "school shoes for my son",
        "a lamp for my daughter's room",
        "dress for my sister's wedding",
        "outfit for a christening",
        "christmas tree",
        "birthday candles",
        "gift wrap",
        "baby monitor",
        "a grandfather clock",
        "my husband snores so I need earplugs",
        "my wife hates our kettle",
        "my friend recommended a cafetiere",
        "a present to myself, a watch",
        "the last one was a gift, I need a new wallet",
        "spending my birthday money on a speaker",
        "a scratching post for my cat",
        "a ball for my dog, he loves running",
        "at present I have no toaster",
    ],
)
def test_other_mentions_of_people_and_occasions_are_not_gifts(text):
    assert not parse_shopping_query(text).is_gift


@pytest.mark.parametrize(
    ("text", "subject"),
    [
        ("Hiya, could you find me a nice desk lamp please?", "desk lamp"),
        ("we've just redone the lounge and I'm after a floor lamp", "floor lamp"),
        ("my kettle has packed in", "kettle"),
        ("my toaster's broken", "toaster"),
        ("a suit", "suit"),
        ("a lamp that would suit me", "lamp"),
        ("salt and pepper mills", "salt and pepper mills"),
        ("a mug or a teapot", "mug or teapot"),
        ("a pair of sunglasses", "sunglasses"),
        ("chest of drawers", "chest of drawers"),
        ("watering can", "watering can"),
        ("a whisky glass", "whisky glass"),
        ("hand cream", "hand cream"),
        ("Cafetière", "cafetiere"),
        ("£40 for a toaster", "toaster"),
        ("£40 to spend on a toaster", "toaster"),
        ("a new iron", "iron"),
        ("the fridge is on its last legs", "fridge"),
        ("my hall is chaos, is there an organiser for that", "organiser"),
        ("stools x3", "stools"),
        ("desk w/ drawers", "desk"),
        ("a replacement for my old kettle", "kettle"),
        ("Dad bought me a bike and I need a pump", "pump"),
        ("gift set for my aunt", ""),
        ("we had a whip-round for the boss", ""),
        ("a present for Gran, no sweets as she has diabetes", ""),
        ("a thank you present for watering the plants", ""),
        ("for my brother, he's a runner", ""),
        ("something for the garden", ""),
        ("in glass", ""),
    ],
)
def test_subject_is_the_product_asked_for(text, subject):
    assert parse_shopping_query(text).subject == subject


@pytest.mark.parametrize(
    ("text", "sizes"),
    [
        ("boots size 10", ["size 10"]),
        ("three seater sofa", ["3 seater"]),
        ("desk no more than 120cm wide", ["up to 120 cm wide"]),
        ("shelf no wider than a metre", ["up to 1 metre wide"]),
        ("vase taller than 25cm", ["over 25 cm tall"]),
        ("rucksack 20-30 litres", ["20 to 30 litres"]),
        ("bag that fits my 15 inch laptop", []),
    ],
)
def test_sizes_are_read(text, sizes):
    assert parse_shopping_query(text).requirements == sizes


def test_alternative_colors_form_one_requirement():
    query = parse_shopping_query("a gray or navy blue wooden stool")

    assert query.requirements == ["gray or navy blue", "wooden"]


@pytest.mark.parametrize("text", ["boots, can stretch to £90", "boots, £90 ceiling", "boots for 2"])
def test_budget_wording_and_bare_numbers_are_not_hints(text):
    assert parse_shopping_query(text).hints == []


def test_vague_location_is_not_a_hint():
    assert parse_shopping_query("a lamp for my daughter's room, for reading").hints == ["reading"]


def test_interests_are_search_terms():
    query = parse_shopping_query("for my uncle, a coffee lover who's into cycling and jazz")

    assert set(query.interests) == set(query.search_terms) == {"coffee", "cycling", "jazz"}


FRAGMENTS = ["no", "£", "5", "under", "for my mum", "or", "and", "-", ",", ".", "k", "lamp", "x"]


@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=5)).map(" ".join))
def test_any_text_gives_a_consistent_budget(text):
    query = parse_shopping_query(text)

    assert query.budget_max_pence is None or (query.budget_min_pence or 0) <= query.budget_max_pence
