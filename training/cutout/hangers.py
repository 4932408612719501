"""Puts a flat garment on a drawn hanger, which shows through its neckline and any sheer cloth, or on a dummy."""

from dataclasses import replace
from random import choice, uniform

import cv2
import numpy as np

from anatomy.labels import Label
from common.masks import shrink
from common.paint import blend, blur, lit, mean_colour, quick_blur
from cutout.compose import any_colour, as_clutter, as_cover, chance, clouds, isolated, paste, redyed
from cutout.hanger_shapes import Hanger, arc, both_sides, draw_arms, draw_clips
from cutout.labelled import labelled_scene
from cutout.necklines import Top, labelled_top, pair, with_deeper_neck, with_straps
from cutout.rooms import backdrop, room_around
from cutout.scene import Scene

# In pixels: room for the hook above a garment that is moved to another room.
HEADROOM = 50
# In levels: a hanger that changes sheer cloth by less than this is not worth painting over.
SHOWING = 14


def _with_headroom(label: Label) -> tuple[Scene, Label]:
    scene, shift = labelled_scene(label.photo_path), np.array([0, HEADROOM])
    piece = isolated(redyed(scene) if chance(0.3) else scene)
    points = {name: point + shift for name, point in label.points.items()}
    return (
        piece.changed(lambda layer: cv2.copyMakeBorder(layer, HEADROOM, 0, 0, 0, cv2.BORDER_CONSTANT)),
        replace(label, points=points, neckline=label.neckline + shift, lining=label.lining + shift),
    )


def _moved(piece: Scene) -> Scene:
    scene = backdrop(piece.size) if chance(0.15) else room_around(piece)
    paste(scene, piece, uniform(0.1, 0.7))
    return scene


def any_top(label: Label) -> Top:
    """The labelled top, often recut, in its own room or another."""
    is_recut = not label.has_collar and chance(0.55)
    if chance(0.4):
        top = labelled_top(labelled_scene(label.photo_path), label)
        return with_deeper_neck(top, has_low_back=False) if is_recut else top
    piece, label = _with_headroom(label)
    top = labelled_top(piece, label)
    if is_recut:
        is_strappy = chance(0.35)
        top = with_deeper_neck(top, has_low_back=is_strappy or chance(0.6))
        top = with_straps(top, label) if is_strappy else top
    return replace(top, scene=_moved(top.scene))


def _hanger_under(top: Top) -> Scene:
    """A whole hanger, at the height where the sides of the neck rest on its arms."""
    to_tip = (top.shoulders[1] - top.shoulders[0]) / 2 * (uniform(0.88, 1) if top.has_sleeves else uniform(1, 1.6))
    half, middle = float(np.linalg.norm(to_tip)), top.neck.mean(0)
    # It is drawn halfway down the picture, where none of it is cut off.
    hanger = Hanger(top.scene.size, np.array([middle[0] + half * uniform(-0.06, 0.06), top.scene.size[1] / 2]), to_tip)
    if chance(0.12):
        hanger.colour = mean_colour(top.scene.rgb, top.scene.garment) * uniform(0.6, 1.3) + np.random.randn(3) * 8
    draw_arms(hanger, max(0.2, (top.shoulders.mean(0) - middle)[1] / half + uniform(0.05, 0.22)))
    arms = (hanger.scene.solid[:, top.neck[:, 0].astype(int).clip(0, top.scene.size[0] - 1)] > 0.2).argmax(0)
    rise = round(np.mean(top.neck[:, 1] - arms) + half * uniform(-0.04, 0.07))
    matrix = np.array([[1.0, 0, 0], [0, 1, rise]])
    return hanger.scene.changed(lambda layer: cv2.warpAffine(layer, matrix, top.scene.size, flags=cv2.INTER_NEAREST))


