"""What a reading confuses around the neck, put on with exact labels: roll necks, scarves, beards and long hair."""

import numpy as np
from numpy.random import Generator

from closeups.crops import EARS, EYES, MOUTH, TALL, moved
from common.masks import grow
from common.paint import blend, blur, lit, mean_colour
from person.dyes import dye, random_dye
from person.labels import GARMENT, GLASSES, HAIR, HEAD, NECKWEAR, SKIN, TOP, surely
from person.scene import Scene, ripples

CLOTH = GARMENT | NECKWEAR
# As shares of the figure's height: half a face's width, and from the eyes to the chin.
HALF_FACE, TO_CHIN = 0.043, 0.068


def face_frame(scene: Scene, pose: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """Where each pixel lies across and down the face, such that the jaw is the circle of radius 1."""
    eyes, mouth = pose[EYES].mean(0), pose[MOUTH].mean(0)
    size = TALL * float(np.clip(1.68 * (mouth[1] - eyes[1]) / (TO_CHIN * TALL), 0.85, 1.4))
    rows, columns = np.indices(scene.labels.shape, "float32")
    middle = float(pose[EARS + MOUTH, 0].mean())
    return (columns - middle) / (HALF_FACE * size), (rows - float(eyes[1])) / (TO_CHIN * size)


def neck_cover(scene: Scene, pose: np.ndarray) -> float:
    """The share of the throat, and of what lies beside the jaw, that is cloth."""
    across, down = face_frame(scene, pose)
    neck = (np.hypot(across, down) > 1) & (np.hypot(across / 1.1, down) < 1.35) & (down > 0.6)
    return float(surely(scene.labels[neck], CLOTH).sum() / (1 + neck.sum()))


def _shaded(scene: Scene, caster: np.ndarray, rng: Generator) -> Scene:
    shadow = blur(np.roll(caster, rng.integers([0, -6], [14, 7]), (0, 1)), rng.uniform(2, 7)) * (1 - blur(caster, 1))
    return Scene(lit(scene.rgb, 1 - rng.uniform(0.1, 0.8) * shadow), scene.labels)


def add_roll_neck(scene: Scene, pose: np.ndarray, rng: Generator) -> Scene:
    """Over all the skin below a neckline that is at times right under the jaw, and at times a T-shirt's."""
    across, down = face_frame(scene, pose)
    below = down + rng.uniform(0.15, 0.45) * np.minimum(across**2, 1.5) - 0.9 - 0.9 * rng.random() ** 2
    bare = surely(scene.labels, SKIN | NECKWEAR)
    cover = grow(bare, 3) & (below > 0) & (np.hypot(across, down) > 1)
    ribs = np.sin(across * rng.uniform(40, 90)) * rng.uniform(0, 0.07)
    folds = ripples(cover.shape, 50, 12, rng) * rng.uniform(0.03, 0.16) * np.interp(below, [0.5, 1], [1, 0.3])
    seam = 0.3 * np.exp(-(((below - rng.uniform(0.12, 0.5)) / 0.025) ** 2))
    worn = mean_colour(scene.rgb, surely(scene.labels, CLOTH))
    colour = rng.choice([worn, worn, random_dye(rng)])
    # In the skin's own colour this would still be a bare neck.
    if rng.random() < 0.3 or np.linalg.norm(colour - mean_colour(scene.rgb, cover)) < 90:
        colour = np.full(3, rng.uniform(10, 40))
    rgb = blend(scene.rgb, blur(scene.rgb, 4), blur(cover, 1))
    dye(rgb, cover, lit(colour, 1 + ribs + folds - seam), rng.uniform(0.4, 1))
    dressed = Scene(rgb, np.where(cover, TOP, scene.labels))
    return _shaded(dressed, surely(dressed.labels, SKIN | HAIR), rng)


def add_choker(scene: Scene, pose: np.ndarray, rng: Generator) -> Scene:
    across, down = face_frame(scene, pose)
    level = down + 0.2 * across**2 + rng.normal(0, 0.05) * across - rng.uniform(1.15, 1.4)
    band = (abs(level) < rng.uniform(0.03, 0.13)) & (np.hypot(across, down) > 1) & (abs(across) < 1.2)
    band &= surely(scene.labels, SKIN)
    colour = lit(random_dye(rng) * rng.choice([0.15, 1]), 1 - 0.3 * np.minimum(across**2, 1))
    return Scene(blend(scene.rgb, colour, blur(band, 0.9)), np.where(band, NECKWEAR | TOP, scene.labels))


def add_beard(scene: Scene, pose: np.ndarray, rng: Generator) -> Scene:
    across, down = face_frame(scene, pose)
    hairs = ripples(down.shape, 170, 300, rng)
    outline = np.hypot(across, down / rng.uniform(1.03, 1.4)) + 0.03 * hairs
    lips = np.hypot((across - across[0, int(pose[MOUTH, 0].mean())]) / 0.4, (down - 0.62) / 0.09)
    alpha = ((1 - outline) * 14).clip(0, 1) * (2 * lips - 1.6).clip(0, 1)
    alpha *= ((down - 0.42 + 0.3 * across**4 + 0.03 * hairs) * 9).clip(0, 1)
    colour = mean_colour(scene.rgb, scene.labels == HAIR) * rng.uniform(0.3, 0.8) + 8
    beard = lit(colour, (1 + rng.uniform(0.08, 0.3) * hairs + 0.15 * ripples(down.shape, 25, 40, rng)).clip(0.2))
    bearded = blend(scene.rgb, beard, alpha * rng.uniform(0.75, 1))
    return Scene(bearded, np.where(alpha > 0.5, SKIN | scene.labels & HAIR, scene.labels))


def _aligned(other: Scene, other_pose: np.ndarray, pose: np.ndarray, rng: Generator) -> Scene:
    turn = np.diag([rng.choice([-1, 1]), 1]) * rng.uniform(0.95, 1.1)
    shift = pose[EARS + MOUTH].mean(0) - turn @ other_pose[EARS + MOUTH].mean(0)
    return moved(other, other_pose, np.column_stack([turn, shift]), len(other.labels))[0]


def _laid(scene: Scene, other: Scene, piece: np.ndarray) -> Scene:
    alpha = (blur(piece, 1.3) * 1.6 - 0.45).clip(0, 1)
    return Scene(blend(scene.rgb, other.rgb, alpha), np.where(piece & (alpha > 0.4), other.labels, scene.labels))


def borrow_hair(scene: Scene, pose: np.ndarray, lender: tuple[Scene, np.ndarray], rng: Generator) -> Scene:
    """Someone else's hair, parted into locks below the chin so that cloth and skin show between them."""
    other, (across, down) = _aligned(*lender, pose, rng), face_frame(scene, pose)
    gaps = ripples(down.shape, 7, int(rng.integers(30, 60)), rng) * (2 * down - 2).clip(0, 1) > rng.uniform(0.5, 1.5)
    hair = (other.labels == HAIR) & (np.hypot(across, down) > 0.85) & (scene.labels != HEAD) & ~gaps
    return _laid(_shaded(scene, hair, rng), other, hair)


def borrow_collar(scene: Scene, pose: np.ndarray, lender: tuple[Scene, np.ndarray], rng: Generator) -> Scene:
    """Someone else's scarf or high collar, over the hair or under it."""
    other, face = _aligned(*lender, pose, rng), np.hypot(*face_frame(scene, pose)) < rng.uniform(0.8, 1.05)
    in_front = face & surely(scene.labels, SKIN | GLASSES) | (scene.labels & HAIR > 0) & (rng.random() < 0.7)
    return _shaded(_laid(scene, other, surely(other.labels, CLOTH) & ~in_front), in_front, rng)
