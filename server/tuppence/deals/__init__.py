"""Providers' current deals, and how they compare with a bill."""
