from uuid import uuid4

import pytest

from palier.database import open_transaction
from palier.errors import ApiError
from palier.sync.cursor import lock_team


def test_locking_an_erased_team_ends_the_membership():
    with pytest.raises(ApiError) as refusal, open_transaction() as session:
        lock_team(session, uuid4())

    assert (refusal.value.status, refusal.value.code) == (401, "membership_ended")
