"""Layers that several heads are built from."""

from torch import Tensor, nn
from torch.nn import functional


def convolve(inputs: int, outputs: int, kernel: int = 3, stride: int = 1) -> nn.Sequential:
    convolution = nn.Conv2d(inputs, outputs, kernel, stride, (kernel - 1) // 2, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(outputs), nn.ReLU(inplace=True))


def enlarge(image: Tensor, factor: int) -> Tensor:
    return functional.interpolate(image, scale_factor=float(factor), mode="bilinear")
