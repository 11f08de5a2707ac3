from typing import Literal

from palier.documents.models import IssuedDocumentFields
from palier.schemas import ApiModel


class IssuingStatus(ApiModel):
    status: Literal["paid", "issued"]
    document: IssuedDocumentFields | None
