"""Stores views with their backbone features, which cost several times more than a step of training. Resumable."""

import argparse
from functools import cache
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor

from closeups.crops import FOLDER
from closeups.views import make_view
from common.backbone import CELL, PATCH, run_backbone
from common.jitter import jitter_colours
from person.train import CHECKPOINT

POOL = FOLDER / "pool"
# A feature is stored in a byte, with this many steps to its standard deviation.
STEPS = 24
FINE_JPEG = [cv2.IMWRITE_JPEG_QUALITY, 97, cv2.IMWRITE_JPEG_SAMPLING_FACTOR, cv2.IMWRITE_JPEG_SAMPLING_FACTOR_444]


@cache
def _mean_and_step() -> tuple[Tensor, Tensor]:
    weights = torch.load(CHECKPOINT)
    return weights["mean"], weights["deviation"] / STEPS


def write_view(path: Path, seed: int) -> None:
    view, (mean, step) = make_view(np.random.default_rng(seed)), _mean_and_step()
    pixels = jitter_colours(torch.from_numpy(view.rgb)[None])[0].numpy()
    patches = run_backbone(cv2.resize(pixels, None, fx=PATCH / CELL, fy=PATCH / CELL, interpolation=cv2.INTER_CUBIC))[0]
    features = ((torch.from_numpy(patches).permute(1, 2, 0) - mean) / step).round().clamp(-127, 127).char().contiguous()
    picture, labels = cv2.imencode(".jpg", pixels, FINE_JPEG)[1], cv2.imencode(".png", view.labels)[1]
    # Training may be reading the pool.
    with (draft := path.with_suffix(".draft")).open("wb") as file:
        np.savez(file, features=features, picture=picture, labels=labels)
    draft.rename(path)


def read_view(path: Path) -> tuple[Tensor, Tensor, Tensor]:
    """Its standardised features (rows, columns, 1536), pixels and labels."""
    with np.load(path) as view:
        pixels, labels = (np.asarray(cv2.imdecode(view[name], cv2.IMREAD_UNCHANGED)) for name in ("picture", "labels"))
        features = torch.from_numpy(view["features"]) / STEPS
    return features, torch.from_numpy(pixels), torch.from_numpy(labels.view(np.int16))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("count", type=int)
    POOL.mkdir(parents=True, exist_ok=True)
    for seed in range(parser.parse_args().count):
        if not (path := POOL / f"{seed}.npz").exists():
            write_view(path, seed)


if __name__ == "__main__":
    main()
