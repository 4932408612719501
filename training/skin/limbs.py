"""How the colour of a bare arm and leg varies over it."""

import cv2
import numpy as np

from skin.align import average
from skin.photos import Photo

ROWS, COLUMNS = 160, 24
# Each limb's three joints in BlazePose's numbering, the same for its twin, and its usual width in limb lengths.
LIMBS = {"arm": ([11, 13, 15], [12, 14, 16], 0.14), "leg": ([23, 25, 27], [24, 26, 28], 0.14)}
# The limbs that are most like the rest: those without tattoos, straps or the edge of a shadow.
TYPICAL = 30
# In rows: how far the pose may have misplaced a knee or elbow.
SLIDES = range(-6, 7)
# The rows around the knee or elbow, and a photo and side on which that joint is plain to see.
JOINT = slice(52, 116)
PLAIN_JOINT = {"arm": (131, 0), "leg": (294, 1)}


def unroll(photo: Photo, joints: np.ndarray, outward: float, usual_width: float) -> np.ndarray:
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
        is_skin = np.pad(cv2.remap(photo.skin, line[None, :, 0], line[None, :, 1], cv2.INTER_NEAREST)[0], 1)
        for start, end in np.flatnonzero(np.diff(is_skin)).reshape(-1, 2):
            inner, outer = offsets[start], offsets[end - 1]
            if 0.35 * width < outer - inner < 1.6 * width and abs(inner + outer) < width:
                points = (centre + np.linspace(inner + 2, outer - 2, COLUMNS)[:, None] * normal).astype(np.float32)
                swatch[row] = cv2.remap(photo.log_colour, points[None, :, 0], points[None, :, 1], cv2.INTER_LINEAR)[0]
    # Rows next to a hem lie in its shadow.
    swatch[np.convolve(np.isnan(swatch[:, 0, 0]), np.ones(13), "same") > 0] = np.nan
    return swatch


def average_limb(swatches: list[np.ndarray]) -> np.ndarray:
    shapes = [swatch - np.nanmedian(swatch[:, 4:-4], axis=(0, 1)) for swatch in swatches]
    template = np.nan_to_num(np.nanmean(shapes, axis=0))
    for _ in range(4):
        slid = np.array([[np.roll(shape, slide, axis=0) for slide in SLIDES] for shape in shapes])
        errors = np.nanmean(np.diff(slid - template, axis=2) ** 2, axis=(2, 3, 4))
        typical = slid[np.arange(len(shapes)), errors.argmin(axis=1)][errors.min(axis=1).argsort()[:TYPICAL]]
        template = np.nansum(typical, axis=0) / np.maximum(np.isfinite(typical).sum(axis=0), 1)
    # Shoulders, thighs and ankles are seldom bare, so they repeat the nearest row that often is.
    seen = np.flatnonzero(np.isfinite(typical[:, :, 0, 0]).sum(axis=0) >= TYPICAL * 0.6)
    rows = np.clip(np.arange(ROWS), max(seen[0], SLIDES[-1]), min(seen[-1], ROWS - 1 - SLIDES[-1]))
    # Each hem leaves a step where its limb joins the average.
    return cv2.GaussianBlur(template[rows], (1, 0), sigmaX=0, sigmaY=5)


def sharpen_joint(template: np.ndarray, swatches: list[np.ndarray]) -> np.ndarray:
    """A plain average blurs the knee and elbow, so their finer shading comes from joints bent to meet the first."""
    joints = [np.dstack([np.nan_to_num(each[JOINT]), np.isfinite(each[JOINT, :, :1])]) for each in swatches]
    change = average([joint.astype(np.float32) for joint in joints])[..., :3] - template[JOINT]
    sharpened = template.copy()
    sharpened[JOINT] += np.minimum(1, 1.6 * np.hanning(len(change)))[:, None, None] * (change - change.mean(axis=0))
    return sharpened


def bare_limbs(photo: Photo, name: str) -> list[np.ndarray]:
    one, other, usual_width = LIMBS[name]
    joints = photo.landmarks
    swatches = [
        unroll(photo, joints[limb], np.sign(joints[limb[0], 0] - joints[twin[0], 0]), usual_width)
        for limb, twin in ((one, other), (other, one))
    ]
    return [swatch for swatch in swatches if np.isfinite(swatch[int(0.36 * ROWS) : int(0.8 * ROWS)]).all()]
