"""Writes vision/models/folds: for each cut, the heights of a few sets of folds side by side."""

import argparse

import cv2
import numpy as np
import torch
from scipy.interpolate import PchipInterpolator
from scipy.ndimage import gaussian_filter, grey_dilation, zoom

from common.paths import MODELS
from folds.cuts import CUTS, Cut, bell
from folds.settle import Tube, settle

CENTIMETRE = 0.01
TUBES = 2
# In centimetres: a map's pixel, a step of its height, and the widest fold.
PIXEL, HEIGHT_STEP, WIDEST_FOLD = 0.33, 0.002, 6
SEAM_GRIP = 3e5


def sew(cut: Cut, random: np.random.Generator) -> Tube:
    rows, columns = (
        round(cut.length / cut.spacing),
        2 * round(np.pi * np.mean(cut.cloth) * cut.depth**0.5 / cut.spacing),
    )
    t, angle = np.meshgrid(np.linspace(0, 1, rows), np.arange(columns) * 2 * np.pi / columns, indexing="ij")
    x, z = -np.cos(angle), cut.depth * np.sin(angle)
    body, cloth = (PchipInterpolator(np.linspace(0, 1, len(widths)), widths)(t) for widths in (cut.body, cut.cloth))

    def chance(width: float) -> np.ndarray:
        field = gaussian_filter(random.normal(size=t.shape), width / cut.spacing, mode="wrap")
        return field / field.std()

    flat = np.stack([cloth * x, t * cut.length, cloth * z])
    # It starts closer to the body than it was cut, so that it falls in rather than standing out like a lampshade.
    hanging = body + 2 * np.tanh((cloth - body) / 2)
    lengths = {
        "start": np.stack([hanging * x, t * cut.length, hanging * z]),
        "body": body * np.hypot(x, z) + cut.swell(x, t),
        "weft": np.linalg.norm(np.roll(flat, -1, 2) - flat, axis=0),
        "warp": np.linalg.norm(np.gradient(flat, axis=1), axis=0)
        * (1 + cut.surplus(x, t) * (1 + 0.4 * chance(4.5) + 0.5 * chance(1))),
    }
    fields = {name: CENTIMETRE * length for name, length in lengths.items()} | {
        # Round the back, the weft runs the other way.
        "skew": np.tanh(4 * z) * cut.skew(x, t) + cut.disorder * chance(4.5) + 0.009 * chance(1.2),
        "grip": cut.grip + SEAM_GRIP * (t == 0) + cut.hem_grip * bell(t, 1, 0.03),
    }
    return Tube(**{name: torch.tensor(field).float() for name, field in fields.items()}, stiffness=cut.stiffness)


def fold_heights(cut: Cut, seed: int) -> np.ndarray:
    """In centimetres: the front of a settled tube, and beside it the back as if it were a front."""
    torch.manual_seed(seed)
    tube = sew(cut, np.random.default_rng(seed))
    settled, start = (points[0].hypot(points[2]).numpy() / CENTIMETRE for points in (settle(tube), tube.start))
    heights = settled - start
    heights -= gaussian_filter(heights, WIDEST_FOLD / cut.spacing, mode=["nearest", "wrap"])
    front, back = np.hsplit(heights, 2)
    halves = (zoom(half, cut.spacing / PIXEL, mode="nearest") for half in (front, back[:, ::-1]))
    aside = PIXEL * np.arange(-12, 13)
    dome = -(aside[:, None] ** 2 + aside**2) / (2 * cut.rounding)
    return np.hstack([grey_dilation(half, structure=dome, mode="nearest") for half in halves])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cuts", nargs="*", default=list(CUTS))
    for name in parser.parse_args().cuts:
        heights = np.hstack([fold_heights(CUTS[name], seed) for seed in range(TUBES)])
        cv2.imwrite(str(MODELS / "folds" / f"{name}.png"), np.rint(2**15 + heights / HEIGHT_STEP).astype(np.uint16))


if __name__ == "__main__":
    main()
