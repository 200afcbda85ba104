import gzip

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.feeds import GTIN, build_item, write_feed
from tuppence.catalog.feeds import FeedError, FeedRow, FeedRowError, parse_feed

NAMESPACE = 'xmlns:g="http://base.google.com/ns/1.0"'
GOOGLE_FIELDS = """
    <g:shipping><g:country>GB</g:country><g:price>4.95 GBP</g:price></g:shipping>
    <g:id>A1</g:id><g:price>40.00 GBP</g:price><g:availability>in stock</g:availability>"""
RSS = f"""<?xml version="1.0"?>
<rss {NAMESPACE}><channel><title>Shop</title><item>
    <title><![CDATA[Café lamp]]></title><link>https://shop.example/a</link>{GOOGLE_FIELDS}
</item></channel></rss>"""
ATOM = f"""<feed xmlns="http://www.w3.org/2005/Atom" {NAMESPACE}><entry>
    <id>tag:shop.example,2026:1</id><title>Café lamp</title>
    <link rel="enclosure" href="https://shop.example/a.jpg"/><link href="https://shop.example/a"/>
    {GOOGLE_FIELDS}
</entry></feed>"""
HEADER = "id,title,link,price,availability,shipping(country:price)\n"
ROW = "A1,Café lamp,https://shop.example/a,40.00 GBP,in_stock,GB:4.95 GBP\n"
CSV = HEADER + ROW
AWIN_ITEM = {
    "aw_deep_link": "https://tracker.example/click",
    "product_name": "Café lamp",
    "merchant_product_id": "A1",
    "search_price": "40.00",
    "rrp_price": "60.00",
    "currency": "GBP",
    "delivery_cost": "4.95",
    "merchant_deep_link": "https://shop.example/a",
}
AWIN = f"{','.join(AWIN_ITEM)}\n{','.join(AWIN_ITEM.values())}\n"
EQUIVALENT_FEEDS = {
    "rss": RSS,
    "rss_after_blank_line": f"\n{RSS}",
    "rss_latin_1": RSS.replace("?>", ' encoding="ISO-8859-1"?>').encode("latin-1"),
    "rss_utf_16": RSS.encode("utf-16"),
    "rss_byte_order_mark": RSS.encode("utf-8-sig"),
    "rss_gzip": gzip.compress(RSS.encode()),
    "atom": ATOM,
    "csv": CSV,
    "tsv": CSV.replace(",", "\t"),
    "semicolons": CSV.replace(",", ";"),
    "crlf": CSV.replace("\n", "\r\n"),
    "cr": CSV.replace("\n", "\r"),
    "no_final_newline": CSV.rstrip(),
    "byte_order_mark": CSV.encode("utf-8-sig"),
    "upper_case_header": HEADER.upper() + ROW,
    "title_and_empty_rows": f"Product export\n\n{HEADER},,,,,\n{ROW}\n",
    "awin": AWIN,
    "awin_pipes_gzip": gzip.compress(AWIN.replace(",", "|").encode()),
}


@pytest.mark.parametrize("name", EQUIVALENT_FEEDS)
def test_each_format_gives_the_same_row(parse_content, name):
    [row] = parse_content(EQUIVALENT_FEEDS[name])

    assert (row.sku, row.title, row.url) == ("A1", "Café lamp", "https://shop.example/a")
    assert (row.price_pence, row.delivery_pence, row.in_stock) == (4000, 495, True)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param("", "file is empty", id="empty"),
        pytest.param(RSS[:-10], "XML is truncated", id="xml"),
        pytest.param(gzip.compress(CSV.encode())[:-10], "gzip data is truncated", id="gzip"),
        pytest.param(CSV + "A2,Ru", "truncated within the row at line 3", id="row"),
        pytest.param(CSV + 'A2,"Rug\n', "truncated in the quotes at line 3", id="quotes"),
        pytest.param("name,cost\nLamp,4\n", "expected the columns title and price", id="header"),
        pytest.param(CSV.encode("cp1252"), "save it as UTF-8", id="encoding"),
        pytest.param(CSV + "x" * 1_000_001, "line 3 exceeds", id="line_length"),
    ],
)
def test_broken_file_raises_error_naming_cause(parse_content, content, expected_message):
    with pytest.raises(FeedError, match=expected_message):
        parse_content(content)


@pytest.mark.parametrize("title", ["Lamp, oak", '"Oak" lamp'])
def test_malformed_csv_row_is_rejected_and_next_is_read(parse_content, title):
    rows = parse_content(HEADER + ROW.replace("Café lamp", title) + ROW)

    assert [(type(row), row.line_number) for row in rows] == [(FeedRowError, 2), (FeedRow, 3)]


@pytest.mark.parametrize("titles", [['"Oak" lamp', "Pan"], ['"Oak', "Pan"], ['"Oak', 'Pan 12"']])
def test_unquoted_tsv_keeps_quotation_marks(parse_content, titles):
    content = HEADER + "".join(ROW.replace("Café lamp", title) for title in titles)

    assert [row.title for row in parse_content(content.replace(",", "\t"))] == titles


def test_external_entity_is_not_expanded(parse_content, tmp_path):
    path = tmp_path / "private.txt"
    path.write_text("private content")
    doctype = f'<!DOCTYPE feed [<!ENTITY file SYSTEM "{path.as_uri()}">]>'

    [row] = parse_content(doctype + ATOM.replace("Café lamp", "Lamp &file;"))

    assert "private content" not in row.title


def test_xml_product_details_become_attributes(parse_content):
    detail = """<g:product_detail><g:attribute_name>Height</g:attribute_name>
        <g:attribute_value>45 cm</g:attribute_value></g:product_detail>"""

    [row] = parse_content(RSS.replace("</item>", f"{detail}</item>"))

    assert row.attributes == {"Height": "45 cm"}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"in_stock": "0"}, False),
        ({"in_stock": "1", "stock_quantity": "0"}, True),
        ({"stock_status": "Out of stock"}, False),
        ({"stock_quantity": "0"}, False),
        ({"in_stock": "1", "is_for_sale": "0"}, False),
        ({"in_stock": "1", "pre_order": "1"}, False),
    ],
)
def test_awin_stock_comes_from_the_first_column_that_states_it(tmp_path, fields, expected):
    [row] = parse_feed(write_feed(tmp_path, [AWIN_ITEM | fields]))

    assert row.in_stock is expected


def test_awin_identity_columns_are_mapped(tmp_path):
    fields = {"product_GTIN": "0", "ean": GTIN, "Fashion:size": "38", "brand_name": "Alder"}

    [row] = parse_feed(write_feed(tmp_path, [AWIN_ITEM | fields]))

    assert (row.gtin, row.size, row.brand) == (f"0{GTIN}", "38", "Alder")


@pytest.mark.parametrize(
    "fields", [{"currency": "EUR"}, {"currency": "", "display_price": "EUR40"}]
)
def test_awin_row_in_another_currency_is_rejected(tmp_path, fields):
    [error] = parse_feed(write_feed(tmp_path, [AWIN_ITEM | fields]))

    assert "must be GBP, got EUR" in error.reason


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(
    name=st.sampled_from(
        [*build_item(), "shipping", "product_detail", "gtin", "multipack", "size"]
    ),
    value=st.text(),
)
def test_any_field_value_gives_a_row_or_a_row_error(parse_item, name, value):
    assert isinstance(parse_item(**{name: value}), FeedRow | FeedRowError)
