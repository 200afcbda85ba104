from tuppence.privacy.purge import PURGE_ACCOUNT_JOB, purge_account
from tuppence.runtime import JobHandlers

HANDLERS: JobHandlers = {PURGE_ACCOUNT_JOB: purge_account}
