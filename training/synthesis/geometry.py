"""Maps a printed line into the crop that a text detector would cut from curled paper."""

from dataclasses import dataclass
from random import Random

import cv2
import numpy as np

from synthesis.layout import BASELINE, CANVAS_HEIGHT
from synthesis.sampling import sample_noise

CROP_HEIGHT = 40


@dataclass(frozen=True)
class CropGeometry:
    """Lengths are in pixels of the crop."""

    width: int
    left_margin: float
    text_width: float
    body_height: float
    pitch: float


def sample_geometry(rng: Random, width: int) -> CropGeometry:
    body_height = min(24, max(9.5, rng.gauss(16.5, 3)))
    pitch = min(30, max(9.5, body_height * rng.lognormvariate(-0.1, 0.21)))
    left_margin, right_margin = rng.uniform(1, 16), rng.uniform(1, 16)
    return CropGeometry(width, left_margin, width - left_margin - right_margin, body_height, pitch)


def enlarge_dots(rng: Random, ink: np.ndarray) -> np.ndarray:
    """Double the resolution so that dots stay square, at times with gaps between their rows."""
    result: np.ndarray = cv2.resize(ink, None, fx=2, fy=2, interpolation=cv2.INTER_NEAREST)
    if rng.random() < 0.08:
        result[::2] *= 0.3
    return result


def sample_midline(rng: Random, geometry: CropGeometry) -> np.ndarray:
    """Return the row of the text's centre in each column: an offset, a slope and a curl."""
    position = np.linspace(-1, 1, geometry.width, dtype=np.float32)
    amplitude = max(0.5, (23 - geometry.body_height) / 7)
    curve = rng.gauss(0, 1) * position + rng.gauss(0, 1.1) * (position**2 - 1 / 3)
    return rng.gauss(CROP_HEIGHT / 2 + 1, 1.7) + amplitude * curve


def warp_line(rng: Random, ink: np.ndarray, geometry: CropGeometry) -> np.ndarray:
    source_body_height = len(ink) / CANVAS_HEIGHT
    scale_x = ink.shape[1] / geometry.text_width
    scale_y = source_body_height / geometry.body_height
    if max(scale_x, scale_y) > 1.3:  # cv2.remap does not antialias.
        ink = cv2.GaussianBlur(ink, (3, 3), sigmaX=0.35 * scale_x, sigmaY=0.35 * scale_y)

    shear = rng.uniform(0.1, 0.3) if rng.random() < 0.04 else rng.gauss(0, 0.055)
    y = np.arange(CROP_HEIGHT, dtype=np.float32)[:, None] - sample_midline(rng, geometry)
    x = np.arange(geometry.width, dtype=np.float32) - geometry.left_margin + shear * y
    wrinkle_amplitude = rng.uniform(0, 0.5)
    x += wrinkle_amplitude * sample_noise(rng, x.shape, 4)
    y += wrinkle_amplitude * sample_noise(rng, y.shape, 4)
    source_midline = (BASELINE - 0.5) * source_body_height - 0.5
    return cv2.remap(ink, x * scale_x, y * scale_y + source_midline, cv2.INTER_LINEAR)
