"""The font files and their sampling weights. README.md gives the licence of each."""

from dataclasses import dataclass
from pathlib import Path

OUTLINE_DIRECTORY = "/usr/share/fonts/truetype"
BITMAP_DIRECTORY = "/usr/share/fonts/X11/misc"

# Receipts mostly use looped sans-serif faces, so those have the highest weights.
DEBIAN_THAI_FAMILIES = {
    "tlwg/Garuda": 4,
    "tlwg/Loma": 4,
    "tlwg/Waree": 4.5,
    "tlwg/Laksaman": 2,
    "tlwg/Umpush": 2,
    "tlwg/Kinnari": 2,
    "tlwg/Norasi": 2,
    "tlwg/TlwgTypo": 2,
    "tlwg/TlwgTypist": 1.5,
    "tlwg/TlwgMono": 1.2,
    "tlwg/Sawasdee": 0.8,
    "arundina/ArundinaSans": 3,
    "arundina/ArundinaSansMono": 3,
    "arundina/ArundinaSerif": 1.5,
    "noto/NotoLoopedThai-Regular": 2,
    "noto/NotoSansThai-Regular": 2,
    "noto/NotoSerifThai-Regular": 2,
}
DEBIAN_LATIN_FAMILIES = {
    "dejavu/DejaVuSans": 1.0,
    "dejavu/DejaVuSansMono": 1.5,
    "noto/NotoSans-Regular": 1.0,
}
FONTSOURCE_THAI_FAMILIES = {
    "sarabun": 4,
    "ibm-plex-sans-thai-looped": 2,
    "chakra-petch": 2,
    "bai-jamjuree": 1.5,
    "google-sans": 1.5,
    "niramit": 1.2,
    "krub": 1,
    "k2d": 1,
    "prompt": 1,
    "kanit": 0.8,
    "anuphan": 0.7,
    "ibm-plex-sans-thai": 0.7,
    "athiti": 0.7,
    "koho": 0.7,
    "maitree": 0.7,
    "pridi": 0.7,
    "fahkwang": 0.5,
    "kodchasan": 0.5,
    "mali": 0.5,
    "mitr": 0.5,
    "taviraj": 0.5,
    "trirong": 0.5,
}
FONTSOURCE_LATIN_FAMILIES = {
    "arimo": 1.2,
    "cousine": 1,
    "inconsolata": 0.7,
    "roboto-mono": 0.7,
    "tinos": 0.5,
}
THAI_BITMAP_FONTS = {
    "etl24-thai": 5,
    "etl16-thai": 1.5,
    "10x20": 1.5,
    "pvfixed_20r": 2,
    "pvfixed_20b": 1,
    "thai8x20": 1.5,
    "thai8x16": 1,
    "thai7x18": 0.6,
}
LATIN_BITMAP_FONTS = {
    "12x24": 3.5,
    "10x20": 1,
    "8x16": 0.5,
    "6x10": 0.8,
    "ter-u24n_unicode": 1,
    "ter-u24b_unicode": 1,
}

# The files of one font. Fontsource ships the Thai and Latin subsets separately.
type FontPaths = tuple[str, ...]
type FontWeights = dict[FontPaths, float]


@dataclass(frozen=True)
class FontCatalog:
    thai_outline: FontWeights
    thai_bitmap: FontWeights
    latin: FontWeights


def list_debian_fonts(families: dict[str, float]) -> FontWeights:
    return {
        (f"{OUTLINE_DIRECTORY}/{name}.ttf",): weight * share
        for family, weight in families.items()
        for name, share in ((family, 0.72), (family.removesuffix("-Regular") + "-Bold", 0.28))
    }


def get_fontsource_path(node_modules: Path, family: str, subset: str, style: int) -> str:
    return f"{node_modules}/@fontsource/{family}/files/{family}-{subset}-{style}-normal.woff"


def list_fontsource_thai_fonts(node_modules: Path) -> FontWeights:
    fonts: FontWeights = {}
    for family, weight in FONTSOURCE_THAI_FAMILIES.items():
        # Google Sans has no light style.
        styles = {400: 0.55, 600: 0.2, (500 if family == "google-sans" else 300): 0.25}
        for style, share in styles.items():
            thai_path = get_fontsource_path(node_modules, family, "thai", style)
            latin_path = get_fontsource_path(node_modules, family, "latin", style)
            fonts[thai_path, latin_path] = weight * share
    return fonts


def list_fontsource_latin_fonts(node_modules: Path) -> FontWeights:
    return {
        (get_fontsource_path(node_modules, family, "latin", style),): weight * share
        for family, weight in FONTSOURCE_LATIN_FAMILIES.items()
        for style, share in ((400, 0.72), (700, 0.28))
    }


def list_bitmap_fonts(fonts: dict[str, float]) -> FontWeights:
    return {(f"{BITMAP_DIRECTORY}/{name}.pcf.gz",): weight for name, weight in fonts.items()}


def create_font_catalog(node_modules: Path) -> FontCatalog:
    return FontCatalog(
        thai_outline=(
            list_debian_fonts(DEBIAN_THAI_FAMILIES) | list_fontsource_thai_fonts(node_modules)
        ),
        thai_bitmap=list_bitmap_fonts(THAI_BITMAP_FONTS),
        latin=(
            list_debian_fonts(DEBIAN_LATIN_FAMILIES)
            | list_fontsource_latin_fonts(node_modules)
            | list_bitmap_fonts(LATIN_BITMAP_FONTS)
        ),
    )
