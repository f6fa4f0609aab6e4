"""Measures a network on held-out synthetic lines."""

import torch
from rapidfuzz.distance import Levenshtein

from recognizer.ctc import decode_logits
from recognizer.dataset import Batch, SyntheticBatches
from recognizer.network import Recognizer
from synthesis.line import Assets

VALIDATION_BATCH_COUNT = 24


def create_validation_batches(assets: Assets) -> list[Batch]:
    dataset = SyntheticBatches(assets, seed="validation")
    return [dataset[index] for index in range(VALIDATION_BATCH_COUNT)]


@torch.no_grad()
def measure_error_rate(network: Recognizer, batches: list[Batch]) -> float:
    """Return the character error rate: the edit distance over the length of the expected text."""
    network.eval()
    error_count = character_count = 0
    for images, texts in batches:
        for logits, expected in zip(network(images).unbind(1), texts, strict=True):
            error_count += Levenshtein.distance(decode_logits(logits), expected)
            character_count += len(expected)
    network.train()
    return error_count / character_count
