import re
from random import Random

import pytest

from alphabet import is_representable
from synthesis.numerals import MONTH_ABBREVIATIONS
from synthesis.spelling import swap_lookalike
from synthesis.text import sample_text
from synthesis.vocabulary import WORDS_DIRECTORY, Vocabulary

VOCABULARY = Vocabulary(["หมู"], ["ก๋วยเตี๋ยว"], ["ยอดสุทธิ"], [["น้ำผึ้ง"]], [["total"]])


def sample_texts(seed, count):
    rng = Random(seed)
    return [sample_text(rng, VOCABULARY, min_length=60) for _ in range(count)]


def test_seed_determines_text():
    assert sample_texts(1, 20) == sample_texts(1, 20) != sample_texts(2, 20)


def test_sampled_text_is_representable():
    assert [text for text in sample_texts(0, 2000) if not is_representable(text)] == []


def test_sampled_text_covers_every_month_abbreviation():
    corpus = " ".join(sample_texts(0, 2000))
    assert [month for month in MONTH_ABBREVIATIONS if month not in corpus] == []


def test_sampled_text_covers_every_thai_digit():
    assert set(re.findall("[๐-๙]", " ".join(sample_texts(0, 2000)))) == set("๐๑๒๓๔๕๖๗๘๙")


def test_lookalike_swap_stays_within_the_group():
    assert {swap_lookalike(Random(seed), "ดาว") for seed in range(20)} == {"ตาว", "คาว"}


@pytest.mark.parametrize("path", sorted(WORDS_DIRECTORY.glob("*.txt")), ids=lambda path: path.name)
def test_word_list_is_representable(path):
    assert [word for word in path.read_text("utf-8").split() if not is_representable(word)] == []
