import pytest

from tests.support.feeds import build_item
from tests.support.records import list_records, record_queries
from tuppence.catalog.jobs import rebuild_search_statistics
from tuppence.catalog.search_index import LexemeFrequency, ProductTypeSummary, SpellingWord

LAMPS = [build_item(id=f"LAMP-{index}") for index in range(19)]


@pytest.fixture(autouse=True)
def lamp_catalog(retailer, import_items):
    """A catalog of which one product is too small a share to cause a rebuild."""
    import_items(retailer, *LAMPS)


def get_frequency(session, lexeme):
    [record] = list_records(session, LexemeFrequency, lexeme=lexeme)
    return record.frequency


def test_small_import_adds_the_words_of_a_new_product(session, other_retailer, import_items):
    import_items(other_retailer, build_item(title="Wool rug"))

    assert get_frequency(session, "rug") == 1 / 20
    assert list_records(session, SpellingWord, word="wool", product_count=1)


def test_small_import_adds_the_words_of_an_edited_product(session, retailer, import_items):
    import_items(retailer, LAMPS[0] | {"title": "Oak lantern"}, *LAMPS[1:])

    assert get_frequency(session, "lantern") == 1 / 19


def test_small_import_does_not_lower_the_count_of_a_common_word(
    session, other_retailer, import_items
):
    import_items(other_retailer, build_item())

    assert get_frequency(session, "lamp") == 1
    assert list_records(session, SpellingWord, word="lamp", product_count=19)


def test_large_import_recounts_every_word(session, other_retailer, import_items):
    import_items(other_retailer, *(lamp | {"title": "Wool rug"} for lamp in LAMPS))

    assert get_frequency(session, "lamp") == 1 / 2


def test_nightly_job_recounts_every_word(session, runtime, other_retailer, import_items):
    import_items(other_retailer, build_item(title="Wool rug"))

    rebuild_search_statistics(runtime)

    assert get_frequency(session, "lamp") == 19 / 20


def test_price_change_updates_the_lowest_price_of_its_type(session, retailer, import_items):
    import_items(retailer, LAMPS[0] | {"price": "6.00 GBP"}, *LAMPS[1:])

    [summary] = list_records(session, ProductTypeSummary)
    assert summary.min_total_pence == 1050


def test_price_change_counts_no_words(runtime, retailer, import_items):
    with record_queries(runtime) as statements:
        import_items(retailer, *(lamp | {"price": "6.00 GBP"} for lamp in LAMPS))

    assert not any("ts_stat" in statement for statement in statements)
