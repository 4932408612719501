"""Splits the street photos' skin label into arms and the rest, by the nearest of BlazePose's bones."""

import cv2
import numpy as np

from common.paths import MODELS
from common.runtime import session_of
from person.export_pose import PACKAGE
from person.labels import ARM_SKIN, BODY_SKIN, SKIN

# Pairs of BlazePose's landmarks, and the limb's radius as a share of the figure's height.
Bones = list[tuple[int, int, float]]
ARM_BONES = [(11, 13, 0.02), (12, 14, 0.02), (13, 15, 0.02), (14, 16, 0.02), (15, 19, 0.025), (16, 20, 0.025)]
BODY_BONES = [(23, 25, 0.03), (24, 26, 0.03), (25, 31, 0.03), (26, 32, 0.03), (7, 8, 0.04), (0, 33, 0.045)]
WRISTS, KNUCKLES = [15, 16], [19, 20]
# Where a hand lies on other skin, a band this wide between the two keeps the plain skin label.
DOUBT = 0.02


def _sight(rgb: np.ndarray, centre: np.ndarray, height: float, output: str) -> tuple[np.ndarray, np.ndarray]:
    """One of BlazePose's outputs for the figure at that place, and the affine map from its square to the photo."""
    zoom = 256 / (1.25 * height)
    to_square = np.column_stack([np.eye(2) * zoom, 128 - zoom * centre])
    square = cv2.warpAffine(cv2.blur(rgb, (3, 3)), to_square, (256, 256))
    session = session_of(MODELS / "pose-heavy.onnx", PACKAGE)
    return session.run([output], {"pixels": square[None]})[0], cv2.invertAffineTransform(to_square)


def _place(labels: np.ndarray) -> tuple[np.ndarray, float]:
    left, top, width, height = cv2.boundingRect(labels)
    return np.array([left + width / 2, top + height / 2]), height


def landmarks_at(rgb: np.ndarray, centre: np.ndarray, height: float) -> np.ndarray:
    landmarks, to_photo = _sight(rgb, centre, height, "landmarks")
    return landmarks.reshape(-1, 5)[:, :2] @ to_photo[:, :2].T + to_photo[:, 2]


def find_landmarks(rgb: np.ndarray, labels: np.ndarray) -> np.ndarray:
    return landmarks_at(rgb, *_place(labels))


def find_silhouette(rgb: np.ndarray, labels: np.ndarray) -> np.ndarray:
    logits, to_photo = _sight(rgb, *_place(labels), "silhouette")
    return cv2.warpAffine(0.5 + 0.5 * np.tanh(logits[0, 0] / 2), to_photo, rgb.shape[1::-1])


def distance_to(bones: Bones, landmarks: np.ndarray, points: np.ndarray) -> np.ndarray:
    distances = []
    for start, end, radius in bones:
        bone, offsets = landmarks[end] - landmarks[start], points - landmarks[start]
        along = np.clip(offsets @ bone / (bone @ bone + 1e-9), 0, 1)
        distances.append(np.linalg.norm(offsets - along[:, None] * bone, axis=1) - radius)
    return np.min(distances, axis=0)


def split_skin(labels: np.ndarray, landmarks: np.ndarray, height: int) -> np.ndarray:
    split = labels.copy()
    count, patches = cv2.connectedComponents((labels == SKIN).astype(np.uint8))
    for patch in range(1, count):
        rows, columns = np.nonzero(patches == patch)
        points, joints = np.column_stack([columns, rows]) / height, landmarks / height
        lead = distance_to(BODY_BONES, joints, points) - distance_to(ARM_BONES, joints, points)
        # A hand in front of the clothes lies on the body's bones too, but no other skin is cut off like it.
        is_lone_hand = distance_to(ARM_BONES[2:], joints, points).max() < 0.03
        if is_lone_hand or ((lead > -DOUBT).mean() > 0.97 and (lead > 0).mean() > 0.7):
            split[rows, columns] = ARM_SKIN
        elif lead.max() < DOUBT:
            split[rows, columns] = BODY_SKIN
        else:
            is_clear_of_arms = distance_to(ARM_BONES, joints, points) > DOUBT
            split[rows, columns] = np.select(
                [lead > DOUBT, (lead < -DOUBT) & is_clear_of_arms], [ARM_SKIN, BODY_SKIN], SKIN
            )
    return split
