"""The companies that tasks write to, and where tasks are available."""
