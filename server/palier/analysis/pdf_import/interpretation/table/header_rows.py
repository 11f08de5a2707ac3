"""Joins the lines of wrapped cells, so that a header is judged by its whole labels."""

from dataclasses import dataclass

from palier.analysis.pdf_import.interpretation.conditions import Legend
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.table.columns import find_role, parse_column
from palier.analysis.pdf_import.interpretation.vocabulary import find_leading_item
from palier.analysis.pdf_import.page import Page, TextBox, merge_boxes

_MAX_LINE_COUNT = 7


@dataclass
class LabelRow:
    """Lines that overlap or wrap, read as if they were a header."""

    lines: list[Line]
    labels: list[TextBox]

    @property
    def box(self) -> TextBox:
        return merge_boxes(self.labels)


def group_label_rows(lines: list[Line], page: Page, legend: Legend) -> list[LabelRow]:
    rows: list[LabelRow] = []
    for line in lines:
        labels = _split_labels(line, legend)
        if (
            rows
            and len(rows[-1].lines) < _MAX_LINE_COUNT
            and _continues_row(rows[-1], labels, page)
        ):
            rows[-1].lines.append(line)
            rows[-1].labels = _join_labels(rows[-1].labels, labels)
        else:
            rows.append(LabelRow([line], labels))
    return rows


def _continues_row(row: LabelRow, labels: list[TextBox], page: Page) -> bool:
    above, below = row.box, merge_boxes(labels)
    gap = (below.top - above.bottom) / min(below.height, 14)
    first = labels[0]
    is_new_item = (
        first.left < above.left + 60 and first.text[0].isupper() and find_leading_item(first.text)
    )
    if gap < (-0.6 if is_new_item and len(row.labels) > 2 else -0.25):
        return True
    return (
        gap < 0.3
        and not is_new_item
        and (len(row.labels) > 1 or len(labels) == 1 or row.labels[0].left > below.left + 40)
        and any(_find_upper_part(label, row.labels) for label in labels)
        and all(any(label.style.matches(other.style) for other in row.labels) for label in labels)
        and not page.find_horizontal_rules(
            below.left - 3, above.bottom - 1.5, below.right + 3, below.top + 1.5
        )
    )


def _find_upper_part(label: TextBox, candidates: list[TextBox]) -> TextBox | None:
    return next(
        (
            upper
            for upper in candidates
            if upper.measure_overlap(label.left, label.right) > 0
            and label.top - upper.bottom < 0.4 * label.height
            and not (upper.is_rotated or label.is_rotated)
        ),
        None,
    )


def _join_labels(upper_labels: list[TextBox], labels: list[TextBox]) -> list[TextBox]:
    """A label above several others names their group, and stays apart."""
    joined = list(upper_labels)
    for label in labels:
        upper = _find_upper_part(label, upper_labels)
        if upper and sum(upper.measure_overlap(box.left, box.right) > 0 for box in labels) == 1:
            joined[joined.index(upper)] = merge_boxes([upper, label])
        else:
            joined.append(label)
    return sorted(joined, key=lambda label: label.left)


def _split_labels(line: Line, legend: Legend) -> list[TextBox]:
    """Separate condition labels that are printed close together, as in "TB B M"."""
    labels = []
    for phrase in line.phrases:
        words = [] if find_role(phrase.text) else list(phrase.words)
        parts: list[TextBox] = []
        while words and not phrase.is_rotated:
            for count in range(min(3, len(words)), 0, -1):
                column = parse_column(merge_boxes(words[:count]), legend)
                is_last = count == len(words) and parts
                if column and (
                    column.role == "tick"
                    or is_last
                    or (
                        count == 1 and column.label.text[0].isupper() and len(column.label.text) > 2
                    )
                ):
                    parts.append(column.label)
                    words = words[count:]
                    break
            else:
                break
        labels += parts if len(parts) >= 2 and not words else [phrase]
    return labels
