"""The pieces that are simulated. Each is a tube whose front and back are cut alike, so both give a set of folds."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

import numpy as np

# Takes `x`, from -1 to 1 across the front (outward on a limb), and `t`, from 0 to 1 down the piece.
Field = Callable[[np.ndarray, np.ndarray], np.ndarray | float]


def bell(values: np.ndarray, centre: float, width: float) -> np.ndarray:
    return np.exp(-(((values - centre) / width) ** 2))


@dataclass(frozen=True)
class Cut:
    """Lengths are in centimetres. The other units are those of settle.Tube."""

    length: float
    # Half widths at even steps from top to hem: of the body, and of the cloth if it had the body's shape.
    body: Sequence[float]
    cloth: Sequence[float]
    stiffness: float
    grip: float
    # The body's depth against its width, and what stands out from it.
    depth: float = 1
    swell: Field = lambda x, t: 0
    # The share by which the cloth is too long.
    surplus: Field = lambda x, t: 0
    skew: Field = lambda x, t: 0
    # The deviation of the skew that chance adds.
    disorder: float = 0.06
    hem_grip: float = 0
    spacing: float = 0.6
    # Deep flutes overhang, so seen from the front they are rounder than along the cloth. This is their least radius.
    rounding: float = 0.05


def wrinkled(cut: Cut, surplus: Field, skew: Field) -> Cut:
    """Thin cloth that clings makes the fine creases that wear leaves in a piece, however loosely it hangs."""
    return replace(
        cut,
        body=cut.cloth,
        swell=Cut.swell,
        surplus=surplus,
        skew=skew,
        stiffness=1e-5,
        grip=4e4,
        disorder=0.008,
        spacing=0.42,
    )


# From a tenth of a leg above the hip to as far below the ankle, so the crotch is at 0.19 and the knee at 0.5.
LEG = Cut(
    length=94,
    body=[8.8, 8.7, 7.2, 5.4, 5.6, 4, 3.8],
    cloth=[8.8, 8.9, 8, 6.8, 6.5, 6.1, 5.8],
    stiffness=5e-5,
    grip=2500,
    hem_grip=3e4,
    swell=lambda x, t: 0.8 * bell(t, 0.49, 0.04) * bell(x, 0, 0.7),
    surplus=lambda x, t: 0.022 * bell(t, 0.56, 0.07) + 0.02 * bell(t, 0.46, 0.07) * abs(x) + 0.05 * bell(t, 0.84, 0.07),
    skew=lambda x, t: 0.12 * x * bell(t, 0.6, 0.1) + 0.04 * bell(t, 0.4, 0.1) - 0.07 * bell(t, 0.75, 0.13),
)
SLEEVE = Cut(
    length=55,
    body=[5, 4.6, 3.8, 3.6, 2.6],
    cloth=[5.1, 5.4, 5, 4.6, 3.5],
    stiffness=2.5e-5,
    grip=2000,
    hem_grip=1e5,
    surplus=lambda x, t: 0.03 * (1 - 0.7 * x) * bell(t, 0.52, 0.12) + 0.045 * bell(t, 0.83, 0.08),
    skew=lambda x, t: 0.16 * bell(t, 0.22, 0.2),
    spacing=0.5,
)
# From 15 cm above the armpits, which are at 0.23, to 15 cm below the hips, which are at 0.77.
BODICE = Cut(
    length=65,
    body=[17, 17, 15.5, 14.2, 16, 17.6, 17.6],
    cloth=[16.8, 17.5, 17.7, 17.6, 17.7, 18, 18.2],
    depth=0.66,
    stiffness=1.8e-5,
    grip=600,
    hem_grip=1000,
    swell=lambda x, t: 1.5 * bell(t, 0.25, 0.13) * (1 - x**4),
    surplus=lambda x, t: (0.012 + 0.045 * x * x) * bell(t, 0.64, 0.13),
    skew=lambda x, t: (0.15 * x + 0.035) * bell(t, 0.52, 0.22),
    disorder=0.04,
    spacing=0.7,
)
SKIRT = Cut(
    length=60,
    body=[14.5, 17.6, 17.4, 16, 14],
    cloth=[14.6, 19.5, 23, 26, 29],
    depth=0.9,
    stiffness=1.2e-5,
    grip=10,
    disorder=0.03,
    spacing=0.9,
    rounding=2.5,
)

CUTS = {
    "slimLeg": replace(
        LEG,
        cloth=[8.8, 8.7, 7.4, 5.9, 5.8, 4.9, 4.6],
        stiffness=4e-5,
        grip=8000,
        disorder=0.03,
        skew=lambda x, t: 0.07 * x * bell(t, 0.58, 0.08) - 0.04 * bell(t, 0.8, 0.1),
    ),
    "straightLeg": LEG,
    "wideLeg": replace(
        LEG,
        cloth=[8.8, 9.4, 9.3, 9, 8.8, 8.7, 8.6],
        stiffness=1e-5,
        grip=300,
        hem_grip=1e4,
        skew=lambda x, t: -0.025 * bell(t, 0.7, 0.2),
        disorder=0.04,
        surplus=lambda x, t: 0.03 * bell(t, 0.84, 0.07),
    ),
    "legWrinkles": wrinkled(
        LEG,
        lambda x, t: 0.03 * bell(t, 0.17, 0.07) * bell(x, -0.6, 1.1) + 0.016 * bell(t, 0.54, 0.06) * (0.4 + x * x),
        lambda x, t: (
            0.04 * (bell(t, 0.11, 0.06) - bell(t, 0.25, 0.06)) * bell(x, -0.5, 0.9)
            + 0.015 * x * (bell(t, 0.58, 0.06) - bell(t, 0.45, 0.05))
        ),
    ),
    "sleeve": SLEEVE,
    "bentSleeve": replace(
        SLEEVE, surplus=lambda x, t: 0.09 * (1 - x) * bell(t, 0.5, 0.12) + 0.04 * bell(t, 0.83, 0.08)
    ),
    "sleeveWrinkles": wrinkled(
        SLEEVE,
        lambda x, t: 0.024 * (1 - 0.6 * x) * bell(t, 0.52, 0.15) + 0.008 * bell(t, 0.85, 0.1),
        lambda x, t: 0.03 * (bell(t, 0.38, 0.12) - bell(t, 0.64, 0.1)),
    ),
    "bodice": BODICE,
    # What any piece gets from a day's wear.
    "rumples": wrinkled(replace(BODICE, cloth=[13, 13], depth=1), lambda x, t: 0.0065, lambda x, t: 0),
    "narrowSkirt": replace(
        SKIRT,
        cloth=[14.5, 17.6, 18.2, 18.2, 18],
        stiffness=5e-5,
        grip=600,
        surplus=lambda x, t: 0.014 * bell(t, 0.3, 0.14),
        skew=lambda x, t: 0.09 * bell(t, 0.65, 0.3),
        disorder=0.02,
        spacing=0.7,
    ),
    "flaredSkirt": SKIRT,
    "fullSkirt": replace(SKIRT, cloth=[16, 23, 28, 32, 36], stiffness=6e-6),
}
