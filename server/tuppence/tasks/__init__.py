"""Refunds, cancellations and lower bills, from draft to outcome."""
