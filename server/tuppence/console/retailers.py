from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tuppence.catalog.models import Retailer
from tuppence.catalog.retailers import list_retailers
from tuppence.console.schemas import FeedImportView, OperatorRetailerView, ProviderFields
from tuppence.providers.models import Provider
from tuppence.providers.service import get_or_create_retailer_provider


def create_missing_providers(session: Session) -> None:
    """Lets an operator enter a new retailer's address before its first dispute."""
    statement = select(Retailer).where(~exists().where(Provider.retailer_id == Retailer.id))
    for retailer in session.scalars(statement.order_by(Retailer.id)).all():
        get_or_create_retailer_provider(session, retailer)


def list_retailer_views(session: Session) -> list[OperatorRetailerView]:
    rows = list_retailers(session)
    create_missing_providers(session)
    providers = session.scalars(select(Provider).where(Provider.retailer_id.is_not(None)))
    providers_by_retailer_id = {provider.retailer_id: provider for provider in providers}
    return [
        OperatorRetailerView(
            id=retailer.id,
            name=retailer.name,
            website_url=retailer.website_url,
            checkout_route=retailer.checkout_route,
            has_scheduled_feed=retailer.feed_url is not None,
            provider=ProviderFields.model_validate(providers_by_retailer_id[retailer.id]),
            last_import=FeedImportView.model_validate(last_import) if last_import else None,
        )
        for retailer, last_import in rows
    ]
