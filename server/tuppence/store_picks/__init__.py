"""Your store: a new batch of picks every Friday."""
