"""Tells a user when a product's price drops."""
