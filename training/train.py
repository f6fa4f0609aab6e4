"""Trains the Thai recogniser, resuming from the checkpoint if it exists. Start it with torchrun."""

import argparse
import itertools
import math
from pathlib import Path
from statistics import fmean

import cv2
import torch
from torch import distributed
from torch.utils.data import DataLoader

from recognizer.dataset import SyntheticBatches
from recognizer.schedule import Budget
from recognizer.trainer import Trainer
from recognizer.validation import create_validation_batches, measure_error_rate
from synthesis.line import Assets, load_assets

CHECKPOINT_INTERVAL_STEPS = 360


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--assets", type=Path, required=True, help="prefix of the npm packages")
    parser.add_argument("--checkpoint", type=Path, required=True, help="file to write and resume")
    parser.add_argument("--seed", type=int, default=0)
    length = parser.add_mutually_exclusive_group(required=True)
    length.add_argument("--lines", type=int, default=math.inf, help="total line count")
    length.add_argument("--minutes", type=float, default=math.inf, help="total wall-clock time")
    return parser.parse_args()


def print_progress(trainer: Trainer, loss: float, error_rate: float) -> None:
    progress = trainer.progress
    print(
        f"steps={progress.step_count} lines={progress.line_count}",
        f"minutes={progress.elapsed_seconds / 60:.1f} cpu_minutes={progress.cpu_seconds / 60:.1f}",
        f"learning_rate={trainer.schedulers[0].get_last_lr()[0]:.5f}",
        f"loss={loss:.4f} validation_error_rate={error_rate:.4f}",
        flush=True,
    )


def train_recognizer(assets: Assets, checkpoint_path: Path, budget: Budget, seed: int) -> None:
    rank = distributed.get_rank()
    validation_batches = create_validation_batches(assets)
    torch.manual_seed(seed)
    trainer = Trainer(checkpoint_path, budget)
    # Synthesis runs in the training process, which keeps each process on exactly one core.
    loader = DataLoader(
        SyntheticBatches(assets, seed=f"training/{seed}/{rank}"),
        batch_size=None,
        sampler=itertools.count(trainer.progress.step_count),
    )
    batches = itertools.takewhile(lambda _: budget.get_used_fraction(trainer.progress) < 1, loader)
    for losses in itertools.batched(map(trainer.train_batch, batches), CHECKPOINT_INTERVAL_STEPS):
        trainer.save_checkpoint()
        if rank == 0:
            error_rate = measure_error_rate(trainer.network, validation_batches)
            print_progress(trainer, fmean(losses), error_rate)


def main() -> None:
    arguments = parse_arguments()
    # Operations this small scale better over processes than over threads.
    cv2.setNumThreads(0)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)

    arguments.checkpoint.parent.mkdir(parents=True, exist_ok=True)
    budget = Budget(max_line_count=arguments.lines, max_seconds=arguments.minutes * 60)
    distributed.init_process_group("gloo")
    train_recognizer(load_assets(arguments.assets), arguments.checkpoint, budget, arguments.seed)
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
