"""Draws hangers of wood, plastic and wire, with or without clips."""

from random import choice, choices, uniform

import cv2
import numpy as np
import numpy.typing as npt

from common.masks import trace
from common.paint import blend, blur, lit
from cutout.compose import any_colour, chance, clouds
from cutout.photos import Size
from cutout.scene import Scene

WOODS = [(205, 160, 105), (225, 195, 150), (215, 140, 60), (140, 80, 45), (80, 45, 30)]


def arc(x: float, y: float, across: float, down: float, start: float = 0, end: float = 360) -> np.ndarray:
    angles = np.radians(np.linspace(start, end, 24))
    return np.stack([x + across * np.cos(angles), y + down * np.sin(angles)], 1)


def both_sides(half: npt.ArrayLike) -> np.ndarray:
    """A line, and back along its mirror image."""
    return np.concatenate([np.asarray(half), np.asarray(half)[::-1] * [-1, 1]])


def _wood() -> np.ndarray:
    return np.array(choice(WOODS)) * uniform(0.75, 1.1)


def _plastic() -> np.ndarray:
    black, white = (uniform(*levels) + np.random.randn(3) * 3 for levels in ((12, 60), (185, 250)))
    return choices([black, white, np.random.uniform(10, 250, 3), any_colour()], [3, 3, 3, 1])[0]


class Hanger:
    """Its own x runs from -1 to 1 between the tips, and its y down from the foot of the hook."""

    def __init__(self, size: Size, origin: np.ndarray, to_tip: np.ndarray) -> None:
        self.scene = Scene.of(np.zeros((size[1], size[0], 3), np.float32))
        self.origin, self.axes = origin, np.array([to_tip * choice([1, -1]), [-to_tip[1], to_tip[0]]])
        self.metal = uniform(70, 210) * np.array([1, 0.9, 0.6] if chance(0.15) else [1, 1, 1])
        self.colour, self.gloss = _plastic(), choice([uniform(2, 12), uniform(5, 40)])

    def draw(self, colour: np.ndarray, width: float, *shapes: npt.ArrayLike, opacity: float = 1) -> None:
        """Lines of that width or, without one, polygons."""
        pixels = width * float(np.linalg.norm(self.axes[0]))
        lines = [self.origin + np.asarray(points) @ self.axes for points in shapes]
        every = np.concatenate(lines)
        corner = np.clip(every.min(0) - pixels - 4, 0, np.subtract(self.scene.size, 2)).astype(int)
        right, bottom = np.maximum(every.max(0) + pixels + 5, corner + 2).astype(int)
        solid, rgb = (layer[corner[1] : bottom, corner[0] : right] for layer in (self.scene.solid, self.scene.rgb))
        ink = blur(np.max([trace(solid.shape, line - corner, pixels) for line in lines], 0), uniform(0.3, 0.7))
        relief, size = blur(ink, uniform(1, 2.2)), (solid.shape[1], solid.shape[0])
        glints = np.maximum(cv2.Sobel(relief, -1, 0, 1), -0.5) * (1 + 0.5 * clouds(size, 9, 3))
        shine = self.gloss * glints + (2 + colour.mean() / 35) * clouds(size, 8, choice([3, 30]))
        paint = lit(colour, 1 - uniform(0.1, 0.4) * (1 - relief)) + lit(np.ones(3), shine.astype(np.float32))
        # Clear plastic shows mostly at its edges.
        ink *= 1 - (1 - opacity) * relief**4
        solid += ink * (1 - solid)
        rgb[:] = blend(rgb, paint, ink / (solid + 1e-6))

    def hook(self, colour: np.ndarray, width: float) -> None:
        radius, neck = uniform(0.1, 0.15), uniform(0.04, 0.2)
        curl = arc(0, -neck - 1.2 * radius, radius * choice([1, 1, uniform(0.1, 1)]), radius, 60, uniform(-210, -150))
        self.draw(colour, width, [(0, 0.02), (0, -neck), *curl])
        if chance(0.08):
            size_marker = both_sides([(0.05, -0.1), (uniform(0.05, 0.08), 0)])
            self.draw(np.random.uniform(10, 250, 3), 0, size_marker)


