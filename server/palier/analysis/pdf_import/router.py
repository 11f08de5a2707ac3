from fastapi import APIRouter, Request

from palier.analysis.jobs import run_analysis_job
from palier.analysis.pdf_import.limits import MAX_PDF_BYTE_COUNT, TIMEOUT_SECONDS
from palier.analysis.pdf_import.schemas import ImportedReport
from palier.auth.dependencies import CurrentMember
from palier.request_body import read_limited_body
from palier.schemas import Language

router = APIRouter(prefix="/ai", tags=["analysis"])

_PDF_BODY = {
    "required": True,
    "content": {"application/pdf": {"schema": {"type": "string", "format": "binary"}}},
}


@router.post("/import", openapi_extra={"requestBody": _PDF_BODY})
async def import_report(
    request: Request, _: CurrentMember, language: Language = "fr"
) -> ImportedReport:
    """Propose the rooms, items, date, meters and keys of an earlier report. Nothing is stored."""
    return await run_analysis_job(
        "palier.analysis.pdf_import.importer:import_pdf",
        await read_limited_body(request, MAX_PDF_BYTE_COUNT, "pdf_too_large"),
        {"language": language},
        ImportedReport,
        TIMEOUT_SECONDS,
    )
