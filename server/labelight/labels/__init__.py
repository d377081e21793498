"""Reads the ingredient list from a photo of a package."""
