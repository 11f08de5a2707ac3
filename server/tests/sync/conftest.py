import pytest

from tests.sync.devices import Device, DraftReport, SigningSession


@pytest.fixture
def device(client, owner):
    return Device(client, owner)


@pytest.fixture
def member_device(client, member):
    return Device(client, member)


@pytest.fixture
def foreign_device(client, other_team_owner):
    return Device(client, other_team_owner)


@pytest.fixture
def report(device):
    return DraftReport(device)


@pytest.fixture
def signing(report):
    return SigningSession(report)
