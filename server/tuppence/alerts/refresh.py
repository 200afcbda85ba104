"""Brings a user's alerts into line with their transactions."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.alerts.cancellations import list_cancellations
from tuppence.alerts.findings import Finding, Payee, generate_findings
from tuppence.alerts.service import list_ignored_keys
from tuppence.alerts.storage import save_findings
from tuppence.banking.ledger import Ledger, refresh_flags
from tuppence.banking.merchant_identity import Merchant
from tuppence.banking.merchants import format_merchant_name
from tuppence.banking.models import BankAccount
from tuppence.core.live_updates import announce_change
from tuppence.core.tags import Tag
from tuppence.providers.models import Provider
from tuppence.providers.names import ProviderMatcher
from tuppence.providers.service import load_provider_matcher
from tuppence.users.service import lock_user


def refresh_alerts(session: Session, user_id: UUID) -> list[UUID]:
    """Refresh every account, and return the ids of the alerts that were created or raised again."""
    lock_user(session, user_id)
    return [
        alert_id
        for account in session.scalars(select(BankAccount).filter_by(user_id=user_id)).all()
        for alert_id in refresh_account_alerts(session, refresh_flags(session, account))
    ]


def refresh_account_alerts(session: Session, ledger: Ledger) -> list[UUID]:
    """Like `refresh_alerts`, for one account. The caller holds the user's lock."""
    announce_change(session, ledger.account.user_id, Tag.ALERTS)
    return save_findings(session, ledger.account, _list_findings(session, ledger))


def _list_findings(session: Session, ledger: Ledger) -> list[Finding]:
    user_id = ledger.account.user_id
    matcher = load_provider_matcher(session)
    cancellations = list_cancellations(session, user_id)
    ignored_keys = list_ignored_keys(session, user_id)

    findings: list[Finding] = []
    for merchant in ledger.merchants:
        if not (merchant.has_flags or cancellations):
            continue
        payee = _build_payee(merchant.identity, matcher, ignored_keys)
        own_cancellations = [
            cancellation
            for cancellation in cancellations
            if merchant.identity.keys & cancellation.merchant_keys
            or (payee.provider_id and payee.provider_id == cancellation.provider_id)
        ]
        findings += generate_findings(payee, merchant, ledger.rows, own_cancellations)
    return findings


def _build_payee(
    merchant: Merchant, matcher: ProviderMatcher[Provider], ignored_keys: set[str]
) -> Payee:
    # A merchant that was ignored under one spelling stays ignored under the others.
    key = max(merchant.keys & ignored_keys or merchant.keys)
    name = format_merchant_name(merchant.description)
    provider = matcher.match_text(name)
    return Payee(key, provider.name, provider.id) if provider else Payee(key, name, None)
