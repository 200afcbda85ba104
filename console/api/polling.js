/** A snooze ends, and a task ages, without any live update. */
export const TASK_POLLING_OPTIONS = {pollingInterval: 60_000};
