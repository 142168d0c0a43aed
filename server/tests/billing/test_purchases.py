from concurrent.futures import ThreadPoolExecutor

import pytest

from app.services.billing.periods import get_period_start
from tests.support.client import get_error, read_json


def test_verifier_decides_the_product(device, store):
    response = device.verify_token(store.purchase_product("pro_monthly"), "pro_yearly")
    assert read_json(response)["plan"] == "pro_monthly"


def test_unknown_token_is_rejected(device):
    assert get_error(device.verify_token("forged")) == (422, "invalid_purchase")


def test_purchase_during_a_verifier_outage_can_be_verified_later(device, store):
    token = store.purchase_product("pro_monthly")
    store.is_available = False
    assert get_error(device.verify_token(token)) == (503, "verifier_unavailable")
    store.is_available = True
    assert read_json(device.verify_token(token))["monthlyRemaining"] == 100


def test_restore_on_a_second_device_shares_the_allowance(server, device):
    token = device.subscribe("pro_yearly")
    device.spend_operations(4)
    second_device = server.register_device()
    assert read_json(second_device.verify_token(token))["monthlyRemaining"] == 96
    second_device.spend_operations(1)
    assert device.get_balance() == 95


def test_shared_ledger_hides_the_job_ids_of_other_devices(server, device):
    token = device.subscribe()
    device.spend_operations(1)
    second_device = server.register_device()
    second_device.verify_token(token)
    entries = read_json(second_device.send_request("GET", "/v1/credits/ledger"))["entries"]
    assert [entry["jobId"] for entry in entries if entry["reason"] == "charge"] == [None]


def test_same_token_verified_concurrently_grants_once(start_server, store):
    token = store.purchase_product("pro_yearly")
    devices = [start_server().register_device() for _ in range(2)]
    with ThreadPoolExecutor(6) as pool:
        states = pool.map(lambda device: read_json(device.verify_token(token)), devices * 3)
        assert {state["monthlyRemaining"] for state in states} == {100}
    devices[0].spend_operations(1)
    assert devices[1].get_balance() == 99


@pytest.mark.parametrize("changes", [{}, {"is_revoked": True}, {"is_in_grace": True}])
def test_inactive_token_does_not_replace_an_active_one(device, clock, store, changes):
    inactive_token = store.purchase_product("pro_monthly")
    store.update_purchase(inactive_token, **changes)
    clock.set_time("2027-02-20")
    device.subscribe("pro_yearly")
    device.spend_operations(1)
    state = read_json(device.verify_token(inactive_token))
    assert (state["plan"], state["monthlyRemaining"]) == ("pro_yearly", 99)


@pytest.mark.parametrize("order", [("pro_yearly", "pro_monthly"), ("pro_monthly", "pro_yearly")])
def test_restore_of_two_subscriptions_keeps_the_one_paid_longer(server, device, clock, order):
    tokens = [server.register_device().subscribe(product_id) for product_id in order]
    for token in tokens:
        device.verify_token(token)
    clock.set_time("2027-03-01")
    assert device.get_plan_and_balance() == ("pro_yearly", 100)


def test_queued_plan_counts_as_paid_time_in_a_restore(server, device, clock):
    device.subscribe("pro_monthly")
    device.subscribe("pro_yearly")
    clock.advance_time(days=1)
    device.verify_token(server.register_device().subscribe("pro_monthly"))
    clock.set_time("2027-03-01")
    assert device.get_plan_and_balance() == ("pro_yearly", 100)


@pytest.mark.parametrize(
    ("date", "expected_state"), [("2027-01-20", "revoked"), ("2027-06-01", "expired")]
)
def test_token_that_the_store_no_longer_knows_ends_pro(device, clock, store, date, expected_state):
    del store.purchases[device.subscribe()]
    clock.set_time(date)
    state = device.sync_credits()
    assert (state["plan"], state["entitlementState"]) == ("free", expected_state)


