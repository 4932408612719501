"""Changes to a person that stand for what the street photos lack: dark skin, headscarves, phones, open hands."""

import cv2
import numpy as np
from numpy.random import Generator

from person.labels import ARM_SKIN, LABEL, SKIN
from person.scene import Scene, blend, blur, random_fabric, random_paint

HEADS_TALL = 7.2


def darken_skin(scene: Scene, rng: Generator) -> Scene:
    depth = rng.uniform(0.3, 1)
    dark = 255 * (scene.rgb / 255) ** (1 + 0.5 * depth) * (1 - depth * np.array([0.5, 0.58, 0.62], np.float32))
    return Scene(blend(scene.rgb, dark, blur(np.isin(scene.labels, SKIN), 1)), scene.labels)


def make_mannequin(scene: Scene, rng: Generator) -> Scene:
    skin = np.isin(scene.labels, SKIN)
    shading = blur(scene.rgb.mean(axis=2) * skin, 2.5) / np.maximum(blur(skin, 2.5), 1e-3)
    paint = rng.uniform(0.6, 1.1) * (1 - rng.uniform(0, 1) * np.array([0, 0.08, 0.18], np.float32))
    return Scene(blend(scene.rgb, (90 + 0.65 * shading[..., None]) * paint, blur(skin, 1)), scene.labels)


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
    outline = blur(hood | drape | np.isin(scene.labels, [LABEL["hair"], LABEL["hat"]]), 4) > 0.25
    scarf = outline & ~(face & (ring < 1))

    fabric = random_fabric(height, width, rng)
    folds = np.sin(ring * rng.uniform(8, 16) + across * rng.uniform(-8, 8) + 60 * blur(rng.normal(size=ring.shape), 9))
    shaded = fabric * ((0.9 + 0.12 * folds) * (0.55 + 0.45 * blur(scarf, 6)))[..., None]
    return Scene(blend(scene.rgb, shaded, blur(scarf, 0.8)), np.where(scarf, np.uint8(LABEL["hat"]), scene.labels))


def hold_phone(scene: Scene, x: float, y: float, tall: float, rng: Generator) -> Scene:
    """Puts a phone, labelled as part of the arm, behind the fingers of someone who is `tall` pixels tall."""
    length, tilt = tall * rng.uniform(0.085, 0.115), rng.normal(0, 0.2)
    rows, columns = np.indices(scene.labels.shape, np.float32)
    place = ((columns - x) + 1j * (rows - y)) / length * np.exp(1j * tilt) + 0.3j
    case = np.hypot(np.maximum(abs(place.real) - 0.17, 0), np.maximum(abs(place.imag) - 0.43, 0)) < 0.07
    fingers = case & (scene.labels == ARM_SKIN)
    if fingers.sum() < 0.08 * case.sum():
        return scene
    lenses = np.any([abs(place + 0.13 + lens) < 0.045 for lens in (0.39j, 0.28j, 0.33j - 0.1)[: rng.integers(1, 4)]], 0)
    colour = random_paint(rng)[rng.permutation(3)] * rng.choice([0.2, 1])
    back = colour * (np.where(lenses, 0.15, 1) * (0.6 + 0.4 * blur(case, 1.5) - 0.2 * place.imag))[..., None]
    rgb = blend(scene.rgb, back, blur(case & ~fingers, 0.7))
    return Scene(rgb, np.where(case, np.uint8(ARM_SKIN), scene.labels))


def maybe_hold_phone(scene: Scene, hands: np.ndarray, rng: Generator) -> Scene:
    """In the higher hand, and mostly if that is raised."""
    _, top, _, tall = cv2.boundingRect(scene.labels)
    x, y = min(hands, key=lambda hand: hand[1])
    return scene if rng.random() > (0.7 if y < top + 0.42 * tall else 0.1) else hold_phone(scene, x, y, tall, rng)


def spread_fingers(scene: Scene, tall: float, rng: Generator) -> Scene:
    """Fans drawn fingers out from the hand in the middle of a close-up: few people in the street open theirs."""
    arm = scene.labels == ARM_SKIN
    rows, columns = (np.indices(arm.shape, np.float32) - len(arm) / 2) / tall
    place = columns + 1j * rows
    palm = arm & (abs(place) < 0.03)
    if not palm.any():
        return scene
    place = (place - place[palm].mean()) * np.exp(-1j * (np.angle(-place[arm].mean()) + rng.normal(0, 0.3)))
    gap = np.full(arm.shape, np.inf)
    for order in np.linspace(-1.5, 1.5, 4):
        along = (place - 0.0095j * order) * np.exp(-1j * order * rng.uniform(0.04, 0.26))
        gap = np.minimum(gap, abs(along - np.clip(along.real, 0, rng.uniform(0.045, 0.065))))
    fullness = np.clip(1 - (gap / rng.uniform(0.004, 0.0055)) ** 2, 0, 1)
    fingers = (fullness > 0) & ~arm
    shaded = np.median(scene.rgb[palm], axis=0) * (0.7 + 0.35 * np.sqrt(fullness))[..., None] ** [1, 1.2, 1.3]
    return Scene(blend(scene.rgb, shaded, blur(fingers, 1.5)), np.where(fingers, np.uint8(ARM_SKIN), scene.labels))
