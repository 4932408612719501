"""Cuts a close-up of each hand from the street photos, and has SAM redraw its outline. Resumable.

The street labels web the fingers together and leave a rim of whatever lies behind them.
"""

from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from common.images import read_rgb
from common.sam import Teacher
from cutout.masks import overlap
from person.arms import KNUCKLES, WRISTS, find_landmarks, pose_session
from person.labels import ARM_SKIN, HAND_FOLDER, LABEL, labelled_photos, read_notes

CLOSE_UPS = HAND_FOLDER / "close-ups"
PHOTO_COUNT = 380
# The close-up's side: in pixels, and as a share of the figure's height.
SIDE, SPAN = 512, 0.18
# A hand that covers less of its close-up is hidden.
LEAST_SHARE = 0.035
# In the close-up's pixels: how far the street labels' edges stray.
SLACK = 9
# SAM has outlined something else if it overlaps the street label by less.
LEAST_OVERLAP = 0.68


def _depth(mask: np.ndarray) -> np.ndarray:
    return cv2.distanceTransform(mask.astype(np.uint8), cv2.DIST_L2, 3)


def _deepest_points(mask: np.ndarray) -> np.ndarray:
    depth, points = _depth(np.pad(mask, 1))[1:-1, 1:-1].copy(), list[tuple[int, int]]()
    while len(points) < 3 and depth.max() > SLACK:
        y, x = divmod(int(depth.argmax()), SIDE)
        points.append((x, y))
        cv2.circle(depth, (x, y), SIDE // 7, (0,), cv2.FILLED)
    return np.reshape(points, (-1, 2))


def outline(rgb: np.ndarray, labels: np.ndarray) -> np.ndarray:
    rough = labels == ARM_SKIN
    left, top, width, height = cv2.boundingRect(rough.astype(np.uint8))
    candidates = Teacher(rgb, SIDE).in_box([left, top, left + width, top + height], _deepest_points(rough))
    allowed = (_depth(~rough) < 2 * SLACK) | (labels == LABEL["skin"])
    masks = [cv2.GaussianBlur(logits, (0, 0), 1.5) > 0 for logits in candidates]
    return allowed & max(masks, key=lambda mask: overlap(mask, rough))


def relabel(labels: np.ndarray, arm: np.ndarray, toward_wrist: np.ndarray) -> np.ndarray:
    """What is no longer arm takes the nearest other label. Behind the wrist, SAM may not drop a watch or a bracelet."""
    rough = labels == ARM_SKIN
    offsets = np.indices(labels.shape)[::-1].transpose(1, 2, 0) - SIDE / 2
    is_forearm = offsets @ toward_wrist > 0.7 * toward_wrist @ toward_wrist
    depth, nearest = cv2.distanceTransformWithLabels(
        rough.astype(np.uint8), cv2.DIST_L2, 5, labelType=cv2.DIST_LABEL_PIXEL
    )
    return np.where(arm | (is_forearm & (depth > 0.7 * SLACK)), np.uint8(ARM_SKIN), labels[~rough][nearest - 1])


def store_hands(photo: Path, folder: Path) -> None:
    rgb, labels = read_rgb(photo), read_notes(photo.stem)["labels"]
    landmarks = find_landmarks(pose_session(), rgb, labels)
    zoom = SIDE / (SPAN * cv2.boundingRect(labels)[3])
    for side, (knuckle, wrist) in enumerate(zip(landmarks[KNUCKLES], landmarks[WRISTS], strict=True)):
        picture = folder / f"{photo.stem}-hand{side}.jpg"
        move = np.column_stack([np.eye(2) * zoom, SIDE / 2 - zoom * knuckle])
        rough = cv2.warpAffine(labels, move, (SIDE, SIDE), flags=cv2.INTER_NEAREST)
        if (rough == ARM_SKIN).mean() < LEAST_SHARE:
            continue
        close = cv2.warpAffine(rgb, move, (SIDE, SIDE), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
        Image.fromarray(close).save(picture, quality=97)
        arm = outline(read_rgb(picture), rough)
        if overlap(arm, rough == ARM_SKIN) > LEAST_OVERLAP:
            Image.fromarray(relabel(rough, arm, zoom * (wrist - knuckle))).save(picture.with_suffix(".png"))


def main() -> None:
    for split in ("tune", "train"):
        folder = CLOSE_UPS / split
        folder.mkdir(parents=True, exist_ok=True)
        for photo in labelled_photos(split)[-PHOTO_COUNT:]:
            if not any(folder.glob(f"{photo.stem}-*")):
                store_hands(photo, folder)


if __name__ == "__main__":
    main()
