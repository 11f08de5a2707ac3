import socket

import pytest
from kombu import Connection
from kombu.exceptions import OperationalError

from palier import worker


def test_publishing_fails_when_the_broker_does_not_answer(monkeypatch):
    monkeypatch.setattr(worker, "BROKER_TIMEOUT_SECONDS", 0.1)
    options = worker.build_celery_configuration()["broker_transport_options"]

    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"redis://127.0.0.1:{listener.getsockname()[1]}/0"
        with (
            Connection(url, transport_options=options) as connection,
            pytest.raises(OperationalError, match="Timeout"),
        ):
            connection.Producer().publish("job")
