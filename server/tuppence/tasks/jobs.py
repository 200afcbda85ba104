from datetime import timedelta

from celery.schedules import crontab

from tuppence.runtime import JobHandlers, JobSchedules
from tuppence.tasks.follow_ups import ADVANCE_TASK_JOB, advance_task, enqueue_due_tasks
from tuppence.tasks.letters.delivery import send_letter
from tuppence.tasks.letters.dispatch import RECHECK_PROVIDER_JOB, SEND_LETTER_JOB
from tuppence.tasks.letters.release import recheck_provider
from tuppence.tasks.replies.ingestion import poll_replies

HANDLERS: JobHandlers = {
    SEND_LETTER_JOB: send_letter,
    RECHECK_PROVIDER_JOB: recheck_provider,
    ADVANCE_TASK_JOB: advance_task,
}
SCHEDULES: JobSchedules = {
    poll_replies: timedelta(seconds=3),
    # UK office hours, so that nobody is chased or notified at night.
    enqueue_due_tasks: crontab(minute=5, hour="9-17"),
}
