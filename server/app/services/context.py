from dataclasses import dataclass

from app.clock import Clock
from app.database import SessionFactory
from app.services.billing.verifier import PurchaseVerifier
from app.services.jobs.runner import JobRunner
from app.services.language_model import LanguageModel
from app.services.libreoffice import LibreOffice
from app.settings import Settings


@dataclass(frozen=True)
class ServerContext:
    """The objects that live as long as the process."""

    settings: Settings
    clock: Clock
    create_session: SessionFactory
    verifier: PurchaseVerifier
    model: LanguageModel
    libreoffice: LibreOffice
    runner: JobRunner
