import ipaddress
from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request

from app.api.dependencies import Context, Session
from app.api.errors import describe_errors
from app.schemas.credits import DeviceRequest, DeviceToken
from app.schemas.errors import ErrorCode
from app.services import devices
from app.services.counters import RateLimit, enforce_rate_limit

# One IPv6 subscriber controls at least this network.
IPV6_PREFIX_LENGTH = 64

router = APIRouter(tags=["devices"])


@router.post(
    "/v1/devices",
    status_code=HTTPStatus.CREATED,
    responses=describe_errors(ErrorCode.DEVICE_EXISTS, ErrorCode.RATE_LIMITED),
)
async def register_device(
    body: DeviceRequest, request: Request, context: Context, session: Session
) -> DeviceToken:
    """Register a device and grant its 5 free operations.

    A known `deviceId` gets 409, never a token; the app then registers a new id.
    """
    now = context.clock()
    limit = RateLimit("register", context.settings.registrations_per_hour, timedelta(hours=1))
    async with context.autocommit_engine.connect() as connection:
        await enforce_rate_limit(connection, limit, _get_client_network(request), now)
    return DeviceToken(token=await devices.register_device(session, body.device_id, now))


def _get_client_network(request: Request) -> str:
    """Uvicorn has replaced the peer by X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS."""
    try:
        address = ipaddress.ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    network = ipaddress.IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
