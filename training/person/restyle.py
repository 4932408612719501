"""Changes to a street photo that stand for what the street photos lack: rooms, studios, dark skin, headscarves."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from common.images import read_rgb
from common.splits import garment_photos
from person.labels import ARM_SKIN, LABEL, SKIN

HEADS_TALL = 7.2


@dataclass(frozen=True)
class Scene:
    rgb: np.ndarray
    labels: np.ndarray


def _blur(image: np.ndarray, sigma: float) -> np.ndarray:
    return cv2.GaussianBlur(image.astype(np.float32), (0, 0), sigma)


def _blend(under: np.ndarray, over: np.ndarray, alpha: np.ndarray) -> np.ndarray:
    return (under + (over - under) * alpha[..., None]).astype(np.float32)


def _matte(labels: np.ndarray) -> np.ndarray:
    # Drawn in by half a pixel, since the labels leave a rim of street around the person.
    return np.clip(_blur(labels > 0, 0.9) * 1.6 - 0.5, 0, 1)


def darken_skin(scene: Scene, rng: Generator) -> Scene:
    depth = rng.uniform(0.3, 1)
    dark = 255 * (scene.rgb / 255) ** (1 + 0.5 * depth) * (1 - depth * np.array([0.5, 0.58, 0.62], np.float32))
    return Scene(_blend(scene.rgb, dark, _blur(np.isin(scene.labels, SKIN), 1)), scene.labels)


def make_mannequin(scene: Scene, rng: Generator) -> Scene:
    skin = np.isin(scene.labels, SKIN)
    shading = _blur(scene.rgb.mean(axis=2) * skin, 2.5) / np.maximum(_blur(skin, 2.5), 1e-3)
    paint = rng.uniform(0.6, 1.1) * (1 - rng.uniform(0, 1) * np.array([0, 0.08, 0.18], np.float32))
    return Scene(_blend(scene.rgb, (90 + 0.65 * shading[..., None]) * paint, _blur(skin, 1)), scene.labels)


@cache
def _fabrics() -> list[Path]:
    return [photo.path for photo in garment_photos("train") if photo.category in ("top", "dress")]


def add_headscarf(scene: Scene, rng: Generator) -> Scene:
    height, width = scene.labels.shape
    _, top, _, tall = cv2.boundingRect(scene.labels)
    head = tall / HEADS_TALL
    face = np.isin(scene.labels, [*SKIN, LABEL["glasses"], LABEL["sunglasses"]])
    columns = np.nonzero(face[: int(top + head)])[1]
    if columns.size == 0:
        return scene
    rows_grid, columns_grid = np.indices((height, width), np.float32)
    across, down = (columns_grid - float(columns.mean())) / head, (rows_grid - top) / head
    ring = np.hypot(across / 0.3, (down - 0.62) / 0.4)
    hood = np.hypot(across / 0.46, (down - 0.58) / 0.62) < 1
    drape = np.hypot(across / rng.uniform(0.42, 0.7), (down - 1.3) / rng.uniform(0.4, 0.65)) < 1
    outline = _blur(hood | drape | np.isin(scene.labels, [LABEL["hair"], LABEL["hat"]]), 4) > 0.25
    scarf = outline & ~(face & (ring < 1))

    photo = read_rgb(_fabrics()[rng.integers(len(_fabrics()))])
    swatch = cv2.resize(photo, (400, 500))[170:350, 140:260]
    fabric = np.pad(swatch, ((0, height), (0, width), (0, 0)), "reflect")[:height, :width]
    folds = np.sin(ring * rng.uniform(8, 16) + across * rng.uniform(-8, 8) + 60 * _blur(rng.normal(size=ring.shape), 9))
    shaded = fabric * ((0.9 + 0.12 * folds) * (0.55 + 0.45 * _blur(scarf, 6)))[..., None]
    return Scene(_blend(scene.rgb, shaded, _blur(scarf, 0.8)), np.where(scarf, np.uint8(LABEL["hat"]), scene.labels))


def maybe_hold_phone(scene: Scene, hands: np.ndarray, rng: Generator) -> Scene:
    """Puts a phone, labelled as part of the arm, behind the fingers of the higher hand: mostly if that is raised."""
    _, top, _, tall = cv2.boundingRect(scene.labels)
    x, y = min(hands, key=lambda hand: hand[1])
    if rng.random() > (0.7 if y < top + 0.42 * tall else 0.1):
        return scene
    length, tilt = tall * rng.uniform(0.085, 0.115), rng.normal(0, 0.2)
    rows, columns = np.indices(scene.labels.shape, np.float32)
    place = ((columns - x) + 1j * (rows - y)) / length * np.exp(1j * tilt) + 0.3j
    case = np.hypot(np.maximum(abs(place.real) - 0.17, 0), np.maximum(abs(place.imag) - 0.43, 0)) < 0.07
    fingers = case & (scene.labels == ARM_SKIN)
    if fingers.sum() < 0.08 * case.sum():
        return scene
    lenses = np.any([abs(place + 0.13 + lens) < 0.045 for lens in (0.39j, 0.28j, 0.33j - 0.1)[: rng.integers(1, 4)]], 0)
    colour = _paint(rng)[rng.permutation(3)] * rng.choice([0.2, 1])
    back = colour * (np.where(lenses, 0.15, 1) * (0.6 + 0.4 * _blur(case, 1.5) - 0.2 * place.imag))[..., None]
    rgb = _blend(scene.rgb, back, _blur(case & ~fingers, 0.7))
    return Scene(rgb, np.where(case, np.uint8(ARM_SKIN), scene.labels))


def _paint(rng: Generator) -> np.ndarray:
    return rng.uniform(90, 245) * (1 - rng.uniform(0, 1) ** 2 * np.array([0, 0.25, 0.5])) + rng.normal(0, 8, 3)


def _room(height: int, width: int, rng: Generator) -> np.ndarray:
    room = np.full((height, width, 3), _paint(rng), np.float32)
    floor = int(height * rng.uniform(0.68, 0.92))
    room[floor - rng.integers(8, 30) : floor] = _paint(rng)
    for _ in range(rng.integers(0, 6)):
        left, top = rng.integers(width), rng.integers(floor) * rng.integers(2)
        room[top : top + rng.integers(80, 2 * height), left : left + rng.integers(8, 220)] = _paint(rng)
    grain = cv2.resize(rng.normal(0, rng.uniform(2, 16), (40, rng.integers(3, 120))), (width, height - floor))
    room[floor:] = _paint(rng) * rng.uniform(0.5, 1) + grain[..., None]
    light = cv2.resize(
        rng.uniform(0.75, 1.1, (3, 3)).astype(np.float32), (width, height), interpolation=cv2.INTER_CUBIC
    )
    return _blur(room * light[..., None], rng.uniform(0.6, 1.6))


def _stand_before(scene: Scene, backdrop: np.ndarray, shadow_depth: float, rng: Generator) -> Scene:
    matte = _matte(scene.labels)
    shadow = _blur(np.roll(matte, (rng.integers(-5, 25), rng.integers(-55, 55)), (0, 1)), rng.uniform(1.5, 12))
    return Scene(_blend(backdrop * (1 - shadow_depth * shadow[..., None]), scene.rgb, matte), scene.labels)


def move_indoors(scene: Scene, rng: Generator) -> Scene:
    height, width = scene.labels.shape
    return _stand_before(scene, _room(height, width, rng), rng.uniform(0.15, 0.7), rng)


def move_to_studio(scene: Scene, rng: Generator) -> Scene:
    paper = np.full_like(scene.rgb, 255 if rng.random() < 0.5 else rng.uniform(200, 250) + rng.normal(0, 3, 3))
    return _stand_before(scene, paper, max(0, rng.uniform(-0.3, 0.2)), rng)


def add_bystander(scene: Scene, other: Scene, rng: Generator) -> Scene:
    """Stands someone smaller behind the person. They stay labelled as background."""
    height, width = scene.labels.shape
    scale = rng.uniform(0.45, 0.8)
    left = width * (1 - scale) / 2 + rng.choice([-1, 1]) * rng.uniform(90, 170)
    move = np.array([[scale, 0, left], [0, scale, height * (1 - scale) * rng.uniform(0.15, 0.4)]])
    rgb = _blur(cv2.warpAffine(other.rgb, move, (width, height)), rng.uniform(0.4, 1.5))
    matte = cv2.warpAffine(_matte(other.labels), move, (width, height))
    return Scene(_blend(scene.rgb, rgb, matte * (1 - _matte(scene.labels))), scene.labels)
