from sqlmodel import Field

from palier.reports.models import Condition
from palier.schemas import ApiModel, Language, UserText


class ItemProposal(ApiModel):
    name: str
    quantity: int = Field(ge=1)
    condition: Condition
    condition_assessed: bool
    """False when the source gave no evidence of the condition."""
    description: str
    confidence: float = Field(ge=0, le=1)


class ItemProposals(ApiModel):
    items: list[ItemProposal]


class DictationRequest(ApiModel):
    transcript: UserText
    language: Language
