from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from app.api.dependencies import get_caller, get_context, read_credentials
from app.errors import ApiError
from app.schemas.errors import ErrorCode

# Above what a valid request can hold, even if its ids consist of these characters.
MAX_DELIMITER_COUNT = 300_000
JSON_DELIMITERS = (b",", b"[", b"{")


class LargeJsonRoute(APIRoute):
    """A route whose body has tens of megabytes, in a few long strings.

    FastAPI parses a body on the event loop before it runs any dependency, and that much JSON in
    small values takes gigabytes and many seconds. So the caller and the body are checked first.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_checked_request(request: Request) -> Response:
            await get_caller(await get_context(request), await read_credentials(request))
            _check_delimiter_count(await request.body())
            return await handle_request(request)

        return handle_checked_request


def _check_delimiter_count(body: bytes) -> None:
    delimiter_count = sum(body.count(delimiter) for delimiter in JSON_DELIMITERS)
    if delimiter_count > MAX_DELIMITER_COUNT:
        message = (
            f"the body has {delimiter_count} JSON delimiters; the limit is {MAX_DELIMITER_COUNT}"
        )
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
