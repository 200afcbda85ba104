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
