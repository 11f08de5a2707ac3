from palier.analysis.pdf_import.interpretation.blocks import Block, BlockSplitter
from palier.analysis.pdf_import.interpretation.dates import find_inspection_date
from palier.analysis.pdf_import.interpretation.keys import read_keys
from palier.analysis.pdf_import.interpretation.legend import find_legend
from palier.analysis.pdf_import.interpretation.lines import Line, build_lines
from palier.analysis.pdf_import.interpretation.margins import remove_running_lines
from palier.analysis.pdf_import.interpretation.meters import read_meters
from palier.analysis.pdf_import.interpretation.rooms import build_rooms
from palier.analysis.pdf_import.interpretation.sections import Section, SectionReader
from palier.analysis.pdf_import.interpretation.styles import ItemStyle
from palier.analysis.pdf_import.interpretation.vocabulary import is_report_title
from palier.analysis.pdf_import.page import Page
from palier.analysis.pdf_import.schemas import ImportedMeter, ImportedReport
from palier.schemas import Language

_TITLE_LINE_COUNT = 15


def interpret_pages(pages: list[Page], language: Language) -> ImportedReport:
    lines_by_page = [build_lines(page) for page in pages]
    all_lines = [line for lines in lines_by_page for line in lines]
    has_title = any(
        is_report_title(phrase.text)
        for lines in lines_by_page[:2]
        for line in lines[:_TITLE_LINE_COUNT]
        for phrase in line.phrases
    )
    lines_by_page = remove_running_lines(pages, lines_by_page)
    legend = find_legend(all_lines)
    item_style = ItemStyle([line for lines in lines_by_page for line in lines])
    blocks = BlockSplitter(item_style, legend).split_pages(list(map(Block, pages, lines_by_page)))
    sections = SectionReader(blocks, item_style, legend).read_sections()
    rooms = build_rooms(sections, language, has_title, any(page.is_scanned for page in pages))
    if not rooms:
        return ImportedReport()

    general_sections = [section for section in sections if not _describes_room(section)]
    meter_lines = {
        line
        for section in general_sections
        for line in section.lines
        if section.kind != "keys" or not read_keys([line], is_key_section=True, language=language)
    }
    return ImportedReport(
        rooms=rooms,
        inspection_date=find_inspection_date([line.text for line in all_lines]),
        meters=_read_all_meters(blocks, meter_lines),
        keys=[
            key
            for section in general_sections
            for key in read_keys(section.lines, section.kind == "keys", language)
        ],
    )


def _describes_room(section: Section) -> bool:
    return section.name is not None and any(entry.rating for entry in section.entries)


def _read_all_meters(blocks: list[Block], general_lines: set[Line]) -> list[ImportedMeter]:
    meters = {
        meter.kind: meter
        for block in reversed(blocks)
        for meter in read_meters([line for line in block.lines if line in general_lines])
    }
    return list(meters.values())
