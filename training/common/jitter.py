"""Other light and other cameras for a batch of pictures."""

import torch
from torch import Tensor


def jitter_colours(pixels: Tensor, strength: float = 1) -> Tensor:
    """Changes exposure, tint, contrast, saturation and noise. Pictures are (N, H, W, 3) bytes, in and out."""

    def factor(spread: float, channels: int = 1) -> Tensor:
        return (torch.randn(len(pixels), 1, 1, channels, device=pixels.device) * spread * strength).exp()

    colours = (pixels / 255) ** factor(0.15) * factor(0.1) * factor(0.04, 3)
    colours = torch.lerp(colours.mean(3, keepdim=True), colours, factor(0.25))
    return (255 * (colours + 0.005 * factor(0.7) * torch.randn_like(colours))).round().clamp(0, 255).byte()
