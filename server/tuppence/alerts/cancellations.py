"""Finds charges that a merchant took after the final payment of a cancellation that we won."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tuppence.alerts.task_links import COST_TOLERANCE_PERCENT
from tuppence.banking.charge_groups import ChargeGroup
from tuppence.banking.flags import MerchantCharges
from tuppence.banking.merchants import normalize_merchant
from tuppence.banking.series import Series
from tuppence.banking.transactions import LedgerRow
from tuppence.core.clock import get_uk_date
from tuppence.tasks.enums import DisputeReason, OutcomeKind, TaskStatus
from tuppence.tasks.models import Task


@dataclass(frozen=True)
class Cancellation:
    provider_id: UUID | None
    # The provider's names, and the statement name if the task began with an alert.
    merchant_keys: set[str]
    cost_pence: int
    confirmed_date: date
    end_date: date
    # None if the provider did not say.
    final_payment_pence: int | None
    exit_fee_pence: int
    # A dispute has already recovered the charges up to this date.
    recovered_date: date

    def matches_cost(self, group: ChargeGroup) -> bool:
        difference_pence = abs(group.amount_pence - self.cost_pence)
        return 100 * difference_pence <= COST_TOLERANCE_PERCENT * self.cost_pence


def list_cancellations(session: Session, user_id: UUID) -> list[Cancellation]:
    statement = select(Task).filter_by(user_id=user_id, status=TaskStatus.SUCCEEDED)
    tasks = session.scalars(statement.order_by(Task.created_at)).all()
    recovered_dates = {
        task.provider_id: get_uk_date(task.created_at)
        for task in tasks
        if task.dispute_reason is DisputeReason.CHARGED_AFTER_CANCELLATION
    }
    return [
        Cancellation(
            provider_id=task.provider_id,
            merchant_keys=_list_merchant_keys(task),
            cost_pence=task.cost_pence or 0,
            confirmed_date=outcome.confirmed_date,
            end_date=outcome.end_date or outcome.confirmed_date,
            final_payment_pence=outcome.final_payment_pence,
            recovered_date=recovered_dates.get(task.provider_id, date.min),
            exit_fee_pence=outcome.exit_fee_pence,
        )
        for task in tasks
        if (outcome := task.outcome) and outcome.kind is OutcomeKind.CANCELLATION
    ]


def find_cancelled_series(cancellation: Cancellation, merchant: MerchantCharges) -> Series:
    """Of two series at the cancelled price, it is the one that stopped first. It can be empty."""
    confirmed_day = cancellation.confirmed_date.toordinal()
    candidates = [
        series
        for series in merchant.series_list
        if series[0].day <= confirmed_day and any(map(cancellation.matches_cost, series))
    ]
    return min(candidates, key=lambda series: series[-1].day, default=[])


def list_unexpected_charges(
    cancellation: Cancellation, merchant: MerchantCharges, rows: Sequence[LedgerRow]
) -> list[LedgerRow]:
    groups = _list_later_groups(cancellation, merchant)
    charges = [
        rows[index] for index in sorted(index for group in groups for index in group.indexes)
    ]
    if exit_fee := _find_charge(charges, cancellation.exit_fee_pence):
        charges.remove(exit_fee)

    if final_payment := _find_charge(charges, cancellation.final_payment_pence):
        charges = charges[charges.index(final_payment) + 1 :]
    # Payments continue through a notice period, unless the provider said that none is due.
    if cancellation.final_payment_pence != 0:
        charges = [charge for charge in charges if charge.date > cancellation.end_date]
    return [charge for charge in charges if charge.date > cancellation.recovered_date]


def _find_charge(charges: list[LedgerRow], amount_pence: int | None) -> LedgerRow | None:
    return next((charge for charge in charges if charge.amount_pence == amount_pence), None)


def _list_merchant_keys(task: Task) -> set[str]:
    provider = task.require_provider()
    keys = {normalize_merchant(name) for name in (provider.name, *provider.aliases)}
    return keys | {task.merchant_key} if task.merchant_key else keys


def _list_later_groups(cancellation: Cancellation, merchant: MerchantCharges) -> list[ChargeGroup]:
    """Leave out the user's other plans with this merchant, and their ordinary shopping there."""
    confirmed_day = cancellation.confirmed_date.toordinal()
    plans = [series for series in merchant.series_list if series[0].day <= confirmed_day]
    plan_groups = {group for plan in plans for group in plan}
    other_groups = [group for group in merchant.groups if group not in plan_groups]
    is_shop = any(
        group.day <= confirmed_day and not cancellation.matches_cost(group)
        for group in other_groups
    )
    if is_shop:
        other_groups = [
            group for group in other_groups if group.amount_pence == cancellation.cost_pence
        ]
    groups = find_cancelled_series(cancellation, merchant) + other_groups
    return [group for group in groups if group.day > confirmed_day]
