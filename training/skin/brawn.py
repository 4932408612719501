"""Writes vision/models/brawn.onnx, which guesses from a head whether to paint hidden limbs with a man's build."""

import csv
from pathlib import Path

import numpy as np

from common.backbone import run_backbone
from common.probe import write_probe
from skin.photos import EARS, Photo, posed_photos

# As in vision/src/tryon/body/brawn.ts: the view's side in pixels and in units.
SIDE, SPAN = 126, 0.6


def head_view(photo: Photo) -> np.ndarray:
    steps = np.eye(2) * SPAN * photo.unit / SIDE
    view = photo.swatch(photo.landmarks[EARS].mean(0) - SPAN * photo.unit / 2, steps[0], steps[1], (SIDE, SIDE))
    return np.asarray((np.exp(view[..., :3]) - 4).clip(0, 255), np.uint8)


if __name__ == "__main__":
    with Path(__file__).with_name("brawn.csv").open() as table:
        labels = {int(row["photo"]): row["brawn"] == "1" for row in csv.DictReader(table)}
    examples = [
        (run_backbone(head_view(photo)[:, ::way].copy())[1], labels[photo.number], photo.number)
        for photo in posed_photos()
        if photo.number in labels
        for way in (1, -1)
    ]
    write_probe("brawn", "brawn", examples)
