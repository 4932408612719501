"""Writes vision/models/skin.json: how the colour of a bare arm and leg varies over it, averaged over street photos."""

import json
from pathlib import Path

import cv2
import numpy as np

from common.images import read_rgb
from common.paths import MODELS, WORK
from person.arms import find_landmarks, pose_session
from person.labels import LABEL, labelled_photos, read_labels

ROWS, COLUMNS = 80, 16
# Each limb's three joints in BlazePose's numbering, the same for its twin, and its usual width in limb lengths.
LIMBS = {"arm": ([11, 13, 15], [12, 14, 16], 0.14), "leg": ([23, 25, 27], [24, 26, 28], 0.14)}
# The limbs that are most like the rest: those without tattoos, straps or the edge of a shadow.
TYPICAL = 30
# In rows: how far the pose may have misplaced a knee or elbow.
SLIDES = range(-3, 4)


def landmarks_of(photo: Path, rgb: np.ndarray, labels: np.ndarray) -> np.ndarray:
    path = WORK / "skin" / f"{photo.stem}.npy"
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        np.save(path, find_landmarks(pose_session(), rgb, labels))
    return np.load(path)


def unroll(rgb: np.ndarray, skin: np.ndarray, joints: np.ndarray, outward: float, usual_width: float) -> np.ndarray:
    """The limb's log colour from its inner to its outer edge, row by row; NaN where it is not bare."""
    shares = np.linspace(0, 1, ROWS)
    axis = np.column_stack([np.interp(shares, [0, 0.5, 1], joints[:, part]) for part in (0, 1)])
    headings = np.gradient(axis, axis=0)
    steps = np.linalg.norm(headings, axis=1, keepdims=True)
    width = usual_width * steps.sum()
    offsets = np.arange(-2 * width, 2 * width, 0.5)
    swatch = np.full((ROWS, COLUMNS, 3), np.nan)
    for row, (centre, normal) in enumerate(zip(axis, outward * headings[:, ::-1] * [1, -1] / steps, strict=True)):
        line = (centre + offsets[:, None] * normal).astype(np.float32)
        is_skin = np.pad(cv2.remap(skin, line[None, :, 0], line[None, :, 1], cv2.INTER_NEAREST)[0], 1)
        for start, end in np.flatnonzero(np.diff(is_skin)).reshape(-1, 2):
            inner, outer = offsets[start], offsets[end - 1]
            if 0.35 * width < outer - inner < 1.6 * width and abs(inner + outer) < width:
                points = (centre + np.linspace(inner + 2, outer - 2, COLUMNS)[:, None] * normal).astype(np.float32)
                swatch[row] = np.log(cv2.remap(rgb, points[None, :, 0], points[None, :, 1], cv2.INTER_LINEAR)[0] + 4.0)
    # Rows next to a hem lie in its shadow.
    swatch[np.convolve(np.isnan(swatch[:, 0, 0]), np.ones(9), "same") > 0] = np.nan
    return swatch


def average(swatches: list[np.ndarray]) -> np.ndarray:
    shapes = [swatch - np.nanmedian(swatch[:, 4:-4], axis=(0, 1)) for swatch in swatches]
    template = np.nan_to_num(np.nanmean(shapes, axis=0))
    for _ in range(4):
        slid = np.array([[np.roll(shape, slide, axis=0) for slide in SLIDES] for shape in shapes])
        errors = np.nanmean(np.diff(slid - template, axis=2) ** 2, axis=(2, 3, 4))
        typical = slid[np.arange(len(shapes)), errors.argmin(axis=1)][errors.min(axis=1).argsort()[:TYPICAL]]
        template = np.nansum(typical, axis=0) / np.maximum(np.isfinite(typical).sum(axis=0), 1)
    # Shoulders, thighs and ankles are seldom bare, so they repeat the nearest row that often is.
    seen = np.flatnonzero(np.isfinite(typical[:, :, 0, 0]).sum(axis=0) >= TYPICAL * 0.6)
    return template[np.clip(np.arange(ROWS), max(seen[0], SLIDES[-1]), min(seen[-1], ROWS - 1 - SLIDES[-1]))]


def main() -> None:
    swatches: dict[str, list[np.ndarray]] = {name: [] for name in LIMBS}
    for photo in labelled_photos("train"):
        labels = read_labels(photo)
        skin = (labels == LABEL["skin"]).astype(np.uint8)
        if skin.sum() < 0.17 * np.count_nonzero(labels):
            continue
        rgb = read_rgb(photo)
        landmarks = landmarks_of(photo, rgb, labels)
        for name, (one, other, usual_width) in LIMBS.items():
            for limb, twin in ((one, other), (other, one)):
                outward = np.sign(landmarks[limb[0], 0] - landmarks[twin[0], 0])
                swatch = unroll(rgb, skin, landmarks[limb], outward, usual_width)
                if np.isfinite(swatch[int(0.36 * ROWS) : int(0.8 * ROWS)]).all():
                    swatches[name].append(swatch)
    print({name: len(found) for name, found in swatches.items()})
    per_cent = {name: np.rint(100 * np.exp(average(found))).astype(int) for name, found in swatches.items()}
    channels = {name: values.reshape(-1, 3).T.tolist() for name, values in per_cent.items()}
    (MODELS / "skin.json").write_text(json.dumps({"width": COLUMNS, "height": ROWS, **channels}, separators=(",", ":")))


if __name__ == "__main__":
    main()
