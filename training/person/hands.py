"""Has SAM redraw the outline of a hand from close up.

The street labels web the fingers together and leave a rim of whatever lies behind them.
"""

import cv2
import numpy as np

from common.masks import bounds, overlap
from common.paint import blur
from common.sam import Teacher
from person.labels import ARM_SKIN, SKIN
from person.scene import Scene, nearest_labels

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


def _outline(rgb: np.ndarray, labels: np.ndarray) -> np.ndarray:
    rough = labels == ARM_SKIN
    candidates = Teacher(rgb, SIDE).in_box(bounds(rough), _deepest_points(rough))
    allowed = (_depth(~rough) < 2 * SLACK) | (labels == SKIN)
    masks = [blur(logits, 1.5) > 0 for logits in candidates]
    return allowed & max(masks, key=lambda mask: overlap(mask, rough))


def _with_forearm(hand: np.ndarray, rough: np.ndarray, toward_wrist: np.ndarray) -> np.ndarray:
    """Behind the wrist, SAM may not drop a watch or a bracelet."""
    offsets = np.indices(hand.shape)[::-1].transpose(1, 2, 0) - SIDE / 2
    return hand | (offsets @ toward_wrist > 0.7 * toward_wrist @ toward_wrist) & (_depth(rough) > 0.7 * SLACK)


def to_close_up(scene: Scene, knuckle: np.ndarray) -> np.ndarray:
    zoom = SIDE / (SPAN * scene.figure.height)
    return np.column_stack([np.eye(2) * zoom, SIDE / 2 - zoom * knuckle])


def with_arm(labels: np.ndarray, arm: np.ndarray, move: np.ndarray) -> np.ndarray:
    """Takes the arm from a close-up. What is no longer arm takes the nearest other label."""
    rough = labels == ARM_SKIN
    redrawn, flags = rough.astype(np.float32), cv2.WARP_INVERSE_MAP | cv2.INTER_LINEAR
    cv2.warpAffine(blur(arm, 1), move, labels.shape[::-1], redrawn, flags, cv2.BORDER_TRANSPARENT)
    return np.where(redrawn > 0.5, ARM_SKIN, nearest_labels(labels, ~rough))


def redraw_hand(scene: Scene, knuckle: np.ndarray, wrist: np.ndarray) -> np.ndarray | None:
    """The scene's new labels, or None if the hand is hidden or SAM misses it."""
    move = to_close_up(scene, knuckle)
    labels = cv2.warpAffine(scene.labels, move, (SIDE, SIDE), flags=cv2.INTER_NEAREST)
    rough = labels == ARM_SKIN
    if rough.mean() < LEAST_SHARE:
        return None
    close = cv2.warpAffine(scene.rgb, move, (SIDE, SIDE), flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    if overlap(hand := _outline(close, labels), rough) < LEAST_OVERLAP:
        return None
    return with_arm(scene.labels, _with_forearm(hand, rough, move[0, 0] * (wrist - knuckle)), move)
