"""Handlers that the job tests run on a real worker."""

import os
import time

from pydantic import BaseModel

from palier.errors import ApiError


class EchoResult(BaseModel):
    text: str


def echo_content(content, suffix=""):
    return EchoResult(text=content.decode() + suffix)


def refuse_content(content):
    raise ApiError(422, "damaged_file", "The file is damaged.")


def raise_with_content(content):
    raise ValueError(content)


def sleep_one_minute(content):
    time.sleep(60)


def allocate_four_gib(content):
    return bytearray(4 * 1024**3)


def exit_process(content):
    os._exit(1)
