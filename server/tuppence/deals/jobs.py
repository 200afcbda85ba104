from celery.schedules import crontab

from tuppence.deals.reminders import delete_ended_reminders, send_due_reminders
from tuppence.runtime import JobSchedules, Runtime


def send_contract_reminders(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        delete_ended_reminders(session)
        send_due_reminders(session)


# Daytime only. The later runs cover a missed one.
SCHEDULES: JobSchedules = {send_contract_reminders: crontab(minute=0, hour="9-18")}
