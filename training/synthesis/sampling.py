"""Random distributions. All randomness comes from the caller's seeded `rng`."""

import math
from collections.abc import Mapping
from functools import cache
from random import Random

import cv2
import numpy as np

NOISE_FIELD_SHAPE = (512, 4096)


def sample_weighted[T](rng: Random, weights: Mapping[T, float]) -> T:
    return rng.choices(list(weights), list(weights.values()))[0]


def sample_log_uniform(rng: Random, low: float, high: float) -> float:
    return math.exp(rng.uniform(math.log(low), math.log(high)))


@cache
def create_noise_field(sigma: int) -> np.ndarray:
    field: np.ndarray = np.random.default_rng(sigma).standard_normal(NOISE_FIELD_SHAPE, np.float32)
    if sigma:
        field = cv2.GaussianBlur(field, (0, 0), sigma)
    return field / float(field.std())


def sample_noise(rng: Random, shape: tuple[int, ...], sigma: int) -> np.ndarray:
    """Return unit-variance noise smoothed over `sigma` pixels, as a view of a cached field."""
    height, width = shape
    top = rng.randint(0, NOISE_FIELD_SHAPE[0] - height)
    left = rng.randint(0, NOISE_FIELD_SHAPE[1] - width)
    return create_noise_field(sigma)[top : top + height, left : left + width]
