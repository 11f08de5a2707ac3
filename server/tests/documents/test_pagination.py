"""Reports of random shapes, in which every word is unique."""

import re
from io import BytesIO
from itertools import count, islice
from random import Random

import pytest
from pypdf import PdfReader

from tests.documents.factories import SyncedReport, build_example, read_pdf_text, render_pdf


class RandomReport:
    def __init__(self, seed):
        self.random, self.word_indexes = Random(seed), count()
        snapshot = build_example(self.random.choice(["move_in", "move_out"]), room_count=4).snapshot
        item, media = snapshot["rooms"][1]["items"][0], snapshot["rooms"][1]["media"][0]
        for index, room in enumerate(snapshot["rooms"]):
            room["name"] = f"Pièce {index}"
            room["items"] = [
                item | {"isFlagged": False, "description": self.build_text([1, 1, 5, 30, 400])}
                for _ in range(self.random.choice([1, 5, 20]))
            ]
            room["media"] = [
                media | {"captionText": self.build_text([1, 25])}
                for _ in range(self.random.choice([0, 2, 20]))
            ]
        snapshot["generalRemarks"] = self.build_text([1, 1500])
        self.word_count = next(self.word_indexes)
        self.content = render_pdf(snapshot)

    def build_text(self, word_counts):
        indexes = islice(self.word_indexes, self.random.choice(word_counts))
        return " ".join(f"mot{index}" for index in indexes)


@pytest.fixture(scope="module", params=range(4))
def report(request):
    return RandomReport(request.param)


def test_every_word_is_printed_once(report):
    indexes = map(int, re.findall(r"mot(\d+)", read_pdf_text(report.content)))

    assert sorted(indexes) == list(range(report.word_count))


def test_every_bookmark_opens_the_page_of_its_heading(report):
    reader = PdfReader(BytesIO(report.content))

    pages = {item.title: reader.get_destination_page_number(item) for item in reader.outline}

    assert {"Pièce 0", "Pièce 3", "Logement"} <= set(pages)
    for title, index in pages.items():
        assert title in reader.pages[index].extract_text()


def test_a_room_bookmark_opens_the_first_page_of_the_room(report):
    reader = PdfReader(BytesIO(report.content))
    [bookmark] = [item for item in reader.outline if item.title == "Pièce 2"]

    earlier_pages = reader.pages[: reader.get_destination_page_number(bookmark)]

    assert not any("Pièce 2" in page.extract_text() for page in earlier_pages)


def test_a_reservation_longer_than_a_page_is_printed_whole(client, owner):
    lines = [f"mot{index}" for index in range(150)]

    report = SyncedReport(client, owner, build_example(), "\n".join(lines)).pay()

    assert re.findall(r"mot\d+", read_pdf_text(report.download_pdf())) == lines
