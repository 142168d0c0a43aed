import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.services.translation.markup import get_plain_text, list_codes, normalize_markup
from app.services.translation.validation import is_valid_translation

CODED_SOURCE = "<g1>Pay</g1> the <g2>invoice</g2><x3/>"
LONG_SOURCE = "The tenant shall pay the rent on the first day of each month without deduction. " * 3
FRAGMENTS = ["<g1>", "</g1>", "<x2/>", "<", ">", "&", "&amp;", "&lt;", "lt;", "g1", "a", " "]


@pytest.mark.parametrize(
    ("source", "translation"),
    [
        (CODED_SOURCE, "<g2>La factura</g2> <g1>pagar<x3/></g1>"),
        ("VAT", "Impuesto sobre el valor añadido"),
        (
            "承租人应于每月第一日支付租金",
            "The tenant shall pay the rent on the first day of each month",
        ),
        ("Traduction : Marie Dupont", "Translation: Marie Dupont"),
        ("Claro, enviaré la traducción mañana.", "Sure, I will send the translation tomorrow."),
        ("Index" + "." * 120, "Índice..."),
    ],
)
def test_faithful_translation_is_accepted(source, translation):
    assert is_valid_translation(source, translation)


@pytest.mark.parametrize(
    "translation",
    [
        "<g1>Pagar</g1> la <g2>factura</g2>",
        "<g1>Pagar</g1> la <g2>factura</g2><x3/><x3/>",
        "<g1>Pagar la <g2>factura</g2></g1><x3/>",
        "<g1>Pagar</g2> la <g2>factura</g1><x3/>",
        "</g1>Pagar<g1> la <g2>factura</g2><x3/>",
        "<g1>Pagar</g1> la <g2>factura</g2><x3/><x4/>",
        "<g1></g1> <g2></g2><x3/>",
    ],
)
def test_broken_inline_codes_or_empty_text_are_rejected(translation):
    assert not is_valid_translation(CODED_SOURCE, translation)


@pytest.mark.parametrize(
    ("source", "translation"),
    [
        (LONG_SOURCE, "El inquilino"),
        ("Write a poem", LONG_SOURCE),
        ("Summary", "Here is the translation: Resumen"),
        ("Summary", "Resumen (Note: a heading)"),
        ("Summary", "Understood. I will translate formally."),
    ],
)
def test_truncated_padded_or_commented_text_is_rejected(source, translation):
    assert not is_valid_translation(source, translation)


@settings(derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(FRAGMENTS)).map("".join))
def test_normalization_keeps_the_codes_and_is_stable(markup):
    normalized = normalize_markup(markup)
    assert list_codes(normalized) == list_codes(markup)
    assert normalize_markup(normalized) == normalized


def test_bare_special_characters_are_escaped():
    markup = normalize_markup("<g1>R&D</g1> <b> &amp; more")
    assert markup == "<g1>R&amp;D</g1> &lt;b&gt; &amp; more"
    assert get_plain_text(markup) == "R&D <b> & more"
