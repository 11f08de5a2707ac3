"""Finds the type style in which a document prints its item names."""

from collections import defaultdict

from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SURFACE_KEYS,
    count_letters,
    find_leading_item,
    parse_room_name,
)
from palier.analysis.pdf_import.page import TextBox, TextStyle, merge_boxes


class ItemStyle:
    """The style of the phrases that start with the most different catalog items."""

    def __init__(self, lines: list[Line]) -> None:
        groups: dict[tuple[str, bool, float], list[TextBox]] = defaultdict(list)
        for line in lines:
            for phrase in line.phrases:
                name = split_leading_run(phrase)[0]
                if find_leading_item(name.text) and not parse_room_name(name.text):
                    style = name.style
                    groups[style.face, style.is_bold, style.size if style.face else 0].append(name)
        names = max(groups.values(), key=_count_name_evidence, default=[])
        styles = sorted((name.style for name in names), key=lambda style: style.size)
        self.style = styles[len(styles) // 2] if styles else TextStyle()
        self._is_upper_case = sum(name.text.isupper() for name in names) > len(names) / 2

    def is_emphasised(self, title: TextBox) -> bool:
        """Whether `title` stands out more than an item name does."""
        size_ratio = title.style.size / max(self.style.size, 1)
        return (
            size_ratio > (1.04 if title.style.face else 1.16)
            or (title.is_bold and not self.style.is_bold)
            or (title.text.isupper() and count_letters(title.text) > 3 and not self._is_upper_case)
            or (title.is_bold and size_ratio > 0.95 and title.style.differs_from(self.style))
        )

    def is_room_title(self, phrase: TextBox) -> bool:
        return bool(parse_room_name(phrase.text)) and self.is_emphasised(phrase)

    def is_name(self, phrase: TextBox) -> bool:
        """Whether `phrase` starts with a catalog item, in the style of the item names."""
        name = split_leading_run(phrase)[0]
        return bool(find_leading_item(name.text)) and not name.style.differs_from(self.style)


def _count_name_evidence(names: list[TextBox]) -> int:
    """Remarks also start with items ("Poignée cassée"), but seldom with a floor or a ceiling."""
    keys = [item.key for name in names if (item := find_leading_item(name.text))]
    return len(set(keys)) + 2 * len(set(keys).intersection(SURFACE_KEYS))


def split_leading_run(phrase: TextBox) -> tuple[TextBox, TextBox | None]:
    """The first words of `phrase` that share a style, and the other words."""
    words = [word for word in phrase.words if count_letters(word.text)]
    end = next((word for word in words if word.style.differs_from(words[0].style)), None)
    if end is None:
        return phrase, None
    index = phrase.words.index(end)
    while index > 1 and phrase.words[index - 1].style == end.style:
        index -= 1
    return merge_boxes(phrase.words[:index]), merge_boxes(phrase.words[index:])