def test_change_to_yearly_starts_when_the_paid_month_ends(device, clock):
    clock.set_time("2027-01-31T08:00")
    device.subscribe("pro_monthly")
    device.spend_operations(3)
    clock.set_time("2027-02-10")
    device.subscribe("pro_yearly")
    assert device.get_plan_and_balance() == ("pro_monthly", 97)

    clock.set_time("2027-02-28T08:00")
    state = device.sync_credits()
    assert (state["plan"], state["monthlyRemaining"]) == ("pro_yearly", 100)
    assert state["periodResetAt"] == "2027-03-31T08:00:00Z"
    assert state["expiresAt"] == "2028-02-29T08:00:00Z"


def test_month_then_year_gives_thirteen_grants(pro_device, clock):
    clock.advance_time(days=5)
    pro_device.subscribe("pro_yearly")
    for _ in range(22):
        clock.advance_time(days=20)
        pro_device.sync_credits()
    assert pro_device.list_deltas("grant_monthly") == [100] * 13


def test_change_to_monthly_starts_when_the_paid_year_ends(device, clock):
    device.subscribe("pro_yearly")
    clock.set_time("2027-06-01")
    device.subscribe("pro_monthly")
    clock.set_time("2028-01-15T09:59")
    assert device.sync_credits()["plan"] == "pro_yearly"
    clock.set_time("2028-01-15T10:00")
    assert device.get_plan_and_balance() == ("pro_monthly", 100)
    clock.set_time("2028-02-15T10:00")
    assert device.sync_credits()["plan"] == "free"


def test_plan_change_under_the_same_token_keeps_the_anchor(device, clock, store):
    token = device.subscribe("pro_monthly")
    store.update_purchase(token, product_id="pro_yearly")
    store.renew_purchase(token, 13)
    clock.set_time("2027-02-20")
    state = device.sync_credits()
    assert (state["plan"], state["periodResetAt"]) == ("pro_yearly", "2027-03-15T10:00:00Z")


def test_queued_plan_starts_at_once_when_the_current_one_is_refunded(device, clock, store):
    yearly_token = device.subscribe("pro_yearly")
    clock.advance_time(days=1)
    device.subscribe("pro_monthly")
    store.update_purchase(yearly_token, is_revoked=True)
    clock.advance_time(days=1)
    state = device.sync_credits()
    assert (state["plan"], state["expiresAt"]) == ("pro_monthly", "2027-02-16T10:00:00Z")


def test_subscription_after_a_lapse_sets_a_new_anchor(pro_device, clock):
    clock.set_time("2027-03-03T12:00")
    pro_device.subscribe("pro_yearly")
    state = pro_device.sync_credits()
    assert (state["monthlyRemaining"], state["periodResetAt"]) == (100, "2027-04-03T12:00:00Z")


def test_token_reused_after_a_lapse_sets_a_new_anchor(device, clock, store):
    token = device.subscribe()
    device.spend_operations(2)
    clock.set_time("2027-03-03T12:00")
    store.update_purchase(token, purchased_at=clock.now, expires_at=get_period_start(clock.now, 1))
    state = device.sync_credits()
    assert (state["monthlyRemaining"], state["periodResetAt"]) == (100, "2027-04-03T12:00:00Z")


def test_lapse_of_a_queued_plan_does_not_count_as_paid(device, clock, store):
    device.subscribe("pro_yearly")
    clock.advance_time(days=1)
    token = device.subscribe("pro_monthly")
    clock.set_time("2027-09-01")
    store.update_purchase(token, purchased_at=clock.now, expires_at=get_period_start(clock.now, 1))
    device.sync_credits()
    clock.set_time("2028-01-20")
    assert device.sync_credits()["expiresAt"] == "2028-03-15T10:00:00Z"


def test_purchase_time_ahead_of_the_server_clock_is_granted(device, clock, store):
    token = store.purchase_product("pro_monthly")
    clock.advance_time(seconds=-30)
    assert read_json(device.verify_token(token))["monthlyRemaining"] == 100
