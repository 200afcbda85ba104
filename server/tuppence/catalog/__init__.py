"""Retailers, products and offers, and the feeds that they come from."""
