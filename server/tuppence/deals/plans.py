"""The plan that a user has now, and what makes a deal like-for-like with it."""

import re
from dataclasses import dataclass
from decimal import Decimal
from math import ceil

from tuppence.providers.models import Sector

# Above every metered allowance, so that "at least as much data" stays one comparison.
UNLIMITED_DATA_GB = 10_000
MBPS_PER_GBPS = 1000
# In other sectors the price depends on the household, so a list price compares with nothing.
COMPARABLE_SECTORS = (Sector.BROADBAND, Sector.MOBILE, Sector.TV, Sector.STREAMING, Sector.GYM)

_NUMBER = r"(?<![\d.,£])(\d,\d{3}|\d{1,4}(?:\.\d+)?)"
_MEGABIT_PATTERN = re.compile(rf"{_NUMBER}\s*(?:mbps|mbit|mb|meg)\b", re.IGNORECASE)
_GIGABIT_PATTERN = re.compile(rf"{_NUMBER}\s*(?:gbps|gbit|gb|gig)\b", re.IGNORECASE)
# "Full Fibre 150" and "M250" name their speed. "Fibre 2" and "Fibre 24 months" do not.
_SPEED_TIER_PATTERN = re.compile(r"\b(?:fibre\s*|m)([1-9]\d{1,3})\b(?![ -]?mo|\.\d)", re.IGNORECASE)
_GIGABYTE_PATTERN = re.compile(rf"{_NUMBER}\s*gb\b", re.IGNORECASE)
_UNLIMITED_PATTERN = re.compile(r"\bunlimited\b(?!\s+(?:uk\s+)?(?:min|call|text))", re.IGNORECASE)


@dataclass(frozen=True)
class CurrentPlan:
    sector: Sector
    monthly_cost_pence: int
    name: str | None = None
    speed_mbps: int | None = None
    data_gb: int | None = None

    def resolve_speed_mbps(self) -> int | None:
        if self.sector is not Sector.BROADBAND:
            return None
        return self.speed_mbps or parse_speed_mbps(self.name or "")

    def resolve_data_gb(self) -> int | None:
        if self.sector is not Sector.MOBILE:
            return None
        return self.data_gb or parse_data_gb(self.name or "")


def parse_speed_mbps(text: str) -> int | None:
    return (
        _find_quantity(_MEGABIT_PATTERN, text)
        or _find_quantity(_GIGABIT_PATTERN, text, MBPS_PER_GBPS)
        or _find_quantity(_SPEED_TIER_PATTERN, text)
    )


def parse_data_gb(text: str) -> int | None:
    if _UNLIMITED_PATTERN.search(text):
        return UNLIMITED_DATA_GB
    return _find_quantity(_GIGABYTE_PATTERN, text)


def _find_quantity(pattern: re.Pattern[str], text: str, multiplier: int = 1) -> int | None:
    match = pattern.search(text)
    return ceil(Decimal(match[1].replace(",", "")) * multiplier) if match else None
