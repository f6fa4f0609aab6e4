"""Applies a random subset of a sequence of augmentations."""

from collections.abc import Callable
from random import Random

import numpy as np

# Augmentations in order of application, each with its probability.
type Augmentations = dict[Callable[[Random, np.ndarray], np.ndarray], float]


def apply_augmentations(rng: Random, image: np.ndarray, augmentations: Augmentations) -> np.ndarray:
    for augment, probability in augmentations.items():
        if rng.random() < probability:
            image = augment(rng, image)
    return image
