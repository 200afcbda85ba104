from functools import partial

import pytest

from tests.support.catalog import create_retailer
from tests.support.concurrency import run_concurrently
from tests.support.feeds import GTIN, OTHER_GTIN, build_item, write_feed
from tests.support.records import list_records
from tuppence.catalog.importer import import_feed
from tuppence.catalog.models import Offer, Product, Retailer

MPN = {"brand": "Alder & Co", "mpn": "AL-100"}


def get_product(session, sku):
    [offer] = list_records(session, Offer, sku=sku)
    return offer.product


@pytest.mark.parametrize(
    ("first_fields", "second_fields"),
    [
        ({"gtin": "036000291452"}, {"gtin": "0036000291452"}),
        ({"gtin": "96385074"}, {"gtin": "00000096385074"}),
        ({"gtin": GTIN, "size": "Medium"}, {"gtin": GTIN, "size": "M"}),
        ({"gtin": GTIN, "size": "1.7 L"}, {"gtin": GTIN, "title": "Kettle 1700ml"}),
        ({"gtin": GTIN, "size": "M"}, {"gtin": GTIN}),
        ({"gtin": GTIN, "color": "Navy"}, {"gtin": GTIN, "color": "Midnight"}),
        ({"gtin": GTIN, "multipack": "4"}, {"gtin": GTIN, "title": "Lamps, set of 4"}),
        ({"gtin": GTIN, **MPN}, {"gtin": GTIN, "brand": "Alder", "mpn": "X-200"}),
        (MPN, {"brand": "ALDER AND CO", "mpn": "al 100"}),
        (MPN | {"gtin": GTIN}, MPN),
    ],
)
def test_same_item_at_two_retailers_is_one_product(
    session, retailer, other_retailer, import_items, first_fields, second_fields
):
    import_items(retailer, build_item(**first_fields))

    import_items(other_retailer, build_item(**second_fields))

    [product] = list_records(session, Product)
    assert (product.offer_count, product.best_total_pence) == (2, 4200)


@pytest.mark.parametrize(
    ("first_fields", "second_fields"),
    [
        ({}, {}),
        ({"gtin": GTIN, "size": "S"}, {"gtin": GTIN, "size": "M"}),
        ({"gtin": GTIN, "title": "Rug 50x50cm"}, {"gtin": GTIN, "title": "Rug 50 x 70 cm"}),
        ({"gtin": GTIN, "size": "King"}, {"gtin": GTIN, "size": "Super King"}),
        ({"gtin": GTIN, "size": "Double"}, {"gtin": GTIN, "title": "Small double bed"}),
        ({"gtin": GTIN}, {"gtin": GTIN, "multipack": "6"}),
        ({"gtin": GTIN}, {"gtin": GTIN, "title": "Oak table lamp (2-pack)"}),
        ({"gtin": GTIN}, {"gtin": GTIN, "condition": "used"}),
        ({"gtin": GTIN}, {"gtin": GTIN, "title": "Refurbished oak table lamp"}),
        ({"gtin": "2001234567893", "brand": "Alder"}, {"gtin": "2001234567893", "brand": "Birch"}),
        (MPN | {"gtin": GTIN}, MPN | {"gtin": OTHER_GTIN}),
        (MPN, MPN | {"brand": "Birch"}),
        (MPN | {"size": "8"}, MPN),
        (MPN | {"color": "Red"}, MPN | {"color": "Blue"}),
        (MPN | {"title": "Red lamp"}, MPN | {"title": "Blue lamp"}),
        (MPN | {"mpn": "N/A"}, MPN | {"mpn": "N/A"}),
    ],
)
def test_different_items_stay_separate(
    session, retailer, other_retailer, import_items, first_fields, second_fields
):
    import_items(retailer, build_item(**first_fields))

    import_items(other_retailer, build_item(**second_fields))

    assert [product.offer_count for product in list_records(session, Product)] == [1, 1]


def test_sizes_sharing_an_identifier_match_by_size(session, retailer, other_retailer, import_items):
    import_items(retailer, *(build_item(id=f"A-{size}", size=size, **MPN) for size in "SM"))

    import_items(other_retailer, *(build_item(id=f"B-{size}", size=size, **MPN) for size in "ML"))

    assert get_product(session, "A-M") == get_product(session, "B-M")
    assert len(list_records(session, Product)) == 3


def test_row_without_size_matches_none_of_several_sizes(
    session, retailer, other_retailer, import_items
):
    import_items(retailer, *(build_item(id=size, size=size, gtin=GTIN) for size in "SM"))

    import_items(other_retailer, build_item(gtin=GTIN))

    assert len(list_records(session, Product)) == 3


def test_product_without_size_does_not_join_two_sizes(session, retailer, import_items):
    import_items(retailer, build_item(gtin=GTIN))

    for size in "SM":
        import_items(create_retailer(session), build_item(id=size, gtin=GTIN, size=size))

    assert get_product(session, "S") != get_product(session, "M")


