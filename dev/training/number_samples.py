"""Render labelled pieces of Arabic-script lines: numbers in three digit sets, and words."""

import random
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

import numpy as np
from fontTools.ttLib import TTFont
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

# Index 0 is the CTC blank. "x" stands for any run of letters. Persian and Urdu digits share the
# labels of the Arabic-Indic digits, because seven of the ten shapes are identical. The Arabic
# thousands separator is labelled as a comma, which it looks like in most fonts.
ALPHABET = "_x 0123456789٠١٢٣٤٥٦٧٨٩/.,-:%()٫،؛؟"
INPUT_HEIGHT = 32
PADDING_X = 6
PADDING_Y = 2

WESTERN_DIGITS = "0123456789"
ARABIC_INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩"
PERSIAN_DIGITS = "۰۱۲۳۴۵۶۷۸۹"
LABEL_TABLE = str.maketrans(PERSIAN_DIGITS + "٪٬", ARABIC_INDIC_DIGITS + "%,")
# Repeated letters approximate their frequency. Those that resemble digits are frequent.
ARABIC_LETTERS = "اااااااللللممنننووووييههههرررددبتةأإآءئىعغفقكسشصضطظحخجذزثپچگکیے"
ARABIC_VOWEL_MARKS = "\u064b\u064e\u064f\u0650\u0651"
LATIN_LETTERS = "aaabcddeeeefghiiijkllmnnoooprrssttuvwxyz"
NUMBER_PATTERNS = [
    "##/##/####",
    "##/##/####",
    "####/##/##",
    "####/#/##",
    "#/#/##",
    "##.##.####",
    "####-##-##",
    "##,###.##",
    "##,###.##",
    "#,###.##",
    "###,###",
    "#٬###٫##",
    "##٬###",
    "##٫#",
    "#.#",
    "##:##",
    "##%",
    "%##",
    "(#)",
    "(####)",
    "#-",
    "#.",
    "#",
    "#",
    "##",
    "##",
    "###",
    "####",
    "####",
    "######",
    "##########",
    "###-####",
]


@dataclass(frozen=True)
class Sample:
    pixels: NDArray[np.float32]
    label: str


@cache
def get_font_characters(font_path: Path) -> frozenset[str]:
    return frozenset(map(chr, TTFont(font_path).getBestCmap())) | {" "}


