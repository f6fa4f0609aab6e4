"""Spellings outside the dictionaries, which can be read only from the shapes of the glyphs."""

from random import Random

from alphabet import CONSONANTS

LOOKALIKE_GROUPS = (
    *"ดตค ชซข บปษ พฟฬ ผฝ กถภ ทฑห นมฆ ลส อฮ รธ ฎฏ ญณฌฒ โใไ".split(),
    "ิีึื",
    "ุู",
    "่้๊๋",
)
LOOKALIKES = {letter: group.replace(letter, "") for group in LOOKALIKE_GROUPS for letter in group}
ONSET_SETS = (CONSONANTS, "กขคงจชซดตถทนบปผฝพฟมยรลวสหอฮ", "ดตคชซขบปพฟ")
# The fields are the onset, the tone mark and the coda.
SYLLABLE_TEMPLATES = (
    "{0}{1}ะ {0}{1}า {0}{1}า{2} {0}ั{1}{2} {0}ั{1}ว {0}{1}ำ {0}ิ {0}ิ{1}{2} {0}ี{1} {0}ี{1}{2} "
    "{0}ึ{1}{2} {0}ื{1}{2} {0}ุ {0}ุ{1}{2} {0}ู{1} {0}ู{1}{2} {0}{1}อ{2} {0}็อ{2} เ{0}{1}{2} "
    "เ{0}็{2} เ{0}ิ{1}{2} เ{0}{1}า เ{0}อร์ เ{0}ี{1}ย{2} เ{0}ื{1}อ{2} แ{0}{1}{2} แ{0}็{2} "
    "โ{0}{1} โ{0}{1}{2} ไ{0}{1} ใ{0}{1}"
).split()


def sample_syllable(rng: Random) -> str:
    """Sample a syllable of the kind that transliterated brand names contain."""
    onset = rng.choice(rng.choice(ONSET_SETS))
    if rng.random() < 0.12:
        onset += rng.choice("รลว")
    tone = rng.choice("่่้้๊๋") if rng.random() < 0.5 else ""
    coda = rng.choice("กงดนบมยวกงดนบมคชซตทปฟลส")
    silent_letter = rng.choice("คซดตทนฟยรลส") + "์" if rng.random() < 0.08 else ""
    return rng.choice(SYLLABLE_TEMPLATES).format(onset, tone, coda) + silent_letter


def swap_lookalike(rng: Random, word: str) -> str:
    """Replace one letter or mark of `word` with a similar one, if any has a lookalike."""
    indexes = [index for index, letter in enumerate(word) if letter in LOOKALIKES]
    if not indexes:
        return word
    index = rng.choice(indexes)
    return word[:index] + rng.choice(LOOKALIKES[word[index]]) + word[index + 1 :]
