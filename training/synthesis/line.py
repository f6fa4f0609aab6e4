"""Synthesises one labelled crop: text, typesetting, printer, paper, then camera."""

from dataclasses import dataclass
from pathlib import Path
from random import Random
from typing import NamedTuple

import cv2
import numpy as np

from alphabet import split_clusters
from synthesis.augmentation import apply_augmentations
from synthesis.camera import list_camera_augmentations, quantize_image
from synthesis.fonts import FontCatalog, create_font_catalog
from synthesis.geometry import CROP_HEIGHT, CropGeometry, enlarge_dots, sample_geometry, warp_line
from synthesis.layout import typeset_line
from synthesis.paper import list_paper_augmentations
from synthesis.printer import PRINTER_AUGMENTATIONS
from synthesis.sampling import sample_noise
from synthesis.text import sample_text
from synthesis.typeface import sample_typeface
from synthesis.vocabulary import Vocabulary, load_vocabulary

BARCODE_PROBABILITY = 0.01
SCREENSHOT_PROBABILITY = 0.04


@dataclass(frozen=True)
class Assets:
    fonts: FontCatalog
    vocabulary: Vocabulary


class Line(NamedTuple):
    image: np.ndarray
    text: str


def load_assets(assets_directory: Path) -> Assets:
    node_modules = assets_directory / "node_modules"
    return Assets(create_font_catalog(node_modules), load_vocabulary(node_modules))


def render_barcode(rng: Random, width: int) -> Line:
    """Render bars or QR-like modules, which the detector finds and which must read as no text."""
    module_size = rng.randint(3, 9)
    shape = (rng.choice((1, CROP_HEIGHT // module_size)), width // module_size)
    modules = (sample_noise(rng, shape, 0) > rng.uniform(0, 1.5)).astype(np.float32)
    return Line(cv2.resize(modules, (width, CROP_HEIGHT), interpolation=cv2.INTER_NEAREST), "")


def render_text(rng: Random, assets: Assets, geometry: CropGeometry) -> Line:
    letter_count = geometry.text_width / geometry.pitch
    # Marks and narrow letters take less than a pitch, so the text must be longer than the line.
    clusters = split_clusters(sample_text(rng, assets.vocabulary, round(6 + 1.8 * letter_count)))
    typeface = sample_typeface(rng, assets.fonts)
    ink, text = typeset_line(rng, typeface, clusters, letter_count)
    ink = apply_augmentations(rng, ink, PRINTER_AUGMENTATIONS)
    if typeface.threshold is not None and rng.random() < 0.7:
        ink = enlarge_dots(rng, ink)
    return Line(warp_line(rng, ink, geometry), text)


def photograph_ink(rng: Random, ink: np.ndarray, geometry: CropGeometry) -> np.ndarray:
    glyph_size = min(geometry.body_height, 1.1 * geometry.pitch)
    ink = apply_augmentations(rng, ink, list_paper_augmentations(glyph_size))
    contrast = rng.uniform(0.2, 0.9)
    image = rng.uniform(120, 240) * (1 - contrast * ink)
    image = apply_augmentations(rng, image, list_camera_augmentations(glyph_size, contrast))
    return cv2.resize(image, (geometry.width, CROP_HEIGHT))


def synthesize_line(rng: Random, assets: Assets, width: int) -> Line:
    """Return a uint8 image of CROP_HEIGHT by `width` pixels, and its transcription."""
    geometry = sample_geometry(rng, width)
    is_barcode = rng.random() < BARCODE_PROBABILITY
    ink, text = render_barcode(rng, width) if is_barcode else render_text(rng, assets, geometry)
    is_screenshot = rng.random() < SCREENSHOT_PROBABILITY
    image = 255 - 230 * ink if is_screenshot else photograph_ink(rng, ink, geometry)
    return Line(quantize_image(image), text)
