"""Creates, edits and lists retailers."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tuppence.catalog.feeds.values import parse_http_url
from tuppence.catalog.locks import lock_catalog, lock_rows
from tuppence.catalog.models import CheckoutRoute, FeedImport, Offer, Retailer
from tuppence.catalog.offers import refresh_product_summaries
from tuppence.core.errors import ConflictError, NotFoundError
from tuppence.core.schemas import Pence

MAX_DELIVERY_WORKING_DAYS = 120


def validate_http_url(text: str) -> str:
    url = parse_http_url(text)
    if url is None:
        raise ValueError("must be an http or https URL")
    return url


HttpUrlText = Annotated[str, AfterValidator(validate_http_url)]


class RetailerFields(BaseModel):
    # Errors omit their input, because `feed_url` can hold an API key.
    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True, str_strip_whitespace=True)

    slug: str = Field(pattern=r"^[a-z0-9]+([-_][a-z0-9]+)*$", max_length=60)
    name: str = Field(min_length=1, max_length=100)
    website_url: Annotated[HttpUrlText, AfterValidator(lambda url: url.rstrip("/"))]
    delivery_pence: Pence
    free_delivery_threshold_pence: Pence | None = None
    delivery_working_days: int = Field(ge=0, le=MAX_DELIVERY_WORKING_DAYS)
    checkout_route: CheckoutRoute = CheckoutRoute.PRODUCT_PAGE
    feed_url: HttpUrlText | None = None


def create_retailer(session: Session, **fields: object) -> Retailer:
    """`fields` are those of RetailerFields. An invalid one raises ValidationError."""
    retailer = Retailer(**RetailerFields.model_validate(fields).model_dump())
    if session.scalar(select(Retailer.id).filter_by(slug=retailer.slug)):
        raise ConflictError("retailer_exists", f"retailer {retailer.slug} exists already")
    session.add(retailer)
    session.flush()
    return retailer


def update_retailer(session: Session, retailer: Retailer, **changes: object) -> None:
    """Apply `changes`, which are fields of RetailerFields, and reprice what they affect."""
    lock_catalog(session)
    current = {name: getattr(retailer, name) for name in RetailerFields.model_fields}
    fields = RetailerFields.model_validate(current | changes)
    changed_names = {name for name, value in fields if value != current[name]}
    for name in changed_names:
        setattr(retailer, name, getattr(fields, name))
    if "feed_url" in changed_names:
        retailer.feed_refresh_enqueued_at = None
    session.flush()
    if changed_names & {"delivery_pence", "free_delivery_threshold_pence"}:
        apply_delivery_terms(session, retailer)


def apply_delivery_terms(session: Session, retailer: Retailer) -> None:
    is_retailer_offer = Offer.retailer_id == retailer.id
    lock_rows(session, Offer, is_retailer_offer)
    session.execute(
        update(Offer)
        .where(is_retailer_offer, Offer.uses_standard_delivery)
        .values(delivery_pence=retailer.delivery_pence)
    )
    refresh_product_summaries(
        session, select(Offer.product_id).where(is_retailer_offer).correlate(None)
    )


def get_retailer(session: Session, slug: str) -> Retailer:
    retailer = session.scalar(select(Retailer).filter_by(slug=slug))
    if retailer is None:
        raise NotFoundError("retailer", slug)
    return retailer


def list_retailers(session: Session) -> list[tuple[Retailer, FeedImport | None]]:
    """Return each retailer with its latest import, by name."""
    latest_import_id = (
        select(FeedImport.id)
        .where(FeedImport.retailer_id == Retailer.id)
        .order_by(FeedImport.created_at.desc())
        .limit(1)
        .correlate(Retailer)
        .scalar_subquery()
    )
    statement = (
        select(Retailer, FeedImport)
        .outerjoin_from(Retailer, FeedImport, FeedImport.id == latest_import_id)
        .order_by(Retailer.name)
    )
    return [(retailer, latest_import) for retailer, latest_import in session.execute(statement)]
