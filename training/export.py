"""Exports a checkpoint as thai-recognizer.onnx, with its alphabet and lexicon."""

import argparse
import json
import os
import re
from pathlib import Path

import torch
from torch import Tensor

from alphabet import BASES, GROUP_SIZES, TONES, VOWELS
from recognizer.network import Recognizer
from synthesis.geometry import CROP_HEIGHT
from synthesis.vocabulary import WORDS_DIRECTORY, read_words

# onnxruntime reads this when it loads.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
from onnxruntime.quantization import quantize_dynamic

THAI_WORD = re.compile("[\u0e01-\u0e3a\u0e40-\u0e4c]+")


class InferenceRecognizer(Recognizer):
    """Returns probabilities [1, frames, classes], with a softmax over each group of classes."""

    def forward(self, images: Tensor) -> Tensor:
        logits = super().forward(images).transpose(0, 1)
        return torch.cat([group.softmax(2) for group in torch.split(logits, GROUP_SIZES, 2)], 2)


def export_model(weights: dict[str, Tensor], path: Path) -> None:
    network = InferenceRecognizer().eval()
    network.load_state_dict(weights)
    torch.onnx.export(
        network,
        (torch.zeros(1, 1, CROP_HEIGHT, 192),),
        path,
        input_names=["image"],
        output_names=["probabilities"],
        dynamic_axes={"image": {3: "width"}, "probabilities": {1: "frames"}},
        opset_version=17,
        dynamo=False,
    )


def quantize_lstms(path: Path) -> None:
    """Rewrite the model with integer LSTM weights, which are faster and a quarter of the size."""
    # Seven bits, because eight can saturate on a processor without VNNI instructions.
    quantize_dynamic(path, path, op_types_to_quantize=["LSTM"], per_channel=True, reduce_range=True)


def export_alphabet(path: Path) -> None:
    alphabet = {"bases": BASES, "vowels": VOWELS, "tones": TONES}
    path.write_text(json.dumps(alphabet, ensure_ascii=False) + "\n", "utf-8")


def export_lexicon(path: Path) -> None:
    """Write the project's own Thai words, which the reader prefers among lookalike readings."""
    words = sorted(set(filter(THAI_WORD.fullmatch, read_words(WORDS_DIRECTORY.glob("*.txt")))))
    path.write_text(json.dumps(words, ensure_ascii=False) + "\n", "utf-8")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    arguments = parser.parse_args()

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    weights = torch.load(arguments.checkpoint)["network"]
    model_path = arguments.output_directory / "thai-recognizer.onnx"
    export_model(weights, model_path)
    quantize_lstms(model_path)
    export_alphabet(arguments.output_directory / "thai-alphabet.json")
    export_lexicon(arguments.output_directory / "thai-lexicon.json")


if __name__ == "__main__":
    main()
