"""Augmentations of ink on paper, at the crop's resolution. `glyph_size` is in pixels."""

from functools import partial
from random import Random

import cv2
import numpy as np

from synthesis.augmentation import Augmentations
from synthesis.sampling import sample_noise


def spread_ink(rng: Random, ink: np.ndarray, glyph_size: float) -> np.ndarray:
    """Round the dots and fill small loops, as heat does on thermal paper."""
    blurred: np.ndarray = cv2.GaussianBlur(ink, (0, 0), rng.uniform(0.03, 0.07) * glyph_size)
    heat = blurred / (float(blurred.max()) + 1e-3)
    return ((heat - rng.uniform(0, 0.25)) * rng.uniform(1.2, 2.8)).clip(0, 1)


def fade_ink(rng: Random, ink: np.ndarray) -> np.ndarray:
    noise = sample_noise(rng, ink.shape, rng.choice((1, 4, 24)))
    return ink * (0.8 + rng.uniform(0.08, 0.25) * noise).clip(0.2, 1)


def fade_horizontal_strokes(rng: Random, ink: np.ndarray) -> np.ndarray:
    """Imitate a thermal head that heats too slowly to print a single row of dots."""
    vertical_strokes = cv2.morphologyEx(ink, cv2.MORPH_OPEN, np.ones((3, 1), np.uint8))
    strength = rng.uniform(0.3, 0.8)
    return cv2.addWeighted(ink, 1 - strength, vertical_strokes, strength, 0)


def add_crease(rng: Random, ink: np.ndarray) -> np.ndarray:
    height, width = ink.shape
    start, end = [(rng.randrange(width), rng.randrange(height)) for _ in range(2)]
    return cv2.line(ink.copy(), start, end, (rng.uniform(0.2, 0.8),))


def add_show_through(rng: Random, ink: np.ndarray) -> np.ndarray:
    """Add faint, mirrored print from the back of the paper."""
    reverse_side = cv2.blur(np.roll(ink[:, ::-1], rng.randrange(len(ink)), axis=0), (3, 3))
    return np.maximum(ink, rng.uniform(0.1, 0.3) * reverse_side)


def add_paper_edge(rng: Random, ink: np.ndarray) -> np.ndarray:
    """Darken one end of the crop, where it reaches past the paper or over a table's border."""
    height, width = ink.shape
    x = rng.choice((0, width - 1))
    top, bottom = (x + rng.randint(-2, 2), 0), (x + rng.randint(-2, 2), height)
    return cv2.line(ink.copy(), top, bottom, (rng.uniform(0.4, 1),), rng.randint(2, 7))


def list_paper_augmentations(glyph_size: float) -> Augmentations:
    return {
        partial(spread_ink, glyph_size=glyph_size): 0.55,
        fade_ink: 0.33,
        fade_horizontal_strokes: 0.08,
        add_crease: 0.05,
        add_show_through: 0.06,
        add_paper_edge: 0.06,
    }
