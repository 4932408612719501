"""Outlines as dense polylines. x runs right from the piece's middle, and y down from its top."""

import numpy as np
from scipy.interpolate import CubicSpline

from .fields import Field

Path = Field
Point = tuple[float, float]

SPACING = 0.12


def _end_condition(end: Field, step: Field) -> tuple[int, Point]:
    """A line that meets the middle at a shallow angle meets it level, so that its mirror image joins with no kink."""
    is_level = end[0] == 0 and abs(step[1]) < 0.5 * abs(step[0])
    return (1, (np.sign(step[0]), 0)) if is_level else (2, (0, 0))


def spline(*points: Point) -> Path:
    knots = np.array(points, float)
    lengths = distances(knots)
    steps = np.linspace(0, lengths[-1], int(lengths[-1] / SPACING) + 2)
    ends = (_end_condition(knots[0], knots[1] - knots[0]), _end_condition(knots[-1], knots[-1] - knots[-2]))
    return CubicSpline(lengths, knots, bc_type=ends)(steps)


def curve(text: str) -> Path:
    """A smooth line through "x,y x,y ...". A "|" after a point makes that point a corner."""
    runs: list[Path] = []
    for run in text.split("|"):
        points = [(float(x), float(y)) for x, y in (pair.split(",") for pair in run.split())]
        runs.append(spline(*([runs[-1][-1]] if runs else []), *points))
    return join(*runs)


def join(*paths: Path) -> Path:
    points = np.concatenate(paths)
    return points[np.diff(distances(points), prepend=-1) > 1e-6]


def distances(path: Path) -> Field:
    return np.concatenate([[0], np.cumsum(np.linalg.norm(np.diff(path, axis=0), axis=1))])


def tangents(path: Path) -> Field:
    steps = np.gradient(path, axis=0)
    return steps / np.maximum(np.linalg.norm(steps, axis=1, keepdims=True), 1e-9)


def offset(path: Path, distance: float) -> Path:
    """A parallel line. A positive distance is below a line that runs to the right."""
    return path + tangents(path)[:, ::-1] * (-distance, distance)


def inset(outline: Path, distance: float) -> Path:
    x, y = outline.T
    return offset(outline, distance * np.sign(x @ np.roll(y, -1) - y @ np.roll(x, -1)))


def mirror(path: Path) -> Path:
    return path * (-1, 1)


def both(path: Path) -> tuple[Path, Path]:
    return path, mirror(path)


def symmetric(half: Path) -> Path:
    """The whole of a line whose right half starts in the middle."""
    return join(mirror(half)[::-1], half)


def ellipse(centre: Point, across: float, down: float) -> Path:
    angles = np.linspace(0, 2 * np.pi, 240)
    return np.stack([np.cos(angles) * across, np.sin(angles) * down], axis=1) + centre


def box(left: float, top: float, right: float, bottom: float) -> Path:
    return curve(f"{left},{top} {right},{top} | {right},{bottom} | {left},{bottom} | {left},{top}")
