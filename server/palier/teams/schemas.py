from uuid import UUID

from palier.auth.schemas import EmailAddress, Name
from palier.schemas import ApiModel, UserText


class CompanyDetails(ApiModel):
    name: Name
    address: UserText


class InvitationRequest(ApiModel):
    email: EmailAddress


class OwnershipTransfer(ApiModel):
    membership_id: UUID
