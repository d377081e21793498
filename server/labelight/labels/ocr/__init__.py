"""Converts pixels to positioned lines of text."""
