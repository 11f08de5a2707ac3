import time
from collections.abc import Callable

WAIT_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.1


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s until {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
