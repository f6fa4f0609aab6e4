from alphabet import is_representable, split_clusters


def test_marks_stay_with_their_consonant():
    assert split_clusters("น้ำดื่ม 2") == ["น้", "ำ", "ดื่", "ม", " ", "2"]


def test_thai_digits_and_month_abbreviations_are_representable():
    assert is_representable("๒๙ มี.ค. ๒๕๖๙")


def test_tone_before_vowel_is_not_representable():
    assert not is_representable("ด\u0e48\u0e37ม")
