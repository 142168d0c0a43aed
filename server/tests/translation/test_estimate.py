import json
from pathlib import Path

import pytest

from app.schemas.translation import TranslationRequest
from app.services.jobs.work import count_operations
from app.services.translation.work import TranslationWork
from tests.support.client import build_job

VECTORS_PATH = Path(__file__).parent.parent / "vectors" / "operation_estimates.json"
VECTORS = json.loads(VECTORS_PATH.read_text(encoding="utf-8"))


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_estimate_matches_the_vectors_shared_with_the_app(vector):
    texts = [block["markup"] * block["repeatCount"] for block in vector["blocks"]]
    body = build_job(*texts, sourceLang=vector["sourceLang"], targetLang=vector["targetLang"])
    work = TranslationWork(TranslationRequest.model_validate(body), model=None)
    character_count = sum(work.item_weights)
    assert (character_count, work.unit_size) == (vector["characterCount"], vector["unitSize"])
    assert count_operations(character_count, work.unit_size) == vector["operationCount"]
