import json
from functools import reduce
from operator import getitem
from pathlib import Path

import pytest

from dev import sample_reports
from palier.documents.finalising import find_finalising_issues
from palier.documents.snapshot import ReportSnapshot

CASES = json.loads(Path(__file__).with_name("finalising_cases.json").read_bytes())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_finalising_rules_match_the_shared_cases(case):
    content = json.loads(
        Path(sample_reports.__file__).with_name(f"{case['base']}.json").read_bytes()
    )
    for change in case["changes"]:
        *parent_path, key = change["path"]
        reduce(getitem, parent_path, content)[key] = change["value"]

    issues = find_finalising_issues(ReportSnapshot.model_validate(content))

    assert [issue._asdict() for issue in issues] == case["expectedIssues"]
