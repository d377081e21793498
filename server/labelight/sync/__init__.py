"""Synchronises a user's records between phones."""
