from hypothesis import given
from hypothesis import strategies as st

from tuppence.reviews.opinions import ReviewText
from tuppence.reviews.summary import ReviewAspect, ReviewHighlight, TextSummary, summarize_reviews

PRAISE = ReviewText(5, "Bought for the spare room. Gives a lovely warm light for reading.")
CAVEAT = ReviewText(4, "Pleased overall, but the cable is on the short side.")


def test_summarize_reviews_reports_nothing_for_four_reviews():
    assert summarize_reviews([PRAISE] * 4) == TextSummary([], None, None)


def test_summarize_reviews_quotes_most_praised_aspect():
    summary = summarize_reviews([PRAISE] * 3 + [ReviewText(5, "Sturdy.")] * 2)

    assert summary.most_praised == ReviewHighlight(
        "Light", "Gives a lovely warm light for reading.", review_count=3
    )


def test_summarize_reviews_quotes_only_the_complaint_of_a_mixed_sentence():
    summary = summarize_reviews([PRAISE] * 3 + [CAVEAT] * 2)

    assert summary.main_caveat.quote == "The cable is on the short side."


def test_summarize_reviews_ignores_single_complaint():
    assert summarize_reviews([PRAISE] * 4 + [CAVEAT]).main_caveat is None


def test_summarize_reviews_calculates_share_of_positive_mentions():
    summary = summarize_reviews([CAVEAT] * 5 + [ReviewText(5, "Generous cable.")] * 3)

    assert summary.aspects == [ReviewAspect("Cable", mention_count=8, positive_percent=38)]


def test_summarize_reviews_does_not_praise_mostly_criticized_aspect():
    summary = summarize_reviews([CAVEAT] * 5 + [ReviewText(5, "Generous cable.")] * 3)

    assert summary.most_praised is None


def test_summarize_reviews_counts_each_review_once_per_aspect():
    summary = summarize_reviews([ReviewText(5, "Sturdy. Solid. Well made.", title="Robust")] * 5)

    assert summary.aspects[0].mention_count == 5


FRAGMENTS = ["not ", "sturdy ", "the lid is ", "too ", "but ", "poor ", "size", ", ", ". ", "("]


@given(st.lists(st.sampled_from(FRAGMENTS)).map("".join), st.integers(1, 5))
def test_summarize_reviews_takes_every_quote_from_a_review(content, rating):
    summary = summarize_reviews([ReviewText(rating, content)] * 5)

    for highlight in filter(None, [summary.most_praised, summary.main_caveat]):
        assert highlight.quote.lower().removesuffix(".") in content
