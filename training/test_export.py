import os

import pytest
import torch

from alphabet import BASES, GROUP_SIZES
from export import export_model, quantize_lstms
from recognizer.network import Recognizer

os.environ["ORT_DISABLE_TELEMETRY"] = "1"
import onnxruntime


def run_model(path, image):
    session = onnxruntime.InferenceSession(path)
    return torch.from_numpy(session.run(["probabilities"], {"image": image.numpy()})[0])


@pytest.mark.parametrize(("width", "frame_count"), [(16, 4), (333, 84)])
def test_exported_model_matches_network_at_any_width(tmp_path, width, frame_count):
    torch.manual_seed(0)
    network, image = Recognizer().eval(), torch.rand(1, 1, 40, width) * 255
    export_model(network.state_dict(), tmp_path / "model.onnx")

    probabilities = run_model(tmp_path / "model.onnx", image)

    assert probabilities.shape == (1, frame_count, sum(GROUP_SIZES))
    expected = network(image)[:, 0, : len(BASES)].softmax(1)
    torch.testing.assert_close(probabilities[0, :, : len(BASES)], expected)


def test_quantization_preserves_probabilities(tmp_path):
    torch.manual_seed(0)
    path, image = tmp_path / "model.onnx", torch.rand(1, 1, 40, 192) * 255
    export_model(Recognizer().state_dict(), path)
    expected = run_model(path, image)

    quantize_lstms(path)

    torch.testing.assert_close(run_model(path, image), expected, rtol=0.01, atol=0)
