"""Render labelled pieces of Arabic-script lines: numbers in three digit sets, and words."""

import random
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np
from fontTools.ttLib import TTFont
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

# Index 0 is the CTC blank. "x" stands for any run of letters. Persian and Urdu digits share the
# labels of the Arabic-Indic digits, because seven of the ten shapes are identical.
ALPHABET = "_x 0123456789٠١٢٣٤٥٦٧٨٩/.,-:%()٫٬،؛؟"
INPUT_HEIGHT = 32
PADDING_X = 6
PADDING_Y = 2

WESTERN_DIGITS = "0123456789"
ARABIC_INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩"
PERSIAN_DIGITS = "۰۱۲۳۴۵۶۷۸۹"
LABEL_TABLE = str.maketrans(PERSIAN_DIGITS + "٪", ARABIC_INDIC_DIGITS + "%")
# Repeated letters approximate their frequency. Those that resemble digits are frequent.
ARABIC_LETTERS = "اااااااللللممنننووووييههههرررددبتةأإآءئىعغفقكسشصضطظحخجذزثپچگکیے"
ARABIC_VOWEL_MARKS = "\u064b\u064e\u064f\u0650\u0651"
LATIN_LETTERS = "aaabcddeeeefghiiijkllmnnoooprrssttuvwxyz"
NUMBER_PATTERNS = (
    "##/##/#### ##/##/#### ####/##/## ####/#/## #/#/## ##.##.#### ####-##-## ##,###.## ##,###.## "
    "#,###.## ###,### #٬###٫## ##٬### ##٫# #.# ##:## ##% %## (#) (####) #- #. # # ## ## ### #### "
    "#### ###### ########## ###-####"
).split()


@dataclass(frozen=True)
class Sample:
    pixels: NDArray[np.float32]
    label: str


@cache
def get_font_characters(font_path: Path) -> frozenset[str]:
    return frozenset(map(chr, TTFont(font_path).getBestCmap())) | {" "}


@cache
def load_font(font_path: Path, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(font_path, size, layout_engine=ImageFont.Layout.RAQM)


def create_number(generator: random.Random) -> tuple[str, str]:
    digits = generator.choices([WESTERN_DIGITS, ARABIC_INDIC_DIGITS, PERSIAN_DIGITS], [2, 4, 4])[0]
    pattern = generator.choice(NUMBER_PATTERNS)
    if digits != WESTERN_DIGITS and generator.random() < 0.5:
        pattern = pattern.replace("%", "٪")
    text = "".join(generator.choice(digits) if symbol == "#" else symbol for symbol in pattern)
    # The override keeps the characters in label order, whatever their bidi classes.
    return f"\u202d{text}\u202c", text.translate(LABEL_TABLE)


def create_word(generator: random.Random) -> tuple[str, str]:
    length = generator.choice([1, 2, 2, 3, 3, 4, 5, 6])
    if generator.random() < 0.15:
        text = "".join(generator.choices(LATIN_LETTERS, k=length + 1))
        return generator.choice([text, text.title(), text.upper()]), "x"
    letters = generator.choices(ARABIC_LETTERS, k=length)
    if generator.random() < 0.15:
        letters[generator.randrange(length)] += generator.choice(ARABIC_VOWEL_MARKS)
    return "".join(letters), "x"


def create_token(generator: random.Random, font_path: Path) -> tuple[str, str]:
    """Return text that the font covers and its label, from left to right."""
    while True:
        text, label = (create_number if generator.random() < 0.55 else create_word)(generator)
        if generator.random() < 0.2:
            punctuation = generator.choice("،،،،..؛؟:")
            text, label = f"{punctuation}\u200e{text}", punctuation + label
        if set(text) - set("\u200e\u202c\u202d") <= get_font_characters(font_path):
            return text, label


def draw_tokens(generator: random.Random, font_path: Path, texts: list[str]) -> Image.Image:
    size = generator.choice([32, 40, 48])
    font = load_font(font_path, size)
    options = {"direction": "ltr", "language": generator.choice(["ar", "fa", "fa", "ur"])}
    image = Image.new("L", (size * 9 * len(texts), size * 3))
    draw = ImageDraw.Draw(image)
    x = float(size)
    for text in texts:
        draw.text((x, size * 2), text, 255, font, anchor="ls", **options)
        x += font.getlength(text, **options) + size * generator.uniform(0.2, 0.45)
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
    noise = np.random.default_rng(generator.getrandbits(32)).standard_normal(pixels.shape, np.float32)
    return np.clip(pixels * generator.uniform(0.8, 1.15) + noise * generator.uniform(0, 0.06), 0, 1)


def create_sample(generator: random.Random, font_path: Path) -> Sample:
    tokens = [create_token(generator, font_path) for _ in range(generator.choice([1, 1, 1, 2, 3]))]
    image = degrade_image(generator, draw_tokens(generator, font_path, [text for text, _ in tokens]))
    return Sample(normalize_image(generator, image), " ".join(label for _, label in tokens))
