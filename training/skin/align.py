"""Averages swatches of one part of the body, bending each to meet the rest so that its features stay sharp."""

import cv2
import numpy as np
import torch
from torch.nn import functional

from common.paint import blur

# For each round: the blur in pixels, and the rows and columns of the grid that bends a swatch.
ROUNDS = [(5, 2), (3, 3), (2, 5), (1.5, 9), (1, 15), (1, 15)]
STIFFNESS = 0.006
AVERAGED = 14
# In pixels: how far the colour of what lies beside skin seeps into it, and the size of what counts as a feature.
SEEPAGE, FEATURE = 2, 7


def prepare(swatch: np.ndarray) -> np.ndarray:
    """Six channels: the log colour less the person's own tone, its weight, the outline, and the fine shading."""
    outline = swatch[..., 3:].clip(0, 1)
    weight = cv2.erode(outline, np.ones((2 * SEEPAGE + 1,) * 2))[..., None] ** 4
    shade = swatch[..., :3] - np.median(swatch[weight[..., 0] > 0.5, :3], axis=0)
    grey = shade.mean(axis=2, keepdims=True)
    features = (grey - blur(grey * weight, FEATURE) / (blur(weight, FEATURE) + 1e-4)) * weight
    features = np.tanh(features / (2 * np.sqrt((features**2).sum() / weight.sum())))
    return np.dstack([shade * weight, weight, outline, features])


def bend(swatches: torch.Tensor, shifts: torch.Tensor) -> torch.Tensor:
    straight = functional.affine_grid(torch.eye(2, 3)[None], [1, *swatches.shape[1:]], align_corners=True)
    shifts = functional.interpolate(shifts, swatches.shape[2:], mode="bilinear", align_corners=True)
    return functional.grid_sample(swatches, straight + shifts.permute(0, 2, 3, 1), "bilinear", "border", True)


def aligned(swatches: list[np.ndarray], count: int) -> np.ndarray:
    """The `count` swatches most like the first, prepared and bent."""
    prepared = [prepare(swatch) for swatch in swatches]
    shifts = torch.zeros(len(swatches), 2, 2, 2)
    kept = torch.tensor([0])
    for sigma, knots in ROUNDS:
        guides = torch.tensor(np.array([blur(each[..., 4:], sigma) for each in prepared])).permute(0, 3, 1, 2)
        # A mean is fainter than any of its members, so the first one keeps a say until the end.
        target = (bend(guides, shifts)[kept].mean(0) + bend(guides, shifts)[0]) / 2
        shifts = functional.interpolate(shifts, knots, mode="bilinear", align_corners=True).requires_grad_()
        optimiser = torch.optim.Adam([shifts], lr=0.003 * sigma)
        for _ in range(50):
            errors = ((bend(guides, shifts) - target) ** 2).mean((1, 2, 3))
            strain = sum((shifts.diff(dim=axis) ** 2).sum() for axis in (2, 3))
            optimiser.zero_grad()
            (errors.sum() + STIFFNESS * strain).backward()
            optimiser.step()
        shifts, kept = shifts.detach(), errors.argsort()[:count]
    return bend(torch.tensor(np.array(prepared)).permute(0, 3, 1, 2), shifts)[kept].permute(0, 2, 3, 1).numpy()


def average(swatches: list[np.ndarray]) -> np.ndarray:
    """The log shading and outline of the swatches most like the first."""
    mean = aligned(swatches, AVERAGED).mean(axis=0)
    # Where few swatches show skin, the shading is carried over from nearby.
    spread = mean[..., :4] * mean[..., 3:4] + 0.1 * blur(mean[..., :4], 1.5) + 1e-4 * blur(mean[..., :4], 8)
    return np.dstack([spread[..., :3] / (spread[..., 3:] + 1e-9), mean[..., 4]])
