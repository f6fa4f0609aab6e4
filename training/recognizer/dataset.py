"""An unbounded data set of synthetic batches."""

from random import Random
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor
from torch.utils.data import Dataset

from synthesis.line import Assets, synthesize_line

# All lines of a batch have one width, so nothing is padded, and every batch costs the same.
BATCH_TOTAL_WIDTH = 6144
LINE_WIDTHS = (192, 256, 128, 192, 384, 256, 192, 76, 192, 256, 128, 512)


class Batch(NamedTuple):
    images: Tensor
    texts: list[str]


class SyntheticBatches(Dataset[Batch]):
    """A batch depends only on `seed` and its index, so a resumed run sees the same data."""

    def __init__(self, assets: Assets, seed: str) -> None:
        self.assets = assets
        self.seed = seed

    def __getitem__(self, index: int) -> Batch:
        rng = Random(f"{self.seed}/{index}")
        width = LINE_WIDTHS[index % len(LINE_WIDTHS)]
        lines = [
            synthesize_line(rng, self.assets, width) for _ in range(BATCH_TOTAL_WIDTH // width)
        ]
        images = torch.from_numpy(np.stack([line.image for line in lines]))
        return Batch(images.unsqueeze(1).float(), [line.text for line in lines])
