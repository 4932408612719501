"""Changes to a person that stand for what the street photos lack: dark skin, mannequins, phones, open hands."""

import cv2
import numpy as np
from numpy.random import Generator

from common.paint import blend, blur, lit
from person.labels import ARM_SKIN, SKIN
from person.scene import Scene, random_paint


def darken_skin(scene: Scene, rng: Generator) -> Scene:
    depth = rng.uniform(0.3, 1)
    tint = 255 * np.diag(1 - depth * np.array([0.5, 0.58, 0.62]))
    dark = cv2.transform(cv2.pow(scene.rgb / 255, 1 + 0.5 * depth), tint)
    return Scene(blend(scene.rgb, dark, blur(scene.labels & SKIN > 0, 1)), scene.labels)


def make_mannequin(scene: Scene, rng: Generator) -> Scene:
    skin = scene.labels & SKIN > 0
    shading = blur(scene.rgb[..., 1] * skin, 2.5) / np.maximum(blur(skin, 2.5), 1e-3)
    paint = rng.uniform(0.6, 1.1) * (1 - rng.uniform(0, 1) * np.array([0, 0.08, 0.18]))
    return Scene(blend(scene.rgb, lit(paint, 90 + 0.65 * shading), blur(skin, 1)), scene.labels)


def hold_phone(scene: Scene, hand: np.ndarray, rng: Generator) -> Scene:
    """Puts a phone, labelled as part of the arm, behind the fingers."""
    length, tilt = scene.figure.height * rng.uniform(0.085, 0.125), rng.normal(0, 0.2)
    corner = np.maximum(hand - length, 0).astype(int)
    window = np.s_[corner[1] : int(hand[1] + length), corner[0] : int(hand[0] + length)]
    rgb, labels = scene.rgb.copy(), scene.labels.copy()
    rows, columns = np.indices(labels[window].shape)
    place = (columns + 1j * rows - complex(*(hand - corner))) / length * np.exp(1j * tilt) + 0.3j
    case = np.hypot(np.maximum(abs(place.real) - 0.17, 0), np.maximum(abs(place.imag) - 0.43, 0)) < 0.07
    fingers = case & (labels[window] == ARM_SKIN)
    if fingers.sum() <= 0.08 * case.sum():
        return scene
    lenses = np.any([abs(place + 0.13 + lens) < 0.045 for lens in (0.39j, 0.28j, 0.33j - 0.1)[: rng.integers(1, 4)]], 0)
    colour = random_paint(rng)[rng.permutation(3)] * rng.choice([0.2, 1])
    back = lit(colour, np.where(lenses, 0.15, 1) * (0.6 + 0.4 * blur(case, 1.5) - 0.2 * place.imag))
    rgb[window] = blend(rgb[window], back, blur(case & ~fingers, 0.7))
    labels[window][case] = ARM_SKIN
    return Scene(rgb, labels)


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
    return Scene(blend(scene.rgb, shaded, blur(fingers, 1.5)), np.where(fingers, ARM_SKIN, scene.labels))
