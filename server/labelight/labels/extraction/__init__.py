"""Selects the ingredient list and its allergen statements from the recognised lines."""
