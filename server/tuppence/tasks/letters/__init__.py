"""The letters that a task sends: their wording, queueing and delivery."""
