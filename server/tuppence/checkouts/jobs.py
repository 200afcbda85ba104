from datetime import timedelta

from tuppence.checkouts.approval import PREPARE_CHECKOUT_JOB
from tuppence.checkouts.preparation import fail_overdue_checkouts, prepare_checkout
from tuppence.runtime import JobHandlers, JobSchedules

HANDLERS: JobHandlers = {PREPARE_CHECKOUT_JOB: prepare_checkout}
SCHEDULES: JobSchedules = {fail_overdue_checkouts: timedelta(seconds=30)}
