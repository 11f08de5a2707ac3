import os
from pathlib import Path

import pytest


def get_directory_or_skip(variable_name):
    if not os.environ.get(variable_name):
        pytest.skip(f"{variable_name} is not set.")
    return Path(os.environ[variable_name])


@pytest.fixture
def model_directory():
    return get_directory_or_skip("MODEL_DIRECTORY")


@pytest.fixture
def photo_directory():
    return get_directory_or_skip("TEST_PHOTO_DIRECTORY")
