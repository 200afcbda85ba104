"""Builds response bodies from records."""

from uuid import UUID

from sqlalchemy.orm import Session

from tuppence.core.money import calculate_percentage
from tuppence.fees import rules
from tuppence.fees.charges import list_pending_charges, sum_amounts
from tuppence.fees.models import FeeCharge, FeeStatus
from tuppence.fees.payer import FeePayer
from tuppence.fees.payment_methods import get_payment_method
from tuppence.fees.schemas import (
    FeeRate,
    FeeRates,
    FeeTotals,
    PaymentMethodView,
    PaymentSettingsView,
)


def build_payment_settings_view(
    session: Session, user_id: UUID, fee_payer: FeePayer | None
) -> PaymentSettingsView:
    if fee_payer is None:
        return PaymentSettingsView(payment_method=None, needs_payment_method=False, overdue_pence=0)

    payment_method = get_payment_method(session, user_id)
    return PaymentSettingsView(
        payment_method=PaymentMethodView.model_validate(payment_method) if payment_method else None,
        needs_payment_method=payment_method is None,
        overdue_pence=_calculate_overdue_pence(
            list_pending_charges(session, user_id), has_card=payment_method is not None
        ),
    )


def build_fee_totals(session: Session, user_id: UUID) -> FeeTotals:
    is_settled = (FeeCharge.user_id == user_id) & (FeeCharge.status == FeeStatus.PAID)
    charged_pence = sum_amounts(session, is_settled, FeeCharge.amount_pence > 0)
    refunded_pence = -sum_amounts(session, is_settled, FeeCharge.amount_pence < 0)
    return FeeTotals(
        charged_pence=charged_pence,
        refunded_pence=refunded_pence,
        net_pence=charged_pence - refunded_pence,
    )


def build_fee_rates() -> FeeRates:
    return FeeRates(
        shopping=_build_fee_rate(rules.SHOPPING_FEE_PERCENT, example_base_pence=6000),
        dispute=_build_fee_rate(rules.DISPUTE_FEE_PERCENT, example_base_pence=4000),
        bill=_build_fee_rate(rules.BILL_FEE_PERCENT, example_base_pence=1000),
        cancellation=_build_fee_rate(rules.CANCELLATION_FEE_PERCENT, example_base_pence=1200),
    )


def _calculate_overdue_pence(pending_charges: list[FeeCharge], *, has_card: bool) -> int:
    overdue_fee_ids = {
        charge.id
        for charge in pending_charges
        if charge.amount_pence > 0 and (charge.is_declined or not has_card)
    }
    return sum(
        charge.amount_pence
        for charge in pending_charges
        if (charge.original_charge_id or charge.id) in overdue_fee_ids
    )


def _build_fee_rate(percent: int, *, example_base_pence: int) -> FeeRate:
    return FeeRate(
        percent=percent,
        example_base_pence=example_base_pence,
        example_fee_pence=calculate_percentage(example_base_pence, percent),
    )
