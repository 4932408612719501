"""Frames each street photo in several ways and stores the backbone's features of each view. Resumable."""

import argparse
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from common.backbone import PATCH, Backbone
from common.images import read_rgb
from common.splits import garment_photos
from person import backdrops, restyle
from person.labels import FOLDER, LIFELESS, labelled_photos, read_notes
from person.scene import Scene

STATISTICS = FOLDER / "statistics.npy"
# The head sees each of the backbone's patches as a square of this many pixels.
CELL = 16
# Features are stored in a byte each, with this many steps to a standard deviation.
STEPS_PER_DEVIATION = 24
# Shares of the figure's height that shops show: half-length, headless top, headless whole, waist-down, hips, whole.
SHOP_SPANS = [(-0.03, 0.58), (0.11, 0.58), (0.12, 0.9), (0.36, 1.03), (0.33, 0.75), (-0.04, 1.04)]
CLUTTER_VIEW, GLANCE_VIEW, UNWORN_VIEW = 3, 4, 5

Frame = tuple[float, float, float, float]


def read_scene(photo: Path) -> Scene:
    return Scene(read_rgb(photo).astype(np.float32), read_notes(photo.stem)["labels"])


def cut(scene: Scene, frame: Frame, rows: int, stretch: float = 1, tilt: float = 0) -> Scene:
    left, top, width, height = frame
    size = (max(10, round(rows * stretch * width / height)) * CELL, rows * CELL)
    turn = np.vstack([cv2.getRotationMatrix2D((left + width / 2, top + height / 2), tilt, 1), [0, 0, 1]])
    move = np.diag([size[0] / width, size[1] / height]) @ np.array([[1, 0, -left], [0, 1, -top]]) @ turn
    return Scene(
        cv2.warpAffine(scene.rgb, move, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE),
        cv2.warpAffine(scene.labels, move, size, flags=cv2.INTER_NEAREST),
    )


def full_length(scene: Scene, margins: np.ndarray) -> Frame:
    left, top, width, height = cv2.boundingRect(scene.labels)
    before, above, after, below = margins * height
    return left - before, top - above, width + before + after, height + above + below


def shop_crop(scene: Scene, rng: Generator) -> Frame:
    left, top, width, height = cv2.boundingRect(scene.labels)
    start, end = SHOP_SPANS[rng.integers(len(SHOP_SPANS))] + rng.normal(0, 0.025, 2)
    margin = height * rng.uniform(0.01, 0.07)
    return left - margin, top + start * height, width + 2 * margin, (end - start) * height


def shoot_badly(rgb: np.ndarray, rng: Generator) -> np.ndarray:
    gain = rng.uniform(0.7, 1.1) * rng.uniform(0.9, 1.1, 3)
    toned = 255 * (np.clip(rgb, 0, 255) / 255) ** rng.uniform(0.75, 1.35) * gain
    noisy = cv2.GaussianBlur(toned, (0, 0), rng.uniform(0.2, 1)) + rng.normal(0, rng.uniform(0, 4), (*rgb.shape[:2], 1))
    return np.clip(noisy, 0, 255)


def glance(scene: Scene, rng: Generator) -> Scene:
    """The whole photo seen small, at times as part of a page."""
    height, width = scene.labels.shape
    if rng.random() < 0.3:
        scene = (backdrops.move_indoors if rng.random() < 0.5 else backdrops.move_to_studio)(scene, rng)
    if rng.random() < 0.4:
        margins = (rng.uniform(0, 0.8, (2, 2)) ** 2 * [[height], [width]]).astype(int).tolist()
        page = np.pad(scene.rgb, [*margins, (0, 0)], constant_values=rng.choice([15, 245, 255]))
        scene = Scene(page, np.pad(scene.labels, margins))
        height, width = scene.labels.shape
    rows = round(np.sqrt(rng.uniform(300, 420) * height / width))
    smoothed = cv2.GaussianBlur(scene.rgb, (0, 0), 0.35 * height / (rows * CELL))
    return cut(Scene(smoothed, scene.labels), (0, 0, width, height), rows)


