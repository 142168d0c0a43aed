from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.client import (
    build_job,
    build_sized_job,
    build_text,
    get_error,
    get_translations,
    read_json,
)
from tests.support.fakes import STALL


def test_free_job_is_translated_for_one_operation(device):
    job = device.run_job(build_job("first page", "second page"))
    assert (job["status"], job["opsCharged"]) == ("done", 1)
    assert get_translations(job) == {"b0": "FIRST PAGE", "b1": "SECOND PAGE"}
    assert device.get_balance() == 4


def test_operations_are_reserved_before_the_model_answers(pro_device):
    pro_device.start_stalled_job(STALL, STALL, stalled_count=2)
    assert pro_device.get_balance() == 98


def test_results_appear_chunk_by_chunk(pro_device):
    job = pro_device.poll_job(pro_device.start_stalled_job(STALL, "text"))
    assert job["status"] == "running"
    assert [chunk["status"] for chunk in job["chunks"]] == ["pending", "done"]
    assert list(get_translations(job)) == ["b1"]


def test_job_over_the_free_cap_is_refused_with_its_cost(device, model):
    response = device.submit_job(build_sized_job(*["text"] * 4))
    assert get_error(response) == (413, "request_cap_exceeded")
    assert (response.json()["requiredOps"], response.json()["maxOpsPerRequest"]) == (4, 1)
    assert (device.get_balance(), model.requests) == (5, [])


def test_pro_cap_is_ten_operations(pro_device):
    pro_device.spend_operations(10)
    response = pro_device.submit_job(build_job(build_text(length=30_001)), maxOpsCharged=11)
    assert get_error(response) == (413, "request_cap_exceeded")


def test_job_over_the_balance_is_refused(device):
    for _ in range(5):
        device.spend_operations(1)
    response = device.submit_job(build_job())
    assert get_error(response) == (402, "insufficient_balance")
    assert (response.json()["requiredOps"], response.json()["remainingOps"]) == (1, 0)


def test_cost_above_the_accepted_estimate_is_refused(pro_device):
    response = pro_device.submit_job(build_sized_job("one", "two"), maxOpsCharged=1)
    assert get_error(response) == (409, "cost_exceeds_maximum")
    assert pro_device.get_balance() == 100


def test_repeated_submission_neither_runs_nor_charges_again(device, model):
    body = build_job()
    job = device.run_job(body)
    assert read_json(device.submit_job(body)) == job
    assert (device.get_balance(), len(model.requests)) == (4, 1)


def test_concurrent_duplicates_charge_once(device):
    body = build_job(STALL)
    with ThreadPoolExecutor(6) as pool:
        assert set(pool.map(lambda _: device.submit_job(body).status_code, range(6))) == {200}
    assert device.get_balance() == 4


@pytest.mark.parametrize(
    "changes",
    [
        {"targetLang": "fr"},
        {"mode": "professional"},
        {"blocks": build_job("other")["blocks"]},
        {"blocks": build_job("other")["blocks"], "attempt": 2},
    ],
)
def test_job_id_cannot_be_reused_for_other_content(device, changes):
    body = build_job()
    device.run_job(body)
    assert get_error(device.submit_job(body, **changes)) == (409, "job_content_mismatch")


def test_racing_jobs_accept_exactly_the_balance(device):
    with ThreadPoolExecutor(12) as pool:
        statuses = pool.map(lambda _: device.submit_job(build_job()).status_code, range(12))
        assert sorted(statuses) == [200] * 5 + [402] * 7


def test_devices_sharing_a_subscription_cannot_overspend_it(start_server, store):
    token = store.purchase_product("pro_monthly")
    devices = [start_server().register_device() for _ in range(2)]
    for device in devices:
        device.verify_token(token)

    def submit_ten_operations(device):
        return device.submit_job(build_job(build_text(STALL, 30_000))).status_code

    with ThreadPoolExecutor(14) as pool:
        assert sorted(pool.map(submit_ten_operations, devices * 7)) == [200] * 10 + [402] * 4


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_device_cannot_access_the_job_of_another(server, device, method):
    body = build_job()
    device.run_job(body)
    response = server.register_device().send_request(method, f"/v1/jobs/{body['jobId']}?attempt=1")
    assert get_error(response) == (404, "job_not_found")


@pytest.mark.parametrize(
    "body",
    [
        build_job("<x1/>"),
        build_job("a" + "<x1/>" * 3_001),
        build_job("a" + "\u0301" * 40 + "<x1/>" + "\u0316" * 40),
        build_job(blocks=build_job()["blocks"] * 2),
        build_job(missingBlockIds=["unknown"]),
        build_job(mode="custom", customInstructions="a" * 501),
        build_job(glossary=[{"source": "a", "target": "b"}] * 501),
        build_job(context={"sourceText": "a" * 6_001, "translatedText": ""}),
        build_job("one", "two", context={"sourceText": "", "translatedText": ""}),
    ],
)
def test_invalid_or_unbounded_input_is_refused_free_of_charge(device, body):
    assert get_error(device.submit_job(body)) == (422, "invalid_request")
    assert device.get_balance() == 5
