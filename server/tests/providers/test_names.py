import pytest

from tuppence.providers.directory import load_directory
from tuppence.providers.models import Provider
from tuppence.providers.names import ProviderMatcher, rank_providers

MATCHER = ProviderMatcher(load_directory())


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("DD SKY DIGITAL 00421177", "Sky TV"),
        ("SKY MOBILE", "Sky Mobile"),
        ("Sky Broadband", "Sky Broadband"),
        ("EE LIMITED Q04512345678", "EE"),
        ("EE Broadband", "EE Broadband"),
        ("British Telecommunications plc", "BT"),
        ("DIRECT DEBIT PAYMENT TO O2 REF D1234567, MANDATE NO 0012", "O2"),
        ("CARD PAYMENT TO NETFLIX.COM ON 04 JAN", "Netflix"),
        ("PAYPAL *SPOTIFY 35314369001", "Spotify"),
        ("EON NEXT LTD", "E.ON Next"),
        ("PURE GYM LTD", "PureGym"),
        ("DWR CYMRU WELSH WATER", "Dŵr Cymru Welsh Water"),
        ("DISNEY PLUS", "Disney+"),
        ("Legal and General", "Legal & General"),
        ("SO ENERGY", "So Energy"),
        ("H3G DD", "Three"),
    ],
)
def test_match_text_identifies_the_provider(text, expected):
    assert MATCHER.match_text(text).name == expected


@pytest.mark.parametrize(
    "text",
    [
        *("", "DIRECT DEBIT 1234", "COSTA COFFEE", "WHISKY SHOP", "DEBT ADVICE", "SKYSCANNER"),
        *("SKY GARDEN BAR", "THE THREE TUNS", "O2 ACADEMY BRIXTON", "GREGGS HALIFAX"),
        *("TESCO STORES 2041", "LLOYDS PHARMACY", "ADMIRAL TAXIS", "AMAZON.CO.UK"),
    ],
)
def test_match_text_returns_none_for_another_company(text):
    assert MATCHER.match_text(text) is None


def test_match_text_returns_none_for_a_name_that_two_providers_share():
    matcher = ProviderMatcher(
        [Provider(name="Acme", aliases=[]), Provider(name="ACME", aliases=[])]
    )

    assert matcher.match_text("Acme") is None


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("ee", "EE"),
        ("octo", "Octopus Energy"),
        ("vodaphone", "Vodafone"),
        ("netflx", "Netflix"),
        ("virign media", "Virgin Media"),
        ("talk talk", "TalkTalk"),
        ("britishgas", "British Gas"),
        ("eon", "E.ON Next"),
        ("gym group", "The Gym Group"),
        ("sainsburys", "Sainsbury’s Energy"),
        ("amex", "American Express"),
        ("EE Limited", "EE"),
        ("octopus electricity", "Octopus Energy"),
    ],
)
def test_rank_providers_puts_the_intended_provider_first(query, expected):
    assert rank_providers(load_directory(), query)[0].name == expected


def test_rank_providers_lists_each_sector_of_a_company():
    names = {entry.name for entry in rank_providers(load_directory(), "sky")}

    assert names == {"Sky Broadband", "Sky Mobile", "Sky TV"}


@pytest.mark.parametrize("query", ["", "%", "zzqqxx", "North Pennine Community Broadband"])
def test_rank_providers_returns_nothing_for_an_unrelated_query(query):
    assert rank_providers(load_directory(), query) == []
