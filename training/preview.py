"""Writes a contact sheet of synthetic lines, and prints their transcriptions."""

import argparse
from pathlib import Path
from random import Random

import cv2
import numpy as np

from synthesis.line import load_assets, synthesize_line

ROW_COUNT = 20
COLUMN_COUNT = 5
LINE_WIDTH = 264


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--assets", type=Path, required=True, help="prefix of the npm packages")
    parser.add_argument("--output", type=Path, required=True, help="PNG file to write")
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    rng, assets = Random(arguments.seed), load_assets(arguments.assets)
    rows = []
    for _ in range(ROW_COUNT):
        lines = [synthesize_line(rng, assets, LINE_WIDTH) for _ in range(COLUMN_COUNT)]
        rows.append([np.pad(line.image, 2) for line in lines])
        print(" | ".join(line.text for line in lines))
    arguments.output.write_bytes(cv2.imencode(".png", np.block(rows))[1].tobytes())


if __name__ == "__main__":
    main()
