"""The output alphabet. A cluster is a base character with the marks stacked on it."""

import re

CONSONANTS = "กขคฆงจฉชซฌญฎฏฐฑฒณดตถทธนบปผฝพฟภมยรฤลวศษสหฬอฮ"
THAI_DIGITS = "๐๑๒๓๔๕๖๗๘๙"
VOWEL_MARKS = "ัิีึืุู็"
TONE_MARKS = "่้๊๋์"
LATIN_CHARACTERS = "".join(map(chr, range(32, 127))) + "£€"
UNMARKED_BASES = LATIN_CHARACTERS + "ฯะาำเแโใไๆ฿" + THAI_DIGITS

# Index 0 is the CTC blank in BASES, and the absence of a mark in VOWELS and TONES.
BASES = ("", *UNMARKED_BASES, *CONSONANTS)
VOWELS = ("", *VOWEL_MARKS)
TONES = ("", *TONE_MARKS)
GROUP_SIZES = [len(BASES), len(VOWELS), len(TONES)]

CLUSTER_PATTERN = re.compile(
    f"[{CONSONANTS}][{VOWEL_MARKS}]?[{TONE_MARKS}]?|[{re.escape(UNMARKED_BASES)}]"
)


def split_clusters(text: str) -> list[str]:
    """Split `text` into clusters, omitting characters that the alphabet cannot represent."""
    return CLUSTER_PATTERN.findall(text)


def is_representable(text: str) -> bool:
    return "".join(split_clusters(text)) == text
