"""Hangs a flat garment on a drawn hanger, which shows through its real neckline, or on clips."""

from random import choice, uniform

import cv2
import numpy as np
import numpy.typing as npt

from anatomy.labels import Label
from cutout.compose import any_colour, as_cover, blur, chance, clouds, isolated, mix, paste, redyed
from cutout.labelled import labelled_scene
from cutout.masks import bounds, trace
from cutout.scene import Scene

# In pixels: room for the hook above the photo.
HEADROOM = 130
WOODS = [(205, 160, 105), (225, 195, 150), (140, 80, 45), (80, 45, 30)]


def _arc(x: float, y: float, across: float, down: float, start: float = 0, end: float = 360) -> np.ndarray:
    angles = np.radians(np.linspace(start, end, 24))
    return np.stack([x + across * np.cos(angles), y + down * np.sin(angles)], 1)


class Hanger:
    """Its own x runs from -1 to 1 between the tips, and its y down from the foot of the hook."""

    def __init__(self, scene: Scene, origin: np.ndarray, to_tip: np.ndarray) -> None:
        self.scene = Scene.of(0 * scene.rgb)
        self.origin, self.axes = origin, np.array([to_tip * choice([1, -1]), [-to_tip[1], to_tip[0]]])
        self.metal = np.full(3, uniform(90, 210))
        self.colour = choice([np.random.uniform(10, 250, 3), np.full(3, uniform(200, 255)), any_colour(), any_colour()])

    def draw(self, colour: np.ndarray, width: float, *shapes: npt.ArrayLike) -> None:
        pixels, shape = width * float(np.linalg.norm(self.axes[0])), self.scene.solid.shape
        ink = np.max([trace(shape, self.origin + np.asarray(points) @ self.axes, pixels) for points in shapes], 0)
        left, top, right, bottom = bounds(ink)
        box = np.s_[max(0, top - 4) : bottom + 4, max(0, left - 4) : right + 4]
        ink, relief = ink[box], blur(ink[box], uniform(1, 2.2))
        grain = clouds((ink.shape[1], ink.shape[0]), 8, choice([3, 30]))
        shine = cv2.Sobel(relief, -1, 0, 1) * uniform(5, 45) + 10 * grain
        paint = colour * (1 - uniform(0.1, 0.4) * (1 - relief))[..., None] + shine[..., None]
        self.scene.solid[box] += ink * (1 - self.scene.solid[box])
        self.scene.rgb[box] = mix(self.scene.rgb[box], paint, ink / (self.scene.solid[box] + 1e-6))

    def hook(self, colour: np.ndarray, width: float) -> None:
        radius, neck = uniform(0.1, 0.15), uniform(0.06, 0.2)
        curl = _arc(0, -neck - 1.2 * radius, radius, radius, 60, uniform(-210, -150))
        self.draw(colour, width, [(0, 0.02), (0, -neck), *curl])


def _solid(hanger: Hanger, drop: float) -> None:
    colour = np.array(choice(WOODS)) * uniform(0.8, 1.1) if chance(0.45) else hanger.colour
    hanger.hook(*((hanger.metal, 0.02) if chance(0.7) else (colour, 0.05)))
    x = np.linspace(-1, 1, 61)
    bump = uniform(0.02, 0.16)
    top = (drop - bump) * np.abs(x) ** uniform(1, 1.5) + bump * (
        1 - np.exp(-(np.abs(x / uniform(0.15, 0.3)) ** choice([2, 6])))
    )
    depth, arm = bump + uniform(0.08, 0.17), uniform(0.06, 0.12)
    bottom = np.maximum(depth + (drop + arm - depth) * np.abs(x) ** uniform(0.9, 1.6), top + 0.05)
    hanger.draw(colour, 0, np.concatenate([np.stack([x, top], 1), np.stack([x, bottom], 1)[::-1]]))
    if chance(0.3):
        letters = np.stack([np.linspace(-0.09, 0.09, 14), depth / 2 + np.random.uniform(-0.025, 0.025, 14)], 1)
        hanger.draw(255 - colour, 0.005, letters)
    if chance(0.6):
        hanger.draw(colour, uniform(0.03, 0.06), [(-0.95, drop + 0.07), (0.95, drop + 0.07)])


def _frame(hanger: Hanger, drop: float) -> None:
    is_wire = chance(0.25)
    width = uniform(0.015, 0.025) if is_wire else uniform(0.035, 0.075)
    colour = hanger.metal if is_wire and chance(0.6) else hanger.colour
    neck, rise = (uniform(0.12, 0.2), uniform(0.08, 0.14)) if chance(0.4) else (0, 0)
    half = np.array(
        [
            (0, 0),
            (neck * 0.8, 0),
            (neck * 1.2, rise),
            (0.95, drop),
            (1, drop + 0.05),
            (0.95, drop + 0.09),
            (0, drop + 0.09),
        ]
    )
    ring, strut = uniform(0.06, 0.1), uniform(0.3, 0.6)
    extras: list[npt.ArrayLike] = [
        _arc(0, ring, ring, ring),
        _arc(0, rise + 0.02, 0.2, 0.07, 0, 180),
        [(-strut, drop * strut), (strut, drop * strut)],
    ]
    hanger.hook(colour, width)
    hanger.draw(colour, width, half, half * [-1, 1], *(extra for extra in extras if chance(0.25)))
    if not is_wire and chance(0.35):
        hanger.draw(colour, 0, [(0, -0.1), (0.1, 0), (0.3, 0.3 * drop + 0.03), (-0.3, 0.3 * drop + 0.03), (-0.1, 0)])


