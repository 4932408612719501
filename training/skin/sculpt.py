"""Draws a solid that is given by its distance field, in centimetres, as the maps that painted skin is lit from."""

from collections.abc import Callable
from functools import reduce

import numpy as np

Field = Callable[[np.ndarray], np.ndarray]

# In centimetres: where rays start, the step for a slope, and how far out the light that a place misses is looked for.
CAMERA, NUDGE, SHELTER = 9.0, 0.06, (0.3, 0.7, 1.4, 2.4)
MARCH_STEPS = 36


def cone(points: np.ndarray, start: np.ndarray, end: np.ndarray, radii: tuple[float, float]) -> np.ndarray:
    """The distance to a rod that tapers between two round ends."""
    run = end - start
    along = ((points - start) @ run / (run @ run)).clip(0, 1)
    gaps: np.ndarray = np.linalg.norm(points - start - along[:, None] * run, axis=1) - np.interp(along, (0, 1), radii)
    return gaps


def melt(distances: list[np.ndarray], reach: float) -> np.ndarray:
    """Joins solids, and fills the creases between them up to `reach`."""

    def join(one: np.ndarray, other: np.ndarray) -> np.ndarray:
        joined: np.ndarray = np.minimum(one, other) - (reach - abs(one - other)).clip(0) ** 2 / (4 * reach)
        return joined

    return reduce(join, distances)


def trace(field: Field, plane: np.ndarray, to_camera: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    """For rays through the points of a plane: where each comes nearest to the solid, and by how much it misses."""
    points = plane + CAMERA * to_camera
    nearest, missed = points.copy(), np.full(len(points), np.inf)
    for _ in range(MARCH_STEPS):
        gaps = field(points)
        nearest[gaps < missed] = points[gaps < missed]
        missed = np.minimum(missed, gaps)
        points = points - gaps[:, None] * to_camera
    return nearest, missed


def normals_at(field: Field, points: np.ndarray) -> np.ndarray:
    slopes = np.column_stack([field(points + nudge) - field(points - nudge) for nudge in NUDGE * np.eye(3)])
    normals: np.ndarray = slopes / np.linalg.norm(slopes, axis=1, keepdims=True)
    return normals


def openness_at(field: Field, points: np.ndarray, normals: np.ndarray) -> np.ndarray:
    """From 0 at the bottom of a crease to 1 where nothing is near."""
    shares: np.ndarray = np.mean([field(points + reach * normals) / reach for reach in SHELTER], axis=0)
    return shares.clip(0, 1)
