"""Writes vision/models/wholeHand.onnx, which tells a whole hand from what a pocket, cuff or bag leaves of one."""

import csv
from pathlib import Path

import numpy as np

from common.backbone import run_backbone
from common.paint import blur
from common.probe import write_probe
from skin.photos import Photo, posed_photos

# As in vision/src/tryon/body/arms/wholeHands.ts.
SIDE, WRIST_ROW, PIXELS_PER_UNIT, BACKDROP = 112, 32, 200, (40, 80, 160)
# Each view, by whether the hand is whole. A bare forearm is no sign of that, so whole hands also get cuffs and pockets.
VIEWS = {True: ["", "", "cuff", "cuff", "pocket", "pocket"], False: ["", "", ""]}
# BlazePose's elbow, wrist and knuckles, on the person's own left and right.
JOINTS = {"left": (13, 15, [17, 19]), "right": (14, 16, [18, 20])}


def hand_swatch(photo: Photo, side: str, wrist_at: tuple[float, float], pixels_per_unit: float) -> np.ndarray:
    """The hand mirrored, with its forearm pointing down."""
    elbow, wrist, knuckles = (photo.landmarks[joint] for joint in JOINTS[side])
    down = knuckles.mean(0) - elbow
    down *= photo.unit / pixels_per_unit / np.linalg.norm(down)
    across = np.array([-down[1], down[0]])
    return photo.swatch(wrist - wrist_at[0] * across - wrist_at[1] * down, across, down, (SIDE, SIDE))


def uncovered(cover: str, wrist: tuple[float, float], rng: np.random.Generator) -> np.ndarray:
    rows, columns = np.mgrid[:SIDE, :SIDE]
    down, aside = rows - wrist[1], columns - wrist[0]
    if cover == "cuff":
        return down > rng.uniform(-10, 3) + rng.normal(0, 0.15) * aside
    if cover == "pocket":
        return down < rng.uniform(6, 24) + rng.normal(0, 0.6) * aside + rng.uniform(0, 0.02) * aside**2
    return np.ones((SIDE, SIDE), bool)


def close_up(photo: Photo, side: str, cover: str, rng: np.random.Generator) -> np.ndarray:
    wrist = (SIDE / 2 + rng.normal(0, 3), WRIST_ROW + rng.normal(0, 4))
    swatch = hand_swatch(photo, side, wrist, PIXELS_PER_UNIT * rng.uniform(0.9, 1.2))
    # Most of the street's hands are pale, and a dark one is no less whole.
    colour = (np.exp(swatch[..., :3]) - 4) * rng.uniform(0.45, 1.05) ** np.array([0.85, 1, 1.1])
    skin = swatch[..., 3:].clip(0, 1) * blur(uncovered(cover, wrist, rng).astype(np.float32), 0.8)[..., None]
    picture = (colour * skin + BACKDROP * (1 - skin)).clip(0, 255).astype(np.uint8)
    return picture[:, :: rng.choice([-1, 1])]


def main() -> None:
    with Path(__file__).with_name("hands.csv").open() as table:
        labels = {(int(row["photo"]), row["side"]): row["whole"] == "1" for row in csv.DictReader(table)}
    rng = np.random.default_rng(0)
    examples = [
        (
            run_backbone(close_up(photo, side, cover, rng))[1],
            labels[photo.number, side] and cover != "pocket",
            photo.number,
        )
        for photo in posed_photos(("skin", "gloves", "bracelet", "ring", "watch"))
        for side in ("left", "right")
        if (photo.number, side) in labels
        for cover in VIEWS[labels[photo.number, side]]
    ]
    write_probe("wholeHand", "whole", examples)


if __name__ == "__main__":
    main()
