from uuid import uuid4

from tests.support.records import save_record
from tuppence.core.clock import get_now
from tuppence.reviews.models import Review

GTIN = "05012345678900"


def build_review_xml(
    review_id="r1",
    *,
    overall='<overall min="1" max="5">5</overall>',
    timestamp="2026-11-02T09:30:00Z",
    name="<name>Priya</name>",
    content="Lovely warm light.",
    product_ids=f"<gtins><gtin>{GTIN}</gtin></gtins>",
    product_url="https://elsewhere.example/lamp",
    extra_xml="",
):
    return (
        f"<review><review_id>{review_id}</review_id><reviewer>{name}</reviewer>"
        f"<review_timestamp>{timestamp}</review_timestamp><content>{content}</content>"
        f"<ratings>{overall}</ratings><products><product><product_ids>{product_ids}</product_ids>"
        f"<product_url>{product_url}</product_url></product></products>{extra_xml}</review>"
    )


def write_review_feed(directory, *reviews, publisher="Owner Voices"):
    """Write a feed whose first review is on line 2."""
    path = directory / "reviews.xml"
    header = f"<feed><version>2.3</version><publisher><name>{publisher}</name></publisher><reviews>"
    path.write_text("\n".join([header, *reviews, "</reviews></feed>"]))
    return path


def create_review(session, product, **fields):
    defaults = {
        "publisher": "Owner Voices",
        "external_id": uuid4().hex,
        "author_name": "Priya",
        "written_at": get_now(),
        "rating": 5,
        "title": "",
        "content": "",
        "pros": [],
        "cons": [],
    }
    return save_record(session, Review(product_id=product.id, **defaults | fields))
