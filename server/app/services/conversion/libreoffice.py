"""The adapter to headless LibreOffice."""

import asyncio
import contextlib
import os
import shutil
import signal
import tempfile
from pathlib import Path

from app.logs import logger
from app.schemas.conversion import OfficeFormat
from app.services.billing.plans import MEBIBYTE
from app.services.conversion.external_links import (
    DAMAGED_PACKAGE_ERRORS,
    write_package_without_links,
)
from app.settings import Settings

MAX_PDF_BYTES = 100 * MEBIBYTE
PROFILE_SETTINGS_PATH = Path(__file__).with_name("libreoffice_profile.xcu")
# Naming the filter keeps a disguised file away from LibreOffice's other importers.
IMPORT_FILTERS = {
    OfficeFormat.DOCX: "MS Word 2007 XML",
    OfficeFormat.XLSX: "Calc MS Excel 2007 XML",
    OfficeFormat.PPTX: "Impress MS PowerPoint 2007 XML",
}


class LibreOffice:
    def __init__(self, settings: Settings) -> None:
        self._executable = settings.libreoffice_path
        self._timeout_seconds = settings.conversion_timeout_seconds
        self._semaphore = asyncio.Semaphore(settings.conversion_concurrency)
        self.is_installed = shutil.which(self._executable) is not None

    async def convert_to_pdf(self, content: bytes, file_format: OfficeFormat) -> bytes | None:
        """Return None if the conversion fails, times out or exceeds MAX_PDF_BYTES."""
        async with self._semaphore:
            with tempfile.TemporaryDirectory(prefix="twinleaf-") as directory:
                input_path = Path(directory, f"document.{file_format}")
                try:
                    await _write_inputs_in_thread(input_path, content)
                except DAMAGED_PACKAGE_ERRORS as error:
                    logger.warning("conversion_failed", error_type=type(error).__name__)
                    return None
                exit_code = await self._run_process(input_path, file_format)
                if exit_code != 0:
                    logger.warning("conversion_failed", exit_code=exit_code)
                    return None
                return await asyncio.to_thread(_read_pdf, input_path.with_suffix(".pdf"))

    async def _run_process(self, input_path: Path, file_format: OfficeFormat) -> int:
        directory = input_path.parent
        process = await asyncio.create_subprocess_exec(
            self._executable,
            f"-env:UserInstallation={(directory / 'profile').as_uri()}",
            "--headless",
            "--norestore",
            f"--infilter={IMPORT_FILTERS[file_format]}",
            *("--convert-to", "pdf", "--outdir", directory, input_path),
            # The server's own environment holds secrets.
            env={"PATH": os.environ["PATH"], "HOME": str(directory), "TMPDIR": str(directory)},
            stdin=asyncio.subprocess.DEVNULL,
            stdout=asyncio.subprocess.DEVNULL,
            stderr=asyncio.subprocess.DEVNULL,
            start_new_session=True,
        )
        try:
            with contextlib.suppress(TimeoutError):
                await asyncio.wait_for(process.wait(), self._timeout_seconds)
        finally:
            # soffice is a launcher, so the whole process group has to end.
            with contextlib.suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            exit_code = await process.wait()
        return exit_code


async def _write_inputs_in_thread(input_path: Path, content: bytes) -> None:
    writing = asyncio.create_task(asyncio.to_thread(_write_inputs, input_path, content))
    try:
        await asyncio.shield(writing)
    finally:
        # A thread cannot be cancelled, and would write after the directory's removal.
        await asyncio.wait([writing])


def _write_inputs(input_path: Path, content: bytes) -> None:
    write_package_without_links(content, input_path)
    user_directory = input_path.parent / "profile" / "user"
    user_directory.mkdir(parents=True)
    shutil.copyfile(PROFILE_SETTINGS_PATH, user_directory / "registrymodifications.xcu")


def _read_pdf(path: Path) -> bytes | None:
    # LibreOffice exits with 0 when it cannot load the input.
    if not path.exists() or path.stat().st_size > MAX_PDF_BYTES:
        return None
    return path.read_bytes()
