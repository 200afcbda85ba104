"""Invented providers, whose mail the demo answers."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.catalog.models import Retailer
from tuppence.providers.models import DisputeScheme, Provider, Sector
from tuppence.providers.service import get_or_create_retailer_provider

DEMO_PROVIDERS = (
    ("brightline", "Brightline", Sector.BROADBAND, DisputeScheme.COMMUNICATIONS_OMBUDSMAN),
    ("kestrel-mobile", "Kestrel Mobile", Sector.MOBILE, DisputeScheme.COMMUNICATIONS_OMBUDSMAN),
    ("vista-tv", "Vista TV", Sector.TV, DisputeScheme.CISAS),
    ("reelhouse", "Reelhouse", Sector.STREAMING, None),
    ("pulse-fitness", "Pulse Fitness", Sector.GYM, None),
    ("westmere-energy", "Westmere Energy", Sector.ENERGY, DisputeScheme.ENERGY_OMBUDSMAN),
)


def seed_providers(session: Session) -> None:
    for slug, name, sector, dispute_scheme in DEMO_PROVIDERS:
        provider = Provider(name=name, sector=sector, dispute_scheme=dispute_scheme)
        _set_contact_details(provider, slug)
        session.add(provider)
    for retailer in session.scalars(select(Retailer)).all():
        _set_contact_details(get_or_create_retailer_provider(session, retailer), retailer.slug)


def get_demo_provider(session: Session, slug: str) -> Provider:
    return session.scalars(select(Provider).filter_by(slug=slug)).one()


def _set_contact_details(provider: Provider, slug: str) -> None:
    provider.slug = slug
    provider.contact_email = f"help@{slug}.example"
    provider.reply_domains = [f"{slug}.example"]
