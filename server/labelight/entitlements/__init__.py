"""Who has Premium: verified store receipts and operator grants."""
