from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.fakes import build_completion

CELL = {
    "kind": "table_cell",
    "text": "Total",
    "left": -0.01,
    "top": 0.2,
    "right": 0.5,
    "bottom": 0.25,
    "cell": {"table": 0, "row": 2, "column": 1},
}


def build_ocr_job(page_count):
    pages = [
        {"id": f"p{index}", "mimeType": "image/png", "imageBase64": "aGVsbG8="}
        for index in range(page_count)
    ]
    job_fields = {"jobId": str(uuid4()), "attempt": 1, "maxOpsCharged": 10}
    return job_fields | {"sourceLang": "auto", "pages": pages}


def test_vision_model_returns_blocks_with_boxes(device, model):
    model.scripted_replies = [build_completion({"blocks": [CELL]})]
    job = device.run_job(build_ocr_job(1))
    expected_block = {
        "kind": "table_cell",
        "text": "Total",
        "box": [0, 0.2, 0.5, 0.25],
        "tableRef": {"table": 0, "row": 2, "col": 1},
    }
    assert job["chunks"][0]["pages"] == [{"id": "p0", "blocks": [expected_block]}]
    assert model.requests[0]["model"] == "vision-model"


@pytest.mark.parametrize(("page_count", "expected_ops"), [(1, 1), (5, 1), (6, 2)])
def test_five_pages_cost_one_operation(pro_device, page_count, expected_ops):
    assert pro_device.run_job(build_ocr_job(page_count))["opsCharged"] == expected_ops


def test_six_pages_exceed_the_free_cap(device):
    assert get_error(device.submit_job(build_ocr_job(6))) == (413, "request_cap_exceeded")


def test_boxes_in_pixels_fail_the_page_free_of_charge(device, model):
    model.scripted_replies = [build_completion({"blocks": [CELL | {"right": 640}]})] * 2
    job = device.run_job(build_ocr_job(1))
    assert (job["failureCode"], job["opsCharged"]) == ("invalid_model_output", 0)


def test_failed_page_is_refunded_and_retried_alone(pro_device, model):
    model.scripted_replies = [ConnectionError()]
    body = build_ocr_job(6)
    assert pro_device.run_job(body)["opsCharged"] == 1
    job = pro_device.run_job(body, attempt=2)
    assert (len(job["chunks"]), job["opsCharged"]) == (1, 2)
