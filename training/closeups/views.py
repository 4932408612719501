"""Makes a close-up that is hard to read: neighbouring parts in one colour, poor light and a soft lens."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from closeups import necks
from closeups.crops import CROPS, TALL, moved, read_crop
from common.backbone import CELL
from common.paint import blur, mean_colour
from person import backdrops, dyes
from person.camera import expose
from person.coverings import cover_head
from person.labels import BACKGROUND, GARMENT, GLASSES, HAIR, SKIN, surely
from person.restyle import darken_skin
from person.scene import Scene

GRID = 20
# The fewest and most patches to the figure's height.
DENSITIES = (54, 110)
# The outlined photos are few, but their edges are by far the truest.
SOURCE_SHARES = {"outlined": 0.6, "street": 0.35, "portraits": 0.05}
# In a view's pixels: how far the edges of the other photos' labels stray.
SLACK = 2


def _interest(scene: Scene, pose: np.ndarray) -> float:
    """High for a covered neck, and nothing where the pose has missed the face."""
    face = scene.labels[np.hypot(*necks.face_frame(scene, pose)) < 0.8]
    return float(surely(face, SKIN | GLASSES).sum() > 0.4 * face.size) * (1 + 3 * necks.neck_cover(scene, pose))


@cache
def _catalogue(keenness: int) -> tuple[list[Path], np.ndarray]:
    paths, odds = list[Path](), list[float]()
    for source, share in SOURCE_SHARES.items():
        own = sorted((CROPS / source).glob("*.npz"))
        interest = np.array([_interest(*read_crop(path)) for path in own]) ** keenness
        paths += own
        odds += list(share * interest / interest.sum())
    return paths, np.divide(odds, sum(odds))


def _pick(rng: Generator, keenness: int = 1) -> Path:
    """The keener, the likelier a covered neck."""
    paths, odds = _catalogue(keenness)
    return paths[rng.choice(len(paths), p=odds)]


def _match(scene: Scene, part: np.uint16, model: np.uint16, rng: Generator) -> Scene:
    """Dyes a part in nearly the colour of another."""
    rgb, piece = scene.rgb.copy(), surely(scene.labels, part)
    colour = (mean_colour(rgb, surely(scene.labels, model)) + 4) * rng.uniform(0.75, 1.15) * rng.uniform(0.95, 1.05, 3)
    dyes.dye(rgb, piece, colour, rng.uniform(0.6, 1.3))
    return Scene(rgb, scene.labels)


def _restyle(scene: Scene, pose: np.ndarray, rng: Generator) -> Scene:
    is_bare = necks.neck_cover(scene, pose) < 0.3
    if rng.random() < 0.18:
        scene = darken_skin(scene, rng)
    if (draw := rng.random()) < 0.07:
        scene = cover_head(scene, TALL, rng)
    elif is_bare and draw < 0.25:
        scene = necks.borrow_collar(scene, pose, read_crop(_pick(rng, keenness=5)), rng)
    elif is_bare and draw < 0.52:
        scene = (necks.add_roll_neck if draw < 0.45 else necks.add_choker)(scene, pose, rng)
    if draw > 0.07 and rng.random() < 0.28:
        scene = necks.borrow_hair(scene, pose, read_crop(_pick(rng)), rng)
    elif rng.random() < (0.2 if (scene.labels == HAIR).mean() < 0.04 else 0.02):
        scene = necks.add_beard(scene, pose, rng)
    return scene


def _recolour(scene: Scene, rng: Generator) -> Scene:
    if (draw := rng.random()) < 0.24:
        scene = _match(scene, necks.CLOTH, HAIR if draw < 0.16 else SKIN, rng)
    elif draw < 0.34:
        scene = _match(scene, HAIR, necks.CLOTH if draw < 0.3 else SKIN, rng)
    elif draw < 0.44:
        scene = dyes.dye_pieces(scene, rng)
    return scene


def _frame(scene: Scene, pose: np.ndarray, rng: Generator) -> Scene:
    turn = cv2.getRotationMatrix2D((0, 0), rng.normal(0, 5), rng.uniform(*DENSITIES) * CELL / TALL)[:, :2]
    turn = turn * [rng.choice([-1, 1]) * (0.95 + 0.3 * rng.random() ** 2), 1]
    centre = len(scene.labels) * rng.normal([0.5, 0.47], 0.04)
    return moved(scene, pose, np.column_stack([turn, GRID * CELL / 2 - turn @ centre]), GRID * CELL)[0]


def _loosened(labels: np.ndarray) -> np.ndarray:
    """Along an edge, the part on either side is right."""
    for axis in range(2):
        labels = labels | np.roll(labels, SLACK, axis) | np.roll(labels, -SLACK, axis)
    return labels


def make_view(rng: Generator) -> Scene:
    """Which garment a cloth belongs to is left to the reading of the whole figure, so here any is right."""
    scene, pose = read_crop(path := _pick(rng))
    scene = _recolour(_restyle(scene, pose, rng), rng)
    is_outline_known = ((scene.labels & BACKGROUND > 0) & (scene.labels != BACKGROUND)).mean() < 0.03
    if is_outline_known and rng.random() < 0.25:
        scene = backdrops.move_indoors(scene, rng)
    view = _frame(scene, pose, rng)
    rgb = blur(view.rgb, rng.uniform(0.7, 1.6)) if rng.random() < 0.2 else view.rgb
    labels = view.labels if path.parent.name == "outlined" else _loosened(view.labels)
    return Scene(expose(rgb, rng), labels | GARMENT * (labels & GARMENT > 0))
