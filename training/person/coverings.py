"""Drawn head coverings. A headscarf hugs the face and is kept; a hood gapes around it and goes with its garment."""

import numpy as np
from numpy.random import Generator

from common.masks import largest_square
from common.paint import blend, blur, lit
from person.labels import GLASSES, HAIR, HEAD, OUTER, SKIN, TOP, surely
from person.scene import Scene, random_fabric, ripples, tiled

HEADS_TALL = 7.2


def _own_cloth(scene: Scene) -> tuple[np.uint16, np.ndarray]:
    """The outermost upper garment, and the largest square of its cloth."""
    part = OUTER if (scene.labels == OUTER).any() else TOP
    x, y, depth = largest_square(scene.labels == part)
    reach = int(0.8 * depth)
    return part, scene.rgb[y - reach : y + reach, x - reach : x + reach]


def cover_head(scene: Scene, tall: float, rng: Generator) -> Scene:
    """`tall` is the whole figure's height."""
    head = tall / HEADS_TALL
    bust = np.s_[: int(scene.figure.top + 2.2 * head)]
    rgb, labels = scene.rgb.copy(), scene.labels.copy()
    face, hair = surely(labels[bust], SKIN | GLASSES), labels[bust] & (HAIR | HEAD) > 0
    face_columns = np.nonzero(face[: int(scene.figure.top + head)])[1]
    if face_columns.size == 0:
        return scene
    rows, columns = np.indices(face.shape, np.float32)
    across, down = (columns - float(face_columns.mean())) / head, (rows - scene.figure.top) / head
    across += 0.02 * ripples(face.shape, 12, 20, rng)

    def oval(middle: float, half_width: float, half_height: float) -> np.ndarray:
        return np.hypot(across / half_width, (down - middle) / half_height)

    part, swatch = _own_cloth(scene)
    ring = oval(0.62, rng.uniform(0.27, 0.32), rng.uniform(0.36, 0.42))
    folds = np.sin(ring * rng.uniform(4, 16) + across * rng.uniform(-8, 8) + 2 * ripples(face.shape, 9, 18, rng))
    light = 0.92 + rng.uniform(0.03, 0.13) * folds
    if is_hood := len(swatch) > 20 and rng.random() < 0.45:
        opening = oval(0.68, rng.uniform(0.35, 0.42), rng.uniform(0.5, 0.62))
        outline = (oval(0.6, rng.uniform(0.52, 0.64), rng.uniform(0.68, 0.8)) < 1) | (oval(1.1, 0.62, 0.3) < 1)
        cover = outline & ~((face | hair) & (opening < 1)) & ~(hair & (down > 0.9))
        light *= np.interp(opening, [0.95, 1.06, 1.2, 1.26, 1.32], [0.2, 1.1, 1.05, 0.8, 1])
    else:
        outline = (oval(0.58, 0.46, 0.62) < 1) | (oval(1.3, rng.uniform(0.42, 0.7), rng.uniform(0.4, 0.65)) < 1)
        cover = (blur(outline | hair, 4) > 0.25) & ~(face & (ring < 1))
    # A headscarf often matches the clothes too, so that the cloth cannot tell the two apart.
    is_matching = is_hood or (len(swatch) > 20 and rng.random() < 0.4)
    cloth = tiled(swatch, *face.shape) if is_matching else random_fabric(len(face), face.shape[1], rng)
    rgb[bust] = blend(rgb[bust], lit(cloth, light * (0.6 + 0.45 * blur(cover, 5))), blur(cover, 0.8))
    labels[bust][cover] = part if is_hood else HEAD
    return Scene(rgb, labels)
