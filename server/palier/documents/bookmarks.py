"""The PDF's outline: one bookmark for each heading of the template that has an id."""

import re
from html import unescape

from pikepdf import Array, OutlineItem, Page, Pdf

HEADING_PATTERN = re.compile(r'<h\d><span id="([\w-]+)">([^<]*)<')


def find_headings(html: str) -> dict[str, str]:
    """Return the text of each heading, by id, in document order."""
    return {heading_id: unescape(text) for heading_id, text in HEADING_PATTERN.findall(html)}


def add_heading_links(html: str) -> str:
    """The layout engine records the position of an element only if a link points to it."""
    links = "".join(f'<a href="#{heading_id}" hidden></a>' for heading_id in find_headings(html))
    return html.replace("</body>", f"{links}</body>")


def extract_first_destinations(document: Pdf) -> dict[str, Array]:
    """Remove the named destinations, in which a heading that repeats has one entry per page."""
    entries = list(document.Root.Names.Dests.Names.as_list())
    del document.Root.Names.Dests
    pairs = zip(map(str, entries[::2]), map(Array, entries[1::2]), strict=True)
    return dict(sorted(pairs, key=lambda pair: Page(pair[1][0]).index, reverse=True))


def add_bookmarks(document: Pdf, html: str) -> None:
    destinations = extract_first_destinations(document)
    with document.open_outline() as outline:
        for heading_id, text in find_headings(html).items():
            # A heading without visible text has no position.
            if heading_id in destinations:
                outline.root.append(OutlineItem(text, destinations[heading_id]))
