import re


def compile_phrases(*phrases: str) -> re.Pattern[str]:
    """Compile a case-insensitive pattern that matches any of `phrases`, never inside a word."""
    return re.compile(rf"(?<!\w)(?:{'|'.join(phrases)})(?!\w)", re.IGNORECASE)