def _sheerness(top: Top) -> np.ndarray:
    """How much shows through a yoke of net or lace. Its hems are double, and hide more."""
    (width, height), span = top.scene.size, float(np.linalg.norm(top.shoulders[1] - top.shoulders[0]))
    sweetheart = choice([0, 0.1]) * np.abs(np.sin((np.arange(width) - top.neck[:, 0].mean()) * 6 / span))
    seam = top.shoulders[:, 1].mean() + span * (choice([uniform(0.2, 0.55)] * 3 + [9]) - sweetheart)
    yoke = (np.arange(height)[:, None] < seam) & shrink(top.scene.garment > 0.5, choice([1, 2, 3, 5]))
    sheerness = blur(yoke.astype(np.float32), 0.7) * uniform(0.25, 0.75)
    if chance(0.5):
        return sheerness * (1 + 0.12 * clouds((width, height), 40, 6))
    motif = choice([2, 3, 5, 8])
    holes = np.abs(clouds((width, height), width // motif, height // motif)) - uniform(0.2, 0.7)
    return np.minimum(1.4 * sheerness, 0.9) * np.clip(0.5 + motif * holes, 0.1, 1)


def _show_through(top: Top, hanger: Scene) -> None:
    scene, sheerness = top.scene, _sheerness(top)
    wall = mean_colour(scene.rgb, (quick_blur(sheerness, 16) > 0.01) * (1 - scene.garment)) * uniform(0.7, 1)
    behind = blend(lit(wall, 1 + 0.06 * clouds(scene.size, 12, 12)), hanger.rgb, hanger.solid)
    scene.rgb = blend(scene.rgb, behind, sheerness)
    contrast = np.abs(mean_colour(hanger.rgb, hanger.solid) - wall).max()
    scene.cover = hanger.solid * scene.garment * (contrast * blur(sheerness, 3) > SHOWING)


def on_hanger(label: Label) -> Scene:
    top = any_top(label)
    scene, hanger = top.scene, _hanger_under(top)
    if not label.has_collar and chance(0.25):
        _show_through(top, hanger)
    # Cloth rests on the arms, so nothing of them may show above the shoulders.
    columns = np.arange(scene.size[0])
    is_beside = ((columns < top.shoulders[0, 0]) | (columns > top.shoulders[1, 0])) & (not top.has_sleeves)
    is_free = np.maximum.accumulate(scene.garment > 0.5) | is_beside
    hanger.solid *= np.maximum(top.opening, (1 - scene.garment) * is_free)
    # Clear plastic is to be painted over as wholly as wood.
    paste(scene, replace(as_cover(hanger), cover=np.minimum(2.5 * hanger.solid, 1)), uniform(0.05, 0.5))
    return scene


def on_clips(label: Label) -> Scene:
    scene = labelled_scene(label.photo_path)
    if chance(0.5):
        piece, label = _with_headroom(label)
        scene = _moved(piece)
    left, right = pair(label, "waist")
    to_tip, lift = (right - left) / 2 * 1.15, uniform(0.03, 0.16)
    hanger = Hanger(scene.size, (left + right) / 2 - np.array([0, lift * np.linalg.norm(to_tip)]), to_tip)
    draw_clips(hanger, lift, scene.garment)
    paste(scene, as_cover(hanger.scene), uniform(0.1, 0.5))
    return scene


def on_dummy(label: Label) -> Scene:
    """A shop dummy's neck fills the neckline, and its pole shows below the hem."""
    top = any_top(label)
    dummy = Hanger(top.scene.size, top.neck.mean(0), (top.shoulders[1] - top.shoulders[0]) / 2)
    colour = choice([dummy.colour, np.array([228, 212, 188]) * uniform(0.75, 1.1)])
    neck, height, stand = uniform(0.24, 0.32), uniform(0.3, 0.55), choice([dummy.metal, any_colour()])
    dummy.draw(stand, uniform(0.08, 0.16), [(0, -height - choice([0, 0.2])), (0, 9)])
    side = [(neck * 0.9, -height), (neck, -0.12), (neck + 0.12, 0), (0.9, 0.3), (0.7, 1), (0.6, 2)]
    dummy.draw(colour, 0, both_sides(side))
    dummy.draw(choice([colour, stand]), 0, arc(0, -height, neck * 0.92, 0.06))
    dummy.scene.solid *= np.maximum(top.opening, 1 - top.scene.garment)
    paste(top.scene, as_clutter(dummy.scene))
    return top.scene


def with_drawstring(label: Label) -> Scene:
    """A cord at the waist or the neck looks much like a hanger, and must stay."""
    scene = labelled_scene(label.photo_path)
    knot = label.points["waistFront"] if "waistFront" in label.points else label.neckline[len(label.neckline) // 2]
    cord = Hanger(scene.size, knot + np.array([0, 8]), np.array([100, 0]))
    colour, width = np.full(3, uniform(190, 250)) if chance(0.6) else any_colour(), uniform(0.03, 0.06)
    for side in (-1, 1):
        headings = side * uniform(0, 1) + np.cumsum(np.random.randn(14) * 0.25 - side * 0.04)
        cord.draw(colour, width, np.cumsum(np.stack([np.sin(headings), np.cos(headings)], 1), 0) * uniform(0.03, 0.08))
        if chance(0.4):
            cord.draw(colour, width, arc(side * 0.1, 0.05, 0.1, uniform(0.03, 0.09)))
    paste(scene, Scene.of(cord.scene.rgb, cord.scene.solid * scene.garment), uniform(0.1, 0.4))
    return scene
