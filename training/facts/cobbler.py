"""Remakes scanned flat shoes as sandals and as heels, of which there are few photos without a foot in them."""

import numpy as np

from facts.labels import Labels, best
from facts.scans import Surface

Random = np.random.Generator

# For the kind and cut of a scan, the kinds and cuts that are made of it.
REMAKES = {
    ("flats", "flatShoe"): [
        ("flats", "flatShoe"),
        ("heels", "highShoe"),
        ("sandals", "flatSandal"),
        ("heels sandals", "highSandal"),
    ],
    ("boots", "flatBoot"): [("boots", "flatBoot"), ("boots", "highBoot")],
    ("sandals", "flatSandal"): [("sandals", "flatSandal"), ("sandals heels", "highSandal")],
    ("dressShoes", "flatShoe"): [("dressShoes", "flatShoe")],
}
# In lengths of the shoe: where it bends and where its heel stands, from the toe, and how thick its sole is.
BALL, SEAT, SOLE = 0.3, 0.88, 0.055
HEEL_POINTS = 40_000


def remakes_of(labels: Labels) -> list[Labels]:
    made = REMAKES.get((" ".join(labels.get("kind", [])), best(labels, "shoeCut")), [])
    return [{"kind": kinds.split(), "shoeCut": [cut], "wearable": ["yes"], "turns": ["0"]} for kinds, cut in made]


def _without(surface: Surface, is_cut: np.ndarray) -> Surface:
    points, normals, colours = (part[~is_cut] for part in surface)
    return points, normals, colours


def _dye(surface: Surface, random: Random) -> Surface:
    """Black as often as not, with a sheen, and with a lining of its own."""
    points, normals, colours = surface
    grain = (colours.mean(1, keepdims=True) + 30) / (np.median(colours) + 30)
    leather = random.uniform(18, 50) if random.random() < 0.5 else random.uniform(50, 200) * random.lognormal(0, 0.3, 3)
    sheen = random.uniform(0, 110) * (normals @ random.permutation([0.5, 0.35, 0.79]))[:, None] ** 16
    lining = random.uniform(0.3, 1) * np.array([225, 190, 150])
    is_insole = (points[:, 2] < 1.6 * SOLE) & (np.abs(normals[:, 2]) > 0.85) & (points[:, 1] > 0.1)
    return points, normals, np.where(is_insole[:, None], lining, leather * grain.clip(0.6, 1.4) + sheen)


def _open_throat(surface: Surface, random: Random) -> Surface:
    """Shoes were scanned stuffed, but at home their lining shows."""
    across, along, up = surface[0].T
    throat = random.uniform(0.25, 0.45)
    is_open = (up > SOLE) & (np.hypot(across / 0.12, ((2 * along - 0.95 - throat) / (0.95 - throat)) ** 2) < 1)
    return _without(surface, is_open)


def _cut_straps(surface: Surface, random: Random) -> Surface:
    across, along, up = surface[0].T
    crossing = along + random.uniform(-0.8, 0.8) * np.abs(across)
    is_vamp = (along > random.uniform(0.06, 0.14)) & (along < random.uniform(0.3, 0.5))
    is_strap = np.sin(crossing * random.uniform(35, 70)) < random.uniform(0, 1.4)
    is_sling = np.abs(up - np.quantile(up[along > 0.9], 0.9) * (2 * along - 1).clip(0) ** 0.5) < 0.025
    return _without(surface, (up > SOLE) & ~(is_vamp & is_strap | is_sling))


def _raise_heel(surface: Surface, random: Random) -> Surface:
    """Bends the shoe up at the ball of the foot, narrows it, and stands it on anything from a spike to a block."""
    points, normals, colours = surface
    height = random.uniform(0.2, 0.42)
    rise = ((points[:, 1] - BALL) / (1.15 - BALL)).clip(0)
    lift = height * rise**2 * (3 - 2 * rise)
    bent = points + np.outer(lift, [0, -0.45, 1])
    bent[:, 0] *= random.uniform(0.75, 0.95) * (points[:, 1] / BALL).clip(0, 1) ** random.uniform(0, 0.35)
    seat = bent[(points[:, 1] > 2 * SEAT - 1) & (points[:, 2] < SOLE)]
    tops, drops = random.choice(seat, HEEL_POINTS), random.random((HEEL_POINTS, 1))
    tip = random.choice([0.15, 0.2, 0.45, 0.8])
    centre = seat.mean(0) + np.array([0, 0.03, 0])
    heel = centre + (tops - centre) * (tip + (1 - tip) * (1 - drops) ** 3)
    heel[:, 2:] = tops[:, 2:] * (1 - drops)
    outward = (tops - centre) * [1, 1, 0]
    return (
        np.concatenate([bent, heel]),
        np.concatenate([normals, outward / np.linalg.norm(outward, axis=1, keepdims=True)]),
        np.concatenate([colours, np.tile(np.median(colours, 0), (HEEL_POINTS, 1))]),
    )


def remake(surface: Surface, cut: str, random: Random) -> Surface:
    points, normals, colours = surface
    points = (points - points.min(0) * [0, 1, 1]) / np.ptp(points[:, 1])
    surface = _dye((points, normals, colours), random)
    if not cut.endswith("Boot"):
        surface = _open_throat(surface, random)
    if cut.endswith("Sandal"):
        surface = _cut_straps(surface, random)
    return _raise_heel(surface, random) if cut.startswith("high") else surface
