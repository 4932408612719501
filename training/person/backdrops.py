"""Other places than the street: rooms, mirrors, clutter, studios and crowds."""

import cv2
import numpy as np
from numpy.random import Generator

from common.paint import blend, blur, lit
from person.labels import BACKGROUND, BAG, LIFELESS, SHOES, SKIN, surely
from person.scene import Scene, random_fabric, random_garment, random_paint, ripples, tiled

# Backdrops are drawn at this size, and stretched over the photo.
HEIGHT, WIDTH = 540, 360
# Shadows are blurred in a copy this many times smaller.
SHADOW_STEP = 3


def _matte(labels: np.ndarray) -> np.ndarray:
    # Drawn in by half a pixel, since the labels leave a rim of street around the person.
    return np.clip(blur((labels != BACKGROUND) & (labels != BACKGROUND | BAG), 0.9) * 1.6 - 0.5, 0, 1)


def _room(rng: Generator) -> np.ndarray:
    room = lit(random_paint(rng), np.ones((HEIGHT, WIDTH)))
    floor = int(HEIGHT * rng.uniform(0.68, 0.92))
    room[floor - rng.integers(5, 20) : floor] = random_paint(rng)
    for _ in range(rng.integers(0, 8)):
        box = rng.integers(WIDTH), rng.integers(floor) * rng.integers(2), *rng.integers(5, [145, 2 * HEIGHT])
        paint = random_paint(rng) * rng.choice([0.2, 1, 1])
        cv2.rectangle(room, np.array(box).tolist(), paint.tolist(), int(rng.choice([cv2.FILLED, cv2.FILLED, 3])))
    if rng.random() < 0.5:
        # The edge of a garment's photo shows a real floor, rug or bedspread.
        room[floor:] = tiled(random_garment(rng)[260::2, :50], HEIGHT - floor, WIDTH)
    else:
        grain = rng.uniform(0.01, 0.12) * ripples((HEIGHT - floor, WIDTH), 40, int(rng.integers(3, 120)), rng)
        room[floor:] = lit(random_paint(rng) * rng.uniform(0.25, 1), 1 + grain)
    return blur(lit(room, 0.92 + 0.1 * ripples((HEIGHT, WIDTH), 3, 3, rng)), rng.uniform(0.4, 1))


def _curtain(height: int, rng: Generator) -> np.ndarray:
    fabric = random_fabric(height, WIDTH, rng)
    pleats = ripples((height, WIDTH), 2, int(rng.integers(8, 50)), rng)
    light = 0.85 + rng.uniform(0.04, 0.22) * (0.7 * pleats[0] + 0.5 * pleats)
    return lit(fabric if rng.random() < 0.3 else fabric[0].mean(0), light)


def _stand_before(scene: Scene, backdrop: np.ndarray, shadow_depth: float, rng: Generator, throw: float = 1) -> Scene:
    """A flash has a short `throw`: its shadow is hard, and hugs the figure."""
    matte, size, coarse = _matte(scene.labels), scene.labels.shape[::-1], np.s_[::SHADOW_STEP, ::SHADOW_STEP]
    offset = (int(throw * rng.integers(-2, 9)), int(throw * rng.integers(-18, 19)))
    on_wall = blur(np.roll(matte[coarse], offset, (0, 1)), throw * rng.uniform(0.5, 4))
    on_floor = cv2.blur(np.roll(blur(scene.labels[coarse] == SHOES, 1), 2, 0), (int(rng.integers(2, 14)), 1))
    light = cv2.resize((1 - shadow_depth * on_wall) * (1 - rng.uniform(0, 0.8) * on_floor), size)
    return Scene(blend(lit(cv2.resize(backdrop, size), light), scene.rgb, matte), scene.labels)


def move_indoors(scene: Scene, rng: Generator) -> Scene:
    room = _room(rng)
    if rng.random() < 0.35:
        zoom = np.tile(np.divide((WIDTH, HEIGHT), scene.labels.shape[::-1]), 2)
        mirror = np.multiply(scene.figure, zoom) + rng.uniform(0, 30) * np.array([-1, -1, 2, 2])
        paint = random_paint(rng) * rng.choice([0.15, 1])
        cv2.rectangle(room, mirror.astype(int).tolist(), paint.tolist(), int(rng.integers(3, 20)))
    return _stand_before(scene, room, rng.uniform(0, 0.7), rng)


