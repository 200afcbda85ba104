"""The demo retailers, with the address of their sites and the location of their data."""

from dataclasses import dataclass
from pathlib import Path

from dev.settings import DevelopmentSettings
from tuppence.catalog.models import CheckoutRoute

SITES_URL = DevelopmentSettings().demo_sites_url
DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class DemoRetailer:
    slug: str
    name: str
    tagline: str
    accent_color: str
    checkout_route: CheckoutRoute
    delivery_pence: int
    free_delivery_threshold_pence: int | None
    delivery_working_days: int
    # Starts the retailer's order numbers, and its SKUs where the platform does not assign them.
    reference_prefix: str

    @property
    def website_url(self) -> str:
        return f"{SITES_URL}/{self.slug}"

    @property
    def feed_url(self) -> str:
        return f"{self.website_url}/feed.xml"


HARBOUR_HOME = DemoRetailer(
    slug="harbour-home",
    name="Harbour Home",
    tagline="Good things for every room",
    accent_color="#23406b",
    checkout_route=CheckoutRoute.SHOPIFY,
    delivery_pence=400,
    free_delivery_threshold_pence=7500,
    delivery_working_days=2,
    reference_prefix="HH",
)
NORTHLIGHT = DemoRetailer(
    slug="northlight",
    name="Northlight",
    tagline="Design for long evenings",
    accent_color="#9a3d1c",
    checkout_route=CheckoutRoute.WOOCOMMERCE,
    delivery_pence=495,
    free_delivery_threshold_pence=5000,
    delivery_working_days=4,
    reference_prefix="NL",
)
FETTLE = DemoRetailer(
    slug="fettle",
    name="Fettle",
    tagline="Well made and built to last",
    accent_color="#2f5d3a",
    checkout_route=CheckoutRoute.UCP,
    delivery_pence=350,
    free_delivery_threshold_pence=6000,
    delivery_working_days=3,
    reference_prefix="FT",
)
MARLOWE_AND_FINCH = DemoRetailer(
    slug="marlowe-and-finch",
    name="Marlowe & Finch",
    tagline="A small shop of favourite things",
    accent_color="#6b2345",
    checkout_route=CheckoutRoute.PRODUCT_PAGE,
    delivery_pence=295,
    free_delivery_threshold_pence=None,
    delivery_working_days=5,
    reference_prefix="MF",
)
PARCEL_LANE = DemoRetailer(
    slug="parcel-lane",
    name="Parcel Lane",
    tagline="Order today, unwrap tomorrow",
    accent_color="#4b35a8",
    checkout_route=CheckoutRoute.SHOPIFY,
    delivery_pence=450,
    free_delivery_threshold_pence=10000,
    delivery_working_days=1,
    reference_prefix="PL",
)

RETAILERS = [HARBOUR_HOME, NORTHLIGHT, FETTLE, MARLOWE_AND_FINCH, PARCEL_LANE]
