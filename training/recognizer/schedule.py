"""The length of a run, and its warmup-stable-decay learning rate."""

from dataclasses import dataclass

WARMUP_STEP_COUNT = 60
DECAY_FRACTION = 0.7


@dataclass
class Progress:
    """Totals over all processes and all resumptions of a run."""

    step_count: int = 0
    line_count: int = 0
    elapsed_seconds: float = 0
    cpu_seconds: float = 0


@dataclass(frozen=True)
class Budget:
    """A run ends at whichever limit it reaches first. An absent limit is infinite."""

    max_line_count: float
    max_seconds: float

    def get_used_fraction(self, progress: Progress) -> float:
        return max(
            progress.line_count / self.max_line_count, progress.elapsed_seconds / self.max_seconds
        )


def get_learning_rate_factor(progress: Progress, budget: Budget) -> float:
    warmup = (progress.step_count + 1) / WARMUP_STEP_COUNT
    decay = (1 - budget.get_used_fraction(progress)) / DECAY_FRACTION
    return max(0, min(warmup, 1, decay))
