"""Gives each card a reason, taken from the signals that ranked it."""

from collections import Counter
from collections.abc import Iterator

from tuppence.assistant.constraints import capitalize_first_letter, format_pounds
from tuppence.assistant.ranking import RankedProduct
from tuppence.assistant.request import ShoppingRequest, list_topic_products
from tuppence.assistant.selection import Selection
from tuppence.catalog.models import Product
from tuppence.catalog.ratings import PRIOR_REVIEW_SCORE
from tuppence.reviews.praise import describe_praise
from tuppence.search.terms import ALTERNATIVE_SEPARATOR, Term, TermRole, build_term

MAX_REPEAT_COUNT = 2
MAX_NAMED_TERM_COUNT = 2


def list_reasons(selection: Selection, request: ShoppingRequest) -> list[str]:
    """Each card takes its strongest reason that earlier cards have not already repeated."""
    use_counts: Counter[str] = Counter()
    reasons = []
    for ranked in selection.products:
        candidates = [
            *_generate_personal_reasons(ranked, request),
            *_generate_term_reasons(ranked, selection.terms, request),
            *_generate_value_reasons(ranked, selection.products, request),
        ] or [""]
        unused = (reason for reason in candidates if use_counts[reason] < MAX_REPEAT_COUNT)
        reasons.append(next(unused, candidates[0]))
        use_counts[reasons[-1]] += 1
    return reasons


def find_best_rated(products: list[RankedProduct]) -> RankedProduct | None:
    best = max(products, key=lambda ranked: ranked.weighted_rating)
    return best if len(products) > 1 and best.weighted_rating > PRIOR_REVIEW_SCORE else None


def format_review_count(product: Product) -> str:
    return f"{product.review_count:,} {'review' if product.review_count == 1 else 'reviews'}"


def _generate_personal_reasons(ranked: RankedProduct, request: ShoppingRequest) -> Iterator[str]:
    if request.reference:
        traits = [trait for trait in request.reference.traits if trait in ranked.text.traits]
        if traits:
            yield f"Also {_join_terms(traits)}"
    for interest in request.interests:
        if interest in request.topics and not request.subject:
            kinds = ALTERNATIVE_SEPARATOR.join(list_topic_products(interest))
            if request.is_gift and ranked.text.has_in_name(build_term(kinds, TermRole.HEAD)):
                yield f"Because they like {interest}"
        elif ranked.text.satisfies_term(build_term(interest, TermRole.HINT)):
            yield f"Because {'they' if request.is_gift else 'you'} like {_join_terms([interest])}"
    if ranked.taste_reason:
        yield ranked.taste_reason


def _generate_term_reasons(
    ranked: RankedProduct, terms: list[Term], request: ShoppingRequest
) -> Iterator[str]:
    """Name what was asked for, unless the title on the card already shows it."""
    text = ranked.text
    requirements = []
    for term in terms:
        if term.pattern.search(text.title) or not text.satisfies_term(term):
            continue
        if size_statement := text.find_size(term):
            yield size_statement
        elif term.role is TermRole.REQUIREMENT:
            requirements.append(min(term.traits & text.traits, default=term.text))
        elif term.text in request.hints:
            yield f"Its listing mentions “{term.text}”"
    if requirements:
        yield f"{capitalize_first_letter(_join_terms(requirements))}, as you asked"


def _generate_value_reasons(
    ranked: RankedProduct, products: list[RankedProduct], request: ShoppingRequest
) -> Iterator[str]:
    product = ranked.product
    reviews = format_review_count(product)
    praise = describe_praise(product)
    if ranked is find_best_rated(products):
        yield praise or f"Top rated here, {reviews}"
    other_prices = [other.total_pence for other in products if other is not ranked]
    if other_prices and ranked.total_pence < min(other_prices):
        yield "Lowest price here"
    if ranked.weighted_rating > PRIOR_REVIEW_SCORE:
        yield praise or f"Rated {product.review_score:.1f} from {reviews}"
    if request.budget_max_pence and request.budget_max_pence > ranked.total_pence:
        yield f"{format_pounds(request.budget_max_pence - ranked.total_pence)} under budget"
    if request.subject:
        yield f"Listed under {product.product_type or product.category or request.subject}"


def _join_terms(terms: list[str]) -> str:
    return " and ".join(terms[:MAX_NAMED_TERM_COUNT]).replace("scandi", "Scandi")
