import os

import pytest
import torch

from alphabet import BASES, GROUP_SIZES
from export import export_model
from recognizer.network import Recognizer

os.environ["ORT_DISABLE_TELEMETRY"] = "1"
import onnxruntime


@pytest.mark.parametrize(("width", "frame_count"), [(16, 4), (333, 84)])
def test_exported_model_matches_network_at_any_width(tmp_path, width, frame_count):
    torch.manual_seed(0)
    network, image = Recognizer().eval(), torch.rand(1, 1, 40, width) * 255
    export_model(network.state_dict(), tmp_path / "model.onnx")

    session = onnxruntime.InferenceSession(tmp_path / "model.onnx")
    (probabilities,) = session.run(["probabilities"], {"image": image.numpy()})

    assert probabilities.shape == (1, frame_count, sum(GROUP_SIZES))
    expected = network(image)[:, 0, : len(BASES)].softmax(1)
    torch.testing.assert_close(torch.from_numpy(probabilities[0, :, : len(BASES)]), expected)
