from tuppence.catalog.ratings import calculate_weighted_rating


def test_many_good_reviews_beat_a_few_perfect_ones():
    assert calculate_weighted_rating(4.7, 400) > calculate_weighted_rating(5.0, 2)


def test_no_reviews_beat_many_poor_ones():
    assert calculate_weighted_rating(0, 0) > calculate_weighted_rating(2.5, 80)
