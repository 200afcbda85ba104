from collections import Counter

from tests.support.records import list_records
from tuppence.providers.directory import load_directory, sync_provider_directory
from tuppence.providers.models import DisputeScheme, Provider, Sector
from tuppence.providers.names import ProviderMatcher


def test_directory_has_at_least_150_uk_providers_across_the_household_sectors():
    sector_counts = Counter(entry.sector for entry in load_directory() if entry.is_uk)

    assert sector_counts.total() >= 150
    assert set(sector_counts) == set(Sector) - {Sector.RETAIL}


def test_every_name_and_alias_matches_its_own_entry():
    matcher = ProviderMatcher(load_directory())

    mismatches = [
        name
        for entry in load_directory()
        for name in (entry.name, *entry.aliases)
        if matcher.match_text(name) is not entry
    ]

    assert mismatches == []


def test_providers_outside_the_uk_have_no_dispute_scheme():
    assert {entry.dispute_scheme for entry in load_directory() if not entry.is_uk} == {None}


def test_sync_twice_stores_each_entry_once(session):
    sync_provider_directory(session)
    sync_provider_directory(session)

    assert len(list_records(session, Provider)) == len(load_directory())


def test_sync_refreshes_aliases_and_keeps_what_an_operator_entered(session):
    sync_provider_directory(session)
    [provider] = list_records(session, Provider, slug="bt")
    provider.aliases = []
    provider.contact_email = "help@provider.example"
    provider.phone = "0808 157 0000"
    provider.reply_domains = ["provider.example"]
    provider.dispute_scheme = DisputeScheme.CISAS
    session.flush()

    sync_provider_directory(session)

    session.refresh(provider)
    assert "BT Group" in provider.aliases
    assert provider.contact_email == "help@provider.example"
    assert provider.phone == "0808 157 0000"
    assert provider.reply_domains == ["provider.example"]
    assert provider.dispute_scheme is DisputeScheme.CISAS
