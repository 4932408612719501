"""Pictures of Google's Scanned Objects, whose point of view is known: shoes, hats, bags, gloves and household goods."""

from functools import lru_cache

import cv2
import numpy as np
from PIL import Image
from scipy.spatial.transform import Rotation

from common.paths import WORK

# Positions in metres, normals and colours of points.
Surface = tuple[np.ndarray, np.ndarray, np.ndarray]

FOLDER = WORK / "facts" / "scans"
SIDE = 224
POINTS = 250_000

# In degrees: how far the camera is round from the toes, and how far above the floor.
CAMERAS = {
    "front": ((-20, 20), (5, 32)),
    "above": ((-40, 40), (55, 90)),
    "side": ((50, 100), (0, 35)),
    "standing": ((0, 80), (25, 65)),
}


@lru_cache(1)
def surface_of(name: str) -> Surface:
    """Points spread over the scan. Its lower end, a shoe's toe, points to -y."""
    lines = [line.replace("/", " ").split() for line in (FOLDER / name / "model.obj").read_text().splitlines() if line]
    vertices, uvs, faces = (np.array([line[1:] for line in lines if line[0] == tag], float) for tag in ("v", "vt", "f"))
    vertices[:, :2] -= vertices[:, :2].mean(0)
    vertices[:, :2] = vertices[:, :2] @ np.linalg.eigh(np.cov(vertices[:, :2].T))[1]
    vertices[:, 1] *= np.sign(np.cov(vertices[:, 1], vertices[:, 2])[0, 1])
    corners = np.dstack([vertices[faces[:, ::2].astype(int) - 1], uvs[faces[:, 1::2].astype(int) - 1]])
    normals = np.cross(corners[:, 1, :3] - corners[:, 0, :3], corners[:, 2, :3] - corners[:, 0, :3])
    areas = np.linalg.norm(normals, axis=1)
    random = np.random.default_rng(0)
    chosen = np.repeat(np.arange(len(areas)), random.multinomial(POINTS, areas / areas.sum()))
    points = np.einsum("nc,ncv->nv", random.dirichlet(np.ones(3), POINTS), corners[chosen])
    texture = np.array(Image.open(FOLDER / name / "texture.png").convert("RGB").reduce(2))[::-1]
    columns, rows = (points[:, 3:].clip(0, 0.9999) * texture.shape[1::-1]).astype(int).T
    return points[:, :3], normals[chosen] / areas[chosen, None], texture[rows, columns]


def render(surface: Surface, view: str, as_pair: bool, random: np.random.Generator) -> Image.Image:
    points, normals, colours = surface
    colours = colours * (0.65 + 0.45 * np.abs(normals @ [0.3, -0.6, 0.74]))[:, None]
    if as_pair:
        points = points + np.array([np.ptp(points[:, 0]) * random.uniform(0.52, 0.75), 0, 0])
        points, colours = np.concatenate([points, points * [-1, 1, 1]]), np.concatenate([colours, colours])
    around, above = (random.uniform(*limits) for limits in CAMERAS[view])
    seen = Rotation.from_euler("zx", [around * random.choice([-1, 1]), above], degrees=True).apply(points)
    flat = seen[:, ::2] - seen[:, ::2].min(0)
    columns, rows = (flat / flat.max() * (SIDE - 1)).astype(int).T
    nearest = np.full((SIDE, SIDE), np.inf)
    np.minimum.at(nearest.ravel(), rows * SIDE + columns, seen[:, 1])
    shown = seen[:, 1] == nearest[rows, columns]
    picture = np.zeros((SIDE, SIDE, 4), np.uint8)
    picture[rows[shown], columns[shown], :3] = colours[shown].clip(0, 255)
    picture[rows, columns, 3] = 255
    return Image.fromarray(cv2.medianBlur(picture[::-1], 3))
