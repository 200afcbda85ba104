from datetime import date, timedelta

import pytest

from tuppence.core.errors import ApiError
from tuppence.providers.advice import list_sector_advice
from tuppence.providers.eligibility import check_eligibility
from tuppence.providers.escalation import get_escalation_route
from tuppence.providers.models import DisputeScheme, Provider, Sector

TODAY = date(2027, 1, 10)


def get_refusal_code(
    postcode="BS1 4DJ", sector=Sector.BROADBAND, is_uk=True, is_claim=True, is_fca_authorised=False
):
    provider = Provider(sector=sector, is_uk=is_uk)
    try:
        check_eligibility(
            postcode, provider, is_claim=is_claim, is_fca_authorised=is_fca_authorised
        )
    except ApiError as error:
        return error.code
    return None


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        ({"postcode": "BT1 5GS"}, None),
        ({"postcode": "JE2 3AB"}, "region_unavailable"),
        ({"postcode": "GX11 1AA"}, "region_unavailable"),
        ({"postcode": None}, "region_unavailable"),
        ({"is_uk": False}, "region_unavailable"),
        ({"sector": Sector.BANKING}, "regulated_claim"),
        ({"sector": Sector.INSURANCE}, "regulated_claim"),
        ({"sector": Sector.INSURANCE, "is_claim": False}, None),
        ({"sector": Sector.BANKING, "is_fca_authorised": True}, None),
    ],
)
def test_check_eligibility_applies_region_and_fca_rules(arguments, expected):
    assert get_refusal_code(**arguments) == expected


@pytest.mark.parametrize(
    ("scheme", "expected_days"),
    [
        (DisputeScheme.COMMUNICATIONS_OMBUDSMAN, 42),
        (DisputeScheme.CISAS, 42),
        (DisputeScheme.ENERGY_OMBUDSMAN, 56),
        (DisputeScheme.FINANCIAL_OMBUDSMAN, 56),
        (DisputeScheme.CCW, 56),
    ],
)
def test_escalation_route_has_the_waiting_period_of_its_scheme(scheme, expected_days):
    assert get_escalation_route(Provider(dispute_scheme=scheme)).waiting_days == expected_days


def test_provider_without_a_scheme_has_no_escalation_route():
    assert get_escalation_route(Provider()) is None


@pytest.mark.parametrize(
    ("sector", "task_type", "remaining_days", "expected_kinds"),
    [
        (Sector.WATER, "bill", None, ["no_switching"]),
        (Sector.WATER, "dispute", None, []),
        (Sector.BROADBAND, "bill", None, []),
        (Sector.BROADBAND, "bill", 0, ["exit_fee"]),
        (Sector.BROADBAND, "bill", -1, ["no_exit_fee"]),
        (Sector.BROADBAND, "cancellation", None, ["switch_instead", "exit_fee"]),
        (Sector.MOBILE, "cancellation", -1, ["switch_instead", "no_exit_fee"]),
        (Sector.GYM, "cancellation", None, ["exit_fee"]),
        (Sector.STREAMING, "cancellation", None, []),
        (Sector.ENERGY, "bill", None, ["exit_fee"]),
        (Sector.ENERGY, "bill", 49, ["exit_fee"]),
        (Sector.ENERGY, "bill", 48, ["no_exit_fee"]),
    ],
)
def test_advice_fits_the_sector_and_contract(sector, task_type, remaining_days, expected_kinds):
    end_date = None if remaining_days is None else TODAY + timedelta(days=remaining_days)

    advice = list_sector_advice(sector, task_type, end_date, TODAY)

    assert [item.kind for item in advice] == expected_kinds


def test_energy_advice_names_the_first_day_without_an_exit_fee():
    [advice] = list_sector_advice(Sector.ENERGY, "bill", date(2027, 6, 30), TODAY)

    assert "from 13 May 2027" in advice.message
