"""Health checks and capabilities."""
