"""How light a bare neck, chest and shoulders are at each place, against the face above them."""

import cv2
import numpy as np

from common.paint import blur
from skin.align import aligned
from skin.photos import EARS, NOSE, SHOULDERS, WRISTS, Photo

# As BUST in vision/src/tryon/body/skin/bust.ts, in units from the middle of the shoulders.
HALF_WIDTH, TOP, BOTTOM, JOINT = 0.5, -0.19, 0.31, 0.32
EAR_HEIGHT, PIXELS_PER_UNIT = 0.4, 160
# The rows that hold the face, above the bust itself.
FACE_ROWS = 48
# Photos in soft light whose collarbones are plain to see. The others are bent to meet the first.
PLAIN_BONES = [997, 214, 603, 534, 832, 131, 11, 408, 848, 432, 361]
# Where fewer busts than this are bare, their fine shading fades out.
ENOUGH = 3
# The rank of its cheeks among the pixels of a face, from dark to light.
CHEEKS = 0.67


def bust_swatch(photo: Photo) -> np.ndarray | None:
    """From the brow to the armpits, with the head moved over the shoulders. None unless both face the camera."""
    (right, left), ears, unit = photo.landmarks[SHOULDERS], photo.landmarks[EARS].mean(0), photo.unit
    if right[0] - left[0] < 0.52 * unit or abs(photo.landmarks[NOSE, 0] - ears[0]) > 0.08 * unit:
        return None
    # A raised hand would pass for the chest behind it.
    if photo.landmarks[WRISTS, 1].min() < left[1] + 2 * BOTTOM * unit:
        return None
    rows, columns = FACE_ROWS + round((BOTTOM - TOP) * PIXELS_PER_UNIT), round(2 * HALF_WIDTH * PIXELS_PER_UNIT)
    y, x = (np.indices((rows, columns))[..., None] + 0.5) / PIXELS_PER_UNIT
    x, y = x - HALF_WIDTH, y + TOP - FACE_ROWS / PIXELS_PER_UNIT
    middle, across = (left + right) / 2, (right - left) / (2 * JOINT)
    down = unit * across[::-1] * (-1, 1) / np.linalg.norm(across)
    lean = np.interp(y, (-0.28, -0.08), (1, 0)) * (ears - middle + EAR_HEIGHT * down)
    places = (middle + x * across + y * down + lean).astype(np.float32)
    return cv2.remap(photo.channels, places[..., 0], places[..., 1], cv2.INTER_CUBIC)


def broad_shading(swatches: list[np.ndarray]) -> np.ndarray:
    total, count = np.zeros((2, *swatches[0].shape[:2]))
    for swatch in swatches:
        grey, is_skin = swatch[..., :3].mean(axis=2), cv2.erode(swatch[..., 3], np.ones((5, 5))) > 0.9
        face = grey[:FACE_ROWS][is_skin[:FACE_ROWS]]
        if len(face) > 200:
            total += is_skin * (grey - np.quantile(face, CHEEKS))
            count += is_skin
    total, count = ((each + each[:, ::-1])[FACE_ROWS:] for each in (total, count))
    # Where few people are bare, the shading is taken from further around.
    weight = (count > 2 * ENOUGH) * count / (count + 60)
    weighed = np.dstack([weight * total / (count + 1e-6), weight])
    spread = blur(weighed * weight[..., None] ** 4, 1.5) + 0.25 * blur(weighed, 10)
    return np.asarray(spread[..., 0] / spread[..., 1])


def fine_shading(swatches: list[np.ndarray]) -> np.ndarray:
    """A median, so that no chain, strap or mole is in it."""
    bent = aligned([each[FACE_ROWS:, ::way].copy() for each in swatches for way in (1, -1)], 2 * len(swatches))
    greys, weights = bent[..., :3].mean(axis=3), bent[..., 3]
    fine = [
        grey / (weight + 1e-6) - blur(grey, 5) / (blur(weight, 5) + 1e-6)
        for grey, weight in zip(greys, weights, strict=True)
    ]
    bare = np.ma.masked_where(weights < 0.7, fine)
    trust = blur((bare.count(axis=0) >= ENOUGH).astype(np.float32), 1.5) ** 3
    # Arms hang at all angles, so armpits do not meet.
    trust *= np.interp(np.linspace(TOP, BOTTOM, len(trust)), (0.02, 0.09), (1, 0))[:, None]
    return blur(np.ma.median(bare, axis=0).filled(0) * trust, 0.7)


def average_bust(swatches: dict[int, np.ndarray]) -> np.ndarray:
    """Two channels of log shading: the broad, and the fine light and shade of bones and tendons."""
    return np.dstack([broad_shading(list(swatches.values())), fine_shading([swatches[n] for n in PLAIN_BONES])])
