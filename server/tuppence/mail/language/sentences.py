"""Splits a reply into normalized sentences and clauses, apart from its footer."""

import re
from dataclasses import dataclass

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.normalization import normalize_text

GREETING = re.compile(r"(?:dear|hi|hello|hey|good \w+)\b[\w .'/-]{0,30}[,!]?$", re.IGNORECASE)
SIGN_OFF = re.compile(
    r"(?:(?:with )?(?:kind(?:est)?|best|warm(?:est)?) (?:regards|wishes)|regards|best|cheers"
    r"|(?:many )?thanks(?: again)?|thank you|all the best|(?:yours )?(?:sincerely|faithfully)|--)"
    r"[,.!]?$",
    re.IGNORECASE,
)
# "Priya", "Thanks, Jo", "The Larkwave team", "Customer Care | Larkwave"
SIGNATURE = re.compile(r"(?:(?:[A-Z][a-z'-]*|regards|wishes|team|&)(?:[ ,|-]+|$)){1,8}")
# After a sign-off, a paragraph is the writer's own if it is marked so, personal or about the case.
POSTSCRIPT = compile_phrases(
    r"^(?:p\.?s|n\.?b|update|edit|correction|important|just|only|no|not|but|however)",
    r"i|me|my|oops|sorry|apologies|actually|the above|withdrawn",
    r"(?:your|the|this) (?:refund|replacement|cancellation|discount|money)(?! polic)",
)
LIST_ITEM = re.compile(r"(?:[-*•]|\d\d?[.)]) ")
TABLE_ROW = re.compile(r"[A-Z][\w ()/-]{1,30}(?::\s|\t| {2})\s*\S.{0,30}$")
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])(?<!\.\.) ")
CLAUSE_BOUNDARY = re.compile(
    # A dash or a subordinating conjunction.
    r"; | - |,? (?=(?:but|so|although|though|however|because|whereas) )"
    # A comma, "and" or "as" before a new subject.
    r"|, (?=(?:and|as|which|i|we|it|you|your|the|a) )"
    r"| (?=(?:and|as) (?:i|we|it|you|your|there|no|nothing|have also|also) )"
    r"| (?=and (?:the|an?|our|my) (?:[\w£]+ ){1,4}(?:is|are|has|have|was|will|should) )"
)
LEGAL_NOTICE = re.compile(
    r"disclaimer|(?:this|the) [^.]{0,30}(?:email|message)[^.]{0,50} confidential"
)
# Sentences that say nothing about this case, but use the words of those that do.
BOILERPLATE = compile_phrases(
    r"(?:email|message)\b.{0,40} confidential|intended recipient|capable of acceptance",
    r"received this (?:email |message )?in error|registered (?:in england|office)",
    r"refer a friend|unsubscribe|how did we do|anything else (?:i|we|you|that)|need anything else",
    r"^(?!.*\b(?:refund|money|replacement|cancellation|discount)).*(?:survey|feedback|trustpilot)",
    r"^(?:if|should) you\b.{0,40}(?:com(?:e|ing) back|re-?join|change your mind|return to us)\w*",
)
# "If you have any questions, let us know" is neither a condition nor a request.
CONTACT_US = (
    r"(?:please |just |do |feel free to |do not hesitate to )*"
    r"(?:let (?:me|us) know|get (?:back )?in touch|contact (?:me|us)|shout|reply|call us|quote)"
)
CONTINGENCY = (
    r"(?:if|should) (?:you (?:have|need) (?:any|further|more|help)\w*"
    r"|you (?:do not|cannot|have not) (?:see|seen|receive|received) (?:it|the money)"
    r"|(?:it|the \w+) (?:does|has|have|is) not (?:arrive|appear|show|land|there|turn|reach)\w*"
    r"|you (?:remain|are(?: still)?) (?:unhappy|dissatisfied)|there are any (?:problems|issues)"
    r"|(?:it|the (?:first|original))(?: \w+){0,2} turns? up)"
)
COURTESY = compile_phrases(
    rf"(?:{CONTACT_US} )?{CONTINGENCY}[^,.;]{{0,80}}(?:,? {CONTACT_US}[^,.;]{{0,50}})?",
    r"(?:sorry|apologi[sz]e|apologies) (?:if|that|for) [^,.;:-]{0,30}?(?:delay|confusion|wait)",
)


@dataclass(frozen=True)
class Clause:
    text: str
    sentence: str
    # The part of `sentence` before this clause.
    prefix: str


@dataclass(frozen=True)
class Document:
    sentences: list[str]
    clauses: list[Clause]
    body: str
    footer: str
    # The sentences that are only a name or a job title.
    signatures: set[str]


def split_document(text: str) -> Document:
    lines = [line.strip() for line in text.splitlines()]
    footer_index = _find_footer_index(lines)
    body_paragraphs = _join_paragraphs(lines[:footer_index])
    footer_paragraphs = list(map(normalize_text, _join_paragraphs(lines[footer_index:])))
    postscripts = filter(POSTSCRIPT.search, footer_paragraphs)
    sentences = _split_sentences([*map(normalize_text, body_paragraphs), *postscripts])
    return Document(
        sentences=sentences,
        clauses=[clause for sentence in sentences for clause in _split_clauses(sentence)],
        body="\n".join(sentences),
        footer="\n".join(_split_sentences(footer_paragraphs)),
        signatures=set(map(normalize_text, filter(SIGNATURE.fullmatch, body_paragraphs))),
    )


def _find_footer_index(lines: list[str]) -> int:
    has_content = False
    for index, line in enumerate(lines):
        if has_content and SIGN_OFF.match(line):
            return index
        has_content = has_content or bool(line and not GREETING.match(line))
    return len(lines)


def _join_paragraphs(lines: list[str]) -> list[str]:
    """Undo line wrapping. A greeting, list item or table row starts its own paragraph."""
    paragraphs: list[list[str]] = []
    previous_line = ""
    for line in lines:
        follows_break = not previous_line or GREETING.match(previous_line)
        follows_row = TABLE_ROW.match(previous_line) and line[:1].isupper()
        if follows_break or follows_row or LIST_ITEM.match(line) or TABLE_ROW.match(line):
            paragraphs.append([])
        paragraphs[-1].append(re.sub(r":? ?\t", ": ", line))
        previous_line = line
    return [" ".join(paragraph).strip() for paragraph in paragraphs if any(paragraph)]


def _split_sentences(paragraphs: list[str]) -> list[str]:
    return [
        COURTESY.sub("", sentence)
        for paragraph in paragraphs
        if not LEGAL_NOTICE.match(paragraph)
        for sentence in SENTENCE_BOUNDARY.split(paragraph)
        if not BOILERPLATE.search(sentence)
    ]


def _split_clauses(sentence: str) -> list[Clause]:
    boundaries = list(CLAUSE_BOUNDARY.finditer(sentence))
    starts = [0, *(boundary.end() for boundary in boundaries)]
    ends = [*(boundary.start() for boundary in boundaries), len(sentence)]
    return [
        Clause(sentence[start:end], sentence, sentence[:start])
        for start, end in zip(starts, ends, strict=True)
    ]