def _through_neckline(scene: Scene, label: Label, shift: np.ndarray) -> Scene:
    left, right = label.points["shoulder.left"] + shift, label.points["shoulder.right"] + shift
    neckline = label.neckline + shift
    to_tip = (right - left) / 2 * (uniform(0.9, 1) if "outerCuff.left" in label.points else uniform(1, 1.45))
    half = np.linalg.norm(to_tip)
    origin = (neckline[0] + neckline[-1]) / 2 - np.array([0, half * (uniform(0, 0.22) - 0.13 * label.has_collar)])
    hanger = Hanger(scene, origin, to_tip)
    choice([_solid, _frame])(hanger, max(0.2, ((left + right) / 2 - origin)[1] / half + uniform(0.02, 0.12)))

    shape = scene.solid.shape
    opening = trace(shape, [*neckline, (neckline[-1, 0], 0), (neckline[0, 0], 0)]) + trace(shape, label.lining + shift)
    # Cloth rests on the arms, so nothing of them may show above the shoulders.
    above_shoulders = (np.cumsum(scene.garment, 0) < 0.5) * (
        np.abs(np.arange(shape[1]) - origin[0]) < (right - left)[0] / 2
    )
    hanger.scene.solid *= np.clip(opening + (1 - scene.garment) * ~above_shoulders, 0, 1)
    return hanger.scene


def _on_clips(scene: Scene, label: Label, shift: np.ndarray) -> Scene:
    left, right = label.points["waist.left"] + shift, label.points["waist.right"] + shift
    to_tip, lift = (right - left) / 2 * 1.15, uniform(0.03, 0.16)
    hanger = Hanger(scene, (left + right) / 2 - np.array([0, lift * np.linalg.norm(to_tip)]), to_tip)
    is_metal = chance(0.4)
    colour = hanger.metal if is_metal else hanger.colour
    hanger.hook(hanger.metal, 0.02)
    hanger.draw(colour, 0.02 if is_metal else uniform(0.05, 0.1), [(-1, 0), (1, 0)])
    if not is_metal:
        hanger.draw(colour, 0, _arc(0, -0.04, uniform(0.1, 0.25), uniform(0.05, 0.1)))
    elif chance(0.5):
        hanger.draw(np.array(choice(WOODS)), 0.12, [(-0.95, -0.14), (0.95, -0.14)])
    hanger.scene.solid *= 1 - scene.garment
    half, flare, bite = uniform(0.04, 0.075), uniform(1, 1.7), lift + uniform(0.08, 0.2)
    for x in (-uniform(0.55, 0.8), uniform(0.55, 0.8)):
        side = np.array(
            [(half * 0.7, -0.13), (half, -0.09), (half, bite - 0.09), (half * flare, bite - 0.07), (half * flare, bite)]
        )
        hanger.draw(colour, 0, np.concatenate([side, side[::-1] * [-1, 1]]) + np.array([x, 0]))
        hanger.draw(any_colour() if is_metal else hanger.metal, half * 0.7, [(x, -0.05), (x, bite - 0.08)])
    return hanger.scene


def hang(label: Label, is_moved: bool) -> Scene:
    """The garment on a hanger, in its own room unless it is to be moved to another."""
    scene = labelled_scene(label.photo_path)
    if is_moved:
        scene = isolated(redyed(scene) if chance(0.3) else scene)
    border = cv2.BORDER_CONSTANT if is_moved else cv2.BORDER_REPLICATE
    scene = scene.changed(lambda layer: cv2.copyMakeBorder(layer, HEADROOM, 0, 0, 0, border))
    hanger = (_on_clips if "waist.left" in label.points else _through_neckline)(scene, label, np.array([0, HEADROOM]))
    paste(scene, as_cover(hanger), uniform(0.1, 0.55))
    return scene if is_moved else scene.cropped(0, HEADROOM - 15, *scene.size)


def with_drawstring(label: Label) -> Scene:
    """A cord at the waist or the neck looks much like a hanger, and must stay."""
    scene = labelled_scene(label.photo_path)
    knot = label.points["waistFront"] if "waistFront" in label.points else label.neckline[len(label.neckline) // 2]
    cord = Hanger(scene, knot + np.array([0, 8]), np.array([100, 0]))
    colour, width = np.full(3, uniform(190, 250)) if chance(0.6) else any_colour(), uniform(0.03, 0.06)
    for side in (-1, 1):
        headings = side * uniform(0, 1) + np.cumsum(np.random.randn(14) * 0.25 - side * 0.04)
        cord.draw(colour, width, np.cumsum(np.stack([np.sin(headings), np.cos(headings)], 1), 0) * uniform(0.03, 0.08))
        if chance(0.4):
            cord.draw(colour, width, _arc(side * 0.1, 0.05, 0.1, uniform(0.03, 0.09)))
    paste(scene, Scene.of(cord.scene.rgb, cord.scene.solid * scene.garment), uniform(0.1, 0.4))
    return scene
