"""Lets a tube of cloth settle round a body, by finding the shape of least energy. Lengths are in metres."""

from dataclasses import dataclass

import torch
from torch import Tensor

# In newtons a metre. Woven cloth hardly stretches along its threads, but gives on the bias.
STRETCH, SHEAR = 300.0, 60.0
# In newtons a square metre, and the same for each metre that cloth sinks into the body.
WEIGHT, FIRMNESS = 2.5, 1e5
# In radians a metre. Past this curvature cloth yields, so it gathers its bends into sharp creases between flat facets.
CREASING = 35.0
STEPS = 700


@dataclass(frozen=True)
class Tube:
    """Fields are [rows, columns], with the columns going round. Points are [3, rows, columns]: right, down, front."""

    start: Tensor
    # The body's distance from the axis.
    body: Tensor
    # The cloth between each point and the next one round, and the next one down.
    weft: Tensor
    warp: Tensor
    # The cosine between the threads at rest. Cloth that is dragged askew folds on the diagonal.
    skew: Tensor
    # How firmly seams and friction keep each point from sliding, in the unit of FIRMNESS.
    grip: Tensor
    # In newton metres.
    stiffness: float


def _round(values: Tensor) -> Tensor:
    return values.roll(-1, -1) - values


def _energy(points: Tensor, tube: Tube) -> Tensor:
    weft, warp = _round(points) / tube.weft, points.diff(dim=1) / tube.warp[:-1]
    stretch = sum(((threads.square().sum(0).sqrt() - 1) ** 2).sum() for threads in (weft, warp))
    corners = [(across * down).sum(0) for across in (weft[:, :-1], weft[:, 1:]) for down in (warp, warp.roll(-1, -1))]
    shear = sum(((cosine - tube.skew[:-1]) ** 2).sum() for cosine in corners) / len(corners)
    bends = (_round(weft) / tube.weft, warp.diff(dim=1) / tube.warp[1:-1], 2**0.5 * _round(warp) / tube.weft[:-1])
    curvature = torch.cat([bend[:, : len(tube.body) - 2] for bend in bends]).square().sum(0)
    bending = 2 * CREASING**2 * (1 + curvature / CREASING**2).sqrt().sum()
    radius = points[0].hypot(points[2])
    sunk = (tube.body - radius).relu().square().sum()
    aside = (points[0] * tube.start[2] - points[2] * tube.start[0]) / radius
    fallen = points[1] - tube.start[1]
    slid = (tube.grip * (aside**2 + fallen**2)).sum()
    strain = STRETCH * stretch + SHEAR * shear + tube.stiffness * bending + FIRMNESS * sunk + slid
    return strain / 2 - WEIGHT * fallen.sum()


def _waves(steps: Tensor) -> tuple[Tensor, Tensor]:
    return torch.linalg.eigh(steps @ steps.T)


def settle(tube: Tube) -> Tensor:
    # The search moves whole waves of cloth, long ones the farthest, which takes far fewer steps than moving points.
    rows, columns = tube.body.shape
    (steep_down, down), (steep_round, around) = _waves(torch.eye(rows).diff()), _waves(_round(torch.eye(columns)))
    reach = 1e-3 * (steep_down[:, None] + steep_round + 0.01).rsqrt()
    moves = (0.05 * torch.randn(3, rows, columns)).requires_grad_()
    search = torch.optim.LBFGS([moves], max_iter=STEPS, history_size=8, line_search_fn="strong_wolfe")

    def points() -> Tensor:
        return tube.start + down @ (reach * moves) @ around.T

    def weigh() -> Tensor:
        search.zero_grad()
        energy = _energy(points(), tube)
        energy.backward()
        return energy

    search.step(weigh)
    return points().detach()
