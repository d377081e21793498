"""Records the SQL statements that SQLAlchemy runs in this process."""

from collections.abc import Iterator, Sized
from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_queries() -> Iterator[list[str]]:
    """Yield a list that receives each statement. `executemany` adds one for each row."""
    statements: list[str] = []

    def record_query(statement: str, parameters: Sized, executemany: bool, **_: object) -> None:
        statements.extend([statement] * (len(parameters) if executemany else 1))

    event.listen(Engine, "before_cursor_execute", record_query, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_query)
