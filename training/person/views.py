"""Makes a fresh training example: someone restyled, moved elsewhere and framed in one of the ways the server frames."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from common.backbone import CELL
from common.examples import Example
from common.images import read_rgb
from common.splits import Split, street_photos
from person import backdrops, dyes, restyle
from person.camera import Grid, expose, frame, put_on_page
from person.coverings import cover_head
from person.labels import LIFELESS, any_of
from person.scene import PORTRAITS, Scene, notes_of, random_unworn, read_scene

FIGURE, OUTFIT, HALF, GLANCE, CLOSE_UP = Grid(54, 26), Grid(36, 19), Grid(29, 25), Grid(20, 14), Grid(18, 18)
# How often each is made.
SHARES = {FIGURE: 0.24, OUTFIT: 0.23, HALF: 0.28, GLANCE: 0.09, CLOSE_UP: 0.16}
PORTRAIT_SHARE = 0.24
# Shares of the figure's height: the bust, then what shops show, with and without the head.
SPANS = [(-0.04, 0.38), (-0.04, 0.42), (-0.03, 0.5), (-0.03, 0.62)]
SPANS += [(0.1, 0.46), (0.11, 0.58), (0.12, 0.9), (0.36, 1.03), (0.33, 0.75), (0.68, 1.03)]
# For each category of unworn garment, the shares of the photo's height between which it surely lies.
SURELY_CLOTH = dict.fromkeys(("top", "top|outer", "outer", "dress"), (0.36, 0.68)) | {"bottom": (0.3, 0.4)}


@cache
def mended_photos(split: Split) -> list[Path]:
    return [photo for photo in street_photos(split) if notes_of(photo).exists()]


@cache
def _portraits() -> list[Path]:
    return sorted(PORTRAITS.glob("*.webp"))


def _pick(photos: list[Path], rng: Generator) -> tuple[Scene, np.ndarray]:
    return read_scene(photos[rng.integers(len(photos))])


def _stranger(rng: Generator) -> Scene:
    return _pick(mended_photos("train"), rng)[0]


def _recolour(scene: Scene, rng: Generator) -> Scene:
    if (draw := rng.random()) < 0.28:
        scene = (restyle.darken_skin if draw < 0.25 else restyle.make_mannequin)(scene, rng)
    if rng.random() < 0.12:
        scene = dyes.dye_hair(scene, rng)
    if (draw := rng.random()) < 0.55:
        scene = (dyes.dye_alike if draw < 0.2 else dyes.dye_pieces)(scene, rng)
    if rng.random() < 0.08:
        scene = dyes.add_tights(scene, rng)
    return dyes.print_picture(scene, _stranger(rng), rng) if rng.random() < 0.04 else scene


def _relocate(scene: Scene, studio_share: float, rng: Generator) -> Scene:
    if rng.random() < studio_share:
        return backdrops.move_to_studio(scene, rng)
    if (draw := rng.random()) < 0.18:
        return backdrops.move_indoors(scene, rng)
    if draw < 0.36:
        return backdrops.move_into_clutter(scene, _stranger(rng), rng)
    return backdrops.move_to_street(scene, _stranger(rng), rng) if draw < 0.48 else scene


def frame_span(scene: Scene, grid: Grid, span: np.ndarray, rng: Generator | None = None) -> Scene:
    """Between two shares of the figure's height. With `rng`, off-centre, tilted and at times of a larger build."""
    left, top, width, height = scene.figure
    centre, length = np.array([left + width / 2, top + span.mean() * height]), np.ptp(span) * height
    if rng is None:
        return frame(scene, grid, centre, length)
    centre[0] += rng.normal(0, 0.025) * length
    return frame(scene, grid, centre, length, 0.7 * rng.random() ** 2.5 - 0.05, rng.normal(0, 0.045))


