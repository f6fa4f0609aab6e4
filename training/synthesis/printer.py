"""Augmentations at the printer's resolution. `ink` is coverage from 0 to 1."""

from random import Random

import cv2
import numpy as np

from synthesis.augmentation import Augmentations
from synthesis.layout import BASELINE, CANVAS_HEIGHT
from synthesis.sampling import sample_noise

MAX_COVERAGE_TO_EMBOLDEN = 0.39


def get_body_height(ink: np.ndarray) -> int:
    return len(ink) // CANVAS_HEIGHT


def embolden_strokes(rng: Random, ink: np.ndarray) -> np.ndarray:
    """Print every dot twice, unless the text is already bold."""
    body_height = get_body_height(ink)
    body = ink[(BASELINE - 1) * body_height : BASELINE * body_height]
    if body.mean() > MAX_COVERAGE_TO_EMBOLDEN:
        return ink
    kernel_height = 2 if body_height >= 14 and rng.random() < 0.15 else 1
    return cv2.dilate(ink, np.ones((kernel_height, 2), np.uint8))


def misalign_rows(rng: Random, ink: np.ndarray) -> np.ndarray:
    """Offset alternate rows by a dot, as a two-pass impact printer does."""
    result = ink.copy()
    first_row = rng.randrange(2)
    result[first_row::2] = np.roll(ink[first_row::2], 1, axis=1)
    return result


def add_adjacent_lines(rng: Random, ink: np.ndarray) -> np.ndarray:
    result = ink.copy()
    distance = round(get_body_height(ink) * rng.uniform(1.8, 2.55))
    adjacent_line = np.roll(ink, rng.randrange(ink.shape[1]), axis=1)
    side = rng.choice(("above", "below", "both"))
    if side != "below":
        result[:-distance] = np.maximum(result[:-distance], adjacent_line[distance:])
    if side != "above":
        result[distance:] = np.maximum(result[distance:], adjacent_line[:-distance])
    return result


def add_separator(rng: Random, ink: np.ndarray) -> np.ndarray:
    """Draw a solid, dashed or dotted rule above or below the text."""
    result = ink.copy()
    body_height = get_body_height(ink)
    offset = rng.choice((-rng.uniform(1.8, 2.1), rng.uniform(0.2, 1.1)))
    row = round((BASELINE + offset) * body_height)
    columns = np.arange(ink.shape[1]) % body_height < body_height * rng.choice((0.3, 0.7, 1))
    result[row : row + rng.randint(1, 2), columns] = 1
    return result


def drop_columns(rng: Random, ink: np.ndarray) -> np.ndarray:
    """Imitate failed elements of a thermal head."""
    result = ink.copy()
    width = ink.shape[1]
    for _ in range(rng.randint(1, 2 + width // 20)):
        result[:, rng.randrange(width)] *= rng.uniform(0, 0.5)
    return result


def drop_dots(rng: Random, ink: np.ndarray) -> np.ndarray:
    return np.where(sample_noise(rng, ink.shape, 0) < rng.uniform(1, 2.2), ink, 0)


def vary_column_density(rng: Random, ink: np.ndarray) -> np.ndarray:
    noise = sample_noise(rng, (1, ink.shape[1]), rng.choice((0, 1, 4)))
    return ink * (0.85 + rng.uniform(0.1, 0.25) * noise).clip(0.2, 1)


PRINTER_AUGMENTATIONS: Augmentations = {
    embolden_strokes: 0.45,
    misalign_rows: 0.04,
    add_adjacent_lines: 0.4,
    add_separator: 0.08,
    drop_columns: 0.2,
    drop_dots: 0.14,
    vary_column_density: 0.2,
}
