"""Layout conversion: one Office file becomes a PDF, for one operation."""

import io
import zipfile

from app.errors import ApiError
from app.schemas.conversion import OfficeFormat
from app.schemas.errors import ErrorCode
from app.schemas.jobs import FailureCode, JobKind
from app.services.billing.plans import MEBIBYTE
from app.services.conversion.external_links import is_relationships_part
from app.services.conversion.libreoffice import LibreOffice
from app.services.jobs.work import ChunkOutcome

MAX_UNPACKED_BYTES = 500 * MEBIBYTE
MAX_ENTRY_COUNT = 10_000
# These parts are parsed into memory. Excel's limit of 65,530 hyperlinks a sheet fits.
MAX_RELATIONSHIPS_BYTES = 16 * MEBIBYTE
OFFICE_COMPRESSION_METHODS = (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED)
DIRECTORY_ENTRY_SIGNATURE = b"PK\x01\x02"


class ConversionWork:
    kind = JobKind.CONVERSION
    unit_size = 1

    def __init__(self, content: bytes, file_format: OfficeFormat, libreoffice: LibreOffice) -> None:
        _check_package(content)
        self._content = content
        self._file_format = file_format
        self._libreoffice = libreoffice
        self.item_weights = [1]
        # The file is the only item, so every attempt runs it.
        self.missing_indexes: list[int] | None = [0]

    def serialize_content(self) -> bytes:
        return self._file_format.encode() + self._content

    def split_into_chunks(self, item_indexes: list[int]) -> list[list[int]]:
        return [item_indexes]

    async def process_chunk(self, item_indexes: list[int]) -> ChunkOutcome:
        pdf = await self._libreoffice.convert_to_pdf(self._content, self._file_format)
        if pdf is None:
            return ChunkOutcome(failure_code=FailureCode.CONVERSION_FAILED)
        return ChunkOutcome(item_indexes, pdf)


def _check_package(content: bytes) -> None:
    # ZipFile would take seconds to read the million entries that fit in a body.
    entry_count = content.count(DIRECTORY_ENTRY_SIGNATURE)
    if entry_count > MAX_ENTRY_COUNT:
        message = f"the package has {entry_count} entries; the limit is {MAX_ENTRY_COUNT}"
        raise ApiError(ErrorCode.INVALID_FILE, message)
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as package:
            entries = package.infolist()
    except (zipfile.BadZipFile, NotImplementedError, ValueError):
        message = "the body is not a ZIP package; it may be encrypted, legacy or damaged"
        raise ApiError(ErrorCode.INVALID_FILE, message) from None
    if not any(entry.filename.lower() == "[content_types].xml" for entry in entries):
        raise ApiError(ErrorCode.INVALID_FILE, "the package has no [Content_Types].xml")
    if any(entry.compress_type not in OFFICE_COMPRESSION_METHODS for entry in entries):
        raise ApiError(ErrorCode.INVALID_FILE, "an entry is neither stored nor deflated")
    if any(
        entry.file_size > MAX_RELATIONSHIPS_BYTES
        for entry in entries
        if is_relationships_part(entry.filename)
    ):
        message = f"a .rels part is larger than {MAX_RELATIONSHIPS_BYTES} bytes"
        raise ApiError(ErrorCode.INVALID_FILE, message)
    unpacked_bytes = sum(entry.file_size for entry in entries)
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        message = (
            f"the package unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}"
        )
        raise ApiError(ErrorCode.INVALID_FILE, message)