def test_offer_moves_when_feed_adds_known_gtin(session, retailer, other_retailer, import_items):
    import_items(retailer, build_item(gtin=GTIN))
    import_items(other_retailer, build_item())

    import_items(other_retailer, build_item(gtin=GTIN))

    assert sorted(product.offer_count for product in list_records(session, Product)) == [0, 2]


def test_offer_leaves_shared_product_when_its_pack_count_changes(
    session, retailer, other_retailer, import_items
):
    import_items(retailer, build_item(gtin=GTIN))
    import_items(other_retailer, build_item(gtin=GTIN))

    import_items(retailer, build_item(gtin=GTIN, multipack="2"))

    products = list_records(session, Product)
    assert {(product.pack_count, product.offer_count) for product in products} == {(1, 1), (2, 1)}


def test_reused_id_with_another_gtin_is_another_product(session, retailer, import_items):
    import_items(retailer, build_item(gtin=GTIN))

    import_items(retailer, build_item(gtin=OTHER_GTIN, title="Wool rug"))

    counts = {product.title: product.offer_count for product in list_records(session, Product)}
    assert counts == {"Oak table lamp": 0, "Wool rug": 1}


def test_sole_retailer_edits_its_product(session, retailer, import_items):
    import_items(retailer, build_item(title="Lamp 45 cm"))

    import_items(retailer, build_item(title="Lamp 46 cm"))

    assert [product.title for product in list_records(session, Product)] == ["Lamp 46 cm"]


def test_second_retailer_only_adds_missing_content(session, retailer, other_retailer, import_items):
    image_url = "https://shop.example/lamp.jpg"
    import_items(retailer, build_item(gtin=GTIN))

    import_items(other_retailer, build_item(gtin=GTIN, title="LAMP!", image_link=image_url))

    [product] = list_records(session, Product)
    assert (product.title, product.image_urls) == ("Oak table lamp", [image_url])


def test_second_retailer_supplies_content_once_first_delists(
    session, retailer, other_retailer, import_items
):
    import_items(retailer, build_item(gtin=GTIN))
    import_items(retailer, build_item(id="RUG"))

    import_items(other_retailer, build_item(id="B", gtin=GTIN, title="Alder lamp"))

    assert get_product(session, "LAMP-1").title == "Alder lamp"


@pytest.mark.parametrize("item_group_id", ["LAMP", ""])
def test_variants_share_a_group_and_have_labels(session, retailer, import_items, item_group_id):
    variants = [build_item(id=size, size=size, item_group_id=item_group_id) for size in "SM"]

    import_items(retailer, *variants, build_item(id="RUG", title="Wool rug", size="L"))

    small, medium, rug = (get_product(session, sku) for sku in ("S", "M", "RUG"))
    assert small.variant_group_id == medium.variant_group_id != rug.variant_group_id
    assert (small.variant_label, medium.variant_label, rug.variant_label) == ("S", "M", "")


def test_second_retailers_variant_joins_existing_group(
    session, retailer, other_retailer, import_items
):
    small = build_item(id="S", size="S", gtin=GTIN, item_group_id="LAMP")
    import_items(retailer, small)

    import_items(other_retailer, small, build_item(id="M", size="M", item_group_id="LAMP"))
    import_items(retailer, small)

    products = list_records(session, Product)
    assert len({product.variant_group_id for product in products}) == 1
    assert sorted(product.variant_label for product in products) == ["M", "S"]


def test_simultaneous_imports_create_one_product(session, runtime, tmp_path):
    path = write_feed(tmp_path, [build_item(gtin=GTIN)])
    retailer_ids = [create_retailer(session).id for _ in range(2)]

    def run_import(retailer_id):
        with runtime.open_transaction() as import_session:
            import_feed(import_session, import_session.get(Retailer, retailer_id), path)

    run_concurrently([partial(run_import, retailer_id) for retailer_id in retailer_ids])

    assert [product.offer_count for product in list_records(session, Product)] == [2]


def test_group_id_survives_new_source_retailer(session, retailer, other_retailer, import_items):
    import_items(retailer, build_item(gtin=GTIN))
    expected_group_id = get_product(session, "LAMP-1").variant_group_id
    import_items(retailer, build_item(id="RUG"))

    import_items(other_retailer, build_item(id="B", gtin=GTIN))

    assert get_product(session, "B").variant_group_id == expected_group_id


def test_feed_can_split_a_group(session, retailer, import_items):
    import_items(retailer, *(build_item(id=sku, item_group_id="B") for sku in "AB"))

    import_items(retailer, *(build_item(id=sku, item_group_id=sku) for sku in "AB"))

    assert len({product.variant_group_id for product in list_records(session, Product)}) == 2


def test_new_variant_takes_review_score_of_sibling(session, retailer, import_items):
    small, medium = (build_item(id=size, size=size) for size in "SM")
    import_items(retailer, small)
    sibling = get_product(session, "S")
    sibling.review_score, sibling.review_count = 4, 12

    import_items(retailer, small, medium)

    product = get_product(session, "M")
    assert (product.review_score, product.review_count) == (4, 12)
