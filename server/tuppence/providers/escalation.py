"""The dispute schemes, and how long a complaint must run before each accepts it."""

from dataclasses import dataclass

from tuppence.providers.models import DisputeScheme, Provider

# Ofcom's rule since 8 April 2026.
TELECOMS_WAITING_DAYS = 6 * 7
STANDARD_WAITING_DAYS = 8 * 7


@dataclass(frozen=True)
class EscalationRoute:
    scheme: DisputeScheme
    name: str
    website_url: str
    # Counted from the first complaint. A deadlock letter or a final response ends the wait.
    waiting_days: int


_ROUTES = (
    EscalationRoute(
        DisputeScheme.COMMUNICATIONS_OMBUDSMAN,
        "the Communications Ombudsman",
        "https://www.commsombudsman.org",
        TELECOMS_WAITING_DAYS,
    ),
    EscalationRoute(
        DisputeScheme.CISAS, "CISAS", "https://www.cedr.com/consumer/cisas", TELECOMS_WAITING_DAYS
    ),
    EscalationRoute(
        DisputeScheme.ENERGY_OMBUDSMAN,
        "the Energy Ombudsman",
        "https://www.energyombudsman.org",
        STANDARD_WAITING_DAYS,
    ),
    EscalationRoute(
        DisputeScheme.FINANCIAL_OMBUDSMAN,
        "the Financial Ombudsman Service",
        "https://www.financial-ombudsman.org.uk",
        STANDARD_WAITING_DAYS,
    ),
    # CCW sets no period. The standard one leaves time for the company's two complaint stages.
    EscalationRoute(
        DisputeScheme.CCW,
        "the Consumer Council for Water",
        "https://www.ccw.org.uk",
        STANDARD_WAITING_DAYS,
    ),
)
ROUTES_BY_SCHEME = {route.scheme: route for route in _ROUTES}


def get_escalation_route(provider: Provider) -> EscalationRoute | None:
    return ROUTES_BY_SCHEME[provider.dispute_scheme] if provider.dispute_scheme else None
