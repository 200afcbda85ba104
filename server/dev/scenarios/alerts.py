from datetime import timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Session

from dev.seed.task_steps import add_confirmation, backdate_task, start_task
from tuppence.alerts.refresh import refresh_alerts
from tuppence.banking.statement_imports import save_import
from tuppence.banking.transactions import BankTransaction
from tuppence.core.clock import get_today
from tuppence.tasks.enums import TaskType
from tuppence.users.models import User


def build_series(
    description: str, amounts_pence: list[int], age_days: int
) -> list[BankTransaction]:
    """The charges are a month apart, and the last is `age_days` old."""
    last_date = get_today() - timedelta(days=age_days)
    return [
        BankTransaction(last_date - relativedelta(months=index), amount_pence, description)
        for index, amount_pence in enumerate(reversed(amounts_pence))
    ]


def import_rows(
    session: Session, user: User, account_name: str, rows: list[BankTransaction]
) -> None:
    file_name = f"{account_name.lower().replace(' ', '-')}.csv"
    save_import(session, user.id, rows, account_name=account_name, file_name=file_name)
    refresh_alerts(session, user.id)


def seed_statement_alerts(session: Session, user: User) -> None:
    rows = [
        *build_series("PAYPAL *REELHOUSE", [999], age_days=2),
        *build_series("PAYPAL *REELHOUSE", [999], age_days=3),
        *build_series("DD KESTREL MOBILE", [2400] * 5 + [2800], age_days=5),
        *build_series("DD BRIGHTLINE 204877", [4200] * 6, age_days=12),
        *build_series("CLOUDSHED STORAGE LONDON GB", [249] * 4, age_days=25),
    ]
    import_rows(session, user, "Current account", rows)


def seed_statement_without_alerts(session: Session, user: User) -> None:
    import_rows(session, user, "Current account", build_series("CORNER BAKERY", [420], age_days=1))


def seed_charge_after_cancellation(session: Session, user: User) -> None:
    task = start_task(session, user, TaskType.CANCELLATION, "pulse-fitness")
    add_confirmation(session, task, "Your membership is cancelled.", final_payment_pence=0)
    backdate_task(session, task, timedelta(days=22), timedelta(days=20))
    import_rows(session, user, "Credit card", build_series("PULSE FITNESS", [3499] * 5, age_days=1))


def seed_oversized_alerts(session: Session, user: User) -> None:
    name = "NORTH WESSEX DOWNS AND DISTRICT PROPERTY MANAGEMENT"
    rows = [
        *build_series(name, [101_250, 98_775, 104_510, 123_456, 124_099, 123_456], age_days=9),
        *build_series("THE GREAT WESTERN CARAVAN AND MOTORHOME CENTRE", [1_234_567], age_days=1)
        * 9,
    ]
    import_rows(session, user, "Joint account for the house and holidays", rows)


SCENARIOS = {
    "statement_alerts": seed_statement_alerts,
    "statement_without_alerts": seed_statement_without_alerts,
    "charge_after_cancellation": seed_charge_after_cancellation,
    "oversized_alerts": seed_oversized_alerts,
}
