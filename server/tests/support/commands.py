"""Runs the server's commands as an operator does, with only the given settings."""

import os
import subprocess
import sys
from contextlib import contextmanager

from dev.databases import SERVER_DIRECTORY
from dev.settings import DevelopmentSettings


def build_environment(variables):
    setting_names = {name.upper() for name in DevelopmentSettings.model_fields}
    inherited = {name: value for name, value in os.environ.items() if name not in setting_names}
    return inherited | variables


def run_python(*arguments, **variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=build_environment(variables),
        capture_output=True,
        text=True,
        timeout=120,
        check=False,
    )


@contextmanager
def start_python(*arguments, **variables):
    with subprocess.Popen(
        [sys.executable, *arguments], cwd=SERVER_DIRECTORY, env=build_environment(variables)
    ) as process:
        try:
            yield process
        finally:
            process.terminate()
