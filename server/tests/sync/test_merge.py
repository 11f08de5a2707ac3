from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from palier.sync.entities import ENTITIES
from palier.sync.row_store import Row
from palier.sync.schemas import SyncOp
from palier.sync.upsert import merge_fields

FIELD_VALUES = {
    "name": st.sampled_from(["Sol", "Mur", "Porte"]),
    "quantity": st.integers(1, 3),
    "condition": st.sampled_from([None, "good", "poor"]),
    "defects": st.lists(st.sampled_from(["stain", "crack"]), max_size=2),
}
items = st.fixed_dictionaries(FIELD_VALUES)
edits = st.fixed_dictionaries({}, optional=FIELD_VALUES)


def merge_edit(stored, base, edit):
    """Return the merged values and the conflicting columns."""
    base_payload = {column: base[column] for column in edit}
    op = SyncOp(id="1", entity="item", entity_id=uuid4(), op="upsert", base_payload=base_payload)
    changed_values, conflicts = merge_fields(op, Row(ENTITIES["item"], stored), edit)
    return stored | changed_values, {conflict.column for conflict in conflicts}


@given(items, items, edits)
def test_each_value_is_either_stored_or_reported(stored, base, edit):
    merged, conflicting_columns = merge_edit(stored, base, edit)

    assert conflicting_columns == {column for column in edit if merged[column] != edit[column]}


@given(items, items, edits)
def test_a_concurrent_change_is_never_overwritten(stored, base, edit):
    merged, _ = merge_edit(stored, base, edit)

    assert all(
        merged[column] == stored[column] for column in base if stored[column] != base[column]
    )


@given(items, edits, edits)
def test_edits_of_different_fields_commute(base, first_edit, other_edit):
    second_edit = {column: other_edit[column] for column in other_edit.keys() - first_edit.keys()}

    for earlier_edit, later_edit in [(first_edit, second_edit), (second_edit, first_edit)]:
        stored, _ = merge_edit(base, base, earlier_edit)
        assert merge_edit(stored, base, later_edit) == (base | first_edit | second_edit, set())
