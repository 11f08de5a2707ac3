import re
from pathlib import Path

import pytest

from palier.settings import Settings

DOCS_DIRECTORY = Path(__file__).parents[2] / "docs"
SETTINGS_PAGES = ("deployment.md", "accounts.md", "analysis.md", "documents.md")


@pytest.mark.parametrize("name", Settings.model_fields)
def test_each_setting_has_one_table_row_in_the_docs(name):
    text = "".join((DOCS_DIRECTORY / page).read_text("utf-8") for page in SETTINGS_PAGES)

    rows = re.findall(rf"^\|[^|]*`{name.upper()}`", text, re.MULTILINE)

    assert len(rows) == 1
