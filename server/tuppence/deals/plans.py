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

_NUMBER = r"(?<![\d.,£])(\d{1,4}(?:\.\d+)?)"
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
    if match := _MEGABIT_PATTERN.search(text) or _SPEED_TIER_PATTERN.search(text):
        return ceil(Decimal(match[1]))
    if match := _GIGABIT_PATTERN.search(text):
        return ceil(Decimal(match[1]) * MBPS_PER_GBPS)
    return None


def parse_data_gb(text: str) -> int | None:
    if match := _GIGABYTE_PATTERN.search(text):
        return ceil(Decimal(match[1]))
    return UNLIMITED_DATA_GB if _UNLIMITED_PATTERN.search(text) else None
