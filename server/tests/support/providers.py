from datetime import timedelta
from uuid import uuid4

from tests.support.records import save_record
from tuppence.core.clock import get_today
from tuppence.deals.models import Deal
from tuppence.providers.models import Provider, Sector


def create_provider(session, **fields):
    defaults = {
        "name": "Brightline",
        "sector": Sector.BROADBAND,
        "contact_email": "help@brightline.example",
        "reply_domains": ["brightline.example"],
    }
    return save_record(session, Provider(**defaults | fields))


def create_deal(session, **fields):
    defaults = {
        "identity_key": uuid4().hex,
        "provider_name": "Larkfield Fibre",
        "plan_name": "Full Fibre 150",
        "sector": Sector.BROADBAND,
        "monthly_pence": 2700,
        "term_months": 18,
        "setup_pence": 0,
        "annual_rise_pence": 0,
        "speed_mbps": 150,
        "expiry_date": get_today() + timedelta(days=30),
    }
    return save_record(session, Deal(**defaults | fields))
