"""What PDF/A-3b requires beyond the pages: metadata, a colour profile, declared attachments."""

from dataclasses import dataclass

from pikepdf import AttachedFileSpec, Dictionary, Name, Pdf
from PIL import ImageCms

PRINT_ANNOTATION_FLAG = 4


@dataclass(frozen=True)
class Attachment:
    name: str
    mime_type: str
    relationship: Name
    content: bytes


def attach_files(document: Pdf, attachments: list[Attachment]) -> None:
    document.Root.AF = []
    for attachment in attachments:
        specification = AttachedFileSpec(
            document,
            attachment.content,
            filename=attachment.name,
            mime_type=attachment.mime_type,
            relationship=attachment.relationship,
        )
        document.attachments[attachment.name] = specification
        document.Root.AF.append(specification.obj)


def add_colour_profile(document: Pdf) -> None:
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB"))
    document.Root.OutputIntents = [
        Dictionary(
            Type=Name.OutputIntent,
            S=Name.GTS_PDFA1,
            OutputConditionIdentifier="sRGB IEC61966-2.1",
            DestOutputProfile=document.make_stream(profile.tobytes(), N=3),
        )
    ]


def complete_links_and_fonts(document: Pdf) -> None:
    """PDF/A requires these entries, which the layout engine omits."""
    for page in document.pages:
        for annotation in page.obj.get(Name.Annots, []):
            annotation.F = PRINT_ANNOTATION_FLAG
    for font in document.objects:
        if isinstance(font, Dictionary) and font.get(Name.Subtype) == Name.CIDFontType2:
            font.CIDToGIDMap = font.get(Name.CIDToGIDMap, Name.Identity)


def convert_document(document: Pdf) -> None:
    add_colour_profile(document)
    complete_links_and_fonts(document)
    with document.open_metadata(set_pikepdf_as_editor=False) as metadata:
        metadata.load_from_docinfo(document.docinfo)
        metadata["pdfaid:part"], metadata["pdfaid:conformance"] = "3", "B"
