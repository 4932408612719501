"""Makes the cuts and poses that few photos show out of those that many do."""

from collections.abc import Callable

import cv2
import numpy as np
from numpy.random import Generator
from scipy.interpolate import RBFInterpolator

from anatomy.labels import SIDES, SLEEVE, fill, run_of
from anatomy.piece import ALPHA, LAYER, PARTS, Piece
from common.masks import trace

# Pixels of room round a piece for a limb to swing into.
ROOM = 72
# A labelled shoulder this many pixels above the cloth belongs to a strap that the cutout lost.
LOST_STRAP = 12


def mirrored_name(name: str) -> str:
    part, _, side = name.partition(".")
    return f"{part}.{SIDES[side == 'left']}" if side else name


MIRRORED_LAYERS = [*range(ALPHA + 1), *(LAYER[mirrored_name(part)] for part in PARTS)]


def mirror(piece: Piece) -> Piece:
    width = piece.layers.shape[1]
    points = {mirrored_name(name): np.array([width - x, y]) for name, (x, y) in piece.points.items()}
    return Piece(np.ascontiguousarray(piece.layers[:, ::-1][..., MIRRORED_LAYERS]), points)


def resample(layers: np.ndarray, source_of: Callable[[np.ndarray], np.ndarray], size: tuple[int, int]) -> np.ndarray:
    """Warps by a smooth map from new points to old ones, which is worked out on a coarse grid."""
    cells = 32
    grid = np.stack(np.meshgrid(*((np.arange(cells) + 0.5) * side / cells for side in size)), -1)
    sources = cv2.resize(source_of(grid.reshape(-1, 2)).reshape(grid.shape).astype(np.float32), size) - 0.5
    across, down = cv2.split(sources)
    return cv2.merge([cv2.remap(layer, across, down, cv2.INTER_LINEAR) for layer in cv2.split(layers)])


def _without(piece: Piece, *parts: str) -> Piece:
    layers = piece.layers.copy()
    for part in parts:
        layers[..., ALPHA] *= layers[..., LAYER[part]] < 128
        layers[..., LAYER[part]] *= part == "inside"
    lost = {part.replace("sleeve", name) for part in parts for name in SLEEVE[1:-1]}
    return Piece(layers, {name: point for name, point in piece.points.items() if name not in lost})


def _lay_over(under: np.ndarray, over: np.ndarray, shadow: np.ndarray) -> np.ndarray:
    shaded = under.copy()
    shaded[..., :ALPHA] = under[..., :ALPHA] * (1 - shadow * cv2.blur(over[..., ALPHA], (9, 9)) / 255)[..., None]
    is_over = (over[..., ALPHA] > 200) | (over[..., ALPHA] > under[..., ALPHA])
    laid = cv2.copyTo(over, is_over.astype(np.uint8), shaded)
    laid[..., ALPHA] = cv2.add(over[..., ALPHA], under[..., ALPHA])
    return laid


def _turned(points: np.ndarray, pivot: np.ndarray, angle: float) -> np.ndarray:
    return (points - pivot) @ np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]]) + pivot


def _move_part(piece: Piece, part: str, old: np.ndarray, new: np.ndarray, random: Generator) -> np.ndarray:
    """Bends a limb whose outline, from one end of its seam round to the other, goes from `old` to `new`."""
    limb = piece.layers.copy()
    limb[..., ALPHA] *= cv2.dilate(limb[..., LAYER[part]], np.ones((5, 5))) > 127
    seam = np.linspace(old[0], old[-1], 5)[1:-1]
    height, width = limb.shape[:2]
    limb = resample(limb, RBFInterpolator(np.vstack([new, seam]), np.vstack([old, seam]), smoothing=1), (width, height))
    rest = _without(piece, part).layers
    shadow = random.uniform(0.3, 1) * ((np.arange(height, dtype=np.float32) - old[-1, 1]) / 30).clip(0, 1)[:, None]
    return _lay_over(rest, limb, shadow)


def swing_sleeves(piece: Piece, random: Generator) -> Piece:
    """Lays the sleeves down along the body or over it, or now and then straight out."""
    points = {name: point + ROOM for name, point in piece.points.items()}
    piece = Piece(np.pad(piece.layers, ((ROOM, ROOM), (ROOM, ROOM), (0, 0))), points)
    spread = random.uniform(0.7, 1.3) if random.random() < 0.15 else random.uniform(0, 0.3)
    bend = random.uniform(0.3, 1.4) if random.random() < 0.45 else random.uniform(0, 0.25)
    for side, outward in zip(SIDES, (-1, 1), strict=True):
        old = run_of(points, SLEEVE, side)
        new, root = old.copy(), old[[0, 5]].mean(0)
        new[1:5] = _turned(old[1:5], root, outward * spread - np.arctan2(*(old[[1, 4]].mean(0) - root)))
        elbow = new[[1, 4]].mean(0)
        heading = outward * (spread - bend) + random.normal(0, 0.05)
        new[2:4] = _turned(new[2:4], elbow, heading - np.arctan2(*(new[2:4].mean(0) - elbow)))
        moved = {f"{name}.{side}": point for name, point in zip(SLEEVE, new, strict=True)}
        piece = Piece(_move_part(piece, f"sleeve.{side}", old, new, random), piece.points | moved)
    return piece


