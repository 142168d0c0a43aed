"""The app's side of the protocol."""

import time
from uuid import UUID, uuid4

WAIT_TIMEOUT_SECONDS = 120
UNIT_SIZE = 3_000


def wait_until(predicate):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, "the condition was not met before the timeout"
        time.sleep(0.005)


def build_text(prefix="text", length=UNIT_SIZE):
    """The default length costs one operation and fills a chunk of its own."""
    return prefix.ljust(length, "o")


def build_job(*texts, **fields):
    return {
        "jobId": str(uuid4()),
        "attempt": 1,
        "sourceLang": "en",
        "targetLang": "es",
        "mode": "standard",
        "maxOpsCharged": 10,
        "blocks": [
            {"id": f"b{index}", "kind": "paragraph", "text": text}
            for index, text in enumerate(texts or ["hello"])
        ],
    } | fields


def build_sized_job(*prefixes):
    """Build a job with one operation and one chunk for each prefix."""
    return build_job(*(build_text(prefix) for prefix in prefixes))


def get_translations(job):
    return {block["id"]: block["text"] for chunk in job["chunks"] for block in chunk["blocks"]}


def get_error(response):
    return response.status_code, response.json().get("code")


def read_json(response):
    assert response.is_success, response.text
    return response.json()


class DeviceClient:
    def __init__(self, server):
        self.server = server
        self.id = uuid4()
        registration = server.http.post("/v1/devices", json={"deviceId": str(self.id)})
        self.token = read_json(registration)["token"]

    def send_request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return self.server.http.request(method, path, headers=headers, **options)

    def sync_credits(self):
        return read_json(self.send_request("POST", "/v1/credits/sync"))

    def get_balance(self):
        state = self.sync_credits()
        return state["freeRemaining"] + state["monthlyRemaining"]

    def get_plan_and_balance(self):
        return self.sync_credits()["plan"], self.get_balance()

    def list_deltas(self, reason):
        self.sync_credits()
        page = read_json(self.send_request("GET", "/v1/credits/ledger", params={"limit": 100}))
        return [entry["delta"] for entry in reversed(page["entries"]) if entry["reason"] == reason]

    def verify_token(self, token, product_id="pro_monthly"):
        body = {"purchaseToken": token, "productId": product_id}
        return self.send_request("POST", "/v1/entitlements/verify", json=body)

    def subscribe(self, product_id="pro_monthly", **options):
        token = self.server.store.purchase_product(product_id, **options)
        read_json(self.verify_token(token, product_id))
        return token

    def submit_job(self, body, **changes):
        path = "/v1/ocr" if "pages" in body else "/v1/jobs"
        return self.send_request("POST", path, json=body | changes)

    def poll_job(self, body):
        return read_json(self.send_request("GET", f"/v1/jobs/{body['jobId']}"))

    def acknowledge_job(self, body, attempt=1):
        path = f"/v1/jobs/{body['jobId']}"
        return read_json(self.send_request("DELETE", path, params={"attempt": attempt}))

    def wait_for_chunks(self, body, pending_count):
        """Wait, without taking delivery, until only `pending_count` chunks are pending."""
        statement = """
            SELECT count(*) FROM job JOIN job_chunk ON job_id = job.id
            WHERE client_job_id = $1 AND job_chunk.status = 'pending'"""
        self._wait_for_count(statement, body, pending_count)

    def wait_for_job(self, body):
        """Wait, without taking delivery, until the attempt has ended."""
        statement = "SELECT count(*) FROM job WHERE client_job_id = $1 AND status = 'running'"
        self._wait_for_count(statement, body, 0)

    def _wait_for_count(self, statement, body, expected_count):
        database = self.server.database
        wait_until(lambda: database.fetch_value(statement, UUID(body["jobId"])) == expected_count)

    def run_job(self, body, **changes):
        """Submit the job and return it with its results, unacknowledged."""
        read_json(self.submit_job(body, **changes))
        self.wait_for_job(body)
        return self.poll_job(body)

    def start_stalled_job(self, *prefixes, stalled_count=1):
        """Submit a job, and return its body once only the stalled chunks are pending."""
        body = build_sized_job(*prefixes)
        read_json(self.submit_job(body))
        self.wait_for_chunks(body, stalled_count)
        return body

    def spend_operations(self, operation_count):
        body = build_sized_job(*["text"] * operation_count)
        assert self.run_job(body)["opsCharged"] == operation_count
        self.acknowledge_job(body)
