import asyncio
import json
from concurrent.futures import Future
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx2

from app.schemas.credits import ProductId
from app.services.billing.periods import get_period_start
from app.services.billing.verifier import StorePurchase, VerifierUnavailableError
from app.services.translation.markup import CODE_PATTERN
from dev.verifier import MONTH_COUNTS

START_TIME = datetime(2027, 1, 15, 10, tzinfo=UTC)

# A request whose segments contain one of these stalls or fails, until end_faults is called.
STALL = "stall"
FAIL = "fail"


class FrozenClock:
    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)

    def set_time(self, text):
        self.now = datetime.fromisoformat(text).replace(tzinfo=UTC)


class FakeStore:
    def __init__(self, clock):
        self.clock = clock
        self.reset_state()

    def reset_state(self):
        self.purchases = {}
        self.is_available = True

    def purchase_product(self, product_id, expiry_offset=timedelta()):
        token = f"token-{uuid4()}"
        expires_at = get_period_start(self.clock.now, MONTH_COUNTS[product_id]) + expiry_offset
        self.purchases[token] = StorePurchase(ProductId(product_id), self.clock.now, expires_at)
        return token

    def update_purchase(self, token, **changes):
        self.purchases[token] = replace(self.purchases[token], **changes)

    def renew_purchase(self, token, total_month_count):
        expires_at = get_period_start(self.purchases[token].purchased_at, total_month_count)
        self.update_purchase(token, expires_at=expires_at, is_in_grace=False)

    async def verify_purchase(self, purchase_token):
        await asyncio.sleep(0)
        if not self.is_available:
            raise VerifierUnavailableError
        return self.purchases.get(purchase_token)


def translate_text(markup):
    parts = CODE_PATTERN.split(markup)
    parts[::2] = [text.upper() for text in parts[::2]]
    return "".join(parts)


def translate_segments(segments):
    return [{"id": segment["id"], "text": translate_text(segment["text"])} for segment in segments]


def build_completion(reply, finish_reason="stop", refusal=None):
    content = reply if isinstance(reply, str | None) else json.dumps(reply)
    message = {"role": "assistant", "content": content, "refusal": refusal}
    choice = {"index": 0, "finish_reason": finish_reason, "message": message}
    return httpx2.Response(200, json={"choices": [choice]})


class FakeModel:
    """The HTTP side of a Chat Completions endpoint. It translates into upper case.

    Each of `scripted_replies` answers one request first: a response, an exception to raise, or a
    function from the correct segments to faulty ones.
    """

    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.requests = []
        self.scripted_replies = []
        self._recovery = Future()
        # A running future cannot be cancelled by one of the requests that wait for it.
        self._recovery.set_running_or_notify_cancel()
        self.active_request_count = 0

    def end_faults(self):
        self._recovery.set_result(None)

    @property
    def messages(self):
        return [json.loads(request["messages"][1]["content"]) for request in self.requests]

    async def handle_request(self, request):
        body = json.loads(request.content)
        self.requests.append(body)
        script = self.scripted_replies.pop(0) if self.scripted_replies else None
        if isinstance(script, httpx2.Response):
            return script
        if isinstance(script, Exception):
            raise script
        content = body["messages"][1]["content"]
        if not isinstance(content, str):
            return build_completion({"blocks": []})

        segments = json.loads(content)["segments"]
        text = " ".join(segment["text"] for segment in segments)
        if STALL in text:
            await self._wait_for_recovery()
        if FAIL in text and not self._recovery.done():
            return httpx2.Response(500, json={"error": {"message": text}})
        translations = translate_segments(segments)
        return build_completion({"segments": script(translations) if script else translations})

    async def _wait_for_recovery(self):
        self.active_request_count += 1
        try:
            await asyncio.wrap_future(self._recovery)
        finally:
            self.active_request_count -= 1
