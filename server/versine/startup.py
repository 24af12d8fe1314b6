"""Reporting of problems that an operator must fix before a process can start."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager


class StartupError(Exception):
    """A missing setting or service. The message is one line that says what to do."""


@contextmanager
def exit_on_startup_error() -> Iterator[None]:
    """Turns a StartupError into its message on stderr and exit status 1, with no traceback."""
    try:
        yield
    except StartupError as error:
        sys.exit(str(error))
