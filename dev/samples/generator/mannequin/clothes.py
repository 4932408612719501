"""A T-shirt, shorts and shoes, each the zero level of a distance field around the body."""

import cv2
import numpy as np
from scipy.ndimage import distance_transform_edt, gaussian_filter
from skimage.measure import marching_cubes

from ..studio.fields import Field, mix, ramp, rgb, swell, wave
from ..studio.wrinkles import crumple
from .body import Body, Surface


class Grid:
    def __init__(self, points: Field, margin: tuple[float, float, float], cell: float) -> None:
        self.corner, self.cell = points.min(0) - margin, cell
        axes = (np.arange(low, high, cell) for low, high in zip(self.corner, points.max(0) + margin, strict=True))
        self.x, self.y, self.z = np.meshgrid(*(axis.astype(np.float32) for axis in axes), indexing="ij")

    def hang(self, points: Field, taper: float) -> Field:
        """The distance to cloth that spans the points at each height and falls from there, narrowing by `taper`."""
        cells = (points - self.corner) / self.cell
        solid, ring = np.zeros(self.x.shape[::-1], np.uint8), np.zeros((0, 2))
        for level in reversed(range(len(solid))):
            ring = np.concatenate([ring, cells[abs(cells[:, 2] - level) < 0.6, :2]])
            if len(ring):
                ring = cv2.convexHull(ring.astype(np.float32)).reshape(-1, 2)
                cv2.fillConvexPoly(solid[level], (ring * 16).astype(np.int32), (1,), shift=4)
                ring += ((ring.min(0) + ring.max(0)) / 2 - ring) * taper * self.cell
        distance = distance_transform_edt(1 - solid.T) - distance_transform_edt(solid.T)
        return gaussian_filter(distance.astype(np.float32), 2.2) * self.cell

    def surface(self, distance: Field, colour: str) -> Surface:
        vertices, faces, _, _ = marching_cubes(gaussian_filter(distance, 0.6), 0)
        return Surface(vertices * self.cell + self.corner, faces, np.tile(rgb(colour), (len(vertices), 1)))


def _groove(distance: Field) -> Field:
    return 0.09 * np.exp(-((distance / 0.25) ** 2))


def t_shirt(body: Body) -> Surface:
    shoulder, elbow, neck = (body.joints[name] for name in ("upperarm01.L", "lowerarm01.L", "neck01"))
    hem = body.joints["root"][2] + 1
    torso = body.part("spine", "clavicle", "neck01", "pelvis", "root", "upperleg01")
    grid = Grid(torso[torso[:, 2] > hem], (13, 4, 2), 0.4)
    x, y, z = grid.x, grid.y, grid.z
    drop = ramp(z, shoulder[2] - 8, hem + 8)
    drape = 0.5 * swell(np.arctan2(x, -y * 1.4) * 7 + z / 30, z / 60, 5) + 0.8 * crumple(x * 1.3, z * 0.7, 6)
    trunk = grid.hang(torso, 0.006) - 0.5 - drop * 0.6 - (0.25 + 0.75 * drop) * np.logaddexp(drape * 3, -2) / 3

    axis = (elbow - shoulder) / np.linalg.norm(elbow - shoulder)
    along = (np.stack([abs(x), y, z], axis=-1) - shoulder) @ axis
    arms = body.part("shoulder", "upperarm")
    sleeves = np.minimum(*(grid.hang(arms[arms[:, 0] * side > 0], 0.16) for side in (1, -1)))
    sleeves -= 0.15 + ramp(along, -3, 14) * (0.5 + 0.4 * crumple(abs(x) * 1.5 + z, z + x, 8))
    sleeves = np.maximum(sleeves + _groove(along - 12.4), along - 14.5)

    neckline = 7.4 - np.hypot(x, (y - neck[1] + 0.8) * 0.95)
    neckline = np.minimum(neckline, z - neck[2] + 6.6 - 0.06 * x**2)
    cloth = -np.logaddexp(-trunk * 6, -sleeves * 6) / 6 + _groove(neckline + 1.6) + _groove(z - hem - 2.2)
    return grid.surface(np.maximum.reduce([cloth, neckline, hem - z + 0.4 * drape]), "#8e9ca4")


def shorts(body: Body) -> Surface:
    hips = body.joints["root"][2]
    points = body.part("pelvis", "root", "spine05", "upperleg")
    points = points[(points[:, 2] > hips - 26) & (points[:, 2] < hips + 5)]
    grid = Grid(points, (4, 4, 2), 0.36)
    x, z = grid.x, grid.z
    legs = np.minimum(*(grid.hang(points[points[:, 0] * side > 0], 0.012) for side in (1, -1)))
    ease = 0.3 + ramp(z, hips, hips - 16) * (0.6 + 0.6 * crumple(x * 1.3, z * 0.8, 11))
    cloth = legs - ease + _groove(x) + _groove(z - hips + 22.4)
    return grid.surface(np.maximum(cloth, hips - 25 - z + 0.05 * abs(x)), "#3a4150")


def shoe(body: Body, side: int) -> Surface:
    ankle, toe = (body.joints[name] * (side, 1, 1) for name in ("foot.L", "toe2-1.L"))
    points = body.part("foot", "toe", "lowerleg02")
    points = points[(points[:, 0] * side > 0) & (points[:, 2] < 13)]
    grid = Grid(points, (2.5, 2.5, 3), 0.18)

    def on_foot(x: Field, y: Field) -> tuple[Field, Field]:
        forward = ankle[1] - y
        return forward, abs(x - ankle[0] - (toe[0] - ankle[0]) * forward / (ankle[1] - toe[1]))

    def laces(forward: Field, aside: Field) -> Field:
        return ramp(wave(forward, 1.6), 0, 0.5) * ramp(aside, 1.9, 1.6) * ramp(abs(forward - 8), 4, 3.8)

    forward, aside = on_foot(grid.x, grid.y)
    upper = gaussian_filter(grid.hang(points, 0), 4) - 0.5 - 0.12 * ramp(grid.z, 2.7, 2.4) - 0.2 * laces(forward, aside)
    collar = 7.6 + 2.4 * ramp(forward, 0, 4)
    vertices, faces, colours = grid.surface(np.maximum.reduce([upper, -grid.z, grid.z - collar]), "#4b4f57")
    white = np.maximum(ramp(vertices[:, 2], 2.7, 2.5), laces(*on_foot(vertices[:, 0], vertices[:, 1])))
    return Surface(vertices, faces, mix(colours, rgb("#e9e6df"), white))