def _moulded(hanger: Hanger, drop: float) -> None:
    """Broad arms of wood or plastic."""
    is_wood = chance(0.45)
    colour = _wood() if is_wood else hanger.colour
    hanger.hook(*((hanger.metal, 0.02) if is_wood or chance(0.6) else (colour, 0.05)))
    x, bump, neck = np.linspace(0, 1, 41), uniform(0.02, 0.2), uniform(0.12, 0.3)
    top = (drop - bump) * x ** uniform(1, 1.8) + bump * (1 - np.exp(-((x / neck) ** choice([2, 6]))))
    arm = uniform(0.05, 0.13)
    depth = bump * choice([0, 0.6, 1]) + uniform(0.07, 0.17)
    bottom = np.maximum(depth + (drop + arm - depth) * x ** uniform(0.8, 1.8), top + 0.055)
    outline = both_sides([*np.stack([x, top], 1), (1.03, drop + arm / 2), *np.stack([x, bottom], 1)[::-1]])
    if chance(0.65 if is_wood else 0.4):
        level = drop + uniform(0.02, 0.12)
        bar = hanger.metal if chance(0.15) else colour * uniform(0.75, 1.05)
        hanger.draw(bar, uniform(0.025, 0.07), [(-0.95, level), (0.95, level)])
    hanger.draw(colour, 0, outline, opacity=uniform(0.3, 0.6) if colour.min() > 180 and chance(0.3) else 1)
    if chance(0.35):
        letters = np.stack([np.linspace(-0.1, 0.1, 16), depth / 2 + np.random.uniform(-0.022, 0.022, 16)], 1)
        hanger.draw(255 - colour, 0.005, *np.split(letters, 4), opacity=0.6)


def _frame(hanger: Hanger, drop: float) -> None:
    """A triangle of plastic or wire, often braced under its hook."""
    is_wire = chance(0.22)
    width = uniform(0.012, 0.025) if is_wire else uniform(0.032, 0.07)
    colour = hanger.metal if is_wire and chance(0.6) else hanger.colour
    neck, rise = (uniform(0.12, 0.2), uniform(0.08, 0.14)) if chance(0.4) else (0, 0)
    along = np.linspace(0, 1, 10)
    arm = np.stack([1.2 * neck + (0.94 - 1.2 * neck) * along, rise + (drop - rise) * along ** uniform(0.8, 1.6)], 1)
    end = uniform(0.03, 0.07)
    ring, strut = uniform(0.06, 0.11), arm[choice([2, 3, 4, 5])]
    braces = [
        arc(0, ring, ring, ring),
        arc(0, rise + 0.02, max(0.2, 1.2 * neck), 0.06, 0, 180),
        both_sides([strut]),
        both_sides([strut, (strut[0] + uniform(-0.2, 0.2), drop + 2 * end)]),
        arc(0, rise + 0.1, 0.05, 0.07, -90, 170),
    ]
    hanger.hook(*((hanger.metal, 0.02) if chance(0.2) else (colour, width)))
    # The bar lies deeper in the garment's shade.
    bar = both_sides([*arc(0.94, drop + end, end, end, -90, 90), (0, drop + 2 * end + uniform(-0.02, 0.02))])
    hanger.draw(colour * uniform(0.7, 1), width, bar)
    hanger.draw(colour, width, both_sides([*arm[::-1], (0.8 * neck, 0)]), *(each for each in braces if chance(0.2)))
    if not is_wire and chance(0.25):
        hanger.draw(colour, 0, both_sides([(0, -0.1), (0.1, 0), (0.3, 0.3 * drop + 0.03)]))


def draw_arms(hanger: Hanger, drop: float) -> None:
    """`drop` is how far the tips lie below the foot of the hook."""
    choice([_moulded, _frame])(hanger, drop)


def draw_clips(hanger: Hanger, lift: float, garment: np.ndarray) -> None:
    """A bar that is `lift` above the garment's edge, with two clips that reach over it."""
    is_metal = chance(0.4)
    colour = hanger.metal if is_metal else hanger.colour
    hanger.hook(hanger.metal, 0.02)
    hanger.draw(colour, 0.02 if is_metal else uniform(0.05, 0.1), [(-1, 0), (1, 0)])
    if not is_metal:
        hanger.draw(colour, 0, arc(0, -0.04, uniform(0.1, 0.25), uniform(0.05, 0.1)))
    elif chance(0.5):
        hanger.draw(_wood(), 0.12, [(-0.95, -0.14), (0, choice([-0.14, -0.45])), (0.95, -0.14)])
    hanger.scene.solid *= 1 - garment
    half, flare, bite = uniform(0.03, 0.075), uniform(1, 1.7), lift + uniform(0.06, 0.2)
    clip = both_sides(
        [(half * 0.7, -0.13), (half, -0.09), (half, bite - 0.09), (half * flare, bite - 0.07), (half * flare, bite)]
    )
    spring, pad = any_colour() if is_metal else hanger.metal, _plastic() if is_metal else colour
    for x in (-uniform(0.5, 0.82), uniform(0.5, 0.82)):
        hanger.draw(colour, 0, clip + np.array([x, 0]))
        hanger.draw(pad, 0, clip[3:7] + np.array([x, 0]))
        hanger.draw(spring, half * 0.7, [(x, -0.05), (x, bite - 0.08)])
