from tests.support.catalog import create_product
from tests.support.records import list_records
from tuppence.catalog.search_index import (
    LexemeFrequency,
    ProductTypeSummary,
    refresh_search_index,
)


def test_refresh_replaces_lexeme_frequencies(session):
    create_product(session, title="Oak lamps")
    refresh_search_index(session)
    create_product(session, title="Oak stool")

    refresh_search_index(session)

    frequencies = {row.lexeme: row.frequency for row in list_records(session, LexemeFrequency)}
    assert frequencies == {"oak": 1, "lamp": 0.5, "stool": 0.5}


def test_product_type_summary_counts_only_products_in_stock(session):
    create_product(session, product_type="Mugs", best_total_pence=900)
    create_product(session, product_type="Mugs", best_total_pence=None)

    refresh_search_index(session)

    [summary] = list_records(session, ProductTypeSummary)
    assert (summary.product_count, summary.min_total_pence) == (1, 900)
