"""Extracts what someone is fond of."""

from tuppence.assistant.parsing.lists import extract_lists
from tuppence.assistant.parsing.patterns import compile_phrases
from tuppence.assistant.parsing.tokens import is_content

_HOBBIES_BY_PERSON = {
    "baker": "baking",
    "cook": "cooking",
    "cyclist": "cycling",
    "gamer": "gaming",
    "gardener": "gardening",
    "golfer": "golf",
    "hiker": "hiking",
    "knitter": "knitting",
    "reader": "reading",
    "runner": "running",
    "swimmer": "swimming",
    "walker": "walking",
}
_CUE_PATTERN = compile_phrases(
    r"loves|luvs|likes|adores|enjoys|collects|(?<=he )plays",
    r"(?:they|who|both) (?:love|like|enjoy)",
    r"(?:is|are|s|re|hes|shes|really|very|well|mostly|big|massively) into|^into",
    r"(?:keen|big|mad) on|(?:mad|crazy|potty|passionate) (?:about|for)",
    r"interested in|fan of|obsessed with|fond of",
)
# Each alternative captures the interest in its only group.
_ENTHUSIAST_PATTERN = compile_phrases(
    r"([a-z]+)[ -](?:lovers?|enthusiast|addict|fanatic|nut|buff|nerd|geek|snob|mad|obsessed"
    r"|drinker|person)(?! (?:about|on|with|for))",
    r"(?:keen|avid) (?!on\b)([a-z]+)",
    rf"(?:s?he|who)(?:'?s| is) an? (?:big |real |bit of a )?({'|'.join(_HOBBIES_BY_PERSON)})",
)


def extract_interests(text: str) -> tuple[list[str], str]:
    items, text = extract_lists(text, _CUE_PATTERN)
    words = ("".join(groups) for groups in _ENTHUSIAST_PATTERN.findall(text))
    return [*items, *filter(is_content, words)], _ENTHUSIAST_PATTERN.sub(",", text)


def normalize_interest(interest: str) -> str:
    """Return "golf" for "golfer"."""
    return _HOBBIES_BY_PERSON.get(interest, interest)
