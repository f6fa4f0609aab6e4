"""Samples the numeric tokens of a receipt: counts, prices, sizes, dates and codes."""

from random import Random
from string import ascii_uppercase, digits

from alphabet import THAI_DIGITS
from synthesis.sampling import sample_log_uniform, sample_weighted

MONTH_ABBREVIATIONS = "ม.ค. ก.พ. มี.ค. เม.ย. พ.ค. มิ.ย. ก.ค. ส.ค. ก.ย. ต.ค. พ.ย. ธ.ค.".split()
MONTH_NAMES = (
    "มกราคม กุมภาพันธ์ มีนาคม เมษายน พฤษภาคม มิถุนายน กรกฎาคม สิงหาคม กันยายน ตุลาคม พฤศจิกายน ธันวาคม"
).split()
UNITS = "กรัม กรัม ก. ก กก. มล. มล ลิตร ออนซ์ นิ้ว ซม. ชิ้น ขวด ที่ บาท บ. g G kg ml ML L oz % %".split()
PRICE_TEMPLATES = ("฿{}", "฿{}", "${}", "${}", "${}", "£{}", "€{}", "{} €", "@{}", "-{}")
DECIMAL_COMMA_TABLE = str.maketrans(".,", ",.")
THAI_DIGIT_TABLE = str.maketrans(digits, THAI_DIGITS)
THAI_DIGIT_PROBABILITY = 0.025


def sample_count(rng: Random) -> str:
    template = rng.choice(("{}", "{}", "{}", "{}", "{}.", "{}x", "x{}", "X{}", "{} x", "#{}"))
    return template.format(int(sample_log_uniform(rng, 1, 200)))


def sample_price(rng: Random) -> str:
    if rng.random() < 0.2:
        amount = f"{int(sample_log_uniform(rng, 2, 900)) * rng.choice((100, 500, 1000)):,}"
    else:
        fraction = rng.choice((0, rng.randrange(0, 100, 5), rng.randrange(100)))
        amount = f"{int(sample_log_uniform(rng, 0.5, 4000)):,}.{fraction:02}"
    if rng.random() < 0.2:
        amount = amount.translate(DECIMAL_COMMA_TABLE)
    return rng.choice(PRICE_TEMPLATES).format(amount) if rng.random() < 0.45 else amount


def sample_size(rng: Random) -> str:
    integer = int(sample_log_uniform(rng, 1, 100))
    value = rng.choice((integer, integer, integer * 5, integer * 10, integer * 50, integer / 10))
    return f"{value}{rng.choice(('', '', ' '))}{rng.choice(UNITS)}"


def sample_date(rng: Random) -> str:
    day = rng.randint(1, 31)
    year = rng.choice((rng.randint(2555, 2585), rng.randint(55, 85), rng.randint(2012, 2042)))
    if rng.random() < 0.25:
        return rng.choice("//-.").join((f"{day:02}", f"{rng.randint(1, 12):02}", str(year)))
    month = rng.choice(MONTH_ABBREVIATIONS if rng.random() < 0.75 else MONTH_NAMES)
    return rng.choice((" ", " ", " ", "", "-")).join((str(day), month, str(year)))


def sample_time(rng: Random) -> str:
    return f"{rng.randrange(24):02}:{rng.randrange(60):02}{rng.choice(('', '', ' น.'))}"


def sample_code(rng: Random) -> str:
    if rng.random() < 0.2:
        groups = [f"{rng.randrange(60):02}" for _ in range(rng.randint(2, 3))]
        return rng.choice("/:-").join(groups)
    prefix = rng.choices(ascii_uppercase, k=rng.choice((0, 0, 0, 1, 2)))
    return "".join(prefix + rng.choices(digits, k=rng.choice((1, 1, 2, 3, 4, 6))))


def sample_numeral(rng: Random) -> str:
    weights = {
        sample_count: 36,
        sample_size: 26,
        sample_price: 15,
        sample_code: 11,
        sample_date: 9,
        sample_time: 3,
    }
    numeral = sample_weighted(rng, weights)(rng)
    return numeral.translate(THAI_DIGIT_TABLE) if rng.random() < THAI_DIGIT_PROBABILITY else numeral
