from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from palier.analysis.dictation.proposals import structure_transcript
from palier.analysis.jobs import run_analysis_job
from palier.analysis.schemas import DictationRequest, ItemProposals
from palier.auth.dependencies import get_current_member
from palier.request_body import read_limited_body
from palier.schemas import Language

MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024
PHOTO_TIMEOUT_SECONDS = 90
JPEG_BODY = {
    "requestBody": {
        "required": True,
        "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}},
    }
}

router = APIRouter(prefix="/ai", tags=["analysis"], dependencies=[Depends(get_current_member)])


@router.post("/voice")
def analyze_dictation(body: DictationRequest) -> ItemProposals:
    # Parsing is linear in a bounded input, so it does not wait behind PDFs in the analysis queue.
    return ItemProposals(items=structure_transcript(body.transcript, body.language))


@router.post("/photo", openapi_extra=JPEG_BODY)
async def analyze_photo(
    request: Request,
    language: Language,
    room_type: Annotated[str | None, Query(alias="roomType", max_length=100)] = None,
) -> ItemProposals:
    content = await read_limited_body(request, MAX_PHOTO_BYTE_COUNT, "photo_too_large")
    return await run_analysis_job(
        "palier.analysis.photo.service:propose_items",
        content,
        {"language": language, "room_type_name": room_type},
        ItemProposals,
        PHOTO_TIMEOUT_SECONDS,
    )
