"""Stores what the person head and BlazePose make of each training photo, beside its labels. Resumable."""

from pathlib import Path

import cv2
import numpy as np

from common.paths import WORK
from person.arms import find_silhouette
from person.backdrops import add_bystander
from person.camera import Grid
from person.corrections import doubt_handles, renamed
from person.labels import BACKGROUND, PARTS
from person.reading import read_parts
from person.scene import PORTRAITS, Scene, read_scene
from person.views import frame_span, mended_photos

FOLDER = WORK / "belongings"
READINGS = FOLDER / "readings"
# The view, in shares of the figure's height, the size at which it is read, and the size at which it is stored.
SPAN, GRID, SIZE = np.array([-0.035, 1.035]), Grid(50, 35), (224, 320)
# A third of the server's patches, so that the head errs on photos that it knows as it does on new ones.
PATCHES = 480
# In pixels of the view: the head sees this much beside the figure.
MARGIN = 50
CROWDED_SHARE = 0.3


def read(view: Scene) -> np.ndarray:
    """How likely each pixel is the person, an arm and a bag, and BlazePose's silhouette."""
    left, _, width, _ = view.figure
    seen = np.s_[:, max(0, left - MARGIN) : left + width + MARGIN]
    parts, arm_share = read_parts(view.rgb[seen], PATCHES)
    clues = np.zeros((*view.labels.shape, 4), np.float32)
    skin, bag = (parts[..., PARTS.index(part)] for part in ("skin", "bag"))
    clues[seen][..., :3] = np.dstack([1 - parts[..., 0], skin * arm_share, bag])
    clues[..., 3] = find_silhouette(view.rgb, (view.labels != BACKGROUND).view(np.uint8))
    return clues


def store(photo: Path, rng: np.random.Generator) -> None:
    scene, streets = read_scene(photo)[0], mended_photos("train")
    if photo in streets:
        # The mended labels excuse whatever the head firmly misreads, which is the very thing to learn.
        scene = Scene(scene.rgb, doubt_handles(renamed(photo)))
        if rng.random() < CROWDED_SHARE:
            scene = add_bystander(scene, read_scene(streets[rng.integers(len(streets))])[0], rng)
    view = frame_span(scene, GRID, SPAN)
    view = Scene(view.rgb.clip(0, 255).astype(np.uint8), view.labels)
    rgb, clues = (cv2.resize(layer, SIZE, interpolation=cv2.INTER_AREA) for layer in (view.rgb, read(view)))
    labels = cv2.resize(view.labels, SIZE, interpolation=cv2.INTER_NEAREST_EXACT)
    np.savez(READINGS / photo.stem, rgb=rgb, clues=clues.astype(np.float16), labels=labels)


if __name__ == "__main__":
    READINGS.mkdir(parents=True, exist_ok=True)
    for number, path in enumerate(mended_photos("train") + sorted(PORTRAITS.glob("*.webp"))):
        if not (READINGS / f"{path.stem}.npz").exists():
            store(path, np.random.default_rng(number))
