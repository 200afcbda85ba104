"""Approval of a basket, and a prepared checkout at each retailer."""
