"""Takes a one-room report from its draft to its PDF, through the production routes."""

from dataclasses import dataclass
from functools import cache

from dev.sample_reports.detail_pictures import draw_logo, draw_signature
from dev.sample_reports.device import Device
from dev.sample_reports.examples import ExampleFile, ExampleReport, load_examples
from dev.sample_reports.ops import build_directory_ops, build_draft_ops, build_signing_ops
from dev.sample_reports.room_pictures import draw_room
from palier.media.segments import compute_digest


@dataclass(frozen=True)
class SignedReport:
    id: str
    snapshot_sha256: str
    recipient: str


@cache
def draw_images() -> tuple[ExampleFile, ExampleFile, ExampleFile]:
    return (
        ExampleFile(draw_logo("Marchand", "Immobilier"), "image/png"),
        ExampleFile(draw_room("kitchen")),
        ExampleFile(draw_signature(0), "image/png"),
    )


def build_example(logo: ExampleFile, photo: ExampleFile) -> ExampleReport:
    [example] = load_examples("move_in")
    example.snapshot["rooms"] = example.snapshot["rooms"][:1]
    for party in example.snapshot["parties"]:
        party["email"] = f"{party['id']}@example.com"
    example.attach_image(example.snapshot["team"]["logo"], logo)
    for _, media in example.list_media():
        media["thumbnail"] = None
        example.attach_media(media, photo)
    return example


def sign_report(device: Device) -> SignedReport:
    logo, photo, signature = draw_images()
    example = build_example(logo, photo)
    signing_ops = build_signing_ops(example, [signature])
    device.push([*build_directory_ops(example), *build_draft_ops(example), *signing_ops])
    for file_id, file in example.files.items():
        device.upload(file_id, file)
    snapshot = example.snapshot
    return SignedReport(
        snapshot["reportId"], signing_ops[0]["payload"]["sha256"], snapshot["parties"][0]["email"]
    )


def pay_report(device: Device, report: SignedReport) -> None:
    order = {"snapshotSha256": report.snapshot_sha256}
    device.call("POST", f"/reports/{report.id}/payment", json=order)
    device.request_issuing(report.id)


def download_document(device: Device, report: SignedReport) -> bytes:
    """Wait until the paid report is issued, and return its PDF."""
    document = device.wait_for_document(report.id)
    content = device.download(document["pdfKey"])
    if compute_digest(content) != document["sha256"]:
        raise RuntimeError(f"The PDF of report {report.id} does not match its sha256.")
    return content
