"""Train the convolutional network that reads numbers in Arabic-script lines.

assets/ocr/README.md has the command and the fonts.
"""

import argparse
import base64
import json
import random
import re
from collections.abc import Iterator
from itertools import groupby
from pathlib import Path

import torch
from number_samples import ALPHABET, INPUT_HEIGHT, Sample, create_sample
from torch import nn

SEED = 1
STEP_COUNT = 12000
BATCH_SIZE = 24
# Samples are sorted by width within a group of batches, so that little of a batch is padding.
BATCHES_PER_GROUP = 10
TEST_SAMPLE_COUNT = 1000
# Weights 300 to 700, in a file name such as "Cairo_400Regular.ttf".
COMMON_WEIGHT_PATTERN = re.compile("[3-7]00")

# Output channels, kernel (height, width), horizontal dilation, pooling (height, width).
LAYERS = [
    (12, (3, 3), 1, (2, 2)),
    (20, (3, 3), 1, (2, 1)),
    (32, (3, 3), 1, (2, 1)),
    (64, (4, 3), 1, (1, 1)),
    (64, (1, 5), 2, (1, 1)),
    (64, (1, 5), 2, (1, 1)),
]


def create_model() -> nn.Sequential:
    blocks = []
    input_count = 1
    for output_count, kernel, dilation, pooling in LAYERS:
        padding = (int(kernel[0] == 3), kernel[1] // 2 * dilation)
        convolution = nn.Conv2d(input_count, output_count, kernel, 1, padding, (1, dilation))
        normalization = nn.BatchNorm2d(output_count)
        blocks.append(nn.Sequential(convolution, normalization, nn.MaxPool2d(pooling), nn.ReLU()))
        input_count = output_count
    model = nn.Sequential(*blocks, nn.Conv2d(input_count, len(ALPHABET), 1))
    return model.to(memory_format=torch.channels_last)


def compute_log_probabilities(model: nn.Module, samples: list[Sample]) -> torch.Tensor:
    """Return a tensor of shape (columns, samples, labels)."""
    width = max(sample.pixels.shape[1] for sample in samples)
    images = torch.zeros(len(samples), 1, INPUT_HEIGHT, width + -width % 16)
    for image, sample in zip(images, samples, strict=True):
        image[0, :, : sample.pixels.shape[1]] = torch.from_numpy(sample.pixels)
    return model(images).squeeze(2).permute(2, 0, 1).log_softmax(2)


def generate_batches(font_families: list[list[Path]]) -> Iterator[list[Sample]]:
    generator = random.Random(SEED)
    while True:
        samples = [
            create_sample(generator, *map(generator.choice, generator.sample(font_families, 2)))
            for _ in range(BATCH_SIZE * BATCHES_PER_GROUP)
        ]
        samples.sort(key=lambda sample: sample.pixels.shape[1])
        for index in generator.sample(range(BATCHES_PER_GROUP), BATCHES_PER_GROUP):
            yield samples[index * BATCH_SIZE : (index + 1) * BATCH_SIZE]


def train_model(model: nn.Module, font_families: list[list[Path]]) -> None:
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=0.05)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 5e-3, STEP_COUNT, pct_start=0.1)
    for step, samples in zip(range(STEP_COUNT), generate_batches(font_families), strict=False):
        if step == STEP_COUNT * 4 // 5:
            # Batches of one width have biased statistics, so the last steps use the running ones.
            model.eval()
        output = compute_log_probabilities(model, samples)
        labels = torch.tensor([ALPHABET.index(symbol) for item in samples for symbol in item.label])
        label_lengths = [len(sample.label) for sample in samples]
        column_counts = [len(output)] * len(samples)
        loss = nn.functional.ctc_loss(
            output, labels, column_counts, label_lengths, zero_infinity=True
        )
        optimizer.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(model.parameters(), 2)
        optimizer.step()
        schedule.step()
        if step % 500 == 0:
            print(f"step={step} loss={loss.item():.3f}", flush=True)


def measure_accuracy(model: nn.Module, font_path: Path, fallback_path: Path) -> float:
    """Return the share of samples with digits that are read exactly."""
    generator = random.Random(SEED)
    samples = [create_sample(generator, font_path, fallback_path) for _ in range(TEST_SAMPLE_COUNT)]
    samples = [sample for sample in samples if any(map(str.isdigit, sample.label))]
    match_count = 0
    for sample in samples:
        indexes = compute_log_probabilities(model, [sample])[:, 0].argmax(1).tolist()
        text = "".join(ALPHABET[index] for index, _ in groupby(indexes) if index)
        match_count += text == sample.label
    return match_count / len(samples)


def export_layer(convolution: nn.Conv2d, pooling: tuple[int, int]) -> dict[str, object]:
    """Quantize the weights to 8 bits, in the order output, row, column, input."""
    weights = convolution.weight.detach().permute(0, 2, 3, 1)
    scales = weights.abs().amax((1, 2, 3), keepdim=True) / 127
    weight_bytes = (weights / scales).round().to(torch.int8).contiguous().numpy().tobytes()
    return {
        "kernel": convolution.kernel_size,
        "padding": convolution.padding,
        "dilation": convolution.dilation[1],
        "pooling": pooling,
        "scales": [round(scale, 7) for scale in scales.flatten().tolist()],
        "biases": [round(bias, 4) for bias in convolution.bias.tolist()],
        "weights": base64.b64encode(weight_bytes).decode(),
    }


def export_model(model: nn.Sequential, output_path: Path) -> None:
    layers = [
        export_layer(nn.utils.fuse_conv_bn_eval(block[0], block[1]), block[2].kernel_size)
        for block in model[:-1]
    ]
    content = {"alphabet": ALPHABET, "layers": [*layers, export_layer(model[-1], (1, 1))]}
    output_path.write_text(json.dumps(content, separators=(",", ":")), encoding="utf-8")


def list_font_families(directory: Path) -> list[list[Path]]:
    """Return the fonts of each subdirectory, without the weights that documents rarely use."""
    return [
        [path for path in sorted(family.rglob("*.ttf")) if COMMON_WEIGHT_PATTERN.search(path.name)]
        for family in sorted(directory.iterdir())
    ]


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("font_directory", type=Path, help="one subdirectory for each family")
    parser.add_argument("output_path", type=Path)
    parser.add_argument("test_font_paths", type=Path, nargs="*", help="fonts of other families")
    options = parser.parse_args()
    torch.manual_seed(SEED)
    torch.set_num_threads(1)
    number_model = create_model()
    families = list_font_families(options.font_directory)
    train_model(number_model, families)
    export_model(number_model, options.output_path)
    for path in options.test_font_paths:
        print(f"{path.name}: accuracy={measure_accuracy(number_model, path, families[0][0]):.3f}")
