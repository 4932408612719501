"""What a piece lies on or hangs against."""

from collections.abc import Callable

import numpy as np

from .canvas import Canvas
from .fabrics import STEEL, leather
from .fields import Field, noise, ramp, rgb, swell, turned
from .paths import curve, ellipse, symmetric
from .wrinkles import crumple

Backdrop = Callable[[Canvas], tuple[Field, Field]]


def sheet(colour: str) -> Backdrop:
    def backdrop(canvas: Canvas) -> tuple[Field, Field]:
        u, v = turned(canvas.x, canvas.y, canvas.random.uniform(0.5, 2.5))
        threads = noise(u * 7, v * 0.8) + noise(u * 0.8, v * 7, 1)
        return rgb(colour) * (1 + 0.012 * threads[..., None]), 0.55 * crumple(u / 1.5, v / 2, canvas.seed()) - 0.5

    return backdrop


def floorboards(colour: str) -> Backdrop:
    def backdrop(canvas: Canvas) -> tuple[Field, Field]:
        u, v = turned(canvas.x + 5, canvas.y, canvas.random.normal(0, 0.03))
        board, across = np.divmod(u, 16)
        v = v + board * 67
        joint = ramp(np.minimum(8 - abs(across - 8), abs(v % 170 - 85)), 0.16, 0.02)
        rings = u + 0.8 * swell(u / 9, v / 45, 3)
        figure = 0.05 * noise(rings * 1.4, v / 40) + 0.035 * noise(rings * 7, v / 3, 1)
        tone = figure + 0.07 * noise(board * 3, (v + 85) // 170 * 3, 2) - 0.6 * joint
        return rgb(colour) * np.exp(tone[..., None] * np.array([0.9, 1.05, 1.25], np.float32)), -0.05 * joint - 0.3

    return backdrop


def wall(colour: str) -> Backdrop:
    def backdrop(canvas: Canvas) -> tuple[Field, Field]:
        tone = 1 + 0.012 * swell(canvas.x / 14, canvas.y / 14, canvas.seed())
        return rgb(colour) * tone[..., None], 0.003 * noise(canvas.x * 3, canvas.y * 3) - 1.5

    return backdrop


def hanger(canvas: Canvas) -> None:
    wood = leather("#b98d5c", 0.3)
    canvas.solid(ellipse((0, -11.5), 0.5, 0.5), STEEL)
    canvas.band(curve("0,-2 0,-6 0.8,-7.7 2.2,-10 0,-12.2 -2.2,-10.2"), 0.42, STEEL, 0.3, 2)
    canvas.panel(symmetric(curve("0,-3.2 2.5,-2.6 7,0.6 16,5 | 16,7 | 6,3.4 0,2")), wood, 0.5, 0.4)
