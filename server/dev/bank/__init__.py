"""A demo bank that follows the UK Open Banking standard."""
