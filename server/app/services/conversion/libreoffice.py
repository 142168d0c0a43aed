"""The adapter to headless LibreOffice."""

import asyncio
import contextlib
import os
import shutil
import signal
import sys
import tempfile
from pathlib import Path

from app.logs import logger
from app.schemas.conversion import OfficeFormat
from app.services.billing.plans import MEBIBYTE
from app.services.conversion import external_links
from app.settings import Settings

MAX_PDF_BYTES = 100 * MEBIBYTE
PROFILE_SETTINGS_PATH = Path(__file__).with_name("libreoffice_profile.xcu")
# Naming the filter keeps a disguised file away from LibreOffice's other importers.
IMPORT_FILTERS = {
    OfficeFormat.DOCX: "MS Word 2007 XML",
    OfficeFormat.XLSX: "Calc MS Excel 2007 XML",
    OfficeFormat.PPTX: "Impress MS PowerPoint 2007 XML",
}


class ProcessFailedError(Exception):
    """The message holds the program's name and exit code, and so no content."""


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
                    async with asyncio.timeout(self._timeout_seconds):
                        await _write_input(content, input_path)
                        await self._run_converter(input_path, file_format)
                except (TimeoutError, ProcessFailedError) as error:
                    logger.warning("conversion_failed", reason=repr(error))
                    return None
                return await asyncio.to_thread(_read_pdf, input_path.with_suffix(".pdf"))

    async def _run_converter(self, input_path: Path, file_format: OfficeFormat) -> None:
        directory = input_path.parent
        command = [
            self._executable,
            f"-env:UserInstallation={_create_profile(directory).as_uri()}",
            "--headless",
            "--norestore",
            f"--infilter={IMPORT_FILTERS[file_format]}",
            *("--convert-to", "pdf", "--outdir", str(directory), str(input_path)),
        ]
        await _run_process(command, directory)


async def _write_input(content: bytes, input_path: Path) -> None:
    command = [sys.executable, "-I", external_links.__file__, str(input_path)]
    await _run_process(command, input_path.parent, content)


def _create_profile(directory: Path) -> Path:
    user_directory = directory / "profile" / "user"
    user_directory.mkdir(parents=True)
    shutil.copyfile(PROFILE_SETTINGS_PATH, user_directory / "registrymodifications.xcu")
    return user_directory.parent


async def _run_process(command: list[str], directory: Path, stdin_content: bytes = b"") -> None:
    process = await asyncio.create_subprocess_exec(
        *command,
        # The server's own environment holds secrets.
        env={"PATH": os.environ["PATH"], "HOME": str(directory), "TMPDIR": str(directory)},
        stdin=asyncio.subprocess.PIPE if stdin_content else asyncio.subprocess.DEVNULL,
        stdout=asyncio.subprocess.DEVNULL,
        stderr=asyncio.subprocess.DEVNULL,
        start_new_session=True,
    )
    try:
        await process.communicate(stdin_content or None)
    finally:
        # soffice is a launcher, so the whole process group has to end.
        with contextlib.suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        exit_code = await process.wait()
    if exit_code != 0:
        raise ProcessFailedError(f"{Path(command[0]).name} exited with {exit_code}")


def _read_pdf(path: Path) -> bytes | None:
    # LibreOffice exits with 0 when it cannot load the input.
    if not path.exists() or path.stat().st_size > MAX_PDF_BYTES:
        return None
    return path.read_bytes()
