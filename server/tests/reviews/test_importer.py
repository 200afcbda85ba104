from decimal import Decimal

import pytest
from click.testing import CliRunner

from tests.support.catalog import create_offer, create_product
from tests.support.records import list_records, record_queries
from tests.support.reviews import GTIN, build_review_xml, create_review, write_review_feed
from tuppence.cli import cli
from tuppence.reviews.importer import BATCH_SIZE, import_reviews
from tuppence.reviews.models import Review

SKU_XML = "<skus><sku>1001</sku></skus>"


@pytest.fixture
def product(session):
    return create_product(session, gtin=GTIN)


@pytest.fixture
def import_feed(session, tmp_path):
    def write_and_import(*reviews, **options):
        report = import_reviews(session, write_review_feed(tmp_path, *reviews, **options))
        session.commit()
        return report

    return write_and_import


def test_import_reviews_sets_rating_of_every_variant(session, product, import_feed):
    sibling = create_product(session, variant_group_id=product.variant_group_id)

    import_feed(build_review_xml("r1"), build_review_xml("r2", overall="<overall>4</overall>"))

    assert (product.review_score, product.review_count) == (Decimal("4.5"), 2)
    assert (sibling.review_score, sibling.review_count) == (Decimal("4.5"), 2)


def test_import_reviews_counts_review_of_two_variants_once(session, product, import_feed):
    create_product(session, variant_group_id=product.variant_group_id, gtin="05012345678917")
    gtins = f"<gtins><gtin>{GTIN}</gtin><gtin>5012345678917</gtin></gtins>"

    import_feed(build_review_xml(product_ids=gtins))

    assert product.review_count == 1


def test_import_reviews_saves_every_batch(product, import_feed):
    import_feed(*(build_review_xml(f"r{index}") for index in range(BATCH_SIZE + 1)))

    assert product.review_count == BATCH_SIZE + 1


def test_import_reviews_updates_edited_review_in_place(session, product, import_feed):
    import_feed(build_review_xml(content="Good."))

    import_feed(build_review_xml(content="Broke in a week."))

    assert [review.content for review in list_records(session, Review)] == ["Broke in a week."]


def test_import_reviews_updates_rating_of_edited_review(product, import_feed):
    import_feed(build_review_xml())

    import_feed(build_review_xml(overall="<overall>2</overall>"))

    assert product.review_score == 2


def test_import_reviews_rates_new_variant_from_unchanged_feed(session, product, import_feed):
    import_feed(build_review_xml())
    sibling = create_product(session, variant_group_id=product.variant_group_id)

    import_feed(build_review_xml())

    assert sibling.review_count == 1


def test_import_reviews_writes_no_product_for_unchanged_feed(runtime, product, import_feed):
    review = build_review_xml(overall='<overall max="10">8</overall>')
    import_feed(review)

    with record_queries(runtime) as queries:
        import_feed(review)

    assert not [query for query in queries if query.startswith("UPDATE products")]


def test_import_reviews_has_fixed_query_count(runtime, session, import_feed):
    offers = [create_offer(session, sku=f"sku-{index}") for index in range(5)]
    reviews = [
        build_review_xml(offer.sku, product_ids=f"<sku>{offer.sku}</sku>", product_url=offer.url)
        for offer in offers
    ]

    with record_queries(runtime) as queries:
        import_feed(*reviews)

    assert len(queries) == 11


def test_import_reviews_removes_withdrawn_review(session, product, import_feed):
    other_product = create_product(session, review_score=5, review_count=1)
    create_review(session, other_product)

    report = import_feed(build_review_xml())

    assert report.removed_count == 1
    assert (other_product.review_score, other_product.review_count) == (0, 0)


def test_import_reviews_keeps_reviews_of_other_publishers(product, import_feed):
    import_feed(build_review_xml(), publisher="First")

    import_feed(build_review_xml(), publisher="Second")

    assert product.review_count == 2


def test_import_reviews_keeps_earlier_version_of_rejected_review(product, import_feed):
    import_feed(build_review_xml("r1"), build_review_xml("r2"))

    import_feed(build_review_xml("r1"), build_review_xml("r2", timestamp="yesterday"))

    assert product.review_count == 2


def test_import_reviews_removes_nothing_for_empty_feed(session, product, import_feed):
    import_feed(build_review_xml())

    import_feed()

    assert len(list_records(session, Review)) == 1


def test_import_reviews_rejects_repeated_review_id(product, import_feed):
    report = import_feed(build_review_xml("r1"), build_review_xml("r1"))

    assert (report.imported_count, [error.line_number for error in report.errors]) == (1, [3])


def test_import_reviews_matches_sku_on_retailer_host(session, import_feed):
    offer = create_offer(session, sku="1001")
    other_offer = create_offer(session, sku="1001")

    import_feed(build_review_xml(product_ids=SKU_XML, product_url=offer.url))

    assert (offer.product.review_count, other_offer.product.review_count) == (1, 0)


def test_import_reviews_matches_sku_when_retailer_is_publisher(session, import_feed):
    offer = create_offer(session, sku="1001")

    import_feed(build_review_xml(product_ids=SKU_XML), publisher=offer.retailer.name.upper())

    assert offer.product.review_count == 1


def test_import_command_names_unmatched_review(runtime, session, product, tmp_path):
    create_offer(session, sku="1001")
    path = write_review_feed(
        tmp_path, build_review_xml("r1"), build_review_xml("r2", product_ids=SKU_XML)
    )

    result = CliRunner().invoke(cli, ["import-reviews", str(path)], obj=runtime)

    assert result.output.splitlines() == [
        "line 3, review 'r2': no product matches its gtin or sku",
        "1 imported, 0 removed, 1 rejected",
    ]


def test_import_command_changes_nothing_for_truncated_file(runtime, session, product, tmp_path):
    reviews = [build_review_xml(f"r{index}") for index in range(BATCH_SIZE + 1)]
    path = write_review_feed(tmp_path, *reviews)
    path.write_text(path.read_text().removesuffix("</reviews></feed>"))

    result = CliRunner().invoke(cli, ["import-reviews", str(path)], obj=runtime)

    assert "XML is truncated or malformed" in result.output
    assert list_records(session, Review) == []
