"""Makes a close-up that is hard to read: neighbouring parts in one colour, poor light and a soft lens."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from closeups import ankles, necks
from closeups.crops import CROPS, TALL, moved, read_crop
from common.backbone import CELL
from common.masks import grow
from common.paint import blur, mean_colour
from person import backdrops, dyes
from person.camera import expose
from person.coverings import cover_head
from person.labels import BACKGROUND, GARMENT, HAIR, SHOES, SKIN, surely
from person.restyle import darken_skin
from person.scene import Scene

# For each region: the patches along a view's side, and along the figure's height as in vision/src/person.
GRIDS = {"bust": (20, 66), "feet": (16, 72)}
BUST_SHARE = 0.6
# The outlined photos are the fewest, but their edges are by far the truest.
SOURCE_SHARES = {"outlined": 0.46, "street": 0.44, "portraits": 0.1}


def _interest(scene: Scene, pose: np.ndarray, region: str) -> float:
    """High for a covered neck and for cloth that meets a shoe, and nothing where the pose went astray."""
    if region == "bust":
        face = scene.labels[np.hypot(*necks.face_frame(scene, pose)) < 0.8]
        return float((face & SKIN > 0).sum() > 0.4 * face.size) * (1 + 3 * necks.neck_cover(scene, pose))
    seam = grow(scene.labels == SHOES, 2) & surely(scene.labels, GARMENT)
    return float(surely(scene.labels, SHOES | SKIN).mean() > 0.005) * (1 + min(1, seam.sum() / 150))


@cache
def _catalogue(region: str, keenness: int) -> tuple[list[Path], np.ndarray]:
    paths, odds = list[Path](), list[float]()
    for source, share in SOURCE_SHARES.items():
        own = sorted((CROPS / source / region).glob("*.npz"))
        interest = np.array([_interest(*read_crop(path), region) for path in own]) ** keenness
        paths += own
        odds += list(share * interest / interest.sum())
    return paths, np.divide(odds, sum(odds))


def _pick(region: str, rng: Generator, keenness: int = 1) -> tuple[Scene, np.ndarray]:
    paths, odds = _catalogue(region, keenness)
    return read_crop(paths[rng.choice(len(paths), p=odds)])


def _match(scene: Scene, part: np.uint16, model: np.uint16, rng: Generator) -> Scene:
    """Dyes a part in nearly the colour of another."""
    rgb, piece = scene.rgb.copy(), surely(scene.labels, part)
    colour = (mean_colour(rgb, surely(scene.labels, model)) + 4) * rng.uniform(0.75, 1.15) * rng.uniform(0.95, 1.05, 3)
    dyes.dye(rgb, piece, colour, rng.uniform(0.6, 1.3))
    return Scene(rgb, scene.labels)


def _bust(rng: Generator) -> tuple[Scene, np.ndarray]:
    scene, pose = _pick("bust", rng)
    is_bare = necks.neck_cover(scene, pose) < 0.3
    if rng.random() < 0.18:
        scene = darken_skin(scene, rng)
    if (draw := rng.random()) < 0.07:
        scene = cover_head(scene, TALL, rng)
    elif is_bare and draw < 0.25:
        scene = necks.borrow_collar(scene, pose, _pick("bust", rng, keenness=5), rng)
    elif is_bare and draw < 0.52:
        scene = (necks.add_roll_neck if draw < 0.45 else necks.add_choker)(scene, pose, rng)
    if draw > 0.07 and rng.random() < 0.14:
        scene = necks.borrow_hair(scene, pose, _pick("bust", rng), rng)
    elif rng.random() < (0.2 if (scene.labels == HAIR).mean() < 0.04 else 0.02):
        scene = necks.add_beard(scene, pose, rng)
    if (draw := rng.random()) < 0.24:
        scene = _match(scene, necks.CLOTH, HAIR if draw < 0.16 else SKIN, rng)
    elif draw < 0.34:
        scene = _match(scene, HAIR, necks.CLOTH if draw < 0.3 else SKIN, rng)
    elif draw < 0.44:
        scene = dyes.dye_pieces(scene, rng)
    return scene, pose


def _feet(rng: Generator) -> tuple[Scene, np.ndarray]:
    scene, pose = _pick("feet", rng)
    if rng.random() < 0.25:
        scene = darken_skin(scene, rng)
    if (draw := rng.random()) < 0.32:
        scene = ankles.add_tights(scene, rng) if draw < 0.24 else ankles.add_socks(scene, pose, rng)
    if (draw := rng.random()) < 0.14:
        scene = _match(scene, GARMENT, SHOES, rng)
    elif draw < 0.26:
        scene = _match(scene, SHOES, rng.choice([GARMENT, SKIN, BACKGROUND]), rng)
    elif draw < 0.33:
        scene = dyes.dye_pieces(scene, rng)
    return scene, pose


def _frame(scene: Scene, pose: np.ndarray, region: str, rng: Generator) -> Scene:
    patches, density = GRIDS[region]
    zoom = density * CELL / TALL * rng.uniform(0.82, 1.18)
    turn = cv2.getRotationMatrix2D((0, 0), rng.normal(0, 5), zoom)[:, :2]
    turn = turn * [rng.choice([-1, 1]) * (0.95 + 0.3 * rng.random() ** 2), 1]
    centre = len(scene.labels) * (0.5 + rng.normal([0, -0.03 if region == "bust" else 0.02], 0.04))
    return moved(scene, pose, np.column_stack([turn, patches * CELL / 2 - turn @ centre]), patches * CELL)[0]


def make_view(rng: Generator) -> Scene:
    """Which garment a cloth belongs to is left to the reading of the whole figure, so here any is right."""
    region = "bust" if rng.random() < BUST_SHARE else "feet"
    scene, pose = (_bust if region == "bust" else _feet)(rng)
    is_outline_known = ((scene.labels & BACKGROUND > 0) & (scene.labels != BACKGROUND)).mean() < 0.03
    if is_outline_known and rng.random() < 0.25:
        scene = backdrops.move_indoors(scene, rng)
    view = _frame(scene, pose, region, rng)
    rgb = blur(view.rgb, rng.uniform(0.7, 1.6)) if rng.random() < 0.2 else view.rgb
    return Scene(expose(rgb, rng), view.labels | GARMENT * (view.labels & GARMENT > 0))
