"""The real Celery app, made to stop after the step that a control file names."""

import os
import time
from pathlib import Path

from palier.documents import delivery, pdf, pipeline, timestamps, versions
from palier.mail import outbox
from palier.worker import celery_app

__all__ = ["STEPS", "celery_app"]

STEPS = {
    "claim_attempt": pipeline,
    "write_pdf": pdf,
    "add_document_timestamp": timestamps,
    "validate_document_timestamp": timestamps,
    "request_detached_token": timestamps,
    "store_pdf": versions,
    "record_document": pipeline,
    "queue_document_mails": delivery,
    "dispatch_mail": outbox,
}
"""In issuing order. The last one runs after the commit."""


def install_pause(name, control_directory):
    step = getattr(STEPS[name], name)

    def run_step_and_pause(*arguments):
        result = step(*arguments)
        request_path = control_directory / f"{name}.request"
        if request_path.exists():
            request_path.write_text(str(os.getpid()))
            request_path.rename(control_directory / f"{name}.pid")
            time.sleep(600)
        return result

    setattr(STEPS[name], name, run_step_and_pause)


if directory := os.environ.get("PAUSE_CONTROL_DIRECTORY"):
    for step_name in STEPS:
        install_pause(step_name, Path(directory))
