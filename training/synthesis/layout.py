"""Sets clusters on a line. Marks are stacked by rule, since printers ignore OpenType anchors."""

from dataclasses import dataclass
from itertools import pairwise
from random import Random

import cv2
import numpy as np

from alphabet import TONE_MARKS
from synthesis.glyphs import NIKHAHIT, Glyph
from synthesis.shaping import ASCENDING_LETTERS, shape_base, shape_mark
from synthesis.typeface import Typeface

# Both are in body heights, from the top of the canvas.
CANVAS_HEIGHT = 5
BASELINE = 3
LOWER_VOWELS = ("ุ", "ู")
OVERHANGING_MARKS = "ั้๊์"
SARA_AM = "ำ"


@dataclass(frozen=True)
class Spacing:
    """Lengths are in printer dots."""

    tracking: float
    space_width: float
    upper_gap: int
    tone_gap: int
    lower_gap: int
    mark_offset: float
    has_raised_tones: bool  # Tones stay on the top level when no vowel is below them.
    has_centered_tones: bool
    has_single_cell_am: bool  # The ring of ำ is in the cell of its า.
    avoids_collisions: bool  # Marks clear ascenders, and ญ and ฐ lose their tails.


def sample_spacing(rng: Random, typeface: Typeface) -> Spacing:
    height = typeface.body_height
    tracking_ranges = ((0, 0), (-0.06, 0.15), (0.15, 0.5), (-0.18, -0.05))
    tracking = height * rng.uniform(*rng.choices(tracking_ranges, (54, 35, 5, 6))[0])
    upper_gap = height * (rng.uniform(0, 0.18) if rng.random() < 0.88 else rng.uniform(0.2, 0.42))
    return Spacing(
        tracking=round(0.6 * max(0, tracking)) if typeface.cell_width else tracking,
        space_width=typeface.cell_width or typeface.body_width * rng.uniform(0.6, 1.3),
        upper_gap=round(upper_gap),
        tone_gap=round(min(upper_gap, height * rng.uniform(0, 0.16))),
        lower_gap=round(min(upper_gap, height * rng.uniform(0, 0.35))),
        mark_offset=typeface.body_width * rng.gauss(0.02, 0.1),
        has_raised_tones=rng.random() < 0.3,
        has_centered_tones=rng.random() < 0.25,
        has_single_cell_am=typeface.cell_width is not None and rng.random() < 0.3,
        avoids_collisions=rng.random() < 0.75,
    )


class LineCanvas:
    """Draws clusters from left to right."""

    def __init__(self, rng: Random, typeface: Typeface, letter_count: float) -> None:
        self.rng = rng
        self.typeface = typeface
        self.spacing = sample_spacing(rng, typeface)
        height = typeface.body_height
        pitch = shape_base(rng, typeface, "บ").advance + self.spacing.tracking
        self.baseline = BASELINE * height
        self.pen_x: float = height
        self.max_pen_x = height + pitch * (letter_count - 0.5)
        self.pixels = np.zeros((CANVAS_HEIGHT * height, int(self.max_pen_x) + 8 * height), np.uint8)

    def draw_bitmap(self, bitmap: np.ndarray, x: float, y: int) -> None:
        left, top = max(0, round(x)), max(0, y)
        region = self.pixels[top : top + bitmap.shape[0], left : left + bitmap.shape[1]]
        np.maximum(region, bitmap[: region.shape[0], : region.shape[1]], out=region)

    def get_upper_mark_shift(self, base: str, mark: str, mark_width: int) -> float:
        """Return the horizontal offset of `mark` from the right edge of `base`."""
        spacing, body_width = self.spacing, self.typeface.body_width
        shift = 0.15 if mark in OVERHANGING_MARKS and not spacing.has_centered_tones else 0
        if base in ASCENDING_LETTERS and spacing.avoids_collisions:
            shift -= 0.33
        elif base == "า":
            shift -= 0.6
        elif spacing.has_centered_tones and mark_width < 0.6 * body_width:
            shift -= 0.2
        return shift * body_width

    def draw_marks(self, base: str, glyph: Glyph, marks: str) -> None:
        spacing, typeface = self.spacing, self.typeface
        right = round(self.pen_x + glyph.left) + glyph.bitmap.shape[1] + spacing.mark_offset
        first_level = level = self.baseline - typeface.body_height - spacing.upper_gap
        for mark in marks:
            bitmap = shape_mark(self.rng, typeface, mark)
            height, width = bitmap.shape
            if mark in LOWER_VOWELS:
                descent = max(0, len(glyph.bitmap) - glyph.top)
                self.draw_bitmap(bitmap, right - width, self.baseline + descent + spacing.lower_gap)
                continue
            if mark in TONE_MARKS and spacing.has_raised_tones and level == first_level:
                level -= round(0.36 * typeface.body_height * typeface.mark_height_scale)
            left = right - width + self.get_upper_mark_shift(base, mark, width)
            self.draw_bitmap(bitmap, left, level - height)
            level -= height + spacing.tone_gap

    def draw_cluster(self, cluster: str, next_cluster: str) -> None:
        if cluster == " ":
            space_count = self.rng.choices((1, 2, 3), (8, 1, 1))[0]
            self.pen_x += space_count * (self.spacing.space_width + max(0, self.spacing.tracking))
            return
        # ำ is printed as า and a ring, which is usually over the previous consonant.
        base = "า" if cluster == SARA_AM else cluster[0]
        has_ring = (cluster if self.spacing.has_single_cell_am else next_cluster) == SARA_AM
        marks = NIKHAHIT + cluster[1:] if has_ring else cluster[1:]
        glyph = shape_base(self.rng, self.typeface, base)
        if base in "ญฐ" and marks.startswith(LOWER_VOWELS) and self.spacing.avoids_collisions:
            glyph = glyph._replace(bitmap=glyph.bitmap[: glyph.top])
        self.draw_bitmap(glyph.bitmap, self.pen_x + glyph.left, self.baseline - glyph.top)
        self.draw_marks(base, glyph, marks)
        self.pen_x += glyph.advance + self.spacing.tracking


def typeset_line(
    rng: Random, typeface: Typeface, clusters: list[str], letter_count: float
) -> tuple[np.ndarray, str]:
    """Draw the leading `clusters` that fit the width of `letter_count` consonants.

    Returns the ink coverage from 0 to 1, without side margins, and the text that was drawn.
    """
    canvas = LineCanvas(rng, typeface, letter_count)
    text = ""
    for cluster, next_cluster in pairwise([*clusters, ""]):
        if text and canvas.pen_x > canvas.max_pen_x and cluster != SARA_AM:
            break
        canvas.draw_cluster(cluster, next_cluster)
        text += cluster
    left, _, width, _ = cv2.boundingRect(canvas.pixels)
    pixels = canvas.pixels[:, left : left + max(width + 1, typeface.body_height)]
    return pixels.astype(np.float32) / 255, text.rstrip()
