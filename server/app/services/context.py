from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from app.clock import Clock
from app.database import SessionFactory
from app.services.billing.verifier import PurchaseVerifier
from app.services.conversion.libreoffice import LibreOffice
from app.services.jobs.runner import JobRunner
from app.services.language_model import LanguageModel
from app.settings import Settings


@dataclass(frozen=True)
class ServerContext:
    """The objects that live as long as the process."""

    settings: Settings
    clock: Clock
    create_session: SessionFactory
    # For statements that need no transaction. It shares the sessions' pool, so a task that holds
    # a connection of either must not wait for one of the other.
    autocommit_engine: AsyncEngine
    verifier: PurchaseVerifier
    model: LanguageModel
    libreoffice: LibreOffice
    runner: JobRunner
