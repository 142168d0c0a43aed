from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import asyncpg
import pytest

from app.services.billing.periods import get_period_start
from tests.support.client import read_json


def test_new_device_has_five_free_operations(device):
    assert device.sync_credits() == {
        "deviceId": str(device.id),
        "plan": "free",
        "freeRemaining": 5,
        "monthlyRemaining": 0,
        "periodResetAt": None,
        "expiresAt": None,
        "entitlementState": None,
        "maxFileBytes": 10 * 1_048_576,
        "maxOpsPerRequest": 1,
    }


def test_yearly_plan_refills_in_a_month_and_renews_in_a_year(device):
    device.subscribe("pro_yearly")
    assert device.sync_credits() == {
        "deviceId": str(device.id),
        "plan": "pro_yearly",
        "freeRemaining": 0,
        "monthlyRemaining": 100,
        "periodResetAt": "2027-02-15T10:00:00Z",
        "expiresAt": "2028-01-15T10:00:00Z",
        "entitlementState": "active",
        "maxFileBytes": 50 * 1_048_576,
        "maxOpsPerRequest": 10,
    }


@pytest.mark.parametrize("purchase_date", ["2027-01-29", "2027-01-30", "2027-01-31", "2028-02-29"])
def test_yearly_plan_gives_exactly_twelve_grants(device, clock, purchase_date):
    clock.set_time(purchase_date)
    device.subscribe("pro_yearly")
    for _ in range(20):
        clock.advance_time(days=20)
        device.sync_credits()
    assert device.list_deltas("grant_monthly") == [100] * 12


def test_expiry_an_hour_past_the_anniversary_gives_no_thirteenth_grant(device, clock):
    device.subscribe("pro_yearly", expiry_offset=timedelta(hours=1))
    clock.set_time("2028-01-14")
    device.spend_operations(3)
    clock.set_time("2028-01-15T10:30")
    assert device.get_plan_and_balance() == ("pro_yearly", 97)


def test_balance_resets_at_the_instant_of_the_period_start(device, clock):
    clock.set_time("2027-01-31T08:00")
    device.subscribe("pro_yearly")
    device.spend_operations(4)
    clock.set_time("2027-02-28T07:59:59.999999")
    assert device.get_balance() == 96
    clock.set_time("2027-02-28T08:00")
    state = device.sync_credits()
    assert (state["monthlyRemaining"], state["periodResetAt"]) == (100, "2027-03-31T08:00:00Z")


def test_months_without_a_call_do_not_add_up(device, clock):
    device.subscribe("pro_yearly")
    clock.set_time("2027-07-01")
    assert device.get_balance() == 100
    assert device.list_deltas("grant_monthly") == [100, 100]


def test_first_job_of_a_period_gets_the_grant_without_a_sync(device, clock):
    device.subscribe("pro_yearly")
    clock.set_time("2027-02-20")
    device.spend_operations(2)
    assert device.get_balance() == 98


def test_concurrent_calls_in_a_new_period_make_one_grant(start_server, clock, store):
    token = store.purchase_product("pro_yearly")
    devices = [start_server().register_device() for _ in range(2)]
    for device in devices:
        read_json(device.verify_token(token))
    clock.set_time("2027-02-20")
    with ThreadPoolExecutor(8) as pool:
        assert set(pool.map(lambda device: device.get_balance(), devices * 4)) == {100}
    assert devices[0].list_deltas("grant_monthly") == [100, 100]


def test_database_rejects_a_second_grant_for_a_period(pro_device, database):
    with pytest.raises(asyncpg.UniqueViolationError):
        database.fetch_rows(
            """INSERT INTO ledger_entry
                (device_id, subscription_id, period_start, delta, reason, at)
            SELECT device_id, subscription_id, period_start, delta, reason, at FROM ledger_entry
            WHERE device_id = $1 AND reason = 'grant_monthly'""",
            pro_device.id,
        )


@pytest.mark.parametrize(
    "statement", ["UPDATE ledger_entry SET delta = 9", "DELETE FROM ledger_entry"]
)
def test_ledger_is_append_only(device, database, statement):
    with pytest.raises(asyncpg.RaiseError, match="append-only"):
        database.fetch_rows(f"{statement} WHERE device_id = $1", device.id)


def test_renewal_needs_no_action_from_the_user(device, clock, store):
    token = device.subscribe()
    device.spend_operations(2)
    store.renew_purchase(token, 2)
    clock.now = get_period_start(clock.now, 1)
    assert device.get_plan_and_balance() == ("pro_monthly", 100)


def test_late_renewal_is_found_after_the_plan_dropped_to_free(device, clock, store):
    token = device.subscribe()
    clock.set_time("2027-02-16")
    assert device.get_plan_and_balance() == ("free", 5)
    store.renew_purchase(token, 2)
    clock.advance_time(minutes=1)
    assert device.get_plan_and_balance() == ("pro_monthly", 100)


def test_purchase_is_verified_again_before_a_grant(device, clock, store):
    token = device.subscribe("pro_yearly")
    clock.set_time("2027-02-15T09:59")
    device.sync_credits()
    store.update_purchase(token, is_revoked=True)
    clock.set_time("2027-02-15T10:00")
    assert device.sync_credits()["entitlementState"] == "revoked"
    assert device.list_deltas("grant_monthly") == [100]


def test_revocation_ends_pro_within_a_day(device, clock, store):
    store.update_purchase(device.subscribe("pro_yearly"), is_revoked=True)
    clock.advance_time(days=1)
    assert device.get_plan_and_balance() == ("free", 5)


def test_free_operations_are_kept_under_pro_and_return_at_expiry(device, clock):
    device.spend_operations(1)
    device.subscribe()
    device.spend_operations(3)
    clock.set_time("2027-02-15T10:00")
    state = device.sync_credits()
    assert (state["plan"], state["entitlementState"]) == ("free", "expired")
    assert (state["freeRemaining"], state["monthlyRemaining"]) == (4, 0)


def test_ledger_pages_run_from_newest_to_oldest(device):
    device.spend_operations(1)
    device.subscribe()

    def read_page(**params):
        return read_json(device.send_request("GET", "/v1/credits/ledger", params=params))

    first_page = read_page(limit=2)
    last_page = read_page(limit=2, cursor=first_page["nextCursor"])
    assert [entry["reason"] for entry in first_page["entries"]] == ["grant_monthly", "charge"]
    assert [entry["reason"] for entry in last_page["entries"]] == ["grant_free"]
    assert last_page["nextCursor"] is None
