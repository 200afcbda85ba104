import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import OperationalError

from tests.support.feeds import GTIN, build_item, write_feed
from tests.support.records import list_records, record_queries
from tuppence.catalog.importer import import_feed
from tuppence.catalog.models import FeedImport, Offer, PriceChange, Product, Retailer
from tuppence.catalog.retailers import update_retailer


def build_items(item_count, **fields):
    return [build_item(id=f"LAMP-{index}", **fields) for index in range(item_count)]


def test_import_creates_product_with_derived_fields(session, retailer, import_items):
    item = build_item(product_type="Lighting > Table lamps", color="Green", gtin=GTIN)

    import_items(retailer, item)

    [product] = list_records(session, Product)
    assert (product.category, product.product_type) == ("Lighting", "Table lamps")
    assert (product.attributes, product.colors) == ({"Colour": "Green"}, ["green"])
    assert product.gtin == f"0{GTIN}"
    assert (product.best_total_pence, product.offer_count) == (4620, 1)


def test_row_without_delivery_takes_standard_charge(session, retailer, import_items):
    import_items(retailer, build_item(id="A"), build_item(id="B", shipping="GB:::0.00 GBP"))

    charges = {offer.sku: offer.delivery_pence for offer in list_records(session, Offer)}
    assert charges == {"A": 400, "B": 0}


def test_out_of_stock_row_has_no_best_total(session, retailer, import_items):
    import_items(retailer, build_item(availability="out of stock"))

    [product] = list_records(session, Product)
    assert (product.best_total_pence, product.offer_count) == (None, 0)


def test_importing_twice_adds_nothing(session, retailer, import_items):
    import_items(retailer, *build_items(3))

    report = import_items(retailer, *build_items(3))

    assert (report.imported_count, report.new_product_count) == (3, 0)
    assert [len(list_records(session, model)) for model in (Product, Offer, PriceChange)] == [3] * 3


def test_new_price_updates_best_total_and_history(session, retailer, import_items):
    import_items(retailer, build_item())

    import_items(retailer, build_item(price="36.00 GBP"))

    assert list_records(session, Product)[0].best_total_pence == 4200
    assert {change.total_pence for change in list_records(session, PriceChange)} == {4620, 4200}


def test_bad_row_is_skipped_and_named(retailer, import_items):
    report = import_items(retailer, build_item(), build_item(id="BAD", price="soon"))

    assert (report.imported_count, report.rejected_count) == (1, 1)
    assert report.first_rejections == ["line 3 (id 'BAD'): price 'soon' is not an amount"]


def test_repeated_id_keeps_first_row(session, retailer, import_items):
    report = import_items(retailer, build_item(), build_item(price="1.00 GBP"))

    assert [offer.price_pence for offer in list_records(session, Offer)] == [4000]
    assert report.first_rejections == ["line 3 (id 'LAMP-1'): id repeats line 2"]


def test_offer_that_leaves_feed_goes_out_of_stock(session, retailer, import_items):
    import_items(retailer, *build_items(5))

    report = import_items(retailer, *build_items(4))

    [offer] = list_records(session, Offer, in_stock=False)
    assert (offer.sku, offer.product.best_total_pence) == ("LAMP-4", None)
    assert report.delisted_count == 1


def test_offer_that_returns_keeps_its_product(session, retailer, import_items):
    import_items(retailer, *build_items(5))
    import_items(retailer, *build_items(4))

    import_items(retailer, *build_items(5))

    assert [product.offer_count for product in list_records(session, Product)] == [1] * 5


def test_import_leaves_other_retailers_offers(session, retailer, other_retailer, import_items):
    import_items(other_retailer, build_item(id="OTHER"))

    import_items(retailer, build_item())

    assert list_records(session, Offer, in_stock=False) == []


def test_non_gbp_feed_is_refused_for_its_currency(session, retailer, import_items):
    report = import_items(retailer, *build_items(2, price="40.00 USD"))

    assert "must be GBP, got USD" in report.failure_reason
    assert list_records(session, Product) == []


def test_empty_feed_changes_nothing_and_is_recorded(session, retailer, import_items):
    import_items(retailer, build_item())

    import_items(retailer, allow_shrink=True)

    assert list_records(session, Offer)[0].in_stock
    assert len(list_records(session, FeedImport, failure_reason="feed has no items")) == 1


def test_feed_truncated_within_row_changes_nothing(session, retailer, import_items, tmp_path):
    import_items(retailer, *build_items(5))
    path = write_feed(tmp_path, build_items(5, price="1.00 GBP"))
    path.write_bytes(path.read_bytes()[:-30])

    report = import_feed(session, retailer, path)

    assert "truncated" in report.failure_reason
    assert len(list_records(session, Offer, price_pence=4000, in_stock=True)) == 5


def test_feed_truncated_between_rows_changes_nothing(session, retailer, import_items):
    import_items(retailer, *build_items(10))

    report = import_items(retailer, *build_items(5, price="1.00 GBP"))

    assert "may be truncated" in report.failure_reason
    assert len(list_records(session, Offer, price_pence=4000, in_stock=True)) == 10


def test_allow_shrink_accepts_much_smaller_feed(retailer, import_items):
    import_items(retailer, *build_items(10))

    report = import_items(retailer, *build_items(2), allow_shrink=True)

    assert (report.failure_reason, report.delisted_count) == (None, 8)


def test_query_count_is_independent_of_row_count(runtime, retailer, other_retailer, import_items):
    with record_queries(runtime) as small_feed_queries:
        import_items(retailer, *build_items(2))
    with record_queries(runtime) as large_feed_queries:
        import_items(other_retailer, *build_items(200))

    assert len(large_feed_queries) == len(small_feed_queries)


def test_import_locks_only_the_products_that_it_changes(
    runtime, session, retailer, import_items, tmp_path
):
    import_items(retailer, build_item(id="A"), build_item(id="B"))
    path = write_feed(tmp_path, [build_item(id="A"), build_item(id="B", price="1.00 GBP")])

    import_feed(session, retailer, path)

    with runtime.open_transaction() as other_session:
        statement = select(Offer.sku).join(Product).with_for_update(of=Product, skip_locked=True)
        assert other_session.scalars(statement).all() == ["A"]


@pytest.mark.parametrize(
    ("fields", "expected_pence"),
    [({"shipping": "GB:::0 GBP"}, 4200), ({"availability": "out of stock"}, None)],
)
def test_new_delivery_charge_or_stock_updates_best_total(
    session, retailer, import_items, fields, expected_pence
):
    import_items(retailer, build_item())

    import_items(retailer, build_item(**fields))

    assert list_records(session, Product)[0].best_total_pence == expected_pence


def test_delivery_terms_cannot_change_while_a_feed_is_read(runtime, retailer, import_items):
    retailer_id = retailer.id

    def change_delivery_charge(_error):
        with runtime.open_transaction() as other_session:
            other_session.execute(text("SET LOCAL lock_timeout = '50ms'"))
            other_retailer = other_session.get(Retailer, retailer_id)
            update_retailer(other_session, other_retailer, delivery_pence=0)

    with pytest.raises(OperationalError, match="lock timeout"):
        import_items(retailer, build_item(title=""), on_rejected_row=change_delivery_charge)
