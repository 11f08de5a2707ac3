"""Groups the lines of lists and prose into paragraphs."""

import re
from itertools import pairwise

from palier.analysis.pdf_import.interpretation.conditions import Legend, extract_rating
from palier.analysis.pdf_import.interpretation.entries import ATTRIBUTE_LABEL, is_unfinished
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.lists import BULLET, LABELLED_TEXT
from palier.analysis.pdf_import.interpretation.vocabulary import find_leading_item, fold_text
from palier.analysis.pdf_import.page import EMPTY_BOX, TextBox


def group_paragraphs(lines: list[Line], legend: Legend) -> list[list[Line]]:
    lines = [part for line in lines for part in _split_tiles(line, legend)]
    right_edge = max(line.box.right for line in lines)
    paragraphs = [[lines[0]]]
    for above, line in pairwise(lines):
        if _is_wrapped(above.box, line, right_edge) and not _starts_entry(above, line, legend):
            paragraphs[-1].append(line)
        else:
            paragraphs.append([line])
    return paragraphs


def _split_tiles(line: Line, legend: Legend) -> list[Line]:
    """One line per phrase if each has a name and a rating, as captions in a row of photos do."""
    is_tiled = all(
        (labelled := LABELLED_TEXT.match(phrase.text))
        and not ATTRIBUTE_LABEL.match(fold_text(phrase.text))
        and extract_rating(labelled["value"], legend)[0]
        for phrase in line.phrases
    )
    return [Line([phrase]) for phrase in line.phrases] if is_tiled else [line]


def _is_wrapped(above: TextBox, line: Line, right_edge: float) -> bool:
    if line.box.top - above.bottom >= 0.8 * line.box.height:
        return False
    is_lower_case = line.text[0].islower()
    if is_lower_case and not LABELLED_TEXT.match(line.text):
        return True
    first_word = line.box.words[0]
    is_full = above.right + (first_word.right - first_word.left) + 8 > right_edge
    return (
        is_full
        and len(above.text) > 45
        and not line.box.style.differs_from(above.style)
        and (is_lower_case or above.text.endswith(".") or not find_leading_item(line.text))
    )


def _starts_entry(above: Line, line: Line, legend: Legend) -> bool:
    if BULLET.match(line.text):
        return True
    if line.text[0].islower():
        return False
    labelled = LABELLED_TEXT.match(line.text)
    has_label = ATTRIBUTE_LABEL.match(fold_text(line.text)) or (
        labelled and len(labelled["label"].split()) <= 4
    )
    if has_label and line.text[0].isupper():
        return True
    if line.text[0].isalpha() and all(EMPTY_BOX in text for text in (above.text, line.text)):
        return True
    last_sentence = re.split(r"[.;]\s", above.text)[-1]
    are_both_rated = all(extract_rating(text, legend)[0] for text in (last_sentence, line.text))
    return are_both_rated and not is_unfinished(above.text)
