from celery.schedules import crontab

from tuppence.runtime import JobSchedules, Runtime
from tuppence.uploads import service


def delete_expired_uploads(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        service.delete_expired_uploads(session)


SCHEDULES: JobSchedules = {delete_expired_uploads: crontab(minute=41)}
