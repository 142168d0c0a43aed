"""Database tables. Importing this package registers all of them with SQLModel's metadata."""

from sqlmodel import SQLModel

from app.models.counter import WindowCounter
from app.models.device import Device
from app.models.job import JobChunk, JobRecord
from app.models.ledger import LedgerEntry
from app.models.subscription import Entitlement, Subscription

metadata = SQLModel.metadata

__all__ = [
    "Device",
    "Entitlement",
    "JobChunk",
    "JobRecord",
    "LedgerEntry",
    "Subscription",
    "WindowCounter",
    "metadata",
]
