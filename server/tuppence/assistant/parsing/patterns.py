import re


def join_alternatives(*patterns: str) -> str:
    """Return a non-capturing group that tries `patterns` in order."""
    return f"(?:{'|'.join(patterns)})"


def compile_alternatives(*patterns: str) -> re.Pattern[str]:
    return re.compile(join_alternatives(*patterns))


def compile_phrases(*patterns: str) -> re.Pattern[str]:
    """Like `compile_alternatives`, but a match starts and ends at a word boundary."""
    return re.compile(rf"\b{join_alternatives(*patterns)}\b")
