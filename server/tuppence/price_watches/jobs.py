from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from tuppence.core.account_email import build_account_message
from tuppence.price_watches.messages import compose_price_email
from tuppence.price_watches.models import PriceWatch
from tuppence.price_watches.service import NOTIFY_PRICE_DROP_JOB, record_price_drops
from tuppence.runtime import JobHandlers, JobSchedules, Runtime
from tuppence.users.models import User


def detect_price_drops(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        record_price_drops(session)


def notify_price_drop(runtime: Runtime, watch_id: UUID) -> None:
    with runtime.open_transaction() as session:
        watch = session.get(PriceWatch, watch_id, with_for_update={"of": PriceWatch})
        if watch is None or watch.notified_total_pence == watch.lowest_total_pence:
            return
        total_pence = watch.product.best_total_pence
        if total_pence is None or total_pence != watch.lowest_total_pence:
            # The price has moved again, so the next detection run judges it afresh.
            watch.lowest_total_pence = watch.notified_total_pence
            return
        user = session.get_one(User, watch.user_id)

    send_price_alert(runtime, user, watch, total_pence)
    with runtime.open_transaction() as session:
        session.execute(
            update(PriceWatch).filter_by(id=watch_id).values(notified_total_pence=total_pence)
        )


def send_price_alert(runtime: Runtime, user: User, watch: PriceWatch, total_pence: int) -> None:
    """Tell the user on every channel that reaches them. `user.email` is always verified."""
    if user.email is not None:
        email = compose_price_email(runtime.settings, watch, total_pence)
        runtime.adapters.mailer.send_message(
            build_account_message(email, sender=runtime.settings.mail_from, recipient=user.email)
        )


HANDLERS: JobHandlers = {NOTIFY_PRICE_DROP_JOB: notify_price_drop}
SCHEDULES: JobSchedules = {detect_price_drops: timedelta(minutes=5)}
