"""Runs the server's commands as child processes."""

import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]
WAIT_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition: Callable[[], bool]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition stayed false for {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(0.05)


@contextmanager
def run_module(command: str, log_path: Path) -> Iterator[None]:
    """Run `python -m <command>` for the duration of the block, with its output in `log_path`."""
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *command.split()],
            cwd=SERVER_DIRECTORY,
            stdout=log_file,
            stderr=log_file,
        ) as process,
    ):
        try:
            yield
        finally:
            process.terminate()
