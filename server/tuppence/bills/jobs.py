from tuppence.runtime import JobHandlers, JobSchedules

HANDLERS: JobHandlers = {}
SCHEDULES: JobSchedules = {}
