"""Frames each close-up of a hand in several ways and stores the backbone's features of each view. Resumable."""

import zlib
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from common.backbone import Backbone
from common.images import read_rgb
from person import backdrops, restyle
from person.hands import CLOSE_UPS, SIDE, SPAN
from person.labels import HAND_FOLDER
from person.scene import Scene
from person.views import cut, shoot_badly, store_view

ROWS = 18
AS_TAKEN, ON_CLOTH = range(2)


def make_view(labels: Path, number: int) -> Scene:
    rng = np.random.default_rng([zlib.crc32(labels.stem.encode()), number])
    scene = Scene(read_rgb(labels.with_suffix(".jpg")).astype(np.float32), np.array(Image.open(labels)))
    if rng.random() < 0.3:
        scene = restyle.darken_skin(scene, rng)
    if has_phone := rng.random() < 0.1:
        scene = restyle.hold_phone(scene, SIDE / 2, SIDE * rng.uniform(0.5, 0.85), SIDE / SPAN, rng)
    elif number == ON_CLOTH and rng.random() < 0.4:
        scene = restyle.spread_fingers(scene, SIDE / SPAN, rng)
    if number == ON_CLOTH:
        scene = backdrops.lay_on_cloth(scene, rng)
    side = SIDE * rng.uniform(0.72, 1)
    left, top = rng.uniform(0, SIDE - side, 2)
    scene = cut(scene, (left, top, side, side), ROWS)
    # The street photos are small, and a phone's are sharper than they can be.
    rgb = scene.rgb + rng.uniform(0, 1.2) * (scene.rgb - cv2.GaussianBlur(scene.rgb, (0, 0), 1.5))
    rgb = shoot_badly(rgb, rng) if rng.random() < 0.6 else rgb
    turns, way = int(rng.integers(4)) if number == ON_CLOTH or has_phone else 0, rng.choice([-1, 1])
    return Scene(np.rot90(rgb, turns)[:, ::way], np.rot90(scene.labels, turns)[:, ::way])


def main() -> None:
    backbone = Backbone()
    for split, numbers in (("tune", [AS_TAKEN]), ("train", [AS_TAKEN, ON_CLOTH])):
        for labels in sorted((CLOSE_UPS / split).glob("*.png")):
            for number in numbers:
                if not (path := HAND_FOLDER / split / f"{labels.stem}-{number}.npz").exists():
                    store_view(make_view(labels, number), path, backbone)


if __name__ == "__main__":
    main()
