"""Rasterises fonts with FreeType, one bitmap for each base character and each mark."""

from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

import cv2
import freetype
import numpy as np

from alphabet import BASES, TONE_MARKS, VOWEL_MARKS
from synthesis.fonts import FontPaths

NIKHAHIT = "ํ"
CHARACTERS = "".join(BASES) + VOWEL_MARKS + TONE_MARKS + NIKHAHIT
MASTER_BODY_HEIGHT = 32


class Glyph(NamedTuple):
    """A bitmap without margins, `left` pixels after the pen and `top` above the baseline."""

    bitmap: np.ndarray
    left: float
    top: int
    advance: float


@dataclass(frozen=True)
class GlyphSet:
    """One font at one size. The body is the extent of a letter without ascender or descender."""

    glyphs: dict[str, Glyph]
    body_width: int
    body_height: int


@cache
def open_face(path: str) -> freetype.Face:
    face = freetype.Face(path)
    if not face.is_scalable:
        face.set_charmap(face.charmaps[0])
    return face


def get_glyph_index(face: freetype.Face, character: str) -> int:
    """Return 0 for a missing glyph. Bitmap fonts that are not Unicode are encoded in TIS-620."""
    is_unicode = face.charmap.encoding == freetype.FT_ENCODING_UNICODE
    code = ord(character) if is_unicode else int.from_bytes(character.encode("tis-620", "ignore"))
    return face.get_char_index(code) if code else 0


def rasterize_glyph(face: freetype.Face, glyph_index: int, is_binary: bool) -> Glyph:
    target = freetype.FT_LOAD_TARGET_MONO if is_binary else freetype.FT_LOAD_NO_HINTING
    face.load_glyph(glyph_index, freetype.FT_LOAD_RENDER | target)
    slot = face.glyph
    source = slot.bitmap
    pixels = np.array(source.buffer, np.uint8).reshape(source.rows, source.pitch)
    if is_binary:
        pixels = np.unpackbits(pixels, axis=1)[:, : source.width] * np.uint8(255)
    x, y, width, height = cv2.boundingRect(pixels)
    bitmap = pixels[y : y + height, x : x + width].copy()
    return Glyph(bitmap, slot.bitmap_left + x, slot.bitmap_top - y, slot.advance.x / 64)


def measure_body_ratio(face: freetype.Face) -> float:
    """Return the body height of an outline font as a fraction of its em size."""
    glyph_index = get_glyph_index(face, "บ") or get_glyph_index(face, "x")
    face.load_glyph(glyph_index, freetype.FT_LOAD_NO_SCALE)
    return float(face.glyph.metrics.height / face.units_per_EM)


@cache
def load_glyph_set(paths: FontPaths, hinted_height: int = 0, width_scale: float = 1) -> GlyphSet:
    """Rasterise a font.

    An outline font is antialiased at MASTER_BODY_HEIGHT, or, given `hinted_height`, hinted to
    one bit a pixel as a printer driver does it. A bitmap font has only its own size.
    """
    faces = [open_face(path) for path in paths]
    glyphs = {}
    for face in faces:
        if face.is_scalable:
            em_size = (hinted_height or MASTER_BODY_HEIGHT) / measure_body_ratio(faces[0])
            face.set_pixel_sizes(round(em_size * width_scale), round(em_size))
        else:
            face.select_size(0)
        is_binary = hinted_height > 0 or not face.is_scalable
        for character in CHARACTERS:
            if glyph_index := get_glyph_index(face, character):
                glyphs[character] = rasterize_glyph(face, glyph_index, is_binary)

    reference = glyphs.get("บ") or glyphs["x"]
    body_height, body_width = reference.bitmap.shape
    # Some bitmap fonts raise their letters to make room for the vowels below.
    baseline_offset = reference.top - body_height
    aligned_glyphs = {
        character: glyph._replace(top=glyph.top - baseline_offset)
        for character, glyph in glyphs.items()
        if glyph.bitmap.size
    }
    return GlyphSet(aligned_glyphs, body_width, body_height)
