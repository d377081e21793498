import logging
import math


class LogThrottle(logging.Filter):
    """Passes at most one warning or error per interval, and all records of lower levels."""

    def __init__(self, interval_seconds: float) -> None:
        super().__init__()
        self._interval_seconds = interval_seconds
        self._last_passed_at = -math.inf

    def filter(self, record: logging.LogRecord) -> bool:
        if record.levelno < logging.WARNING:
            return True
        if record.created - self._last_passed_at < self._interval_seconds:
            return False
        self._last_passed_at = record.created
        return True