def close_legs(piece: Piece, random: Generator) -> Piece:
    points = dict(piece.points)
    gap = (points["innerHem.right"] - points["innerHem.left"]) * random.uniform(0.45, 0.6)
    for side, shift in zip(SIDES, (gap, -gap), strict=True):
        waist, outer_hem, inner_hem = run_of(points, ("waist", "outerHem", "innerHem"), side)
        crotch = points["crotch"]
        old = np.array([points["waistFront"], *np.linspace(waist, outer_hem, 6), *np.linspace(inner_hem, crotch, 5)])
        new = old + np.outer(((old[:, 1] - crotch[1]) / (inner_hem[1] - crotch[1])).clip(0, 1) ** 0.5, shift)
        points |= {f"outerHem.{side}": new[6], f"innerHem.{side}": new[7]}
        piece = Piece(_move_part(piece, f"leg.{side}", old, new, random), points)
    return piece


def fold_in_half(piece: Piece) -> Piece:
    """One half of a pair of trousers, which is then both of its legs."""
    layers = _without(piece, "leg.right").layers
    layers[..., LAYER["leg.right"]] = layers[..., LAYER["leg.left"]]
    names = {"waist.left": "waist.left", "waist.right": "waistFront"}
    names |= {"outerHem.left": "outerHem.left", "outerHem.right": "innerHem.left"}
    points = {new: piece.points[old] for new, old in names.items()}
    top = points["waistFront"] = (points["waist.left"] + points["waist.right"]) / 2
    fall = (points["outerHem.left"] + points["outerHem.right"]) / 2 - top

    def slant(places: np.ndarray) -> np.ndarray:
        return (places[..., 1:] - top[1]) * (fall[0] / fall[1], 0)

    upright = resample(layers, lambda places: places + slant(places), (layers.shape[1], layers.shape[0]))
    return Piece(upright, {name: point - slant(point) for name, point in points.items()})


def cut_strapless(piece: Piece, random: Generator) -> Piece:
    """Cuts a dress across the bust, in anything from a straight line to a sweetheart."""
    piece = _without(piece, "sleeve.left", "sleeve.right", "inside")
    left, right = piece.points["armpit.left"], piece.points["armpit.right"]
    up = (right - left)[::-1] * (1, -1)
    shares = np.linspace(-0.5, 1.5, 41)[:, None]
    cups = np.abs(np.sin(2 * np.pi * shares.clip(0, 1))) ** 0.7
    edge = left + shares * (right - left) + up * (0.02 + random.uniform(0, 0.15) * cups)
    piece.layers[fill(piece.layers.shape[:2], [np.array([*edge, edge[-1] + 3 * up, edge[0] + 3 * up])])] = 0
    tops = {"shoulder.left": edge[13], "neck.left": edge[15], "neck.right": edge[25], "shoulder.right": edge[27]}
    return Piece(piece.layers, piece.points | tops)


def _settle_straps(piece: Piece, random: Generator) -> Piece:
    """A cutout often loses thin straps. Draws them back, or else moves their landmarks down onto the cloth."""
    layers, points = piece.layers.copy(), dict(piece.points)
    luck = random.random()
    cloth = np.argwhere(layers[..., ALPHA] > 250)[:, ::-1]
    for side in SIDES:
        top = points[f"shoulder.{side}"]
        foot = cloth[np.linalg.norm(cloth - top, axis=1).argmin()]
        if foot[1] - top[1] < LOST_STRAP:
            continue
        if luck < 0.35:
            top = foot
        else:
            layers[trace(layers.shape, [foot, top], 4) > 0.5] = (
                *layers[foot[1], foot[0], :ALPHA],
                255,
                *(0 for _ in PARTS),
            )
        points[f"shoulder.{side}"] = points[f"neck.{side}"] = top
    return Piece(layers, points)


def _has_free_sleeves(piece: Piece) -> bool:
    """Whether both sleeves lie clear of the body, so that moving them leaves no hole in it."""
    if any(f"innerCuff.{side}" not in piece.points for side in SIDES):
        return False
    runs = [run_of(piece.points, ("armpit", "hem", "innerCuff"), side) for side in SIDES]
    return all(
        outward * (np.arctan2(*(cuff - armpit)) - np.arctan2(*(hem - armpit))) > 0.08
        for outward, (armpit, hem, cuff) in zip((-1, 1), runs, strict=True)
    )


def _length(piece: Piece, start: str, end: str) -> float:
    return float(np.linalg.norm(piece.points[start] - piece.points[end]))


def alter(piece: Piece, random: Generator) -> Piece:
    luck = random.random()
    if "crotch" in piece.points:
        if _length(piece, "crotch", "innerHem.left") < _length(piece, "crotch", "waistFront"):
            return piece
        if luck < 0.24:
            return fold_in_half(piece) if luck < 0.12 else mirror(fold_in_half(piece))
        return close_legs(piece, random) if luck < 0.45 else piece
    if "neck.left" not in piece.points:
        return piece
    is_dress = _length(piece, "armpit.left", "hem.left") > 1.55 * _length(piece, "armpit.left", "armpit.right")
    if is_dress and random.random() < 0.25:
        return cut_strapless(piece, random)
    if random.random() < 0.05:
        piece = _without(piece, "inside")
    if all(f"innerCuff.{side}" not in piece.points for side in SIDES):
        return _settle_straps(piece, random)
    if not _has_free_sleeves(piece):
        return piece
    if luck < 0.06:
        return _without(piece, *(f"sleeve.{side}" for side in SIDES[: 1 if luck < 0.03 else 2]))
    is_long = _length(piece, "armpit.left", "innerCuff.left") > _length(piece, "armpit.left", "shoulder.left")
    return swing_sleeves(piece, random) if is_long and luck < 0.55 else piece
