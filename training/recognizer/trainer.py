"""The state of a data-parallel run. Every process must call each method in the same order."""

import time
from dataclasses import asdict
from pathlib import Path

import torch
from torch import distributed, nn
from torch.distributed.optim import ZeroRedundancyOptimizer
from torch.optim.lr_scheduler import LambdaLR

from recognizer.ctc import compute_loss
from recognizer.dataset import Batch
from recognizer.network import Recognizer
from recognizer.schedule import Budget, Progress, get_learning_rate_factor

PEAK_LEARNING_RATE = 3.5e-3
MAX_GRADIENT_NORM = 3


def create_optimizers(network: Recognizer) -> tuple[ZeroRedundancyOptimizer, torch.optim.Adam]:
    """Return Muon for the hidden weight matrices, and Adam for the other parameters."""
    matrices, others = [], []
    for name, parameter in network.named_parameters():
        if parameter.ndim == 2 and name not in ("convolutions.0.weight", "head.weight"):
            matrices.append(parameter)
        else:
            others.append(parameter)
    # Muon orthogonalises in bfloat16, which most CPUs emulate. To limit that cost, each process
    # updates only its own share of the matrices, with three iterations instead of five.
    muon = ZeroRedundancyOptimizer(
        matrices,
        torch.optim.Muon,
        parameters_as_bucket_view=True,
        lr=PEAK_LEARNING_RATE,
        weight_decay=0.05,
        momentum=0.93,
        ns_steps=3,
        adjust_lr_fn="match_rms_adamw",
    )
    return muon, torch.optim.Adam(others, lr=PEAK_LEARNING_RATE, betas=(0.9, 0.99))


class Trainer:
    """Starts from `checkpoint_path` if that file exists, and from random weights otherwise."""

    def __init__(self, checkpoint_path: Path, budget: Budget) -> None:
        self.checkpoint_path = checkpoint_path
        self.network = Recognizer()
        self.muon, self.adam = create_optimizers(self.network)
        self.progress = Progress()
        if checkpoint_path.exists():
            self.load_checkpoint()
        self.parallel_network = nn.parallel.DistributedDataParallel(
            self.network, broadcast_buffers=False
        )
        self.schedulers = [
            LambdaLR(optimizer, lambda _: get_learning_rate_factor(self.progress, budget))
            for optimizer in (self.muon, self.adam)
        ]
        self.wall_time, self.cpu_time = time.monotonic(), time.process_time()

    def train_batch(self, batch: Batch) -> float:
        """Take one optimisation step, and return this process's loss."""
        self.network.zero_grad()
        loss = compute_loss(self.parallel_network(batch.images), batch.texts)
        loss.backward()
        nn.utils.clip_grad_norm_(
            self.network.parameters(), MAX_GRADIENT_NORM, error_if_nonfinite=True
        )
        self.record_step(len(batch.texts))
        for scheduler in self.schedulers:
            scheduler.optimizer.step()
            scheduler.step()
        return loss.item()

    def record_step(self, line_count: int) -> None:
        """Update the progress identically in all processes, so that they stop on the same step."""
        wall_time, cpu_time = time.monotonic(), time.process_time()
        totals = torch.tensor([line_count, wall_time - self.wall_time, cpu_time - self.cpu_time])
        self.wall_time, self.cpu_time = wall_time, cpu_time
        distributed.all_reduce(totals)
        total_line_count, wall_seconds, cpu_seconds = totals.tolist()
        self.progress.step_count += 1
        self.progress.line_count += round(total_line_count)
        self.progress.elapsed_seconds += wall_seconds / distributed.get_world_size()
        self.progress.cpu_seconds += cpu_seconds

    def save_checkpoint(self) -> None:
        self.muon.consolidate_state_dict(to=0)
        if distributed.get_rank() != 0:
            return
        checkpoint = {
            "network": self.network.state_dict(),
            "muon": self.muon.state_dict(),
            "adam": self.adam.state_dict(),
            "progress": asdict(self.progress),
        }
        # The rename is atomic, so an interrupted write leaves the previous checkpoint intact.
        temporary_path = self.checkpoint_path.with_suffix(".tmp")
        torch.save(checkpoint, temporary_path)
        temporary_path.replace(self.checkpoint_path)

    def load_checkpoint(self) -> None:
        checkpoint = torch.load(self.checkpoint_path)
        self.network.load_state_dict(checkpoint["network"])
        self.muon.load_state_dict(checkpoint["muon"])
        self.adam.load_state_dict(checkpoint["adam"])
        self.progress = Progress(**checkpoint["progress"])