def make_view(photo: Path, number: int, others: list[Path]) -> Scene:
    """View 0 is the photo as the server would frame it. Views 1 and 2 take turns at shops, rooms and streets."""
    if number == UNWORN_VIEW:
        rgb = cv2.resize(read_rgb(photo), (18 * CELL, 24 * CELL), interpolation=cv2.INTER_AREA)
        return Scene(rgb, np.full(rgb.shape[:2], LIFELESS, np.uint8))
    rng = np.random.default_rng([int(photo.stem), number])
    scene = read_scene(photo)
    if number == 0:
        return cut(scene, full_length(scene, rng.uniform(0.02, 0.05, 4)), int(rng.integers(48, 57)))
    if number == GLANCE_VIEW:
        return glance(scene, rng)
    if rng.random() < 0.1:
        scene = restyle.add_headscarf(scene, rng)
    if (draw := rng.random()) < 0.36:
        scene = (restyle.darken_skin if draw < 0.3 else restyle.make_mannequin)(scene, rng)
    scene = restyle.maybe_hold_phone(scene, read_notes(photo.stem)["hands"], rng.spawn(1)[0])
    stretch, tilt = 1 + 0.55 * rng.random() ** 2, rng.normal(0, 2.5)
    setting = ("shop", "room", "street")[(int(photo.stem) + number) % 3]
    if number == CLUTTER_VIEW:
        scene = backdrops.move_into_clutter(scene, read_scene(others[rng.integers(len(others))]), rng)
        margins = rng.uniform(0.02, [0.13, 0.06, 0.13, 0.06])
        scene = cut(scene, full_length(scene, margins), int(rng.integers(26, 44)), stretch, tilt)
        scene = Scene(shoot_badly(scene.rgb * min(1, rng.uniform(0.5, 1.5)), rng), scene.labels)
    elif setting == "shop":
        scene = backdrops.move_to_studio(scene, rng) if rng.random() < 0.7 else scene
        frame = shop_crop(scene, rng)
        scene = cut(scene, frame, round(np.sqrt(rng.uniform(550, 850) * frame[3] / frame[2] / stretch)), stretch, tilt)
    else:
        scene = backdrops.move_indoors(scene, rng) if setting == "room" else scene
        if rng.random() < 0.2:
            scene = backdrops.add_bystander(scene, read_scene(others[rng.integers(len(others))]), rng)
        scene = cut(scene, full_length(scene, rng.uniform(0, 0.07, 4)), int(rng.integers(38, 53)), stretch, tilt)
        scene = Scene(shoot_badly(scene.rgb, rng), scene.labels)
    return Scene(scene.rgb[:, ::-1], scene.labels[:, ::-1]) if rng.random() < 0.67 else scene


def features_of(backbone: Backbone, rgb: np.ndarray) -> np.ndarray:
    size = (rgb.shape[1] // CELL * PATCH, rgb.shape[0] // CELL * PATCH)
    return backbone(cv2.resize(rgb, size, interpolation=cv2.INTER_CUBIC))[0].transpose(1, 2, 0)


def as_bytes(rgb: np.ndarray) -> np.ndarray:
    return np.clip(rgb + 0.5, 0, 255).astype(np.uint8)


def store_statistics(photos: list[Path], backbone: Backbone) -> None:
    sample = [features_of(backbone, as_bytes(make_view(photo, 1, photos).rgb)) for photo in photos[:9]]
    tokens = np.concatenate([features.reshape(-1, features.shape[2]) for features in sample])
    np.save(STATISTICS, np.stack([tokens.mean(axis=0), tokens.std(axis=0)]))


def store_view(view: Scene, path: Path, backbone: Backbone) -> None:
    rgb, (mean, deviation) = as_bytes(view.rgb), np.load(STATISTICS)
    steps = np.rint((features_of(backbone, rgb) - mean) / deviation * STEPS_PER_DEVIATION)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.with_suffix(".partial").open("wb") as file:
        np.savez(file, features=np.clip(steps, -127, 127).astype(np.int8, order="C"), rgb=rgb, labels=view.labels)
    path.with_suffix(".partial").rename(path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("views", type=int, nargs="*", default=range(6), help="which views of each photo to make")
    numbers = parser.parse_args().views
    backbone, photos = Backbone(), labelled_photos("train")
    if not STATISTICS.exists():
        store_statistics(photos, backbone)

    jobs = [("tune", photo, 0) for photo in labelled_photos("tune") if 0 in numbers]
    unworn = [garment.path for garment in garment_photos("train")[::12]]
    sources = {CLUTTER_VIEW: photos[:450], GLANCE_VIEW: photos[::2], UNWORN_VIEW: unworn}
    jobs += [("train", photo, number) for number in numbers for photo in sources.get(number, photos)]
    for split, photo, number in jobs:
        path = FOLDER / split / f"{photo.stem}-{number}.npz"
        if not path.exists():
            store_view(make_view(photo, number, photos), path, backbone)


if __name__ == "__main__":
    main()
