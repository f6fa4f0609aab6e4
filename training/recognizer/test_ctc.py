import math

import pytest
import torch

from alphabet import GROUP_SIZES
from recognizer.ctc import compute_loss, decode_logits, encode_cluster

CLASS_COUNT = sum(GROUP_SIZES)


def create_logits(frame_clusters):
    logits = torch.zeros(len(frame_clusters), CLASS_COUNT)
    for frame, cluster in enumerate(frame_clusters):
        logits[frame, encode_cluster(cluster)] = 5
    return logits


def test_decoding_merges_repeated_frames():
    assert decode_logits(create_logits(["น้", "น้", "ำ", "", "ดื่", "ม", "ม"])) == "น้ำดื่ม"


def test_blank_separates_a_doubled_character():
    assert decode_logits(create_logits(["1", "0", "", "0"])) == "100"


def test_marks_come_from_the_most_likely_frame():
    logits = create_logits(["ก่", "กุ้", "ก"])
    logits[1] *= 2
    assert decode_logits(logits) == "กุ้"


def test_loss_of_uniform_prediction_counts_base_vowel_and_tone():
    loss = compute_loss(torch.zeros(1, 1, CLASS_COUNT), ["กุ้"])
    assert loss.item() == pytest.approx(math.log(math.prod(GROUP_SIZES)))


def test_loss_gradient_matches_finite_differences():
    torch.manual_seed(0)
    logits = torch.randn(3, 1, CLASS_COUNT, dtype=torch.float64, requires_grad=True)
    assert torch.autograd.gradcheck(lambda values: compute_loss(values, ["กุ้1"]), logits)


def test_line_longer_than_its_frames_adds_no_gradient():
    logits = torch.zeros(2, 2, CLASS_COUNT, requires_grad=True)
    compute_loss(logits, ["abc", "a"]).backward()
    assert logits.grad.any(2).any(0).tolist() == [False, True]
