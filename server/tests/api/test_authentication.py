from uuid import uuid4

import pytest

from tests.accounts import create_member
from tests.api.operations import OPERATIONS, fill_path
from tests.auth.steps import get_refusal

PUBLIC_PATH_PREFIXES = (
    "/auth/code",
    "/auth/password",
    "/documents/{token}",
    "/health",
    "/ready",
    "/verify/",
)
PRIVATE_OPERATIONS = [
    (method, path) for method, path in OPERATIONS if not path.startswith(PUBLIC_PATH_PREFIXES)
]


@pytest.fixture(scope="module")
def signed_out_user(client):
    user = create_member()
    client.post("/auth/sign-out", headers=user.headers).raise_for_status()
    return user


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_private_route_refuses_a_missing_token(client, method, path):
    response = client.request(method, fill_path(path, uuid4()))

    assert get_refusal(response) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_private_route_refuses_a_revoked_token(client, signed_out_user, method, path):
    response = client.request(method, fill_path(path, uuid4()), headers=signed_out_user.headers)

    assert get_refusal(response) == (401, "invalid_token")


def test_token_with_another_users_claims_is_refused(client, owner, other_team_owner):
    forged_token = f"{owner.token.rpartition('.')[0]}.{other_team_owner.token.rpartition('.')[2]}"

    response = client.get("/changes?since=0", headers={"Authorization": f"Bearer {forged_token}"})

    assert get_refusal(response) == (401, "invalid_token")
