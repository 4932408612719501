"""Tops with their openings marked, as they are or recut: a deeper neck, a low back, straps instead of sleeves."""

from dataclasses import dataclass, replace
from random import choice, uniform

import numpy as np

from anatomy.labels import Label
from common.masks import trace
from common.paint import blend, lit, mean_colour, quick_blur
from cutout.compose import any_colour, chance, dyed
from cutout.scene import Scene


@dataclass
class Top:
    """`neck` and `shoulders` each hold a left and a right point. `opening` is where the front hides nothing."""

    scene: Scene
    neck: np.ndarray
    shoulders: np.ndarray
    opening: np.ndarray
    has_sleeves: bool


def pair(label: Label, name: str) -> np.ndarray:
    return np.array([label.points[f"{name}.left"], label.points[f"{name}.right"]])


def _above(scene: Scene, line: np.ndarray) -> np.ndarray:
    return trace(scene.solid.shape, [*line, (line[-1, 0], 0), (line[0, 0], 0)])


def _scoop(ends: np.ndarray, depth: float, roundness: float) -> np.ndarray:
    """A neckline from one end to the other: a V at a roundness of 1, and nearly square at 6."""
    along = np.linspace(-1, 1, 31)
    return np.linspace(ends[0], ends[1], 31) + np.outer(1 - np.abs(along) ** roundness, [0, depth])


def _without(scene: Scene, cut: np.ndarray) -> Scene:
    return replace(scene, solid=scene.solid * (1 - cut), garment=scene.garment * (1 - cut))


def labelled_top(scene: Scene, label: Label) -> Top:
    opening = np.maximum(_above(scene, label.neckline), trace(scene.solid.shape, label.lining))
    return Top(scene, pair(label, "neck"), pair(label, "shoulder"), opening, "outerCuff.left" in label.points)


def _with_inside(scene: Scene, front: np.ndarray, back: np.ndarray) -> Scene:
    """The cloth above the front's edge made to look like the inside of the back, with its tape and maker's label."""
    opening, shape = _above(scene, front), scene.solid.shape
    inside, cloth = opening * scene.garment, mean_colour(scene.rgb, scene.garment)
    if chance(0.4):
        scene = dyed(scene, inside, any_colour() if chance(0.3) else cloth + (220 - cloth) * uniform(0.1, 0.5))
    rgb = scene.rgb
    if chance(0.6):
        corners = np.array([(-1, 0), (1, 0), (1, 1), (-1, 1)]) * [uniform(5, 20), uniform(6, 20)]
        rgb = blend(rgb, any_colour(), inside * trace(shape, corners + back[len(back) // 2] + [0, uniform(4, 14)]))
    if chance(0.4):
        width = uniform(2, 12)
        tape = np.maximum(trace(shape, front, width) * chance(0.6), trace(shape, back, 1.5 * width))
        rgb = blend(rgb, any_colour() if chance(0.6) else cloth * uniform(0.8, 1.15), 0.9 * tape * scene.garment)
    shade = uniform(0, 0.3) + uniform(0.3, 0.9) * quick_blur(1 - opening, uniform(1.5, 6))
    return replace(scene, rgb=lit(rgb, 1 - inside * shade))


def with_deeper_neck(top: Top, has_low_back: bool) -> Top:
    """Cutting the back leaves the old room behind, so such a top must be moved to another."""
    neck = top.neck + (top.shoulders - top.neck) * uniform(0, 0.55)
    depth = float(np.linalg.norm(top.shoulders[1] - top.shoulders[0])) * uniform(0.2, 0.55)
    front = _scoop(neck, depth, choice([1, 1.3, 2, 3, 6]))
    back = _scoop(neck, depth * (uniform(0.15, 0.9) if has_low_back else 0.05), uniform(2, 3))
    scene, opening = _with_inside(top.scene, front, back), _above(top.scene, front)
    if has_low_back:
        scene = _without(scene, _above(scene, back) * opening)
    return replace(top, scene=scene, neck=neck, opening=np.maximum(top.opening, opening))


def with_straps(top: Top, label: Label) -> Top:
    """Cut away from beside the neck to the armpits."""
    scene, width = top.scene, choice([uniform(3, 7), uniform(8, 30)])
    shoulders = top.neck + np.array([[-width, 0], [width, 0]])
    for strap, armpit, hem, edge in zip(
        shoulders, pair(label, "armpit"), pair(label, "hem"), (0, scene.size[0]), strict=True
    ):
        armhole = strap + (armpit - strap) * np.linspace(0, 1, 12)[:, None] ** [3, 1]
        beyond = [(hem[0], scene.size[1]), (edge, scene.size[1]), (edge, 0), (strap[0], 0)]
        scene = _without(scene, trace(scene.solid.shape, [*armhole, hem, *beyond]))
    return replace(top, scene=scene, shoulders=shoulders, has_sleeves=False)