def _hand(rng: Generator) -> Scene:
    scene, hands = _pick(mended_photos("train"), rng)
    if len(hands) == 0:
        return _hand(rng)
    hand, span = rng.choice(hands), rng.uniform(0.125, 0.18)
    if has_phone := rng.random() < 0.12:
        scene = restyle.hold_phone(scene, hand, rng)
    side = span * scene.figure.height
    scene = frame(scene, CLOSE_UP, hand + rng.normal(0, 0.07 * side, 2), side, rng.uniform(0, 0.2), rng.normal(0, 0.2))
    if rng.random() < 0.3:
        scene = restyle.darken_skin(Scene(scene.rgb.clip(0), scene.labels), rng)
    if is_on_cloth := rng.random() < 0.45:
        if not has_phone and rng.random() < 0.35:
            scene = restyle.spread_fingers(scene, len(scene.labels) / span, rng)
        scene = backdrops.lay_on_cloth(scene, rng)
    elif rng.random() < 0.3:
        scene = dyes.dye_pieces(scene, rng)
    turns = int(rng.integers(4)) if is_on_cloth or rng.random() < 0.25 else 0
    return Scene(np.rot90(scene.rgb, turns).copy(), np.rot90(scene.labels, turns))


def _unworn(grid: Grid, rng: Generator) -> Scene:
    """Floors and hangers are not skin. The garment's middle is named, or any plain cloth could pass for background."""
    photo, height, width = random_unworn(rng, tuple(SURELY_CLOTH)), grid.rows * CELL, grid.columns * CELL
    labels = np.full((height, width), LIFELESS)
    top, bottom = (int(share * height) for share in SURELY_CLOTH[photo.category])
    labels[top:bottom, int(0.37 * width) : int(0.63 * width)] = any_of(photo.category.split("|"))
    return Scene(cv2.resize(read_rgb(photo.path), (width, height)).astype(np.float32), labels)


def _portrait(grid: Grid, rng: Generator) -> Scene:
    scene = _recolour(_pick(_portraits(), rng)[0], rng)
    if grid != GLANCE and scene.figure.width > 0.58 * scene.figure.height:
        grid = HALF
    scene = _relocate(scene, 0.3, rng) if rng.random() < 0.5 else scene
    _, top, _, height = scene.figure
    span = np.array([0, 1]) + np.array([1, -1]) * (rng.random(2) ** 3 * (0.3 if grid == HALF else 0.1) - 0.06)
    return frame_span(scene, grid, span.clip(-top / height, (len(scene.labels) - top) / height), rng)


def _street(grid: Grid, rng: Generator) -> Scene:
    scene, hands = _pick(mended_photos("train"), rng)
    scene = _recolour(scene, rng)
    if rng.random() < 0.12:
        scene = cover_head(scene, scene.figure.height, rng)
    for hand in sorted(hands, key=lambda hand: hand[1])[:1]:
        if rng.random() < (0.55 if hand[1] < scene.figure.top + 0.42 * scene.figure.height else 0.05):
            scene = restyle.hold_phone(scene, hand, rng)
    scene = _relocate(scene, 0.35 if grid == HALF else 0.1, rng)
    if rng.random() < 0.1:
        scene = backdrops.add_bystander(scene, _stranger(rng), rng)
    if grid == HALF:
        return frame_span(scene, grid, SPANS[rng.integers(len(SPANS))] + rng.normal(0, 0.025, 2), rng)
    if grid == GLANCE and rng.random() < 0.4:
        return frame_span(put_on_page(scene, rng), grid, rng.uniform([-0.5, 1], [0, 1.6]), rng)
    margin = 0.15 if grid == GLANCE else 0.07
    return frame_span(scene, grid, rng.uniform([-margin, 1], [0, 1 + margin]), rng)


def make_example(rng: Generator) -> Example:
    grid = list(SHARES)[rng.choice(len(SHARES), p=list(SHARES.values()))]
    if grid == CLOSE_UP:
        view = _hand(rng)
    elif rng.random() < {GLANCE: 0.2, HALF: 0.05}.get(grid, 0):
        view = _unworn(grid, rng)
    else:
        view = (_portrait if rng.random() < PORTRAIT_SHARE else _street)(grid, rng)
    return {"pixels": expose(view.rgb, rng), "labels": view.labels.view(np.int16)}
