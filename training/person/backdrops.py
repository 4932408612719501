"""Other places than the street: rooms, clutter, studios and crowds."""

import cv2
import numpy as np
from numpy.random import Generator

from person.labels import LIFELESS, SKIN
from person.scene import Scene, blend, blur, random_fabric, random_garment, random_paint


def _matte(labels: np.ndarray) -> np.ndarray:
    # Drawn in by half a pixel, since the labels leave a rim of street around the person.
    return np.clip(blur(labels > 0, 0.9) * 1.6 - 0.5, 0, 1)


def _room(height: int, width: int, rng: Generator) -> np.ndarray:
    room = np.full((height, width, 3), random_paint(rng), np.float32)
    floor = int(height * rng.uniform(0.68, 0.92))
    room[floor - rng.integers(8, 30) : floor] = random_paint(rng)
    for _ in range(rng.integers(0, 6)):
        left, top = rng.integers(width), rng.integers(floor) * rng.integers(2)
        room[top : top + rng.integers(80, 2 * height), left : left + rng.integers(8, 220)] = random_paint(rng)
    grain = cv2.resize(rng.normal(0, rng.uniform(2, 16), (40, rng.integers(3, 120))), (width, height - floor))
    room[floor:] = random_paint(rng) * rng.uniform(0.5, 1) + grain[..., None]
    light = cv2.resize(
        rng.uniform(0.75, 1.1, (3, 3)).astype(np.float32), (width, height), interpolation=cv2.INTER_CUBIC
    )
    return blur(room * light[..., None], rng.uniform(0.6, 1.6))


def _curtain(height: int, width: int, rng: Generator) -> np.ndarray:
    fabric = random_fabric(height, width, rng)
    pleats = cv2.resize(rng.normal(size=(2, rng.integers(8, 50))), (width, height), interpolation=cv2.INTER_CUBIC)
    light = 0.85 + rng.uniform(0.04, 0.22) * (0.7 * pleats[0] + 0.5 * pleats)
    return (fabric if rng.random() < 0.3 else fabric.mean(axis=(0, 1))) * light[..., None]


def _stand_before(scene: Scene, backdrop: np.ndarray, shadow_depth: float, rng: Generator, throw: float = 1) -> Scene:
    """A flash has a short `throw`: its shadow is hard, and hugs the figure."""
    matte = _matte(scene.labels)
    offset = (int(throw * rng.integers(-5, 25)), int(throw * rng.integers(-55, 55)))
    shadow = blur(np.roll(matte, offset, (0, 1)), throw * rng.uniform(1.5, 12))
    return Scene(blend(backdrop * (1 - shadow_depth * shadow[..., None]), scene.rgb, matte), scene.labels)


def move_indoors(scene: Scene, rng: Generator) -> Scene:
    height, width = scene.labels.shape
    return _stand_before(scene, _room(height, width, rng), rng.uniform(0.15, 0.7), rng)


def move_into_clutter(scene: Scene, poster: Scene, rng: Generator) -> Scene:
    """A room with what a street lacks and could pass for clothes: curtains, bedding, hung garments, a poster."""
    height, width = scene.labels.shape
    room = _room(height, width, rng)
    floor = int(height * rng.uniform(0.75, 0.95))
    if (draw := rng.random()) < 0.45:
        room[:floor] = _curtain(floor, width, rng)
    elif draw < 0.65:
        room[:floor] = np.roll(cv2.resize(poster.rgb[:480, 100:-100], (width, floor)), width // 2, axis=1)
    for _ in range(rng.integers(1, 5) if draw > 0.35 else 0):
        scale = rng.uniform(0.5, 1.3)
        garment = cv2.resize(random_garment(rng), None, fx=scale, fy=scale)
        place = room[rng.integers(floor - 200) :, max(0, rng.integers(-100, width - 150)) :]
        place[: len(garment), : garment.shape[1]] = garment[: len(place), : place.shape[1]]
    if rng.random() < 0.35:
        outfit = np.median(scene.rgb[::8, ::8][scene.labels[::8, ::8] > 0], axis=0)
        room *= (outfit * rng.uniform(0.7, 1.3, 3) + 12) / room.mean(axis=(0, 1))
    return _stand_before(scene, room, rng.uniform(0.2, 0.9), rng, rng.choice([0.25, 1]))


def move_to_studio(scene: Scene, rng: Generator) -> Scene:
    paper = np.full_like(scene.rgb, 255 if rng.random() < 0.5 else rng.uniform(200, 250) + rng.normal(0, 3, 3))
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
    side, skin = len(scene.labels), np.isin(scene.labels, SKIN)
    cloth, other = (cv2.resize(random_fabric(size, size, rng), (side, side)) for size in rng.integers(120, 400, 2))
    rows, columns = np.indices(skin.shape) / side - rng.uniform(0.3, 0.8)
    under = blend(cloth.astype(np.float32), other, blur(columns > rng.normal(0, 0.5) * rows, 1.5))
    if (draw := rng.random()) < 0.45:
        tone = np.median(scene.rgb[skin], axis=0) * rng.uniform(0.8, 1.2, 3) if draw < 0.25 else rng.uniform(200, 255)
        under += tone - under.mean(axis=(0, 1))
    shadow = blur(np.roll(skin, rng.integers(-12, 13, 2), (0, 1)), rng.uniform(2, 9)) * rng.uniform(0, 0.65)
    matte = np.clip(blur(skin, rng.uniform(1, 2.5)) * 1.4 - 0.3, 0, 1)
    rgb = blend(under * (1 - shadow[..., None]), scene.rgb, matte)
    return Scene(rgb, np.where(skin, scene.labels, np.uint8(LIFELESS)))
