"""Labelight's API: accounts, sync, entitlements and label reading."""
