from celery.schedules import crontab

from tuppence.fees.card_setups import delete_expired_card_setups
from tuppence.fees.charges import SETTLE_FEE_CHARGE_JOB
from tuppence.fees.settlement import settle_fee_charge
from tuppence.runtime import JobHandlers, JobSchedules

HANDLERS: JobHandlers = {SETTLE_FEE_CHARGE_JOB: settle_fee_charge}
SCHEDULES: JobSchedules = {delete_expired_card_setups: crontab(minute=23)}
