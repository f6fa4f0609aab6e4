"""Samples a typeface: fonts, and the distortions that imitate the fonts of receipt printers."""

from dataclasses import dataclass, replace
from random import Random

from alphabet import LATIN_CHARACTERS
from synthesis.fonts import OUTLINE_DIRECTORY, FontCatalog
from synthesis.glyphs import GlyphSet, load_glyph_set
from synthesis.sampling import sample_weighted

THAI_FALLBACK_FONT = (f"{OUTLINE_DIRECTORY}/tlwg/Garuda.ttf",)
LATIN_FALLBACK_FONT = (f"{OUTLINE_DIRECTORY}/dejavu/DejaVuSansMono.ttf",)


@dataclass(frozen=True)
class Typeface:
    """Lengths are in printer dots. The defaults leave the glyphs of `thai` as they are."""

    thai: GlyphSet
    alternate_thai: GlyphSet  # Supplies a random part of the letters.
    latin: GlyphSet
    body_width: float
    body_height: int
    digit_height: float
    latin_width_scale: float = 1
    cell_width: int | None = None  # None for proportional spacing.
    fills_cell: bool = False
    threshold: float | None = 110  # None for antialiased glyphs.
    ascender_scale: float = 1
    midline_deviation: float = 0
    mark_width_scale: float = 1
    mark_height_scale: float = 1
    tone_scale: float = 1


def create_typeface(rng: Random, fonts: FontCatalog, thai: GlyphSet, body_height: int) -> Typeface:
    """Scale `thai` to `body_height`, and pair it with its own or another font's Latin glyphs."""
    scale = body_height / thai.body_height
    if "x" in thai.glyphs and rng.random() < 0.5:
        latin = thai
        digit_height = len(thai.glyphs["0"].bitmap) * scale
    else:
        latin = load_glyph_set(sample_weighted(rng, fonts.latin))
        digit_height = body_height * rng.triangular(0.85, 1.6, 1.25)
    return Typeface(thai, thai, latin, thai.body_width * scale, body_height, digit_height)


def distort_typeface(rng: Random, fonts: FontCatalog, typeface: Typeface) -> Typeface:
    if rng.random() < 0.3:
        alternate_thai = load_glyph_set(sample_weighted(rng, fonts.thai_outline))
        typeface = replace(typeface, alternate_thai=alternate_thai)
    if rng.random() < 0.35:
        typeface = replace(typeface, digit_height=typeface.body_height * rng.uniform(0.75, 1.45))
    return replace(
        typeface,
        latin_width_scale=rng.uniform(0.85, 1.2),
        ascender_scale=rng.choice((1, rng.uniform(0.4, 1))),
        midline_deviation=rng.choice((0, rng.uniform(0, 0.09))),
        mark_width_scale=rng.uniform(0.8, 1.1),
        mark_height_scale=rng.uniform(0.55, 1.1),
        tone_scale=rng.uniform(0.85, 1.3),
    )


def make_monospace(rng: Random, typeface: Typeface) -> Typeface:
    cell_width = round(typeface.body_width * rng.uniform(1.12, 1.45))
    return replace(typeface, cell_width=cell_width, fills_cell=rng.random() < 0.7)


def sample_bitmap_typeface(rng: Random, fonts: FontCatalog) -> Typeface:
    thai = load_glyph_set(sample_weighted(rng, fonts.thai_bitmap))
    return create_typeface(rng, fonts, thai, thai.body_height)


def sample_hinted_typeface(rng: Random, fonts: FontCatalog) -> Typeface:
    """Imitate a point-of-sale computer that prints through a graphics driver."""
    paths = sample_weighted(rng, fonts.thai_outline)
    sizes = ((9, 1), (10, 1), (11, 1), (12, 1), (13, 1), (15, 1), (12, 0.85), (14, 0.75), (16, 0.7))
    thai = load_glyph_set(paths, *rng.choice(sizes))
    typeface = create_typeface(rng, fonts, thai, thai.body_height)
    return make_monospace(rng, typeface) if rng.random() < 0.2 else typeface


def sample_printer_typeface(rng: Random, fonts: FontCatalog) -> Typeface:
    """Imitate a font built into a printer: narrow, one bit a dot, and mostly monospaced."""
    paths = sample_weighted(rng, fonts.thai_bitmap if rng.random() < 0.15 else fonts.thai_outline)
    typeface = replace(
        create_typeface(rng, fonts, load_glyph_set(paths), rng.randint(10, 16)),
        body_width=rng.uniform(7.5, 12),
        threshold=rng.uniform(60, 130),
    )
    typeface = distort_typeface(rng, fonts, typeface)
    return make_monospace(rng, typeface) if rng.random() < 0.65 else typeface


def sample_smooth_typeface(rng: Random, fonts: FontCatalog) -> Typeface:
    """Imitate a laser print or an electronic receipt."""
    thai = load_glyph_set(sample_weighted(rng, fonts.thai_outline))
    typeface = replace(create_typeface(rng, fonts, thai, body_height=20), threshold=None)
    if rng.random() < 0.75:
        typeface = distort_typeface(rng, fonts, typeface)
    return make_monospace(rng, typeface) if rng.random() < 0.25 else typeface


def sample_typeface(rng: Random, fonts: FontCatalog) -> Typeface:
    weights = {
        sample_printer_typeface: 41,
        sample_smooth_typeface: 25,
        sample_hinted_typeface: 22,
        sample_bitmap_typeface: 12,
    }
    return sample_weighted(rng, weights)(rng, fonts)


def select_glyph_set(rng: Random, typeface: Typeface, character: str) -> GlyphSet:
    if character in LATIN_CHARACTERS:
        glyph_set = typeface.latin
        fallback_font = LATIN_FALLBACK_FONT
    else:
        glyph_set = typeface.alternate_thai if rng.random() < 0.4 else typeface.thai
        fallback_font = THAI_FALLBACK_FONT
    return glyph_set if character in glyph_set.glyphs else load_glyph_set(fallback_font)
