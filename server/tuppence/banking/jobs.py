from datetime import timedelta

from celery.schedules import crontab

from tuppence.banking.connections import schedules
from tuppence.banking.connections.revocation import revoke_consent
from tuppence.banking.connections.service import REVOKE_CONSENT_JOB, SYNC_CONNECTION_JOB
from tuppence.banking.connections.sync import sync_connection
from tuppence.runtime import JobHandlers, JobSchedules

HANDLERS: JobHandlers = {SYNC_CONNECTION_JOB: sync_connection, REVOKE_CONSENT_JOB: revoke_consent}
SCHEDULES: JobSchedules = {
    schedules.enqueue_due_syncs: timedelta(minutes=1),
    schedules.enforce_consent_deadlines: crontab(minute=41),
    schedules.send_reconfirmation_reminders: crontab(hour=10, minute=0),
}
