"""Read-only bank data, imported statements and the flags on them."""
