"""Words that change what a clause asserts, whatever its subject."""

from tuppence.core.phrases import MONTH, compile_phrases

NEGATION = compile_phrases(r"no|(?<!why )not|never|neither|nor|none|nothing|cannot|unable|without")
CONDITION = compile_phrases(
    r"if|unless|whether|provided|providing|assuming|subject to|(?:as|so) long as|on condition",
    r"should you|in the event|in principle|provisional(?:ly)?|temporar(?:y|ily)|pending",
)
TEMPORAL_CONDITION = compile_phrases(
    r"once(?! again)|when(?:ever)?|where|as soon as|by the time|in cases?",
    # "Before noon" and "until 3 March" state a time, not a condition.
    r"before(?! noon| midday| \d)",
    rf"until(?! (?:the )?(?:\d|end|{MONTH}))",
    # "After reviewing your account" is already in the past.
    r"after(?! (?:review|look|check|speak|investigat|consider)\w*| (?:a|careful) "
    r"| our (?:call|chat|conversation|review|investigation)| (?:receiving|inspecting) your)",
)
# The sender has not finished with the case.
OPEN_CASE = compile_phrases(
    r"investigating|being (?:investigated|reviewed|checked|considered)",
    r"looking into|look into|escalated?|will (?:check|find out)|double.check",
    r"chase|chasing|(?:get|come) back to you|update you|try(?:ing)? again|bear with",
    r"not sure|unsure|unclear|actually|hopefully|in theory",
)
