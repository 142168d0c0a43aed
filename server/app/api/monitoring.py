"""Endpoints for the load balancer and for monitoring. They are not part of the app's contract."""

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST, generate_latest
from sqlalchemy.exc import ProgrammingError
from sqlmodel import select

from app.api.dependencies import Session
from app.errors import ApiError
from app.models import Device
from app.schemas.errors import ErrorCode

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def get_readiness(session: Session) -> dict[str, str]:
    """Succeed only if the database answers and has the schema."""
    try:
        await session.exec(select(Device.id).limit(1))
    except ProgrammingError:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database is not migrated") from None
    return {"status": "ok"}


@router.get("/metrics")
async def get_metrics() -> Response:
    return Response(generate_latest(), media_type=CONTENT_TYPE_LATEST)
