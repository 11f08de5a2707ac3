"""Every production route."""

from fastapi import APIRouter

from palier.analysis.pdf_import.router import router as pdf_import_router
from palier.analysis.router import router as analysis_router
from palier.auth.router import router as auth_router
from palier.billing.router import router as billing_router
from palier.documents.router import router as documents_router
from palier.errors import ErrorBody
from palier.health.router import router as health_router
from palier.media.router import router as media_router
from palier.sync.router import router as sync_router
from palier.teams.router import router as teams_router

router = APIRouter(
    responses={"4XX": {"model": ErrorBody}},
    generate_unique_id_function=lambda route: route.name,
)
# Routes are matched in order, and most requests are for these.
router.include_router(sync_router)
router.include_router(auth_router)
router.include_router(teams_router)
router.include_router(media_router)
router.include_router(analysis_router)
router.include_router(pdf_import_router)
router.include_router(billing_router)
router.include_router(documents_router)
router.include_router(health_router)
