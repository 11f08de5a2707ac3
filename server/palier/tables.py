"""Imports every table, so that `metadata` describes the whole schema."""

from sqlmodel import SQLModel

import palier.auth.models
import palier.billing.models
import palier.directory.models
import palier.documents.models
import palier.mail.models
import palier.media.models
import palier.reports.models
import palier.sync.models
import palier.teams.models  # noqa: F401

metadata = SQLModel.metadata
