"""Reports that reach the server through the API, and readers of what comes back."""

import json
import re
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from pypdf import PdfReader
from sqlmodel import update

from dev.sample_reports.device import Device, build_op
from dev.sample_reports.examples import ExampleFile, load_examples
from dev.sample_reports.ops import build_directory_ops, build_draft_ops, build_signing_ops
from palier.billing import ledger
from palier.columns import get_current_time
from palier.database import open_transaction
from palier.documents import pdf
from palier.documents.content import SignedReport
from palier.documents.models import IssuingJob
from palier.documents.seal import Seal
from palier.documents.snapshot import parse_snapshot
from palier.reports.models import Report
from tests.media.factories import build_jpeg, build_video, encode_image

LOGO_SIZE, PHOTO_SIZE, SIGNATURE_SIZE = (90, 30), (64, 48), (80, 20)
SIGNATURE_FILE = ExampleFile(encode_image(Image.new("RGBA", SIGNATURE_SIZE), "PNG"), "image/png")


def build_example(report_type="move_in", room_count=1):
    """Return an example with small files, cut to `room_count` rooms. The second has a video."""
    [example] = load_examples(report_type)
    snapshot = example.snapshot
    snapshot["rooms"] = snapshot["rooms"][:room_count]
    snapshot["meterMedia"] = []
    for meter in snapshot["meters"]:
        meter["mediaId"] = None
    for party in snapshot["parties"]:
        party["email"] = f"{party['id']}@example.com"
    example.attach_image(snapshot["team"]["logo"], ExampleFile(build_jpeg(LOGO_SIZE)))
    for _room, media in example.list_media():
        if media["isVideo"]:
            example.attach_media(media, ExampleFile(build_video(1), "video/mp4"))
            example.attach_image(media["thumbnail"], ExampleFile(build_jpeg(PHOTO_SIZE)))
        else:
            example.attach_media(media, ExampleFile(build_jpeg(PHOTO_SIZE)))
            media["thumbnail"] = None
    return example


def build_minimal_example():
    """Return the smallest report that can be issued: one outdoor room, one item, no photo."""
    example = build_example()
    room = example.snapshot["rooms"][0]
    for media in room["media"]:
        del example.files[media["id"]]
    room.update(roomType="garden", items=room["items"][:1], media=[])
    example.snapshot.update(keyEntries=[], notices=[])
    return example


def add_funds(user, amount_cents=5000):
    with open_transaction() as session:
        ledger.credit_team(session, user.team_id, amount_cents)


def read_pdf_text(content):
    return " ".join(
        " ".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages).split()
    )


class SyncedReport:
    """A report that a device has drafted, and by default signed and uploaded."""

    def __init__(self, client, user, example=None, reservation="", signature_count=3):
        self.client, self.user, self.device = client, user, Device(client, user.token)
        self.example = example or build_minimal_example()
        self.snapshot = self.example.snapshot
        self.id = self.snapshot["reportId"]
        ops = build_signing_ops(self.example, [SIGNATURE_FILE], reservation)
        self.content, self.sha256 = ops[0]["payload"]["content"], ops[0]["payload"]["sha256"]
        self.signature_ops = ops[2:]
        draft_ops = [*build_directory_ops(self.example), *build_draft_ops(self.example)]
        self.device.push([*draft_ops, *ops[: 2 + signature_count]])

    def upload_files(self):
        for file_id, file in self.example.files.items():
            self.device.upload(file_id, file)
        return self

    def approve(self, prefix="", sha256=None):
        order = {"snapshotSha256": sha256 or self.sha256}
        path = f"{prefix}/reports/{self.id}/payment"
        return self.client.post(path, json=order, headers=self.user.headers)

    def request_issue(self):
        return self.client.post(f"/reports/{self.id}/issue", headers=self.user.headers)

    def pay(self):
        self.upload_files().approve("/dev").raise_for_status()
        self.request_issue().raise_for_status()
        return self

    def reopen(self):
        observed_state = {
            "status": "signed",
            "snapshotId": self.signature_ops[0]["payload"]["snapshotId"],
            "signatureIds": [op["entityId"] for op in self.signature_ops],
        }
        draft = {"status": "draft", "snapshotId": None}
        self.device.push([build_op("report", self.id, draft, observed_state)])

    def sign_again(self):
        ops = build_signing_ops(self.example, [SIGNATURE_FILE])
        self.sha256 = ops[0]["payload"]["sha256"]
        self.device.push(ops)

    def get_document(self):
        return self.request_issue().json()["document"]

    def download_pdf(self):
        return self.device.download(self.get_document()["pdfKey"])

    def get_status(self):
        with open_transaction() as session:
            return session.get(Report, UUID(self.id)).status

    def list_ledger_amounts(self, kind):
        entries = self.device.call("GET", "/billing/balance").json()["entries"]
        return [entry["amountCents"] for entry in entries if entry["kind"] == kind]

    def make_retry_due(self):
        with open_transaction() as session:
            job = update(IssuingJob).filter_by(report_id=UUID(self.id))
            session.exec(job.values(next_attempt_at=get_current_time()))

    def find_download_path(self, mail_sink, party_index=0):
        mail = mail_sink.list_mails(self.snapshot["parties"][party_index]["email"])[-1]
        return re.search(r"/documents/[\w-]+", mail.text)[0]

    def find_verification_path(self):
        annotations = PdfReader(BytesIO(self.download_pdf())).pages[-1]["/Annots"]
        [url] = [entry["/A"]["/URI"] for entry in annotations if "/A" in entry]
        return url[url.index("/verify/") :]


def change_one_byte(content):
    middle = len(content) // 2
    return content[:middle] + bytes([content[middle] ^ 1]) + content[middle + 1 :]


def build_signed_report(snapshot):
    """Return what the renderers take, without a database."""
    content = json.dumps(snapshot)
    return SignedReport(uuid4(), content, "0" * 64, parse_snapshot(content), [], {})


def render_pdf(snapshot, read_file=lambda _: build_jpeg(), level="test"):
    output = BytesIO()
    seal = Seal("https://palier.example/verify/1", level, [])
    pdf.write_pdf(build_signed_report(snapshot), seal, read_file, output)
    return output.getvalue()
