"""Deals from invented providers, loaded through the production importer."""

from datetime import timedelta

from sqlalchemy.orm import Session

from tuppence.core.clock import get_today
from tuppence.deals.importer import import_deals

DEAL_LIFETIME = timedelta(days=180)
DEALS_TEMPLATE = """\
Provider,Plan,Sector,Monthly price,Term,Set-up cost,Yearly rise,Speed,Data,Expires
Larkfield Fibre,Full Fibre 150,broadband,27.00,18,0,0,150,,{expiry_date}
Larkfield Fibre,Full Fibre 500,broadband,35.00,18,0,0,500,,{expiry_date}
Tidewave,Superfast 200,broadband,25.00,24,30.00,4.00,200,,{expiry_date}
Tidewave,Essential 67,broadband,22.00,24,0,3.00,67,,{expiry_date}
Copperleaf,Home 150,broadband,29.00,12,15.00,0,150,,{expiry_date}
Copperleaf,Gigabit,broadband,44.00,24,0,3.00,900,,{expiry_date}
Pipit Mobile,SIM only 10 GB,mobile,7.00,1,0,0,,10,{expiry_date}
Pipit Mobile,SIM only 50 GB,mobile,12.00,12,0,0,,50,{expiry_date}
Marram Mobile,SIM only 120 GB,mobile,15.00,12,0,1.50,,120,{expiry_date}
Marram Mobile,SIM only Unlimited,mobile,19.00,24,0,1.50,,unlimited,{expiry_date}
Lanternbox,Entertainment,tv,18.00,12,20.00,0,,,{expiry_date}
Tidewave,TV Essentials,tv,20.00,18,0,2.00,,,{expiry_date}
Ironbark Gyms,Anytime,gym,22.99,12,10.00,0,,,{expiry_date}
"""


def seed_deals(session: Session) -> None:
    content = DEALS_TEMPLATE.format(expiry_date=get_today() + DEAL_LIFETIME)
    report = import_deals(session, content.encode())
    if reason := report.failure_reason or report.first_rejections:
        raise ValueError(f"demo deals did not import in full: {reason}")
