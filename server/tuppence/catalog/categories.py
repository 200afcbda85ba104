"""Reduces a feed's category paths to a department and a kind of product."""

import re
import tomllib
from functools import lru_cache
from importlib.resources import files

DEPARTMENTS = tomllib.loads(
    files("tuppence.catalog").joinpath("departments.toml").read_text(encoding="utf-8")
)
DEPARTMENTS_BY_KEYWORD: dict[str, str] = {
    keyword + suffix: name
    for name, department in DEPARTMENTS.items()
    for keyword in department["keywords"].split()
    for suffix in ("", "es" if keyword.endswith(("s", "ch")) else "s")
}
DEPARTMENTS_BY_GOOGLE_ID: dict[str, str] = {
    str(google_id): name
    for name, department in DEPARTMENTS.items()
    for google_id in department["google_ids"]
}
# Google's taxonomy and shops' breadcrumbs both put other departments under this one.
PARENT_DEPARTMENT = "Home"
DEFAULT_DEPARTMENT = "Other"

PATH_SEPARATOR_PATTERN = re.compile(r"[>|»]| / ")
PROMOTIONAL_SEGMENT_PATTERN = re.compile(
    r"\d*|sale|clearance|offers|new(?: in| arrivals)?|best ?sellers|(?:shop |view )?all|other"
    r"|(?:all )?products|uncategori[sz]ed|default category|simple|variable|n/a",
    re.IGNORECASE,
)
TITLE_QUALIFIER_PATTERN = re.compile(r",| (?:[-–|]|with|for|in) ", re.IGNORECASE)


def derive_department(google_product_category: str, product_type: str, title: str) -> str:
    return (
        find_stated_department(google_product_category, product_type)
        or next(filter(None, map(find_department, TITLE_QUALIFIER_PATTERN.split(title))), None)
        or DEFAULT_DEPARTMENT
    )


@lru_cache(maxsize=4096)
def derive_product_type(google_product_category: str, product_type: str) -> str:
    """Return the most specific segment of the retailer's path, or else of Google's."""
    segments = split_path(product_type) or split_path(google_product_category) or [""]
    return segments[-1][:1].upper() + segments[-1][1:]


@lru_cache(maxsize=4096)
def find_stated_department(google_product_category: str, product_type: str) -> str | None:
    segments = split_path(product_type)
    if len(segments) == 2 and segments[0] in DEPARTMENTS:
        return segments[0]
    return (
        find_path_department(split_path(google_product_category))
        or find_path_department(segments)
        or DEPARTMENTS_BY_GOOGLE_ID.get(google_product_category)
    )


def split_path(path: str) -> list[str]:
    segments = (segment.strip() for segment in PATH_SEPARATOR_PATTERN.split(path))
    return [segment for segment in segments if not PROMOTIONAL_SEGMENT_PATTERN.fullmatch(segment)]


def find_path_department(segments: list[str]) -> str | None:
    """The broadest segment decides, so that "Pet Supplies > Beds" is not furniture."""
    departments = filter(None, map(find_department, segments))
    return min(departments, key=lambda name: name == PARENT_DEPARTMENT, default=None)


def find_department(phrase: str) -> str | None:
    """The last keyword decides, since it is the head noun: a table lamp is not a table."""
    words = re.findall(r"\w+", phrase.lower())
    for end_index in range(len(words), 0, -1):
        for start_index in range(max(end_index - 3, 0), end_index):
            if department := DEPARTMENTS_BY_KEYWORD.get("-".join(words[start_index:end_index])):
                return department
    return None
