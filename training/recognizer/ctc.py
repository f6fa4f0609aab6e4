"""CTC over clusters: each frame predicts a base character, a vowel mark and a tone mark.

A consonant and its two marks share one column of the image. Predicting them together takes one
frame where plain CTC takes three, and a letter of a condensed font spans fewer than three.
"""

from itertools import chain, groupby

import torch
from torch import Tensor, nn

from alphabet import BASES, CONSONANTS, GROUP_SIZES, TONES, VOWELS, split_clusters


def encode_cluster(cluster: str) -> list[int]:
    """Return the output indexes whose log-probabilities add up to that of `cluster`."""
    base, marks = cluster[:1], cluster[1:]
    if not base or base not in CONSONANTS:
        return [BASES.index(base)]
    vowel = marks[:1] if marks[:1] in VOWELS else ""
    tone = marks.removeprefix(vowel)
    return [
        BASES.index(base),
        len(BASES) + VOWELS.index(vowel),
        len(BASES) + len(VOWELS) + TONES.index(tone),
    ]


def score_clusters(logits: Tensor, clusters: list[str]) -> Tensor:
    """Return the log-probabilities [frames, batch, len(clusters)]."""
    selection = logits.new_zeros(sum(GROUP_SIZES), len(clusters))
    for index, cluster in enumerate(clusters):
        selection[encode_cluster(cluster), index] = 1
    groups = [group.log_softmax(2) for group in torch.split(logits, GROUP_SIZES, 2)]
    return torch.cat(groups, 2) @ selection


def compute_loss(logits: Tensor, texts: list[str]) -> Tensor:
    """Return the negative log-likelihood of `texts`, averaged over their clusters."""
    labels = [split_clusters(text) for text in texts]
    clusters = ["", *sorted(set(chain(*labels)))]
    targets = torch.tensor([clusters.index(cluster) for cluster in chain(*labels)])
    scores = score_clusters(logits, clusters)
    # Only this batch's clusters are scored, but the gradient of ctc_loss is correct only for
    # probabilities that sum to 1. So normalise each frame, and undo that in the loss.
    log_totals = scores.logsumexp(2)
    losses = nn.functional.ctc_loss(
        scores - log_totals.unsqueeze(2),
        targets,
        input_lengths=torch.full((len(labels),), len(logits)),
        target_lengths=torch.tensor([len(label) for label in labels]),
        reduction="none",
        zero_infinity=True,
    )
    # A line with more clusters than frames has its loss zeroed, and must add no gradient.
    is_alignable = losses > 0
    return (losses - log_totals.sum(0))[is_alignable].sum() / len(targets)


def decode_logits(logits: Tensor) -> str:
    """Decode [frames, classes] greedily. A consonant takes the marks of its most likely frame."""
    bases, vowels, tones = torch.split(logits, GROUP_SIZES, 1)
    confidences, base_indexes = (values.tolist() for values in bases.softmax(1).max(1))
    text = ""
    for base_index, frames in groupby(range(len(logits)), key=lambda frame: base_indexes[frame]):
        base = BASES[base_index]
        text += base
        if base and base in CONSONANTS:
            best_frame = max(frames, key=lambda frame: confidences[frame])
            text += VOWELS[vowels[best_frame].argmax()] + TONES[tones[best_frame].argmax()]
    return text
