"""Sign-in by emailed code, session tokens and account deletion."""