def move_into_clutter(scene: Scene, poster: Scene, rng: Generator) -> Scene:
    """A room with what a street lacks and could pass for clothes: curtains, bedding, hung garments, a poster."""
    room = _room(rng)
    floor = int(HEIGHT * rng.uniform(0.75, 0.95))
    if (draw := rng.random()) < 0.45:
        room[:floor] = _curtain(floor, rng)
    elif draw < 0.65:
        room[:floor] = np.roll(cv2.resize(poster.rgb[:480, 100:-100], (WIDTH, floor)), WIDTH // 2, axis=1)
    for _ in range(rng.integers(1, 4) if draw > 0.35 else 0):
        scale = rng.uniform(0.33, 0.85)
        garment = cv2.resize(random_garment(rng), None, fx=scale, fy=scale)
        place = room[rng.integers(floor - 130) :, max(0, rng.integers(-65, WIDTH - 100)) :]
        place[: len(garment), : garment.shape[1]] = garment[: len(place), : place.shape[1]]
    if rng.random() < 0.35:
        outfit = np.median(scene.rgb[::8, ::8][scene.labels[::8, ::8] != BACKGROUND], axis=0)
        room = cv2.transform(room, np.diag((outfit * rng.uniform(0.7, 1.3, 3) + 12) / cv2.mean(room)[:3]))
    return _stand_before(scene, room, rng.uniform(0.2, 0.9), rng, rng.choice([0.25, 1]))


def move_to_street(scene: Scene, street: Scene, rng: Generator) -> Scene:
    """Before what another photo shows beside its own figure."""
    left, _, width, _ = street.figure
    side = max(street.rgb[:, :left], street.rgb[:, left + width :], key=np.size)
    return _stand_before(scene, tiled(side, *street.labels.shape), rng.uniform(0, 0.3), rng) if side.size else scene


def move_to_studio(scene: Scene, rng: Generator) -> Scene:
    paper = np.full((1, 1, 3), 255 if rng.random() < 0.5 else rng.uniform(190, 250) + rng.normal(0, 5, 3), np.float32)
    return _stand_before(scene, paper, max(0, rng.uniform(-0.3, 0.2)), rng)


def add_bystander(scene: Scene, other: Scene, rng: Generator) -> Scene:
    """Stands someone smaller behind the person. They stay labelled as background."""
    height, width = scene.labels.shape
    scale = rng.uniform(0.45, 0.8)
    left = width * (1 - scale) / 2 + rng.choice([-1, 1]) * rng.uniform(90, 170)
    move = np.array([[scale, 0, left], [0, scale, height * (1 - scale) * rng.uniform(0.15, 0.4)]])
    rgb = blur(cv2.warpAffine(other.rgb, move, (width, height)), rng.uniform(0.4, 1.5))
    matte = cv2.warpAffine(_matte(other.labels), move, (width, height))
    return Scene(blend(scene.rgb, rgb, matte * (1 - _matte(scene.labels))), scene.labels)


def lay_on_cloth(scene: Scene, rng: Generator) -> Scene:
    """Lays the skin of a close-up on two other cloths, at times of nearly its own colour."""
    side, skin = len(scene.labels), surely(scene.labels, SKIN)
    cloth, other = (cv2.resize(random_fabric(size, size, rng), (side, side)) for size in rng.integers(100, 330, 2))
    rows, columns = np.indices(skin.shape) / side - rng.uniform(0.3, 0.8)
    under = blend(cloth, other, blur(columns > rng.normal(0, 0.5) * rows, 1))
    if (draw := rng.random()) < 0.45:
        own = cv2.mean(scene.rgb, skin.view(np.uint8))[:3] * rng.uniform(0.8, 1.2, 3)
        under += (own if draw < 0.25 else rng.uniform(200, 255)) - np.array(cv2.mean(under)[:3])
    shadow = blur(np.roll(skin, rng.integers(-8, 9, 2), (0, 1)), rng.uniform(1, 6)) * rng.uniform(0, 0.65)
    matte = np.clip(blur(skin, rng.uniform(1, 1.8)) * 1.6 - 0.4, 0, 1)
    return Scene(blend(lit(under, 1 - shadow), scene.rgb, matte), np.where(skin, scene.labels, LIFELESS))
