"""Whether a user may start a money-saving task with a provider."""

from tuppence.core.errors import InvalidInputError
from tuppence.providers.models import Provider, Sector
from tuppence.users.postcodes import is_uk_postcode

# Pursuing a claim against these needs FCA authorisation (Regulated Activities Order arts 89F–89I).
REGULATED_SECTORS = frozenset({Sector.BANKING, Sector.INSURANCE})


def is_claim_restricted(sector: Sector, *, is_fca_authorised: bool) -> bool:
    return sector in REGULATED_SECTORS and not is_fca_authorised


def check_eligibility(
    postcode: str | None, provider: Provider, *, is_claim: bool, is_fca_authorised: bool
) -> None:
    if postcode is None or not is_uk_postcode(postcode):
        raise InvalidInputError("region_unavailable", "the default address has no UK postcode")
    if not provider.is_uk:
        raise InvalidInputError("region_unavailable", f"provider {provider.id} is outside the UK")
    if is_claim and is_claim_restricted(provider.sector, is_fca_authorised=is_fca_authorised):
        detail = f"a claim in sector {provider.sector} requires FCA_AUTHORISED=true"
        raise InvalidInputError("regulated_claim", detail)
