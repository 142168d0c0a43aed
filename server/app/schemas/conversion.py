from enum import StrEnum

from app.schemas.jobs import JobSubmission


class OfficeFormat(StrEnum):
    DOCX = "docx"
    XLSX = "xlsx"
    PPTX = "pptx"


class ConversionQuery(JobSubmission):
    format: OfficeFormat
