import pytest

from tests.support.catalog import create_retailer
from tests.support.feeds import build_item, write_feed
from tuppence.catalog.feeds import parse_feed
from tuppence.catalog.importer import import_feed


@pytest.fixture
def retailer(session):
    return create_retailer(session, delivery_pence=400)


@pytest.fixture
def other_retailer(session):
    return create_retailer(session, name="Northfield")


@pytest.fixture
def import_items(session, tmp_path):
    def import_items(retailer, *items, **options):
        report = import_feed(session, retailer, write_feed(tmp_path, items), **options)
        session.commit()
        return report

    return import_items


@pytest.fixture
def parse_item(tmp_path):
    def parse_item(now=None, **fields):
        [row] = parse_feed(write_feed(tmp_path, [build_item(**fields)]), now)
        return row

    return parse_item


@pytest.fixture
def parse_content(tmp_path):
    def parse_content(content):
        path = tmp_path / "feed"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return list(parse_feed(path))

    return parse_content
