import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.schemas.content import LanguageCode
from app.schemas.translation import SourceBlock
from app.services.translation.markup import has_same_codes, normalize_markup
from app.services.translation.segmentation import MAX_SEGMENT_LENGTH, join_translations, split_block
from tests.support.client import build_job, get_translations
from tests.support.fakes import FAIL, translate_text

SENTENCE = "The client shall pay 1.5 times the fee. "
MAX_ADDED_TAG_LENGTH = len("<g10></g10>")
TEXTS = st.builds(
    lambda text, count: text * count,
    st.sampled_from([SENTENCE, "a", "&amp;", "é́", "字。", "line\n", "a<x1/>"]),
    st.integers(1, 900),
)


def split_text(text):
    return split_block(SourceBlock(id="b0", kind="paragraph", text=text))


def join_segments(segments, language):
    return join_translations(segments, [segment.text for segment in segments], language)


def test_block_at_the_pro_cap_is_translated_in_calls_of_bounded_length(pro_device, model):
    text = f"<g1>{SENTENCE * 700}</g1> End."
    job = pro_device.run_job(build_job(text))
    assert get_translations(job) == {"b0": translate_text(text)}
    assert max(request["max_completion_tokens"] for request in model.requests) < 16_384


def test_block_with_a_failed_segment_is_refunded_whole(pro_device):
    job = pro_device.run_job(build_job(SENTENCE * 200 + FAIL))
    assert (job["status"], job["opsCharged"], get_translations(job)) == ("failed", 0, {})


def test_segments_end_at_sentence_ends():
    assert {segment.text.rstrip()[-4:] for segment in split_text(SENTENCE * 200)} == {"fee."}


@pytest.mark.parametrize(
    ("language", "space_count"), [(LanguageCode.ENGLISH, 1), (LanguageCode.JAPANESE, 0)]
)
def test_unspaced_source_is_joined_as_the_target_language_needs(language, space_count):
    assert join_segments(split_text("文です。" * 1_000), language).count(" ") == space_count


@settings(max_examples=100, derandomize=True, deadline=None, suppress_health_check=HealthCheck)
@given(st.lists(st.tuples(TEXTS, st.booleans()), min_size=1, max_size=6))
def test_segments_are_bounded_valid_markup_and_join_to_the_block(runs):
    markup = "".join(
        f"<g{index}>{text}</g{index}>" if is_paired else text
        for index, (text, is_paired) in enumerate(runs)
    )
    segments = split_text(markup)
    for segment in segments:
        assert len(segment.text) <= MAX_SEGMENT_LENGTH + MAX_ADDED_TAG_LENGTH
        assert has_same_codes(segment.text, segment.text)
        assert normalize_markup(segment.text) == segment.text
    joined = join_segments(segments, LanguageCode.JAPANESE)
    assert joined.rstrip() == markup.rstrip()
