import re
import unicodedata

_COMBINING_MARK_PATTERN = re.compile(r"[\u0300-\u036f]")


def remove_accents(text: str) -> str:
    return _COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text))
