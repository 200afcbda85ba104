from tuppence.taste.schemas import MAX_TERM_COUNT
from tuppence.taste.service import add_terms

PROFILE = {"likes": [], "dislikes": [], "budgetMinPence": 2500, "budgetMaxPence": 7500}


def test_terms_are_saved_in_lower_case_without_repeats(client):
    client.put("/taste-profile", json=PROFILE | {"likes": ["Oak", " oak", "Sage  Green"]})

    assert client.get("/taste-profile").json()["likes"] == ["oak", "sage green"]


def test_term_in_both_lists_is_kept_as_a_dislike(client):
    body = PROFILE | {"likes": ["pink"], "dislikes": ["Pink"]}

    profile = client.put("/taste-profile", json=body).json()

    assert (profile["likes"], profile["dislikes"]) == ([], ["pink"])


def test_budget_maximum_below_the_minimum_is_refused(client):
    response = client.put("/taste-profile", json=PROFILE | {"budgetMaxPence": 100})

    assert response.status_code == 422


def test_styles_are_kept_when_the_body_omits_them(client):
    client.put("/taste-profile", json=PROFILE | {"styles": ["rustic", "scandi"]})

    assert client.put("/taste-profile", json=PROFILE).json()["styles"] == ["rustic", "scandi"]


def test_term_over_the_length_limit_is_refused(client):
    assert client.put("/taste-profile", json=PROFILE | {"likes": ["x" * 41]}).status_code == 422


def test_add_terms_moves_a_term_from_the_other_list(session, user):
    add_terms(session, user.id, likes=["pink", "oak"], dislikes=["brass"])

    profile = add_terms(session, user.id, likes=["Brass"], dislikes=["Pink"])

    assert (profile.likes, profile.dislikes) == (["oak", "brass"], ["pink"])


def test_add_terms_drops_the_oldest_term_of_a_full_list(session, user):
    terms = [f"term {index}" for index in range(MAX_TERM_COUNT + 1)]

    assert add_terms(session, user.id, likes=terms).likes == terms[1:]
