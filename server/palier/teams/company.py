"""The company name, address and logo that reports print."""

from io import BytesIO

from PIL import Image
from sqlmodel import Session

from palier.auth.dependencies import Member
from palier.errors import ApiError
from palier.media import files
from palier.media.images import render_print_jpeg
from palier.sync.cursor import save_synced_row
from palier.teams.queries import lock_team_as_owner
from palier.teams.schemas import CompanyDetails

MAX_LOGO_BYTE_COUNT = 2 * 1024 * 1024


def update_details(session: Session, owner: Member, details: CompanyDetails) -> None:
    team = lock_team_as_owner(session, owner)
    team.name = details.name
    team.address = details.address.strip()
    save_synced_row(session, team)


def detect_logo_type(content: bytes) -> str:
    try:
        with Image.open(BytesIO(content), formats=["PNG", "JPEG"]) as image:
            return "image/png" if image.format == "PNG" else "image/jpeg"
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        raise ApiError(422, "invalid_logo", "The logo must be a PNG or JPEG image.") from error


def replace_logo(session: Session, owner: Member, content: bytes) -> None:
    """The previous file stays, because a snapshot, even one still offline, may refer to it."""
    mime_type = detect_logo_type(content)
    print_jpeg = render_print_jpeg(content, mime_type)
    file = files.write_bytes(session, owner.team_id, mime_type, content)
    files.write_print_jpeg(file, print_jpeg)
    team = lock_team_as_owner(session, owner)
    team.logo_file_id = file.id
    team.logo_sha256 = file.digests[0]
    save_synced_row(session, team)


def remove_logo(session: Session, owner: Member) -> None:
    team = lock_team_as_owner(session, owner)
    team.logo_file_id = team.logo_sha256 = None
    save_synced_row(session, team)
