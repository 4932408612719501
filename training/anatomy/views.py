"""Step 2: draws varied views of each labelled piece, whole and close to the neck, and caches their features."""

import zlib
from collections.abc import Iterator

import cv2
import numpy as np
from numpy.random import Generator

from anatomy.alter import alter, mirror, resample
from anatomy.labels import FOLDER, LANDMARKS, Label, read_labels
from anatomy.piece import ALPHA, PARTS, Piece, load_piece
from common.backbone import PATCH
from common.splits import Split
from cutout.features import CHANNELS, squeezed_features

# These and the two frames below match vision/src/anatomy/frames.ts.
SIDE, DETAIL = 224, 128
# How many sets of views a training piece gets. Few show their lining, so those count for more.
ROUNDS, LINED_ROUNDS = 2, 4
VIEW = np.dtype(
    [
        ("features", np.int8, (SIDE // PATCH, SIDE // PATCH, CHANNELS)),
        ("detail", np.uint8, (DETAIL, DETAIL, ALPHA + 1)),
        ("parts", np.uint8, (DETAIL, DETAIL, len(PARTS))),
        ("landmarks", np.float32, (len(LANDMARKS), 2)),
    ]
)


def _whole_frame(outline: np.ndarray) -> tuple[np.ndarray, np.ndarray]:
    extent = np.ptp(outline, axis=0)
    return outline.min(0) + extent / 2, 1.08 * np.sqrt(extent * extent.max())


def _neck_frame(left: np.ndarray, right: np.ndarray, chest: float) -> tuple[np.ndarray, np.ndarray]:
    width = max(float(np.linalg.norm(right - left)), chest)
    return (left + right) / 2 + (0, 0.12 * width), np.full(2, 0.95 * width)


def _recolour(rgb: np.ndarray, random: Generator) -> np.ndarray:
    colours = rgb[..., random.permutation(3)].astype(np.float32) / 255
    grey = colours.mean(2, keepdims=True)
    colours = (grey + (colours - grey) * random.uniform(0.3, 1.3)).clip(0, 1) ** np.exp(random.normal(0, 0.3))
    return (255 * colours * random.uniform(0.8, 1.15) * random.uniform(0.93, 1.07, 3)).clip(0, 255)


def draw(piece: Piece, is_close: bool, random: Generator, is_varied: bool) -> tuple[np.ndarray, np.ndarray]:
    """The view's layers, on white, and its landmarks as shares of its side: NaN for those that it does not have."""

    def jitter(deviation: float, *shape: int) -> np.ndarray:
        return random.normal(0, deviation * is_varied, shape)

    cloth = np.argwhere(piece.layers[::3, ::3, ALPHA] > 127)[:, ::-1] * 3.0
    middle, reach = cloth.mean(0), np.ptp(cloth, axis=0).max()
    camera = np.eye(3)
    camera[:2] = cv2.getRotationMatrix2D((0, 0), float(jitter(20 if random.random() < 0.2 else 4)), 1)
    camera[:2, :2] = camera[:2, :2] @ (np.diag(np.exp(jitter(0.08, 2))) + jitter(0.025, 2, 2))
    camera[2, :2] = jitter(0.15, 2)

    def project(points: np.ndarray) -> np.ndarray:
        return cv2.perspectiveTransform(((points - middle) / reach)[None], camera)[0]

    seen = dict(zip(piece.points, project(np.array(list(piece.points.values()))), strict=True))
    if is_close:
        chest = float(np.linalg.norm(seen["armpit.right"] - seen["armpit.left"]))
        centre, size = _neck_frame(seen["shoulder.left"], seen["shoulder.right"], chest)
        centre, size = centre + size * jitter(0.04, 2), size * np.exp(jitter(0.08))
        seen = {name: point for name, point in seen.items() if name.startswith("neck")}
    else:
        centre, size = _whole_frame(project(cloth))
        centre, size = centre + size * jitter(0.01, 2), size * np.exp(jitter(0.02))
    waves, phases, heights = random.normal(0, 5, (2, 4)), random.uniform(0, 2 * np.pi, 4), jitter(0.007, 4, 2)

    def ripple(shares: np.ndarray) -> np.ndarray:
        return np.sin(shares @ waves + phases) @ heights

    def source_of(pixels: np.ndarray) -> np.ndarray:
        flat = (pixels / SIDE + ripple(pixels / SIDE) - 0.5) * size + centre
        return cv2.perspectiveTransform(flat[None], np.linalg.inv(camera))[0] * reach + middle

    # Drawn at twice the size and halved, so that fine weaves do not alias.
    large = resample(piece.layers, lambda pixels: source_of(pixels / 2), (2 * SIDE, 2 * SIDE))
    layers = cv2.resize(large, (SIDE, SIDE), interpolation=cv2.INTER_AREA)
    rgb = _recolour(layers[..., :ALPHA], random) if is_varied else layers[..., :ALPHA]
    layers[..., :ALPHA] = 255 - (255 - rgb) * (layers[..., ALPHA, None] / 255)
    shares = (np.array([seen.get(name, (np.nan, np.nan)) for name in LANDMARKS]) - centre) / size + 0.5
    return layers, shares - ripple(shares - ripple(shares))


def pictures(label: Label, random: Generator, is_varied: bool) -> Iterator[tuple[np.ndarray, np.ndarray]]:
    piece = load_piece(label)
    twins = piece, mirror(piece)
    for is_close in (False, True) if len(label.neckline) else (False,):
        for twin in twins:
            yield draw(alter(twin, random) if is_varied else twin, is_close, random, is_varied)


def _record(layers: np.ndarray, landmarks: np.ndarray) -> tuple[np.ndarray, ...]:
    small = np.dstack(
        [cv2.resize(group, (DETAIL, DETAIL), interpolation=cv2.INTER_AREA) for group in np.split(layers, 3, 2)]
    )
    return squeezed_features(layers[..., :ALPHA]), small[..., : ALPHA + 1], small[..., ALPHA + 1 :], landmarks


def write_views(label: Label, split: Split, rounds: int) -> None:
    for number in range(rounds):
        path = FOLDER / "views" / split / f"{label.mask_path.stem}.{number}.npy"
        if not path.exists():
            path.parent.mkdir(parents=True, exist_ok=True)
            random = np.random.default_rng(zlib.crc32(path.name.encode()))
            np.save(path, np.array([_record(*each) for each in pictures(label, random, split == "train")], VIEW))


if __name__ == "__main__":
    for label in read_labels("tune"):
        write_views(label, "tune", 1)
    for label in read_labels("train"):
        write_views(label, "train", LINED_ROUNDS if len(label.lining) else ROUNDS)