@lru_cache(2000)
def load_font(font_path: Path, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(font_path, size, layout_engine=ImageFont.Layout.RAQM)


def create_number(generator: random.Random) -> tuple[str, str]:
    digits = generator.choices([WESTERN_DIGITS, ARABIC_INDIC_DIGITS, PERSIAN_DIGITS], [2, 4, 4])[0]
    pattern = generator.choice(NUMBER_PATTERNS)
    if digits != WESTERN_DIGITS and generator.random() < 0.5:
        pattern = pattern.replace("%", "٪")
    text = "".join(generator.choice(digits) if symbol == "#" else symbol for symbol in pattern)
    return text, text.translate(LABEL_TABLE)


def create_word(generator: random.Random) -> tuple[str, str]:
    length = generator.choice([1, 2, 2, 3, 3, 4, 5, 6])
    if generator.random() < 0.15:
        text = "".join(generator.choices(LATIN_LETTERS, k=length + 1))
        return generator.choice([text, text.title(), text.upper()]), "x"
    letters = generator.choices(ARABIC_LETTERS, k=length)
    if generator.random() < 0.15:
        letters[generator.randrange(length)] += generator.choice(ARABIC_VOWEL_MARKS)
    return "".join(letters), "x"


def create_token(generator: random.Random, font_path: Path) -> tuple[list[str], str]:
    """Return pieces of text that the font covers, from left to right, and their label."""
    while True:
        is_number = generator.random() < 0.6
        text, label = (create_number if is_number else create_word)(generator)
        pieces = list(text) if is_number else [text]
        if generator.random() < 0.2:
            punctuation = generator.choice("،،،،..؛؟:")
            pieces, label = [punctuation, *pieces], punctuation + label
        if set("".join(pieces)) <= get_font_characters(font_path):
            return pieces, label


def choose_glyph_style(
    generator: random.Random, piece: str, font_path: Path, other_font_path: Path
) -> tuple[Path, float, float]:
    """Return a font, a scale and a rise in em. Varying them imitates fonts outside the training set."""
    if piece in "٠۰":
        # The zero is a dot, which only its height tells from a period.
        font = load_font(font_path, 100)
        mask, (_, offset) = font.getmask2(piece, anchor="ls")
        _, top, _, bottom = mask.getbbox()
        digit_height = -font.getbbox(chr(ord(piece) + 9), anchor="ls")[1]
        scale = generator.uniform(0.7, 1.15)
        center = -(offset + (top + bottom) / 2) * scale
        return font_path, scale, (digit_height * generator.uniform(0.32, 0.6) - center) / 100
    if piece in "/.,-:%()":
        # Many Arabic fonts lack these, so documents take them from a fallback font.
        path = generator.choice([font_path, other_font_path])
        return path, generator.uniform(0.85, 1.3), generator.uniform(-0.02, 0.01)
    if piece.isdigit():
        return font_path, generator.uniform(0.94, 1.06), generator.uniform(-0.015, 0.015)
    return font_path, 1, 0


def draw_tokens(
    generator: random.Random, font_paths: tuple[Path, Path], tokens: list[list[str]]
) -> Image.Image:
    size = generator.choice([32, 40])
    options = {"direction": "ltr", "language": generator.choice(["ar", "fa", "fa", "ur"])}
    tracking = generator.uniform(-0.05, 0.06)
    pieces = sorted({piece for token in tokens for piece in token})
    styles = {piece: choose_glyph_style(generator, piece, *font_paths) for piece in pieces}
    image = Image.new("L", (size * 10 * len(tokens), size * 3))
    draw = ImageDraw.Draw(image)
    x = float(size)
    for token in tokens:
        for piece in token:
            path, scale, rise = styles[piece]
            font = load_font(path, round(size * scale))
            # Kerning pulls digits under a slash.
            kerning = size * generator.uniform(-0.07, 0.01) if piece == "/" else 0
            draw.text((x + kerning, size * (2 - rise)), piece, 255, font, anchor="ls", **options)
            x += font.getlength(piece, **options) + size * tracking + 2 * kerning
        x += size * generator.uniform(0.22, 0.45)
    return ImageOps.expand(image.crop(image.getbbox()), 8)


def degrade_image(generator: random.Random, image: Image.Image) -> Image.Image:
    """Imitate a photo: slant, blur, and thinner or thicker strokes."""
    slant = (1, generator.gauss(0, 0.04), 0, generator.gauss(0, 0.003), 1, 0)
    image = image.transform(image.size, Image.Transform.AFFINE, slant, Image.Resampling.BILINEAR)
    image = ImageOps.autocontrast(image.filter(ImageFilter.GaussianBlur(generator.uniform(0, 1.7))))
    gamma = generator.uniform(0.6, 1.7)
    return image.point([255 * (level / 255) ** gamma for level in range(256)])


def normalize_image(generator: random.Random, image: Image.Image) -> NDArray[np.float32]:
    """Scale the ink's box to the input height, as numberReader.ts does."""
    ink = image.crop(image.point([255 * (level > 90) for level in range(256)]).getbbox())
    height = INPUT_HEIGHT - 2 * PADDING_Y + generator.randint(-3, 1)
    width = max(2, round(ink.width * height / ink.height * generator.uniform(0.8, 1.25)))
    canvas = Image.new("L", (width + 2 * PADDING_X, INPUT_HEIGHT))
    position = (PADDING_X, generator.randint(1, INPUT_HEIGHT - height - 1))
    canvas.paste(ink.resize((width, height), Image.Resampling.BILINEAR), position)
    pixels = np.asarray(canvas, np.float32) / 255
    noise = np.random.default_rng(generator.getrandbits(32)).standard_normal(
        pixels.shape, np.float32
    )
    return np.clip(pixels * generator.uniform(0.8, 1.15) + noise * generator.uniform(0, 0.06), 0, 1)


def create_sample(generator: random.Random, font_path: Path, other_font_path: Path) -> Sample:
    tokens = [create_token(generator, font_path) for _ in range(generator.choice([1, 1, 1, 2, 3]))]
    image = draw_tokens(generator, (font_path, other_font_path), [pieces for pieces, _ in tokens])
    pixels = normalize_image(generator, degrade_image(generator, image))
    return Sample(pixels, " ".join(label for _, label in tokens))
