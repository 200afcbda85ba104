"""What a user should know about a sector before starting a task."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from typing import Literal

from tuppence.core.dates import format_long_date
from tuppence.providers.eligibility import is_claim_restricted
from tuppence.providers.escalation import ROUTES_BY_SCHEME
from tuppence.providers.models import DisputeScheme, Provider, Sector

TaskTypeName = Literal["bill", "cancellation", "dispute"]

# Ofgem bans exit fees in this last part of a fixed tariff.
ENERGY_FREE_EXIT_DAYS = 49
MINIMUM_TERM_SECTORS = (Sector.BROADBAND, Sector.MOBILE, Sector.TV, Sector.GYM, Sector.INSURANCE)


class AdviceKind(StrEnum):
    REGION_UNAVAILABLE = "region_unavailable"
    REGULATED_CLAIM = "regulated_claim"
    NO_SWITCHING = "no_switching"
    SWITCH_INSTEAD = "switch_instead"
    EXIT_FEE = "exit_fee"
    NO_EXIT_FEE = "no_exit_fee"


@dataclass(frozen=True)
class Advice:
    kind: AdviceKind
    title: str
    message: str
    url: str | None = None


WATER_ADVICE = Advice(
    AdviceKind.NO_SWITCHING,
    "You can’t switch water supplier",
    "Your address decides who supplies you. A meter or a social tariff could still cut the bill.",
)
SWITCHING_ADVICE_BY_SECTOR = {
    Sector.BROADBAND: Advice(
        AdviceKind.SWITCH_INSTEAD,
        "Switching? Don’t cancel first",
        "Contact only your new provider. They’ll end this contract, and you keep your line.",
    ),
    Sector.MOBILE: Advice(
        AdviceKind.SWITCH_INSTEAD,
        "Cancelling loses your number",
        "To keep it, text PAC to 65075 for free and give the code to your new network instead.",
    ),
}


def find_restriction(
    provider: Provider, task_type: TaskTypeName, *, is_fca_authorised: bool
) -> Advice | None:
    """Explain why `check_eligibility` would refuse this provider, if it would."""
    if not provider.is_uk:
        message = f"{provider.name} is outside the UK, and we can only take on UK companies."
        return Advice(AdviceKind.REGION_UNAVAILABLE, "Not available for your region", message)
    if task_type == "dispute" and is_claim_restricted(
        provider.sector, is_fca_authorised=is_fca_authorised
    ):
        route = ROUTES_BY_SCHEME[DisputeScheme.FINANCIAL_OMBUDSMAN]
        return Advice(
            AdviceKind.REGULATED_CLAIM,
            "We can’t claim from banks or insurers",
            f"You can do it for free. Complain to {provider.name}, then go to {route.name}"
            f" after their final response or {route.waiting_days // 7} weeks.",
            route.website_url,
        )
    return None


def list_sector_advice(
    sector: Sector, task_type: TaskTypeName, contract_end_date: date | None, today: date
) -> list[Advice]:
    if task_type == "dispute":
        return []
    if sector is Sector.WATER:
        return [WATER_ADVICE]

    advice = []
    if task_type == "cancellation" and sector in SWITCHING_ADVICE_BY_SECTOR:
        advice.append(SWITCHING_ADVICE_BY_SECTOR[sector])
    if sector is Sector.ENERGY:
        advice.append(_build_energy_advice(contract_end_date, today))
    elif contract_end_date or (task_type == "cancellation" and sector in MINIMUM_TERM_SECTORS):
        advice.append(_build_contract_advice(contract_end_date, today))
    return advice


def is_energy_exit_free(tariff_end_date: date, today: date) -> bool:
    return (tariff_end_date - today).days < ENERGY_FREE_EXIT_DAYS


def _build_contract_advice(end_date: date | None, today: date) -> Advice:
    if end_date is not None and end_date < today:
        message = "Unless it has renewed, you can leave or change plan without an exit fee."
        return Advice(AdviceKind.NO_EXIT_FEE, "Your contract has ended", message)
    period = f"before {format_long_date(end_date)}" if end_date else "during a minimum term"
    message = f"They may charge you for leaving {period}. Your contract says how much."
    return Advice(AdviceKind.EXIT_FEE, "Leaving early may cost a fee", message)


def _build_energy_advice(end_date: date | None, today: date) -> Advice:
    rule = f"There’s no exit fee once a fixed tariff reaches its last {ENERGY_FREE_EXIT_DAYS} days"
    if end_date is None:
        return Advice(AdviceKind.EXIT_FEE, "Leaving a fixed tariff may cost a fee", f"{rule}.")
    if is_energy_exit_free(end_date, today):
        return Advice(AdviceKind.NO_EXIT_FEE, "You can leave for free", f"{rule}.")
    # The end date is itself the last of those days.
    free_exit_date = end_date - timedelta(days=ENERGY_FREE_EXIT_DAYS - 1)
    message = f"{rule}. For you, that’s from {format_long_date(free_exit_date)}."
    return Advice(AdviceKind.EXIT_FEE, "Leaving now may cost a fee", message)
