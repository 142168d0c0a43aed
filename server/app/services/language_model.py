"""The adapter to any OpenAI-compatible Chat Completions endpoint."""

import asyncio
import ssl
from functools import cache
from typing import TypeVar

import openai
from openai.types.chat import ChatCompletionContentPartParam
from pydantic import BaseModel, ConfigDict, ValidationError

from app.logs import logger
from app.metrics import MODEL_FAILURES, MODEL_SECONDS
from app.settings import Settings


class ReplyModel(BaseModel):
    """Base of structured replies. Strict JSON Schema mode needs closed objects."""

    model_config = ConfigDict(json_schema_extra={"additionalProperties": False})


Reply = TypeVar("Reply", bound=ReplyModel)


class ModelUnavailableError(Exception):
    """The endpoint gave no completion, after the SDK's retries."""


def create_model_client(settings: Settings) -> openai.AsyncOpenAI:
    """The SDK retries timeouts, 429 and 5xx with backoff, and honors Retry-After."""
    return openai.AsyncOpenAI(
        base_url=settings.model_base_url,
        api_key=settings.model_api_key.get_secret_value(),
        timeout=settings.model_timeout_seconds,
        max_retries=settings.model_max_retries,
        # The default client's pool takes time quadratic in its connections on every request.
        http_client=openai.DefaultAsyncHttpx2Client(verify=ssl.create_default_context()),
    )


class LanguageModel:
    def __init__(self, settings: Settings, client: openai.AsyncOpenAI) -> None:
        self._settings = settings
        # The SDK imports this resource on first use, which would block the event loop.
        self._completions = client.chat.completions
        self._semaphore = asyncio.Semaphore(settings.model_concurrency)

    async def request_reply(
        self,
        reply_type: type[Reply],
        instructions: str,
        content: str | list[ChatCompletionContentPartParam],
        max_output_tokens: int,
    ) -> Reply | None:
        """Return the parsed reply, or None if it is refused, truncated or malformed.

        `content` in parts holds an image, and goes to the vision model.
        """
        try:
            async with self._semaphore:
                with MODEL_SECONDS.time():
                    text = await self._complete_chat(
                        reply_type, instructions, content, max_output_tokens
                    )
        except (openai.APIError, ValueError) as error:
            error_type = type(error).__name__
            MODEL_FAILURES.labels(error_type).inc()
            logger.warning("model_call_failed", error_type=error_type)
            if isinstance(error, openai.BadRequestError):
                # A content filter or the context length: a smaller request may pass.
                return None
            raise ModelUnavailableError from None
        try:
            return reply_type.model_validate_json(text or "")
        except ValidationError:
            return None

    async def _complete_chat(
        self,
        reply_type: type[ReplyModel],
        instructions: str,
        content: str | list[ChatCompletionContentPartParam],
        max_output_tokens: int,
    ) -> str | None:
        settings = self._settings
        vision_model_name = settings.vision_model_name or settings.model_name
        completion = await self._completions.create(
            model=settings.model_name if isinstance(content, str) else vision_model_name,
            messages=[
                {"role": "system", "content": instructions},
                {"role": "user", "content": content},
            ],
            response_format={
                "type": "json_schema",
                "json_schema": {
                    "name": reply_type.__name__,
                    "schema": _get_json_schema(reply_type),
                    "strict": True,
                },
            },
            max_completion_tokens=min(max_output_tokens, settings.model_max_output_tokens),
        )
        # The SDK does not validate the body, and gateways answer 200 with an error object.
        choices = getattr(completion, "choices", None)
        if not choices or not getattr(choices[0], "message", None):
            raise ValueError("the completion has no message")
        choice = completion.choices[0]
        is_complete = choice.finish_reason not in ("length", "content_filter")
        return choice.message.content if is_complete and not choice.message.refusal else None


@cache
def _get_json_schema(reply_type: type[ReplyModel]) -> dict[str, object]:
    return reply_type.model_json_schema()
