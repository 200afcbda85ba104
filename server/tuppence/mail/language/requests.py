"""Recognizes what a provider asks for: information, a phone call or the account holder."""

from tuppence.core.phrases import compile_phrases
from tuppence.mail.language.sentences import Document

EVIDENCE = (
    r"(?:photo|picture|image|video|screenshot|proof|evidence|receipt|detail|information|cop[yi]"
    r"|authority|postcode|date of birth|(?:order|account|serial|membership|reference) number)\w*"
)
COULD_YOU = (
    r"(?:please|(?:could|can|would|will) you|need you to|ask (?:you to|that you)|are you able to"
    r"|you mind|if you (?:could|can|would)|you will need to)"
)
PROVIDE = (
    r"(?:(?:re-?)?send|provid|confirm|suppl|shar|attach|tell|forward|verify|upload|clarify|giv"
    r"|reply with|advise|complete|fill|describe|email|furnish|submit|explain|specify|answer|quote"
    r"|check(?! your (?:statement|bank|inbox|spam)))\w*"
)
INFORMATION_REQUEST = compile_phrases(
    # "Could you also send ..."
    rf"{COULD_YOU}(?: please| also| just| first| \w+ly){{0,2}} {PROVIDE}",
    # "We need your ..."
    r"(?:we|i) (?:(?!not )\w+ ){0,2}(?:need|require|must have)"
    r" (?:the|your|an?|some|more|further|to (?:see|know|verify|confirm (?:the|your)))",
    r"(?:(?<!no )(?<!not )need|require|send (?:us|me|over)|without|on receipt of|missing"
    rf"|grateful for)\b.{{0,30}} {EVIDENCE}",
    r"(?:as soon as|once|if) you (?:confirm|provide|supply|tell us|send (?:us|me)) (?:your|the|a)",
    r"would (?:help|be helpful|be useful) to (?:see|have|know)",
    r"let (?:me|us) (?:have|know (?:the|your|which|what|when|where|how many))",
    # An imperative: "Send us ..."
    r"(?:(?m:^)|(?<=, ))(?:just )?"
    r"(?:send|attach|confirm (?:the|your)|upload|tell (?:us|me)|reply with)",
    rf"{EVIDENCE}.{{0,30}} (?:is|are) (?:required|needed)",
)
# These also close a confirmation or a refusal, so they count only in a reply that is neither.
INDIRECT_REQUEST = compile_phrases(
    r"please (?:\w+ly |also |just )?(?:return the (?:completed|signed)|sign|take an?|include|state"
    r"|list|reply|respond|photograph|double.check|pop|drop|scan|indicate|write back|get back)",
    r"(?:we|i|team) (?:(?!not )\w+ ){0,2}(?:need|require)s?"
    r"(?! to| (?:\w+ ){0,3}(?:time|days|longer))",
    r"(?:once|when|after) (?:you have (?:given|sent|told) (?:us|me)|(?:we|i) (?:have your|know))",
    r"(?m:^)(?:what|which|when|where|who)(?: \w+){0,2} (?:did|do|have|are|were) you",
    r"(?:have|need|like|wanted) to (?:ask|know|see|check with you)|(?:may|can|must) (?:i|we) ask",
    rf"(?:appreciate|like|waiting (?:for|on) your|(?:do not have|not received) (?:your|the|any))"
    rf"\b.{{0,20}} {EVIDENCE}|{EVIDENCE}.{{0,40}} (?:would|will) (?:\w+ )?(?:help\w*|useful)",
)
QUESTION = compile_phrases(
    r"(?:what|which|when|where|who|how|did|do|does|was|were|is|are|have|has|any|got|can|could|may"
    r"|might|would|will)\b[^\n?]{0,200}\?"
)
ACCOUNT_HOLDER = r"(?:(?:named )?account ?holder|member|customer|policy ?holder|bill ?payer)"
ACCOUNT_HOLDER_ONLY = compile_phrases(
    rf"only\b.{{0,60}} (?:with|to|from|by) (?:the|our) {ACCOUNT_HOLDER}s?",
    rf"only the {ACCOUNT_HOLDER}|(?:other than|except|anyone but) the {ACCOUNT_HOLDER}",
    rf"{ACCOUNT_HOLDER}(?: \w+){{0,3}} (?:must|to) (?:contact|call|write|email|get in touch)",
    rf"(?:hear|come) (?:directly )?from the {ACCOUNT_HOLDER}",
    rf"(?:speak|talk|deal)\b.{{0,20}} the {ACCOUNT_HOLDER} (?:directly|themselves)",
    r"(?:not|cannot|unable)\b.{0,60} (?:from|with) (?:a |any )?third.part(?:y|ies)",
)
PHONE_CALL_REQUEST = compile_phrases(
    r"(?:please|must|needs? to|have to) (?:call|phone|ring|telephone)|give us a (?:call|ring)",
    r"(?:only|must)\b.{0,40} (?:by|over the|on the) (?:tele)?phone",
)


def is_information_request(document: Document) -> bool:
    return bool(INFORMATION_REQUEST.search(document.body) or QUESTION.search(document.body))
