import math

import pytest

from recognizer.schedule import Budget, Progress, get_learning_rate_factor

LINE_BUDGET = Budget(max_line_count=1000, max_seconds=math.inf)
TIME_BUDGET = Budget(max_line_count=math.inf, max_seconds=1000)


def test_learning_rate_warms_up_by_step():
    assert get_learning_rate_factor(Progress(step_count=29), LINE_BUDGET) == 0.5


@pytest.mark.parametrize(("line_count", "expected"), [(200, 1), (650, 0.5), (1000, 0), (1040, 0)])
def test_learning_rate_holds_then_decays_to_zero(line_count, expected):
    progress = Progress(step_count=100, line_count=line_count)
    assert get_learning_rate_factor(progress, LINE_BUDGET) == pytest.approx(expected)


def test_time_budget_ignores_line_count():
    assert TIME_BUDGET.get_used_fraction(Progress(line_count=10**9, elapsed_seconds=250)) == 0.25
