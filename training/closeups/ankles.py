"""What a reading confuses around the ankles, put on with exact labels: tights and socks."""

import numpy as np
from numpy.random import Generator

from closeups.crops import ANKLES, TALL
from common.masks import grow
from common.paint import blend, blur, lit, mean_colour
from person.dyes import dye, random_dye
from person.labels import BOTTOM, SHOES, SKIN, surely
from person.scene import Scene, ripples


def add_tights(scene: Scene, rng: Generator) -> Scene:
    """Down into the shoes. Sheer ones are greyer than any skin, and darkest where the leg turns away."""
    legs, rgb = surely(scene.labels, SKIN), scene.rgb.copy()
    if rng.random() < 0.45:
        grey = blend(rgb, lit(np.ones(3), rgb[..., 1]), np.full(legs.shape, rng.uniform(0.45, 0.8)))
        sheer = lit(grey, rng.uniform(0.2, 0.42) * blur(legs, 7) ** 2) + 10
        rgb = blend(rgb, sheer, blur(grow(legs, 1), 1))
    else:
        shoes = mean_colour(rgb, scene.labels == SHOES)
        colour = rng.choice([np.sort(shoes), np.sort(random_dye(rng)), np.full(3, rng.uniform(12, 40))])
        dye(rgb, grow(legs, 1), colour, rng.uniform(0.5, 1.1))
    # Under trousers, tights cannot be told from socks.
    is_long = legs[: len(legs) // 4].any()
    return Scene(rgb, np.where(legs, BOTTOM if is_long else BOTTOM | SHOES, scene.labels))


def add_socks(scene: Scene, pose: np.ndarray, rng: Generator) -> Scene:
    rows, columns = np.indices(scene.labels.shape, np.float32)
    ankles = pose[ANKLES][np.argsort(pose[ANKLES, 0])]
    level = np.where(columns < ankles[:, 0].mean(), *ankles[:, 1]) - rng.uniform(0, 0.07) * TALL
    socks = surely(scene.labels, SKIN) & (rows > level + 2 * ripples(rows.shape, 4, 16, rng))
    knit = 1 + rng.uniform(0, 0.08) * np.sin(1.5 * columns) + 0.07 * ripples(rows.shape, 60, 16, rng)
    rgb = scene.rgb.copy()
    dye(rgb, grow(socks, 1), lit(random_dye(rng), knit), 0.7)
    return Scene(rgb, np.where(socks, SHOES, scene.labels))
