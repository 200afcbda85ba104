import json
from uuid import uuid4

import httpx2

from tests.support.basket import add_new_offer, get_basket
from tests.support.jobs import run_due_jobs
from tests.support.records import list_records
from tuppence.fees.models import FeeCharge


def approve_basket(client, *, total_pence=None, key=None, **fields):
    """Approve `total_pence`, which defaults to the basket's current total."""
    if total_pence is None:
        total_pence = get_basket(client)["totalPence"]
    return client.post(
        "/checkouts/prepare",
        json={"approvedTotalPence": total_pence, **fields},
        headers={"Idempotency-Key": key or str(uuid4())},
    )


def list_checkouts(client):
    return client.get("/checkouts").json()["items"]


def prepare_checkouts(client, runtime, **options):
    """Approve the basket, run the worker and return the new checkouts in the basket's order."""
    approval = approve_basket(client, **options).raise_for_status().json()
    run_due_jobs(runtime)
    return list_checkouts(client)[: len(approval["checkoutIds"])]


def create_ready_checkouts(client, session, runtime, *subtotals_pence):
    for subtotal_pence in subtotals_pence:
        add_new_offer(client, session, price_pence=subtotal_pence)
    return prepare_checkouts(client, runtime)


def report_failure(client, checkout, reason="sold_out", **fields):
    return client.post(f"/checkouts/{checkout['id']}/failure", json={"reason": reason, **fields})


def record_payment(client, checkout, **fields):
    return client.post(f"/checkouts/{checkout['id']}/payment", json=fields)


def remove_checkout(client, checkout):
    return client.delete(f"/checkouts/{checkout['id']}")


def list_fee_amounts(session, **filters):
    charges = sorted(list_records(session, FeeCharge, **filters), key=lambda row: row.created_at)
    return [charge.amount_pence for charge in charges]


def build_product_page(offer, price):
    product = {
        "@context": "https://schema.org",
        "@type": "Product",
        "sku": offer.sku,
        "offers": {
            "@type": "Offer",
            "price": price,
            "priceCurrency": "GBP",
            "availability": "https://schema.org/InStock",
        },
    }
    return httpx2.Response(
        200, html=f'<script type="application/ld+json">{json.dumps(product)}</script>'
    )
