"""Random sequences of purchases, time, jobs and failures, against PostgreSQL."""

import math
from dataclasses import dataclass, field
from uuid import UUID

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from app.services.billing.periods import count_paid_periods
from dev.verifier import MONTH_COUNTS
from tests.support.client import (
    UNIT_SIZE,
    DeviceClient,
    build_job,
    build_text,
    get_translations,
)
from tests.support.fakes import FAIL, STALL, START_TIME
from tests.support.server import HIGH_LIMIT

DEVICE_INDEXES = st.integers(0, 1)
PRODUCT_IDS = st.sampled_from(list(MONTH_COUNTS))
BLOCK_TEXTS = st.builds(
    build_text, st.sampled_from(["text", FAIL, STALL]), st.sampled_from([1_400, 3_000, 13_000])
)
EXPECTED_REFUSALS = {"insufficient_balance", "request_cap_exceeded", "rerun_limit_reached"}


def draw_item(data, items):
    """Draw by index: `items` hold random ids, which must not influence Hypothesis."""
    return items[data.draw(st.integers(0, len(items) - 1))]


@dataclass
class TrackedJob:
    device: DeviceClient
    body: dict
    attempt: int = 0
    # Every block that a response included, and those of them that the app did not lose.
    delivered_ids: set = field(default_factory=set)
    stored_ids: set = field(default_factory=set)

    def count_operations(self, block_ids):
        blocks = [block for block in self.body["blocks"] if block["id"] in block_ids]
        return math.ceil(sum(len(block["text"]) for block in blocks) / UNIT_SIZE)


class BillingMachine(RuleBasedStateMachine):
    def __init__(self, server):
        super().__init__()
        self.server, self.store, self.database = server, server.store, server.database
        server.reset_state()
        self.devices = [server.register_device() for _ in range(2)]
        self.tokens = []
        self.jobs = []

    @initialize(day=st.sampled_from([15, 29, 31]), product_id=st.none() | PRODUCT_IDS)
    def start_account(self, day, product_id):
        self.server.clock.now = START_TIME.replace(day=day)
        if product_id:
            self.purchase_product(0, product_id)

    @rule(device_index=DEVICE_INDEXES, product_id=PRODUCT_IDS)
    def purchase_product(self, device_index, product_id):
        self.tokens.append(self.store.purchase_product(product_id))
        self.verify_token(device_index, self.tokens[-1])

    @precondition(lambda self: self.tokens)
    @rule(data=st.data(), device_index=DEVICE_INDEXES)
    def restore_purchase(self, data, device_index):
        self.verify_token(device_index, draw_item(data, self.tokens))

    def verify_token(self, device_index, token):
        response = self.devices[device_index].verify_token(token)
        assert response.status_code == (200 if self.store.is_available else 503)

    @precondition(lambda self: self.tokens)
    @rule(data=st.data(), change=st.sampled_from(["renew", "is_in_grace", "is_revoked"]))
    def change_purchase(self, data, change):
        token = draw_item(data, self.tokens)
        if change == "renew":
            added_months = MONTH_COUNTS[self.store.purchases[token].product_id]
            self.store.renew_purchase(token, self.count_paid_months(token) + added_months)
        else:
            self.store.update_purchase(token, **{change: True})

    def count_paid_months(self, token):
        purchase = self.store.purchases[token]
        return count_paid_periods(purchase.purchased_at, purchase.expires_at)

    @rule(is_available=st.booleans())
    def set_store_availability(self, is_available):
        self.store.is_available = is_available

    @rule(hours=st.sampled_from([0.3, 2, 24 * 10, 24 * 28, 24 * 31, 24 * 340]))
    def advance_time(self, hours):
        self.server.clock.advance_time(hours=hours)

    @rule(device_index=DEVICE_INDEXES, texts=st.lists(BLOCK_TEXTS, min_size=1, max_size=3))
    def submit_job(self, device_index, texts):
        job = TrackedJob(self.devices[device_index], build_job(*texts, maxOpsCharged=99))
        self.submit_attempt(job)
        if job.attempt:
            self.jobs.append(job)

    @precondition(lambda self: self.jobs)
    @rule(data=st.data())
    def retry_job(self, data):
        self.submit_attempt(draw_item(data, self.jobs))

    def submit_attempt(self, job):
        missing = [block for block in job.body["blocks"] if block["id"] not in job.stored_ids]
        missing_ids = [block["id"] for block in missing]
        response = job.device.submit_job(
            job.body, attempt=job.attempt + 1, missingBlockIds=missing_ids
        )
        if not response.is_success:
            assert response.json()["code"] in EXPECTED_REFUSALS
            return
        job.attempt += 1
        stalled_count = sum(block["text"].startswith(STALL) for block in missing)
        if stalled_count:
            job.device.wait_for_chunks(job.body, stalled_count)
        else:
            job.device.wait_for_job(job.body)

    @precondition(lambda self: self.jobs)
    @rule(data=st.data(), is_response_lost=st.booleans())
    def poll_job(self, data, is_response_lost):
        job = draw_item(data, self.jobs)
        block_ids = set(get_translations(job.device.poll_job(job.body)))
        job.delivered_ids |= block_ids
        if not is_response_lost:
            job.stored_ids |= block_ids

    @precondition(lambda self: self.jobs)
    @rule(data=st.data())
    def acknowledge_job(self, data):
        self.check_final_charge(draw_item(data, self.jobs))

    def check_final_charge(self, job):
        ops_charged = job.device.acknowledge_job(job.body, job.attempt)["opsCharged"]
        statement = "SELECT -sum(delta) FROM ledger_entry WHERE job_id = $1"
        ledger_charge = self.database.fetch_value(statement, UUID(job.body["jobId"]))
        assert ops_charged == ledger_charge == job.count_operations(job.delivered_ids)

    @invariant()
    def check_balances(self):
        for device in self.devices:
            state = device.sync_credits()
            assert 0 <= state["freeRemaining"] <= 5
            assert 0 <= state["monthlyRemaining"] <= 100

    @invariant()
    def check_periods(self):
        periods = self.database.fetch_rows(
            """SELECT count(*) FILTER (WHERE reason = 'grant_monthly') AS grant_count,
                coalesce(-sum(delta) FILTER (WHERE job_id IS NOT NULL), 0) AS net_charge
            FROM ledger_entry WHERE device_id = ANY($1) AND subscription_id IS NOT NULL
            GROUP BY subscription_id, period_start""",
            [device.id for device in self.devices],
        )
        assert all(row["grant_count"] <= 1 and 0 <= row["net_charge"] <= 100 for row in periods)
        paid_month_count = sum(map(self.count_paid_months, self.tokens))
        assert sum(row["grant_count"] for row in periods) <= paid_month_count

    def teardown(self):
        for job in self.jobs:
            self.check_final_charge(job)


def test_billing_invariants_hold_in_any_sequence(start_server):
    server = start_server(
        # Stalled calls of cancelled jobs stay open, because no lease is renewed in this test.
        model_concurrency=HIGH_LIMIT,
        free_refunded_operations_per_day=HIGH_LIMIT,
        pro_refunded_operations_per_day=HIGH_LIMIT,
    )
    run_state_machine_as_test(
        lambda: BillingMachine(server),
        settings=settings(
            max_examples=20,
            stateful_step_count=25,
            derandomize=True,
            deadline=None,
            suppress_health_check=HealthCheck,
        ),
    )
