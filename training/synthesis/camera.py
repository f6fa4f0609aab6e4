"""Augmentations of the photograph, on grey levels from 0 to 255.

`contrast` is the fraction of the light that ink absorbs. Noise and shadows are proportional to
it, so that faint print stays legible. `glyph_size` is in pixels.
"""

from functools import partial
from random import Random

import cv2
import numpy as np

from synthesis.augmentation import Augmentations
from synthesis.sampling import sample_log_uniform, sample_noise


def quantize_image(image: np.ndarray) -> np.ndarray:
    return image.clip(0, 255).astype(np.uint8)


def defocus_image(rng: Random, image: np.ndarray, glyph_size: float) -> np.ndarray:
    sigma = rng.uniform(0.03, 0.09) * glyph_size
    sigma_x, sigma_y = sigma * rng.uniform(0.7, 1.25), sigma * rng.uniform(0.7, 1.2)
    return cv2.GaussianBlur(image, (0, 0), sigmaX=sigma_x, sigmaY=sigma_y)


def vary_lighting(rng: Random, image: np.ndarray, contrast: float) -> np.ndarray:
    gradient = rng.uniform(0, 0.1) * sample_noise(rng, image.shape, 24)
    texture = rng.uniform(0, 0.035) * sample_noise(rng, image.shape, 4)
    return image * (1 + contrast * (gradient + texture))


def add_shadow(rng: Random, image: np.ndarray, contrast: float) -> np.ndarray:
    mask = (sample_noise(rng, image.shape, 24) * rng.uniform(1, 10)).clip(0, 1)
    return image * (1 - contrast * rng.uniform(0.1, 0.55) * mask)


def invert_image(rng: Random, image: np.ndarray) -> np.ndarray:
    return rng.uniform(240, 280) - image


def reduce_resolution(rng: Random, image: np.ndarray, glyph_size: float) -> np.ndarray:
    """Shrink the image until a letter is 6 to 15 pixels high."""
    scale = min(1, sample_log_uniform(rng, 6, 15) / glyph_size)
    # The reader stretches its crops horizontally by 1.15.
    return cv2.resize(image, None, fx=scale / 1.15, fy=scale, interpolation=cv2.INTER_AREA)


def add_sensor_noise(rng: Random, image: np.ndarray, contrast: float) -> np.ndarray:
    noise = sample_noise(rng, image.shape, rng.choice((0, 0, 1)))
    return image + contrast * sample_log_uniform(rng, 1, 11) * noise


def sharpen_image(rng: Random, image: np.ndarray) -> np.ndarray:
    blurred = cv2.GaussianBlur(image, (0, 0), rng.uniform(0.8, 1.8))
    strength = rng.uniform(0.3, 1.5)
    return cv2.addWeighted(image, 1 + strength, blurred, -strength, 0)


def compress_jpeg(rng: Random, image: np.ndarray) -> np.ndarray:
    min_quality = 30 if len(image) > 28 else 55
    options = (cv2.IMWRITE_JPEG_QUALITY, rng.randint(min_quality, 92))
    _, encoded = cv2.imencode(".jpg", quantize_image(image), options)
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_GRAYSCALE), np.float32)


def list_camera_augmentations(glyph_size: float, contrast: float) -> Augmentations:
    return {
        partial(defocus_image, glyph_size=glyph_size): 0.5,
        partial(vary_lighting, contrast=contrast): 0.7,
        partial(add_shadow, contrast=contrast): 0.1,
        invert_image: 0.015,
        partial(reduce_resolution, glyph_size=glyph_size): 0.45,
        partial(add_sensor_noise, contrast=contrast): 0.8,
        sharpen_image: 0.25,
        compress_jpeg: 0.55,
    }
