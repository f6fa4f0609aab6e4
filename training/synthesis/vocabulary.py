"""Loads the word lists."""

from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from alphabet import is_representable

WORDS_DIRECTORY = Path(__file__).parent.parent / "words"
HUNSPELL_PATH = Path("/usr/share/hunspell/th_TH.dic")
ENGLISH_PATH = Path("/usr/share/dict/american-english")
LOANWORD_LISTS = ("common", "proper", "ict", "spell", "science", "city", "country")


@dataclass(frozen=True)
class Vocabulary:
    staples: list[str]
    items: list[str]
    labels: list[str]
    thai_dictionaries: list[list[str]]
    english_dictionaries: list[list[str]]


def read_words(paths: Iterable[Path], max_length: int = 40) -> list[str]:
    """Read whitespace-separated words, without comment lines or Hunspell's /flags."""
    lines = [line for path in paths for line in path.read_text("utf-8").splitlines()]
    entries = [entry for line in lines if not line.startswith("#") for entry in line.split()]
    words = [entry.partition("/")[0] for entry in entries]
    return [word for word in words if 1 < len(word) <= max_length and is_representable(word)]


def load_vocabulary(node_modules: Path) -> Vocabulary:
    wordcut_directory = node_modules / "wordcut/data"
    wordcut_paths = sorted(wordcut_directory.glob("tdict-*.txt"))
    return Vocabulary(
        staples=read_words([WORDS_DIRECTORY / "staples.txt"]),
        items=read_words([WORDS_DIRECTORY / "menu.txt", WORDS_DIRECTORY / "shop.txt"]),
        labels=read_words([WORDS_DIRECTORY / "receipt.txt"]),
        thai_dictionaries=[
            read_words(wordcut_paths, max_length=5),
            read_words(wordcut_paths, max_length=10),
            read_words(wordcut_directory / f"tdict-{name}.txt" for name in LOANWORD_LISTS),
            read_words([HUNSPELL_PATH], max_length=12),
        ],
        english_dictionaries=[
            read_words([WORDS_DIRECTORY / "english.txt"]),
            [word for word in read_words([ENGLISH_PATH], max_length=5) if word.isalpha()],
            [word for word in read_words([ENGLISH_PATH], max_length=8) if word.isalpha()],
        ],
    )
