"""Removes the quoted or forwarded thread from a plain-text body."""

import re

MAX_MARKER_LENGTH = 300
QUOTED_LINE = re.compile(r"\s*>")
HORIZONTAL_RULE = re.compile(r"\s*[-_=*]{8,}\s*$")
HELP_DESK_BANNER = re.compile(r"(?:reply|answer|respond|type|write).{0,30} above this line", re.I)
THREAD_SEPARATOR = re.compile(
    r"[-_=* ]*(?:begin |your )?(?:original|forwarded|previous|reply) "
    r"(?:message|e-?mail|enquiry|request)(?: follows| was)?[-_=*: ]*$"
    r"|(?:your (?:message|e-?mail|enquiry)(?: to us)?|you (?:wrote|said|asked)):$"
    r"|[-_=* ]*(?:conversation|ticket|message) history[-_=*: ]*$"
    r"|\d{4}-\d\d-\d\d \d\d?:\d\d GMT[+-]",
    re.I,
)
ATTRIBUTION = re.compile(
    r"(?:(?=.*@).*|[\w .'-]{1,40} )(?:wrote|writes) ?:$"
    r"|(?:on|le|am|el|il|op) (?=.*\d).*(?:wrote|said|a écrit|schrieb|escribió|scritto|schreef)"
    r"|(?=.*\d:\d\d)(?=.*@).*> ?:$",
    re.I,
)
SENDER_FIELD = re.compile(r"\*?(?:from|de|da|von|van)\*? ?:", re.I)
HEADER_FIELD = re.compile(
    r"\*?(?:sent|date|to|cc|subject|reply-to|envoyé|objet|gesendet|betreff|data|oggetto|an?|à)"
    r"\*? ?:",
    re.I,
)
# A help desk lists a ticket's comments newest first, each under a line that ends with its time.
COMMENT_HEADING = re.compile(
    r"(?:.{1,80}, )?(?:\d\d? \w{3,9}|\w{3,9} \d\d?),? \d{4},? (?:at )?\d\d?:\d\d"
    r"(?: ?[ap]m)?(?: [a-z]{3,4}(?:[+-]\d+)?)?$",
    re.I,
)
AUTHOR_NAME = re.compile(r"(?:[A-Z][\w'-]{0,20}\b ?){0,4}(?:\(.{1,60}\))?")
DEVICE_SIGNATURE = re.compile(
    r"sent (?:from|via) (?:my|outlook|mail|yahoo)\b|get outlook for", re.I
)


def remove_quoted_text(text: str) -> str:
    """Return the sender's own words, whether they are above, below or between quoted lines."""
    lines = re.sub(r"\n{3,}", "\n\n", "\n".join(map(str.rstrip, text.splitlines()))).split("\n")
    own_lines: list[str] = []
    index = 0
    while index < len(lines):
        line = lines[index].strip()[:MAX_MARKER_LENGTH]
        if attribution_length := _count_attribution_lines(lines[index : index + 3]):
            index += attribution_length
            if not any(map(QUOTED_LINE.match, lines[index : index + 2])):
                break
            continue
        if _starts_thread(line, lines[index + 1 : index + 8]):
            break
        if COMMENT_HEADING.match(line):
            if not AUTHOR_NAME.fullmatch("\n".join(own_lines).strip()):
                break
            own_lines.clear()
        elif _is_own_line(line, is_first=not own_lines):
            own_lines.append(lines[index])
        index += 1

    while own_lines and (not own_lines[-1] or HORIZONTAL_RULE.match(own_lines[-1])):
        own_lines.pop()
    return "\n".join(own_lines)


def _count_attribution_lines(lines: list[str]) -> int:
    """Return how many of `lines` form an "On <date>, <name> wrote:" line, which clients wrap."""
    can_wrap = lines[0].lstrip().startswith("On ")
    for line_count in range(1, len(lines) + 1 if can_wrap else 2):
        last_line = lines[line_count - 1]
        if not last_line or QUOTED_LINE.match(last_line):
            break
        if line_count > 1 and last_line.startswith("On "):
            break
        candidate = " ".join(line.strip() for line in lines[:line_count])
        is_plausible = candidate.endswith(":") and len(candidate) <= MAX_MARKER_LENGTH
        if is_plausible and ATTRIBUTION.match(candidate):
            return line_count
    return 0


def _starts_thread(line: str, next_lines: list[str]) -> bool:
    if SENDER_FIELD.match(line):
        return any(HEADER_FIELD.match(next_line.strip()) for next_line in next_lines)
    return bool(THREAD_SEPARATOR.match(line))


def _is_own_line(line: str, *, is_first: bool) -> bool:
    if is_first and (not line or HORIZONTAL_RULE.match(line)):
        return False
    return not (
        QUOTED_LINE.match(line) or HELP_DESK_BANNER.search(line) or DEVICE_SIGNATURE.match(line)
    )
