from datetime import timedelta
from uuid import UUID

from tuppence.notifications.models import NotificationKind
from tuppence.notifications.service import notify_user
from tuppence.price_watches.messages import describe_price_drop
from tuppence.price_watches.models import PriceWatch
from tuppence.price_watches.service import NOTIFY_PRICE_DROP_JOB, record_price_drops
from tuppence.runtime import JobHandlers, JobSchedules, Runtime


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

        watch.notified_total_pence = total_pence
        title, body = describe_price_drop(watch, total_pence)
        path = f"products/{watch.product_id}"
        kind = NotificationKind.PRICE_DROP
        notify_user(session, watch.user_id, kind, title=title, body=body, path=path)


HANDLERS: JobHandlers = {NOTIFY_PRICE_DROP_JOB: notify_price_drop}
SCHEDULES: JobSchedules = {detect_price_drops: timedelta(minutes=5)}
