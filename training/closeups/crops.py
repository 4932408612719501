"""Labelled crops of people's heads and shoulders, all at one scale and each with its pose."""

from pathlib import Path

import cv2
import numpy as np

from common.paint import blur
from common.paths import WORK
from person.arms import landmarks_at
from person.labels import PART_BITS
from person.scene import Scene, bounds_of

FOLDER = WORK / "closeups"
CROPS = FOLDER / "crops"
# In a crop's pixels: the whole figure's height, the crop's side, and how far its middle lies below the neck.
TALL, SIDE, DROP = 1100, 462, 33
# BlazePose's landmarks.
EYES, EARS, MOUTH, SHOULDERS = [2, 5], [7, 8], [9, 10], [11, 12]
MIDDLE, ABOVE_HEAD = 33, 34
ANY_PART = int(PART_BITS.sum())


def find_pose(rgb: np.ndarray, figure: np.ndarray) -> tuple[np.ndarray, float]:
    """With the height of the whole person, which BlazePose guesses even from a portrait."""
    box = bounds_of(figure)
    centre, height = np.add(box[:2], np.divide(box[2:], 2)), 1.5 * max(box[2:])
    for _ in range(2):
        pose = landmarks_at(rgb, centre, height)
        centre, height = pose[MIDDLE], 1.9 * float(np.linalg.norm(pose[ABOVE_HEAD] - pose[MIDDLE]))
    return pose, height


def moved(scene: Scene, pose: np.ndarray, move: np.ndarray, side: int) -> tuple[Scene, np.ndarray]:
    """Through an affine map into a square. Beyond the photo's edge, any part is right."""
    zoom = np.hypot(*move[1, :2])
    rgb = blur(scene.rgb, 0.35 / zoom) if zoom < 0.7 else scene.rgb.astype(np.float32)
    rgb = cv2.warpAffine(rgb, move, (side, side), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    labels = cv2.warpAffine(scene.labels, move, (side, side), flags=cv2.INTER_NEAREST, borderValue=[ANY_PART])
    return Scene(rgb.clip(0, 255), labels), pose @ move[:, :2].T + move[:, 2]


def cut(scene: Scene, pose: np.ndarray, height: float) -> tuple[Scene, np.ndarray]:
    """From a figure that is `height` pixels tall."""
    zoom = TALL / height
    shift = SIDE / 2 - zoom * pose[EYES + SHOULDERS].mean(0) - [0, DROP]
    return moved(scene, pose, np.column_stack([np.eye(2) * zoom, shift]), SIDE)


def write_crop(path: Path, scene: Scene, pose: np.ndarray) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    picture, labels = cv2.imencode(".jpg", scene.rgb.astype(np.uint8)[..., ::-1]), cv2.imencode(".png", scene.labels)
    np.savez(path, picture=picture[1], labels=labels[1], pose=pose)


def read_crop(path: Path) -> tuple[Scene, np.ndarray]:
    with np.load(path) as crop:
        bgr, labels = (np.asarray(cv2.imdecode(crop[name], cv2.IMREAD_UNCHANGED)) for name in ("picture", "labels"))
        return Scene(bgr[..., ::-1].astype(np.float32), labels), crop["pose"]
