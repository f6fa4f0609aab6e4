"""Samples the text of a receipt line."""

from collections.abc import Callable
from random import Random
from string import ascii_uppercase, punctuation

from synthesis.numerals import sample_code, sample_numeral, sample_price
from synthesis.sampling import sample_weighted
from synthesis.spelling import sample_syllable, swap_lookalike
from synthesis.vocabulary import Vocabulary

# Token kinds and their weights for item, label, general Thai and Latin lines.
LINE_PROFILES = (
    {"staple": 21, "item": 42, "word": 15, "syllable": 5, "latin": 4, "numeral": 10, "symbol": 3},
    {"label": 58, "item": 2, "word": 13, "latin": 5, "numeral": 15, "symbol": 7},
    {"word": 62, "syllable": 18, "item": 8, "latin": 3, "numeral": 6, "symbol": 3},
    {"latin": 52, "price": 24, "code": 17, "symbol": 7},
)
LINE_PROFILE_WEIGHTS = (54, 14, 15, 17)
THAI_TOKEN_KINDS = {"staple", "item", "label", "word", "syllable"}
# Indexed by how many of the two adjacent tokens are Thai, which is written without spaces.
SPACE_PROBABILITIES = (0.92, 0.5, 0.13)
LOOKALIKE_PROBABILITY = 0.012


def sample_latin_word(rng: Random, vocabulary: Vocabulary) -> str:
    if rng.random() < 0.25:
        return "".join(rng.choices(ascii_uppercase, k=rng.randint(1, 3)))
    word = rng.choice(rng.choice(vocabulary.english_dictionaries))
    if rng.random() < 0.12:
        word += rng.choice(("'s", "!", ":", ":", ",", "."))
    return rng.choice((word.upper(), word.upper(), word.capitalize(), word.capitalize(), word))


def sample_token(rng: Random, vocabulary: Vocabulary, kind: str) -> str:
    samplers: dict[str, Callable[[], str]] = {
        "staple": lambda: rng.choice(vocabulary.staples),
        "item": lambda: rng.choice(vocabulary.items),
        "label": lambda: rng.choice(vocabulary.labels),
        "word": lambda: rng.choice(rng.choice(vocabulary.thai_dictionaries)),
        "syllable": lambda: sample_syllable(rng),
        "latin": lambda: sample_latin_word(rng, vocabulary),
        "price": lambda: sample_price(rng),
        "code": lambda: sample_code(rng),
        "numeral": lambda: sample_numeral(rng),
        "symbol": lambda: rng.choice("::--//..,()*&+#_ๆ" if rng.random() < 0.85 else punctuation),
    }
    token = samplers[kind]()
    if kind in THAI_TOKEN_KINDS and rng.random() < LOOKALIKE_PROBABILITY:
        token = swap_lookalike(rng, token)
    return f"({token})" if rng.random() < 0.025 else token


def sample_text(rng: Random, vocabulary: Vocabulary, min_length: int) -> str:
    profile = rng.choices(LINE_PROFILES, LINE_PROFILE_WEIGHTS)[0]
    kind = sample_weighted(rng, profile)
    text = sample_token(rng, vocabulary, kind)
    while len(text) < min_length:
        previous_kind, kind = kind, sample_weighted(rng, profile)
        thai_count = (previous_kind in THAI_TOKEN_KINDS) + (kind in THAI_TOKEN_KINDS)
        if rng.random() < SPACE_PROBABILITIES[thai_count]:
            text += " "
        text += sample_token(rng, vocabulary, kind)
    return text
