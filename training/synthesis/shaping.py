"""Scales and distorts single glyphs to a typeface."""

from random import Random

import cv2
import numpy as np

from alphabet import LATIN_CHARACTERS, TONE_MARKS
from synthesis.glyphs import MASTER_BODY_HEIGHT, Glyph
from synthesis.typeface import Typeface, select_glyph_set

ASCENDING_LETTERS = "ปฝฟฬโใไ"


def resize_bitmap(bitmap: np.ndarray, width: float, height: float) -> np.ndarray:
    size = (max(1, round(width)), max(1, round(height)))
    return cv2.resize(bitmap, size, interpolation=cv2.INTER_AREA)


def binarize_bitmap(bitmap: np.ndarray, threshold: float | None) -> np.ndarray:
    """Apply `threshold`, lowered for a light glyph so that its thin strokes remain."""
    if threshold is None:
        return bitmap
    threshold = min(threshold, 1.05 * cv2.mean(bitmap)[0])
    return cv2.threshold(bitmap, threshold, 255, cv2.THRESH_BINARY)[1]


def scale_ascender(glyph: Glyph, body_height: int, scale: float) -> Glyph:
    height = glyph.top - body_height
    if height <= 3:
        return glyph
    ascender = resize_bitmap(glyph.bitmap[:height], glyph.bitmap.shape[1], max(2, height * scale))
    bitmap = np.vstack([ascender, glyph.bitmap[height:]])
    return glyph._replace(bitmap=bitmap, top=body_height + len(ascender))


def shift_midline(bitmap: np.ndarray, shift: float, axis: int) -> np.ndarray:
    """Move the inner strokes along `axis` by the fraction `shift`, keeping the edges fixed."""
    length = bitmap.shape[axis]
    centers = np.arange(length) + 0.5
    indexes = centers + shift * length * np.sin(centers * (np.pi / length))
    return bitmap.take(indexes.astype(int), axis, mode="clip")


def fit_cell_width(typeface: Typeface, width: float, cell_width: int) -> float:
    """Return the ink width in a monospaced cell of a glyph that is `width` wide by design."""
    if typeface.fills_cell and width > 0.8 * typeface.body_width:
        width = typeface.body_width * (1.15 if width > 1.25 * typeface.body_width else 1)
    return min(width, cell_width - 1)


def shape_base(rng: Random, typeface: Typeface, character: str) -> Glyph:
    source = select_glyph_set(rng, typeface, character)
    glyph = source.glyphs[character]
    scale_x = typeface.body_width / source.body_width
    scale_y = typeface.body_height / source.body_height
    if character in LATIN_CHARACTERS:
        thai = typeface.thai
        aspect = (typeface.body_width / thai.body_width) / (typeface.body_height / thai.body_height)
        scale_y = typeface.digit_height / len(source.glyphs["0"].bitmap)
        scale_x = scale_y * aspect * typeface.latin_width_scale
    if character in ASCENDING_LETTERS:
        glyph = scale_ascender(glyph, source.body_height, typeface.ascender_scale)

    bitmap = glyph.bitmap
    # Resampling a bitmap font would delete whole strokes.
    if typeface.midline_deviation and source.body_height > 0.75 * MASTER_BODY_HEIGHT:
        axis = rng.choice((0, 0, 1))
        bitmap = shift_midline(bitmap, rng.gauss(0, typeface.midline_deviation), axis)

    width, left, advance = bitmap.shape[1] * scale_x, glyph.left * scale_x, glyph.advance * scale_x
    if typeface.cell_width:
        width = fit_cell_width(typeface, width, typeface.cell_width)
        left, advance = (typeface.cell_width - round(width)) // 2, typeface.cell_width
    bitmap = resize_bitmap(bitmap, width, len(bitmap) * scale_y)
    bitmap = binarize_bitmap(bitmap, typeface.threshold)
    return Glyph(bitmap, left, round(glyph.top * scale_y), advance)


def shape_mark(rng: Random, typeface: Typeface, mark: str) -> np.ndarray:
    source = select_glyph_set(rng, typeface, mark)
    bitmap = source.glyphs[mark].bitmap
    scale = typeface.tone_scale if mark in TONE_MARKS else 1
    scale_x = scale * typeface.mark_width_scale * typeface.body_width / source.body_width
    scale_y = scale * typeface.mark_height_scale * typeface.body_height / source.body_height
    bitmap = resize_bitmap(bitmap, bitmap.shape[1] * scale_x, bitmap.shape[0] * scale_y)
    return binarize_bitmap(bitmap, typeface.threshold)
